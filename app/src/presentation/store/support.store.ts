import type { BodyOf } from '@noonwatt/core/contract';
import { MINUTE } from '@noonwatt/core/time';
import { api } from './api';
import { RemoteStore } from './remote/remote-store';
import { services } from './services';

export const supportContactsStore = new RemoteStore('getSupportContacts');

export const ticketsStore = new RemoteStore('listTickets', { pollMs: MINUTE });

export async function openTicket(
  siteId: string,
  ticket: BodyOf<'createTicket'>,
): Promise<void> {
  const { appVersion, model: deviceModel } = services().deviceInfo;
  await api.createTicket({
    siteId,
    body: { ...ticket, appVersion, deviceModel },
  });
  await ticketsStore.refresh();
}
