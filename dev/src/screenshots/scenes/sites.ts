import type { Scenes } from '../scene.ts';

export const sitesScenes: Scenes = {
  'sign-in': {
    as: 'visitor',
    async play({ phone, shoot }) {
      await shoot('sign-in');
      await phone.tap('Create an account');
      await shoot('sign-up');
      await phone.tap('Back');
      await phone.page.getByLabel('E-mail').fill('visitor@example.com');
      await phone.tap('Send me a magic link');
      await shoot('sign-in-magic-link');
      await phone.tap('Send link');
      await phone.page.getByLabel('Code').fill('481');
      await shoot('sign-in-code');
    },
  },
  pairing: {
    as: 'newcomer',
    async play({ phone, shoot }) {
      await shoot('pairing');
      await phone.tap('Pair');
      await shoot('pairing-mistakes');
      await phone.tap('Account');
      await shoot('account');
    },
  },
  dashboard: {
    async play({ phone, shoot }) {
      await shoot('dashboard');
      await phone.setAirplaneMode(true);
      await phone.relaunch();
      await shoot('dashboard-offline');
    },
  },
  'unsaved-form': {
    async play({ phone, shoot }) {
      await phone.tap('Support', 'Open a ticket');
      await phone.fill({ Subject: 'A question' });
      await phone.tap('Settings', /switch site/, 'All sites');
      await shoot('unsaved-form');
    },
  },
  'dashboard-flat': {
    site: 'flat',
    play: ({ shoot }) => shoot('dashboard-flat'),
  },
  'site-list': {
    site: 'works',
    async play({ phone, shoot }) {
      await shoot('dashboard-business');
      await phone.tap(/switch site/);
      await shoot('site-switcher');
      await phone.tap('All sites');
      await shoot('site-list');
    },
  },
};
