import { type Interval, QUARTER_HOUR } from '../../time/index.ts';
import { chain, joined } from '../intervals.ts';
import type { ChargeSlot, DispatchSchedule, PlanInput } from '../types.ts';
import { type ChargeStep, chargeStepsIn, priceAt } from './charge-steps.ts';
import { lastChanceW } from './last-chance.ts';
import { buysPower, costOfRuns, type Run, whOf } from './runs.ts';
import { type ChargeTarget, keyOfTargets } from './targets.ts';

/** A kWh must earn this much more exported before the car passes it up. */
const LEAST_EXPORT_GAIN = 0.005;

/** Null leaves the car to follow the sun that there really is. */
function slotPowerW(run: Run, maxPowerW: number): number | null {
  if (run.reason === 'cheapest' && !buysPower(run)) return null;
  // Flat out means all there is: live control applies the limit of the moment.
  const isFlatOut = Math.round(run.powerW) >= Math.round(run.step.maxW);
  return isFlatOut ? maxPowerW : Math.ceil(run.powerW);
}

/** Whether "waiting for cheaper power" stays true until the next plan. */
function isWorthWaitingFor(
  { step, powerW }: Run,
  untilNextPlan: ChargeStep[],
): boolean {
  return untilNextPlan.every(
    soon =>
      soon.start >= step.start || priceAt(step, powerW) < soon.importPrice,
  );
}

/** Runs that ask the same of the charger become one slot. */
function slotsOf(input: PlanInput, runs: Run[]): ChargeSlot[] {
  const { now, setup } = input;
  const untilNextPlan = chargeStepsIn(input, {
    start: now,
    end: now + QUARTER_HOUR,
  });
  const slots = runs.map(run => ({
    start: run.start,
    end: run.end,
    powerW: slotPowerW(run, setup.charger.maxPowerW),
    usesSun: run.step.sunW > 0,
    isCheaper: isWorthWaitingFor(run, untilNextPlan),
  }));
  const asksTheSame = (a: ChargeSlot, b: ChargeSlot): boolean =>
    a.powerW === b.powerW && a.usesSun === b.usesSun;
  return chain(slots, asksTheSame).map(({ links: [first], end }) => ({
    ...first,
    end,
  }));
}

/** When a surplus sells for more than the booked energy costs. Only mode either cares. */
function exportTimesOf(
  input: PlanInput,
  { mode, finishBy }: ChargeTarget,
  runs: Run[],
): Interval[] {
  if (mode !== 'either') return [];
  const bookedPrice = (1000 * costOfRuns(runs)) / whOf(runs);
  return joined(
    chargeStepsIn(input, { start: input.now, end: finishBy }).filter(
      ({ sunW, minW, exportPrice }) =>
        sunW >= minW && exportPrice > bookedPrice + LEAST_EXPORT_GAIN,
    ),
  );
}

/** What live control needs of the runs. Null with no target. */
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
    exportTimes: exportTimesOf(input, next, runs),
    lastChanceW: lastChanceW(input, targets),
  };
}
