import type { Scenes } from '../scene.ts';

export const optimisationScenes: Scenes = {};
