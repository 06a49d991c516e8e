import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Control1799280000007 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE commands (
        id uuid PRIMARY KEY,
        site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
        -- 'charger', 'battery' or a device's id.
        slot text NOT NULL,
        target text NOT NULL,
        payload jsonb NOT NULL,
        origin text NOT NULL CHECK (origin IN ('user', 'automatic')),
        state text NOT NULL DEFAULT 'queued'
          CHECK (state IN ('queued', 'sent', 'acked', 'failed')),
        failure text,
        reason text,
        created_at timestamptz NOT NULL,
        expires_at timestamptz NOT NULL,
        -- When it expires or, once sent, when its acknowledgement is overdue.
        fails_at timestamptz NOT NULL
      );
      CREATE UNIQUE INDEX ON commands (site_id, slot)
        WHERE state IN ('queued', 'sent');
      CREATE INDEX ON commands (site_id);
      CREATE INDEX ON commands (created_at);

      -- Rewritten with each message while a car charges, so pages keep room.
      CREATE TABLE control_states (
        site_id uuid PRIMARY KEY REFERENCES sites ON DELETE CASCADE,
        version integer NOT NULL,
        -- The stamp of the newest message that it had seen when it was written.
        reported_at timestamptz NOT NULL,
        state json NOT NULL
      ) WITH (fillfactor = 40);

      CREATE TABLE plans (
        site_id uuid PRIMARY KEY REFERENCES sites ON DELETE CASCADE,
        -- Counts changes to the plan's inputs. Ahead of planned_revision, it is stale.
        revision integer NOT NULL DEFAULT 1,
        planned_revision integer NOT NULL DEFAULT 0,
        due_at timestamptz NOT NULL,
        control_plan json,
        display json
      );
      CREATE INDEX ON plans (due_at);

      CREATE TABLE plan_overrides (
        id uuid PRIMARY KEY,
        site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
        starts_at timestamptz NOT NULL,
        ends_at timestamptz NOT NULL,
        terms jsonb NOT NULL
      );
      CREATE INDEX ON plan_overrides (site_id);

      CREATE TABLE chargers (
        site_id uuid PRIMARY KEY REFERENCES sites ON DELETE CASCADE,
        priority text NOT NULL
          CHECK (priority IN ('solar_only', 'solar_cheap', 'fastest')),
        min_power_w integer NOT NULL,
        max_power_w integer NOT NULL CHECK (max_power_w >= min_power_w),
        grid_limit_w integer,
        power_confirmed boolean NOT NULL
      );

      CREATE TABLE charge_schedules (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
        ready_by text NOT NULL,
        days smallint[] NOT NULL,
        target_kwh double precision NOT NULL,
        mode text NOT NULL CHECK (mode IN ('cheap', 'solar', 'either')),
        enabled boolean NOT NULL,
        -- Dates on the site's calendar, as text so that no driver's zone shifts them.
        once_on text,
        skipped_on text,
        edited_at timestamptz NOT NULL
      );
      CREATE INDEX ON charge_schedules (site_id);

      -- Finished sessions. The one that is running is in control_states.
      CREATE TABLE charge_sessions (
        site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
        plugged_in_at timestamptz NOT NULL,
        unplugged_at timestamptz NOT NULL,
        energy_wh double precision NOT NULL,
        full_power_w double precision NOT NULL,
        PRIMARY KEY (site_id, plugged_in_at)
      );

      -- Sites whose sessions must be counted again, because a backlog came in.
      CREATE TABLE session_recounts (
        site_id uuid PRIMARY KEY REFERENCES sites ON DELETE CASCADE,
        revision integer NOT NULL DEFAULT 1,
        since timestamptz NOT NULL,
        due_at timestamptz NOT NULL
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE session_recounts, charge_sessions, charge_schedules, chargers,
        plan_overrides, plans, control_states, commands
    `);
  }
}
