import {
  DAY,
  HOUR,
  type Instant,
  MINUTE,
  wallClockReader,
} from '@noonwatt/core/time';
import { Noise } from './noise.ts';
import type { SiteSpec } from '../site-spec.ts';

export const YEAR = 365.25 * DAY;
const COLDEST_DAY_OF_YEAR = 20;

/** The hour and the weather at a site. */
export interface Conditions {
  at: Instant;
  /** Local days since 1970. */
  day: number;
  /** On the local clock, with its fraction. */
  hour: number;
  /** 0 at the height of summer, 1 in the depth of winter. */
  winter: number;
  temperatureC: number;
  /** The share of a clear sky's light that gets through. */
  clearness: number;
}

export function isWeekend(day: number): boolean {
  // 1970 began on a Thursday.
  return day % 7 === 2 || day % 7 === 3;
}

/** A temperate climate: seasons, spells of some days, and passing cloud. */
export function climateOf(spec: SiteSpec): (at: Instant) => Conditions {
  const wallClockAt = wallClockReader(spec.timezone);
  const noise = new Noise(spec.seed);
  const spells = noise.fork('spells');
  const clouds = noise.fork('clouds');
  const warmth = noise.fork('warmth');

  return at => {
    const wallClock = wallClockAt(at);
    const hour = (wallClock % DAY) / HOUR;
    const yearAngle = (2 * Math.PI * (at - COLDEST_DAY_OF_YEAR * DAY)) / YEAR;
    const winter = (1 + Math.sign(spec.lat) * Math.cos(yearAngle)) / 2;
    const cover =
      1.5 * spells.drift(at / (0.8 * DAY)) +
      0.5 * clouds.drift(at / (11 * MINUTE)) +
      0.25 * winter -
      0.6;
    return {
      at,
      day: Math.floor(wallClock / DAY),
      hour,
      winter,
      temperatureC:
        14 -
        15 * winter +
        10 * warmth.drift(at / (4 * DAY)) +
        3.5 * Math.cos((2 * Math.PI * (hour - 15)) / 24),
      clearness: 1 - 0.86 * Math.min(1, Math.max(0, cover)),
    };
  };
}
