import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Support1799280000009 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE tickets (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        number serial NOT NULL UNIQUE,
        site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        subject text NOT NULL,
        body text NOT NULL,
        state text NOT NULL CHECK (state IN ('open', 'answered', 'closed')),
        answers jsonb NOT NULL,
        app_version text,
        device_model text,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON tickets (site_id);
      CREATE INDEX ON tickets (user_id);

      CREATE TABLE notifications (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        site_id uuid NOT NULL REFERENCES sites ON DELETE CASCADE,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        kind text NOT NULL,
        key text NOT NULL,
        title text NOT NULL,
        body text NOT NULL,
        read boolean NOT NULL DEFAULT false,
        created_at timestamptz NOT NULL,
        UNIQUE (site_id, kind, key, user_id),
        -- Whoever leaves a site keeps no news of it.
        FOREIGN KEY (user_id, site_id)
          REFERENCES memberships (user_id, site_id) ON DELETE CASCADE
      );
      CREATE INDEX ON notifications (user_id, created_at);

      -- The sites whose members have been told that they are offline.
      CREATE TABLE outages (
        site_id uuid PRIMARY KEY REFERENCES sites ON DELETE CASCADE,
        since timestamptz NOT NULL
      );

      CREATE TABLE outgoing_mails (
        id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
        site_id uuid REFERENCES sites ON DELETE CASCADE,
        user_id uuid REFERENCES users ON DELETE CASCADE,
        message_id uuid NOT NULL DEFAULT gen_random_uuid(),
        -- Null stands for the operator's support address.
        recipient text,
        reply_to text,
        subject text NOT NULL,
        text text NOT NULL,
        tries integer NOT NULL DEFAULT 0,
        due_at timestamptz NOT NULL DEFAULT '-infinity',
        expires_at timestamptz
      );
      CREATE INDEX ON outgoing_mails (expires_at, id);

      -- What the operator has been told once, and is not to be told again.
      CREATE TABLE operator_notices (key text PRIMARY KEY);
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'DROP TABLE operator_notices, outgoing_mails, outages, notifications, tickets',
    );
  }
}
