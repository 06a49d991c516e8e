import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  historyErrors,
  MAX_OVERLAPPING_IMPORTS,
} from '@noonwatt/core/contract';
import { type FileReadings, LONGEST_ROW_MS } from '@noonwatt/core/energy';
import {
  countOverlap,
  type Equipment,
  fitToSite,
  hasReadings,
  intervalOfFile,
  type Overlap,
  type SiteFile,
  spansOf,
  spreadFile,
  totalsOfFile,
} from '@noonwatt/core/history';
import { ceilTo, DAY, floorTo, type Interval } from '@noonwatt/core/time';
import { sum } from 'd3-array';
import { type EntityManager, Repository } from 'typeorm';
import { Clock } from '../clock/clock.ts';
import { BlockStore } from '../history/record/block-store.ts';
import { DayCache } from '../history/record/day-cache.ts';
import { RecordLocks } from '../history/record/record-locks.ts';
import type { RecordSite } from '../history/record/stretch.ts';
import {
  createNewDevices,
  deleteUnusedDevices,
  matchDevices,
} from './import-devices.ts';
import { ImportEntity } from './import.entity.ts';

/** A file goes in a piece at a time, which bounds memory and lets others in. */
const PIECE_MS = 32 * DAY;

const FIND_CROWDED_DAY = `
  SELECT FROM import_blocks WHERE site_id = $1
  GROUP BY start HAVING count(*) > ${MAX_OVERLAPPING_IMPORTS} LIMIT 1`;

type ImportSite = Pick<RecordSite, 'id'> & Equipment;
type FileLabel = Pick<ImportEntity, 'fileName' | 'layout'>;

interface RecordPreview extends Pick<ImportEntity, 'start' | 'end' | 'totals'> {
  /** The share of the file's time that the gateway measured in full. */
  gatewayShare: number;
  /** The further share that earlier imports cover. */
  importedShare: number;
}

/** Keeps files in the record: each whole or not at all, and apart from the rest. */
@Injectable()
export class ImportStore {
  constructor(
    @InjectRepository(ImportEntity)
    private readonly imports: Repository<ImportEntity>,
    private readonly locks: RecordLocks,
    private readonly blocks: BlockStore,
    private readonly days: DayCache,
    private readonly clock: Clock,
  ) {}

  list(siteId: string): Promise<ImportEntity[]> {
    return this.imports.find({
      where: { siteId },
      order: { sequence: 'DESC' },
    });
  }

  async preview(
    site: ImportSite,
    readings: FileReadings,
  ): Promise<RecordPreview> {
    const file = usableFile(readings, site);
    const standInIds = file.devices.map((_device, position) => `${position}`);
    const overlaps: Overlap[] = [];
    for (const piece of piecesOf(file)) {
      const found = await this.blocks.sources([{ siteId: site.id, ...piece }], {
        withLoads: false,
      });
      const block = spreadFile(file, standInIds, piece);
      overlaps.push(...found.map(sources => countOverlap(block, sources)));
    }
    const inFile = sum(overlaps, overlap => overlap.inFile);
    return {
      ...intervalOfFile(file),
      totals: totalsOfFile(file),
      gatewayShare: sum(overlaps, overlap => overlap.fromGateway) / inFile,
      importedShare: sum(overlaps, overlap => overlap.fromImports) / inFile,
    };
  }

  async store(
    site: ImportSite,
    readings: FileReadings,
    label: FileLabel,
  ): Promise<ImportEntity> {
    const file = usableFile(readings, site);
    const siteId = site.id;
    return this.locks.withSite(siteId, async (locked, manager) => {
      const devices = await matchDevices(manager, siteId, file.devices);
      const stored = await manager.save(ImportEntity, {
        ...intervalOfFile(file),
        siteId,
        rows: file.starts.length,
        ...label,
        totals: totalsOfFile(file),
        absentFlows: file.absentFlows,
        derivedFlows: file.derivedFlows,
        deviceIds: devices.map(({ id }) => id),
        createdAt: this.clock.now(),
      });
      await this.saveBlocks(stored, file, manager);
      await this.days.rebuildAround(locked, reachOf(stored), manager);
      // Last, because ingest needs the lock that this holds until the commit.
      await createNewDevices(manager, siteId, devices, stored.createdAt);
      return stored;
    });
  }

  /** False if the site has no such import. */
  undo(
    { id: siteId }: Pick<RecordSite, 'id'>,
    importId: string,
  ): Promise<boolean> {
    return this.locks.withSite(siteId, async (site, manager) => {
      const stored = await manager.findOneBy(ImportEntity, {
        id: importId,
        siteId,
      });
      if (!stored) return false;
      await manager.delete(ImportEntity, importId);
      await deleteUnusedDevices(manager, siteId, stored.deviceIds);
      await this.days.rebuildAround(site, reachOf(stored), manager);
      return true;
    });
  }

  private async saveBlocks(
    { id, siteId, deviceIds }: ImportEntity,
    file: SiteFile,
    manager: EntityManager,
  ): Promise<void> {
    for (const piece of piecesOf(file)) {
      const block = { siteId, ...spreadFile(file, deviceIds, piece) };
      await this.blocks.saveImported(id, block, manager);
    }
    const crowded = await manager.query<unknown[]>(FIND_CROWDED_DAY, [siteId]);
    if (crowded.length > 0) throw historyErrors.tooManyImports();
  }
}

function usableFile(readings: FileReadings, site: Equipment): SiteFile {
  const file = fitToSite(readings, site);
  if (!hasReadings(file)) throw historyErrors.nothingToKeep();
  return file;
}

function piecesOf(file: SiteFile): Interval[] {
  const { start, end } = intervalOfFile(file);
  return spansOf(
    { start: floorTo(start, DAY), end: ceilTo(end, DAY) },
    PIECE_MS,
  );
}

/** A file that covers part of an older file's long row changes the rest of it. */
function reachOf({ start, end }: Interval): Interval {
  return { start: start - LONGEST_ROW_MS, end: end + LONGEST_ROW_MS };
}
