import { costOf } from '../../../tariffs/index.ts';
import { type ChargeStep, lowestPowerW, priceAt } from '../charge-steps.ts';
import { TRACE_WH } from '../targets.ts';

/** What a further start must save: a cent. */
export const START_COST = 0.01;

/** The energy to book. */
export interface Need {
  wh: number;
  /** A car that is charging can go on without a new start. */
  isCharging: boolean;
}

/** The energy to take in each of a list of steps, in Wh. */
export type Booking = number[];

/** A step, with what the merit order does there. Paths are measured against that. */
export interface Stage {
  step: ChargeStep;
  meritWh: number;
  /** The price of the dearest kWh that the merit order takes anywhere. */
  marginalPrice: number;
}

/** A booking of the stages so far. Paths that begin alike share that beginning. */
export interface Path {
  previous: Path | null;
  /** What it takes in its last stage. */
  wh: number;
  leftWh: number;
  /** At the end of its last stage. */
  isCharging: boolean;
  /** What its energy costs beyond the merit order's. */
  extraCost: number;
  /** That, and the cost of its starts. The best path has the least. */
  penalty: number;
}

export function emptyPath({ wh, isCharging }: Need): Path {
  return {
    previous: null,
    wh: 0,
    leftWh: wh,
    isCharging,
    extraCost: 0,
    penalty: 0,
  };
}

/**
 * What energy costs here, over having it elsewhere at the marginal price. By this
 * measure, paths compare fairly even though they have not charged the same amount yet.
 */
function premiumOf({ step, marginalPrice }: Stage, wh: number): number {
  return costOf(wh, priceAt(step, lowestPowerW(step, wh)) - marginalPrice);
}

/** The path one stage on, having taken `offeredWh` there or as much as it still needs. */
export function extendPath(path: Path, stage: Stage, offeredWh: number): Path {
  const { minW, hours } = stage.step;
  const wh = Math.min(offeredWh, path.leftWh);
  const leftWh = path.leftWh - wh;
  const isStart = wh > 0 && !path.isCharging;
  // Too little to fill the step can end one block or begin one, but not join two.
  const fillsStep = wh >= minW * hours - TRACE_WH;
  const extraCost = premiumOf(stage, wh) - premiumOf(stage, stage.meritWh);
  return {
    previous: path,
    wh,
    leftWh: leftWh > TRACE_WH ? leftWh : 0,
    isCharging: wh > 0 && (isStart || fillsStep),
    extraCost: path.extraCost + extraCost,
    penalty: path.penalty + extraCost + (isStart ? START_COST : 0),
  };
}

export function bookingOf(path: Path): Booking {
  const booking: Booking = [];
  for (let link = path; link.previous; link = link.previous)
    booking.push(link.wh);
  return booking.reverse();
}
