import type { Scenes } from '../scene.ts';
import { batteryScenes } from './battery.ts';
import { chargerScenes } from './charger.ts';
import { comparisonScenes } from './comparison.ts';
import { devicesScenes } from './devices.ts';
import { historyScenes } from './history.ts';
import { importsScenes } from './imports.ts';
import { moneyScenes } from './money.ts';
import { optimisationScenes } from './optimisation.ts';
import { shellScenes } from './shell.ts';

export const SCENES: Scenes = {
  ...shellScenes,
  ...historyScenes,
  ...comparisonScenes,
  ...moneyScenes,
  ...chargerScenes,
  ...batteryScenes,
  ...devicesScenes,
  ...optimisationScenes,
  ...importsScenes,
};
