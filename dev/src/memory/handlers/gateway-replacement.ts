import {
  type gatewayReplacementRoutes,
  replacementErrors,
} from '@noonwatt/core/contract';
import type { HandlersOf } from '../handler.ts';
import type { MemorySite } from '../memory-site.ts';
import { devicesOf, findDevice } from './devices.ts';

/** The key under which the gateway reports a device, if it does. */
function reportedKey(site: MemorySite, deviceId: string): string | undefined {
  const reported = site.gateway.newest?.devices ?? [];
  return reported.find(({ id }) => site.deviceId(id) === deviceId)?.id;
}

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
      .filter(({ id }) => !reportedKey(site, id))
      .map(({ id, name, kind, key }) => ({ id, name, kind, lastKey: key })),

  carryOnDevice({ site, deviceId, body: { successorId } }) {
    const device = findDevice(site, deviceId);
    const key = reportedKey(site, successorId);
    if (reportedKey(site, deviceId)) throw replacementErrors.notSilent();
    if (!key || devicesOf(site).some(({ id }) => id === successorId)) {
      throw replacementErrors.notASuccessor();
    }
    device.key = key;
    site.deviceIds.set(key, deviceId);
  },
};
