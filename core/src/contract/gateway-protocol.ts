import { z } from 'zod';
import { idSchema, instantSchema, textUpTo } from './fields.ts';

/** Far above any site, and low enough to catch a meter's "no value" codes. */
export const MAX_POWER_W = 50_000_000;
const MAX_DEVICES_A_MESSAGE = 200;

const powerSchema = z.number().min(-MAX_POWER_W).max(MAX_POWER_W);
const socSchema = z.number().min(0).max(100);
const deviceKeySchema = textUpTo(64);

export const chargerStateSchema = z.enum([
  'idle',
  'plugged',
  'charging',
  'paused',
  'fault',
]);
export type ChargerState = z.infer<typeof chargerStateSchema>;

export const chargerReportSchema = z.object({
  state: chargerStateSchema,
  powerW: powerSchema,
  sessionWh: z.number().min(0).max(1e9),
});

/** What a gateway reports every 10 s. It omits whatever the site lacks. */
export const gatewayMessageSchema = z.object({
  serial: textUpTo(64),
  ts: instantSchema,
  /** Changes at each restart, which tells the server that commands were lost. */
  bootId: textUpTo(64).optional(),
  /** Above zero is import. */
  gridW: powerSchema,
  solarW: powerSchema.optional(),
  loadW: powerSchema,
  /** Above zero is discharge. */
  batteryW: powerSchema.optional(),
  soc: socSchema.optional(),
  devices: z
    .array(
      z.object({ id: deviceKeySchema, powerW: powerSchema, isOn: z.boolean() }),
    )
    .max(MAX_DEVICES_A_MESSAGE)
    .refine(
      devices => new Set(devices.map(({ id }) => id)).size === devices.length,
      'Report each device once',
    )
    .default([]),
  charger: chargerReportSchema.optional(),
});
export type GatewayMessage = z.infer<typeof gatewayMessageSchema>;

// Each payload states a wanted result, so obeying it twice does no harm.

/** Without it, the charger's full power. */
const chargePowerSchema = z.number().positive().optional();

/** From when, and how hard, a gateway that has lost the server charges. */
const chargerFallbackSchema = z
  .object({ startAt: instantSchema, powerW: chargePowerSchema })
  .optional();

const chargerPayloadSchema = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('start'),
    powerW: chargePowerSchema,
    fallback: chargerFallbackSchema,
  }),
  z.object({ action: z.literal('stop'), fallback: chargerFallbackSchema }),
]);
export type ChargerPayload = z.infer<typeof chargerPayloadSchema>;

export const batteryModeSchema = z.enum(['auto', 'hold', 'grid_charge']);
export type BatteryMode = z.infer<typeof batteryModeSchema>;

/**
 * `auto` stores surplus and covers the load, `hold` stores surplus and gives
 * nothing, and `grid_charge` fills up to `targetSoc` at `powerW` at most.
 */
const batteryPayloadSchema = z.object({
  action: batteryModeSchema,
  reserveSoc: socSchema,
  targetSoc: socSchema.optional(),
  powerW: z.number().positive().optional(),
});
export type BatteryPayload = z.infer<typeof batteryPayloadSchema>;

export const deviceActionSchema = z.enum(['on', 'off', 'boost', 'normal']);
export type DeviceAction = z.infer<typeof deviceActionSchema>;

const devicePayloadSchema = z.object({
  action: deviceActionSchema,
  deviceId: idSchema,
  /** The `id` under which the gateway reports the device. */
  deviceKey: deviceKeySchema,
  /** What a gateway that has lost the server switches back to. */
  fallback: deviceActionSchema.optional(),
});
export type DevicePayload = z.infer<typeof devicePayloadSchema>;

/** What a command tells a gateway to do. */
export const instructionSchema = z.discriminatedUnion('target', [
  z.object({ target: z.literal('charger'), payload: chargerPayloadSchema }),
  z.object({ target: z.literal('battery'), payload: batteryPayloadSchema }),
  z.object({ target: z.literal('device'), payload: devicePayloadSchema }),
]);
export type Instruction = z.infer<typeof instructionSchema>;
