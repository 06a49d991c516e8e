import type {
  ChargeSchedule,
  ScheduleChange,
  ScheduleDraft,
} from '../contract/index.ts';
import {
  addDays,
  DAY,
  type Instant,
  instantAt,
  type LocalDate,
  localDateAt,
  type LocalTime,
  type TimeZone,
  toIso,
} from '../time/index.ts';
import { type Departure, departuresIn } from './departures.ts';

/** A schedule as it is kept, without its ids. */
export type SavedSchedule = Omit<
  ChargeSchedule,
  'id' | 'chargerId' | 'nextDueAt'
> & { editedAt: Instant };

/** Reaches past a weekly schedule's skipped day to the one after. */
const LOOK_AHEAD_MS = 15 * DAY;

function nextDeparture(
  schedule: SavedSchedule,
  now: Instant,
  zone: TimeZone,
): Departure<SavedSchedule> | undefined {
  const ahead = { start: now, end: now + LOOK_AHEAD_MS };
  return departuresIn([schedule], ahead, zone)[0];
}

function nextDateAt(time: LocalTime, now: Instant, zone: TimeZone): LocalDate {
  const today = localDateAt(now, zone);
  return instantAt(today, time, zone) > now ? today : addDays(today, 1);
}

export function newSchedule(
  { readyBy, days, targetKwh, mode, enabled }: ScheduleDraft,
  now: Instant,
  zone: TimeZone,
): SavedSchedule {
  return {
    readyBy,
    days: [...new Set(days)].sort(),
    targetKwh,
    mode,
    enabled,
    onceOn: days.length === 0 ? nextDateAt(readyBy, now, zone) : null,
    skippedOn: null,
    editedAt: now,
  };
}

/** One that has run its once is off, and a skipped day that is past is gone. */
export function scheduleAt(
  schedule: SavedSchedule,
  now: Instant,
  zone: TimeZone,
): Omit<ChargeSchedule, 'id' | 'chargerId'> {
  const { readyBy, days, targetKwh, mode, onceOn, skippedOn } = schedule;
  const next = nextDeparture(schedule, now, zone);
  const isSkipping = skippedOn && instantAt(skippedOn, readyBy, zone) > now;
  return {
    readyBy,
    days,
    targetKwh,
    mode,
    onceOn,
    enabled: next !== undefined,
    skippedOn: isSkipping ? skippedOn : null,
    nextDueAt: next ? toIso(next.dueAt) : null,
  };
}

export function changeSchedule(
  schedule: SavedSchedule,
  { skipNext, ...fields }: ScheduleChange,
  now: Instant,
  zone: TimeZone,
): SavedSchedule {
  const before = scheduleAt(schedule, now, zone);
  const changed = newSchedule({ ...before, ...fields }, now, zone);
  const next = nextDeparture(changed, now, zone);
  const nextDate = next ? localDateAt(next.day, 'UTC') : null;
  // A skip outlives an edit only while it still names the next day.
  const skips = skipNext ?? before.skippedOn === nextDate;
  return { ...changed, skippedOn: skips ? nextDate : null };
}
