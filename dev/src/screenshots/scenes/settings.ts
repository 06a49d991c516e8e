import type { Scenes } from '../scene.ts';

export const settingsScenes: Scenes = {
  settings: {
    async play({ phone, shoot }) {
      await phone.tap('Settings');
      await shoot('settings');
      for (const [row, picture] of Object.entries({
        'Site details': 'site-details',
        Members: 'members',
        'Notification settings': 'notification-settings',
        'Change password': 'password',
      })) {
        await phone.tap(row);
        await shoot(picture);
        await phone.tap('Back');
      }
      await phone.tap('Delete site');
      await shoot('delete-site');
    },
  },
  support: {
    async play({ phone, shoot }) {
      await phone.tap('Support');
      await shoot('support');
      await phone.tap('Answered');
      await shoot('ticket');
      await phone.tap('Back');
      await phone.tap('Open a ticket');
      await shoot('new-ticket');
    },
  },
  notifications: {
    site: 'works',
    async play({ phone, shoot }) {
      await phone.tap(/^Notifications/);
      await shoot('notifications');
    },
  },
};
