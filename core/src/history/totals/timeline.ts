import { range } from 'd3-array';
import {
  historyErrors,
  MAX_READING_POINTS,
  MINUTES_SHOWN_DAYS,
  type ReadingsRange,
  type Resolution,
} from '../../contract/index.ts';
import { firstQuarterOf, localDaysOf } from '../../energy/index.ts';
import {
  addDays,
  ceilTo,
  DAY,
  floorTo,
  HOUR,
  type Instant,
  type Interval,
  type LocalDate,
  localDateAt,
  MINUTE,
  QUARTER_HOUR,
  resolveRange,
  startOfDay,
  startOfMonth,
  type TimeZone,
  wallClockReader,
} from '../../time/index.ts';

/** A range, cut into the intervals of a resolution. */
export interface Timeline extends Interval {
  resolution: Resolution;
  zone: TimeZone;
  /** Where each interval starts, and then where the last one ends. */
  edges: Float64Array;
}

interface Scale {
  usualMs: number;
  startsIn: (interval: Interval, zone: TimeZone) => Instant[];
}

const LONGEST_MONTH_DAYS = 31;

const evenScale = (stepMs: number): Scale => ({
  usualMs: stepMs,
  startsIn: ({ start, end }) => range(start, end, stepMs),
});

const SCALES: Record<Resolution, Scale> = {
  minute: evenScale(MINUTE),
  quarter: evenScale(QUARTER_HOUR),
  hour: { usualMs: HOUR, startsIn: hourStartsIn },
  day: {
    usualMs: DAY,
    startsIn: (interval, zone) =>
      localDaysOf(interval, zone).map(day => day.start),
  },
  month: { usualMs: LONGEST_MONTH_DAYS * DAY, startsIn: monthStartsIn },
};

/**
 * The intervals that a request asks for, or its refusal. The first and the last
 * are cut to the range.
 */
export function timelineOf(
  request: ReadingsRange,
  zone: TimeZone,
  now: Instant,
): Timeline {
  const { resolution } = request;
  const asked = resolveRange(request, zone);
  if (asked.end <= asked.start) throw historyErrors.emptyRange();
  if (resolution === 'minute' && asked.start < firstMinuteShown(zone, now)) {
    throw historyErrors.minutesGone();
  }
  const points = (asked.end - asked.start) / SCALES[resolution].usualMs;
  if (Math.round(points) > MAX_READING_POINTS)
    throw historyErrors.tooManyPoints();
  return timelineOver(asked, resolution, zone);
}

export function timelineOver(
  interval: Interval,
  resolution: Resolution,
  zone: TimeZone,
): Timeline {
  const { usualMs, startsIn } = SCALES[resolution];
  const finestMs = Math.min(usualMs, QUARTER_HOUR);
  const midnight = firstQuarterOf(localDateAt(interval.start, zone), zone);
  const start = Math.max(floorTo(interval.start, finestMs), midnight);
  const end = ceilTo(interval.end, finestMs);
  const edges = new Float64Array([...startsIn({ start, end }, zone), end]);
  return { resolution, zone, start, end, edges };
}

/** The whole local days of a timeline, and what it holds of the days around them. */
export function splitAtWholeDays({ start, end, zone }: Timeline): {
  wholeDays: { from: LocalDate; to: LocalDate };
  cutDays: Interval[];
} {
  const from = addDays(localDateAt(start - QUARTER_HOUR, zone), 1);
  const to = localDateAt(end, zone);
  if (from > to)
    return { wholeDays: { from, to: from }, cutDays: [{ start, end }] };
  const cutDays = [
    { start, end: firstQuarterOf(from, zone) },
    { start: firstQuarterOf(to, zone), end },
  ].filter(part => part.end > part.start);
  return { wholeDays: { from, to }, cutDays };
}

function firstMinuteShown(zone: TimeZone, now: Instant): Instant {
  return startOfDay(addDays(localDateAt(now, zone), -MINUTES_SHOWN_DAYS), zone);
}

/** The site's own hours, which in some zones start at half past in UTC. */
function hourStartsIn({ start, end }: Interval, zone: TimeZone): Instant[] {
  const wallClockAt = wallClockReader(zone);
  return range(start, end, QUARTER_HOUR).filter(
    instant => instant === start || wallClockAt(instant) % HOUR < QUARTER_HOUR,
  );
}

function monthStartsIn({ start, end }: Interval, zone: TimeZone): Instant[] {
  const starts: Instant[] = [];
  let month = startOfMonth(localDateAt(start, zone));
  for (let next = start; next < end; next = firstQuarterOf(month, zone)) {
    starts.push(next);
    month = startOfMonth(addDays(month, LONGEST_MONTH_DAYS));
  }
  return starts;
}
