import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type {
  EnergySummary,
  QuarterSeries,
  QuarterSeriesWithLoads,
} from '@noonwatt/core/energy';
import {
  isDevice,
  type RecordedDevice,
  toQuarterSeries,
  toQuarterSeriesWithLoads,
} from '@noonwatt/core/history';
import { type Interval, localDateAt, periodAround } from '@noonwatt/core/time';
import { Repository } from 'typeorm';
import { Clock } from '../../clock/clock.ts';
import { DeviceEntity } from '../../devices/device.entity.ts';
import { type Dates, DayCache } from '../record/day-cache.ts';
import { MergedRecord } from '../record/merged-record.ts';
import type { RecordSite } from '../record/stretch.ts';

/** How other features read the record. Intervals widen to whole quarter-hours. */
@Injectable()
export class RecordReader {
  constructor(
    @InjectRepository(DeviceEntity)
    private readonly deviceRows: Repository<DeviceEntity>,
    private readonly record: MergedRecord,
    private readonly days: DayCache,
    private readonly clock: Clock,
  ) {}

  async quarters(
    site: Pick<RecordSite, 'id'>,
    interval: Interval,
  ): Promise<QuarterSeries> {
    return toQuarterSeries(
      await this.record.ofSite(site.id, interval, { withLoads: false }),
    );
  }

  /** A device with no reading in the interval is left out. */
  async quartersWithLoads(
    site: Pick<RecordSite, 'id'>,
    interval: Interval,
  ): Promise<QuarterSeriesWithLoads> {
    return toQuarterSeriesWithLoads(
      await this.record.ofSite(site.id, interval, { withLoads: true }),
    );
  }

  /** A site with no reading on those days is left out. */
  totalsOfSites(
    siteIds: string[],
    dates: Dates,
  ): Promise<Map<string, EnergySummary>> {
    return this.days.summariesOfSites(siteIds, dates);
  }

  async deviceWhToday(site: RecordSite): Promise<Map<string, number>> {
    const today = periodAround(
      'day',
      localDateAt(this.clock.now(), site.timezone),
    );
    const [sums] = await this.days.sums(site.id, today, 'day', true);
    const devices = sums?.loads.filter(([name]) => isDevice(name));
    return new Map(devices?.map(([id, wh]) => [id, wh]));
  }

  /** Every device that the site has ever had. */
  async devices(siteId: string): Promise<RecordedDevice[]> {
    const devices = await this.deviceRows.find({
      where: { siteId },
      order: { slot: 'ASC' },
    });
    return devices.map(toRecordedDevice);
  }
}

export function toRecordedDevice(device: DeviceEntity): RecordedDevice {
  return {
    id: device.id,
    name: device.name ?? device.key ?? `Device ${device.slot}`,
    kind: device.kind ?? 'appliance_meter',
    added: device.name !== null,
    removed: device.removedAt !== null,
  };
}
