import { Injectable } from '@nestjs/common';
import type { MeteredFlow } from '@noonwatt/core/energy';
import {
  type Block,
  joinBlocks,
  type RecordCorrection,
  type RecordSources,
  splitBlock,
} from '@noonwatt/core/history';
import { DAY, HOUR, MINUTE, QUARTER_HOUR, toIso } from '@noonwatt/core/time';
import { groups, max, min } from 'd3-array';
import type { EntityManager } from 'typeorm';
import { Database } from '../../database/database.ts';
import { type BlockRow, decodeBlock, encodeBlock } from './block-codec.ts';
import {
  type GatewayTable,
  READ_CORRECTIONS,
  READ_MINUTES,
  READ_QUARTERS,
  SAVE_IMPORT_BLOCKS,
  saveBlocksIn,
} from './blocks.queries.ts';
import {
  byStretch,
  type OfStretch,
  type Stretch,
  stretchValues,
} from './stretch.ts';

export type SiteBlock = Block & Stretch;

export interface ReadOptions {
  withLoads: boolean;
  manager?: EntityManager;
}

interface QuarterRow extends BlockRow, OfStretch {
  /** The import's, and not above zero in the gateway's blocks. */
  sequence: number;
  absentFlows: MeteredFlow[] | null;
  derivedFlows: MeteredFlow[] | null;
}

/**
 * What is being written is kept in small blocks, since each roll-up rewrites
 * one. What is only read is kept in large ones, so that years are few rows.
 */
const SPANS_MS: Record<GatewayTable, number> = {
  minute_blocks: QUARTER_HOUR,
  recent_blocks: HOUR,
  sealed_blocks: DAY,
};

/** Reads and writes each source's own values. It merges nothing. */
@Injectable()
export class BlockStore {
  constructor(private readonly db: Database) {}

  async minutes(
    stretches: Stretch[],
    { withLoads, manager }: ReadOptions,
  ): Promise<SiteBlock[]> {
    const rowsOf = byStretch(
      await this.db.query<BlockRow & OfStretch>(
        READ_MINUTES,
        [...stretchValues(stretches), withLoads],
        manager,
      ),
    );
    return stretches.map((stretch, index) => {
      const pieces = rowsOf(index).map(row =>
        decodeBlock(row, MINUTE, withLoads),
      );
      return { ...stretch, ...joinBlocks(stretch, MINUTE, pieces) };
    });
  }

  async sources(
    stretches: Stretch[],
    { withLoads, manager }: ReadOptions,
  ): Promise<(RecordSources & Stretch)[]> {
    const values = stretchValues(stretches);
    const blocksOf = byStretch(
      await this.db.query<QuarterRow>(
        READ_QUARTERS,
        [...values, withLoads],
        manager,
      ),
    );
    const correctionsOf = byStretch(
      await this.db.query<RecordCorrection & OfStretch>(
        READ_CORRECTIONS,
        values,
        manager,
      ),
    );
    return stretches.map((stretch, index) => ({
      ...stretch,
      ...joinBySource(stretch, blocksOf(index), withLoads),
      corrections: correctionsOf(index),
    }));
  }

  /** Replaces what is stored. Blocks start and end on the table's spans. */
  async save(
    table: GatewayTable,
    blocks: SiteBlock[],
    manager: EntityManager,
  ): Promise<void> {
    await this.db.query(
      saveBlocksIn(table),
      blockValues(blocks, SPANS_MS[table]),
      manager,
    );
  }

  async saveImported(
    importId: string,
    block: SiteBlock,
    manager: EntityManager,
  ): Promise<void> {
    await this.db.query(
      SAVE_IMPORT_BLOCKS,
      [...blockValues([block], DAY), importId],
      manager,
    );
  }
}

function joinBySource(
  stretch: Stretch,
  rows: QuarterRow[],
  withLoads: boolean,
): Pick<RecordSources, 'gateway' | 'imports'> {
  const decode = (row: QuarterRow): Block =>
    decodeBlock(row, QUARTER_HOUR, withLoads);
  const imported = groups(
    rows.filter(row => row.sequence > 0),
    row => row.sequence,
  );
  const measured = rows.filter(row => row.sequence <= 0).map(decode);
  return {
    gateway: joinBlocks(stretch, QUARTER_HOUR, measured),
    imports: imported.map(([, ofImport]) => {
      const pieces = ofImport.map(decode);
      const extent = {
        start: Math.max(stretch.start, min(pieces, piece => piece.start) ?? 0),
        end: Math.min(stretch.end, max(pieces, piece => piece.end) ?? 0),
      };
      return {
        ...joinBlocks(extent, QUARTER_HOUR, pieces),
        absentFlows: ofImport[0]?.absentFlows ?? [],
        derivedFlows: ofImport[0]?.derivedFlows ?? [],
      };
    }),
  };
}

function blockValues(blocks: SiteBlock[], spanMs: number): unknown[][] {
  const rows = blocks.flatMap(block =>
    splitBlock(block, spanMs).map(piece => ({
      siteId: block.siteId,
      ...encodeBlock(piece),
    })),
  );
  return [
    rows.map(row => row.siteId),
    rows.map(row => toIso(row.start)),
    rows.map(row => row.length),
    rows.map(row => row.series),
    rows.map(row => row.data),
  ];
}
