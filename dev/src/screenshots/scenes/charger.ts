import type { Scenes } from '../scene.ts';

export const chargerScenes: Scenes = {};
