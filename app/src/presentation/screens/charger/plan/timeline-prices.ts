import type { PlanTimeline } from '@noonwatt/core/contract';
import { extent } from 'd3-array';

export function hasPrices({ importPrice }: PlanTimeline): boolean {
  return importPrice.some(price => price !== null);
}

/** Only then may a sentence call one time cheaper than another. */
export function pricesVary({ importPrice }: PlanTimeline): boolean {
  const [lowest, highest] = extent(importPrice, price => price);
  return lowest !== highest;
}
