import { Injectable } from '@nestjs/common';
import { savingByMonth } from '@noonwatt/core/charging';
import type { YearSavings } from '@noonwatt/core/contract';
import { savingsOfYear, yearInterval } from '@noonwatt/core/tariffs';
import { ChargeSessions } from '../charger/charge-sessions.ts';
import { RecordReader } from '../history/reading/record-reader.ts';
import { DayCache } from '../history/record/day-cache.ts';
import type { SiteEntity } from '../sites/site.entity.ts';
import { SitePrices } from '../tariffs/site-prices.ts';

@Injectable()
export class SavingsService {
  constructor(
    private readonly reader: RecordReader,
    private readonly days: DayCache,
    private readonly prices: SitePrices,
    private readonly sessions: ChargeSessions,
  ) {}

  async ofYear(site: SiteEntity, year: number): Promise<YearSavings> {
    const interval = yearInterval(year, site.timezone);
    const [record, recordedDays, pricing, sessions] = await Promise.all([
      this.reader.quarters(site, interval),
      this.days.recordedSpans(site.id),
      this.prices.pricing(site, interval),
      this.sessions.list(site, interval),
    ]);
    const { currency } = site;
    return savingsOfYear({
      year,
      currency,
      record,
      recordedDays,
      pricing,
      chargingSavings: savingByMonth(sessions, site.timezone),
    });
  }
}
