import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { MINUTE } from '@noonwatt/core/time';
import type { EntityManager } from 'typeorm';
import { Database } from '../database/database.ts';
import { Jobs } from '../jobs/jobs.ts';

const CLOSE = `
  WITH members AS (DELETE FROM memberships WHERE site_id = ANY($1)),
  freed AS (
    UPDATE gateways SET site_id = NULL
    WHERE id = ANY(ARRAY(
      SELECT id FROM gateways WHERE site_id = ANY($1) ORDER BY id FOR UPDATE)))
  INSERT INTO closed_sites SELECT unnest($1::uuid[]) ON CONFLICT DO NOTHING`;

const LIST_CLOSED = 'SELECT site_id AS id FROM closed_sites';

/**
 * Deletes sites in two steps. Years of history take a while to erase, and ingest
 * would wait all that time for a transaction that also held the gateway.
 */
@Injectable()
export class SiteEraser implements OnModuleInit {
  private readonly logger = new Logger(SiteEraser.name);

  constructor(
    private readonly db: Database,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit(): void {
    this.jobs.register({
      name: 'erase-closed-sites',
      everyMs: MINUTE,
      run: async () => {
        const sites = await this.db.query<{ id: string }>(LIST_CLOSED);
        await this.erase(sites.map(({ id }) => id));
      },
    });
  }

  async delete(siteId: string): Promise<void> {
    await this.close([siteId]);
    await this.erase([siteId]);
  }

  /** Takes the sites from their members and frees their gateways, for good. */
  async close(siteIds: string[], manager?: EntityManager): Promise<void> {
    await this.db.query(CLOSE, [siteIds], manager);
  }

  /** Removes every row of closed sites. The job finishes what fails here. */
  async erase(siteIds: string[]): Promise<void> {
    for (const id of siteIds) {
      await this.db
        .query('DELETE FROM sites WHERE id = $1', [id])
        .catch(error => this.logger.warn(`Site ${id} is erased later`, error));
    }
  }
}
