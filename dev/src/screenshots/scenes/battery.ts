import type { Scenes } from '../scene.ts';

export const batteryScenes: Scenes = {};
