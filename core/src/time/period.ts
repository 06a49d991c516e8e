import {
  addDays,
  addMonths,
  daysBetween,
  type LocalDate,
  startOfMonth,
  startOfWeek,
  startOfYear,
} from './calendar.ts';

export type CalendarUnit = 'day' | 'week' | 'month' | 'year';

/** Whole local days, from `from` up to, and without, `to`. */
export interface Period {
  unit: CalendarUnit | 'custom';
  from: LocalDate;
  to: LocalDate;
}

interface UnitRules {
  startOf: (date: LocalDate) => LocalDate;
  add: (date: LocalDate, count: number) => LocalDate;
}

const UNITS: Record<CalendarUnit, UnitRules> = {
  day: { startOf: date => date, add: addDays },
  week: {
    startOf: startOfWeek,
    add: (date, weeks) => addDays(date, 7 * weeks),
  },
  month: { startOf: startOfMonth, add: addMonths },
  year: {
    startOf: startOfYear,
    add: (date, years) => addMonths(date, 12 * years),
  },
};

/** The day, week, month or year that a date lies in. */
export function periodAround(unit: CalendarUnit, date: LocalDate): Period {
  const from = UNITS[unit].startOf(date);
  return { unit, from, to: UNITS[unit].add(from, 1) };
}

/** Both days belong to the period. */
export function customPeriod(first: LocalDate, last: LocalDate): Period {
  return { unit: 'custom', from: first, to: addDays(last, 1) };
}

export function lastDayOf(period: Period): LocalDate {
  return addDays(period.to, -1);
}

export function dayCountOf(period: Period): number {
  return daysBetween(period.from, period.to);
}

export function includesDay(period: Period, date: LocalDate): boolean {
  return period.from <= date && date < period.to;
}

/** Moves a period by its own length; a negative count goes back. */
export function stepPeriod(period: Period, count: number): Period {
  const { unit, from, to } = period;
  if (unit !== 'custom')
    return periodAround(unit, UNITS[unit].add(from, count));
  const days = count * dayCountOf(period);
  return { unit, from: addDays(from, days), to: addDays(to, days) };
}

export function overlapsPeriod(
  a: Omit<Period, 'unit'>,
  b: Omit<Period, 'unit'>,
): boolean {
  return a.from < b.to && b.from < a.to;
}

/** Each day, week, month or year that has a day in a period. */
export function periodsCovering(unit: CalendarUnit, period: Period): Period[] {
  const parts: Period[] = [];
  for (
    let part = periodAround(unit, period.from);
    part.from < period.to;
    part = stepPeriod(part, 1)
  ) {
    parts.push(part);
  }
  return parts;
}
