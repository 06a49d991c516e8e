import { Injectable } from '@nestjs/common';
import type { Instant } from '@noonwatt/core/time';
import type { EntityManager } from 'typeorm';
import { Channels } from '../database/channels.ts';
import { Database } from '../database/database.ts';
import type { Mail } from './mailer.ts';

export const MAIL_CHANNEL = 'mail';

interface OutgoingMail extends Mail {
  /** Deleting this site or user also deletes the mail, if it is still waiting. */
  siteId?: string;
  userId?: string;
  /** When it is no longer worth sending. Mail that expires goes out first. */
  expiresAt?: Instant;
}

type OperatorMail = Omit<OutgoingMail, 'to'>;

const ENQUEUE = `
  INSERT INTO outgoing_mails
    (recipient, reply_to, subject, text, site_id, user_id, expires_at)
  VALUES ($1, $2, $3, $4, $5, $6, $7)`;

const NOTE_ONCE = `
  INSERT INTO operator_notices (key) VALUES ($1)
  ON CONFLICT DO NOTHING RETURNING key`;

/**
 * Stores mail for the server to send, so a mail server that is down only delays
 * it. With a transaction's `manager`, mail goes out only if that commits.
 */
@Injectable()
export class Outbox {
  constructor(
    private readonly db: Database,
    private readonly channels: Channels,
  ) {}

  send(mail: OutgoingMail, manager?: EntityManager): Promise<void> {
    return this.enqueue(mail.to, mail, manager);
  }

  sendToOperator(mail: OperatorMail, manager?: EntityManager): Promise<void> {
    return this.enqueue(null, mail, manager);
  }

  /** Sends nothing if any process has sent a mail under this key before. */
  sendToOperatorOnce(key: string, mail: OperatorMail): Promise<void> {
    return this.db.transaction(async manager => {
      const noted = await this.db.query(NOTE_ONCE, [key], manager);
      if (noted.length > 0) await this.sendToOperator(mail, manager);
    });
  }

  private async enqueue(
    recipient: string | null,
    { replyTo, subject, text, siteId, userId, expiresAt }: OperatorMail,
    manager?: EntityManager,
  ): Promise<void> {
    const expiry = expiresAt === undefined ? null : new Date(expiresAt);
    await this.db.query(
      ENQUEUE,
      [recipient, replyTo, subject, text, siteId, userId, expiry],
      manager,
    );
    await this.channels.notify(MAIL_CHANNEL, '', manager);
  }
}
