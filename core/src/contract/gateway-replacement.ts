import { z } from 'zod';
import { ApiError } from './api-error.ts';
import { deviceDetailsSchema } from './devices.ts';
import { idSchema } from './fields.ts';
import { pairingCodeSchema } from './gateways.ts';
import type { RouteTable } from './route.ts';
import { siteSchema } from './sites.ts';

export const gatewayReplacementSchema = z.object({
  pairingCode: pairingCodeSchema,
});

/** A device with a name and a history that the gateway does not report. */
const silentDeviceSchema = deviceDetailsSchema.extend({
  id: idSchema,
  /** What a gateway last called it. Null for one known only from a file. */
  lastKey: z.string().nullable(),
});
export type SilentDevice = z.infer<typeof silentDeviceSchema>;

export const replacementErrors = {
  notSilent: () =>
    new ApiError(
      409,
      'device_not_silent',
      'Only a device that the gateway no longer reports can be carried on.',
    ),
  notASuccessor: () =>
    new ApiError(
      409,
      'not_a_successor',
      'Choose a device that the gateway reports and nobody has added.',
    ),
};

export const gatewayReplacementRoutes = {
  replaceGateway: {
    method: 'PUT',
    path: 'sites/:siteId/gateway',
    access: 'owner',
    summary: "Claim a gateway in place of the site's own, keeping all else",
    body: gatewayReplacementSchema,
    reply: siteSchema,
  },
  listSilentDevices: {
    method: 'GET',
    path: 'sites/:siteId/devices/silent',
    access: 'member',
    summary: 'The named devices that the gateway does not report',
    reply: z.array(silentDeviceSchema),
  },
  carryOnDevice: {
    method: 'PUT',
    path: 'sites/:siteId/devices/:deviceId/successor',
    access: 'owner',
    summary:
      "Let a discovered device carry on a silent one's history and rules",
    body: z.object({ successorId: idSchema }),
  },
} as const satisfies RouteTable;
