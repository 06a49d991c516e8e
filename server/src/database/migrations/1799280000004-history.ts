import type { MigrationInterface, QueryRunner } from 'typeorm';

export class History1799280000004 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      -- Whoever writes to a site's record holds this row's lock.
      CREATE TABLE records (
        site_id uuid PRIMARY KEY REFERENCES sites ON DELETE CASCADE,
        -- The zone in which the site's days were summed.
        timezone text NOT NULL,
        rolled_up_at timestamptz
      ) WITH (fillfactor = 50);

      -- A block holds a run of values for each series that it names.
      -- These have 15 minutes each, and are kept for eight days.
      CREATE TABLE minute_blocks (
        site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
        start timestamptz NOT NULL,
        length smallint NOT NULL,
        series text[] NOT NULL,
        data bytea NOT NULL,
        PRIMARY KEY (site_id, start)
      ) WITH (toast_tuple_target = 4096);

      -- The gateway's quarter-hours: by the hour while they can still change...
      CREATE TABLE recent_blocks (LIKE minute_blocks INCLUDING INDEXES,
        FOREIGN KEY (site_id) REFERENCES sites ON DELETE CASCADE);
      CREATE INDEX ON recent_blocks (start);

      -- ...and from then on by the UTC day, for ever.
      CREATE TABLE sealed_blocks (LIKE minute_blocks INCLUDING INDEXES,
        FOREIGN KEY (site_id) REFERENCES sites ON DELETE CASCADE);
      -- Measured values hardly compress, and unpacking would slow every read.
      ALTER TABLE sealed_blocks ALTER data SET STORAGE EXTERNAL;

      CREATE TABLE corrections (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
        sequence serial,
        start timestamptz NOT NULL,
        "end" timestamptz NOT NULL CHECK ("end" > start),
        target text NOT NULL,
        device_id uuid REFERENCES devices ON DELETE CASCADE,
        wh double precision,
        original_wh double precision,
        absent_flows text[] NOT NULL,
        note text,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON corrections (site_id, start);
      CREATE INDEX ON corrections (device_id);

      -- A cache of each local day that has a reading.
      CREATE TABLE days (
        site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
        date date NOT NULL,
        month date NOT NULL,
        start timestamptz NOT NULL,
        consumption_wh double precision,
        solar_wh double precision,
        import_wh double precision,
        export_wh double precision,
        battery_charge_wh double precision,
        battery_discharge_wh double precision,
        solar_kept_wh double precision,
        solar_export_wh double precision,
        from_solar_wh double precision,
        from_battery_wh double precision,
        from_grid_wh double precision,
        measured_seconds double precision NOT NULL,
        always_on_wh double precision,
        always_on_seconds double precision,
        step_seconds double precision NOT NULL,
        peak_w double precision,
        peak_start timestamptz,
        loads json NOT NULL,
        PRIMARY KEY (site_id, date)
      ) WITH (fillfactor = 90);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE days, corrections, sealed_blocks, recent_blocks, minute_blocks,
        records`);
  }
}
