import moment from 'moment';
import { DAY, type Instant } from './instant.ts';

/** A day on the calendar, in no zone: `2026-03-29`. Sorts as text. */
export type LocalDate = string;

/** A time on the wall clock: `07:00`. */
export type LocalTime = string;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** Several times faster than cutting `toISOString` short, which long reads feel. */
export function utcDateOf(instant: Instant): LocalDate {
  const date = new Date(instant);
  return `${date.getUTCFullYear()}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(date.getUTCDate())}`;
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return utcDateOf(Date.parse(date) + days * DAY);
}

/** A day that the new month lacks becomes its last one. */
export function addMonths(date: LocalDate, months: number): LocalDate {
  return utcDateOf(moment.utc(date).add(months, 'months').valueOf());
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** Every date from `from` up to, and without, `to`. */
export function datesBetween(from: LocalDate, to: LocalDate): LocalDate[] {
  return Array.from({ length: daysBetween(from, to) }, (_, day) =>
    addDays(from, day),
  );
}

/** 0 is Sunday. */
export function weekdayOf(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** Weeks start on Monday. */
export function startOfWeek(date: LocalDate): LocalDate {
  return addDays(date, -((weekdayOf(date) + 6) % 7));
}

export function startOfMonth(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

export function startOfYear(date: LocalDate): LocalDate {
  return `${date.slice(0, 4)}-01-01`;
}

/** Minutes on the clock since 00:00. */
export function minutesOf(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}
