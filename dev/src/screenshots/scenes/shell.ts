import type { Scenes } from '../scene.ts';

export const shellScenes: Scenes = {
  'sign-in': { as: 'visitor', play: ({ shoot }) => shoot('sign-in') },
  dashboard: { play: ({ shoot }) => shoot('dashboard') },
};
