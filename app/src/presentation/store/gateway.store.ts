import type { RequestOf } from '@noonwatt/core/contract';
import { api } from './api';
import { discoveredDevicesStore } from './devices.store';
import { LIVE_POLL_MS, liveStore } from './live.store';
import { RemoteStore } from './remote/remote-store';
import { siteStore } from './sites.store';

export const silentDevicesStore = new RemoteStore('listSilentDevices', {
  pollMs: LIVE_POLL_MS,
});

/** Resolves to whether any device now waits to be matched. */
export async function replaceGateway(
  request: RequestOf<'replaceGateway'>,
): Promise<boolean> {
  const { siteId } = request;
  siteStore.set({ siteId }, await api.replaceGateway(request));
  void liveStore.refresh();
  // The gateway is replaced whether or not this call gets through.
  const silent = await api.listSilentDevices({ siteId }).catch(() => null);
  if (silent) silentDevicesStore.set({ siteId }, silent);
  return silent?.length !== 0;
}

export async function carryOnDevice(
  request: RequestOf<'carryOnDevice'>,
): Promise<void> {
  await api.carryOnDevice(request);
  await Promise.all([
    silentDevicesStore.refresh(),
    discoveredDevicesStore.refresh(),
  ]);
}
