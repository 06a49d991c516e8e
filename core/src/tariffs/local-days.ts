import { pairs } from 'd3-array';
import {
  addDays,
  datesBetween,
  daysInterval,
  type Interval,
  localDateAt,
  startOfDay,
  type TimeZone,
} from '../time/index.ts';

/** Widens an interval to local midnights. */
export function wholeDaysAround(interval: Interval, zone: TimeZone): Interval {
  const first = localDateAt(interval.start, zone);
  const last = localDateAt(interval.end - 1, zone);
  return daysInterval(first, addDays(last, 1), zone);
}

/** Each whole local day that an interval touches. */
export function daysTouching(interval: Interval, zone: TimeZone): Interval[] {
  const first = localDateAt(interval.start, zone);
  const last = localDateAt(interval.end - 1, zone);
  const midnights = datesBetween(first, addDays(last, 2)).map(date =>
    startOfDay(date, zone),
  );
  return pairs(midnights, (start, end) => ({ start, end }));
}
