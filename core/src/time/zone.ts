import moment from 'moment-timezone';
import {
  addDays,
  type LocalDate,
  type LocalTime,
  minutesOf,
  utcDateOf,
} from './calendar.ts';
import { DAY, type Instant, type Interval, MINUTE, toIso } from './instant.ts';

/** An IANA name, such as `Europe/Brussels`. */
export type TimeZone = string;

/**
 * What a local clock and calendar show, counted like an instant as though they
 * stood in UTC. Every day on this scale has 24 hours.
 */
export type WallClock = number;

export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

/** The zones that some country keeps, by name. */
export function timeZoneNames(): TimeZone[] {
  const names = moment.tz
    .countries()
    .flatMap(country => moment.tz.zonesForCountry(country));
  return [...new Set(names)].sort();
}

// moment's own look-up tidies the name at every call, which costs more than the rest.
const rulesByZone = new Map<TimeZone, moment.MomentZone>();

function rulesOf(zone: TimeZone): moment.MomentZone {
  const known = rulesByZone.get(zone);
  if (known) return known;
  const rules = moment.tz.zone(zone);
  if (!rules) throw new RangeError(`Unknown time zone ${zone}`);
  rulesByZone.set(zone, rules);
  return rules;
}

/** How many milliseconds local clocks are ahead of UTC. */
export function offsetAt(instant: Instant, zone: TimeZone): number {
  // moment counts minutes behind UTC; subtracting from 0 avoids a negative zero.
  return 0 - rulesOf(zone).utcOffset(instant) * MINUTE;
}

export function wallClockAt(instant: Instant, zone: TimeZone): WallClock {
  return instant + offsetAt(instant, zone);
}

/**
 * `wallClockAt` for long runs of nearby instants: it looks the offset up once a
 * day, except on the days when it changes.
 */
export function wallClockReader(
  zone: TimeZone,
): (instant: Instant) => WallClock {
  let day = NaN;
  let steadyOffset: number | null = null;
  return instant => {
    if (Math.floor(instant / DAY) !== day) {
      day = Math.floor(instant / DAY);
      const offset = offsetAt(day * DAY, zone);
      steadyOffset = offset === offsetAt((day + 1) * DAY, zone) ? offset : null;
    }
    return instant + (steadyOffset ?? offsetAt(instant, zone));
  };
}

/**
 * When local clocks show this, earliest first: never in the hour that a clock
 * change skips, and twice in the hour that one repeats.
 */
export function instantsShowing(
  wallClock: WallClock,
  zone: TimeZone,
): Instant[] {
  const before = wallClock - offsetAt(wallClock - DAY, zone);
  const after = wallClock - offsetAt(wallClock + DAY, zone);
  if (before === after) return [before];
  return [before, after].filter(
    instant => wallClockAt(instant, zone) === wallClock,
  );
}

/**
 * The one instant that a local time stands for. A repeated time is its first
 * showing; a skipped one moves on by the length of the skip.
 */
export function instantOfWallClock(
  wallClock: WallClock,
  zone: TimeZone,
): Instant {
  return (
    instantsShowing(wallClock, zone)[0] ??
    wallClock - offsetAt(wallClock - DAY, zone)
  );
}

export function instantAt(
  date: LocalDate,
  time: LocalTime,
  zone: TimeZone,
): Instant {
  return instantOfWallClock(Date.parse(date) + minutesOf(time) * MINUTE, zone);
}

/** 1 January 1970 was a Thursday. */
const FIRST_WEEKDAY = 4;

/** 0 is Sunday. */
export function weekdayAt(wallClock: WallClock): number {
  return (Math.floor(wallClock / DAY) + FIRST_WEEKDAY) % 7;
}

export function localDateAt(instant: Instant, zone: TimeZone): LocalDate {
  return utcDateOf(wallClockAt(instant, zone));
}

export function localTimeAt(instant: Instant, zone: TimeZone): LocalTime {
  return toIso(wallClockAt(instant, zone)).slice(11, 16);
}

export function startOfDay(date: LocalDate, zone: TimeZone): Instant {
  return instantAt(date, '00:00', zone);
}

/** The local days from `from` up to, and without, `to`. */
export function daysInterval(
  from: LocalDate,
  to: LocalDate,
  zone: TimeZone,
): Interval {
  return { start: startOfDay(from, zone), end: startOfDay(to, zone) };
}

export function dayInterval(date: LocalDate, zone: TimeZone): Interval {
  return daysInterval(date, addDays(date, 1), zone);
}

/** Reads the API's `from` and `to`, each a local date or an ISO 8601 instant. */
export function resolveRange(
  range: { from: string; to: string },
  zone: TimeZone,
): Interval {
  const resolve = (edge: string): Instant =>
    edge.includes('T') ? Date.parse(edge) : startOfDay(edge, zone);
  return { start: resolve(range.from), end: resolve(range.to) };
}
