import { z } from 'zod';
import { idSchema, instantSchema } from './fields.ts';
import { deviceActionSchema } from './gateway-protocol.ts';

// Why a target does what it does, as data. The app puts it into words.

export const chargerReasonSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum([
      'fault',
      'unplugged',
      'user_start',
      'user_stop',
      'fastest',
      /** It has been offered power for minutes, and takes none. */
      'car_not_drawing',
    ]),
  }),
  /** The limit leaves the car less than its least power. */
  z.object({ kind: z.literal('grid_limit'), limitW: z.number() }),
  z.object({
    kind: z.enum(['override_charge', 'override_pause', 'cheap_time']),
    until: instantSchema,
  }),
  z.object({
    kind: z.enum([
      /** In a block that the plan booked for a schedule. */
      'planned',
      /** At full power, because waiting would miss the target. */
      'last_chance',
      /** A schedule is due, and manual optimisation keeps it from running. */
      'manual_mode',
      /** A schedule is due, and its plan is still being made. */
      'planning',
    ]),
    dueAt: instantSchema,
  }),
  z.object({
    kind: z.enum(['waiting_for_price', 'waiting_for_block', 'waiting_for_sun']),
    startAt: instantSchema,
  }),
  z.object({
    kind: z.enum([
      'surplus',
      /** There is enough, but not yet for long enough to start. */
      'surplus_starting',
      /** There is too little, but not yet for long enough to stop. */
      'passing_cloud',
      'too_little_surplus',
    ]),
    surplusW: z.number(),
    neededW: z.number(),
  }),
  z.object({ kind: z.literal('target_met'), targetWh: z.number() }),
]);
export type ChargerReason = z.infer<typeof chargerReasonSchema>;

export const batteryReasonSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum([
      /** It stores surplus and covers the site's own use. */
      'self_use',
      'user_hold',
      'car_charging',
      /** It helps out, or stops buying, to keep the site under its limit. */
      'grid_limit',
    ]),
  }),
  z.object({ kind: z.literal('at_reserve'), reserveSoc: z.number() }),
  z.object({
    kind: z.enum(['user_charge', 'cheap_charge']),
    targetSoc: z.number(),
  }),
  z.object({
    kind: z.enum(['override', 'saving_for_later']),
    until: instantSchema,
  }),
]);
export type BatteryReason = z.infer<typeof batteryReasonSchema>;

export const deviceReasonSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['no_rule', 'user_switch', 'grid_limit']) }),
  z.object({ kind: z.enum(['rule', 'runtime_used']), ruleId: idSchema }),
  z.object({ kind: z.literal('override'), until: instantSchema }),
  /** It was switched too recently to be switched to `next` yet. */
  z.object({
    kind: z.literal('resting'),
    next: deviceActionSchema,
    until: instantSchema,
  }),
]);
export type DeviceReason = z.infer<typeof deviceReasonSchema>;
