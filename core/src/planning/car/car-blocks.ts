import type { Interval } from '../../time/index.ts';
import type { BlockDraft } from '../blocks.ts';
import { type Chain, chain } from '../intervals.ts';
import { overridesOf } from '../overrides.ts';
import type { PlanInput } from '../types.ts';
import { chargeStepsIn } from './charge-steps.ts';
import { type Run, runsFlatOut, solarWhOf, whOf } from './runs.ts';
import { TRACE_WH } from './targets.ts';

// What users see of the runs. An override shows with all that it has the car take,
// in place of the runs inside it, which hold only what a target needs.

const isOutsideOverrides = ({ step }: Run): boolean => !step.isForced;

function runsOfOverride(input: PlanInput, { start, end }: Interval): Run[] {
  const ahead = { start: Math.max(start, input.now), end };
  return runsFlatOut(chargeStepsIn(input, ahead), 'override');
}

function plannedBlock({ start, end, links: runs }: Chain<Run>): BlockDraft {
  const { reason } = runs[0];
  const isMostlySun = reason === 'cheapest' && solarWhOf(runs) > whOf(runs) / 2;
  return {
    start,
    end,
    action: 'charge',
    reason: isMostlySun ? 'surplus' : reason,
    // Upward, so that the blocks never add up to less than the target.
    energyWh: Math.ceil(whOf(runs) - TRACE_WH),
  };
}

function overriddenBlocks(input: PlanInput): BlockDraft[] {
  return overridesOf(input.setup, 'charger').map(
    ({ id, start, end, action }) => ({
      start,
      end,
      action,
      reason: 'override',
      overrideId: id,
      energyWh: Math.round(whOf(runsOfOverride(input, { start, end }))),
    }),
  );
}

export function carBlocks(input: PlanInput, runs: Run[]): BlockDraft[] {
  const unbroken = chain(
    runs.filter(isOutsideOverrides),
    (a, b) => a.reason === b.reason,
  );
  return [...unbroken.map(plannedBlock), ...overriddenBlocks(input)];
}

/** What the car is expected to take in each quarter-hour of the forecast. */
export function carWhByQuarter(input: PlanInput, runs: Run[]): number[] {
  const overridden = overridesOf(input.setup, 'charger').flatMap(override =>
    runsOfOverride(input, override),
  );
  const totalsWh = new Array<number>(input.forecast.length).fill(0);
  for (const { step, wh } of [
    ...runs.filter(isOutsideOverrides),
    ...overridden,
  ]) {
    totalsWh[step.index] = (totalsWh[step.index] ?? 0) + wh;
  }
  return totalsWh.map(Math.round);
}
