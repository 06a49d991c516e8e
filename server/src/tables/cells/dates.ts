import { isKnown } from '@noonwatt/core/energy';
import { DAY, HOUR, MINUTE, SECOND } from '@noonwatt/core/time';
import type { Meanings } from './convention.ts';

/** A date, with or without a time, as a file writes it. */
interface Stamp {
  /** What the clock showed if the day comes first, and if the month does. */
  wallClock: Meanings;
  /** How far that clock was ahead of UTC; NaN unless the stamp says. */
  offsetMs: number;
}

const MAX_STAMP_LENGTH = 60;
const DATE_AND_TIME =
  /^(.+?)(?:[t\s,]+(\d\d?):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?\s*([ap]m)?\s*(.*))?$/;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)$/;
const DAY_AND_NAME = /^(\d\d?)[-. ]+([a-z]{3})[a-z]*[-., ]+(\d{4}|\d\d)$/;
const NAME_AND_DAY = /^([a-z]{3})[a-z]*[. ]+(\d\d?)[, ]+(\d{4})$/;
const OFFSET = /^(?:utc|gmt)?([-+])(0?\d|1[0-4])(?::?([0-5]\d))?$/;

/** Spreadsheets count days from this one, and the time as their fraction. */
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);
const SERIAL = /^[3-6]\d{4}(?:[.,]\d+)?$/;

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const HOURS_AHEAD = new Map(
  [
    ['z', 'utc', 'gmt', 'wet'],
    ['cet', 'bst', 'west'],
    ['eet', 'cest'],
    ['eest'],
  ].flatMap((names, hours) => names.map(name => [name, hours])),
);

export function parseStamp(written: string): Stamp | undefined {
  if (written.length > MAX_STAMP_LENGTH) return undefined;
  if (SERIAL.test(written)) return serialStamp(written);

  const [, date = '', hour = '0', minute = '0', second = '0', half, zone] =
    DATE_AND_TIME.exec(written.toLowerCase()) ?? [];
  const time =
    hoursOf(Number(hour), half) * HOUR +
    Number(minute) * MINUTE +
    Number(second) * SECOND;
  const [dayFirst, monthFirst] = meaningsOfDate(date);
  const offsetMs = zone ? offsetOf(zone) : NaN;

  const isValid =
    (isKnown(dayFirst) || isKnown(monthFirst)) &&
    time <= DAY &&
    (!zone || isKnown(offsetMs));
  return isValid
    ? { wallClock: [dayFirst + time, monthFirst + time], offsetMs }
    : undefined;
}

function serialStamp(text: string): Stamp {
  const minutes = Math.round((Number(text.replace(',', '.')) * DAY) / MINUTE);
  const wallClock = SERIAL_EPOCH + minutes * MINUTE;
  return { wallClock: [wallClock, wallClock], offsetMs: NaN };
}

function hoursOf(hour: number, half: string | undefined): number {
  if (!half) return hour;
  return hour > 12 ? NaN : (hour % 12) + Number(half === 'pm') * 12;
}

function offsetOf(zone: string): number {
  const hoursAhead = HOURS_AHEAD.get(zone.replace(/[()]/g, ''));
  if (hoursAhead !== undefined) return hoursAhead * HOUR;
  const [, sign, hours, minutes = '0'] = OFFSET.exec(zone) ?? [];
  const offset = Number(hours) * HOUR + Number(minutes) * MINUTE;
  return sign === '-' ? -offset : offset;
}

function meaningsOfDate(text: string): Meanings {
  const [, first, mark, second, year] = YEAR_LAST.exec(text) ?? [];
  if (!mark) {
    const date = unmistakableDate(text);
    return [date, date];
  }
  // Nobody who writes dates with points puts the month first.
  const monthFirst = mark === '.' ? NaN : midnightOf(year, first, second);
  return [midnightOf(year, second, first), monthFirst];
}

function unmistakableDate(text: string): number {
  const numeric = YEAR_FIRST.exec(text);
  if (numeric) return midnightOf(numeric[1], numeric[2], numeric[3]);
  const [, day, name = '', year] =
    DAY_AND_NAME.exec(text.replace(NAME_AND_DAY, '$2 $1 $3')) ?? [];
  return midnightOf(year, String(MONTHS.indexOf(name) + 1), day);
}

/** NaN for a day that the calendar lacks. */
function midnightOf(yearText = '', monthText = '', dayText = ''): number {
  const year = Number(yearText.padStart(4, '20'));
  const month = Number(monthText) - 1;
  const midnight = Date.UTC(year, month, Number(dayText));
  const exists = new Date(midnight).getUTCMonth() === month;
  return exists && year >= 1970 && year < 2200 ? midnight : NaN;
}
