import moment from 'moment';
import { DAY, toIso } from './instant.ts';

/** A day on the calendar, in no zone: `2026-03-29`. Sorts as text. */
export type LocalDate = string;

/** A time on the wall clock: `07:00`. */
export type LocalTime = string;

export function addDays(date: LocalDate, days: number): LocalDate {
  return toIso(Date.parse(date) + days * DAY).slice(0, 10);
}

/** A day that the new month lacks becomes its last one. */
export function addMonths(date: LocalDate, months: number): LocalDate {
  return toIso(moment.utc(date).add(months, 'months').valueOf()).slice(0, 10);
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
