import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Sites1799280000002 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE sites (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        name text NOT NULL,
        type text NOT NULL CHECK (type IN ('home', 'business')),
        lat double precision NOT NULL,
        lon double precision NOT NULL,
        pv_kwp double precision NOT NULL,
        tilt double precision NOT NULL,
        azimuth double precision NOT NULL,
        timezone text NOT NULL,
        currency text NOT NULL,
        optimisation_mode text NOT NULL DEFAULT 'auto'
          CHECK (optimisation_mode IN ('auto', 'manual')),
        has_solar boolean NOT NULL DEFAULT false,
        has_battery boolean NOT NULL DEFAULT false,
        has_charger boolean NOT NULL DEFAULT false,
        created_at timestamptz NOT NULL
      );

      -- Sites that were deleted, and whose rows are still to be erased.
      CREATE TABLE closed_sites (
        site_id uuid PRIMARY KEY REFERENCES sites ON DELETE CASCADE
      );

      CREATE TABLE memberships (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
        -- Null while the row is an open invitation.
        user_id uuid REFERENCES users ON DELETE CASCADE,
        email text NOT NULL,
        role text NOT NULL CHECK (role IN ('owner', 'member')),
        created_at timestamptz NOT NULL,
        UNIQUE (site_id, email),
        UNIQUE (user_id, site_id)
      );
      CREATE INDEX ON memberships (email);
      CREATE UNIQUE INDEX ON memberships (site_id) WHERE role = 'owner';

      -- Every message rewrites its gateway's row. Room on the page, and no index
      -- on the columns that change, let PostgreSQL do that in place.
      CREATE TABLE gateways (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        serial text NOT NULL UNIQUE,
        pairing_code text NOT NULL UNIQUE,
        secret_hash text NOT NULL UNIQUE,
        site_id uuid UNIQUE REFERENCES sites ON DELETE SET NULL,
        claimed_at timestamptz,
        accepts_from timestamptz,
        last_seen_at timestamptz,
        clock_fault boolean NOT NULL DEFAULT false,
        has_solar boolean NOT NULL DEFAULT false,
        has_battery boolean NOT NULL DEFAULT false,
        has_charger boolean NOT NULL DEFAULT false,
        created_at timestamptz NOT NULL
      ) WITH (fillfactor = 50);

      CREATE TABLE postcodes (
        country text NOT NULL,
        postcode text NOT NULL,
        name text NOT NULL,
        lat double precision NOT NULL,
        lon double precision NOT NULL,
        PRIMARY KEY (country, postcode)
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'DROP TABLE postcodes, gateways, memberships, closed_sites, sites',
    );
  }
}
