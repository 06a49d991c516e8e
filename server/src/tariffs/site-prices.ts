import { Injectable } from '@nestjs/common';
import { wholeDaysAround } from '@noonwatt/core/energy';
import {
  type MarketPrices,
  pricesWithCheapTime,
  type PricesWithCheapTime,
  type Pricing,
  tariffSpans,
} from '@noonwatt/core/tariffs';
import type { Interval } from '@noonwatt/core/time';
import { Database } from '../database/database.ts';
import { DayAheadPrices } from '../prices/day-ahead-prices.ts';
import type { SiteEntity } from '../sites/site.entity.ts';
import {
  SITES_IN_ZONE,
  TERMS_OF_SITE,
  type TermsWithRevision,
} from './tariffs.queries.ts';

type PricedSite = Pick<SiteEntity, 'id' | 'timezone'>;

/** A site's prices are worked out on each request, so no cost is ever stale. */
@Injectable()
export class SitePrices {
  constructor(
    private readonly db: Database,
    private readonly dayAhead: DayAheadPrices,
  ) {}

  async between(
    site: PricedSite,
    interval: Interval,
  ): Promise<PricesWithCheapTime> {
    const days = wholeDaysAround(interval, site.timezone);
    return pricesWithCheapTime(await this.pricing(site, days), interval);
  }

  /** The site's tariffs, with the market prices that they need in an interval. */
  async pricing(site: PricedSite, interval: Interval): Promise<Pricing> {
    const rows = await this.db.query<TermsWithRevision>(TERMS_OF_SITE, [
      site.id,
    ]);
    const revisions = new Map(rows.map(row => [row.terms, row.revision]));
    const pricing = {
      timezone: site.timezone,
      tariffs: rows.map(row => row.terms),
      markets: new Map<string, MarketPrices>(),
    };
    for (const { tariff } of tariffSpans(pricing, interval)) {
      const revision = revisions.get(tariff);
      if (tariff.kind !== 'dynamic' || !revision) continue;
      if (pricing.markets.has(tariff.zone)) continue;
      const { zone } = tariff;
      const market = await this.dayAhead.between({ zone, revision }, interval);
      pricing.markets.set(zone, market);
    }
    return pricing;
  }

  async sitesInZone(zone: string): Promise<string[]> {
    const rows = await this.db.query<{ siteId: string }>(SITES_IN_ZONE, [zone]);
    return rows.map(row => row.siteId);
  }
}
