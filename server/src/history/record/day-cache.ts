import { Injectable } from '@nestjs/common';
import type { RecordedSpan } from '@noonwatt/core/contract';
import {
  byName,
  type EnergySummary,
  runsOfDays,
  SUMMED_FIGURES,
} from '@noonwatt/core/energy';
import {
  type DaySums,
  type RecordedDay,
  recordedDaysOf,
} from '@noonwatt/core/history';
import {
  DAY,
  type Interval,
  type LocalDate,
  localDateAt,
  toIso,
} from '@noonwatt/core/time';
import type { EntityManager } from 'typeorm';
import { Database } from '../../database/database.ts';
import {
  DELETE_DAYS,
  INSERT_DAYS,
  READ_LOAD_NAMES,
  READ_RECORDED_SPANS,
  READ_SUMS,
  READ_SUMS_OF_SITES,
  type SumsRow,
} from './days.queries.ts';
import { MergedRecord, type MergedStretch } from './merged-record.ts';
import type { RecordSite } from './stretch.ts';

/** Local days from `from` up to, and without, `to`. */
export interface Dates {
  from: LocalDate;
  to: LocalDate;
}

/** Whole local days of one site. */
export interface SiteDays extends Interval {
  site: RecordSite;
}

/** The sums of each local day, which make years as quick to read as a day. */
@Injectable()
export class DayCache {
  constructor(
    private readonly db: Database,
    private readonly record: MergedRecord,
  ) {}

  async sums(
    siteId: string,
    { from, to }: Dates,
    by: 'day' | 'month',
    withLoads: boolean,
  ): Promise<DaySums[]> {
    const rows = await this.db.query<SumsRow>(READ_SUMS[by], [
      siteId,
      from,
      to,
      withLoads,
    ]);
    return rows.map(row => ({
      start: row.start,
      summary: summaryOf(row),
      stepSeconds: row.stepSeconds,
      loads: row.loads?.flat() ?? [],
    }));
  }

  async summariesOfSites(
    siteIds: string[],
    { from, to }: Dates,
  ): Promise<Map<string, EnergySummary>> {
    const rows = await this.db.query<SumsRow & { siteId: string }>(
      READ_SUMS_OF_SITES,
      [siteIds, from, to],
    );
    return new Map(rows.map(row => [row.siteId, summaryOf(row)]));
  }

  recordedSpans(
    siteId: string,
    manager?: EntityManager,
  ): Promise<RecordedSpan[]> {
    return this.db.query<RecordedSpan>(READ_RECORDED_SPANS, [siteId], manager);
  }

  /** The loads that have a reading on any of the days. */
  async loadNames(siteId: string, { from, to }: Dates): Promise<Set<string>> {
    const rows = await this.db.query<{ name: string }>(READ_LOAD_NAMES, [
      siteId,
      from,
      to,
    ]);
    return new Set(rows.map(({ name }) => name));
  }

  /**
   * Sums the days anew from the record, after any write to it. The caller holds
   * each site's record lock.
   */
  async rebuild(stale: SiteDays[], manager: EntityManager): Promise<void> {
    const records = await this.sumAnew(stale, manager);
    // A file's long row keeps its total, so a write to one of its days changes
    // the share of the others.
    for (const [index, { site, start, end }] of stale.entries()) {
      const rows = records[index]?.wholeRows;
      if (rows && (rows.start < start || rows.end > end)) {
        await this.rebuildAround(site, rows, manager);
      }
    }
  }

  /** `rebuild` for the days that an interval of any length touches. */
  async rebuildAround(
    site: RecordSite,
    interval: Interval,
    manager: EntityManager,
  ): Promise<void> {
    for (const days of runsOfDays(interval, site.timezone)) {
      await this.sumAnew([{ site, ...days }], manager);
    }
  }

  /** `rebuild` for every day of a site, in whichever zone they were summed. */
  async rebuildAll(site: RecordSite, manager: EntityManager): Promise<void> {
    for (const { from, to } of await this.recordedSpans(site.id, manager)) {
      // No zone is a whole day away from UTC.
      const interval = {
        start: Date.parse(from) - DAY,
        end: Date.parse(to) + DAY,
      };
      await this.rebuildAround(site, interval, manager);
    }
  }

  private async sumAnew(
    stale: SiteDays[],
    manager: EntityManager,
  ): Promise<MergedStretch[]> {
    const records = await this.record.ofStretches(
      stale.map(({ site, start, end }) => ({ siteId: site.id, start, end })),
      { withLoads: true, manager },
    );
    const rows = stale.flatMap(({ site }, index) => {
      const record = records[index];
      const days = record ? recordedDaysOf(record, site.timezone) : [];
      return days.map(day => dayRow(site.id, day));
    });
    await this.db.query(
      DELETE_DAYS,
      [
        stale.map(({ site }) => site.id),
        stale.map(({ site, start }) => localDateAt(start, site.timezone)),
        stale.map(({ site, end }) => localDateAt(end - 1, site.timezone)),
      ],
      manager,
    );
    await this.db.query(INSERT_DAYS, [JSON.stringify(rows)], manager);
    return records;
  }
}

function summaryOf(row: SumsRow): EnergySummary {
  const { peakW: powerW, peakStart: start } = row;
  const peak = powerW === null || start === null ? null : { start, powerW };
  return Object.assign(
    byName(SUMMED_FIGURES, figure =>
      row.figures.readDoubleBE(
        SUMMED_FIGURES.indexOf(figure) * Float64Array.BYTES_PER_ELEMENT,
      ),
    ),
    { peak },
  );
}

/** JSON writes an unknown figure as null. */
function dayRow(
  siteId: string,
  { summary, start, ...day }: RecordedDay,
): object {
  const { peak, ...figures } = summary;
  return {
    ...day,
    ...figures,
    siteId,
    start: toIso(start),
    peakW: peak?.powerW,
    peakStart: peak && toIso(peak.start),
  };
}
