import { SECOND } from '@noonwatt/core/time';
import type {
  BatterySpec,
  ChargerSpec,
  DeviceSpec,
  SiteSpec,
} from './site-spec.ts';

// Make others by spreading: `{ ...FLAT, pvKwp: 5, devices: [BOILER] }`.

export const HOME_BATTERY: BatterySpec = {
  capacityWh: 10_000,
  maxPowerW: 5000,
  soc: 60,
};

export const HOME_CHARGER: ChargerSpec = {
  minPowerW: 1380,
  maxPowerW: 7360,
  lagMs: 3 * SECOND,
  drawRatio: 0.98,
};

export const HEAT_PUMP: DeviceSpec = {
  key: 'heat-pump',
  name: 'Heat pump',
  kind: 'heat_pump',
  ratedW: 1600,
};

export const BOILER: DeviceSpec = {
  key: 'boiler',
  name: 'Boiler',
  kind: 'socket',
  ratedW: 1800,
  timer: [13, 14.25],
};

/** A flat with nothing but a meter. */
export const FLAT: SiteSpec = {
  seed: 2,
  type: 'home',
  lat: 50.85,
  lon: 4.35,
  timezone: 'Europe/Brussels',
  pvKwp: 0,
  tilt: 35,
  azimuth: 180,
  alwaysOnW: 70,
  activeW: 420,
  devices: [],
};

/** A house with everything: solar, a battery, a car and six devices. */
export const HOME: SiteSpec = {
  ...FLAT,
  seed: 1,
  lat: 51.05,
  lon: 3.72,
  pvKwp: 8.4,
  alwaysOnW: 120,
  activeW: 620,
  battery: HOME_BATTERY,
  charger: HOME_CHARGER,
  devices: [
    HEAT_PUMP,
    BOILER,
    {
      key: 'towel-rail',
      name: 'Towel rail',
      kind: 'socket',
      ratedW: 450,
      timer: [6.5, 7.5],
    },
    {
      key: 'washing-machine',
      name: 'Washing machine',
      kind: 'appliance_meter',
      ratedW: 1500,
      daysAWeek: 4,
      starts: [8, 15],
      runHours: 1.5,
    },
    {
      key: 'dryer',
      name: 'Dryer',
      kind: 'appliance_meter',
      ratedW: 2100,
      daysAWeek: 2,
      starts: [12, 19],
      runHours: 2,
    },
    {
      key: 'dishwasher',
      name: 'Dishwasher',
      kind: 'appliance_meter',
      ratedW: 1300,
      daysAWeek: 6,
      starts: [19, 22],
      runHours: 1.75,
    },
  ],
};

const several = (count: number, device: DeviceSpec): DeviceSpec[] =>
  Array.from({ length: count }, (_, index) => ({
    ...device,
    key: `${device.key}-${index + 1}`,
    name: `${device.name} ${index + 1}`,
  }));

/** A works with 500 kWp on its roof and 50 devices. */
export const BUSINESS: SiteSpec = {
  ...FLAT,
  seed: 3,
  type: 'business',
  lat: 51.26,
  lon: 4.4,
  pvKwp: 500,
  tilt: 15,
  alwaysOnW: 14_000,
  activeW: 52_000,
  battery: { capacityWh: 200_000, maxPowerW: 100_000, soc: 45 },
  charger: {
    ...HOME_CHARGER,
    minPowerW: 4140,
    maxPowerW: 22_080,
    drawRatio: 1.02,
  },
  devices: [
    ...several(6, { ...HEAT_PUMP, ratedW: 7000 }),
    ...several(14, {
      key: 'forklift-bay',
      name: 'Forklift bay',
      kind: 'socket',
      ratedW: 2800,
      timer: [12, 15],
    }),
    ...several(30, {
      key: 'packing-line',
      name: 'Packing line',
      kind: 'appliance_meter',
      ratedW: 4500,
      daysAWeek: 6,
      starts: [6, 11],
      runHours: 7,
    }),
  ],
};
