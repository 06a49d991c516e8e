import {
  contains,
  DAY,
  HOUR,
  type Instant,
  type Interval,
  offsetAt,
  wallClockReader,
} from '@noonwatt/core/time';
import { range } from 'd3-array';
import { isWeekend } from './climate.ts';
import type { House } from '../house.ts';
import { Noise } from './noise.ts';
import { type Hours, isWithin, type SiteSpec } from '../site-spec.ts';

const STAYS_A_WEEK = 4;
/** In the simulated past the car waited for the night or the midday sun. */
const CHARGING_HOURS: Hours[] = [
  [1.5, 6],
  [11, 16],
];

/** From plugging in to driving off, and what the car had room for. */
export interface CarStay extends Interval {
  energyWh: number;
}

/** The car's stays that touch an interval: overnight at home, by day at work. */
export function carStays(spec: SiteSpec, { start, end }: Interval): CarStay[] {
  if (!spec.charger) return [];
  const noise = new Noise(spec.seed).fork('car');
  const isAtWork = spec.type === 'business';

  return range(Math.floor(start / DAY) - 2, Math.ceil(end / DAY) + 1)
    .filter(day => !(isAtWork && isWeekend(day)))
    .filter(day => noise.pick(4 * day) < STAYS_A_WEEK / 7)
    .map(day => {
      const [arrival, departure] =
        isAtWork || isWeekend(day) ? [9, 16] : [17.5, 24 + 7];
      const midnight = day * DAY - offsetAt(day * DAY, spec.timezone);
      const near = (hour: number, draw: number): Instant =>
        midnight + Math.round((hour + noise.pick(4 * day + draw)) * HOUR);
      return {
        start: near(arrival, 1),
        end: near(departure, 2),
        energyWh: Math.round(6000 + 13_000 * noise.pick(4 * day + 3)),
      };
    })
    .filter(stay => stay.end > start && stay.start < end);
}

/**
 * What people and timers did in a house's past, where no server steered it.
 * Call the result with each instant in turn.
 */
export function routineOf(
  { spec, charger, devices }: House,
  interval: Interval,
): (at: Instant) => void {
  const wallClockAt = wallClockReader(spec.timezone);
  const stays = carStays(spec, interval);

  return at => {
    const hour = (wallClockAt(at) % DAY) / HOUR;
    for (const device of devices) {
      if (device.spec.kind !== 'socket') continue;
      device.obey({ action: isWithin(device.spec.timer, hour) ? 'on' : 'off' });
    }
    if (!charger) return;

    if (stays[0] && stays[0].end <= at) stays.shift();
    const [stay] = stays;
    if (!stay || !contains(stay, at)) charger.unplug();
    else if (!charger.isPluggedIn) charger.plugIn(stay.energyWh);
    const isDue = CHARGING_HOURS.some(hours => isWithin(hours, hour));
    charger.setting = { action: isDue ? 'start' : 'stop' };
  };
}
