import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Money1799280000006 implements MigrationInterface {
  async up(_runner: QueryRunner): Promise<void> {}

  async down(_runner: QueryRunner): Promise<void> {}
}
