import { z } from 'zod';
import { idSchema, instantSchema } from './fields.ts';
import type { RouteTable } from './route.ts';

/** One "E-mail me" toggle each. The bell shows everything either way. */
const notificationSettingsSchema = z.object({
  connection: z.boolean(),
  chargingDone: z.boolean(),
  chargingAtRisk: z.boolean(),
  chargerFault: z.boolean(),
  ticketAnswered: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

/** Mail what needs attention, and spare users a daily "all went well". */
export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  connection: true,
  chargingDone: false,
  chargingAtRisk: true,
  chargerFault: true,
  ticketAnswered: true,
};

const notificationKindSchema = z.enum([
  'offline',
  'back_online',
  'charging_done',
  'target_at_risk',
  'not_plugged_in',
  'car_not_drawing',
  'charger_fault',
  'ticket_answered',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

const notificationSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  siteName: z.string(),
  kind: notificationKindSchema,
  title: z.string(),
  body: z.string(),
  createdAt: instantSchema,
  read: z.boolean(),
});
export type SiteNotification = z.infer<typeof notificationSchema>;

export const notificationRoutes = {
  listNotifications: {
    method: 'GET',
    path: 'notifications',
    access: 'user',
    summary: "The caller's latest 100 notifications, newest first",
    reply: z.array(notificationSchema),
  },
  markNotificationsRead: {
    method: 'POST',
    path: 'notifications/read',
    access: 'user',
    summary: 'Mark notifications as read, up to the newest that was shown',
    body: z.object({ upTo: instantSchema }),
  },
  getNotificationSettings: {
    method: 'GET',
    path: 'me/notification-settings',
    access: 'user',
    summary: 'Which notifications the caller is mailed',
    reply: notificationSettingsSchema,
  },
  updateNotificationSettings: {
    method: 'PATCH',
    path: 'me/notification-settings',
    access: 'user',
    summary: 'Choose which notifications to be mailed',
    body: notificationSettingsSchema.partial(),
    reply: notificationSettingsSchema,
  },
} as const satisfies RouteTable;
