import {
  addDays,
  DAY,
  ceilTo,
  type Instant,
  type Interval,
  type LocalDate,
  localDateAt,
  QUARTER_HOUR,
  startOfDay,
  type TimeZone,
} from '../time/index.ts';

/** A local day, or the part of it that lies inside a range. */
export interface LocalDay extends Interval {
  date: LocalDate;
}

/** A few zones' midnights fell between quarter-hours until the 1970s. */
export function firstQuarterOf(date: LocalDate, zone: TimeZone): Instant {
  return ceilTo(startOfDay(date, zone), QUARTER_HOUR);
}

/** Cuts an interval at local midnights. */
export function localDaysOf(interval: Interval, zone: TimeZone): LocalDay[] {
  const days: LocalDay[] = [];
  let date = localDateAt(interval.start, zone);
  for (let start = interval.start; start < interval.end;) {
    const nextDate = addDays(date, 1);
    const end = Math.min(firstQuarterOf(nextDate, zone), interval.end);
    // A zone that moves across the date line skips a whole day.
    if (end > start) days.push({ date, start, end });
    start = Math.max(start, end);
    date = nextDate;
  }
  return days;
}

/** Widens an interval to the local midnights around it. */
export function wholeDaysAround(interval: Interval, zone: TimeZone): Interval {
  const lastDate = localDateAt(interval.end - 1, zone);
  return {
    start: firstQuarterOf(localDateAt(interval.start, zone), zone),
    end: firstQuarterOf(addDays(lastDate, 1), zone),
  };
}

/** Short enough to work through without keeping anything else waiting. */
const RUN_MS = 30 * DAY;

/** The whole local days around an interval, about a month of them at a time. */
export function runsOfDays(interval: Interval, zone: TimeZone): Interval[] {
  const runs: Interval[] = [];
  for (let start = interval.start; start < interval.end;) {
    const end = Math.min(start + RUN_MS, interval.end);
    const run = wholeDaysAround({ start, end }, zone);
    runs.push(run);
    start = run.end;
  }
  return runs;
}
