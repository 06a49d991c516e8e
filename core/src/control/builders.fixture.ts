import { type SavedRule } from '../planning/index.ts';
import {
  HOUR,
  type Instant,
  instantAt,
  MINUTE,
  minutesOf,
  wallClockReader,
} from '../time/index.ts';

export const ZONE = 'Europe/Brussels';
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const wallClockAt = wallClockReader(ZONE);

let lastId = 0;
export const newId = () =>
  `${String(++lastId).padStart(8, '0')}-0000-4000-8000-000000000000`;

/** Reads a local time such as `2026-01-14 22:00`. */
export const local = (text: string) =>
  instantAt(text.slice(0, 10), text.slice(11), ZONE);

export type Course = (at: Instant) => number;

/** A value that goes by the local clock: `daily(0.3, {'01:00-02:00': 0.1})`. */
export function daily(
  usual: number,
  bands: Record<string, number> = {},
): Course {
  const table = Object.entries(bands).map(([band, value]) => ({
    from: minutesOf(band.slice(0, 5)),
    to: minutesOf(band.slice(6)),
    value,
  }));
  return at => {
    const minute = (wallClockAt(at) % (24 * HOUR)) / MINUTE;
    return (
      table.find(({ from, to }) => from <= minute && minute < to)?.value ??
      usual
    );
  };
}

/** Each rule is younger, and edited later, than the one before. */
export function savedRule(terms: Partial<SavedRule>): SavedRule {
  return {
    id: newId(),
    trigger: 'time',
    thresholdW: null,
    priceBelow: null,
    startTime: null,
    endTime: null,
    days: EVERY_DAY,
    action: 'on',
    maxRuntimeMin: null,
    enabled: true,
    createdAt: lastId,
    editedAt: lastId,
    ...terms,
  };
}
