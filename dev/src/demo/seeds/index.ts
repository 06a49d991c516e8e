import type { Demo } from '../demo.ts';
import { seedBattery } from './battery.ts';
import { seedCharger } from './charger.ts';
import { seedDevices } from './devices.ts';
import { seedHistory } from './history.ts';
import { seedImports } from './imports.ts';
import { seedMembers } from './members.ts';
import { publishPrices, seedTariffs } from './money.ts';
import { seedNotifications } from './notifications.ts';
import { seedPostcodes } from './postcodes.ts';
import { seedSupport } from './support.ts';

/** In the order in which they build on each other. */
export const SEEDS: ((demo: Demo) => Promise<void>)[] = [
  seedPostcodes,
  seedMembers,
  publishPrices,
  seedTariffs,
  seedHistory,
  seedImports,
  seedDevices,
  seedBattery,
  seedCharger,
  seedSupport,
  seedNotifications,
];
