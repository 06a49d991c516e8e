import type { Scenes } from '../scene.ts';
import { batteryScenes } from './battery.ts';
import { chargerScenes } from './charger.ts';
import { comparisonScenes } from './comparison.ts';
import { devicesScenes } from './devices.ts';
import { historyScenes } from './history.ts';
import { importsScenes } from './imports.ts';
import { moneyScenes } from './money.ts';
import { optimisationScenes } from './optimisation.ts';
import { settingsScenes } from './settings.ts';
import { sitesScenes } from './sites.ts';
import { tourScenes } from './tours.ts';

export const SCENES: Scenes = {
  ...sitesScenes,
  ...settingsScenes,
  ...historyScenes,
  ...comparisonScenes,
  ...moneyScenes,
  ...chargerScenes,
  ...batteryScenes,
  ...devicesScenes,
  ...optimisationScenes,
  ...importsScenes,
  ...tourScenes,
};
