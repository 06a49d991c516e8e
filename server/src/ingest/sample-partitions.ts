import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MAX_MESSAGE_AGE_MS } from '@noonwatt/core/contract';
import {
  DAY,
  floorTo,
  HOUR,
  type Instant,
  toIso,
  utcDateOf,
} from '@noonwatt/core/time';
import type { EntityManager } from 'typeorm';
import { Clock } from '../clock/clock.ts';
import { Database } from '../database/database.ts';
import { Jobs } from '../jobs/jobs.ts';

const PREFIX = 'samples_';
const PREPARED_AHEAD_MS = 2 * DAY;

/** Others queue behind a change that waits for its lock, so that gives up soon. */
const GIVE_UP_SOON = "SET LOCAL lock_timeout = '500ms'";

const BEGIN_CHANGE = `
  SELECT pg_advisory_xact_lock(hashtext('sample-partitions')); ${GIVE_UP_SOON}`;

const LIST = `
  SELECT relname AS name FROM pg_inherits JOIN pg_class ON oid = inhrelid
  WHERE inhparent = 'samples'::regclass ORDER BY relname`;

const tableOf = (day: Instant): string =>
  PREFIX + utcDateOf(day).replaceAll('-', '_');

const dayOf = (table: string): Instant =>
  Date.parse(table.slice(PREFIX.length).replaceAll('_', '-'));

/** The tables behind `samples`: one a UTC day, known by its first instant. */
@Injectable()
export class SamplePartitions implements OnModuleInit {
  private readonly knownDays = new Set<Instant>();

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit(): void {
    this.jobs.register({
      name: 'prepare-sample-partitions',
      everyMs: HOUR,
      run: () => {
        const now = this.clock.now();
        return this.ensure(now - MAX_MESSAGE_AGE_MS, now + PREPARED_AHEAD_MS);
      },
    });
  }

  /** Makes room for samples stamped from `first` to `last`, both included. */
  async ensure(first: Instant, last: Instant): Promise<void> {
    for (let day = floorTo(first, DAY); day <= last; day += DAY) {
      if (!this.knownDays.has(day)) await this.create(day);
      this.knownDays.add(day);
    }
  }

  async daysEndedBy(horizon: Instant): Promise<Instant[]> {
    return (await this.days()).filter(day => day + DAY <= horizon);
  }

  async drop(day: Instant): Promise<void> {
    this.knownDays.delete(day);
    await this.db.transaction(manager =>
      manager.query(`${BEGIN_CHANGE}; DROP TABLE IF EXISTS ${tableOf(day)}`),
    );
  }

  /**
   * Empties a day of all but these sites' samples. A `DELETE` would not give the
   * disk back. Reads of samples wait meanwhile, and ingest does not.
   */
  async keepOnly(day: Instant, siteIds: string[]): Promise<void> {
    const table = tableOf(day);
    const others = await this.db.query(
      `SELECT FROM ${table} WHERE site_id <> ALL($1) LIMIT 1`,
      [siteIds],
    );
    if (others.length === 0) return;
    await this.db.transaction(async manager => {
      await manager.query(`${GIVE_UP_SOON}; LOCK TABLE ${table}`);
      await manager.query(
        `CREATE TEMPORARY TABLE kept ON COMMIT DROP AS
         SELECT * FROM ${table} WHERE site_id = ANY($1)`,
        [siteIds],
      );
      await manager.query(`TRUNCATE ${table}; INSERT INTO ${table} TABLE kept`);
    });
  }

  private async days(manager?: EntityManager): Promise<Instant[]> {
    const tables = await this.db.query<{ name: string }>(LIST, [], manager);
    return tables.map(({ name }) => dayOf(name));
  }

  /** Attaching, unlike `PARTITION OF`, lets reads and writes go on meanwhile. */
  private create(day: Instant): Promise<void> {
    return this.db.transaction(async manager => {
      await manager.query(BEGIN_CHANGE);
      if ((await this.days(manager)).includes(day)) return;
      await manager.query(`
        CREATE TABLE ${tableOf(day)} (LIKE samples INCLUDING ALL);
        ALTER TABLE samples ATTACH PARTITION ${tableOf(day)}
          FOR VALUES FROM ('${toIso(day)}') TO ('${toIso(day + DAY)}')`);
    });
  }
}
