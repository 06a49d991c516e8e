import { range } from 'd3-array';
import { type Column, valueAt } from '../energy/index.ts';
import { QUARTERS_A_DAY } from '../time/index.ts';
import { RECENT_DAYS } from './types.ts';

export interface Present {
  powerW: number;
  /** How much of a difference that is seen now remains in each quarter-hour. */
  carryOver: Column;
}

function startFrom({ powerW, carryOver }: Present, scenario: Column): void {
  const differenceW = powerW - valueAt(scenario, 0);
  scenario[0] = powerW;
  for (let index = 1; index < scenario.length; index++) {
    const remainingW = differenceW * valueAt(carryOver, index);
    scenario[index] = Math.max(0, valueAt(scenario, index) + remainingW);
  }
}

/**
 * One scenario of the coming quarter-hours for each recent day. `alike` holds, for
 * each of them, the power at the same time on those days. Every scenario starts
 * from the present, and drifts back to its own day from there.
 */
export function replayRecentDays(
  alike: number[][],
  present: Present | null,
): Column[] {
  return range(RECENT_DAYS).map(day => {
    const scenario = new Float64Array(alike.length);
    alike.forEach((days, index) => {
      const daysAhead = Math.floor(index / QUARTERS_A_DAY);
      scenario[index] = days[(day + daysAhead) % days.length] ?? 0;
    });
    if (present) startFrom(present, scenario);
    return scenario;
  });
}
