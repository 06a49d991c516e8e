import type { NotificationSettings } from '@noonwatt/core/contract';
import { MINUTE } from '@noonwatt/core/time';
import { api } from './api';
import { RemoteStore } from './remote/remote-store';

export const notificationsStore = new RemoteStore('listNotifications', {
  pollMs: MINUTE,
});

export const mailSettingsStore = new RemoteStore('getNotificationSettings');

export async function markNotificationsRead(upTo: string): Promise<void> {
  await api.markNotificationsRead({ body: { upTo } });
  await notificationsStore.refresh();
}

export async function changeMailSettings(
  body: Partial<NotificationSettings>,
): Promise<void> {
  mailSettingsStore.set({}, await api.updateNotificationSettings({ body }));
}
