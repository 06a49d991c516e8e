import { Injectable } from '@nestjs/common';
import type { Readings, ReadingsQuery } from '@noonwatt/core/contract';
import {
  checkDeviceValues,
  type DaySums,
  totalsOfDays,
  totalsOfRecord,
  type PeriodTotals,
  recordedDaysOf,
  splitAtWholeDays,
  type Timeline,
  timelineOf,
  toLoadReadings,
  toReadings,
} from '@noonwatt/core/history';
import { Clock } from '../../clock/clock.ts';
import { DayCache } from '../record/day-cache.ts';
import { MergedRecord } from '../record/merged-record.ts';
import type { RecordSite } from '../record/stretch.ts';
import { RecordReader } from './record-reader.ts';

/** Days and months come from the cache of days, and anything finer from the record. */
@Injectable()
export class ReadingsService {
  constructor(
    private readonly record: MergedRecord,
    private readonly days: DayCache,
    private readonly reader: RecordReader,
    private readonly clock: Clock,
  ) {}

  async read(site: RecordSite, query: ReadingsQuery): Promise<Readings> {
    const now = this.clock.now();
    const timeline = timelineOf(query, site.timezone, now);
    const withLoads = Boolean(query.loads || query.deviceId);
    const devices = withLoads ? await this.reader.devices(site.id) : [];
    checkDeviceValues(devices, timeline.edges.length - 1);
    const totals = await this.totals(site.id, timeline, withLoads);
    return {
      ...toReadings(totals, now),
      ...toLoadReadings(totals, query, devices),
    };
  }

  async totals(
    siteId: string,
    timeline: Timeline,
    withLoads: boolean,
  ): Promise<PeriodTotals> {
    const { resolution } = timeline;
    if (resolution === 'day' || resolution === 'month') {
      return totalsOfDays(
        timeline,
        await this.daySums(siteId, timeline, resolution, withLoads),
      );
    }
    if (resolution === 'minute') {
      const { quarters, minutes } = await this.record.byMinute(
        siteId,
        timeline,
        { withLoads },
      );
      return totalsOfRecord(timeline, quarters, minutes);
    }
    return totalsOfRecord(
      timeline,
      await this.record.ofSite(siteId, timeline, { withLoads }),
    );
  }

  /** Whole days come from the cache; one that the range cuts is summed now. */
  private async daySums(
    siteId: string,
    timeline: Timeline,
    by: 'day' | 'month',
    withLoads: boolean,
  ): Promise<DaySums[]> {
    const { wholeDays, cutDays } = splitAtWholeDays(timeline);
    const sums = await this.days.sums(siteId, wholeDays, by, withLoads);
    for (const part of cutDays) {
      const record = await this.record.ofSite(siteId, part, { withLoads });
      sums.push(...recordedDaysOf(record, timeline.zone));
    }
    return sums.sort((a, b) => a.start - b.start);
  }
}
