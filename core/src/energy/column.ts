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
  return column[index] ?? UNKNOWN;
}

export function knownOrNull(value: number): number | null {
  return isKnown(value) ? value : null;
}
