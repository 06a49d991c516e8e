import { greatest } from 'd3-array';
import {
  type Instant,
  type Interval,
  QUARTER_HOUR,
  SECOND,
  type TimeZone,
} from '../time/index.ts';
import {
  addKnown,
  byName,
  type Column,
  isKnown,
  sumKnown,
  UNKNOWN,
  valueAt,
} from './column.ts';
import { FLOWS, meanPowerW } from './flows.ts';
import { localDaysOf } from './local-days.ts';
import {
  importStepsOf,
  QUARTER_SECONDS,
  type QuarterSeries,
  sliceQuarters,
} from './quarter-series.ts';
import { SOURCE_PARTS, sourceTotals } from './sources.ts';

/** The figures of a summary that add up from days to months and years. */
export const SUMMED_FIGURES = [
  ...FLOWS,
  ...SOURCE_PARTS,
  'measuredSeconds',
  'alwaysOnWh',
  'alwaysOnSeconds',
] as const;
export type SummedFigure = (typeof SUMMED_FIGURES)[number];

/** The quarter-hour with the most import, which capacity tariffs bill. */
export interface Peak {
  start: Instant;
  powerW: number;
}

export interface EnergySummary extends Record<SummedFigure, number> {
  peak: Peak | null;
}

type AlwaysOn = Pick<EnergySummary, 'alwaysOnWh' | 'alwaysOnSeconds'>;

/** Not the very lowest quarter-hour, which one meter glitch would decide. */
const ALWAYS_ON_QUANTILE = 0.05;
const ALWAYS_ON_LEAST_QUARTERS = 12;

/** Sums up a stretch day by day, as History does. Unknown values are left out. */
export function summarise(
  series: QuarterSeries,
  zone: TimeZone,
): EnergySummary {
  const end = series.start + series.length * QUARTER_HOUR;
  const days = localDaysOf({ start: series.start, end }, zone);
  return combineSummaries(days.map(day => summariseDay(series, day)));
}

/** Sums up one local day of a series, or a part of one. */
export function summariseDay(
  series: QuarterSeries,
  { start, end }: Interval,
): EnergySummary {
  const day = sliceQuarters(
    series,
    (start - series.start) / QUARTER_HOUR,
    (end - series.start) / QUARTER_HOUR,
  );
  return Object.assign(
    byName(FLOWS, flow => sumKnown(day[flow])),
    sourceTotals(day),
    { measuredSeconds: sumKnown(day.measuredSeconds), peak: peakOf(day) },
    alwaysOnOf(day),
  );
}

/** Of equal peaks, the one that is handed in first stands. */
export function combineSummaries(summaries: EnergySummary[]): EnergySummary {
  const peaks = summaries.flatMap(({ peak }) => peak ?? []);
  return {
    ...byName(SUMMED_FIGURES, figure =>
      summaries.reduce((sum, next) => addKnown(sum, next[figure]), UNKNOWN),
    ),
    peak: greatest(peaks, peak => peak.powerW) ?? null,
  };
}

/** The load that never goes away: the mean of the days' own, in watts. */
export function alwaysOnW(summary: AlwaysOn): number {
  return meanPowerW(summary.alwaysOnWh, summary.alwaysOnSeconds * SECOND);
}

/** Energy that was spread evenly has no peak of its own. */
export function peakOf(series: QuarterSeries): Peak | null {
  const steps = importStepsOf(series);
  let peak: Peak | null = null;
  for (let index = 0; index < series.length; index++) {
    const powerW = meanPowerW(valueAt(series.importWh, index), QUARTER_HOUR);
    if (!isSpread(steps, index) && powerW > (peak?.powerW ?? 0)) {
      peak = { start: series.start + index * QUARTER_HOUR, powerW };
    }
  }
  return peak;
}

/** What the always-on load took over one local day, or a part of one. */
export function alwaysOnOf(day: QuarterSeries): AlwaysOn {
  const quartersWh: number[] = [];
  for (let index = 0; index < day.length; index++) {
    const wh = valueAt(day.consumptionWh, index);
    const isWhole = day.measuredSeconds[index] === QUARTER_SECONDS;
    if (isKnown(wh) && isWhole && !isSpread(day.stepSeconds, index))
      quartersWh.push(wh);
  }
  const count = quartersWh.length;
  if (count < ALWAYS_ON_LEAST_QUARTERS) {
    return { alwaysOnWh: UNKNOWN, alwaysOnSeconds: UNKNOWN };
  }
  const ascending = new Float64Array(quartersWh).sort();
  const lowWh = valueAt(ascending, Math.floor(count * ALWAYS_ON_QUANTILE));
  return {
    alwaysOnWh: Math.max(0, lowWh) * count,
    alwaysOnSeconds: count * QUARTER_SECONDS,
  };
}

function isSpread(stepSeconds: Column, index: number): boolean {
  return valueAt(stepSeconds, index) > QUARTER_SECONDS;
}
