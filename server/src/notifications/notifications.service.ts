import { Injectable } from '@nestjs/common';
import {
  DEFAULT_NOTIFICATION_SETTINGS,
  type NotificationSettings,
  type SiteNotification,
} from '@noonwatt/core/contract';
import { Database, prepared } from '../database/database.ts';

type Choices = Partial<NotificationSettings>;
type NotificationRow = Omit<SiteNotification, 'createdAt'> & {
  createdAt: Date;
};

const LIST = prepared(
  'list-notifications',
  `SELECT notifications.id, site_id AS "siteId", sites.name AS "siteName",
     kind, title, body, read, notifications.created_at AS "createdAt"
   FROM notifications JOIN sites ON sites.id = site_id
   WHERE user_id = $1 ORDER BY notifications.created_at DESC LIMIT 100`,
);

const MARK_READ = `
  UPDATE notifications SET read = true
  WHERE user_id = $1 AND created_at <= $2 AND NOT read`;

const FIND_CHOICES = `
  SELECT notification_settings AS choices FROM users WHERE id = $1`;

/** Merges in SQL, so that toggles flipped in quick succession all hold. */
const ADD_CHOICES = `
  UPDATE users SET notification_settings = notification_settings || $2
  WHERE id = $1`;

/** A user's bell and toggles. */
@Injectable()
export class NotificationsService {
  constructor(private readonly db: Database) {}

  async list(userId: string): Promise<SiteNotification[]> {
    const rows = await this.db.query<NotificationRow>(LIST, [userId]);
    return rows.map(row => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
    }));
  }

  async markRead(userId: string, upTo: string): Promise<void> {
    await this.db.query(MARK_READ, [userId, new Date(upTo)]);
  }

  async settings(userId: string): Promise<NotificationSettings> {
    const [user] = await this.db.query<{ choices: Choices }>(FIND_CHOICES, [
      userId,
    ]);
    return { ...DEFAULT_NOTIFICATION_SETTINGS, ...user?.choices };
  }

  async choose(
    userId: string,
    choices: Choices,
  ): Promise<NotificationSettings> {
    await this.db.query(ADD_CHOICES, [userId, choices]);
    return this.settings(userId);
  }
}
