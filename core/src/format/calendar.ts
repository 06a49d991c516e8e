import moment from 'moment';
import {
  daysBetween,
  HOUR,
  lastDayOf,
  type LocalDate,
  MINUTE,
  type Period,
} from '../time/index.ts';

const DATE_PATTERNS = {
  /** Sun 29 Mar 2026 */
  full: 'ddd D MMM YYYY',
  /** 29 Mar 2026 */
  date: 'D MMM YYYY',
  /** Sun 29 Mar */
  weekdayDate: 'ddd D MMM',
  /** 29 Mar */
  dayMonth: 'D MMM',
  /** Sunday */
  weekday: 'dddd',
  /** Sun */
  shortWeekday: 'ddd',
  /** March 2026 */
  monthYear: 'MMMM YYYY',
  /** March */
  month: 'MMMM',
  /** Mar */
  shortMonth: 'MMM',
  year: 'YYYY',
};
export type DateStyle = keyof typeof DATE_PATTERNS;

export function formatDate(date: LocalDate, style: DateStyle = 'date'): string {
  return moment.utc(Date.parse(date)).format(DATE_PATTERNS[style]);
}

/** `today`, `tomorrow`, `yesterday`, else `Sun 29 Mar`, with any other year. */
export function formatDayFrom(date: LocalDate, today: LocalDate): string {
  const near = ['yesterday', 'today', 'tomorrow'][daysBetween(today, date) + 1];
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return near ?? formatDate(date, isThisYear ? 'weekdayDate' : 'date');
}

/** Both days included: `3–9 Mar 2026`, `28 Feb – 6 Mar 2026`. */
export function formatDateRange(first: LocalDate, last: LocalDate): string {
  const end = formatDate(last);
  if (first === last) return end;
  if (first.slice(0, 7) === last.slice(0, 7)) {
    return `${Number(first.slice(8))}–${end}`;
  }
  const isOneYear = first.slice(0, 4) === last.slice(0, 4);
  return `${formatDate(first, isOneYear ? 'dayMonth' : 'date')} – ${end}`;
}

/** `Sun 29 Mar 2026`, `23–29 Mar 2026`, `March 2026`, `2026`. */
export function formatPeriod(period: Period): string {
  if (period.unit === 'day') return formatDate(period.from, 'full');
  if (period.unit === 'month') return formatDate(period.from, 'monthYear');
  if (period.unit === 'year') return formatDate(period.from, 'year');
  return formatDateRange(period.from, lastDayOf(period));
}

/** Days of the week as they are shown, Monday first. 0 is Sunday. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];

export function weekdayName(day: number, length: 'short' | 'long'): string {
  return length === 'short' ? moment.weekdaysShort(day) : moment.weekdays(day);
}

const NAMED_DAY_SETS: Record<string, string> = {
  '1234560': 'Every day',
  '12345': 'Weekdays',
  '60': 'Weekends',
};

/** `Every day`, `Weekdays`, `Mon, Wed`; empty for no days. */
export function formatWeekdays(days: readonly number[]): string {
  const chosen = WEEK.filter(day => days.includes(day));
  return (
    NAMED_DAY_SETS[chosen.join('')] ??
    chosen.map(day => weekdayName(day, 'short')).join(', ')
  );
}

/** From milliseconds: `40 s`, `25 min`, `2 h 15 min`, `3 days`. */
export function formatDuration(ms: number): string {
  const duration = moment.duration(ms);
  if (ms < MINUTE) return `${Math.floor(duration.asSeconds())} s`;
  if (ms >= 48 * HOUR) return `${Math.round(duration.asDays())} days`;
  const allMinutes = Math.round(duration.asMinutes());
  const hours = Math.floor(allMinutes / 60);
  const minutes = allMinutes % 60;
  return [hours && `${hours} h`, minutes && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}
