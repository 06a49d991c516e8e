import { Injectable } from '@nestjs/common';
import {
  DEFAULT_NOTIFICATION_SETTINGS,
  type NotificationKind,
  type NotificationSettings,
} from '@noonwatt/core/contract';
import type { EntityManager } from 'typeorm';
import { Clock } from '../clock/clock.ts';
import { Database, prepared } from '../database/database.ts';
import { Outbox } from '../mail/outbox.ts';

export interface Notice {
  siteId: string;
  kind: NotificationKind;
  /** Names the occasion, such as a charging session. Each is told only once. */
  key: string;
  /** The site's name is shown beside it, so leave that out. */
  title: string;
  body: string;
  /** Tells only this member, instead of all. */
  userId?: string;
}

const TOGGLE_OF: Record<NotificationKind, keyof NotificationSettings> = {
  offline: 'connection',
  back_online: 'connection',
  charging_done: 'chargingDone',
  target_at_risk: 'chargingAtRisk',
  not_plugged_in: 'chargingAtRisk',
  car_not_drawing: 'chargingAtRisk',
  charger_fault: 'chargerFault',
  ticket_answered: 'ticketAnswered',
};

const MAIL_FOOTER =
  'You can choose which e-mails you get in Noonwatt, under Settings.';

interface Recipient {
  userId: string;
  email: string;
  choices: Partial<NotificationSettings>;
  siteName: string;
}

/** Gives the members who had not been told yet. */
const RECORD = prepared(
  'record-notification',
  `WITH recorded AS (
     INSERT INTO notifications
       (site_id, user_id, kind, key, title, body, created_at)
     SELECT site_id, user_id, $3, $4, $5, $6, $7 FROM memberships
     WHERE site_id = $1 AND user_id = coalesce($2, user_id)
     ORDER BY user_id FOR KEY SHARE
     ON CONFLICT DO NOTHING
     RETURNING site_id, user_id)
   SELECT users.id AS "userId", users.email,
     users.notification_settings AS choices, sites.name AS "siteName"
   FROM recorded
   JOIN users ON users.id = recorded.user_id
   JOIN sites ON sites.id = recorded.site_id`,
);

@Injectable()
export class Notifier {
  constructor(
    private readonly db: Database,
    private readonly outbox: Outbox,
    private readonly clock: Clock,
  ) {}

  /** Rings the members' bells, and mails those who want it. */
  raise(notice: Notice, outer?: EntityManager): Promise<void> {
    const { siteId, userId, kind, key, title, body } = notice;
    const toggle = TOGGLE_OF[kind];
    return this.db.transaction(async manager => {
      const recipients = await this.db.query<Recipient>(
        RECORD,
        [siteId, userId, kind, key, title, body, new Date(this.clock.now())],
        manager,
      );
      for (const recipient of recipients) {
        if (
          recipient.choices[toggle] ??
          DEFAULT_NOTIFICATION_SETTINGS[toggle]
        ) {
          await this.mail(notice, recipient, manager);
        }
      }
    }, outer);
  }

  private mail(
    { siteId, title, body }: Notice,
    { userId, email, siteName }: Recipient,
    manager: EntityManager,
  ): Promise<void> {
    const subject = `${siteName}: ${title}`;
    const text = `${body}\n\n${MAIL_FOOTER}`;
    return this.outbox.send(
      { to: email, subject, text, siteId, userId },
      manager,
    );
  }
}
