import {
  DAY,
  type LocalTime,
  MINUTE,
  minutesOf,
  QUARTER_HOUR,
  type WallClock,
} from '../time/index.ts';

const QUARTERS_PER_DAY = DAY / QUARTER_HOUR;
const QUARTERS_PER_WEEK = 7 * QUARTERS_PER_DAY;
/** Clocks count from 1 January 1970, a Thursday. */
const WEEKDAY_OF_EPOCH = 4;

interface WeeklyBand {
  days: number[];
  startTime: LocalTime;
  endTime: LocalTime;
}

function quarterOfDay(time: LocalTime): number {
  return (minutesOf(time) * MINUTE) / QUARTER_HOUR;
}

/** The quarter-hours of the week that a band covers, from Sunday 00:00. */
function quartersOf(band: WeeklyBand): number[] {
  const first = quarterOfDay(band.startTime);
  const span = quarterOfDay(band.endTime) - first;
  const length = span > 0 ? span : span + QUARTERS_PER_DAY;
  return band.days.flatMap(day =>
    Array.from(
      { length },
      (_, step) => (day * QUARTERS_PER_DAY + first + step) % QUARTERS_PER_WEEK,
    ),
  );
}

/** The index of the first band that shares time with one before it. */
export function firstOverlappingBand(bands: WeeklyBand[]): number | null {
  const taken = new Set<number>();
  for (const [index, band] of bands.entries()) {
    const quarters = quartersOf(band);
    if (quarters.some(quarter => taken.has(quarter))) return index;
    quarters.forEach(quarter => taken.add(quarter));
  }
  return null;
}

/** Finds the band that covers a local time, in constant time. */
export function bandFinder<Band extends WeeklyBand>(
  bands: Band[],
): (wallClock: WallClock) => Band | undefined {
  const byQuarterOfWeek = new Map(
    bands.flatMap(band => quartersOf(band).map(quarter => [quarter, band])),
  );
  return wallClock => {
    const sinceSunday = wallClock + WEEKDAY_OF_EPOCH * DAY;
    const quarter = Math.floor(sinceSunday / QUARTER_HOUR);
    return byQuarterOfWeek.get(quarter % QUARTERS_PER_WEEK);
  };
}
