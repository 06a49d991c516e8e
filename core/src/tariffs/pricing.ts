import { sort } from 'd3-array';
import type { TariffTerms } from '../contract/tariffs.ts';
import type { Column } from '../energy/index.ts';
import {
  type Instant,
  type Interval,
  startOfDay,
  type TimeZone,
} from '../time/index.ts';

/** A zone's day-ahead prices, one a quarter-hour from `start`. */
export interface MarketPrices {
  start: Instant;
  pricePerMwh: Column;
}

interface SiteTariffs {
  timezone: TimeZone;
  tariffs: TariffTerms[];
}

/** All that a site's prices follow from. */
export interface Pricing extends SiteTariffs {
  /** By price zone. */
  markets: Map<string, MarketPrices>;
}

export interface TariffSpan extends Interval {
  tariff: TariffTerms;
}

export function oldestFirst<Terms extends TariffTerms>(
  tariffs: Terms[],
): Terms[] {
  return sort(tariffs, tariff => tariff.validFrom ?? '');
}

/** The tariffs that apply within an interval, each with its part of it. */
export function tariffSpans(
  { tariffs, timezone }: SiteTariffs,
  interval: Interval,
): TariffSpan[] {
  const starts = oldestFirst(tariffs).map(tariff => ({
    tariff,
    at: tariff.validFrom ? startOfDay(tariff.validFrom, timezone) : -Infinity,
  }));
  return starts
    .map(({ tariff, at }, index) => ({
      tariff,
      start: Math.max(interval.start, at),
      end: Math.min(interval.end, starts[index + 1]?.at ?? Infinity),
    }))
    .filter(span => span.start < span.end);
}

export function tariffAt(
  site: SiteTariffs,
  instant: Instant,
): TariffTerms | undefined {
  return tariffSpans(site, { start: instant, end: instant + 1 })[0]?.tariff;
}
