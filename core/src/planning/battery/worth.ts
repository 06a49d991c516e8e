import { type Column, valueAt } from '../../energy/index.ts';
import {
  mostGainWh,
  ONE_WAY_EFFICIENCY,
  selfUseWh,
  type Shift,
  type Storage,
} from './storage.ts';

const LEVELS = 32;
/** A kWh must gain this much to be bought: for wear, and for wrong forecasts. */
const LEAST_BUYING_GAIN = 0.01;
const LEAST_HOLDING_GAIN = 0.003;

/**
 * What a stored kWh will save later, for each of equal slices of the battery from
 * the reserve up. It falls as the battery fills: the dearest hours come first.
 */
export type Worth = Column;

function costToStore({ stretch }: Shift): number {
  return stretch.importPrice / ONE_WAY_EFFICIENCY + LEAST_BUYING_GAIN;
}

/** Reads between slices. Past either end, a kWh is worth `beyond`. */
function worthAt(worth: Worth, level: number, beyond: number): number {
  const below = Math.floor(level);
  const lower = below >= 0 && below < LEVELS ? valueAt(worth, below) : beyond;
  const upper =
    below >= -1 && below < LEVELS - 1 ? valueAt(worth, below + 1) : beyond;
  return lower + (upper - lower) * (level - below);
}

// Each of these turns the worth after a stretch into that before it, in place.

/** Stored energy is lifted by what comes in, or pushes that out at `price`. */
function beforeFilling(worth: Worth, slices: number, price: number): void {
  for (let level = 0; level < LEVELS; level++) {
    worth[level] = worthAt(worth, level + slices, price);
  }
}

/** Nothing is worth more than it can be bought for, as far as buying reaches. */
function beforeBuying(worth: Worth, slices: number, price: number): void {
  for (
    let level = 0;
    level < LEVELS && valueAt(worth, level) > price;
    level++
  ) {
    worth[level] = Math.max(price, worthAt(worth, level + slices, price));
  }
}

/** What is worth least goes to the load, and saves `price`. */
function beforeGiving(worth: Worth, slices: number, price: number): void {
  for (
    let level = LEVELS - 1;
    level >= 0 && valueAt(worth, level) < price;
    level--
  ) {
    worth[level] = Math.min(price, worthAt(worth, level - slices, price));
  }
}

function stepBack(
  worth: Worth,
  storage: Storage,
  shift: Shift,
  surplusW: number,
): void {
  const { importPrice, exportPrice } = shift.stretch;
  const sliceWh = storage.usableWh / LEVELS;
  const own = selfUseWh(storage, shift, surplusW) / sliceWh;
  const buyable = Math.max(0, mostGainWh(shift) / sliceWh - Math.max(0, own));
  const action = shift.imposed?.action;

  if (action === 'grid_charge')
    beforeFilling(worth, buyable, costToStore(shift));
  else if (!action && shift.isCheap)
    beforeBuying(worth, buyable, costToStore(shift));

  if (own > 0) beforeFilling(worth, own, exportPrice / ONE_WAY_EFFICIENCY);
  else if (!action || action === 'auto') {
    beforeGiving(worth, -own, importPrice * ONE_WAY_EFFICIENCY);
  }
}

/** The levels that are worth having at the end of a shift. */
export interface Levels {
  /** Energy up to here saves more later than it would now. */
  keepWh: number;
  /** Energy up to here saves more later than it costs to buy now. */
  buyWh: number;
}

/** How much of the battery is worth more than a price, in the mean of the scenarios. */
function shareWorthMore(worths: Worth[], price: number): number {
  for (let level = 0; level < LEVELS; level++) {
    let sum = 0;
    for (const worth of worths) sum += valueAt(worth, level);
    if (sum <= price * worths.length) return level / LEVELS;
  }
  return 1;
}

/** Works back from the horizon through each of the ways that the sun may go. */
export function levelsWorthHaving(
  storage: Storage,
  shifts: Shift[],
  scenarios: Column[],
): Levels[] {
  if (storage.usableWh === 0) return [];
  const courses = scenarios.map(surplusW => ({
    surplusW,
    worth: new Float64Array(LEVELS),
  }));
  const worths = courses.map(({ worth }) => worth);
  const levels = [...shifts].reverse().map(shift => {
    const { importPrice, index } = shift.stretch;
    const savedNow = importPrice * ONE_WAY_EFFICIENCY + LEAST_HOLDING_GAIN;
    const keepWh = storage.usableWh * shareWorthMore(worths, savedNow);
    const buyWh = shift.isCheap
      ? storage.usableWh * shareWorthMore(worths, costToStore(shift))
      : 0;
    for (const { surplusW, worth } of courses) {
      stepBack(worth, storage, shift, valueAt(surplusW, index));
    }
    return { keepWh, buyWh };
  });
  return levels.reverse();
}
