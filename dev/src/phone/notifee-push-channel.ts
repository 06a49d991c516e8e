import type { PushMessage } from '@noonwatt/app/src/domain';
import notifee, { AndroidImportance } from '@notifee/react-native';
import { LocalPushChannel } from '../push/local-push-channel.ts';

async function display(message: PushMessage): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'test-messages',
    name: 'Test messages',
    importance: AndroidImportance.HIGH,
  });
  await notifee.displayNotification({
    ...message,
    android: {
      channelId,
      smallIcon: 'mark_monochrome',
      pressAction: { id: 'default' },
    },
  });
}

/** Shows each of its messages as a local notification too. */
export class NotifeePushChannel extends LocalPushChannel {
  constructor() {
    super();
    this.onMessage(message => void display(message));
  }

  override async register(): Promise<void> {
    await super.register();
    await notifee.requestPermission();
  }
}
