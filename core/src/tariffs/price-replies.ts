import { groups, mean, range } from 'd3-array';
import {
  type CurrentPrice,
  MAX_PRICE_POINT_DAYS,
  type PricePoint,
  tariffErrors,
  type ZoneToday,
} from '../contract/index.ts';
import {
  isKnown,
  knownOrNull,
  UNKNOWN,
  valueAt,
  wholeDaysAround,
} from '../energy/index.ts';
import {
  DAY,
  HOUR,
  type Instant,
  type Interval,
  QUARTER_HOUR,
  resolveRange,
  type TimeZone,
  toIso,
  wallClockReader,
} from '../time/index.ts';
import {
  nextCheapWindow,
  pricesWithCheapTime,
  type PricesWithCheapTime,
} from './cheap-time.ts';
import { type MarketPrices, type Pricing, tariffAt } from './pricing.ts';

/**
 * The days that `currentPriceOf` reads: from yesterday, when a running window
 * may have begun, to a week ahead, which holds every band of a tariff.
 */
export function outlookAround(now: Instant, zone: TimeZone): Interval {
  return wholeDaysAround({ start: now - DAY, end: now + 7 * DAY }, zone);
}

export function currentPriceOf(pricing: Pricing, now: Instant): CurrentPrice {
  const outlook = outlookAround(now, pricing.timezone);
  const prices = pricesWithCheapTime(pricing, outlook);
  const present = Math.floor((now - prices.start) / QUARTER_HOUR);
  const window = nextCheapWindow(prices, now);
  return {
    serverTime: toIso(now),
    tariffKind: tariffAt(pricing, now)?.kind ?? null,
    importPrice: knownOrNull(valueAt(prices.importPrice, present)),
    exportPrice: knownOrNull(valueAt(prices.exportPrice, present)),
    cheapWindow: window && {
      start: toIso(window.start),
      end: toIso(window.end),
      importPrice: window.importPrice,
    },
  };
}

/** Reads the range of a request for price points, or refuses it. */
export function priceRangeOf(
  query: { from: string; to: string },
  zone: TimeZone,
): Interval {
  const { start, end } = resolveRange(query, zone);
  if (end <= start || Math.round((end - start) / DAY) > MAX_PRICE_POINT_DAYS) {
    throw tariffErrors.badPriceRange();
  }
  return { start, end };
}

/** Groups priced quarter-hours by the hours of the site's clock. */
export function pricePointsOf(
  site: { id: string; timezone: TimeZone; currency: string },
  prices: PricesWithCheapTime,
): PricePoint[] {
  const wallClockAt = wallClockReader(site.timezone);
  const quarters = range(prices.length)
    .map(index => ({
      start: prices.start + index * QUARTER_HOUR,
      importPrice: valueAt(prices.importPrice, index),
      exportPrice: valueAt(prices.exportPrice, index),
      isCheap: prices.isCheap[index] ?? false,
    }))
    .filter(quarter => isKnown(quarter.importPrice));
  return groups(
    quarters,
    ({ start }) => start - (wallClockAt(start) % HOUR),
  ).map(([hourStart, inHour]) => ({
    siteId: site.id,
    hourStart: toIso(hourStart),
    importPrice: mean(inHour, quarter => quarter.importPrice) ?? UNKNOWN,
    exportPrice: mean(inHour, quarter => quarter.exportPrice) ?? UNKNOWN,
    currency: site.currency,
    quarters: inHour.map(each => ({ ...each, start: toIso(each.start) })),
  }));
}

export function zoneTodayOf(
  { zone, currency }: Pick<ZoneToday, 'zone' | 'currency'>,
  today: MarketPrices,
): ZoneToday {
  const pricePerMwh = Array.from(today.pricePerMwh, knownOrNull);
  return { zone, currency, start: toIso(today.start), pricePerMwh };
}
