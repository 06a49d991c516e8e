import { z } from 'zod';
import { DEVICE_KINDS, type DeviceKind } from '../energy/index.ts';
import { ApiError } from './api-error.ts';
import { idSchema, textUpTo } from './fields.ts';
import { type DeviceAction, deviceActionSchema } from './gateway-protocol.ts';
import { deviceReasonSchema } from './reasons.ts';
import type { RouteTable } from './route.ts';

export const ACTIONS_BY_KIND: Record<DeviceKind, readonly DeviceAction[]> = {
  heat_pump: ['on', 'off', 'boost', 'normal'],
  socket: ['on', 'off'],
  appliance_meter: [],
};

const MAX_NAME_LENGTH = 40;

export const deviceDetailsSchema = z.object({
  kind: z.enum(DEVICE_KINDS, 'Choose what kind of device this is'),
  name: textUpTo(MAX_NAME_LENGTH),
});
export type DeviceDetails = z.infer<typeof deviceDetailsSchema>;

/** For a device that gets a rule before anyone has named it. */
export function impliedDetails(
  key: string,
  action: DeviceAction,
): DeviceDetails {
  return {
    kind: ACTIONS_BY_KIND.socket.includes(action) ? 'socket' : 'heat_pump',
    name: key.slice(-MAX_NAME_LENGTH),
  };
}

/** Something that the gateway reports, added by a user or not. */
const reportedDeviceSchema = z.object({
  id: idSchema,
  /** The gateway's own name for it. */
  key: z.string(),
  isOn: z.boolean(),
  powerW: z.number(),
  todayWh: z.number().nullable(),
});
export type ReportedDevice = z.infer<typeof reportedDeviceSchema>;

const deviceSchema = deviceDetailsSchema.extend({
  id: idSchema,
  siteId: idSchema,
  /** Both are null while the gateway does not report the device. */
  isOn: z.boolean().nullable(),
  powerW: z.number().nullable(),
  todayWh: z.number().nullable(),
  controllable: z.boolean(),
  /** What a user, an override or a rule has it do. Null when it is left alone. */
  action: deviceActionSchema.nullable(),
  reason: deviceReasonSchema.nullable(),
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceErrors = {
  notFound: () =>
    new ApiError(404, 'device_not_found', 'This site has no such device.'),
  alreadyAdded: () =>
    new ApiError(409, 'device_already_added', 'This device is already added.'),
  nameTaken: () =>
    new ApiError(409, 'name_taken', 'Another device already has this name.'),
  rulesInTheWay: () =>
    new ApiError(
      409,
      'rules_in_the_way',
      'This device has rules that the new kind cannot follow. Delete those first.',
    ),
};

export const deviceRoutes = {
  listDevices: {
    method: 'GET',
    path: 'sites/:siteId/devices',
    access: 'member',
    summary: "The added devices by name, with their state and today's energy",
    reply: z.array(deviceSchema),
  },
  discoverDevices: {
    method: 'GET',
    path: 'sites/:siteId/devices/discovered',
    access: 'member',
    summary: 'What the gateway reports and nobody has added',
    reply: z.array(reportedDeviceSchema),
  },
  addDevice: {
    method: 'POST',
    path: 'sites/:siteId/devices',
    access: 'member',
    summary: 'Name a discovered device, which brings its history so far',
    body: deviceDetailsSchema.extend({ id: idSchema }),
    reply: deviceSchema,
  },
  updateDevice: {
    method: 'PATCH',
    path: 'sites/:siteId/devices/:deviceId',
    access: 'member',
    summary: "Change a device's name or kind",
    body: deviceDetailsSchema.partial(),
    reply: deviceSchema,
  },
  removeDevice: {
    method: 'DELETE',
    path: 'sites/:siteId/devices/:deviceId',
    access: 'member',
    summary: 'Remove a device and its rules, and keep its history',
  },
} as const satisfies RouteTable;
