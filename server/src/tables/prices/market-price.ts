import type { Interval } from '@noonwatt/core/time';

/** Above any market's cap, in the currencies with the smallest units too. */
export const MAX_PRICE_PER_MWH = 1e7;

export interface MarketPrice extends Interval {
  pricePerMwh: number;
}

export interface PriceFile {
  /** What the file was taken for. */
  layout: string;
  /** Null unless the file names one. */
  currency: string | null;
  /** Ascending, on quarter-hours, at most an hour each, and never overlapping. */
  prices: MarketPrice[];
}
