import { MailSettingsScreen } from './MailSettingsScreen';
import { NotificationsScreen } from './NotificationsScreen';

export type NotificationParams = {
  Notifications: undefined;
  MailSettings: undefined;
};

export const notificationScreens = {
  Notifications: NotificationsScreen,
  MailSettings: MailSettingsScreen,
};
