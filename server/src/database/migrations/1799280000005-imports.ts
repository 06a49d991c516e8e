import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Imports1799280000005 implements MigrationInterface {
  async up(_runner: QueryRunner): Promise<void> {}

  async down(_runner: QueryRunner): Promise<void> {}
}
