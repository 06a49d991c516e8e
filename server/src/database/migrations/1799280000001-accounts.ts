import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Accounts1799280000001 implements MigrationInterface {
  async up(_runner: QueryRunner): Promise<void> {}

  async down(_runner: QueryRunner): Promise<void> {}
}
