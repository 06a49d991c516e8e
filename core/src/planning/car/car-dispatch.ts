import { meanPowerW } from '../../energy/index.ts';
import type { Interval } from '../../time/index.ts';
import { chain, joined } from '../intervals.ts';
import type { DispatchSchedule, ChargeSlot, PlanInput } from '../types.ts';
import { chargeStepsIn } from './charge-steps.ts';
import {
  buysPower,
  costOf,
  type Run,
  runsFlatOut,
  runsUpTo,
  whOf,
} from './runs.ts';
import { type ChargeTarget, fullPowerW, keyOfTargets } from './targets.ts';

/** A kWh must earn this much more exported before the car passes it up. */
const LEAST_EXPORT_GAIN = 0.005;

function slotsOf(runs: Run[], maxPowerW: number): ChargeSlot[] {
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
function lastChanceW(
  input: PlanInput,
  { finishBy, remainingWh }: ChargeTarget,
): number {
  const steps = chargeStepsIn(input, { start: input.now, end: finishBy });
  const runs = runsUpTo(
    runsFlatOut(steps, 'last_chance').reverse(),
    remainingWh,
  );
  const earliest = runs.at(-1);
  if (!earliest) return Infinity;
  const start = earliest.step.end - (earliest.end - earliest.start);
  return meanPowerW(whOf(runs), finishBy - start);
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
    slots: slotsOf(runs, input.setup.charger.maxPowerW),
    exportTimes: exportTimes(input, next, runs),
    lastChanceW: Math.min(
      fullPowerW(input.setup.charger, input.observed.charger.rateW),
      ...targets.map(target => lastChanceW(input, target)),
    ),
  };
}
