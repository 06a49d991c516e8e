import { sort, union } from 'd3-array';
import type { QuarterSeries } from '../../energy/index.ts';
import {
  datesBetween,
  DAY,
  type LocalDate,
  type Period,
  QUARTER_HOUR,
  type TimeZone,
  wallClockReader,
} from '../../time/index.ts';
import { type Both, forBoth, OTHER_SIDE } from '../sides.ts';

export const SLOTS_PER_DAY = DAY / QUARTER_HOUR;
export const NO_PARTNER = -1;

/**
 * Two periods laid over one another by local calendar and clock. The grid has a
 * row for every day that either has, and a slot for each quarter of the clock.
 */
export interface Alignment {
  /** Each row's date; null in a period that has no such day. */
  days: Both<LocalDate | null>[];
  /** The slot of each quarter-hour, counted from the first row's midnight. */
  slots: Both<Int32Array>;
  /** For each quarter-hour, the index of the other period's in the same slot. */
  partners: Both<Int32Array>;
  pairs: number;
}

type Extent = Pick<QuarterSeries, 'start' | 'length'>;

export function align(
  periods: Both<Period>,
  extents: Both<Extent>,
  zone: TimeZone,
): Alignment {
  const days = alignDays(periods);
  const slots = forBoth(side =>
    slotsOf(
      extents[side],
      days.map(day => day[side]),
      zone,
    ),
  );
  const partners = pairUp(slots, days.length * SLOTS_PER_DAY);
  const pairs = countPairs(partners.period);
  return { days, slots, partners, pairs };
}

export function countPairs(partners: Int32Array): number {
  let pairs = 0;
  for (let index = 0; index < partners.length; index++) {
    if (partners[index] !== NO_PARTNER) pairs++;
  }
  return pairs;
}

/** Years go by month and day, so that a leap day shifts nothing after it. */
function alignDays(periods: Both<Period>): Both<LocalDate | null>[] {
  const byKey = forBoth(side => {
    const { unit, from, to } = periods[side];
    return new Map(
      datesBetween(from, to).map((date, index) => [
        unit === 'year' ? Number(date.slice(5).replace('-', '')) : index,
        date,
      ]),
    );
  });
  return sort(union(byKey.period.keys(), byKey.base.keys())).map(key =>
    forBoth(side => byKey[side].get(key) ?? null),
  );
}

function slotsOf(
  { start, length }: Extent,
  dates: (LocalDate | null)[],
  zone: TimeZone,
): Int32Array {
  const wallClockAt = wallClockReader(zone);
  const rowOfDay = new Map(
    dates.map((date, row) => [date && Date.parse(date) / DAY, row]),
  );
  return new Int32Array(length).map((_, index) => {
    const wallClock = wallClockAt(start + index * QUARTER_HOUR);
    const day = Math.floor(wallClock / DAY);
    const sinceMidnight = (wallClock - day * DAY) / QUARTER_HOUR;
    return (rowOfDay.get(day) ?? 0) * SLOTS_PER_DAY + sinceMidnight;
  });
}

/** The hour that a clock change repeats pairs only with another such repeat. */
function pairUp(slots: Both<Int32Array>, slotCount: number): Both<Int32Array> {
  const seats = forBoth(side => {
    let latest = -1;
    return slots[side].map(slot => {
      const isRepeat = slot <= latest;
      latest = Math.max(latest, slot);
      return isRepeat ? slotCount + slot : slot;
    });
  });
  return forBoth(side => {
    const indexInSeat = new Int32Array(2 * slotCount).fill(NO_PARTNER);
    seats[OTHER_SIDE[side]].forEach((seat, index) => {
      indexInSeat[seat] = index;
    });
    return seats[side].map(seat => indexInSeat[seat] ?? NO_PARTNER);
  });
}
