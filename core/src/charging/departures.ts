import type { ChargeSchedule } from '../contract/index.ts';
import {
  addDays,
  datesBetween,
  type Instant,
  instantAt,
  type Interval,
  type LocalDate,
  localDateAt,
  type TimeZone,
  weekdayOf,
} from '../time/index.ts';

/** The part of a schedule that says when it falls due. */
export type ScheduleTiming = Pick<
  ChargeSchedule,
  'readyBy' | 'days' | 'enabled' | 'onceOn' | 'skippedOn'
>;

export interface Departure<Schedule> {
  schedule: Schedule;
  date: LocalDate;
  dueAt: Instant;
}

function runsOn(schedule: ScheduleTiming, date: LocalDate): boolean {
  if (!schedule.enabled || date === schedule.skippedOn) return false;
  return schedule.days.length === 0
    ? date === schedule.onceOn
    : schedule.days.includes(weekdayOf(date));
}

/** When schedules fall due after `start`, up to and with `end`; soonest first. */
export function departuresIn<Schedule extends ScheduleTiming>(
  schedules: readonly Schedule[],
  { start, end }: Interval,
  zone: TimeZone,
): Departure<Schedule>[] {
  const dates = datesBetween(
    localDateAt(start, zone),
    addDays(localDateAt(end, zone), 1),
  );
  return schedules
    .flatMap(schedule =>
      dates
        .filter(date => runsOn(schedule, date))
        .map(date => ({
          schedule,
          date,
          dueAt: instantAt(date, schedule.readyBy, zone),
        })),
    )
    .filter(({ dueAt }) => start < dueAt && dueAt <= end)
    .sort((a, b) => a.dueAt - b.dueAt);
}
