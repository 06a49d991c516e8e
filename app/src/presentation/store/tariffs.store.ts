import type { TariffTerms } from '@noonwatt/core/contract';
import { MINUTE } from '@noonwatt/core/time';
import { api } from './api';
import { RemoteStore } from './remote/remote-store';

export const tariffsStore = new RemoteStore('listTariffs');
export const priceZonesStore = new RemoteStore('listPriceZones', {
  persist: false,
});
export const currentPriceStore = new RemoteStore('getCurrentPrice', {
  pollMs: MINUTE,
});

/** Adds a tariff, or with an id replaces that one. */
export async function saveTariff(
  siteId: string,
  body: TariffTerms,
  tariffId?: string,
): Promise<void> {
  await (tariffId
    ? api.replaceTariff({ siteId, tariffId, body })
    : api.addTariff({ siteId, body }));
  await tariffsStore.refresh();
}

export async function deleteTariff(
  siteId: string,
  tariffId: string,
): Promise<void> {
  await api.deleteTariff({ siteId, tariffId });
  await tariffsStore.refresh();
}
