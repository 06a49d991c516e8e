import type { TariffTerms } from '@noonwatt/core/contract';
import {
  addMonths,
  DAY,
  floorTo,
  localDateAt,
  startOfYear,
} from '@noonwatt/core/time';
import { DayAheadPrices } from '@noonwatt/server/prices/day-ahead-prices';
import {
  MARKET,
  publishedUntil,
  simulateMarket,
} from '../../simulator/market.ts';
import type { DemoSiteKey } from '../sample-data.ts';
import type { Demo } from '../demo.ts';
import { DYNAMIC_TARIFF, FIXED_TARIFF, NIGHT_TARIFF } from '../tariffs.ts';

/** A little more than the two years of history that the sites start with. */
const FIRST_PRICES_MS = 740 * DAY;

const END_OF_PRICES = `
  SELECT max(start) + interval '15 minutes' AS "end"
  FROM day_ahead_prices WHERE zone = $1`;

export async function seedTariffs(demo: Demo): Promise<void> {
  const today = localDateAt(demo.server.clock.now(), 'UTC');
  const lastYear = startOfYear(addMonths(today, -12));
  const tariffs: Record<DemoSiteKey, TariffTerms[]> = {
    home: [FIXED_TARIFF, { ...DYNAMIC_TARIFF, validFrom: lastYear }],
    // It shows how the app asks for one.
    flat: [],
    works: [{ ...DYNAMIC_TARIFF, importSurcharge: 0.085, standingCharge: 6.5 }],
    shop: [NIGHT_TARIFF],
  };
  for (const { key, owner, siteId } of demo.newSites) {
    for (const body of tariffs[key])
      await owner.api.addTariff({ siteId, body });
  }
  if (demo.replayed?.isNew) {
    const { owner, siteId } = demo.replayed;
    for (const body of tariffs.home)
      await owner.api.addTariff({ siteId, body });
  }
}

/** Stands in for the operator's daily import: stores what is not there yet. */
export async function publishPrices({
  server,
}: Pick<Demo, 'server'>): Promise<void> {
  const now = server.clock.now();
  const { zone, currency } = MARKET;
  const [stored] = await server.sql<{ end: Date | null }>(END_OF_PRICES, [
    zone,
  ]);
  const prices = simulateMarket({
    start: stored?.end?.valueOf() ?? floorTo(now - FIRST_PRICES_MS, DAY),
    end: publishedUntil(now),
  });
  if (prices.length === 0) return;
  await server.get(DayAheadPrices).store(zone, { currency, prices });
}
