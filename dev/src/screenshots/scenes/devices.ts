import type { Scenes } from '../scene.ts';

export const devicesScenes: Scenes = {};
