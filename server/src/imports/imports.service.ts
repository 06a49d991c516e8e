import type { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import {
  type Import,
  importErrors,
  type ImportPreview,
} from '@noonwatt/core/contract';
import { knownOrNull, sumKnown, valueAt } from '@noonwatt/core/energy';
import { MINUTE, toIso } from '@noonwatt/core/time';
import { mode } from 'd3-array';
import { Clock } from '../clock/clock.ts';
import type { SiteEntity } from '../sites/site.entity.ts';
import { type EnergyFile, readEnergyFile } from '../tables/index.ts';
import { ImportStore } from './import-store.ts';
import type { ImportEntity } from './import.entity.ts';

@Injectable()
export class ImportsService {
  constructor(
    private readonly store: ImportStore,
    private readonly clock: Clock,
  ) {}

  async preview(site: SiteEntity, file: Readable): Promise<ImportPreview> {
    const { layout, readings } = await this.read(site, file);
    const { starts, ends, chargerWh, devices } = readings;
    const inRecord = await this.store.preview(site, readings);
    const steps = ends.map((end, row) => end - valueAt(starts, row));
    const car = chargerWh ? [{ name: 'Car', wh: chargerWh }] : [];
    return {
      ...inRecord,
      layout,
      start: toIso(inRecord.start),
      end: toIso(inRecord.end),
      rows: starts.length,
      stepMinutes: mode(steps) / MINUTE,
      loads: [...car, ...devices].map(({ name, wh }) => ({
        name,
        wh: knownOrNull(sumKnown(wh)),
      })),
    };
  }

  async import(
    site: SiteEntity,
    file: Readable,
    fileName: string | null,
  ): Promise<Import> {
    const { layout, readings } = await this.read(site, file);
    return toImport(
      await this.store.store(site, readings, { fileName, layout }),
    );
  }

  async list(siteId: string): Promise<Import[]> {
    return (await this.store.list(siteId)).map(toImport);
  }

  async undo(site: SiteEntity, importId: string): Promise<void> {
    if (!(await this.store.undo(site, importId))) throw importErrors.notFound();
  }

  private read({ timezone }: SiteEntity, file: Readable): Promise<EnergyFile> {
    return readEnergyFile(file, { timezone, now: this.clock.now() });
  }
}

function toImport(stored: ImportEntity): Import {
  const { id, fileName, layout, rows, totals } = stored;
  return {
    id,
    fileName,
    layout,
    start: toIso(stored.start),
    end: toIso(stored.end),
    rows,
    totals,
    createdAt: toIso(stored.createdAt),
  };
}
