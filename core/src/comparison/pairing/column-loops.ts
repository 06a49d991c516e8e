import type { Column } from '../../energy/index.ts';
import { NO_PARTNER } from './alignment.ts';

// Two years go through these loops over a hundred times. They index columns
// directly, which is several times faster than `valueAt`, and copy a column only
// when they change it.

export function keepBetween(
  column: Column,
  levels: Column,
  atLeast: number,
  atMost: number,
): Column {
  let kept = column;
  for (let index = 0; index < column.length; index++) {
    // An unknown level lies between no limits.
    const level = levels[index] ?? NaN;
    const stays = level >= atLeast && level <= atMost;
    if (stays || Number.isNaN(column[index])) continue;
    if (kept === column) kept = column.slice();
    kept[index] = NaN;
  }
  return kept;
}

export function keepPartnered(
  column: Column,
  other: Column,
  partners: Int32Array,
  keepsUnpaired: boolean,
): Column {
  let kept = column;
  for (let index = 0; index < column.length; index++) {
    const partner = partners[index] ?? NO_PARTNER;
    const stays = partner < 0 ? keepsUnpaired : !Number.isNaN(other[partner]);
    if (stays || Number.isNaN(column[index])) continue;
    if (kept === column) kept = column.slice();
    kept[index] = NaN;
  }
  return kept;
}

export interface Tally {
  /** Unknown when no value is known. */
  sum: number;
  count: number;
}

/** Adds up and counts the known values from `from` up to `to`. */
export function tally(column: Column, from = 0, to = column.length): Tally {
  let sum = 0;
  let count = 0;
  for (let index = from; index < to; index++) {
    const value = column[index] ?? NaN;
    if (Number.isNaN(value)) continue;
    sum += value;
    count++;
  }
  return { sum: count > 0 ? sum : NaN, count };
}

export function countKnown(column: Column): number {
  return tally(column).count;
}
