import { z } from 'zod';
import { ApiError } from './api-error.ts';
import {
  idSchema,
  instantSchema,
  localDateSchema,
  localTimeSchema,
  numberBetween,
  rangeEdgeSchema,
  weekdaysSchema,
  wholeNumberBetween,
} from './fields.ts';
import { chargerStateSchema } from './gateway-protocol.ts';
import {
  chargeOutlookSchema,
  planBlockSchema,
  planTimelineSchema,
} from './plan.ts';
import { chargerReasonSchema } from './reasons.ts';
import { CSV_FILE, type RouteTable } from './route.ts';
import { optimisationModeSchema } from './sites.ts';

export const MAX_SCHEDULES_A_SITE = 20;

const chargerPrioritySchema = z.enum(
  ['solar_only', 'solar_cheap', 'fastest'],
  'Choose a priority',
);
export type ChargerPriority = z.infer<typeof chargerPrioritySchema>;

const chargerPowerSchema = wholeNumberBetween(500, 400_000);

/** Electrical limits, which only an owner may change. */
const chargerLimitsSchema = z.object({
  minPowerW: chargerPowerSchema,
  maxPowerW: chargerPowerSchema,
  /** The most that the whole site may import. Null is no limit. */
  gridLimitW: wholeNumberBetween(1000, 10_000_000).nullable(),
});
export type ChargerLimits = z.infer<typeof chargerLimitsSchema>;

export const chargerSettingsSchema = chargerLimitsSchema.extend({
  priority: chargerPrioritySchema,
});
export type ChargerSettings = z.infer<typeof chargerSettingsSchema>;

/** Fastest, so that pairing never stops a car; 6 to 32 A on one phase. */
export const DEFAULT_CHARGER_SETTINGS: ChargerSettings = {
  priority: 'fastest',
  minPowerW: 1380,
  maxPowerW: 7360,
  gridLimitW: null,
};

const scheduleModeSchema = z.enum(
  ['cheap', 'solar', 'either'],
  'Choose how to charge',
);
export type ScheduleMode = z.infer<typeof scheduleModeSchema>;

const scheduleFieldsSchema = z.object({
  readyBy: localTimeSchema,
  /** With no days, the schedule runs once. */
  days: weekdaysSchema,
  /** The least that the car should get, counted from plug-in. */
  targetKwh: numberBetween(1, 150),
  mode: scheduleModeSchema,
  enabled: z.boolean(),
});

export const scheduleDraftSchema = scheduleFieldsSchema.extend({
  days: weekdaysSchema.default([]),
  enabled: z.boolean().default(true),
});
export type ScheduleDraft = z.infer<typeof scheduleDraftSchema>;

const scheduleChangeSchema = scheduleFieldsSchema
  .extend({ skipNext: z.boolean() })
  .partial();
export type ScheduleChange = z.infer<typeof scheduleChangeSchema>;

const chargeScheduleSchema = scheduleFieldsSchema.extend({
  id: idSchema,
  chargerId: idSchema,
  /** The day of a schedule that runs once. */
  onceOn: localDateSchema.nullable(),
  /** A coming day that is left out. */
  skippedOn: localDateSchema.nullable(),
  nextDueAt: instantSchema.nullable(),
});
export type ChargeSchedule = z.infer<typeof chargeScheduleSchema>;

const chargeTotalsSchema = z.object({
  energyWh: z.number(),
  solarWh: z.number(),
  /** Energy that no tariff prices, which the money below leaves out. */
  unpricedWh: z.number(),
  /** Own solar counts at the export price. Null when nothing is priced. */
  cost: z.number().nullable(),
  /** Against charging at full power from plug-in. */
  saving: z.number().nullable(),
});
export type ChargeTotals = z.infer<typeof chargeTotalsSchema>;

const chargeSessionSchema = chargeTotalsSchema.extend({
  pluggedInAt: instantSchema,
  /** Null while the car is still plugged in. */
  unpluggedAt: instantSchema.nullable(),
});
export type ChargeSession = z.infer<typeof chargeSessionSchema>;

const chargePlanSchema = z.object({
  /** Null unless a target that is not yet met is due within the plan's reach. */
  outlook: chargeOutlookSchema.nullable(),
  blocks: z.array(planBlockSchema),
  timeline: planTimelineSchema,
});
export type ChargePlan = z.infer<typeof chargePlanSchema>;

