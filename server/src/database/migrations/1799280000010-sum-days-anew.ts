import type { MigrationInterface, QueryRunner } from 'typeorm';

/**
 * Cached days may hold a consumption that was worked out from flows of different
 * times, which only an import or a correction can bring together.
 */
export class SumDaysAnew1799280000010 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    // `ZoneChangeJob` sums the days of every record whose zone is not its site's.
    await runner.query(`
      UPDATE records SET timezone = ''
      WHERE site_id IN (
        SELECT site_id FROM imports UNION SELECT site_id FROM corrections)
    `);
  }

  async down(): Promise<void> {
    // Only a cache changed.
  }
}
