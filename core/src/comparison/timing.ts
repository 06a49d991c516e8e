import { sort, sum } from 'd3-array';
import type { ComparedFlow, Timing } from '../contract/index.ts';
import {
  alwaysOnOf,
  alwaysOnW,
  type Column,
  knownOrNull,
  localDaysOf,
  meanPowerW,
  peakOf,
  QUARTER_SECONDS,
  type QuarterSeries,
  sliceQuarters,
  valueAt,
} from '../energy/index.ts';
import {
  DAY,
  HOUR,
  QUARTER_HOUR,
  SECOND,
  type TimeZone,
  toIso,
} from '../time/index.ts';
import { SLOTS_PER_DAY } from './alignment.ts';
import { type Figure, judge, keepWhere, type Stretches } from './fairness.ts';
import {
  countInto,
  gridOf,
  SLOTS_PER_HOUR,
  sumInto,
  toValues,
} from './overlay.ts';
import { LEAST_SHOWN_WH } from './shown.ts';
import { type Both, differenceOf, forBoth, SIDES } from './sides.ts';

export const HOUR_SECONDS = HOUR / SECOND;
const DAYS_LISTED = 4;

export function timingOf(
  stretches: Stretches,
  flows: Record<ComparedFlow, Figure>,
  lead: Figure,
): Timing {
  return {
    averageDayW: averageDayOf(stretches, lead),
    ...extremesOf(stretches, flows),
    days: daysThatDiffer(stretches, lead),
  };
}

/** The counted time in which neither period was spread over a longer step. */
export function resolvedTo(
  stepSeconds: number,
  stretches: Stretches,
  { counted }: Figure,
): Both<Column> {
  const steps = forBoth(side => stretches.records[side].stepSeconds);
  const resolved = keepWhere(counted, steps, { atMost: stepSeconds });
  const isAll = SIDES.every(side => resolved[side] === counted[side]);
  return isAll ? counted : judge(stretches, resolved).counted;
}

function averageDayOf(
  stretches: Stretches,
  figure: Figure,
): Timing['averageDayW'] {
  const hours = {
    length: DAY / HOUR,
    binOf: forBoth(side =>
      stretches.slots[side].map(slot =>
        Math.floor((slot % SLOTS_PER_DAY) / SLOTS_PER_HOUR),
      ),
    ),
  };
  const energy = resolvedTo(HOUR_SECONDS, stretches, figure);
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
  stretches: Stretches,
  flows: Record<ComparedFlow, Figure>,
): Pick<Timing, 'alwaysOnW' | 'peak'> {
  const used = resolvedTo(QUARTER_SECONDS, stretches, flows.consumption);
  const imported = resolvedTo(QUARTER_SECONDS, stretches, flows.import);
  const counted = forBoth(side => ({
    ...stretches.records[side],
    consumptionWh: used[side],
    importWh: imported[side],
  }));
  return {
    alwaysOnW: forBoth(side =>
      knownOrNull(alwaysOnOver(counted[side], stretches.zone)),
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

function daysThatDiffer(stretches: Stretches, figure: Figure): Timing['days'] {
  if (stretches.days.length === 1) return [];
  const sums = sumInto(gridOf(stretches, 'day'), figure.counted);
  const days = stretches.days.flatMap(({ period, base }, row) => {
    const totals = forBoth(side => valueAt(sums[side], row));
    const wh = differenceOf(totals);
    const differs = period && base && Math.abs(wh) >= LEAST_SHOWN_WH;
    return differs ? [{ dates: { period, base }, ...totals, wh }] : [];
  });
  return sort(days, day => -Math.abs(day.wh)).slice(0, DAYS_LISTED);
}
