import {
  type Charger,
  chargerErrors,
  type ChargerPriority,
  type ChargerSettings,
  DEFAULT_CHARGER_SETTINGS,
  type Role,
  siteErrors,
} from '../contract/index.ts';

export type SavedCharger = ChargerSettings & Pick<Charger, 'powerConfirmed'>;

export const NEW_CHARGER: SavedCharger = {
  ...DEFAULT_CHARGER_SETTINGS,
  powerConfirmed: false,
};

export function changeCharger(
  charger: SavedCharger,
  change: Partial<ChargerSettings>,
  role: Role,
): SavedCharger {
  const { priority, ...limits } = change;
  if (role !== 'owner' && Object.keys(limits).length > 0) {
    throw siteErrors.ownersOnly();
  }
  const changed = { ...charger, ...change };
  if (changed.minPowerW > changed.maxPowerW) throw chargerErrors.powerRange();
  return {
    ...changed,
    powerConfirmed: charger.powerConfirmed || limits.maxPowerW !== undefined,
  };
}

/** Fastest would fill the car before a schedule had its say. */
export function priorityForSchedules(
  priority: ChargerPriority,
): ChargerPriority {
  return priority === 'fastest' ? 'solar_only' : priority;
}
