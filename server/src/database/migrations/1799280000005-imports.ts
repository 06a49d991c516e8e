import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Imports1799280000005 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE imports (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
        sequence serial,
        file_name text,
        layout text NOT NULL,
        start timestamptz NOT NULL,
        "end" timestamptz NOT NULL,
        rows integer NOT NULL,
        totals jsonb NOT NULL,
        absent_flows text[] NOT NULL,
        derived_flows text[] NOT NULL,
        device_ids uuid[] NOT NULL,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON imports (site_id);

      -- A file's quarter-hours, by the UTC day.
      CREATE TABLE import_blocks (
        LIKE sealed_blocks INCLUDING STORAGE,
        import_id uuid NOT NULL REFERENCES imports ON DELETE CASCADE,
        FOREIGN KEY (site_id) REFERENCES sites ON DELETE CASCADE,
        PRIMARY KEY (site_id, start, import_id)
      );
      CREATE INDEX ON import_blocks (import_id);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TABLE import_blocks, imports');
  }
}
