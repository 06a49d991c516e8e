export type NotificationParams = {
  Notifications: undefined;
  MailSettings: undefined;
};

export const notificationScreens = {};
