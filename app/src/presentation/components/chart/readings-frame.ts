import type { Readings } from '@noonwatt/core/contract';
import type { Formats } from '@noonwatt/core/format';
import {
  type Instant,
  instantsShowing,
  type Interval,
  localDateAt,
  localTimeAt,
  MINUTE,
  type TimeZone,
  wallClockAt,
} from '@noonwatt/core/time';
import {
  type ChartData,
  type ChartTick,
  isPartlyMeasured,
} from './chart-model';
import { clockTicks, dateTicks, monthTicks } from './chart-ticks';

type Timeline = Pick<
  Readings,
  'resolution' | 'ts' | 'end' | 'coverage' | 'spread'
>;

interface Setting {
  zone: TimeZone;
  format: Formats;
  /** When the readings were fetched. Later intervals had not come yet. */
  now: Instant;
}

/** The last messages may still be on their way into the record. */
const ROLL_UP_LAG_MS = MINUTE;

export function intervalAt(
  { ts, end }: Pick<Readings, 'ts' | 'end'>,
  index: number,
): Interval {
  return {
    start: Date.parse(ts[index] ?? end),
    end: Date.parse(ts[index + 1] ?? end),
  };
}

/** The measured share of the time that each interval has had so far. */
function coverageSoFar(readings: Timeline, now: Instant): (number | null)[] {
  const settled = now - ROLL_UP_LAG_MS;
  return readings.coverage.map((share, index) => {
    if (share === 1) return share;
    const { start, end } = intervalAt(readings, index);
    if (start >= settled) return null;
    return Math.min(
      1,
      (share * (end - start)) / (Math.min(end, settled) - start),
    );
  });
}

function ticksOf(readings: Timeline, zone: TimeZone): ChartTick[] {
  const { resolution, ts } = readings;
  if (resolution === 'day' || resolution === 'month') {
    const dates = ts.map(start => localDateAt(Date.parse(start), zone));
    return resolution === 'day' ? dateTicks(dates) : monthTicks(dates);
  }
  const { start, end } = intervalAt(readings, 0);
  return clockTicks(start, end - start, ts.length, zone);
}

/** Tells apart the two hours that share their times when clocks go back. */
function showingOf(start: Instant, zone: TimeZone): string {
  const [first, second] = instantsShowing(wallClockAt(start, zone), zone);
  if (second === undefined) return '';
  return start === first ? ' summer time' : ' winter time';
}

/** `02:00–03:00`, also when the clocks change at its end. */
export function clockRange({ start, end }: Interval, zone: TimeZone): string {
  const from = localTimeAt(start, zone);
  const to = localTimeAt(wallClockAt(start, zone) + end - start, 'UTC');
  return (
    (end - start > MINUTE ? `${from}–${to}` : from) + showingOf(start, zone)
  );
}

function titleOf(
  readings: Timeline,
  index: number,
  { zone, format }: Setting,
): string {
  const interval = intervalAt(readings, index);
  if (readings.resolution === 'month')
    return format.date(interval.start, 'monthYear');
  if (readings.resolution === 'day')
    return format.date(interval.start, 'weekdayDate');
  return `${format.date(interval.start, 'dayMonth')}, ${clockRange(interval, zone)}`;
}

/** All of a chart of readings but its series and axes. */
export function readingsFrame(
  readings: Timeline,
  setting: Setting,
): Omit<ChartData, 'series' | 'axis'> {
  const { zone, format, now } = setting;
  const coverage = coverageSoFar(readings, now);

  function noteAt(index: number): string | undefined {
    const { start, end } = intervalAt(readings, index);
    const share = coverage[index] ?? 1;
    if (start > now) return 'Still to come';
    if (share === 0) return 'Not measured';
    if (isPartlyMeasured(share))
      return `${format.percent(share * 100)} measured`;
    if (readings.spread[index]) return 'Spread evenly from a longer reading';
    return end > now ? 'So far' : undefined;
  }

  return {
    length: readings.ts.length,
    ticks: ticksOf(readings, zone),
    titleAt: index => titleOf(readings, index, setting),
    noteAt,
    coverage,
  };
}
