import { Injectable, Logger } from '@nestjs/common';
import { siteErrors } from '@noonwatt/core/contract';
import type { EntityManager } from 'typeorm';
import { Database, prepared } from '../../database/database.ts';
import { isDatabaseAway } from '../../database/failures.ts';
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

type SiteWork<Result> = (
  site: RecordSite,
  manager: EntityManager,
) => Promise<Result>;

type BatchWork<Result> = (
  sites: RecordSite[],
  manager: EntityManager,
) => Promise<Result[]>;

/** One writer at a time for each site's record, across all processes. */
@Injectable()
export class RecordLocks {
  private readonly logger = new Logger(RecordLocks.name);
  private readonly lastInLine = new Map<string, Promise<unknown>>();

  constructor(private readonly db: Database) {}

  /**
   * Works in one transaction once it is its turn. Writers queue here and not in
   * the database, where each would hold a connection behind a long import.
   */
  withSite<Result>(siteId: string, work: SiteWork<Result>): Promise<Result> {
    const run = async (): Promise<Result> => {
      // Committed first, or a roll-up would wait for the new row and not skip it.
      await this.db.query(OPEN, [[siteId]]);
      return this.db.transaction(async manager =>
        work(await this.lock(siteId, manager), manager),
      );
    };
    const turn = (this.lastInLine.get(siteId) ?? Promise.resolve())
      .then(run, run)
      .finally(() => {
        if (this.lastInLine.get(siteId) === turn)
          this.lastInLine.delete(siteId);
      });
    this.lastInLine.set(siteId, turn);
    return turn;
  }

  /** Takes the lock for the rest of a transaction. */
  async lock(siteId: string, manager: EntityManager): Promise<RecordSite> {
    await this.db.query(OPEN, [[siteId]], manager);
    const [site] = await this.db.query<RecordSite>(
      LOCK_OR_WAIT,
      [[siteId]],
      manager,
    );
    if (!site) throw siteErrors.notFound();
    return site;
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
