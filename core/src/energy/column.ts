/**
 * One value an interval. An unknown value is NaN, so that it spoils whatever is
 * computed from it and can never pass for zero. The API carries it as `null`.
 */
export type Column = Float64Array;

export const UNKNOWN = NaN;

export function isKnown(value: number): boolean {
  return !Number.isNaN(value);
}

export function unknownColumn(length: number): Column {
  return new Float64Array(length).fill(UNKNOWN);
}

/** Outside the column nothing is known. */
export function valueAt(column: Column, index: number): number {
  // One read past an end would put every caller's loop on the engine's slow path.
  return index >= 0 && index < column.length ? (column[index] ?? NaN) : NaN;
}

export function knownOrNull(value: number): number | null {
  return isKnown(value) ? value : null;
}

export function knownOr(value: number, fallback: number): number {
  return isKnown(value) ? value : fallback;
}

/** Adds what is known; the sum is unknown only when both are. */
export function addKnown(a: number, b: number): number {
  if (!isKnown(a)) return b;
  return isKnown(b) ? a + b : a;
}

export function addColumns(a: Column, b: Column): Column {
  return a.map((value, index) => addKnown(value, valueAt(b, index)));
}

/** Adds what is known from `from` up to `to`; unknown when nothing is. */
export function sumKnown(column: Column, from = 0, to = column.length): number {
  let sum = 0;
  let isAnyKnown = false;
  for (let index = from; index < to; index++) {
    const value = valueAt(column, index);
    if (!isKnown(value)) continue;
    sum += value;
    isAnyKnown = true;
  }
  return isAnyKnown ? sum : UNKNOWN;
}

export function columnOf(
  length: number,
  valueOf: (index: number) => number,
): Column {
  const column = new Float64Array(length);
  for (let index = 0; index < length; index++) column[index] = valueOf(index);
  return column;
}

/** An object with a value for each of the names. */
export function byName<Name extends string, Value>(
  names: readonly Name[],
  valueOf: (name: Name) => Value,
): Record<Name, Value> {
  // The loop below gives every name its value.
  const values = {} as Record<Name, Value>;
  for (const name of names) values[name] = valueOf(name);
  return values;
}
