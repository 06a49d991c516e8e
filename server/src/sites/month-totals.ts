import { Injectable } from '@nestjs/common';
import type { SiteListItem } from '@noonwatt/core/contract';
import { byName, knownOrNull } from '@noonwatt/core/energy';
import { type LocalDate, periodAround } from '@noonwatt/core/time';
import { RecordReader } from '../history/reading/record-reader.ts';

const TOTALS = ['consumptionWh', 'solarWh', 'importWh', 'exportWh'] as const;

@Injectable()
export class MonthTotals {
  constructor(private readonly record: RecordReader) {}

  /** Each site's month runs by its own zone. */
  async addTo(
    sites: SiteListItem[],
    month: LocalDate,
  ): Promise<SiteListItem[]> {
    const summaries = await this.record.totalsOfSites(
      sites.map(({ id }) => id),
      periodAround('month', month),
    );
    return sites.map(site => ({
      ...site,
      totals: byName(TOTALS, flow =>
        knownOrNull(summaries.get(site.id)?.[flow] ?? NaN),
      ),
    }));
  }
}
