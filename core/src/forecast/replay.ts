import { range } from 'd3-array';
import { type Column, columnOf, valueAt } from '../energy/index.ts';
import { QUARTERS_A_DAY } from './quarters.ts';
import { RECENT_DAYS } from './types.ts';

export interface Present {
  powerW: number;
  /** How much of a difference that is seen now remains in each quarter-hour. */
  carryOver: Column;
}

/**
 * One course of the coming quarter-hours for each recent day. `alike` holds, for
 * each of them, the power at the same time on those days. Every course starts
 * from the present, and drifts back to its own day from there.
 */
export function replayRecentDays(
  alike: number[][],
  present: Present | null,
): Column[] {
  return range(RECENT_DAYS).map(day => {
    const course = columnOf(alike.length, index => {
      const days = alike[index] ?? [];
      const daysAhead = Math.floor(index / QUARTERS_A_DAY);
      return days[(day + daysAhead) % days.length] ?? 0;
    });
    if (!present) return course;
    const differenceW = present.powerW - valueAt(course, 0);
    return course.map((powerW, index) =>
      index === 0
        ? present.powerW
        : Math.max(0, powerW + differenceW * valueAt(present.carryOver, index)),
    );
  });
}
