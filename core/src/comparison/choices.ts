import type { Overlay } from '../contract/index.ts';
import {
  addDays,
  addMonths,
  dayCountOf,
  type LocalDate,
  type Period,
  periodAround,
  stepPeriod,
} from '../time/index.ts';
import { withSharedUnit } from './periods.ts';
import { type Both, forBoth, SIDES } from './sides.ts';

const DAYS_PER_WEEK = 7;
const WEEKS_PER_YEAR = 52;

export interface BaseChoice {
  kind: 'previous' | 'last_week' | 'last_year';
  base: Period;
}

type HasData = (period: Period) => boolean;

/** A period of the same kind and length: around a date, or else starting on it. */
export function periodLike(period: Period, date: LocalDate): Period {
  const { unit } = period;
  if (unit !== 'custom') return periodAround(unit, date);
  return { unit, from: date, to: addDays(date, dayCountOf(period)) };
}

function yearBefore(period: Period): Period {
  return period.unit === 'week'
    ? stepPeriod(period, -WEEKS_PER_YEAR)
    : periodLike(period, addMonths(period.from, -12));
}

/** The usual periods to hold one against, of those that have data. */
export function baseChoices(period: Period, hasData: HasData): BaseChoice[] {
  const choices: BaseChoice[] = [
    { kind: 'previous', base: stepPeriod(period, -1) },
  ];
  if (dayCountOf(period) < DAYS_PER_WEEK) {
    const base = periodLike(period, addDays(period.from, -DAYS_PER_WEEK));
    choices.push({ kind: 'last_week', base });
  }
  if (period.unit !== 'year') {
    choices.push({ kind: 'last_year', base: yearBefore(period) });
  }
  return choices.filter(choice => hasData(choice.base));
}

/** A period with its likeliest base: of the kind preferred, if that has data. */
export function withUsualBase(
  period: Period,
  hasData: HasData,
  preferred?: BaseChoice['kind'],
): Both<Period> {
  const own = withSharedUnit({ period, base: period }).period;
  const choices = baseChoices(own, hasData);
  const choice = choices.find(({ kind }) => kind === preferred) ?? choices[0];
  return { period: own, base: choice?.base ?? stepPeriod(own, -1) };
}

/** Both periods a step on or back, unless one of them would have no data. */
export function stepBoth(
  periods: Both<Period>,
  count: number,
  hasData: HasData,
): Both<Period> | null {
  const period = stepPeriod(periods.period, count);
  // Stepping day by day across a leap day would otherwise part the two dates.
  const isYearOnYear = periods.base.from === yearBefore(periods.period).from;
  const base = isYearOnYear
    ? yearBefore(period)
    : stepPeriod(periods.base, count);
  const stepped = { period, base };
  return SIDES.every(side => hasData(stepped[side])) ? stepped : null;
}

/** The two months or days that lie at a position of the overlay. */
export function periodsAt(
  { step, positions }: Overlay,
  index: number,
): Both<Period> | null {
  const { period, base, countedShare } = positions[index] ?? {};
  if (step !== 'month' && step !== 'day') return null;
  if (!period || !base || !countedShare) return null;
  const dates = { period, base };
  return forBoth(side => periodAround(step, dates[side]));
}
