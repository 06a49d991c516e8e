import { HORIZON_MS } from '../../forecast/index.ts';
import type { PlanInput } from '../types.ts';
import { chargeStepsIn } from './charge-steps.ts';
import { type Run, runThrough } from './runs.ts';

/**
 * What a plugged-in car with no target is expected to take by its priority. This is
 * only shown: live control follows the priority without a plan.
 */
export function priorityRuns(
  input: PlanInput,
  spareW: (index: number) => number,
): Run[] {
  const { now, setup, holds, stay, forecast } = input;
  const { priority } = setup.charger;
  if (!stay || holds.charger || priority === 'fastest') return [];
  const steps = chargeStepsIn(input, { start: now, end: now + HORIZON_MS });
  return steps.flatMap(step => {
    const { index, minW, maxW } = step;
    if (priority === 'solar_cheap' && forecast.isCheap[index] && maxW > 0) {
      return runThrough(step, maxW, 'cheap_time');
    }
    const powerW = Math.min(maxW, spareW(index));
    return powerW >= minW ? runThrough(step, powerW, 'surplus') : [];
  });
}
