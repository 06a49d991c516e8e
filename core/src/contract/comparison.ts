import { z } from 'zod';
import { byName, FLOWS } from '../energy/index.ts';
import { ApiError } from './api-error.ts';
import {
  instantSchema,
  localDateSchema,
  localTimeSchema,
  rangeEdgeSchema,
} from './fields.ts';
import { CSV_FILE, type RouteTable } from './route.ts';

export const MAX_COMPARED_DAYS = 731;

export const COMPARED_FLOWS = [
  'consumption',
  'solar',
  'import',
  'export',
  'batteryCharge',
  'batteryDischarge',
] as const;
export type ComparedFlow = (typeof COMPARED_FLOWS)[number];

/** `cost` is net: import, less export revenue, plus standing charges. */
export const MEASURES = [...COMPARED_FLOWS, 'cost'] as const;
export type Measure = (typeof MEASURES)[number];

const overlayStepSchema = z.enum(
  ['quarter', 'hour', 'day', 'month'],
  'Choose quarter, hour, day or month',
);
export type OverlayStep = z.infer<typeof overlayStepSchema>;

const comparisonQuerySchema = z.object({
  from: rangeEdgeSchema,
  to: rangeEdgeSchema,
  baseFrom: rangeEdgeSchema,
  baseTo: rangeEdgeSchema,
  /** By default hours for a day, months for a year, and otherwise days. */
  step: overlayStepSchema.optional(),
});
export type ComparisonQuery = z.infer<typeof comparisonQuerySchema>;

/** Null is unknown, which is never the same as zero. */
const figure = z.number().nullable();
const column = z.array(figure);

function ofBoth<Value extends z.ZodType>(
  value: Value,
): z.ZodObject<{ period: Value; base: Value }> {
  return z.object({ period: value, base: value });
}

/** A whole period, with everything that was measured in it. */
const comparedPeriodSchema = z.object({
  unit: z.enum(['day', 'week', 'month', 'year', 'custom']),
  from: localDateSchema,
  to: localDateSchema,
  hasEnded: z.boolean(),
  ...byName(FLOWS, () => figure),
  cost: figure,
});

/** `period` and `base` are totals over the time that counts. */
const changeSchema = ofBoth(figure).extend({
  /** Null against a base of zero or below. */
  percent: figure,
  /** The same for 24 hours, where the periods count unequal time. */
  perDay: ofBoth(z.number()).extend({ percent: figure }).nullable(),
  /** The share of pairs that count for this figure, 0 to 1. */
  countedShare: z.number(),
});
export type Change = z.infer<typeof changeSchema>;

const energyChangeSchema = changeSchema.extend({ wh: figure });
export type EnergyChange = z.infer<typeof energyChangeSchema>;

const wallTimeSchema = z.object({
  date: localDateSchema,
  time: localTimeSchema,
});

/** The time that the differences stand on. */
const basisSchema = z.object({
  /** Consumption, or for want of it the first flow that both periods have. */
  flow: z.enum(COMPARED_FLOWS),
  /** Pairs of quarter-hours. */
  pairs: z.int(),
  countedPairs: z.int(),
  /** From the first pair that counts to the end of the last, in `period`. */
  from: wallTimeSchema,
  to: wallTimeSchema,
  /** How many pairs between those two do not count. */
  pairsMissingWithin: z.int(),
  /** Time that one period has and the other lacks, such as a 31st. */
  unpairedTime: z.enum(['none', 'counted', 'left_out']),
  /** The longest step of a file from which counted energy was spread evenly. */
  longestStepSeconds: z.number(),
});
export type Basis = z.infer<typeof basisSchema>;

/** One value a position: all that was measured, and the part that counts. */
const overlaySeriesSchema = z.object({
  measured: ofBoth(column),
  counted: ofBoth(column),
});
export type OverlaySeries = z.infer<typeof overlaySeriesSchema>;

const overlaySchema = z.object({
  step: overlayStepSchema,
  /** Where each position starts; no date where a period has no such day. */
  positions: z.array(
    ofBoth(localDateSchema.nullable()).extend({
      time: localTimeSchema,
      /** From 0 to 1; null while it lies in the future. */
      countedShare: figure,
    }),
  ),
  series: z.object(byName(MEASURES, () => overlaySeriesSchema)),
});
export type Overlay = z.infer<typeof overlaySchema>;

