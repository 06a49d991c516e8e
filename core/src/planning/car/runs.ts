import { sum } from 'd3-array';
import type { PlanBlock } from '../../contract/index.ts';
import { HOUR, type Interval } from '../../time/index.ts';
import { cheapestPowerW } from './merit-order.ts';
import { lowestPowerW, type ChargeStep, priceAt } from './charge-steps.ts';
import { TRACE_WH } from './targets.ts';

/** Charging at one power within one step. */
export interface Run extends Interval {
  step: ChargeStep;
  powerW: number;
  wh: number;
  reason: PlanBlock['reason'];
}

const msToCharge = (wh: number, powerW: number): number =>
  Math.round((wh / powerW) * HOUR);

export function runThrough(
  step: ChargeStep,
  powerW: number,
  reason: Run['reason'],
): Run {
  const { start, end, hours } = step;
  return { start, end, step, powerW, wh: powerW * hours, reason };
}

export function runsFlatOut(steps: ChargeStep[], reason: Run['reason']): Run[] {
  return steps
    .filter(({ maxW }) => maxW > 0)
    .map(step => runThrough(step, step.maxW, reason));
}

/**
 * Turns booked energy into times and powers. A step that is not used in full
 * starts its block late or ends it early; inside a block it lowers the power.
 */
export function runsOf(
  steps: ChargeStep[],
  amounts: number[],
  isCharging: boolean,
): Run[] {
  const isBooked = (place: number): boolean => (amounts[place] ?? 0) > TRACE_WH;
  return steps.flatMap((step, place): Run[] => {
    if (!isBooked(place)) return [];
    const wh = amounts[place] ?? 0;
    const follows = place === 0 ? isCharging : isBooked(place - 1);
    const leadsOn = isBooked(place + 1);
    const leastW = lowestPowerW(step, wh);
    const powerW =
      follows && leadsOn ? leastW : Math.max(leastW, cheapestPowerW(step));
    const duration = msToCharge(wh, powerW);
    const start = leadsOn && !follows ? step.end - duration : step.start;
    return [
      { start, end: start + duration, step, powerW, wh, reason: 'cheapest' },
    ];
  });
}

/** The runs up to the moment when they have given so much. */
export function runsUpTo(runs: Run[], needWh: number): Run[] {
  const needed: Run[] = [];
  let leftWh = needWh;
  for (const run of runs) {
    if (leftWh <= TRACE_WH) break;
    const end = run.start + msToCharge(leftWh, run.powerW);
    needed.push(run.wh <= leftWh ? run : { ...run, end, wh: leftWh });
    leftWh -= run.wh;
  }
  return needed;
}

export function whOf(runs: Run[]): number {
  return sum(runs, ({ wh }) => wh);
}

export function solarWhOf(runs: Run[]): number {
  return sum(
    runs,
    ({ step, powerW, wh }) => wh * Math.min(1, step.sunW / powerW),
  );
}

export function costOf(runs: Run[]): number {
  return sum(runs, ({ step, powerW, wh }) => priceAt(step, powerW) * wh) / 1000;
}

export function buysPower({ step, powerW }: Run): boolean {
  return Math.round(powerW) > Math.round(step.sunW);
}
