import { sum } from 'd3-array';
import type { PlanBlock } from '../../contract/index.ts';
import { costOf } from '../../tariffs/index.ts';
import { HOUR, type Interval } from '../../time/index.ts';
import { type ChargeStep, priceAt } from './charge-steps.ts';
import { TRACE_WH } from './targets.ts';

/** Charging at one power within one step. */
export interface Run extends Interval {
  step: ChargeStep;
  powerW: number;
  wh: number;
  reason: PlanBlock['reason'];
}

export function msToCharge(wh: number, powerW: number): number {
  return Math.round((wh / powerW) * HOUR);
}

export function runThrough(
  step: ChargeStep,
  powerW: number,
  reason: Run['reason'],
): Run {
  const { start, end, hours } = step;
  return { start, end, step, powerW, wh: powerW * hours, reason };
}

/** All that each step allows. */
export function runsFlatOut(steps: ChargeStep[], reason: Run['reason']): Run[] {
  return steps
    .filter(({ maxW }) => maxW > 0)
    .map(step => runThrough(step, step.maxW, reason));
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

export function costOfRuns(runs: Run[]): number {
  return sum(runs, ({ step, powerW, wh }) => costOf(wh, priceAt(step, powerW)));
}

/** Whether the run takes more than the sun gives. */
export function buysPower({ step, powerW }: Run): boolean {
  return Math.round(powerW) > Math.round(step.sunW);
}
