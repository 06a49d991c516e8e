export type Side = 'period' | 'base';

/** One value for the period in question, and one for what it is held against. */
export type Both<Value> = Record<Side, Value>;

/** In reading order: from the base to the period. */
export const SIDES = ['base', 'period'] as const;
export const OTHER_SIDE: Both<Side> = { period: 'base', base: 'period' };

export function forBoth<Value>(valueOf: (side: Side) => Value): Both<Value> {
  return { period: valueOf('period'), base: valueOf('base') };
}

export function swapped<Value>(both: Both<Value>): Both<Value> {
  return { period: both.base, base: both.period };
}

export function differenceOf(both: Both<number>): number;
export function differenceOf(both: Both<number | null>): number | null;
export function differenceOf({
  period,
  base,
}: Both<number | null>): number | null {
  return period === null || base === null ? null : period - base;
}

/** Below this, a base is zero but for the rounding of its sum. */
const LEAST_BASE = 1e-9;

/** Against a base of zero or below, a percentage would mean nothing. */
export function percentChange({ period, base }: Both<number>): number | null {
  return base > LEAST_BASE ? (100 * (period - base)) / base : null;
}
