import type { ChargeSchedule } from '../contract/index.ts';
import {
  DAY,
  floorTo,
  type Instant,
  instantOfWallClock,
  type Interval,
  type LocalDate,
  MINUTE,
  minutesOf,
  type TimeZone,
  type WallClock,
  wallClockAt,
  weekdayAt,
} from '../time/index.ts';

/** The part of a schedule that says when it falls due. */
export type ScheduleTiming = Pick<
  ChargeSchedule,
  'readyBy' | 'days' | 'enabled' | 'onceOn' | 'skippedOn'
>;

export interface Departure<Schedule> {
  schedule: Schedule;
  /** The midnight that begins its day. */
  day: WallClock;
  dueAt: Instant;
}

function isDay(date: LocalDate | null, day: WallClock): boolean {
  return date !== null && Date.parse(date) === day;
}

function runsOn(schedule: ScheduleTiming, day: WallClock): boolean {
  if (!schedule.enabled || isDay(schedule.skippedOn, day)) return false;
  return schedule.days.length === 0
    ? isDay(schedule.onceOn, day)
    : schedule.days.includes(weekdayAt(day));
}

/**
 * When schedules fall due after `start`, up to and with `end`; soonest first.
 * Every gateway message asks this, so it counts in numbers and not in dates.
 */
export function departuresIn<Schedule extends ScheduleTiming>(
  schedules: readonly Schedule[],
  { start, end }: Interval,
  zone: TimeZone,
): Departure<Schedule>[] {
  const departures: Departure<Schedule>[] = [];
  const firstDay = floorTo(wallClockAt(start, zone), DAY);
  const until = wallClockAt(end, zone);
  for (const schedule of schedules) {
    const timeMs = minutesOf(schedule.readyBy) * MINUTE;
    for (let day = firstDay; day <= until; day += DAY) {
      if (!runsOn(schedule, day)) continue;
      const dueAt = instantOfWallClock(day + timeMs, zone);
      if (start < dueAt && dueAt <= end) {
        departures.push({ schedule, day, dueAt });
      }
    }
  }
  return departures.sort((a, b) => a.dueAt - b.dueAt);
}
