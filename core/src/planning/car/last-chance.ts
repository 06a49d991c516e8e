import { meanPowerW, valueAt } from '../../energy/index.ts';
import type { PlanInput } from '../types.ts';
import { fullPowerW } from './car-power.ts';
import { type ChargeStep, chargeStepsIn } from './charge-steps.ts';
import { runsFlatOut, runsUpTo, whOf } from './runs.ts';
import type { ChargeTarget } from './targets.ts';

/** The mean power of charging a target as late as it can be. With no room, it sets no bound. */
function latestChargeW(
  steps: ChargeStep[],
  { finishBy, remainingWh }: ChargeTarget,
): number {
  const lastFirst = runsFlatOut(steps, 'last_chance').reverse();
  const runs = runsUpTo(lastFirst, remainingWh);
  const earliest = runs.at(-1);
  if (!earliest) return Infinity;
  // That run may be cut short, and then lies at the end of its step.
  const start = earliest.step.end - (earliest.end - earliest.start);
  return meanPowerW(whOf(runs), finishBy - start);
}

/** The steps as expected and, under a grid limit, as on each of the recent days. */
function waysToDeadline(
  input: PlanInput,
  { finishBy }: ChargeTarget,
): ChargeStep[][] {
  const { now, setup, forecast } = input;
  const span = { start: now, end: finishBy };
  const scenarios = setup.charger.gridLimitW === null ? [] : forecast.scenarios;
  return [
    chargeStepsIn(input, span),
    ...scenarios.map(surplusW =>
      chargeStepsIn(input, span, ({ index }) => -valueAt(surplusW, index)),
    ),
  ];
}

/**
 * The power from which live control works out its last safe start: the least that the
 * grid limit and paused blocks may leave just before any of the deadlines.
 */
export function lastChanceW(input: PlanInput, targets: ChargeTarget[]): number {
  const powersW = targets.flatMap(target =>
    waysToDeadline(input, target).map(steps => latestChargeW(steps, target)),
  );
  return Math.min(
    fullPowerW(input.setup.charger, input.observed.charger),
    ...powersW,
  );
}
