import type { Scenes } from '../scene.ts';

export const moneyScenes: Scenes = {};
