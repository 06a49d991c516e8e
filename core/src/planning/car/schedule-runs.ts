import { max, min } from 'd3-array';
import type { ScheduleMode } from '../../contract/index.ts';
import { HORIZON_MS } from '../../forecast/index.ts';
import type { Instant } from '../../time/index.ts';
import type { PlanInput } from '../types.ts';
import { book, type Need } from './booking.ts';
import { bookHedged } from './hedging.ts';
import { capacityWh, type ChargeStep, chargeStepsIn } from './charge-steps.ts';
import { type Run, runsFlatOut, runsOf, runsUpTo, whOf } from './runs.ts';
import { type ChargeTarget, TRACE_WH } from './targets.ts';

const COUNTS_ON_SUN: Record<ScheduleMode, (step: ChargeStep) => boolean> = {
  cheap: () => false,
  solar: ({ sunW, minW }) => sunW >= minW,
  either: () => true,
};

/** Prices that put what a user insists on ahead of all else in the merit order. */
function withPreferences(
  steps: ChargeStep[],
  mode: ScheduleMode,
): ChargeStep[] {
  const lowest =
    min(steps, each => Math.min(each.importPrice, each.exportPrice)) ?? 0;
  return steps.map(step => {
    if (step.isForced) {
      return { ...step, importPrice: lowest - 2, exportPrice: lowest - 2 };
    }
    return mode === 'solar' ? { ...step, exportPrice: lowest - 1 } : step;
  });
}

export function runsAtOnce(
  input: PlanInput,
  { from, wh }: { from: Instant; wh: number },
  reason: Run['reason'],
): Run[] {
  const span = { start: from, end: input.now + HORIZON_MS };
  // A car that is charging flat out anyway may hope for the sun to make room.
  const steps = chargeStepsIn(input, span, ({ surplusW }) => -surplusW);
  return runsUpTo(runsFlatOut(steps, reason), wh);
}

function runsFor(
  input: PlanInput,
  { mode, finishBy }: ChargeTarget,
  need: Need & { from: Instant },
): Run[] {
  if (input.holds.charger === 'start')
    return runsAtOnce(input, need, 'user_command');
  const steps = chargeStepsIn(input, { start: need.from, end: finishBy }).map(
    step => (COUNTS_ON_SUN[mode](step) ? step : { ...step, sunW: 0 }),
  );
  if (capacityWh(steps) < need.wh - TRACE_WH) {
    return runsAtOnce(input, need, 'last_chance');
  }
  const ranked = withPreferences(steps, mode);
  const amounts =
    mode === 'either'
      ? bookHedged(ranked, need, input.forecast.scenarios)
      : book(ranked, need);
  return runsOf(steps, amounts, need.isCharging);
}

/** Its own energy, or more if a later target could not be met otherwise. */
function neededBy(
  input: PlanInput,
  { finishBy }: ChargeTarget,
  targets: ChargeTarget[],
): number {
  const needs = targets.map(other => {
    const afterwards = { start: finishBy, end: other.finishBy };
    return other.remainingWh - capacityWh(chargeStepsIn(input, afterwards));
  });
  return max(needs) ?? 0;
}

/** Books the targets one after the other, each from where the last one ends. */
export function scheduleRuns(input: PlanInput, targets: ChargeTarget[]): Run[] {
  const runs: Run[] = [];
  for (const target of targets) {
    const finishBy = Math.max(target.finishBy, input.now);
    const last = runs.at(-1);
    const need = {
      from: last?.end ?? input.now,
      wh: neededBy(input, { ...target, finishBy }, targets) - whOf(runs),
      isCharging:
        last !== undefined || input.report?.charger?.state === 'charging',
    };
    runs.push(...runsFor(input, target, need));
  }
  return runs;
}
