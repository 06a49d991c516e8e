import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { MINUTE, SECOND } from '@noonwatt/core/time';
import { Clock } from '../clock/clock.ts';
import { Channels } from '../database/channels.ts';
import { Database } from '../database/database.ts';
import { Jobs } from '../jobs/jobs.ts';
import { Settings } from '../settings/settings.ts';
import { Mailer } from './mailer.ts';
import { MAIL_CHANNEL } from './outbox.ts';

const JOB = 'send-mail';
const MAILS_AT_ONCE = 5;
/** After this, mail claimed by a process that died is another's to send. */
const CLAIM_MS = 45 * SECOND;
const RETRY_STEP_MS = 5 * SECOND;
const MAX_RETRY_DELAY_MS = 5 * MINUTE;

interface ClaimedMail {
  id: string;
  messageId: string;
  recipient: string | null;
  replyTo: string | null;
  subject: string;
  text: string;
  tries: number;
}

const CLAIM = `
  UPDATE outgoing_mails SET due_at = $2, tries = tries + 1
  WHERE id = ANY(ARRAY(
    SELECT id FROM outgoing_mails WHERE due_at <= $1
    ORDER BY expires_at, id LIMIT ${MAILS_AT_ONCE} FOR UPDATE SKIP LOCKED))
  RETURNING id, message_id AS "messageId", recipient, reply_to AS "replyTo",
    subject, text, tries`;
const POSTPONE = 'UPDATE outgoing_mails SET due_at = $2 WHERE id = $1';
const FORGET = 'DELETE FROM outgoing_mails WHERE id = $1';
const FORGET_EXPIRED = 'DELETE FROM outgoing_mails WHERE expires_at <= $1';

/** Empties the outbox: at once when mail is added, and again after failures. */
@Injectable()
export class MailSender implements OnModuleInit {
  private readonly logger = new Logger(MailSender.name);

  constructor(
    private readonly db: Database,
    private readonly channels: Channels,
    private readonly jobs: Jobs,
    private readonly clock: Clock,
    private readonly mailer: Mailer,
    private readonly settings: Settings,
  ) {}

  onModuleInit(): void {
    this.jobs.register({
      name: JOB,
      everyMs: RETRY_STEP_MS,
      run: stopping => this.sendDue(stopping),
    });
    this.channels.listen(MAIL_CHANNEL, {
      onMessage: () => this.jobs.wake(JOB),
      onReconnect: () => this.jobs.wake(JOB),
    });
  }

  private async sendDue(stopping: AbortSignal): Promise<void> {
    await this.db.query(FORGET_EXPIRED, [this.fromNow(0)]);
    while (!stopping.aborted) {
      const mails = await this.db.query<ClaimedMail>(CLAIM, [
        this.fromNow(0),
        this.fromNow(CLAIM_MS),
      ]);
      const handedOver = await Promise.all(mails.map(mail => this.send(mail)));
      if (!handedOver.includes(true)) return;
    }
  }

  private async send(mail: ClaimedMail): Promise<boolean> {
    try {
      const outcome = await this.mailer.deliver(
        {
          to: mail.recipient ?? this.settings.supportEmail,
          replyTo: mail.replyTo ?? undefined,
          subject: mail.subject,
          text: mail.text,
        },
        mail.messageId,
      );
      if (outcome === 'rejected') this.logger.warn('A recipient was rejected');
    } catch (error) {
      await this.postpone(mail, error);
      return false;
    }
    await this.db.query(FORGET, [mail.id]);
    return true;
  }

  private async postpone(mail: ClaimedMail, error: unknown): Promise<void> {
    // The error's message may quote the recipient, so only its code is logged.
    const code = error instanceof Error && 'code' in error ? error.code : '';
    this.logger.warn(`A mail is delayed: ${code || 'no reason given'}`);
    const delayMs = Math.min(mail.tries * RETRY_STEP_MS, MAX_RETRY_DELAY_MS);
    await this.db.query(POSTPONE, [mail.id, this.fromNow(delayMs)]);
  }

  private fromNow(ms: number): Date {
    return new Date(this.clock.now() + ms);
  }
}
