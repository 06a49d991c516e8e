import { formatDate } from '@noonwatt/core/format';
import {
  DAY,
  HOUR,
  type Instant,
  type LocalDate,
  localDateAt,
  localTimeAt,
  QUARTER_HOUR,
  type TimeZone,
  wallClockReader,
} from '@noonwatt/core/time';
import type { ChartTick } from './chart-model';

// d3's time ticks follow the phone's zone. These follow the site's.

const CLOCK_STEPS = [
  QUARTER_HOUR,
  HOUR,
  2 * HOUR,
  3 * HOUR,
  6 * HOUR,
  12 * HOUR,
];
const MOST_CLOCK_TICKS = 6;
const MOST_WEEKDAY_TICKS = 10;

/** Round times for `length` positions of `step` each; a new day shows its name. */
export function clockTicks(
  start: Instant,
  step: number,
  length: number,
  zone: TimeZone,
): ChartTick[] {
  const every =
    CLOCK_STEPS.find(
      size => size >= step && (step * length) / size <= MOST_CLOCK_TICKS,
    ) ?? DAY;
  const wallClockAt = wallClockReader(zone);
  const ticks: ChartTick[] = [];
  for (let at = 0; at < length; at++) {
    const instant = start + at * step;
    const wallClock = wallClockAt(instant);
    if (wallClock % every !== 0) continue;
    const opensDay = wallClock % DAY === 0 && (at > 0 || every === DAY);
    ticks.push({
      at: every === DAY ? at + DAY / step / 2 : at,
      label: opensDay
        ? formatDate(localDateAt(instant, zone), 'shortWeekday')
        : localTimeAt(instant, zone),
    });
  }
  return ticks.filter(({ at }) => at <= length);
}

/** For one position a day: weekdays for about a week, else every seventh date. */
export function dateTicks(dates: readonly LocalDate[]): ChartTick[] {
  const isShort = dates.length <= MOST_WEEKDAY_TICKS;
  return dates.flatMap((date, index) =>
    isShort || index % 7 === 0
      ? {
          at: index + 0.5,
          label: formatDate(date, isShort ? 'shortWeekday' : 'dayMonth'),
        }
      : [],
  );
}

/** For one position a month: their names, or the years when there are several. */
export function monthTicks(dates: readonly LocalDate[]): ChartTick[] {
  const isShort = dates.length <= 12;
  return dates.flatMap((date, index) =>
    isShort || date.slice(5, 7) === '01'
      ? {
          at: index + 0.5,
          label: formatDate(date, isShort ? 'shortMonth' : 'year'),
        }
      : [],
  );
}
