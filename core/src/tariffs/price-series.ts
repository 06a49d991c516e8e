import type { TariffTerms } from '../contract/tariffs.ts';
import {
  type Column,
  UNKNOWN,
  unknownColumn,
  valueAt,
} from '../energy/index.ts';
import {
  ceilTo,
  floorTo,
  type Instant,
  type Interval,
  QUARTER_HOUR,
  wallClockReader,
} from '../time/index.ts';
import { bandFinder } from './bands.ts';
import { type Pricing, tariffSpans } from './pricing.ts';

const KWH_PER_MWH = 1000;

/**
 * A site's all-in prices a kWh, one a quarter-hour from `start`. A price is
 * unknown where no tariff applies or the market has not published it.
 */
export interface PriceSeries {
  start: Instant;
  length: number;
  importPrice: Column;
  exportPrice: Column;
}

type Quote = (at: Instant) => { importPrice: number; exportPrice: number };

function quoteOf(tariff: TariffTerms, pricing: Pricing): Quote {
  switch (tariff.kind) {
    case 'fixed':
      return () => tariff;
    case 'time_of_use': {
      const bandAt = bandFinder(tariff.bands);
      const wallClockAt = wallClockReader(pricing.timezone);
      return at => {
        const band = bandAt(wallClockAt(at));
        return {
          importPrice: band?.importPrice ?? tariff.importPrice,
          exportPrice: band?.exportPrice ?? tariff.exportPrice,
        };
      };
    }
    case 'dynamic': {
      const market = pricing.markets.get(tariff.zone);
      return at => {
        const perMwh = market
          ? valueAt(market.pricePerMwh, (at - market.start) / QUARTER_HOUR)
          : UNKNOWN;
        const perKwh = perMwh / KWH_PER_MWH;
        return {
          importPrice: perKwh * tariff.importFactor + tariff.importSurcharge,
          exportPrice: perKwh * tariff.exportFactor + tariff.exportSurcharge,
        };
      };
    }
  }
}

/** The prices of every quarter-hour that an interval touches. */
export function pricesBetween(
  pricing: Pricing,
  interval: Interval,
): PriceSeries {
  const start = floorTo(interval.start, QUARTER_HOUR);
  const end = ceilTo(interval.end, QUARTER_HOUR);
  const length = (end - start) / QUARTER_HOUR;
  const importPrice = unknownColumn(length);
  const exportPrice = unknownColumn(length);
  for (const span of tariffSpans(pricing, { start, end })) {
    const quoteAt = quoteOf(span.tariff, pricing);
    for (let at = span.start; at < span.end; at += QUARTER_HOUR) {
      const index = (at - start) / QUARTER_HOUR;
      const quote = quoteAt(at);
      importPrice[index] = quote.importPrice;
      exportPrice[index] = quote.exportPrice;
    }
  }
  return { start, length, importPrice, exportPrice };
}
