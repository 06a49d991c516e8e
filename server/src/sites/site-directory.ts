import { Injectable } from '@nestjs/common';
import {
  isOnline,
  type Site,
  siteErrors,
  type SiteListItem,
} from '@noonwatt/core/contract';
import { toIso } from '@noonwatt/core/time';
import { Clock } from '../clock/clock.ts';
import { isoOrNull } from '../database/columns.ts';
import { Database } from '../database/database.ts';
import { FIND_SITE, LIST_SITES, type SiteRow } from './sites.queries.ts';

/** Puts "Shop 2" before "Shop 10". */
const byName = new Intl.Collator('en', { numeric: true });

/** Sites as one user sees them. */
@Injectable()
export class SiteDirectory {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async find(userId: string, siteId: string): Promise<Site> {
    const [row] = await this.db.query<SiteRow>(FIND_SITE, [userId, siteId]);
    if (!row) throw siteErrors.notFound();
    return toSite(row);
  }

  async list(userId: string): Promise<SiteListItem[]> {
    const rows = await this.db.query<SiteRow>(LIST_SITES, [userId]);
    rows.sort(
      (a, b) => byName.compare(a.name, b.name) || a.createdAt - b.createdAt,
    );
    return rows.map(row => {
      const online = isOnline(row.lastSeenAt, this.clock.now());
      return {
        ...toSite(row),
        online,
        lastSeenAt: isoOrNull(row.lastSeenAt),
        gridW: online ? row.gridW : null,
      };
    });
  }
}

function toSite({ lastSeenAt, gridW, ...site }: SiteRow): Site {
  return { ...site, createdAt: toIso(site.createdAt) };
}
