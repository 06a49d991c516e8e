import {
  DEFAULT_NOTIFICATION_SETTINGS,
  type notificationRoutes,
  type SiteNotification,
  type User,
} from '@noonwatt/core/contract';
import type { HandlersOf } from '../handler.ts';
import { keptFor } from '../memory-state.ts';

/** Newest first. Nothing here raises one, so a test adds its own. */
export const notificationsOf = keptFor<User, SiteNotification[]>(() => []);

const settingsOf = keptFor(() => ({ ...DEFAULT_NOTIFICATION_SETTINGS }));

export const notificationHandlers: HandlersOf<typeof notificationRoutes> = {
  listNotifications: ({ user }) => notificationsOf(user),

  markNotificationsRead({ user, body }) {
    for (const each of notificationsOf(user)) {
      each.read ||= Date.parse(each.createdAt) <= Date.parse(body.upTo);
    }
  },

  getNotificationSettings: ({ user }) => settingsOf(user),
  updateNotificationSettings: ({ user, body }) =>
    Object.assign(settingsOf(user), body),
};
