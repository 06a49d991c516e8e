import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Rules1799280000008 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE batteries (
        site_id uuid PRIMARY KEY REFERENCES sites ON DELETE CASCADE,
        capacity_kwh double precision,
        max_power_w integer,
        reserve_soc smallint NOT NULL CHECK (reserve_soc BETWEEN 10 AND 100)
      );

      CREATE TABLE rules (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
        device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
        trigger text NOT NULL CHECK (trigger IN ('surplus', 'price', 'time')),
        threshold_w integer,
        price_below double precision,
        start_time text,
        end_time text,
        days smallint[] NOT NULL,
        action text NOT NULL CHECK (action IN ('on', 'off', 'boost', 'normal')),
        max_runtime_min smallint,
        enabled boolean NOT NULL,
        created_at timestamptz NOT NULL,
        edited_at timestamptz NOT NULL
      );
      CREATE INDEX ON rules (site_id);
      CREATE INDEX ON rules (device_id);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE rules, batteries');
  }
}
