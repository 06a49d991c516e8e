import { max } from 'd3-array';
import { HORIZON_MS } from '../../forecast/index.ts';
import type { Instant } from '../../time/index.ts';
import type { PlanInput } from '../types.ts';
import { runsInMode } from './booking/modes.ts';
import type { Need } from './booking/paths.ts';
import { capacityWh, chargeStepsIn } from './charge-steps.ts';
import { type Run, runsFlatOut, runsUpTo, whOf } from './runs.ts';
import { type ChargeTarget, TRACE_WH } from './targets.ts';

/** A need, and the earliest that charging for it can begin. */
interface NeedFrom extends Need {
  from: Instant;
}

/** Full power until the energy is in, however late that is. */
export function runsAtOnce(
  input: PlanInput,
  { from, wh }: Pick<NeedFrom, 'from' | 'wh'>,
  reason: Run['reason'],
): Run[] {
  const span = { start: from, end: input.now + HORIZON_MS };
  // A car that is charging flat out anyway may hope for the sun to make room.
  const steps = chargeStepsIn(input, span, ({ surplusW }) => -surplusW);
  return runsUpTo(runsFlatOut(steps, reason), wh);
}

function runsForTarget(
  input: PlanInput,
  { mode, finishBy }: ChargeTarget,
  need: NeedFrom,
): Run[] {
  if (input.holds.charger === 'start') {
    return runsAtOnce(input, need, 'user_command');
  }
  const steps = chargeStepsIn(input, { start: need.from, end: finishBy });
  const isOutOfReach = capacityWh(steps) < need.wh - TRACE_WH;
  return isOutOfReach
    ? runsAtOnce(input, need, 'last_chance')
    : runsInMode(mode, need, steps, input.forecast.scenarios);
}

/** What must go in by a time: for each target, all that cannot be charged after it. */
function neededByWh(
  input: PlanInput,
  time: Instant,
  targets: ChargeTarget[],
): number {
  const needsWh = targets.map(({ finishBy, remainingWh }) => {
    const afterwards = chargeStepsIn(input, { start: time, end: finishBy });
    return remainingWh - capacityWh(afterwards);
  });
  return max(needsWh) ?? 0;
}

/** Books the targets one after the other, each from where the last one ends. */
export function scheduleRuns(input: PlanInput, targets: ChargeTarget[]): Run[] {
  const { now, report } = input;
  const runs: Run[] = [];
  for (const target of targets) {
    const last = runs.at(-1);
    const need = {
      from: last?.end ?? now,
      wh:
        neededByWh(input, Math.max(target.finishBy, now), targets) - whOf(runs),
      isCharging: last !== undefined || report?.charger?.state === 'charging',
    };
    runs.push(...runsForTarget(input, target, need));
  }
  return runs;
}
