import type { ChargeOutlook } from '../../contract/index.ts';
import type { DispatchSchedule, PlanInput } from '../types.ts';
import { carDispatch } from './car-dispatch.ts';
import { outlookOf } from './outlook.ts';
import type { Run } from './runs.ts';
import { scheduleRuns } from './schedule-runs.ts';
import { unmetTargets } from './targets.ts';

// From schedules to charging, in the words that this folder uses:
//
//   target    one departure of a schedule, and the energy that it still lacks
//   step      a quarter-hour, or part of one, with its prices, sun and power range
//   booking   the energy to take in each step, which `booking/` chooses
//   run       that energy as a time and a power
//
// Runs then become slots, which live control follows, and blocks and an outlook,
// which users see.

interface CarPlan {
  /** What the schedules count on. */
  runs: Run[];
  /** Both are null with no target to meet. */
  dispatch: DispatchSchedule['charger'];
  outlook: ChargeOutlook | null;
}

export function planCar(input: PlanInput): CarPlan {
  const targets = unmetTargets(input);
  const runs = scheduleRuns(input, targets);
  const dispatch = carDispatch(input, targets, runs);
  const outlook =
    dispatch && outlookOf(input, targets, runs, dispatch.lastChanceW);
  return { runs, dispatch, outlook };
}
