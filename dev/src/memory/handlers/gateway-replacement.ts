import {
  type gatewayReplacementRoutes,
  replacementErrors,
} from '@noonwatt/core/contract';
import type { HandlersOf } from '../handler.ts';
import { devicesOf, findDevice } from './devices.ts';

export const gatewayReplacementHandlers: HandlersOf<
  typeof gatewayReplacementRoutes
> = {
  replaceGateway({ state, site, role, body }) {
    site.gateway = state.claimGateway(body.pairingCode);
    site.deviceIds.clear();
    return site.seenAs(role);
  },

  listSilentDevices: ({ site }) =>
    devicesOf(site)
      .filter(({ id }) => !site.reportedKey(id))
      .map(({ id, name, kind, key }) => ({ id, name, kind, lastKey: key })),

  carryOnDevice({ site, deviceId, body: { successorId } }) {
    const device = findDevice(site, deviceId);
    const key = site.reportedKey(successorId);
    if (site.reportedKey(deviceId)) throw replacementErrors.notSilent();
    if (!key || devicesOf(site).some(({ id }) => id === successorId)) {
      throw replacementErrors.notASuccessor();
    }
    device.key = key;
    site.deviceIds.set(key, deviceId);
  },
};
