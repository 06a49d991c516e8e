import { type Column, valueAt } from '../../energy/index.ts';
import {
  mostGainWh,
  ONE_WAY_EFFICIENCY,
  selfUseWh,
  type Shift,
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
type Worth = Layer[];

function insert(worth: Worth, wh: number, price: number): void {
  const found = worth.findIndex(layer => layer.price <= price);
  const equal = worth[found];
  if (equal?.price === price) equal.wh += wh;
  else worth.splice(found === -1 ? worth.length : found, 0, { wh, price });
}

function remove(worth: Worth, wh: number, end: 'dearest' | 'cheapest'): void {
  const place = end === 'dearest' ? 0 : -1;
  let leftWh = wh;
  for (let layer = worth.at(place); layer; layer = worth.at(place)) {
    if (layer.wh > leftWh) {
      layer.wh -= leftWh;
      return;
    }
    leftWh -= layer.wh;
    worth.splice(place, 1);
  }
}

/** Turns the worth after a shift into that before it. */
function stepBack(
  worth: Worth,
  storage: Storage,
  shift: Shift,
  surplusW: number,
): void {
  const { importPrice, exportPrice } = shift.stretch;
  const { usableWh } = storage;
  const ownWh = Math.min(usableWh, selfUseWh(storage, shift, surplusW));
  const buyableWh = Math.min(usableWh, mostGainWh(shift) - Math.max(0, ownWh));
  const action = shift.imposed?.action;

  // What can be bought here serves the dearest hours, so stored energy need not.
  if (buyableWh > 0 && (action ? action === 'grid_charge' : shift.isCheap)) {
    insert(worth, buyableWh, importPrice / ONE_WAY_EFFICIENCY);
    remove(worth, buyableWh, 'dearest');
  }
  if (ownWh > 0) {
    // So does surplus, and energy that takes its room only sends it to the grid.
    remove(worth, ownWh, 'dearest');
    insert(worth, ownWh, exportPrice / ONE_WAY_EFFICIENCY);
  } else if (ownWh < 0 && (!action || action === 'auto')) {
    insert(worth, -ownWh, importPrice * ONE_WAY_EFFICIENCY);
    remove(worth, -ownWh, 'cheapest');
  }
}

function priceAt(worth: Worth, levelWh: number): number {
  let topWh = 0;
  for (const { wh, price } of worth) {
    topWh += wh;
    if (topWh > levelWh) return price;
  }
  return 0;
}

/** The level up to which energy is worth more than a price, in the mean. */
function levelWorth(
  price: number,
  worths: Worth[],
  { usableWh }: Storage,
): number {
  const isWorthIt = (share: number): boolean =>
    worths.reduce(
      (total, worth) => total + priceAt(worth, share * usableWh),
      0,
    ) >
    price * worths.length;
  if (!isWorthIt(LEVEL_PRECISION)) return 0;
  let [low, high] = [0, 1];
  while (high - low > LEVEL_PRECISION) {
    const middle = (low + high) / 2;
    if (isWorthIt(middle)) low = middle;
    else high = middle;
  }
  return high * usableWh;
}

/** The levels that are worth having at the end of a shift. */
export interface Levels {
  /** Energy up to here saves more later than it would now. */
  keepWh: number;
  /** Energy up to here saves more later than it costs to buy now. */
  buyWh: number;
}

/** Works back from the horizon through each of the ways that the sun may go. */
export function levelsWorthHaving(
  storage: Storage,
  shifts: Shift[],
  scenarios: Column[],
): Levels[] {
  const courses = scenarios.map(surplusW => ({
    surplusW,
    worth: [{ wh: storage.usableWh, price: 0 }],
  }));
  const worths = courses.map(({ worth }) => worth);
  const levels = [...shifts].reverse().map(shift => {
    const { importPrice, index } = shift.stretch;
    const savedNow = importPrice * ONE_WAY_EFFICIENCY + LEAST_HOLDING_GAIN;
    const paidNow = importPrice / ONE_WAY_EFFICIENCY + LEAST_BUYING_GAIN;
    const keepWh = levelWorth(savedNow, worths, storage);
    const buyWh = shift.isCheap ? levelWorth(paidNow, worths, storage) : 0;
    for (const { surplusW, worth } of courses) {
      stepBack(worth, storage, shift, valueAt(surplusW, index));
    }
    return { keepWh, buyWh };
  });
  return levels.reverse();
}
