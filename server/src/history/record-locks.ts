import { Injectable, Logger } from '@nestjs/common';
import { siteErrors } from '@noonwatt/core/contract';
import type { EntityManager } from 'typeorm';
import { Database, prepared } from '../database/database.ts';
import { isDatabaseAway } from '../database/failures.ts';
import type { RecordSite } from './stretch.ts';

const OPEN = prepared(
  'open-records',
  `INSERT INTO records
   SELECT id, timezone FROM sites
   WHERE id = ANY($1) AND NOT EXISTS (SELECT FROM records WHERE site_id = id)
   ORDER BY id ON CONFLICT DO NOTHING`,
);

/** The site's row goes first, as in a deletion, so the two cannot deadlock. */
const LOCK = `
  SELECT id, sites.timezone FROM sites JOIN records ON site_id = id
  WHERE id = ANY($1)`;
const LOCK_OR_WAIT = `${LOCK} FOR KEY SHARE OF sites FOR UPDATE OF records`;
const LOCK_OR_SKIP = prepared(
  'lock-free-records',
  `${LOCK} FOR KEY SHARE OF sites SKIP LOCKED FOR UPDATE OF records SKIP LOCKED`,
);

type BatchWork<Result> = (
  sites: RecordSite[],
  manager: EntityManager,
) => Promise<Result[]>;

/** One writer at a time for each site's record, across all processes. */
@Injectable()
export class RecordLocks {
  private readonly logger = new Logger(RecordLocks.name);

  constructor(private readonly db: Database) {}

  /** Waits its turn, and works in one transaction: that of `outer`, if given. */
  async withSite<Result>(
    siteId: string,
    work: (site: RecordSite, manager: EntityManager) => Promise<Result>,
    outer?: EntityManager,
  ): Promise<Result> {
    await this.db.query(OPEN, [[siteId]], outer);
    return this.db.transaction(async manager => {
      const [site] = await this.db.query<RecordSite>(
        LOCK_OR_WAIT,
        [[siteId]],
        manager,
      );
      if (!site) throw siteErrors.notFound();
      return work(site, manager);
    }, outer);
  }

  /**
   * Works in one transaction on those of the sites that are free. If that fails
   * it takes them one by one, so that one site's trouble holds up no other.
   */
  async withFreeSites<Result>(
    siteIds: string[],
    work: BatchWork<Result>,
  ): Promise<Result[]> {
    try {
      await this.db.query(OPEN, [siteIds]);
      return await this.db.transaction(async manager => {
        const sites = await this.db.query<RecordSite>(
          LOCK_OR_SKIP,
          [siteIds],
          manager,
        );
        return sites.length > 0 ? work(sites, manager) : [];
      });
    } catch (error) {
      if (isDatabaseAway(error)) throw error;
      if (siteIds.length > 1) return this.oneByOne(siteIds, work);
      this.logger.error(
        `The record of site ${siteIds[0]} is left for later`,
        error,
      );
      return [];
    }
  }

  private async oneByOne<Result>(
    siteIds: string[],
    work: BatchWork<Result>,
  ): Promise<Result[]> {
    const results: Result[] = [];
    for (const id of siteIds)
      results.push(...(await this.withFreeSites([id], work)));
    return results;
  }
}
