import { least } from 'd3-array';
import {
  cheapestOffers,
  leastCost,
  meritOrder,
  thriftiestW,
} from './merit-order.ts';
import { capacityWh, gentlestW, type Opening, priceAt } from './openings.ts';
import { TRACE_WH } from './targets.ts';

/** What a further start must save: a cent. */
export const START_COST = 0.01;
/** The most that fewer starts may cost in all: two cents, or else this share. */
const TIDYING_BUDGET = 0.02;
const TIDYING_SHARE = 0.01;
/** Of paths that have about as much left to charge, only the best goes on. */
const PROGRESS_STEPS = 48;
const NO_DIFFERENCE = 1e-9;

export interface Need {
  wh: number;
  /** A car that is charging can go on without a new start. */
  isCharging: boolean;
}

/** A way through the openings so far, as a list that leads back to the first. */
interface Path {
  before: Path | null;
  /** What it takes in its last opening. */
  wh: number;
  leftWh: number;
  isCharging: boolean;
  /** What it pays beyond the merit order. */
  regret: number;
  /** That, and the cost of its starts. */
  loss: number;
}

/** An opening beside what the merit order takes there. */
interface Step {
  opening: Opening;
  cheapestWh: number;
  /** The price of the dearest kWh that the merit order takes anywhere. */
  marginalPrice: number;
}

/** What energy costs here, over having it elsewhere at the marginal price. */
function premium({ opening, marginalPrice }: Step, wh: number): number {
  const price = priceAt(opening, gentlestW(opening, wh));
  return ((price - marginalPrice) * wh) / 1000;
}

function extend(path: Path, step: Step, offeredWh: number): Path {
  const { minW, hours } = step.opening;
  const wh = Math.min(offeredWh, path.leftWh);
  const starts = wh > 0 && !path.isCharging;
  // Too little to fill the opening can end one block or begin one, not join two.
  const isBrief = wh < minW * hours - TRACE_WH;
  const regret = premium(step, wh) - premium(step, step.cheapestWh);
  return {
    before: path,
    wh,
    leftWh: path.leftWh - wh > TRACE_WH ? path.leftWh - wh : 0,
    isCharging: wh > 0 && (starts || !isBrief),
    regret: path.regret + regret,
    loss: path.loss + regret + (starts ? START_COST : 0),
  };
}

/** `oddWh` is what whole openings leave of the need. It may go anywhere. */
function choicesAt({ opening, cheapestWh }: Step, oddWh: number): Set<number> {
  const fullWh = opening.maxW * opening.hours;
  const thriftyWh = thriftiestW(opening) * opening.hours;
  return new Set([fullWh, thriftyWh, cheapestWh, Math.min(oddWh, fullWh), 0]);
}

/** Away from zero, so that a path level with the merit order has its own place. */
function stepsOf(wh: number, stepWh: number): number {
  return Math.sign(wh) * Math.ceil((Math.abs(wh) - TRACE_WH) / stepWh);
}

interface Search {
  lossToBeat: number;
  budget: number;
  oddWh: number;
}

/** The path that loses least, if any loses less than `lossToBeat`. */
function bestPath(
  origin: Path,
  steps: Step[],
  { lossToBeat, budget, oddWh }: Search,
): Path | undefined {
  let paths = [origin];
  let cheapestLeftWh = origin.leftWh;
  let laterWh = capacityWh(steps.map(({ opening }) => opening));
  for (const step of steps) {
    laterWh -= step.opening.maxW * step.opening.hours;
    cheapestLeftWh -= step.cheapestWh;
    const best = new Map<number, Path>();
    const consider = (path: Path): void => {
      if (path.leftWh > laterWh + TRACE_WH || path.regret > budget) return;
      const lag = stepsOf(
        path.leftWh - cheapestLeftWh,
        origin.leftWh / PROGRESS_STEPS,
      );
      const key = 2 * lag + Number(path.isCharging);
      const rivalLoss = best.get(key)?.loss ?? lossToBeat;
      if (path.loss < rivalLoss - NO_DIFFERENCE) best.set(key, path);
    };
    const choices = choicesAt(step, oddWh);
    for (const path of paths) {
      if (path.leftWh === 0) consider(extend(path, step, 0));
      else for (const wh of choices) consider(extend(path, step, wh));
    }
    if (best.size === 0) return undefined;
    paths = [...best.values()];
  }
  return least(paths, ({ loss }) => loss);
}

/**
 * The energy to take in each opening: the cheapest, in few blocks. The merit
 * order is the cheapest of all, so a search for fewer starts can drop every path
 * that has already lost more than those starts cost.
 */
export function book(openings: Opening[], need: Need): number[] {
  if (need.wh <= TRACE_WH) return openings.map(() => 0);
  const taken = cheapestOffers(meritOrder(openings), need.wh);
  const { price: marginalPrice = 0, wh: oddWh = 0 } = taken.at(-1) ?? {};
  const steps = openings.map(opening => ({
    opening,
    cheapestWh: 0,
    marginalPrice,
  }));
  for (const { place, wh } of taken) {
    const step = steps[place];
    if (step) step.cheapestWh += wh;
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
  const cheapest = steps.reduce(
    (path, step) => extend(path, step, step.cheapestWh),
    origin,
  );
  const budget = Math.max(
    TIDYING_BUDGET,
    TIDYING_SHARE * Math.abs(leastCost(taken, need.wh)),
  );
  const amounts: number[] = [];
  let path =
    bestPath(origin, steps, { lossToBeat: cheapest.loss, budget, oddWh }) ??
    cheapest;
  for (; path.before; path = path.before) amounts.push(path.wh);
  return amounts.reverse();
}
