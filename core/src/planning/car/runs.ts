import { sum } from 'd3-array';
import type { PlanBlock } from '../../contract/index.ts';
import { HOUR, type Interval } from '../../time/index.ts';
import { thriftiestW } from './merit-order.ts';
import { gentlestW, type Opening, priceAt } from './openings.ts';
import { TRACE_WH } from './targets.ts';

/** Charging at one power within one opening. */
export interface Run extends Interval {
  opening: Opening;
  powerW: number;
  wh: number;
  reason: PlanBlock['reason'];
}

const msToCharge = (wh: number, powerW: number): number =>
  Math.round((wh / powerW) * HOUR);

export function runThrough(
  opening: Opening,
  powerW: number,
  reason: Run['reason'],
): Run {
  const { start, end, hours } = opening;
  return { start, end, opening, powerW, wh: powerW * hours, reason };
}

export function runsFlatOut(openings: Opening[], reason: Run['reason']): Run[] {
  return openings
    .filter(({ maxW }) => maxW > 0)
    .map(opening => runThrough(opening, opening.maxW, reason));
}

/**
 * Turns booked energy into times and powers. An opening that is not used in full
 * starts its block late or ends it early; inside a block it lowers the power.
 */
export function runsOf(
  openings: Opening[],
  amounts: number[],
  isCharging: boolean,
): Run[] {
  const isBooked = (place: number): boolean => (amounts[place] ?? 0) > TRACE_WH;
  return openings.flatMap((opening, place): Run[] => {
    if (!isBooked(place)) return [];
    const wh = amounts[place] ?? 0;
    const follows = place === 0 ? isCharging : isBooked(place - 1);
    const leadsOn = isBooked(place + 1);
    const leastW = gentlestW(opening, wh);
    const powerW =
      follows && leadsOn ? leastW : Math.max(leastW, thriftiestW(opening));
    const duration = msToCharge(wh, powerW);
    const start = leadsOn && !follows ? opening.end - duration : opening.start;
    return [
      { start, end: start + duration, opening, powerW, wh, reason: 'cheapest' },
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
    ({ opening, powerW, wh }) => wh * Math.min(1, opening.sunW / powerW),
  );
}

export function costOf(runs: Run[]): number {
  return (
    sum(runs, ({ opening, powerW, wh }) => priceAt(opening, powerW) * wh) / 1000
  );
}

export function buysPower({ opening, powerW }: Run): boolean {
  return Math.round(powerW) > Math.round(opening.sunW);
}
