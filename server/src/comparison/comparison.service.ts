import { Injectable } from '@nestjs/common';
import {
  type Both,
  compare,
  forBoth,
  comparedPeriodsOf,
} from '@noonwatt/core/comparison';
import type { Comparison, ComparisonQuery } from '@noonwatt/core/contract';
import { checkDeviceValues } from '@noonwatt/core/history';
import { daysInterval, HOUR } from '@noonwatt/core/time';
import { Clock } from '../clock/clock.ts';
import { RecordReader } from '../history/reading/record-reader.ts';
import type { SiteEntity } from '../sites/site.entity.ts';
import { SitePrices } from '../tariffs/site-prices.ts';

async function awaitBoth<Value>(
  both: Both<Promise<Value>>,
): Promise<Both<Value>> {
  const [period, base] = await Promise.all([both.period, both.base]);
  return { period, base };
}

@Injectable()
export class ComparisonService {
  constructor(
    private readonly reader: RecordReader,
    private readonly prices: SitePrices,
    private readonly clock: Clock,
  ) {}

  async compare(site: SiteEntity, query: ComparisonQuery): Promise<Comparison> {
    const periods = comparedPeriodsOf(query, site.timezone);
    const days = forBoth(side =>
      daysInterval(periods[side].from, periods[side].to, site.timezone),
    );
    const devices = await this.reader.devices(site.id);
    checkDeviceValues(devices, (days.period.end - days.period.start) / HOUR);
    const [records, pricing] = await Promise.all([
      awaitBoth(
        forBoth(side => this.reader.quartersWithLoads(site, days[side])),
      ),
      awaitBoth(forBoth(side => this.prices.pricing(site, days[side]))),
    ]);
    const added = devices.filter(device => device.added);
    const deviceNames = new Map(added.map(({ id, name }) => [id, name]));
    const now = this.clock.now();
    return compare({ site, periods, records, pricing, deviceNames, now });
  }
}
