import type { ChargeOutlook } from '../../contract/index.ts';
import { HORIZON_MS } from '../../forecast/index.ts';
import type { Interval } from '../../time/index.ts';
import type { BlockDraft } from '../blocks.ts';
import { chain } from '../intervals.ts';
import { overridesOf } from '../overrides.ts';
import type { Agenda, PlanInput } from '../types.ts';
import { carAgenda } from './car-agenda.ts';
import { openingsIn } from './openings.ts';
import { outlookFor } from './outlook.ts';
import { type Run, runsFlatOut, runThrough, solarWhOf, whOf } from './runs.ts';
import { scheduleRuns } from './schedule-runs.ts';
import { chargeTargets, latestStart, surePowerW, TRACE_WH } from './targets.ts';

interface CarPlan {
  /** What the schedules count on. */
  runs: Run[];
  agenda: Agenda['charger'];
  outlook: ChargeOutlook | null;
}

export function planCar(input: PlanInput): CarPlan {
  const targets = chargeTargets(input);
  const runs = scheduleRuns(input, targets);
  const agenda = carAgenda(input, targets, runs);
  if (!agenda) return { runs, agenda, outlook: null };
  const sureW = surePowerW(input.setup.charger, input.observed.charger.rateW);
  const latestStartAt = latestStart(
    targets,
    Math.min(sureW, agenda.lastChanceW),
  );
  const outlooks = targets.map(target =>
    outlookFor(input, target, { runs, latestStartAt }),
  );
  const outlook = outlooks.find(({ onTime }) => !onTime) ?? outlooks[0] ?? null;
  return { runs, agenda, outlook };
}

/** What the priority alone has a plugged-in car take, if it has the room. */
export function priorityRuns(
  input: PlanInput,
  spareW: (index: number) => number,
): Run[] {
  const { now, setup, holds, stay, forecast } = input;
  const { priority } = setup.charger;
  if (!stay || holds.charger || priority === 'fastest') return [];
  return openingsIn(input, { start: now, end: now + HORIZON_MS }).flatMap(
    opening => {
      const { index, minW, maxW } = opening;
      if (priority === 'solar_cheap' && forecast.isCheap[index] && maxW > 0) {
        return [runThrough(opening, maxW, 'cheap_time')];
      }
      const powerW = Math.min(maxW, spareW(index));
      return powerW >= minW ? [runThrough(opening, powerW, 'surplus')] : [];
    },
  );
}

/** All that an override has the car take, which may be more than a target needs. */
function runsOfOverride(input: PlanInput, { start, end }: Interval): Run[] {
  const ahead = { start: Math.max(start, input.now), end };
  return runsFlatOut(openingsIn(input, ahead), 'override');
}

const isPlanned = ({ opening }: Run): boolean => !opening.isForced;

export function carWhByQuarter(input: PlanInput, runs: Run[]): number[] {
  const forced = overridesOf(input.setup, 'charger').flatMap(override =>
    runsOfOverride(input, override),
  );
  const totalsWh = new Array<number>(input.forecast.length).fill(0);
  for (const { opening, wh } of [...runs.filter(isPlanned), ...forced]) {
    totalsWh[opening.index] = (totalsWh[opening.index] ?? 0) + wh;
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
