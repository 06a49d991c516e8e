import { knownOr, valueAt } from '../energy/index.ts';
import {
  expectedSurplusW,
  type Forecast,
  quarterIndex,
} from '../forecast/index.ts';
import {
  floorTo,
  HOUR,
  type Instant,
  type Interval,
  QUARTER_HOUR,
} from '../time/index.ts';

/** With no tariff every hour costs the same, and own solar costs nothing. */
const NOMINAL_IMPORT_PRICE = 0.3;

/** A quarter-hour of the forecast, or the part of one in which nothing changes. */
export interface TimeStep extends Interval {
  /** Its place in the forecast's columns. */
  index: number;
  hours: number;
  /** Expected solar minus the site's own use. Below zero, the site lacks power. */
  surplusW: number;
  importPrice: number;
  exportPrice: number;
}

function timeStepOf(
  forecast: Forecast,
  start: Instant,
  end: Instant,
): TimeStep {
  const index = quarterIndex(forecast, start);
  return {
    start,
    end,
    index,
    hours: (end - start) / HOUR,
    surplusW: expectedSurplusW(forecast, index),
    importPrice: knownOr(
      valueAt(forecast.importPrice, index),
      NOMINAL_IMPORT_PRICE,
    ),
    exportPrice: knownOr(valueAt(forecast.exportPrice, index), 0),
  };
}

/** Cuts a span at every quarter-hour and at each of `edges`. */
export function timeStepsOf(
  forecast: Forecast,
  span: Interval,
  edges: Instant[],
): TimeStep[] {
  const steps: TimeStep[] = [];
  let { start } = span;
  while (start < span.end) {
    let end = Math.min(span.end, floorTo(start, QUARTER_HOUR) + QUARTER_HOUR);
    for (const edge of edges) {
      if (start < edge && edge < end) end = edge;
    }
    steps.push(timeStepOf(forecast, start, end));
    start = end;
  }
  return steps;
}

export function edgesOf(intervals: Interval[]): Instant[] {
  return intervals.flatMap(({ start, end }) => [start, end]);
}
