import type { Scenes } from '../scene.ts';

export const historyScenes: Scenes = {};
