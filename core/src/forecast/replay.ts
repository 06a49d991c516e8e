import { range } from 'd3-array';
import { type Column, valueAt } from '../energy/index.ts';
import { QUARTERS_A_DAY } from './quarters.ts';
import { RECENT_DAYS } from './types.ts';

export interface Present {
  powerW: number;
  /** How much of a difference that is seen now remains in each quarter-hour. */
  carryOver: Column;
}

function startFrom({ powerW, carryOver }: Present, course: Column): void {
  const differenceW = powerW - valueAt(course, 0);
  course[0] = powerW;
  for (let index = 1; index < course.length; index++) {
    const remainingW = differenceW * valueAt(carryOver, index);
    course[index] = Math.max(0, valueAt(course, index) + remainingW);
  }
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
    const course = new Float64Array(alike.length);
    alike.forEach((days, index) => {
      const daysAhead = Math.floor(index / QUARTERS_A_DAY);
      course[index] = days[(day + daysAhead) % days.length] ?? 0;
    });
    if (present) startFrom(present, course);
    return course;
  });
}
