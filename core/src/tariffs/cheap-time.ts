import { mean } from 'd3-array';
import type { TariffTerms } from '../contract/tariffs.ts';
import {
  type Column,
  isKnown,
  localDaysOf,
  UNKNOWN,
  valueAt,
  wholeDaysAround,
} from '../energy/index.ts';
import {
  HOUR,
  type Instant,
  type Interval,
  QUARTER_HOUR,
  type TimeZone,
} from '../time/index.ts';
import { pricesBetween, type PriceSeries } from './price-series.ts';
import { type Pricing, tariffAt } from './pricing.ts';

/** The cheapest fifth of a day, rounded up to five hours. */
const CHEAP_QUARTERS_PER_DAY = (5 * HOUR) / QUARTER_HOUR;

export interface PricesWithCheapTime extends PriceSeries {
  isCheap: boolean[];
}

interface CheapWindow extends Interval {
  /** The mean over the window. */
  importPrice: number;
}

/** A weekend that is off-peak throughout is cheap, though it has one price. */
function isOffPeak(price: number, tariff: TariffTerms | undefined): boolean {
  if (tariff?.kind !== 'time_of_use') return false;
  const rates = [tariff, ...tariff.bands].map(rate => rate.importPrice);
  return price === Math.min(...rates) && price < Math.max(...rates);
}

function cheapTestFor(
  dayPrices: Column,
  day: Interval,
  tariffOfDay: () => TariffTerms | undefined,
): (price: number) => boolean {
  const sorted = dayPrices.filter(isKnown).sort();
  // Unpublished quarter-hours may yet prove the cheapest, so they hold places.
  const unpublished = (day.end - day.start) / QUARTER_HOUR - sorted.length;
  const places = CHEAP_QUARTERS_PER_DAY - unpublished;
  const lowest = valueAt(sorted, 0);
  const isFlat = lowest === valueAt(sorted, sorted.length - 1);
  if (places <= 0 || (isFlat && !isOffPeak(lowest, tariffOfDay()))) {
    return () => false;
  }
  const firstLeftOut = valueAt(sorted, places);
  return price => price === lowest || price < firstLeftOut;
}

/**
 * Which quarter-hours are cheap: those whose price fits wholly inside the five
 * cheapest hours of its local day, and always the day's lowest. The series
 * should hold whole days, since what it lacks of one counts as unpublished.
 */
export function cheapQuarters(
  prices: PriceSeries,
  timezone: TimeZone,
  tariffs: TariffTerms[] = [],
): boolean[] {
  const { start, length, importPrice } = prices;
  const end = start + length * QUARTER_HOUR;
  const days = wholeDaysAround({ start, end }, timezone);
  return localDaysOf(days, timezone).flatMap(day => {
    const dayPrices = importPrice.subarray(
      Math.max(0, (day.start - start) / QUARTER_HOUR),
      (day.end - start) / QUARTER_HOUR,
    );
    const isCheap = cheapTestFor(dayPrices, day, () =>
      tariffAt({ tariffs, timezone }, day.start),
    );
    return Array.from(dayPrices, isCheap);
  });
}

/**
 * `pricesBetween` with its cheap time. That is judged on whole days, so the
 * markets must cover `wholeDaysAround` the interval.
 */
export function pricesWithCheapTime(
  pricing: Pricing,
  interval: Interval,
): PricesWithCheapTime {
  const { timezone, tariffs } = pricing;
  const days = pricesBetween(pricing, wholeDaysAround(interval, timezone));
  const from = Math.floor((interval.start - days.start) / QUARTER_HOUR);
  const to = Math.ceil((interval.end - days.start) / QUARTER_HOUR);
  return {
    start: days.start + from * QUARTER_HOUR,
    length: to - from,
    importPrice: days.importPrice.subarray(from, to),
    exportPrice: days.exportPrice.subarray(from, to),
    isCheap: cheapQuarters(days, timezone, tariffs).slice(from, to),
  };
}

/** The unbroken cheap time that is running at `now`, or else the next. */
export function nextCheapWindow(
  { start, length, importPrice, isCheap }: PricesWithCheapTime,
  now: Instant,
): CheapWindow | null {
  const present = Math.max(0, Math.floor((now - start) / QUARTER_HOUR));
  const inside = isCheap.indexOf(true, present);
  if (inside === -1) return null;
  const from = isCheap.lastIndexOf(false, inside) + 1;
  const firstDear = isCheap.indexOf(false, inside);
  const to = firstDear === -1 ? length : firstDear;
  return {
    start: start + from * QUARTER_HOUR,
    end: start + to * QUARTER_HOUR,
    importPrice: mean(importPrice.subarray(from, to)) ?? UNKNOWN,
  };
}
