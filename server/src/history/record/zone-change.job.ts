import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MINUTE } from '@noonwatt/core/time';
import type { EntityManager } from 'typeorm';
import { Database } from '../../database/database.ts';
import { SiteEvents } from '../../events/site-events.ts';
import { Jobs } from '../../jobs/jobs.ts';
import { DayCache } from './day-cache.ts';
import { RecordLocks } from './record-locks.ts';
import type { RecordSite } from './stretch.ts';

const LIST_MOVED = `
  SELECT id FROM sites JOIN records ON site_id = id
  WHERE sites.timezone <> records.timezone`;

const ADOPT_ZONES = `
  UPDATE records SET timezone = site.timezone
  FROM json_to_recordset($1) AS site (id uuid, timezone text)
  WHERE site_id = id AND records.timezone <> site.timezone
  RETURNING id, site.timezone`;

/** Sums a site's days anew when its midnight moves. */
@Injectable()
export class ZoneChangeJob implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly locks: RecordLocks,
    private readonly days: DayCache,
    private readonly events: SiteEvents,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit(): void {
    this.events.on('siteChanged', async ({ siteId, changed }) => {
      if (!changed.includes('timezone')) return;
      await this.locks.withSite(siteId, (site, manager) =>
        this.follow([site], manager),
      );
    });
    // For a process that stopped between the change and its event, and for a
    // migration that blanks a record's zone to have its days summed anew.
    this.jobs.register({
      name: 'follow-zone-changes',
      everyMs: MINUTE,
      run: async () => {
        for (const { id } of await this.db.query<{ id: string }>(LIST_MOVED)) {
          await this.locks.withFreeSites([id], (sites, manager) =>
            this.follow(sites, manager),
          );
        }
      },
    });
  }

  private async follow(
    sites: RecordSite[],
    manager: EntityManager,
  ): Promise<RecordSite[]> {
    const moved = await this.db.query<RecordSite>(
      ADOPT_ZONES,
      [JSON.stringify(sites)],
      manager,
    );
    for (const site of moved) await this.days.rebuildAll(site, manager);
    return moved;
  }
}
