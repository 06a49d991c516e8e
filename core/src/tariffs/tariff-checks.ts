import { extent, mean } from 'd3-array';
import {
  MAX_TARIFFS_PER_SITE,
  tariffErrors,
  type TariffTerms,
  type ZoneToday,
} from '../contract/index.ts';
import { type Column, UNKNOWN } from '../energy/index.ts';
import { dayInterval, type LocalDate, type TimeZone } from '../time/index.ts';
import { pricesBetween, type PriceSeries } from './price-series.ts';

/** In these, no ordinary tariff asks two whole units a kWh. */
const DEAR_CURRENCIES = ['EUR', 'GBP', 'CHF', 'USD', 'CAD', 'AUD', 'NZD'];
const HIGHEST_USUAL_PRICE = 2;
/** A crown is about a tenth of those, and is quoted in øre just as often. */
const CROWNS = ['DKK', 'NOK', 'SEK'];
const HIGHEST_USUAL_PRICE_IN_CROWNS = 15;

/** Refuses a tariff that cannot stand beside the site's others. */
export function checkTariffFits(
  terms: TariffTerms,
  others: TariffTerms[],
): void {
  if (others.length >= MAX_TARIFFS_PER_SITE) throw tariffErrors.tooMany();
  if (others.some(other => other.validFrom === terms.validFrom)) {
    throw tariffErrors.startTaken();
  }
}

/** What a price would be had it been typed in cents, when that looks likely. */
export function priceIfTypedInCents(
  pricePerKwh: number,
  currency: string,
): number | null {
  const size = Math.abs(pricePerKwh);
  const isSuspect =
    (DEAR_CURRENCIES.includes(currency) && size >= HIGHEST_USUAL_PRICE) ||
    (CROWNS.includes(currency) && size >= HIGHEST_USUAL_PRICE_IN_CROWNS);
  // Moving the point in the text leaves no binary dust, as dividing would.
  return isSuspect ? Number(`${pricePerKwh}e-2`) : null;
}

export interface PriceSpread {
  lowest: number;
  mean: number;
  highest: number;
}

export interface TariffPreview {
  prices: PriceSeries;
  buying: PriceSpread;
  selling: PriceSpread;
}

function spreadOf(prices: Column): PriceSpread | null {
  const [lowest, highest] = extent(prices);
  if (lowest === undefined) return null;
  return { lowest, highest, mean: mean(prices) ?? lowest };
}

/** Today's all-in prices under a tariff, whenever it starts. */
export function previewTariff(
  terms: TariffTerms,
  zones: ZoneToday[],
  today: LocalDate,
  timezone: TimeZone,
): TariffPreview | null {
  const markets = new Map(
    zones.map(({ zone, start, pricePerMwh }) => [
      zone,
      {
        start: Date.parse(start),
        pricePerMwh: Float64Array.from(pricePerMwh, price => price ?? UNKNOWN),
      },
    ]),
  );
  const prices = pricesBetween(
    { timezone, markets, tariffs: [{ ...terms, validFrom: null }] },
    dayInterval(today, timezone),
  );
  const buying = spreadOf(prices.importPrice);
  const selling = spreadOf(prices.exportPrice);
  return buying && selling && { prices, buying, selling };
}
