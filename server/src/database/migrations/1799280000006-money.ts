import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Money1799280000006 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE tariffs (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
        terms jsonb NOT NULL
      );
      CREATE INDEX ON tariffs (site_id);

      CREATE TABLE price_zones (
        zone text PRIMARY KEY,
        currency text,
        -- Rises with each import, which tells every process that its cache is old.
        revision integer NOT NULL DEFAULT 1,
        announced_revision integer NOT NULL DEFAULT 0
      );

      -- One row a quarter-hour: an hour's price is stored four times.
      CREATE TABLE day_ahead_prices (
        zone text NOT NULL REFERENCES price_zones ON DELETE CASCADE,
        start timestamptz NOT NULL,
        price_per_mwh double precision NOT NULL,
        PRIMARY KEY (zone, start)
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE day_ahead_prices, price_zones, tariffs');
  }
}
