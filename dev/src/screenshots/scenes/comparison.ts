import type { Scenes } from '../scene.ts';

export const comparisonScenes: Scenes = {};
