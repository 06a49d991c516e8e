import type { Scenes } from '../scene.ts';

export const batteryScenes: Scenes = {
  battery: {
    async play({ phone, shoot }) {
      await phone.tap('Battery');
      await shoot('battery');
      await phone.tap('Reserve');
      await shoot('battery-reserve');
    },
  },
  'battery-size': {
    site: 'works',
    async play({ phone, shoot }) {
      await phone.tap('Battery');
      await shoot('battery-unsized');
      await phone.tap('Enter its size');
      await shoot('battery-size');
    },
  },
};
