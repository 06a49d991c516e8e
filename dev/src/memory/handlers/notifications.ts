import {
  DEFAULT_NOTIFICATION_SETTINGS,
  type notificationRoutes,
} from '@noonwatt/core/contract';
import type { HandlersOf } from '../handler.ts';
import { keptFor } from '../memory-state.ts';

const settingsOf = keptFor(() => ({ ...DEFAULT_NOTIFICATION_SETTINGS }));

export const notificationHandlers: HandlersOf<typeof notificationRoutes> = {
  listNotifications: ({ state }) => state.notifications,

  markNotificationsRead({ state, body }) {
    for (const each of state.notifications) {
      each.read ||= Date.parse(each.createdAt) <= Date.parse(body.upTo);
    }
  },

  getNotificationSettings: ({ user }) => settingsOf(user),
  updateNotificationSettings: ({ user, body }) =>
    Object.assign(settingsOf(user), body),
};
