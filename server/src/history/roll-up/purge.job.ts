import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MAX_MESSAGE_AGE_MS } from '@noonwatt/core/contract';
import { SAMPLE_HOLD_MS } from '@noonwatt/core/history';
import { DAY, floorTo, HOUR, type Instant, toIso } from '@noonwatt/core/time';
import type { EntityManager } from 'typeorm';
import { Clock } from '../../clock/clock.ts';
import { instantOf } from '../../database/columns.ts';
import { Database } from '../../database/database.ts';
import { SamplePartitions } from '../../ingest/sample-partitions.ts';
import { Jobs } from '../../jobs/jobs.ts';
import { BlockStore } from '../record/block-store.ts';
import { RecordLocks } from '../record/record-locks.ts';
import {
  type RecordSite,
  type Stretch,
  STRETCHES,
  stretchValues,
} from '../record/stretch.ts';

/** A day longer than messages are accepted, so a late one finds its neighbours. */
const KEPT_MS = MAX_MESSAGE_AGE_MS + DAY;
const SITES_A_BATCH = 40;
/** Keeping a site's samples means copying them. More than this is a general stall. */
const MAX_SITES_KEPT_APART = 500;

const LIST_SITES =
  'SELECT DISTINCT site_id AS id FROM recent_blocks WHERE start < $1';

/** A site with a minute still to be rolled up keeps all that it has. */
const OLDEST_DAYS = `
  SELECT id AS "siteId", ${instantOf('day')} AS start,
    ${instantOf("day + interval '24 hours'")} AS "end"
  FROM unnest($1::uuid[]) AS site (id), LATERAL (
    SELECT date_trunc('day', min(start), 'UTC') AS day
    FROM recent_blocks WHERE site_id = id) oldest
  WHERE day < $2 AND NOT EXISTS (
    SELECT FROM changed_minutes WHERE site_id = id AND minute < $2)`;

const deleteFrom = (table: string): string => `
  DELETE FROM ${table} block USING ${STRETCHES}
  WHERE block.site_id = stretch.site_id
    AND block.start >= stretch.start AND block.start < stretch."end"`;

const LIST_SITES_BEHIND = `
  SELECT DISTINCT site_id AS id FROM changed_minutes WHERE minute < $1`;

/** Lets old samples and minutes go, once their quarter-hours are safe. */
@Injectable()
export class PurgeJob implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly locks: RecordLocks,
    private readonly blocks: BlockStore,
    private readonly samples: SamplePartitions,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.register({
      name: 'purge-history',
      everyMs: HOUR,
      run: async stopping => {
        const horizon = floorTo(this.clock.now() - KEPT_MS, DAY);
        await this.sealDays(horizon, stopping);
        await this.dropSamples(horizon);
      },
    });
  }

  private async sealDays(
    horizon: Instant,
    stopping: AbortSignal,
  ): Promise<void> {
    const due = await this.db.query<{ id: string }>(LIST_SITES, [
      toIso(horizon),
    ]);
    const queue = due.map(({ id }) => id);
    while (queue.length > 0 && !stopping.aborted) {
      const sealed = await this.locks.withFreeSites(
        queue.splice(0, SITES_A_BATCH),
        (sites, manager) => this.sealOldestDay(sites, horizon, manager),
      );
      queue.push(...sealed.map(({ siteId }) => siteId));
    }
  }

  /** Packs a day's quarter-hours into one block, and drops its minutes. */
  private async sealOldestDay(
    sites: RecordSite[],
    horizon: Instant,
    manager: EntityManager,
  ): Promise<Stretch[]> {
    const days = await this.db.query<Stretch>(
      OLDEST_DAYS,
      [sites.map(({ id }) => id), toIso(horizon)],
      manager,
    );
    const sources = await this.blocks.sources(days, {
      withLoads: true,
      manager,
    });
    const sealed = sources.map(({ siteId, gateway }) => ({
      siteId,
      ...gateway,
    }));
    await this.blocks.save('sealed_blocks', sealed, manager);
    for (const table of ['recent_blocks', 'minute_blocks']) {
      await this.db.query(deleteFrom(table), stretchValues(days), manager);
    }
    return days;
  }

  private async dropSamples(horizon: Instant): Promise<void> {
    for (const day of await this.samples.daysEndedBy(horizon)) {
      // A day's last sample holds into the next day's first minute.
      const behind = await this.db.query<{ id: string }>(LIST_SITES_BEHIND, [
        toIso(day + DAY + SAMPLE_HOLD_MS),
      ]);
      if (behind.length > MAX_SITES_KEPT_APART) return;
      const siteIds = behind.map(({ id }) => id);
      if (siteIds.length === 0) await this.samples.drop(day);
      else await this.samples.keepOnly(day, siteIds);
    }
  }
}
