import type { ChargeOutlook } from '../../contract/index.ts';
import { HORIZON_MS } from '../../forecast/index.ts';
import type { Interval } from '../../time/index.ts';
import type { BlockDraft } from '../blocks.ts';
import { chain } from '../intervals.ts';
import { overridesOf } from '../overrides.ts';
import type { DispatchSchedule, PlanInput } from '../types.ts';
import { carDispatch } from './car-dispatch.ts';
import { surePowerW } from './car-power.ts';
import { chargeStepsIn } from './charge-steps.ts';
import { outlookFor } from './outlook.ts';
import { type Run, runsFlatOut, runThrough, solarWhOf, whOf } from './runs.ts';
import { scheduleRuns } from './schedule-runs.ts';
import { chargeTargets, latestStart, TRACE_WH } from './targets.ts';

interface CarPlan {
  /** What the schedules count on. */
  runs: Run[];
  dispatch: DispatchSchedule['charger'];
  outlook: ChargeOutlook | null;
}

export function planCar(input: PlanInput): CarPlan {
  const targets = chargeTargets(input);
  const runs = scheduleRuns(input, targets);
  const dispatch = carDispatch(input, targets, runs);
  if (!dispatch) return { runs, dispatch, outlook: null };
  const sureW = surePowerW(input.setup.charger, input.observed.charger);
  const latestStartAt = latestStart(
    targets,
    Math.min(sureW, dispatch.lastChanceW),
  );
  const outlooks = targets.map(target =>
    outlookFor(input, target, { runs, latestStartAt }),
  );
  const outlook = outlooks.find(({ onTime }) => !onTime) ?? outlooks[0] ?? null;
  return { runs, dispatch, outlook };
}

/** What the priority alone has a plugged-in car take, if it has the room. */
export function priorityRuns(
  input: PlanInput,
  spareW: (index: number) => number,
): Run[] {
  const { now, setup, holds, stay, forecast } = input;
  const { priority } = setup.charger;
  if (!stay || holds.charger || priority === 'fastest') return [];
  return chargeStepsIn(input, { start: now, end: now + HORIZON_MS }).flatMap(
    step => {
      const { index, minW, maxW } = step;
      if (priority === 'solar_cheap' && forecast.isCheap[index] && maxW > 0) {
        return [runThrough(step, maxW, 'cheap_time')];
      }
      const powerW = Math.min(maxW, spareW(index));
      return powerW >= minW ? [runThrough(step, powerW, 'surplus')] : [];
    },
  );
}

/** All that an override has the car take, which may be more than a target needs. */
function runsOfOverride(input: PlanInput, { start, end }: Interval): Run[] {
  const ahead = { start: Math.max(start, input.now), end };
  return runsFlatOut(chargeStepsIn(input, ahead), 'override');
}

const isPlanned = ({ step }: Run): boolean => !step.isForced;

export function carWhByQuarter(input: PlanInput, runs: Run[]): number[] {
  const forced = overridesOf(input.setup, 'charger').flatMap(override =>
    runsOfOverride(input, override),
  );
  const totalsWh = new Array<number>(input.forecast.length).fill(0);
  for (const { step, wh } of [...runs.filter(isPlanned), ...forced]) {
    totalsWh[step.index] = (totalsWh[step.index] ?? 0) + wh;
  }
  return totalsWh.map(Math.round);
}

export function carBlocks(input: PlanInput, runs: Run[]): BlockDraft[] {
  const planned = chain(
    runs.filter(isPlanned),
    (a, b) => a.reason === b.reason,
  ).map(({ start, end, links }): BlockDraft => {
    const { reason } = links[0];
    const isMostlySun =
      reason === 'cheapest' && solarWhOf(links) > whOf(links) / 2;
    return {
      start,
      end,
      action: 'charge',
      reason: isMostlySun ? 'surplus' : reason,
      // Upward, so that the blocks never add up to less than the target.
      energyWh: Math.ceil(whOf(links) - TRACE_WH),
    };
  });
  const overridden = overridesOf(input.setup, 'charger').map(
    ({ id, start, end, action }): BlockDraft => ({
      start,
      end,
      action,
      reason: 'override',
      overrideId: id,
      energyWh: Math.round(whOf(runsOfOverride(input, { start, end }))),
    }),
  );
  return [...planned, ...overridden];
}
