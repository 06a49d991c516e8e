import type { BatteryChange } from '@noonwatt/core/contract';
import { api } from './api';
import { LIVE_POLL_MS } from './live.store';
import { RemoteStore } from './remote/remote-store';

export const batteryStore = new RemoteStore('getBattery', {
  pollMs: LIVE_POLL_MS,
});

export async function updateBattery(
  siteId: string,
  body: BatteryChange,
): Promise<void> {
  batteryStore.set({ siteId }, await api.updateBattery({ siteId, body }));
}
