import type { RequestOf } from '@noonwatt/core/contract';
import { MINUTE } from '@noonwatt/core/time';
import { api } from './api';
import { LIVE_POLL_MS } from './live.store';
import { RemoteStore } from './remote/remote-store';

export const devicesStore = new RemoteStore('listDevices', {
  pollMs: LIVE_POLL_MS,
});
export const discoveredDevicesStore = new RemoteStore('discoverDevices', {
  pollMs: LIVE_POLL_MS,
  persist: false,
});
export const rulesStore = new RemoteStore('listRules', { pollMs: MINUTE });

/** A rule changes what its device does, and which other rules are flagged. */
async function thenRefresh(edit: Promise<unknown>): Promise<void> {
  await edit;
  await Promise.all([devicesStore.refresh(), rulesStore.refresh()]);
}

export const addDevice = (request: RequestOf<'addDevice'>): Promise<void> =>
  thenRefresh(api.addDevice(request));

export const updateDevice = (
  request: RequestOf<'updateDevice'>,
): Promise<void> => thenRefresh(api.updateDevice(request));

export const removeDevice = (
  request: RequestOf<'removeDevice'>,
): Promise<void> => thenRefresh(api.removeDevice(request));

export const addRule = (request: RequestOf<'addRule'>): Promise<void> =>
  thenRefresh(api.addRule(request));

export const updateRule = (request: RequestOf<'updateRule'>): Promise<void> =>
  thenRefresh(api.updateRule(request));

export const deleteRule = (request: RequestOf<'deleteRule'>): Promise<void> =>
  thenRefresh(api.deleteRule(request));
