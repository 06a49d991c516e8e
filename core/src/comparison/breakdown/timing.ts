import { sort, sum } from 'd3-array';
import type { ComparedFlow, Timing } from '../../contract/index.ts';
import {
  alwaysOnOf,
  alwaysOnW,
  type Column,
  importStepsOf,
  knownOrNull,
  localDaysOf,
  meanPowerW,
  peakOf,
  QUARTER_SECONDS,
  type QuarterSeries,
  sliceQuarters,
  valueAt,
} from '../../energy/index.ts';
import {
  DAY,
  HOUR,
  QUARTER_HOUR,
  SECOND,
  type TimeZone,
  toIso,
} from '../../time/index.ts';
import { LEAST_SHOWN_WH } from '../display/shown-figures.ts';
import { SLOTS_PER_DAY } from '../pairing/alignment.ts';
import {
  type Figure,
  fairFigureOf,
  keepWhere,
  type Pairing,
} from '../pairing/fairness.ts';
import { type Both, differenceOf, forBoth, SIDES } from '../sides.ts';
import {
  countInto,
  gridOf,
  SLOTS_PER_HOUR,
  sumInto,
  toValues,
} from './overlay.ts';

export const HOUR_SECONDS = HOUR / SECOND;
const LONGEST_DAY_SECONDS = 25 * HOUR_SECONDS;
const DAYS_LISTED = 4;

/** When the periods differ: by the hour of the day, in their extremes, and by day. */
export function timingOf(
  pairing: Pairing,
  flows: Record<ComparedFlow, Figure>,
  lead: Figure,
): Timing {
  return {
    averageDayW: averageDayOf(pairing, lead),
    ...extremesOf(pairing, flows),
    days: daysThatDiffer(pairing, lead),
  };
}

/** The counted time in which neither period was spread over a longer step. */
export function resolvedTo(
  stepSeconds: number,
  pairing: Pairing,
  { counted }: Figure,
  stepsOf = (series: QuarterSeries): Column => series.stepSeconds,
): Both<Column> {
  const steps = forBoth(side => stepsOf(pairing.records[side]));
  const resolved = keepWhere(counted, steps, { atMost: stepSeconds });
  const isAll = SIDES.every(side => resolved[side] === counted[side]);
  return isAll ? counted : fairFigureOf(pairing, resolved).counted;
}

function averageDayOf(pairing: Pairing, figure: Figure): Timing['averageDayW'] {
  const hours = {
    length: DAY / HOUR,
    binOf: forBoth(side =>
      pairing.slots[side].map(slot =>
        Math.floor((slot % SLOTS_PER_DAY) / SLOTS_PER_HOUR),
      ),
    ),
  };
  const energy = resolvedTo(HOUR_SECONDS, pairing, figure);
  const sums = sumInto(hours, energy);
  const quarters = countInto(hours, energy);
  return toValues(
    forBoth(side =>
      sums[side].map((wh, hour) =>
        meanPowerW(wh, valueAt(quarters[side], hour) * QUARTER_HOUR),
      ),
    ),
  );
}

function extremesOf(
  pairing: Pairing,
  flows: Record<ComparedFlow, Figure>,
): Pick<Timing, 'alwaysOnW' | 'peak'> {
  const used = resolvedTo(QUARTER_SECONDS, pairing, flows.consumption);
  const imported = resolvedTo(
    QUARTER_SECONDS,
    pairing,
    flows.import,
    importStepsOf,
  );
  const counted = forBoth(side => ({
    ...pairing.records[side],
    consumptionWh: used[side],
    importWh: imported[side],
  }));
  return {
    alwaysOnW: forBoth(side =>
      knownOrNull(alwaysOnOver(counted[side], pairing.zone)),
    ),
    peak: forBoth(side => {
      const peak = peakOf(counted[side]);
      return peak && { ts: toIso(peak.start), powerW: peak.powerW };
    }),
  };
}

function alwaysOnOver(series: QuarterSeries, zone: TimeZone): number {
  const { start, length } = series;
  const indexAt = (at: number): number => (at - start) / QUARTER_HOUR;
  const days = localDaysOf({ start, end: start + length * QUARTER_HOUR }, zone)
    .map(day => sliceQuarters(series, indexAt(day.start), indexAt(day.end)))
    .map(alwaysOnOf);
  return alwaysOnW({
    alwaysOnWh: sum(days, day => day.alwaysOnWh),
    alwaysOnSeconds: sum(days, day => day.alwaysOnSeconds),
  });
}

function daysThatDiffer(pairing: Pairing, figure: Figure): Timing['days'] {
  if (pairing.days.length === 1) return [];
  const energy = resolvedTo(LONGEST_DAY_SECONDS, pairing, figure);
  const sums = sumInto(gridOf(pairing, 'day'), energy);
  const days = pairing.days.flatMap(({ period, base }, row) => {
    const totals = forBoth(side => valueAt(sums[side], row));
    const wh = differenceOf(totals);
    const differs = period && base && Math.abs(wh) >= LEAST_SHOWN_WH;
    return differs ? [{ dates: { period, base }, ...totals, wh }] : [];
  });
  return sort(days, day => -Math.abs(day.wh)).slice(0, DAYS_LISTED);
}
