import { Injectable } from '@nestjs/common';
import type { PlanSources } from '@noonwatt/core/commands';
import { forecastSpans } from '@noonwatt/core/forecast';
import { EntityManager } from 'typeorm';
import { catchUp, Snapshots } from '../control/snapshots.ts';
import { RecordReader } from '../history/record-reader.ts';
import type { SiteEntity } from '../sites/site.entity.ts';
import { SitePrices } from '../tariffs/site-prices.ts';
import { readSetup } from './read-setup.ts';

/** Gathers all that a site's forecast and plan are made from. */
@Injectable()
export class PlanInputs {
  constructor(
    private readonly manager: EntityManager,
    private readonly snapshots: Snapshots,
    private readonly record: RecordReader,
    private readonly prices: SitePrices,
  ) {}

  async read(site: SiteEntity): Promise<PlanSources> {
    const snapshot = await this.snapshots.read(site.id);
    const { now, isOnline } = snapshot;
    const { ledger, report } = catchUp(snapshot);
    const spans = forecastSpans(now);
    const [setup, record, prices] = await Promise.all([
      readSetup(this.manager, site, now),
      this.record.quartersWithLoads(site, spans.record),
      this.prices.between(site, spans.prices),
    ]);
    return {
      setup,
      ledger,
      report,
      conditions: {
        now,
        site,
        record,
        prices,
        report: isOnline ? report : null,
      },
    };
  }
}
