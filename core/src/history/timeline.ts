import { range } from 'd3-array';
import {
  historyErrors,
  MAX_READING_POINTS,
  MINUTES_SHOWN_DAYS,
  type ReadingsRange,
  type Resolution,
} from '../contract/index.ts';
import { firstQuarterOf, localDaysOf } from '../energy/index.ts';
import {
  addDays,
  ceilTo,
  DAY,
  floorTo,
  HOUR,
  type Instant,
  type Interval,
  localDateAt,
  MINUTE,
  QUARTER_HOUR,
  resolveRange,
  startOfDay,
  startOfMonth,
  type TimeZone,
  wallClockReader,
} from '../time/index.ts';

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
  const { usualMs, startsIn } = SCALES[resolution];
  const finestMs = Math.min(usualMs, QUARTER_HOUR);
  const start = floorTo(asked.start, finestMs);
  const end = ceilTo(asked.end, finestMs);
  if (Math.round((end - start) / usualMs) > MAX_READING_POINTS) {
    throw historyErrors.tooManyPoints();
  }
  const edges = Float64Array.from([...startsIn({ start, end }, zone), end]);
  return { resolution, zone, start, end, edges };
}

export function firstMinuteShown(zone: TimeZone, now: Instant): Instant {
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
