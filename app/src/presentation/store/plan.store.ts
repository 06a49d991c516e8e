import type { OptimisationMode, OverrideDraft } from '@noonwatt/core/contract';
import { MINUTE } from '@noonwatt/core/time';
import { api } from './api';
import { RemoteStore } from './remote/remote-store';
import { siteStore } from './sites.store';

export const planStore = new RemoteStore('getPlan', { pollMs: MINUTE });
export const forecastStore = new RemoteStore('getForecast', {
  pollMs: 5 * MINUTE,
});

export async function setOptimisationMode(
  siteId: string,
  optimisationMode: OptimisationMode,
): Promise<void> {
  const body = { optimisationMode };
  planStore.set({ siteId }, await api.setOptimisationMode({ siteId, body }));
  await siteStore.refresh();
}

export async function overrideBlock(
  siteId: string,
  body: OverrideDraft,
): Promise<void> {
  planStore.set({ siteId }, await api.overrideBlock({ siteId, body }));
}

export async function undoOverride(
  siteId: string,
  overrideId: string,
): Promise<void> {
  planStore.set({ siteId }, await api.undoOverride({ siteId, overrideId }));
}
