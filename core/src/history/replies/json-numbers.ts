import { type Column, isKnown, valueAt } from '../../energy/index.ts';

/** Fine enough that a week of minutes still adds up; it hides binary noise. */
const MILLIONTHS = 1e6;

export function rounded(value: number): number {
  // Adding 0 turns a negative zero into a plain one.
  return Math.round(value * MILLIONTHS) / MILLIONTHS + 0;
}

/** A value as replies and exports carry it. */
export function toFigure(value: number): number | null {
  return isKnown(value) ? rounded(value) : null;
}

export function toFigures(column: Column): (number | null)[] {
  return arrayOf(column.length, index => toFigure(valueAt(column, index)));
}

/** Several times as fast as `Array.from`, which matters in a long reply. */
export function arrayOf<Item>(
  length: number,
  itemAt: (index: number) => Item,
): Item[] {
  const items: Item[] = [];
  for (let index = 0; index < length; index++) items.push(itemAt(index));
  return items;
}
