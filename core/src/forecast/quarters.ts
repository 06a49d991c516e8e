import { type Column, columnOf, isKnown, valueAt } from '../energy/index.ts';
import { type Instant, QUARTER_HOUR } from '../time/index.ts';

/** A run of quarter-hours. */
export interface Quarters {
  start: Instant;
  length: number;
}

export function quarterStart(
  { start }: { start: Instant },
  index: number,
): Instant {
  return start + index * QUARTER_HOUR;
}

export function quarterIndex(
  { start }: { start: Instant },
  at: Instant,
): number {
  return Math.floor((at - start) / QUARTER_HOUR);
}

/** The known values of quarter-hours that are alike, newest first. */
export function groupAlike(
  past: { start: Instant; values: Column },
  likenessOf: (at: Instant) => number,
): number[][] {
  const groups: number[][] = [];
  for (let index = past.values.length - 1; index >= 0; index--) {
    const value = valueAt(past.values, index);
    if (!isKnown(value)) continue;
    (groups[likenessOf(quarterStart(past, index))] ??= []).push(value);
  }
  return groups;
}

export function meanColumn(columns: Column[], length: number): Column {
  return columnOf(length, index => {
    let sum = 0;
    for (const column of columns) sum += valueAt(column, index);
    return sum / columns.length;
  });
}
