import { meanPowerW, valueAt } from '../../energy/index.ts';
import { type Interval, QUARTER_HOUR } from '../../time/index.ts';
import { chain, joined } from '../intervals.ts';
import type { DispatchSchedule, ChargeSlot, PlanInput } from '../types.ts';
import { fullPowerW } from './car-power.ts';
import { type ChargeStep, chargeStepsIn, priceAt } from './charge-steps.ts';
import {
  buysPower,
  costOf,
  type Run,
  runsFlatOut,
  runsUpTo,
  whOf,
} from './runs.ts';
import { type ChargeTarget, keyOfTargets } from './targets.ts';

/** A kWh must earn this much more exported before the car passes it up. */
const LEAST_EXPORT_GAIN = 0.005;

function slotsOf(input: PlanInput, runs: Run[]): ChargeSlot[] {
  const { now, setup } = input;
  const { maxPowerW } = setup.charger;
  const untilNextPlan = chargeStepsIn(input, {
    start: now,
    end: now + QUARTER_HOUR,
  });
  const slots = runs.map(run => {
    const { start, end, step, powerW } = run;
    // Flat out means all there is: live control applies the limit of the moment.
    const isFlatOut = Math.round(powerW) >= Math.round(step.maxW);
    const leastW = isFlatOut ? maxPowerW : Math.ceil(powerW);
    const followsSun = run.reason === 'cheapest' && !buysPower(run);
    return {
      start,
      end,
      powerW: followsSun ? null : leastW,
      usesSun: step.sunW > 0,
      isCheaper: untilNextPlan.every(
        soon =>
          soon.start >= step.start || priceAt(step, powerW) < soon.importPrice,
      ),
    };
  });
  return chain(
    slots,
    (a, b) => a.powerW === b.powerW && a.usesSun === b.usesSun,
  ).map(({ links: [first], end }) => ({ ...first, end }));
}

function exportTimes(
  input: PlanInput,
  { mode, finishBy }: ChargeTarget,
  runs: Run[],
): Interval[] {
  if (mode !== 'either') return [];
  const bookedPrice = (1000 * costOf(runs)) / whOf(runs);
  return joined(
    chargeStepsIn(input, { start: input.now, end: finishBy }).filter(
      ({ sunW, minW, exportPrice }) =>
        sunW >= minW && exportPrice > bookedPrice + LEAST_EXPORT_GAIN,
    ),
  );
}

/** The mean power of charging a target as late as it can be, if it can be. */
function lateChargeW(
  steps: ChargeStep[],
  { finishBy, remainingWh }: ChargeTarget,
): number {
  const runs = runsUpTo(
    runsFlatOut(steps, 'last_chance').reverse(),
    remainingWh,
  );
  const earliest = runs.at(-1);
  if (!earliest) return Infinity;
  const start = earliest.step.end - (earliest.end - earliest.start);
  return meanPowerW(whOf(runs), finishBy - start);
}

/** Under a grid limit, the deadline allows for the busiest of the recent days. */
function lastChanceW(input: PlanInput, target: ChargeTarget): number {
  const { now, setup, forecast } = input;
  const span = { start: now, end: target.finishBy };
  const days = setup.charger.gridLimitW === null ? [] : forecast.scenarios;
  const outcomes = [
    chargeStepsIn(input, span),
    ...days.map(surplusW =>
      chargeStepsIn(input, span, ({ index }) => -valueAt(surplusW, index)),
    ),
  ];
  return Math.min(...outcomes.map(steps => lateChargeW(steps, target)));
}

export function carDispatch(
  input: PlanInput,
  targets: ChargeTarget[],
  runs: Run[],
): DispatchSchedule['charger'] {
  const [next] = targets;
  if (!next) return null;
  return {
    targetsKey: keyOfTargets(targets),
    slots: slotsOf(input, runs),
    exportTimes: exportTimes(input, next, runs),
    lastChanceW: Math.min(
      fullPowerW(input.setup.charger, input.observed.charger),
      ...targets.map(target => lastChanceW(input, target)),
    ),
  };
}
