import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  type Correction,
  correctionErrors,
  deviceErrors,
  MAX_CORRECTIONS_A_SITE,
  type NewCorrection,
} from '@noonwatt/core/contract';
import {
  displacedWh,
  type RecordedDevice,
  toRecordCorrection,
} from '@noonwatt/core/history';
import { toIso } from '@noonwatt/core/time';
import { Repository } from 'typeorm';
import { Clock } from '../clock/clock.ts';
import { RecordReader } from '../history/reading/record-reader.ts';
import { DayCache } from '../history/record/day-cache.ts';
import { MergedRecord } from '../history/record/merged-record.ts';
import { RecordLocks } from '../history/record/record-locks.ts';
import type { SiteEntity } from '../sites/site.entity.ts';
import { CorrectionEntity } from './correction.entity.ts';

@Injectable()
export class CorrectionsService {
  constructor(
    @InjectRepository(CorrectionEntity)
    private readonly corrections: Repository<CorrectionEntity>,
    private readonly locks: RecordLocks,
    private readonly record: MergedRecord,
    private readonly reader: RecordReader,
    private readonly days: DayCache,
    private readonly clock: Clock,
  ) {}

  async list(siteId: string): Promise<Correction[]> {
    const rows = await this.corrections.find({
      where: { siteId },
      order: { sequence: 'DESC' },
    });
    const devices = await this.reader.devices(siteId);
    return rows.map(row => toCorrection(row, devices));
  }

  async create(site: SiteEntity, request: NewCorrection): Promise<Correction> {
    const siteId = site.id;
    const { target, deviceId = null, note = null } = request;
    const createdAt = this.clock.now();
    const change = toRecordCorrection(request, site, createdAt);
    const devices = await this.reader.devices(siteId);
    if (deviceId && !devices.some(({ id }) => id === deviceId)) {
      throw deviceErrors.notFound();
    }

    return this.locks.withSite(siteId, async (locked, manager) => {
      const count = await manager.countBy(CorrectionEntity, { siteId });
      if (count >= MAX_CORRECTIONS_A_SITE) throw correctionErrors.tooMany();
      const before = await this.record.ofSite(siteId, change, {
        withLoads: true,
        manager,
      });
      const row = await manager.save(CorrectionEntity, {
        ...change,
        siteId,
        target,
        deviceId,
        note,
        originalWh: displacedWh(before, change),
        createdAt,
      });
      await this.days.rebuildAround(locked, change, manager);
      return toCorrection(row, devices);
    });
  }

  undo(siteId: string, id: string): Promise<void> {
    return this.locks.withSite(siteId, async (site, manager) => {
      const row = await manager.findOneBy(CorrectionEntity, { id, siteId });
      if (!row) throw correctionErrors.notFound();
      await manager.delete(CorrectionEntity, id);
      await this.days.rebuildAround(site, row, manager);
    });
  }
}

function toCorrection(
  row: CorrectionEntity,
  devices: RecordedDevice[],
): Correction {
  const { id, target, deviceId, wh, originalWh, note } = row;
  return {
    id,
    from: toIso(row.start),
    to: toIso(row.end),
    target,
    deviceId,
    deviceName: devices.find(device => device.id === deviceId)?.name ?? null,
    wh,
    originalWh,
    note,
    createdAt: toIso(row.createdAt),
  };
}
