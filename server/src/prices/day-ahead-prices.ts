import { Injectable } from '@nestjs/common';
import { type Column, UNKNOWN, unknownColumn } from '@noonwatt/core/energy';
import type { MarketPrices } from '@noonwatt/core/tariffs';
import {
  ceilTo,
  DAY,
  floorTo,
  type Instant,
  type Interval,
  QUARTER_HOUR,
} from '@noonwatt/core/time';
import { LRUCache } from 'lru-cache';
import { Channels } from '../database/channels.ts';
import { Database } from '../database/database.ts';
import { FileError, type PriceFile } from '../tables/index.ts';
import {
  LIST_ZONES,
  type PriceColumns,
  type PriceZone,
  READ_PRICES,
  REPLACE_PRICES,
  REVISE_ZONE,
} from './day-ahead-prices.queries.ts';

export const PRICES_CHANNEL = 'prices';

const BLOCK_MS = 32 * DAY;
/** 25 MB when full: ten years of eight zones. */
const CACHED_BLOCKS = 1000;

type ZoneRevision = Pick<PriceZone, 'zone' | 'revision'>;

interface Block {
  zone: string;
  start: Instant;
}

/** The markets' own prices. All the sites of a zone read them from one cache. */
@Injectable()
export class DayAheadPrices {
  private readonly blocks = new LRUCache<string, Column, Block>({
    max: CACHED_BLOCKS,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => this.readBlock(context),
  });

  constructor(
    private readonly db: Database,
    private readonly channels: Channels,
  ) {}

  zones(): Promise<PriceZone[]> {
    return this.db.query<PriceZone>(LIST_ZONES);
  }

  /** Replaces what the zone had for the same time: all of it, or nothing. */
  store(
    zone: string,
    { prices, currency }: Pick<PriceFile, 'prices' | 'currency'>,
  ): Promise<void> {
    return this.db.transaction(async manager => {
      const [known] = await this.db.query<PriceZone>(
        REVISE_ZONE,
        [zone, currency],
        manager,
      );
      if (currency && currency !== known?.currency) {
        throw new FileError(
          `The file's prices are in ${currency}, but those of ${zone} are in ${known?.currency}.`,
        );
      }
      const columns = [
        prices.map(price => price.start),
        prices.map(price => price.end),
        prices.map(price => price.pricePerMwh),
      ];
      await this.db.query(REPLACE_PRICES, [zone, ...columns], manager);
      await this.channels.notify(PRICES_CHANNEL, zone, manager);
    });
  }

  async between(
    { zone, revision }: ZoneRevision,
    interval: Interval,
  ): Promise<MarketPrices> {
    const start = floorTo(interval.start, QUARTER_HOUR);
    const end = ceilTo(interval.end, QUARTER_HOUR);
    const pricePerMwh = unknownColumn((end - start) / QUARTER_HOUR);
    for (let at = floorTo(start, BLOCK_MS); at < end; at += BLOCK_MS) {
      const block = await this.blocks.forceFetch(`${zone} ${revision} ${at}`, {
        context: { zone, start: at },
      });
      const from = Math.max(start, at);
      pricePerMwh.set(
        block.subarray((from - at) / QUARTER_HOUR, (end - at) / QUARTER_HOUR),
        (from - start) / QUARTER_HOUR,
      );
    }
    return { start, pricePerMwh };
  }

  private async readBlock({ zone, start }: Block): Promise<Column> {
    const [stored] = await this.db.query<PriceColumns>(READ_PRICES, [
      zone,
      new Date(start),
      new Date(start + BLOCK_MS),
    ]);
    const block = unknownColumn(BLOCK_MS / QUARTER_HOUR);
    stored?.starts?.forEach((at, row) => {
      block[(at - start) / QUARTER_HOUR] = stored.prices?.[row] ?? UNKNOWN;
    });
    return block;
  }
}
