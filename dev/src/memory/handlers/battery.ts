import { commandForMode } from '@noonwatt/core/commands';
import {
  type Battery,
  type batteryRoutes,
  siteErrors,
} from '@noonwatt/core/contract';
import { batteryOf } from '@noonwatt/core/control-loop';
import type { Instant } from '@noonwatt/core/time';
import { postCommand, setupOf, statusOf } from '../control.ts';
import type { HandlersOf } from '../handler.ts';
import type { MemorySite } from '../memory-site.ts';

const batteryAt = (site: MemorySite, now: Instant): Battery =>
  batteryOf(statusOf(site, now));

export const batteryHandlers: HandlersOf<typeof batteryRoutes> = {
  getBattery: ({ site, now }) => batteryAt(site, now),

  updateBattery({ site, role, now, body: { mode, targetSoc, ...settings } }) {
    const changesSize = settings.capacityKwh ?? settings.maxPowerW;
    if (changesSize && role !== 'owner') throw siteErrors.ownersOnly();
    const command = commandForMode(batteryAt(site, now), { mode, targetSoc });
    if (command) postCommand(site, command, now);
    const setup = setupOf(site);
    setup.battery = { ...setup.battery, ...settings };
    return batteryAt(site, now);
  },
};
