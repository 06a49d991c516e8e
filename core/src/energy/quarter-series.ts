import type { Instant } from '../time/index.ts';
import type { Column } from './column.ts';
import type { Flow } from './flows.ts';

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
}

/** The same stretch with the loads that have a meter of their own. */
export interface QuarterSeriesWithLoads extends QuarterSeries {
  chargerWh: Column;
  /** By device id. */
  deviceWh: Map<string, Column>;
}
