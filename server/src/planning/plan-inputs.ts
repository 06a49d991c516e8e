import { Injectable } from '@nestjs/common';
import { NEW_CHARGER, type SavedCharger } from '@noonwatt/core/charging';
import {
  type BatterySettings,
  DEFAULT_BATTERY_SETTINGS,
  siteErrors,
} from '@noonwatt/core/contract';
import type { PlanSources } from '@noonwatt/core/control-loop';
import { forecastSpans } from '@noonwatt/core/forecast';
import type { DeviceSetup, Schedule, SiteSetup } from '@noonwatt/core/planning';
import type { Instant } from '@noonwatt/core/time';
import type { EntityManager } from 'typeorm';
import { catchUp, Snapshots } from '../control/snapshots.ts';
import { Database } from '../database/database.ts';
import { RecordReader } from '../history/reading/record-reader.ts';
import type { SiteEntity } from '../sites/site.entity.ts';
import { SitePrices } from '../tariffs/site-prices.ts';
import type { OverrideEntity } from './override.entity.ts';
import { READ_SETUP } from './setup.queries.ts';

interface SetupRow {
  charger: SavedCharger | null;
  schedules: Schedule[];
  battery: BatterySettings | null;
  devices: DeviceSetup[];
  overrides: Omit<OverrideEntity, 'siteId'>[];
}

/** Gathers all that a site's forecast and plan are made from. */
@Injectable()
export class PlanInputs {
  constructor(
    private readonly db: Database,
    private readonly snapshots: Snapshots,
    private readonly record: RecordReader,
    private readonly prices: SitePrices,
  ) {}

  async read(site: SiteEntity): Promise<PlanSources> {
    const snapshot = await this.snapshots.read(site.id);
    const { now, isOnline } = snapshot;
    const { controlState, report } = catchUp(snapshot);
    const spans = forecastSpans(now);
    const [setup, record, prices] = await Promise.all([
      this.readSetup(site, now),
      this.record.quartersWithLoads(site, spans.record),
      this.prices.between(site, spans.prices),
    ]);
    return {
      setup,
      controlState,
      report,
      conditions: {
        now,
        site,
        record,
        prices,
        report: isOnline ? report : null,
      },
    };
  }

  async readSetup(
    { id, timezone, optimisationMode }: SiteEntity,
    now: Instant,
    manager?: EntityManager,
  ): Promise<SiteSetup> {
    const [row] = await this.db.query<SetupRow>(
      READ_SETUP,
      [id, new Date(now)],
      manager,
    );
    if (!row) throw siteErrors.notFound();
    const { charger, schedules, battery, devices, overrides } = row;
    return {
      id,
      timezone,
      optimisationMode,
      charger: { ...(charger ?? NEW_CHARGER), id, schedules },
      battery: battery ?? DEFAULT_BATTERY_SETTINGS,
      devices,
      overrides: overrides.map(({ terms, ...override }) => ({
        ...terms,
        ...override,
      })),
    };
  }
}
