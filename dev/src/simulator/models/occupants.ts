import { MINUTE } from '@noonwatt/core/time';
import { type Conditions, isWeekend } from './climate.ts';
import { Noise } from './noise.ts';
import { isWithin, type SiteSpec } from '../site-spec.ts';

const bump = (hour: number, peak: number, width: number): number =>
  Math.exp(-(((hour - peak) / width) ** 2));

function homeActivity({ day, hour }: Conditions): number {
  const daytime = isWeekend(day)
    ? 0.6 * bump(hour, 12, 3.5)
    : 0.55 * bump(hour, 7.25, 0.9) + 0.12 * bump(hour, 13, 4);
  return daytime + bump(hour, 18.5, 1.2) + 0.45 * bump(hour, 21, 1.5);
}

function businessActivity({ day, hour }: Conditions): number {
  if (isWeekend(day) || !isWithin([6, 19], hour)) return 0;
  return 0.3 + 0.7 * Math.max(bump(hour, 9.5, 2.5), bump(hour, 15, 2.2));
}

/** The load that has no meter of its own: lights, cooking, the fridge. */
export function unmeteredLoadOf(spec: SiteSpec): (now: Conditions) => number {
  const activityAt = spec.type === 'home' ? homeActivity : businessActivity;
  const noise = new Noise(spec.seed);
  const days = noise.fork('days');
  const bustle = noise.fork('bustle');
  const fridge = noise.fork('fridge');

  return now => {
    const activity =
      activityAt(now) *
      (0.8 + 0.4 * now.winter) *
      (0.7 + 0.6 * days.pick(now.day)) *
      (0.5 + 2 * bustle.drift(now.at / (6 * MINUTE)) ** 2);
    const isCooling = fridge.pick(now.at / (20 * MINUTE)) < 0.4;
    return spec.alwaysOnW * (isCooling ? 1.4 : 1) + spec.activeW * activity;
  };
}
