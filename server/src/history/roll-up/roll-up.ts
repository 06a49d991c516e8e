import { Injectable } from '@nestjs/common';
import { localDaysOf, wholeDaysAround } from '@noonwatt/core/energy';
import {
  minutesFrom,
  overwrite,
  quartersFrom,
  type Sample,
  SAMPLE_HOLD_MS,
  sliceBlock,
  staleStretches,
  wholeQuartersAround,
} from '@noonwatt/core/history';
import { floorTo, HOUR } from '@noonwatt/core/time';
import { group } from 'd3-array';
import type { EntityManager } from 'typeorm';
import { Database } from '../../database/database.ts';
import { BlockStore, type SiteBlock } from '../record/block-store.ts';
import { DayCache, type SiteDays } from '../record/day-cache.ts';
import {
  type RecordSite,
  type Stretch,
  stretchValues,
} from '../record/stretch.ts';
import {
  READ_SAMPLES,
  type SampleRow,
  type SamplesOfStretch,
  TAKE_MARKS,
  type TakenMarks,
} from './roll-up.queries.ts';

/** Bounds the samples that one turn holds in memory, however long a backlog is. */
const MINUTES_A_TURN = 60;

/**
 * Turns samples into minutes, quarter-hours and days. It recomputes and never
 * adds to what is there, so the order and number of runs make no difference.
 */
@Injectable()
export class RollUp {
  constructor(
    private readonly db: Database,
    private readonly blocks: BlockStore,
    private readonly days: DayCache,
  ) {}

  /** One turn for sites whose records are locked. Returns those with more to do. */
  async takeTurn(
    sites: RecordSite[],
    manager: EntityManager,
  ): Promise<string[]> {
    const taken = await this.db.query<TakenMarks>(
      TAKE_MARKS,
      [sites.map(({ id }) => id), MINUTES_A_TURN],
      manager,
    );
    if (taken.length === 0) return [];
    await this.store(sites, await this.recompute(taken, manager), manager);
    return taken
      .filter(({ minutes }) => minutes.length === MINUTES_A_TURN)
      .map(({ siteId }) => siteId);
  }

  /** Stores runs of minutes, each in a UTC hour of its own, with all above them. */
  async store(
    sites: RecordSite[],
    runs: SiteBlock[],
    manager: EntityManager,
  ): Promise<void> {
    const hours = await this.blocks.minutes(runs.map(hourAround), {
      withLoads: true,
      manager,
    });
    const touched = hours.map((hour, position) => {
      const run = runs[position] ?? hour;
      overwrite(hour, run);
      return { ...hour, ...sliceBlock(hour, wholeQuartersAround(run)) };
    });
    const quarters = hours.map(hour => ({ ...hour, ...quartersFrom(hour) }));
    await this.blocks.save('minute_blocks', touched, manager);
    await this.blocks.save('recent_blocks', quarters, manager);
    await this.days.rebuild(daysTouched(sites, runs), manager);
  }

  private async recompute(
    taken: TakenMarks[],
    manager: EntityManager,
  ): Promise<SiteBlock[]> {
    const stale = taken.flatMap(marks =>
      staleStretches(marks.minutes).map(interval => ({
        ...marks,
        ...interval,
      })),
    );
    const rows = await this.db.query<SamplesOfStretch>(
      READ_SAMPLES,
      stretchValues(
        stale.map(run => ({ ...run, start: run.start - SAMPLE_HOLD_MS })),
      ),
      manager,
    );
    return stale.map((run, position) => {
      const samples = (rows[position]?.samples ?? []).map(row =>
        toSample(row, run),
      );
      return { siteId: run.siteId, ...minutesFrom(samples, run) };
    });
  }
}

function toSample(row: SampleRow, { deviceIdsBySlot }: TakenMarks): Sample {
  const [ts, gridW, solarW, batteryW, soc, chargerW, deviceW] = row;
  const devices: Sample['devices'] = [];
  deviceW.forEach((powerW, position) => {
    const id = deviceIdsBySlot?.[position + 1];
    if (id && powerW !== null) devices.push({ id, powerW });
  });
  return { ts, gridW, solarW, batteryW, soc, chargerW, devices };
}

function hourAround({ siteId, start }: Stretch): Stretch {
  const hour = floorTo(start, HOUR);
  return { siteId, start: hour, end: hour + HOUR };
}

function daysTouched(sites: RecordSite[], runs: Stretch[]): SiteDays[] {
  const runsBySite = group(runs, run => run.siteId);
  return sites.flatMap(site => {
    const days = (runsBySite.get(site.id) ?? []).flatMap(run =>
      localDaysOf(wholeDaysAround(run, site.timezone), site.timezone),
    );
    const distinct = new Map(days.map(day => [day.date, { site, ...day }]));
    return [...distinct.values()];
  });
}
