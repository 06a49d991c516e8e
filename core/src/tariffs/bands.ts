import {
  type LocalTime,
  MINUTE,
  minutesOf,
  QUARTER_HOUR,
  quarterOfDay,
  QUARTERS_A_DAY,
  type WallClock,
  weekdayAt,
} from '../time/index.ts';

const QUARTERS_A_WEEK = 7 * QUARTERS_A_DAY;

interface WeeklyBand {
  days: number[];
  startTime: LocalTime;
  endTime: LocalTime;
}

function quarterOfTime(time: LocalTime): number {
  return (minutesOf(time) * MINUTE) / QUARTER_HOUR;
}

/** The quarter-hours of the week that a band covers, from Sunday 00:00. */
function quartersOf(band: WeeklyBand): number[] {
  const first = quarterOfTime(band.startTime);
  const span = quarterOfTime(band.endTime) - first;
  const length = span > 0 ? span : span + QUARTERS_A_DAY;
  return band.days.flatMap(day =>
    Array.from(
      { length },
      (_, step) => (day * QUARTERS_A_DAY + first + step) % QUARTERS_A_WEEK,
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
  return wallClock =>
    byQuarterOfWeek.get(
      weekdayAt(wallClock) * QUARTERS_A_DAY + quarterOfDay(wallClock),
    );
}