const loadSchema = z.object({
  /** A device's id, `car` or `other`. */
  key: z.string(),
  name: z.string(),
  overlay: overlaySeriesSchema,
});

const partSchema = loadSchema.extend({
  ...ofBoth(z.number()).shape,
  wh: z.number(),
  percent: figure,
});
export type ChangePart = z.infer<typeof partSchema>;

const setAsideLoadSchema = loadSchema.extend({
  reason: z.enum(['new', 'removed', 'partly_metered']),
});
export type SetAsideLoad = z.infer<typeof setAsideLoadSchema>;

const timingSchema = z.object({
  /** The mean power in each of the 24 hours of the clock. */
  averageDayW: ofBoth(column),
  alwaysOnW: ofBoth(figure),
  peak: ofBoth(z.object({ ts: instantSchema, powerW: z.number() }).nullable()),
  /** The days that differ most, largest difference first. */
  days: z.array(
    ofBoth(z.number()).extend({
      dates: ofBoth(localDateSchema),
      wh: z.number(),
    }),
  ),
});
export type Timing = z.infer<typeof timingSchema>;

const billSchema = z.object({
  /** They add up to the change in cost. */
  steps: z.object({
    amount: z.number(),
    prices: z.number(),
    /** Null, and part of `prices`, where daily totals hide the time of use. */
    timing: figure,
    exportRevenue: z.number(),
    standingCharges: z.number(),
  }),
  importWh: ofBoth(z.number()),
  /** The time-average import price. */
  averagePrice: ofBoth(z.number()),
  exportWh: ofBoth(figure),
  /** What an exported kWh earned on average. */
  exportPrice: ofBoth(figure),
});
export type Bill = z.infer<typeof billSchema>;

const comparisonSchema = ofBoth(comparedPeriodSchema).extend({
  currency: z.string(),
  hasTariff: z.boolean(),
  /** Null when the periods share no measured time. */
  basis: basisSchema.nullable(),
  change: z.object({
    ...byName(COMPARED_FLOWS, () => energyChangeSchema),
    cost: changeSchema.extend({ amount: figure }),
    selfConsumption: ofBoth(figure).extend({ points: figure }),
  }),
  overlay: overlaySchema,
  /** Largest change first. They add up to the change in consumption. */
  parts: z.array(partSchema),
  /** Loads whose meters missed too much. They are inside everything else. */
  setAside: z.array(setAsideLoadSchema),
  /** Where consumption came from. */
  sources: z.object({
    solar: energyChangeSchema,
    battery: energyChangeSchema,
    grid: energyChangeSchema,
  }),
  timing: timingSchema,
  /** Null without prices for time that both periods have. */
  bill: billSchema.nullable(),
});
export type Comparison = z.infer<typeof comparisonSchema>;

const refusal = (code: string, message: string) => (): ApiError =>
  new ApiError(400, code, message);

export const comparisonErrors = {
  partOfADay: refusal(
    'whole_days_only',
    "A comparison runs from midnight to midnight in the site's time zone.",
  ),
  unequalLengths: refusal(
    'unequal_periods',
    'Compare periods with the same number of days, two months or two years.',
  ),
  tooLong: refusal(
    'period_too_long',
    `Compare periods of at most ${MAX_COMPARED_DAYS} days.`,
  ),
  unsuitableStep: refusal(
    'unsuitable_step',
    'Periods of this length cannot be overlaid in such steps.',
  ),
};

export const comparisonRoutes = {
  getComparison: {
    method: 'GET',
    path: 'sites/:siteId/comparison',
    access: 'member',
    summary: 'Compare two periods on the time that both have measured',
    query: comparisonQuerySchema,
    reply: comparisonSchema,
  },
  exportComparison: {
    method: 'GET',
    path: 'sites/:siteId/comparison/export',
    access: 'member',
    summary: 'The same comparison as CSV',
    query: comparisonQuerySchema,
    reply: CSV_FILE,
  },
} as const satisfies RouteTable;
