import { sum } from 'd3-array';
import type { ChangePart, Comparison, Measure } from '../../contract/index.ts';
import { type Both, differenceOf, forBoth, SIDES } from '../sides.ts';
import { roundParts, roundTo } from './rounding.ts';

// Figures as the screen gives them, so that every part of it shows the same.

/** Less than this shows as no energy at all. */
export const LEAST_SHOWN_WH = 5;
const SIGNIFICANT_DIGITS = 3;
/** A figure that stands on this much more or less time gets a note of its own. */
const NOTABLE_DEVIATION = 0.02;

export interface ShownChange extends Both<number | null> {
  difference: number | null;
  percent: number | null;
}

interface ShownParts {
  parts: ChangePart[];
  totalWh: number;
}

/** How many decimals a currency is written with: two, but none for the yen. */
export function decimalsOf(currency: string): number {
  const one = new Intl.NumberFormat('en', { style: 'currency', currency });
  return /1\.(0+)/.exec(one.format(1))?.[1]?.length ?? 0;
}

/** Rounds energies to one unit, so that on screen they add up to their total. */
export function roundedAlike(partsWh: number[]): number[] {
  const totalWh = sum(partsWh);
  const largest = Math.max(...[totalWh, ...partsWh].map(Math.abs));
  // Energy shows in kWh with three digits, and with no more than two decimals.
  const digits = String(Math.round(largest)).length;
  const decimals = Math.max(-3, Math.min(-1, SIGNIFICANT_DIGITS - digits));
  return roundParts(partsWh, totalWh, decimals);
}

export function shownParts({ parts }: Comparison): ShownParts {
  const rounded = roundedAlike(parts.map(part => part.wh));
  return {
    parts: parts.map((part, index) => ({ ...part, wh: rounded[index] ?? 0 })),
    totalWh: sum(rounded),
  };
}

/** Whether either period has enough of an energy to show as more than zero. */
export function isNoticeable(totalsWh: Both<number | null>): boolean {
  return SIDES.some(side => Math.abs(totalsWh[side] ?? 0) >= LEAST_SHOWN_WH);
}

export function shownChange(
  comparison: Comparison,
  measure: Measure,
): ShownChange {
  const change = comparison.change[measure];
  const { period, base, percent } = change;
  if (period === null || base === null) {
    return { period, base, percent, difference: null };
  }
  const exact = { period, base };
  if (measure === 'cost') {
    const decimals = decimalsOf(comparison.currency);
    const totals = forBoth(side => roundTo(exact[side], decimals));
    return {
      ...totals,
      percent,
      difference: roundTo(differenceOf(totals), decimals),
    };
  }
  const sumOfParts =
    measure === 'consumption' ? shownParts(comparison).totalWh : 0;
  // Large parts that cancel out can round a small change away altogether.
  return { ...exact, percent, difference: sumOfParts || differenceOf(exact) };
}

/** All that was measured in each period, whether it counts or not. */
export function wholeTotals(
  comparison: Comparison,
  measure: Measure,
): Both<number | null> {
  const field = measure === 'cost' ? measure : (`${measure}Wh` as const);
  return forBoth(side => comparison[side][field]);
}

/** The share of time that counts for a measure, if it is not the answer's. */
export function ownShareOf(
  { basis, change }: Comparison,
  measure: Measure,
): number | null {
  const share = change[measure].countedShare;
  const usual = basis ? change[basis.flow].countedShare : 0;
  return Math.abs(share - usual) > usual * NOTABLE_DEVIATION ? share : null;
}
