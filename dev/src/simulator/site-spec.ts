import type { BodyOf } from '@noonwatt/core/contract';
import type { TimeZone } from '@noonwatt/core/time';

/** From one local hour up to another, as in `[13, 14.5]`. */
export type Hours = readonly [from: number, to: number];

export function isWithin([from, to]: Hours, hour: number): boolean {
  return hour >= from && hour < to;
}

export interface BatterySpec {
  capacityWh: number;
  maxPowerW: number;
  /** The level at the start, in percent. */
  soc: number;
}

export interface ChargerSpec {
  minPowerW: number;
  maxPowerW: number;
  /** How long the car takes to follow a command. */
  lagMs: number;
  /** What the car draws for each watt that it is offered. */
  drawRatio: number;
}

interface DeviceBase {
  /** The `id` under which the gateway reports it. */
  key: string;
  name: string;
  ratedW: number;
}

export type DeviceSpec = DeviceBase &
  (
    | { kind: 'heat_pump' }
    /** Off until it is switched on. In the simulated past it ran on a timer. */
    | { kind: 'socket'; timer: Hours }
    /** Runs once on some days, from a time within `starts`. */
    | {
        kind: 'appliance_meter';
        daysAWeek: number;
        starts: Hours;
        runHours: number;
      }
  );

/** All that makes one simulated site. The same spec gives the same figures. */
export interface SiteSpec {
  seed: number;
  type: 'home' | 'business';
  lat: number;
  lon: number;
  timezone: TimeZone;
  /** 0 for a site without panels. */
  pvKwp: number;
  tilt: number;
  azimuth: number;
  alwaysOnW: number;
  /** What its people add at their busiest, apart from the car and devices. */
  activeW: number;
  battery?: BatterySpec;
  charger?: ChargerSpec;
  devices: readonly DeviceSpec[];
}

/** What its owner would enter when pairing, but for the name. */
export function detailsOf(
  spec: SiteSpec,
): Omit<BodyOf<'pairSite'>, 'name' | 'pairingCode'> {
  const { type, lat, lon, timezone, pvKwp, tilt, azimuth } = spec;
  return { type, lat, lon, timezone, pvKwp, tilt, azimuth };
}
