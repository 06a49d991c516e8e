import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Ingest1799280000003 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE devices (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
        slot smallint NOT NULL CHECK (slot >= 1),
        key text,
        former_key text,
        kind text CHECK (kind IN ('heat_pump', 'socket', 'appliance_meter')),
        name text,
        removed_at timestamptz,
        created_at timestamptz NOT NULL,
        UNIQUE (site_id, slot),
        UNIQUE (site_id, key)
      );

      -- Processes cache each site's slots by key, for as long as this stays the same.
      ALTER TABLE gateways ADD slots_revision integer NOT NULL DEFAULT 0;
      CREATE FUNCTION outdate_slots() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        UPDATE gateways SET slots_revision = slots_revision + 1
        WHERE site_id = OLD.site_id;
        RETURN NULL;
      END $$;
      -- Deferred, so that it reaches a gateway that the same transaction binds.
      CREATE CONSTRAINT TRIGGER outdate_slots
        AFTER UPDATE OF key, slot OR DELETE ON devices INITIALLY DEFERRED
        FOR EACH ROW WHEN (OLD.key IS NOT NULL) EXECUTE FUNCTION outdate_slots();

      -- One partition a UTC day, so that old samples go without a DELETE.
      CREATE TABLE samples (
        site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
        ts timestamptz NOT NULL,
        grid_w real NOT NULL,
        solar_w real,
        battery_w real,
        soc real,
        charger_w real,
        charger_state text,
        session_wh real,
        -- By the device's slot; null where one was not reported.
        device_w real[] NOT NULL DEFAULT '{}',
        PRIMARY KEY (site_id, ts)
      ) PARTITION BY RANGE (ts);

      -- The minutes that hold samples not yet rolled up. It has no key on purpose:
      -- a new mark never waits for, or merges with, one that is being taken.
      CREATE TABLE changed_minutes (
        site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
        minute timestamptz NOT NULL
      ) WITH (vacuum_truncate = false);
      CREATE INDEX ON changed_minutes (site_id, minute);

      CREATE TABLE latest_messages (
        site_id uuid PRIMARY KEY REFERENCES sites ON DELETE CASCADE,
        ts timestamptz NOT NULL,
        message jsonb NOT NULL
      ) WITH (fillfactor = 40);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE latest_messages, changed_minutes, samples, devices;
      DROP FUNCTION outdate_slots;
      ALTER TABLE gateways DROP slots_revision;
    `);
  }
}
