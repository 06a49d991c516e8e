import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Control1799280000007 implements MigrationInterface {
  async up(_runner: QueryRunner): Promise<void> {}

  async down(_runner: QueryRunner): Promise<void> {}
}
