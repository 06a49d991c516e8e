import { least } from 'd3-array';
import {
  cheapestOffers,
  leastCost,
  meritOrder,
  cheapestPowerW,
} from './merit-order.ts';
import {
  capacityWh,
  lowestPowerW,
  type ChargeStep,
  priceAt,
} from './charge-steps.ts';
import { TRACE_WH } from './targets.ts';

/** What a further start must save: a cent. */
export const START_COST = 0.01;
/** The most that fewer starts may cost in all: two cents, or else this share. */
const MERGING_BUDGET = 0.02;
const MERGING_SHARE = 0.01;
/** Of paths that have about as much left to charge, only the best goes on. */
const PROGRESS_BUCKETS = 48;
const NO_DIFFERENCE = 1e-9;
const NOTHING_MORE = [0];

/** The energy to book. */
export interface Need {
  wh: number;
  /** A car that is charging can go on without a new start. */
  isCharging: boolean;
}

/** A way through the steps so far, as a list that leads back to the first. */
interface Path {
  before: Path | null;
  /** What it takes in its last step. */
  wh: number;
  leftWh: number;
  isCharging: boolean;
  /** What it pays beyond the merit order. */
  regret: number;
  /** That, and the cost of its starts. */
  loss: number;
}

/** A step beside what the merit order takes there. */
interface Stage {
  step: ChargeStep;
  cheapestWh: number;
  /** The price of the dearest kWh that the merit order takes anywhere. */
  marginalPrice: number;
}

/** What energy costs here, over having it elsewhere at the marginal price. */
function premium({ step, marginalPrice }: Stage, wh: number): number {
  const price = priceAt(step, lowestPowerW(step, wh));
  return ((price - marginalPrice) * wh) / 1000;
}

function extend(path: Path, stage: Stage, offeredWh: number): Path {
  const { minW, hours } = stage.step;
  const wh = Math.min(offeredWh, path.leftWh);
  const starts = wh > 0 && !path.isCharging;
  // Too little to fill the step can end one block or begin one, not join two.
  const isBrief = wh < minW * hours - TRACE_WH;
  const regret = premium(stage, wh) - premium(stage, stage.cheapestWh);
  return {
    before: path,
    wh,
    leftWh: path.leftWh - wh > TRACE_WH ? path.leftWh - wh : 0,
    isCharging: wh > 0 && (starts || !isBrief),
    regret: path.regret + regret,
    loss: path.loss + regret + (starts ? START_COST : 0),
  };
}

/** `remainderWh` is what whole steps leave of the need. It may go anywhere. */
function choicesAt({ step, cheapestWh }: Stage, remainderWh: number): number[] {
  const fullWh = step.maxW * step.hours;
  const bestPriceWh = cheapestPowerW(step) * step.hours;
  const amounts = new Set([
    fullWh,
    bestPriceWh,
    cheapestWh,
    Math.min(remainderWh, fullWh),
    0,
  ]);
  return [...amounts];
}

/** Away from zero, so that a path level with the merit order has its own place. */
function bucketOf(wh: number, bucketWh: number): number {
  return Math.sign(wh) * Math.ceil((Math.abs(wh) - TRACE_WH) / bucketWh);
}

interface Search {
  lossToBeat: number;
  budget: number;
  remainderWh: number;
}

/** The path that loses least, if any loses less than `lossToBeat`. */
function bestPath(
  origin: Path,
  stages: Stage[],
  { lossToBeat, budget, remainderWh }: Search,
): Path | undefined {
  let paths = [origin];
  let cheapestLeftWh = origin.leftWh;
  let laterWh = capacityWh(stages.map(({ step }) => step));
  for (const stage of stages) {
    laterWh -= stage.step.maxW * stage.step.hours;
    cheapestLeftWh -= stage.cheapestWh;
    const best = new Map<number, Path>();
    const consider = (path: Path): void => {
      if (path.leftWh > laterWh + TRACE_WH || path.regret > budget) return;
      const lag = bucketOf(
        path.leftWh - cheapestLeftWh,
        origin.leftWh / PROGRESS_BUCKETS,
      );
      const key = 2 * lag + Number(path.isCharging);
      const rivalLoss = best.get(key)?.loss ?? lossToBeat;
      if (path.loss < rivalLoss - NO_DIFFERENCE) best.set(key, path);
    };
    const choices = choicesAt(stage, remainderWh);
    for (const path of paths) {
      const amounts = path.leftWh > 0 ? choices : NOTHING_MORE;
      for (const wh of amounts) consider(extend(path, stage, wh));
    }
    if (best.size === 0) return undefined;
    paths = [...best.values()];
  }
  return least(paths, ({ loss }) => loss);
}

/**
 * The energy to take in each step: the cheapest, in few blocks. The merit
 * order is the cheapest of all, so a search for fewer starts can drop every path
 * that has already lost more than those starts cost.
 */
export function book(steps: ChargeStep[], need: Need): number[] {
  if (need.wh <= TRACE_WH) return steps.map(() => 0);
  const taken = cheapestOffers(meritOrder(steps), need.wh);
  const { price: marginalPrice = 0, wh: remainderWh = 0 } = taken.at(-1) ?? {};
  const stages = steps.map(step => ({
    step,
    cheapestWh: 0,
    marginalPrice,
  }));
  for (const { place, wh } of taken) {
    const stage = stages[place];
    if (stage) stage.cheapestWh += wh;
  }

  const { wh: leftWh, isCharging } = need;
  const origin: Path = {
    before: null,
    wh: 0,
    leftWh,
    isCharging,
    regret: 0,
    loss: 0,
  };
  const cheapest = stages.reduce(
    (path, stage) => extend(path, stage, stage.cheapestWh),
    origin,
  );
  const budget = Math.max(
    MERGING_BUDGET,
    MERGING_SHARE * Math.abs(leastCost(taken, need.wh)),
  );
  const amounts: number[] = [];
  let path =
    bestPath(origin, stages, {
      lossToBeat: cheapest.loss,
      budget,
      remainderWh,
    }) ?? cheapest;
  for (; path.before; path = path.before) amounts.push(path.wh);
  return amounts.reverse();
}
