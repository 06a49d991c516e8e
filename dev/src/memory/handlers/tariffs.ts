import { randomUUID } from 'node:crypto';
import {
  type Tariff,
  tariffErrors,
  type tariffRoutes,
} from '@noonwatt/core/contract';
import { UNKNOWN, wholeDaysAround } from '@noonwatt/core/energy';
import {
  checkTariffFits,
  currentPriceOf,
  type MarketPrices,
  oldestFirst,
  outlookAround,
  pricePointsOf,
  priceRangeOf,
  pricesWithCheapTime,
  type Pricing,
  zoneTodayOf,
} from '@noonwatt/core/tariffs';
import {
  dayInterval,
  type Instant,
  type Interval,
  localDateAt,
} from '@noonwatt/core/time';
import {
  MARKET,
  publishedUntil,
  simulateMarket,
} from '../../simulator/market.ts';
import type { HandlersOf } from '../handler.ts';
import type { MemorySite } from '../memory-site.ts';
import { keptFor } from '../memory-state.ts';

const tariffsOf = keptFor<MemorySite, Map<string, Tariff>>(() => new Map());

function marketOver(interval: Interval, now: Instant): MarketPrices {
  const published = publishedUntil(now);
  const pricePerMwh = Float64Array.from(simulateMarket(interval), quote =>
    quote.start < published ? quote.pricePerMwh : UNKNOWN,
  );
  return { start: interval.start, pricePerMwh };
}

/** A site's tariffs, with the simulated market for the days of an interval. */
export function pricingOf(
  site: MemorySite,
  interval: Interval,
  now: Instant,
): Pricing {
  const { timezone } = site.details;
  const market = marketOver(wholeDaysAround(interval, timezone), now);
  return {
    timezone,
    tariffs: [...tariffsOf(site).values()],
    markets: new Map([[MARKET.zone, market]]),
  };
}

function save(site: MemorySite, tariff: Tariff): Tariff {
  const others = [...tariffsOf(site).values()].filter(
    ({ id }) => id !== tariff.id,
  );
  checkTariffFits(tariff, others);
  tariffsOf(site).set(tariff.id, tariff);
  return tariff;
}

export const tariffHandlers: HandlersOf<typeof tariffRoutes> = {
  listTariffs: ({ site }) => oldestFirst([...tariffsOf(site).values()]),

  addTariff: ({ site, siteId, body }) =>
    save(site, { id: randomUUID(), siteId, ...body }),

  replaceTariff({ site, siteId, tariffId, body }) {
    if (!tariffsOf(site).has(tariffId)) throw tariffErrors.notFound();
    return save(site, { id: tariffId, siteId, ...body });
  },

  deleteTariff({ site, tariffId }) {
    if (!tariffsOf(site).delete(tariffId)) throw tariffErrors.notFound();
  },

  listPriceZones({ site: { details }, now }) {
    const today = dayInterval(
      localDateAt(now, details.timezone),
      details.timezone,
    );
    return [zoneTodayOf(MARKET, marketOver(today, now))];
  },

  listPricePoints({ site, query, now }) {
    const range = priceRangeOf(query, site.details.timezone);
    const prices = pricesWithCheapTime(pricingOf(site, range, now), range);
    return pricePointsOf(site.details, prices);
  },

  getCurrentPrice({ site, now }) {
    const outlook = outlookAround(now, site.details.timezone);
    return currentPriceOf(pricingOf(site, outlook, now), now);
  },
};
