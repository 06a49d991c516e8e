import type { Scenes } from '../scene.ts';

export const importsScenes: Scenes = {};
