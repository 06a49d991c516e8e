import { DAY, type WallClock } from '../time/index.ts';

const THURSDAY = 4;

/** 0 is Sunday. Counted from 1970-01-01, which spares making a date. */
export function weekdayAt(clock: WallClock): number {
  return (Math.floor(clock / DAY) + THURSDAY) % 7;
}

export function isWeekend(clock: WallClock): boolean {
  return weekdayAt(clock) % 6 === 0;
}
