import { type Instant, QUARTER_HOUR, SECOND } from '../time/index.ts';
import { byName, type Column } from './column.ts';
import { type Flow, FLOWS } from './flows.ts';

export const QUARTER_SECONDS = QUARTER_HOUR / SECOND;

/**
 * A stretch of a site's record. Index `i` of every column is the quarter-hour
 * that starts `i` quarter-hours after `start`; gaps keep their place.
 */
export interface QuarterSeries extends Record<Flow, Column> {
  start: Instant;
  length: number;
  /** How much of each quarter-hour was measured: 0 to 900. */
  measuredSeconds: Column;
  /** The step of the source. Above 900, its energy was spread evenly. */
  stepSeconds: Column;
  /** The step of import alone, where flows can come from different sources. */
  importStepSeconds?: Column;
}

/** The same stretch with the loads that have a meter of their own. */
export interface QuarterSeriesWithLoads extends QuarterSeries {
  chargerWh: Column;
  /** By device id. */
  deviceWh: Map<string, Column>;
}

const COLUMNS = [...FLOWS, 'measuredSeconds', 'stepSeconds'] as const;

/** The quarter-hours from index `from` up to `to`, sharing the series' memory. */
export function sliceQuarters(
  series: QuarterSeries,
  from: number,
  to: number,
): QuarterSeries {
  return {
    start: series.start + from * QUARTER_HOUR,
    length: to - from,
    ...byName(COLUMNS, name => series[name].subarray(from, to)),
    importStepSeconds: series.importStepSeconds?.subarray(from, to),
  };
}

/** A meter's quarter-hours keep their timing beside an inverter's days. */
export function importStepsOf(series: QuarterSeries): Column {
  return series.importStepSeconds ?? series.stepSeconds;
}
