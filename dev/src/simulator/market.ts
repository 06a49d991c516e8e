import {
  addDays,
  HOUR,
  type Instant,
  type Interval,
  localDateAt,
  localTimeAt,
  QUARTER_HOUR,
  startOfDay,
} from '@noonwatt/core/time';
import { range } from 'd3-array';
import { climateOf, isWeekend } from './models/climate.ts';
import { Noise } from './models/noise.ts';
import { HOME } from './sites.ts';

export const MARKET = { zone: 'BE', currency: 'EUR' };
const PUBLISHED_AT = '13:00';

interface Quote extends Interval {
  pricePerMwh: number;
}

/** The end of today, and from early afternoon the end of tomorrow. */
export function publishedUntil(now: Instant): Instant {
  const { timezone } = HOME;
  const days = localTimeAt(now, timezone) < PUBLISHED_AT ? 1 : 2;
  return startOfDay(addDays(localDateAt(now, timezone), days), timezone);
}

/**
 * A plausible day-ahead market: dear mornings and evenings, a dip at night, and
 * one at noon that goes below zero on sunny weekends.
 */
export function simulateMarket({ start, end }: Interval): Quote[] {
  const conditionsAt = climateOf(HOME);
  const noise = new Noise(HOME.seed);
  const fuel = noise.fork('fuel');
  const wind = noise.fork('wind');
  const bids = noise.fork('bids');

  return range(start, end, QUARTER_HOUR).map(at => {
    const { day, hour, winter, clearness } = conditionsAt(at);
    const around = (peakHour: number, width: number): number =>
      Math.exp(-(((hour - peakHour) / width) ** 2));
    const level =
      35 +
      25 * winter +
      35 * fuel.drift(day / 45) +
      35 * wind.drift(at / (40 * HOUR)) -
      (isWeekend(day) ? 18 : 0);
    const shape =
      35 * around(8, 1.6) +
      70 * around(20 - 2 * winter, 2) -
      22 * around(3.5, 2.2) -
      (105 - 85 * winter) * clearness * around(13.5, 3);
    const price = level + shape + 8 * bids.drift(at / HOUR);
    return {
      start: at,
      end: at + QUARTER_HOUR,
      pricePerMwh: Number(price.toFixed(2)),
    };
  });
}
