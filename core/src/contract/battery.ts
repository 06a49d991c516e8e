import { z } from 'zod';
import { ApiError } from './api-error.ts';
import { idSchema, numberBetween, wholeNumberBetween } from './fields.ts';
import { batteryModeSchema } from './gateway-protocol.ts';
import { batteryReasonSchema } from './reasons.ts';
import type { RouteTable } from './route.ts';

export const MIN_RESERVE_SOC = 10;
/** Many batteries never report the last percent. */
export const FULL_SOC = 99;
const batteryLevelSchema = wholeNumberBetween(MIN_RESERVE_SOC, 100);

/** What a gateway does not report, and only an owner may enter. */
export const batterySizeSchema = z.object({
  capacityKwh: numberBetween(0.5, 10_000),
  maxPowerW: wholeNumberBetween(100, 5_000_000),
});

const batterySettingsSchema = z.object({
  capacityKwh: z.number().nullable(),
  maxPowerW: z.number().nullable(),
  reserveSoc: batteryLevelSchema,
});
export type BatterySettings = z.infer<typeof batterySettingsSchema>;

export const DEFAULT_BATTERY_SETTINGS: BatterySettings = {
  capacityKwh: null,
  maxPowerW: null,
  reserveSoc: MIN_RESERVE_SOC,
};

/** Until it is, the battery is not planned: it only stores surplus. */
export function isSized(
  battery: BatterySettings,
): battery is BatterySettings & z.infer<typeof batterySizeSchema> {
  return battery.capacityKwh !== null && battery.maxPowerW !== null;
}

const batteryChangeSchema = batterySizeSchema
  .extend({
    reserveSoc: batteryLevelSchema,
    /** Goes to the gateway as a command, and lasts only if that succeeds. */
    mode: batteryModeSchema,
    targetSoc: batteryLevelSchema.nullable(),
  })
  .partial();
export type BatteryChange = z.infer<typeof batteryChangeSchema>;

const batterySchema = batterySettingsSchema.extend({
  siteId: idSchema,
  mode: batteryModeSchema,
  /** The level at which `grid_charge` goes back to `auto`. */
  targetSoc: z.number().nullable(),
  /** These three are null with no battery. Some batteries lack only the level. */
  soc: z.number().nullable(),
  /** Above zero is discharge. */
  powerW: z.number().nullable(),
  reason: batteryReasonSchema.nullable(),
});
export type Battery = z.infer<typeof batterySchema>;

export const batteryErrors = {
  targetMissing: () =>
    new ApiError(400, 'target_missing', 'Choose the level to charge up to.'),
};

export const batteryRoutes = {
  getBattery: {
    method: 'GET',
    path: 'sites/:siteId/battery',
    access: 'member',
    summary: 'What the battery is doing and why, with its settings',
    reply: batterySchema,
  },
  updateBattery: {
    method: 'PATCH',
    path: 'sites/:siteId/battery',
    access: 'member',
    summary: 'Change the mode, the reserve or, as an owner, the size',
    body: batteryChangeSchema,
    reply: batterySchema,
  },
} as const satisfies RouteTable;
