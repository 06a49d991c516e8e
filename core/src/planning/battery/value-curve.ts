import { type Column, valueAt } from '../../energy/index.ts';
import {
  mostGainWh,
  ONE_WAY_EFFICIENCY,
  selfUseWh,
  type BatteryStep,
  type Storage,
} from './storage.ts';

/** A kWh must gain this much to be bought: for wear, and for wrong forecasts. */
const LEAST_BUYING_GAIN = 0.01;
const LEAST_HOLDING_GAIN = 0.003;
/** How finely a level is found, as a share of the battery. */
const LEVEL_PRECISION = 0.01;

interface Layer {
  wh: number;
  price: number;
}

/**
 * What stored energy will save later, in layers from the reserve up to full. The
 * lowest is worth most, since the dearest hours are served first.
 */
type ValueCurve = Layer[];

function insert(curve: ValueCurve, wh: number, price: number): void {
  const found = curve.findIndex(layer => layer.price <= price);
  const equal = curve[found];
  if (equal?.price === price) equal.wh += wh;
  else curve.splice(found === -1 ? curve.length : found, 0, { wh, price });
}

function remove(
  curve: ValueCurve,
  wh: number,
  end: 'dearest' | 'cheapest',
): void {
  const place = end === 'dearest' ? 0 : -1;
  let leftWh = wh;
  for (let layer = curve.at(place); layer; layer = curve.at(place)) {
    if (layer.wh > leftWh) {
      layer.wh -= leftWh;
      return;
    }
    leftWh -= layer.wh;
    curve.splice(place, 1);
  }
}

/** Turns the curve after a step into that before it. */
function stepBack(
  curve: ValueCurve,
  storage: Storage,
  step: BatteryStep,
  surplusW: number,
): void {
  const { importPrice, exportPrice } = step.time;
  const { usableWh } = storage;
  const ownWh = Math.min(usableWh, selfUseWh(storage, step, surplusW));
  const buyableWh = Math.min(usableWh, mostGainWh(step) - Math.max(0, ownWh));
  const action = step.imposed?.action;

  // What can be bought here serves the dearest hours, so stored energy need not.
  if (buyableWh > 0 && (action ? action === 'grid_charge' : step.isCheap)) {
    insert(curve, buyableWh, importPrice / ONE_WAY_EFFICIENCY);
    remove(curve, buyableWh, 'dearest');
  }
  if (ownWh > 0) {
    // So does surplus, and energy that takes its room only sends it to the grid.
    remove(curve, ownWh, 'dearest');
    insert(curve, ownWh, exportPrice / ONE_WAY_EFFICIENCY);
  } else if (ownWh < 0 && (!action || action === 'auto')) {
    insert(curve, -ownWh, importPrice * ONE_WAY_EFFICIENCY);
    remove(curve, -ownWh, 'cheapest');
  }
}

function priceAt(curve: ValueCurve, levelWh: number): number {
  let topWh = 0;
  for (const { wh, price } of curve) {
    topWh += wh;
    if (topWh > levelWh) return price;
  }
  return 0;
}

/** The level up to which energy is worth more than a price, in the mean. */
function levelWorth(
  price: number,
  curves: ValueCurve[],
  { usableWh }: Storage,
): number {
  const isWorthIt = (share: number): boolean =>
    curves.reduce(
      (total, curve) => total + priceAt(curve, share * usableWh),
      0,
    ) >
    price * curves.length;
  if (!isWorthIt(LEVEL_PRECISION)) return 0;
  let [low, high] = [0, 1];
  while (high - low > LEVEL_PRECISION) {
    const middle = (low + high) / 2;
    if (isWorthIt(middle)) low = middle;
    else high = middle;
  }
  return high * usableWh;
}

/** The levels that are worth having at the end of a step. */
export interface Levels {
  /** Energy up to here saves more later than it would now. */
  keepWh: number;
  /** Energy up to here saves more later than it costs to buy now. */
  buyWh: number;
}

/** Works back from the horizon through each of the ways that the sun may go. */
export function levelsWorthHaving(
  storage: Storage,
  steps: BatteryStep[],
  scenarios: Column[],
): Levels[] {
  const outcomes = scenarios.map(surplusW => ({
    surplusW,
    curve: [{ wh: storage.usableWh, price: 0 }],
  }));
  const curves = outcomes.map(({ curve }) => curve);
  const levels = [...steps].reverse().map(step => {
    const { importPrice, index } = step.time;
    const savedNow = importPrice * ONE_WAY_EFFICIENCY + LEAST_HOLDING_GAIN;
    const paidNow = importPrice / ONE_WAY_EFFICIENCY + LEAST_BUYING_GAIN;
    const keepWh = levelWorth(savedNow, curves, storage);
    const buyWh = step.isCheap ? levelWorth(paidNow, curves, storage) : 0;
    for (const { surplusW, curve } of outcomes) {
      stepBack(curve, storage, step, valueAt(surplusW, index));
    }
    return { keepWh, buyWh };
  });
  return levels.reverse();
}
