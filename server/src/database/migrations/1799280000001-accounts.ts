import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Accounts1799280000001 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE users (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        email text NOT NULL UNIQUE,
        password_hash text,
        locale text NOT NULL DEFAULT 'en',
        notification_settings jsonb NOT NULL DEFAULT '{}',
        created_at timestamptz NOT NULL
      );

      CREATE TABLE access_tokens (
        token_hash text PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        proved_by_mail boolean NOT NULL,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON access_tokens (user_id);

      CREATE TABLE sign_in_challenges (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        email text NOT NULL,
        password_hash text,
        locale text NOT NULL,
        code_hash text NOT NULL,
        link_hash text NOT NULL,
        tries_left smallint NOT NULL,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE attempts (
        key text PRIMARY KEY,
        count integer NOT NULL,
        resets_at timestamptz NOT NULL
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'DROP TABLE attempts, sign_in_challenges, access_tokens, users',
    );
  }
}
