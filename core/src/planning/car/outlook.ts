import { sum } from 'd3-array';
import type { ChargeOutlook } from '../../contract/index.ts';
import { energyWh, isKnown, valueAt } from '../../energy/index.ts';
import {
  type Instant,
  type Interval,
  overlapOf,
  toIso,
} from '../../time/index.ts';
import type { PlanInput } from '../types.ts';
import { surePowerW } from './car-power.ts';
import { costOfRuns, type Run, runsUpTo, solarWhOf, whOf } from './runs.ts';
import { runsAtOnce } from './schedule-runs.ts';
import { type ChargeTarget, latestStart, TRACE_WH } from './targets.ts';

function whWithin(runs: Run[], interval: Interval): number {
  return sum(runs, run => energyWh(run.powerW, overlapOf(run, interval)));
}

function costsOf(
  input: PlanInput,
  { remainingWh }: ChargeTarget,
  runs: Run[],
): Pick<ChargeOutlook, 'cost' | 'costIfNow' | 'isEstimate'> {
  const { now, forecast } = input;
  const isEstimate = runs.some(({ step }) => forecast.isEstimate[step.index]);
  // With no tariff, the steps hold nominal prices that mean nothing to a user.
  if (!isKnown(valueAt(forecast.importPrice, 0))) {
    return { cost: null, costIfNow: null, isEstimate };
  }
  const atOnce = runsAtOnce(
    input,
    { from: now, wh: remainingWh },
    'user_command',
  );
  return { cost: costOfRuns(runs), costIfNow: costOfRuns(atOnce), isEstimate };
}

function outlookOfTarget(
  input: PlanInput,
  target: ChargeTarget,
  allRuns: Run[],
  latestStartAt: Instant,
): ChargeOutlook {
  const { scheduleId, dueAt, targetWh, remainingWh } = target;
  const runs = runsUpTo(allRuns, remainingWh);
  const isReached = whOf(runs) >= remainingWh - TRACE_WH;
  const doneAt = isReached ? runs.at(-1)?.end : undefined;
  const inTimeWh = whWithin(runs, { start: input.now, end: dueAt });
  return {
    scheduleId,
    dueAt: toIso(dueAt),
    targetWh,
    remainingWh,
    onTime: doneAt !== undefined && doneAt <= dueAt,
    expectedWh: Math.round(targetWh - remainingWh + inTimeWh),
    startAt: runs[0] ? toIso(runs[0].start) : null,
    doneAt: doneAt === undefined ? null : toIso(doneAt),
    latestStartAt: toIso(latestStartAt),
    solarWh: Math.round(solarWhOf(runs)),
    ...costsOf(input, target, runs),
  };
}

/** Of the first target that will be late, since that needs telling, or else of the next. */
export function outlookOf(
  input: PlanInput,
  targets: ChargeTarget[],
  runs: Run[],
  lastChanceW: number,
): ChargeOutlook | null {
  const sureW = surePowerW(input.setup.charger, input.observed.charger);
  const latestStartAt = latestStart(targets, Math.min(sureW, lastChanceW));
  const outlooks = targets.map(target =>
    outlookOfTarget(input, target, runs, latestStartAt),
  );
  return outlooks.find(({ onTime }) => !onTime) ?? outlooks[0] ?? null;
}
