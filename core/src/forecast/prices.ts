import { mean, range } from 'd3-array';
import {
  type Column,
  columnOf,
  isKnown,
  UNKNOWN,
  valueAt,
} from '../energy/index.ts';
import { type Instant, quarterOfDay, wallClockReader } from '../time/index.ts';
import {
  groupAlike,
  quarterIndex,
  type Quarters,
  quarterStart,
} from './quarters.ts';
import type { ForecastInput, PriceForecast } from './types.ts';

export const RECENT_PRICE_DAYS = 7;
/** Rounding keeps the mean of equal prices equal to them. */
const PRICE_STEPS_A_UNIT = 1e8;

const rounded = (price: number): number =>
  Math.round(price * PRICE_STEPS_A_UNIT) / PRICE_STEPS_A_UNIT;

/** A price that is not published yet is the recent mean at its time of day. */
export function forecastPrices(
  { site, prices }: Pick<ForecastInput, 'site' | 'prices'>,
  ahead: Quarters,
): PriceForecast {
  const offset = quarterIndex(prices, ahead.start);
  const wallClockAt = wallClockReader(site.timezone);
  const likenessOf = (at: Instant): number => quarterOfDay(wallClockAt(at));

  const completed = (values: Column): Column => {
    const recent = groupAlike({ start: prices.start, values }, likenessOf);
    const overall = mean(values) ?? UNKNOWN;
    return columnOf(ahead.length, index => {
      const published = valueAt(values, offset + index);
      if (isKnown(published)) return published;
      const alike = recent[likenessOf(quarterStart(ahead, index))] ?? [];
      return rounded(mean(alike.slice(0, RECENT_PRICE_DAYS)) ?? overall);
    });
  };

  const importPrice = completed(prices.importPrice);
  const indexes = range(ahead.length);
  return {
    ...ahead,
    importPrice,
    exportPrice: completed(prices.exportPrice),
    isCheap: indexes.map(index => prices.isCheap[offset + index] ?? false),
    isEstimate: indexes.map(
      index =>
        isKnown(valueAt(importPrice, index)) &&
        !isKnown(valueAt(prices.importPrice, offset + index)),
    ),
  };
}
