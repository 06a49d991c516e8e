import { Controller, Query } from '@nestjs/common';
import type {
  CurrentPrice,
  PricePoint,
  QueryOf,
  ZoneToday,
} from '@noonwatt/core/contract';
import {
  currentPriceOf,
  outlookAround,
  pricePointsOf,
  priceRangeOf,
  zoneTodayOf,
} from '@noonwatt/core/tariffs';
import { dayInterval, localDateAt } from '@noonwatt/core/time';
import { Clock } from '../clock/clock.ts';
import { CurrentSite, Handles, type MemberSite } from '../http/index.ts';
import { DayAheadPrices } from '../prices/day-ahead-prices.ts';
import { SitePrices } from './site-prices.ts';

@Controller()
export class SitePricesController {
  constructor(
    private readonly prices: SitePrices,
    private readonly dayAhead: DayAheadPrices,
    private readonly clock: Clock,
  ) {}

  @Handles('getCurrentPrice')
  async current(@CurrentSite() site: MemberSite): Promise<CurrentPrice> {
    const now = this.clock.now();
    const outlook = outlookAround(now, site.timezone);
    return currentPriceOf(await this.prices.pricing(site, outlook), now);
  }

  @Handles('listPricePoints')
  async points(
    @CurrentSite() site: MemberSite,
    @Query() query: QueryOf<'listPricePoints'>,
  ): Promise<PricePoint[]> {
    const interval = priceRangeOf(query, site.timezone);
    return pricePointsOf(site, await this.prices.between(site, interval));
  }

  @Handles('listPriceZones')
  async zones(@CurrentSite() { timezone }: MemberSite): Promise<ZoneToday[]> {
    const today = dayInterval(
      localDateAt(this.clock.now(), timezone),
      timezone,
    );
    const zones = await this.dayAhead.zones();
    return Promise.all(
      zones.map(async zone =>
        zoneTodayOf(zone, await this.dayAhead.between(zone, today)),
      ),
    );
  }
}