const chargerSchema = chargerSettingsSchema.extend({
  /** A site has one charger, which goes by the site's id. */
  id: idSchema,
  siteId: idSchema,
  /** These two are null while the gateway reports no charger. */
  state: chargerStateSchema.nullable(),
  reason: chargerReasonSchema.nullable(),
  powerW: z.number(),
  /** Since the car was plugged in, whatever the charger's own counter did. */
  sessionWh: z.number(),
  /** False while the power range is still the default. */
  powerConfirmed: z.boolean(),
  /** A user's Start or Stop, which lasts until unplugging or `auto`. */
  hold: z.enum(['start', 'stop']).nullable(),
  /** The car should be charging now. `state` says whether it is. */
  shouldCharge: z.boolean(),
  /** The grid limit holds the car below the power that it would otherwise get. */
  isLimited: z.boolean(),
  optimisationMode: optimisationModeSchema,
  /** The tariff has cheaper and dearer times. */
  hasCheapTime: z.boolean(),
  /** Null while no car is plugged in. */
  session: chargeSessionSchema.nullable(),
  /** While the car is away, as if it were plugged in now. */
  plan: chargePlanSchema,
});
export type Charger = z.infer<typeof chargerSchema>;

const schedulePreviewSchema = chargePlanSchema.extend({
  nextDueAt: instantSchema.nullable(),
});
export type SchedulePreview = z.infer<typeof schedulePreviewSchema>;

const sessionRangeSchema = z.object({
  from: rangeEdgeSchema.default('1970-01-01'),
  to: rangeEdgeSchema.default('2199-01-01'),
});

export const chargerErrors = {
  powerRange: () =>
    new ApiError(
      400,
      'power_range',
      'The minimum power cannot be above the maximum.',
    ),
  scheduleNotFound: () =>
    new ApiError(404, 'schedule_not_found', 'This schedule no longer exists.'),
  tooManySchedules: () =>
    new ApiError(
      409,
      'too_many_schedules',
      `A charger can have ${MAX_SCHEDULES_A_SITE} schedules. Delete one first.`,
    ),
};

export const chargerRoutes = {
  getCharger: {
    method: 'GET',
    path: 'sites/:siteId/charger',
    access: 'member',
    summary: 'What the charger is doing and why, with its settings and plan',
    reply: chargerSchema,
  },
  updateCharger: {
    method: 'PATCH',
    path: 'sites/:siteId/charger',
    access: 'member',
    summary: 'Change the priority or, as an owner, the electrical limits',
    body: chargerSettingsSchema.partial(),
    reply: chargerSchema,
  },
  listSchedules: {
    method: 'GET',
    path: 'sites/:siteId/schedules',
    access: 'member',
    summary: 'The charging schedules, by time of day',
    reply: z.array(chargeScheduleSchema),
  },
  addSchedule: {
    method: 'POST',
    path: 'sites/:siteId/schedules',
    access: 'member',
    summary: 'Add a schedule, which moves priority fastest to solar only',
    body: scheduleDraftSchema,
    reply: chargeScheduleSchema,
  },
  previewSchedule: {
    method: 'POST',
    path: 'sites/:siteId/schedules/preview',
    access: 'member',
    summary: 'The plan that a schedule alone would give. Nothing is saved',
    body: scheduleDraftSchema,
    reply: schedulePreviewSchema,
  },
  updateSchedule: {
    method: 'PATCH',
    path: 'sites/:siteId/schedules/:scheduleId',
    access: 'member',
    summary: 'Change a schedule, or skip its next day',
    body: scheduleChangeSchema,
    reply: chargeScheduleSchema,
  },
  deleteSchedule: {
    method: 'DELETE',
    path: 'sites/:siteId/schedules/:scheduleId',
    access: 'member',
    summary: 'Delete a schedule',
  },
  listChargeSessions: {
    method: 'GET',
    path: 'sites/:siteId/sessions',
    access: 'member',
    summary: 'The charging sessions that began in a range, newest first',
    query: sessionRangeSchema,
    reply: z.array(chargeSessionSchema),
  },
  exportChargeSessions: {
    method: 'GET',
    path: 'sites/:siteId/sessions/export',
    access: 'member',
    summary: 'The same sessions as a file for expense claims',
    query: sessionRangeSchema,
    reply: CSV_FILE,
  },
} as const satisfies RouteTable;
