import { z } from 'zod';
import {
  byName,
  DEVICE_KINDS,
  type DeviceKind,
  FLOWS,
} from '../energy/index.ts';
import { ApiError } from './api-error.ts';
import {
  idSchema,
  instantSchema,
  localDateSchema,
  rangeEdgeSchema,
} from './fields.ts';
import { CSV_FILE, type RouteTable } from './route.ts';

/** Minutes show from the start of the local day this many days ago. */
export const MINUTES_SHOWN_DAYS = 7;
/** Room for all the minutes there are, a year by hour or thirty by day. */
export const MAX_READING_POINTS = 12_000;
/** Devices times intervals. Room for all the minutes of a site with eighty. */
export const MAX_DEVICE_VALUES = 1_000_000;

/** Every import of a day is kept, and read whenever that day is. */
export const MAX_OVERLAPPING_IMPORTS = 30;

const resolutionSchema = z.enum(
  ['minute', 'quarter', 'hour', 'day', 'month'],
  'Choose minute, quarter, hour, day or month',
);
export type Resolution = z.infer<typeof resolutionSchema>;

const readingsRangeSchema = z.object({
  resolution: resolutionSchema,
  from: rangeEdgeSchema,
  to: rangeEdgeSchema,
});
export type ReadingsRange = z.infer<typeof readingsRangeSchema>;

const readingsQuerySchema = readingsRangeSchema.extend({
  /** Adds `loads` to the reply. */
  loads: z.union([z.boolean(), z.stringbool()], 'Use true or false').optional(),
  /** Adds `device` to the reply. */
  deviceId: idSchema.optional(),
});
export type ReadingsQuery = z.infer<typeof readingsQuerySchema>;

/** Null is unknown, which is never the same as zero. */
const figure = z.number().nullable();
const column = z.array(figure);

const loadReadingsSchema = z.object({
  /** `other` is everything else; `mismatch`, what meters claim too much. */
  kind: z.enum(['charger', 'device', 'other', 'mismatch']),
  deviceId: idSchema.nullable(),
  name: z.string(),
  removed: z.boolean(),
  wh: column,
  totalWh: figure,
});
export type LoadReadings = z.infer<typeof loadReadingsSchema>;

const periodSummarySchema = z.object({
  /** The measured share of the period so far, 0 to 1. */
  coverage: z.number(),
  selfConsumptionPercent: figure,
  /** Where consumption came from. */
  fromSolarWh: figure,
  fromBatteryWh: figure,
  fromGridWh: figure,
  /** The quarter-hour with the most import, and its mean power. */
  peak: z.object({ ts: instantSchema, powerW: z.number() }).nullable(),
  alwaysOnW: figure,
});
export type PeriodSummary = z.infer<typeof periodSummarySchema>;

/** Every interval of the range has its place in each array, measured or not. */
const readingsSchema = z.object({
  resolution: resolutionSchema,
  /** Where each interval starts. It ends where the next starts, or at `end`. */
  ts: z.array(instantSchema),
  end: instantSchema,
  ...byName(FLOWS, () => column),
  /** Percent, at the end of the interval. Always null for days and months. */
  batterySoc: column,
  /** The measured share of each whole interval, 0 to 1. */
  coverage: z.array(z.number()),
  /** Where energy was spread evenly from a longer step of a file or correction. */
  spread: z.array(z.boolean()),
  totals: z.object(byName(FLOWS, () => figure)),
  summary: periodSummarySchema,
  /**
   * The car, the devices from large to small, everything else and any mismatch.
   * They add up to consumption; one with no reading in the range is left out.
   */
  loads: z.array(loadReadingsSchema).optional(),
  device: loadReadingsSchema
    .extend({ coverage: z.array(z.number()) })
    .optional(),
});
export type Readings = z.infer<typeof readingsSchema>;

/** A run of days that all have data, `to` excluded. */
const recordedSpanSchema = z.object({
  from: localDateSchema,
  to: localDateSchema,
});
export type RecordedSpan = z.infer<typeof recordedSpanSchema>;

/** An export's headings in order. One `deviceHeading` a device follows them. */
export const EXPORT_COLUMNS = {
  start: 'start',
  end: 'end',
  consumptionWh: 'consumption_wh',
  solarWh: 'solar_wh',
  importWh: 'import_wh',
  exportWh: 'export_wh',
  batteryChargeWh: 'battery_charge_wh',
  batteryDischargeWh: 'battery_discharge_wh',
  batterySoc: 'battery_soc_percent',
  measuredSeconds: 'measured_seconds',
  stepSeconds: 'step_seconds',
  chargerWh: 'ev_wh',
} as const;

interface DeviceLabel {
  kind: DeviceKind;
  name: string;
}

/** On one line, and name last, so that a spreadsheet never sees a formula. */
export function deviceHeading({ kind, name }: DeviceLabel): string {
  return `${kind}_wh:${name.replace(/[\r\n]+/g, ' ')}`;
}

export function parseDeviceHeading(heading: string): DeviceLabel | null {
  const [, kindText, name] = /^(\w+)_wh:\s*(.+)$/is.exec(heading.trim()) ?? [];
  const kind = DEVICE_KINDS.find(known => known === kindText?.toLowerCase());
  return kind && name ? { kind, name } : null;
}

export const historyErrors = {
  emptyRange: () =>
    new ApiError(400, 'empty_range', 'The period must end after it starts.'),
  minutesGone: () =>
    new ApiError(
      400,
      'minutes_too_old',
      `Minutes are kept for ${MINUTES_SHOWN_DAYS} days. Choose hours for anything earlier.`,
    ),
  tooManyPoints: () =>
    new ApiError(
      400,
      'too_many_points',
      `That is more than ${MAX_READING_POINTS} intervals. Choose a shorter period or a coarser resolution.`,
    ),
  tooManyDeviceValues: () =>
    new ApiError(
      400,
      'too_many_device_values',
      'This site has too many devices to show them for so long a period. Choose a shorter one.',
    ),
  nothingToKeep: () =>
    new ApiError(
      422,
      'nothing_to_import',
      "This file has no reading that the site's history can hold. Consumption alone is not enough for a site with solar or a battery: add its import, export or solar.",
    ),
  tooManyDevices: (limit: number) =>
    new ApiError(
      422,
      'too_many_devices',
      `With this file the site would have more than ${limit} devices.`,
    ),
  tooManyImports: () =>
    new ApiError(
      409,
      'too_many_imports',
      `Some of this period has been imported ${MAX_OVERLAPPING_IMPORTS} times already. Undo one of those imports first.`,
    ),
};

export const historyRoutes = {
  getReadings: {
    method: 'GET',
    path: 'sites/:siteId/readings',
    access: 'member',
    summary: "A period's energy by interval, with its totals",
    query: readingsQuerySchema,
    reply: readingsSchema,
  },
  listRecordedDays: {
    method: 'GET',
    path: 'sites/:siteId/recorded-days',
    access: 'member',
    summary: 'The runs of local days that have data, oldest first',
    reply: z.array(recordedSpanSchema),
  },
  exportReadings: {
    method: 'GET',
    path: 'sites/:siteId/export',
    access: 'member',
    summary: 'A period, or else the whole record, with its devices, as CSV',
    query: readingsRangeSchema
      .partial()
      .extend({ resolution: resolutionSchema.default('quarter') }),
    reply: CSV_FILE,
  },
} as const satisfies RouteTable;
