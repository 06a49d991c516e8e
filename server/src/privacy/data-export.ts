import { Injectable } from '@nestjs/common';
import { sessionRows } from '@noonwatt/core/charging';
import type { Site } from '@noonwatt/core/contract';
import type { Interval } from '@noonwatt/core/time';
import { ChargeSessions } from '../charger/charge-sessions.ts';
import { Database } from '../database/database.ts';
import { ExportService } from '../history/reading/export.service.ts';
import type { CsvCell, CsvRow, CsvRows } from '../http/index.ts';
import { SiteDirectory } from '../sites/site-directory.ts';
import { SITE_SECTIONS, USER_SECTIONS } from './export-sections.ts';

const ALL_TIME: Interval = { start: 0, end: Date.UTC(2200, 0) };

/** Everything held for a user, as titled tables in one CSV file. */
@Injectable()
export class DataExport {
  constructor(
    private readonly db: Database,
    private readonly sites: SiteDirectory,
    private readonly readings: ExportService,
    private readonly sessions: ChargeSessions,
  ) {}

  /** Covers all the user's sites, unless one is named. */
  async rows(userId: string, siteId?: string): Promise<CsvRows> {
    const sites = siteId
      ? [await this.sites.find(userId, siteId)]
      : await this.sites.list(userId);
    return this.stream(userId, sites);
  }

  private async *stream(userId: string, sites: Site[]): AsyncGenerator<CsvRow> {
    for (const { title, sql } of USER_SECTIONS) {
      yield* table([title], await this.db.query(sql, [userId]));
    }
    for (const site of sites) {
      for (const { title, sql } of SITE_SECTIONS) {
        yield* table([title, site.name], await this.db.query(sql, [site.id]));
      }
      yield ['Charging sessions', site.name];
      yield* sessionRows(site, await this.sessions.list(site, ALL_TIME));
      yield [];
    }
    // Readings come last, where their length hides nothing.
    for (const site of sites) {
      yield ['Readings', site.name];
      yield* await this.readings.rows(site, { resolution: 'quarter' });
      yield [];
    }
  }
}

function table(title: CsvRow, records: object[]): CsvRow[] {
  if (records.length === 0) return [];
  const rows = records.map(record => new Map(cellsOf(record)));
  const headings = [...new Set(rows.flatMap(row => [...row.keys()]))];
  const body = rows.map(row => headings.map(heading => row.get(heading)));
  return [title, headings, ...body, []];
}

/** The fields of a nested object, such as a tariff's terms, get columns too. */
function cellsOf(record: object, prefix = ''): [string, CsvCell][] {
  return Object.entries(record).flatMap(
    ([field, value]): [string, CsvCell][] => {
      const heading = prefix + field;
      if (value instanceof Date) return [[heading, value.toISOString()]];
      if (Array.isArray(value)) return [[heading, JSON.stringify(value)]];
      if (value instanceof Object) return cellsOf(value, `${heading}.`);
      return [[heading, value]];
    },
  );
}
