import {
  DAY,
  floorTo,
  type Instant,
  type TimeZone,
  toIso,
  utcDateOf,
  wallClockReader,
} from '../../time/index.ts';

// `toIso` is the slowest step of a long list, so these reuse its pieces.

/** At most a day's minutes, which every list shares. */
const clockOf = remembered(sinceMidnight => toIso(sinceMidnight).slice(11, 19));

/** `toIso` for a run of whole minutes. */
export function utcStampWriter(): (instant: Instant) => string {
  const dateTimeOf = dateTimeWriter();
  return instant => `${dateTimeOf(instant)}.000Z`;
}

/** Writes `2026-01-01T00:00:00+01:00`, which tells a repeated hour apart. */
export function siteStampWriter(zone: TimeZone): (instant: Instant) => string {
  const wallClockAt = wallClockReader(zone);
  const dateTimeOf = dateTimeWriter();
  return instant => {
    const wallClock = wallClockAt(instant);
    const sign = wallClock < instant ? '-' : '+';
    const offset = clockOf(Math.abs(wallClock - instant)).slice(0, 5);
    return `${dateTimeOf(wallClock)}${sign}${offset}`;
  };
}

function dateTimeWriter(): (time: number) => string {
  const dateOf = remembered(midnight => `${utcDateOf(midnight)}T`);
  return time => {
    const midnight = floorTo(time, DAY);
    return dateOf(midnight) + clockOf(time - midnight);
  };
}

function remembered(write: (time: number) => string): (time: number) => string {
  const texts = new Map<number, string>();
  return time => {
    let text = texts.get(time);
    if (text === undefined) texts.set(time, (text = write(time)));
    return text;
  };
}
