import { z } from 'zod';
import { ApiError } from './api-error.ts';
import { idSchema, instantSchema } from './fields.ts';
import { batteryModeSchema, deviceActionSchema } from './gateway-protocol.ts';
import type { RouteTable } from './route.ts';
import { optimisationModeSchema } from './sites.ts';

export const PLAN_HOURS = 48;
export const MAX_OVERRIDES_A_SITE = 100;

const chargerActionSchema = z.enum(['charge', 'pause']);

export const planBlockSchema = z.object({
  /** Of an overridden block, the id by which the override is undone. */
  id: idSchema,
  siteId: idSchema,
  start: instantSchema,
  end: instantSchema,
  target: z.enum(['charger', 'battery', 'device']),
  /** A site has one battery, which goes by the site's id. */
  targetId: idSchema,
  action: z.union([chargerActionSchema, batteryModeSchema, deviceActionSchema]),
  /** What the target is expected to take, or the battery to give. */
  energyWh: z.number().nullable(),
  overridden: z.boolean(),
  reason: z.enum([
    'override',
    /** Among the cheapest times before a schedule is due. */
    'cheapest',
    /** A schedule leaves no time to wait. */
    'last_chance',
    'surplus',
    'cheap_time',
    /** The battery covers the site's own use. */
    'own_use',
    'dearer_later',
    'car_charging',
    'user_command',
    'rule',
  ]),
  ruleId: idSchema.nullable(),
  /** The level at which a battery block is expected to end. */
  endSoc: z.number().nullable(),
});
export type PlanBlock = z.infer<typeof planBlockSchema>;

/** How the next charging target is expected to go. */
export const chargeOutlookSchema = z.object({
  scheduleId: idSchema,
  dueAt: instantSchema,
  targetWh: z.number(),
  remainingWh: z.number(),
  onTime: z.boolean(),
  /** What will be in by `dueAt`, counted from plug-in. */
  expectedWh: z.number(),
  /** Each is null when it lies beyond the plan, as under a tight grid limit. */
  startAt: instantSchema.nullable(),
  doneAt: instantSchema.nullable(),
  /** Left paused beyond this, the car is no longer sure to be ready. */
  latestStartAt: instantSchema,
  /** The part of `remainingWh` that the sun is expected to give. */
  solarWh: z.number(),
  /** Of `remainingWh`, with own solar at the export price. Null with no tariff. */
  cost: z.number().nullable(),
  /** The same energy at full power from now. */
  costIfNow: z.number().nullable(),
  /** Some of the cost rests on prices that are not published yet. */
  isEstimate: z.boolean(),
});
export type ChargeOutlook = z.infer<typeof chargeOutlookSchema>;

/** One value a quarter-hour from `start`, as far as the plan looks. */
export const planTimelineSchema = z.object({
  start: instantSchema,
  solarWh: z.array(z.number()),
  /** The solar that the site itself will not use. */
  surplusWh: z.array(z.number()),
  chargerWh: z.array(z.number()),
  importPrice: z.array(z.number().nullable()),
  isEstimate: z.array(z.boolean()),
});
export type PlanTimeline = z.infer<typeof planTimelineSchema>;

const sitePlanSchema = z.object({
  madeAt: instantSchema,
  /** In manual mode the blocks are shown, and only rules and overrides run. */
  optimisationMode: optimisationModeSchema,
  blocks: z.array(planBlockSchema),
  outlook: chargeOutlookSchema.nullable(),
});
export type SitePlan = z.infer<typeof sitePlanSchema>;

/** An hour that is over holds what was measured, or null. */
const forecastHourSchema = z.object({
  hourStart: instantSchema,
  solarWh: z.number().nullable(),
  /** Without the car. */
  consumptionWh: z.number().nullable(),
  importPrice: z.number().nullable(),
  exportPrice: z.number().nullable(),
  /** The prices are not published yet, and follow recent days. */
  isEstimate: z.boolean(),
});
export type ForecastHour = z.infer<typeof forecastHourSchema>;

const overriddenTimeSchema = z.object({
  start: instantSchema,
  end: instantSchema,
});

const overrideDraftSchema = z.discriminatedUnion('target', [
  overriddenTimeSchema.extend({
    target: z.literal('charger'),
    action: chargerActionSchema,
  }),
  overriddenTimeSchema.extend({
    target: z.literal('battery'),
    action: batteryModeSchema,
  }),
  overriddenTimeSchema.extend({
    target: z.literal('device'),
    targetId: idSchema,
    action: deviceActionSchema,
  }),
]);
export type OverrideDraft = z.infer<typeof overrideDraftSchema>;

export const planErrors = {
  outsidePlan: () =>
    new ApiError(
      400,
      'outside_plan',
      `Choose a stretch of time within the next ${PLAN_HOURS} hours.`,
    ),
  overrideNotFound: () =>
    new ApiError(404, 'override_not_found', 'This override is already over.'),
  tooManyOverrides: () =>
    new ApiError(
      409,
      'too_many_overrides',
      `A plan can have ${MAX_OVERRIDES_A_SITE} overrides. Undo one first.`,
    ),
};

export const planRoutes = {
  getPlan: {
    method: 'GET',
    path: 'sites/:siteId/plan',
    access: 'member',
    summary: 'The planned blocks for the charger, the battery and devices',
    reply: sitePlanSchema,
  },
  setOptimisationMode: {
    method: 'PATCH',
    path: 'sites/:siteId/plan',
    access: 'member',
    summary: 'Have the plan run by itself, or only be shown',
    body: z.object({ optimisationMode: optimisationModeSchema }),
    reply: sitePlanSchema,
  },
  overrideBlock: {
    method: 'POST',
    path: 'sites/:siteId/plan/overrides',
    access: 'member',
    summary:
      'Fix what a target does for a while, replacing overrides it overlaps',
    body: overrideDraftSchema,
    reply: sitePlanSchema,
  },
  undoOverride: {
    method: 'DELETE',
    path: 'sites/:siteId/plan/overrides/:overrideId',
    access: 'member',
    summary: 'Hand an overridden block back to the plan',
    reply: sitePlanSchema,
  },
  getForecast: {
    method: 'GET',
    path: 'sites/:siteId/forecast',
    access: 'member',
    summary: "Today's and tomorrow's solar, consumption and prices by hour",
    reply: z.array(forecastHourSchema),
  },
} as const satisfies RouteTable;
