import { bisectRight, range } from 'd3-array';
import type { Overlay, OverlaySeries, OverlayStep } from '../contract/index.ts';
import {
  addKnown,
  type Column,
  columnOf,
  isKnown,
  knownOr,
  knownOrNull,
  unknownColumn,
  valueAt,
} from '../energy/index.ts';
import {
  HOUR,
  type Instant,
  localTimeAt,
  QUARTER_HOUR,
} from '../time/index.ts';
import { type Alignment, SLOTS_PER_DAY } from './alignment.ts';
import type { Figure, Stretches } from './fairness.ts';
import { type Both, forBoth, SIDES } from './sides.ts';

export const SLOTS_PER_HOUR = HOUR / QUARTER_HOUR;
const SLOTS_PER_STEP = { quarter: 1, hour: SLOTS_PER_HOUR, day: SLOTS_PER_DAY };

/** Sorts the quarter-hours of both periods into the same numbered bins. */
export interface Bins {
  length: number;
  binOf: Both<Int32Array>;
}

export interface Grid extends Bins {
  firstSlots: number[];
}

export function gridOf({ days, slots }: Alignment, step: OverlayStep): Grid {
  const firstSlots =
    step === 'month'
      ? range(days.length)
          .filter(row => days[row]?.period?.endsWith('-01'))
          .map(row => row * SLOTS_PER_DAY)
      : range(0, days.length * SLOTS_PER_DAY, SLOTS_PER_STEP[step]);
  const binOf = forBoth(side =>
    slots[side].map(slot => bisectRight(firstSlots, slot) - 1),
  );
  return { firstSlots, binOf, length: firstSlots.length };
}

/** A bin with no known value stays unknown. */
export function sumInto(bins: Bins, columns: Both<Column>): Both<Column> {
  return forBoth(side => {
    const sums = unknownColumn(bins.length);
    const column = columns[side];
    const binOf = bins.binOf[side];
    for (let index = 0; index < column.length; index++) {
      const bin = binOf[index] ?? 0;
      sums[bin] = addKnown(valueAt(sums, bin), valueAt(column, index));
    }
    return sums;
  });
}

/** How many known values each bin holds. */
export function countInto(bins: Bins, columns: Both<Column>): Both<Column> {
  const ones = forBoth(side => columns[side].map(wh => Number(isKnown(wh))));
  return sumInto(bins, ones);
}

export function toValues(columns: Both<Column>): Both<(number | null)[]> {
  return forBoth(side => Array.from(columns[side], knownOrNull));
}

export function overlaySeriesOf(
  grid: Grid,
  { measured, counted }: Pick<Figure, 'measured' | 'counted'>,
): OverlaySeries {
  return {
    measured: toValues(sumInto(grid, measured)),
    counted: toValues(sumInto(grid, counted)),
  };
}

export function positionsOf(
  { days, records }: Stretches,
  grid: Grid,
  lead: Figure,
  now: Instant,
): Overlay['positions'] {
  const haveBegun = forBoth(side => {
    const { start, length } = records[side];
    return columnOf(length, at => Number(start + at * QUARTER_HOUR < now));
  });
  const begun = sumInto(grid, haveBegun);
  const all = countInto(grid, haveBegun);
  const counted = countInto(grid, lead.counted);
  return grid.firstSlots.map((slot, bin) => {
    const inBoth = ({ period, base }: Both<Column>): number =>
      knownOr(valueAt(period, bin), 0) + knownOr(valueAt(base, bin), 0);
    const day = days[Math.floor(slot / SLOTS_PER_DAY)];
    const isFuture = SIDES.some(side => begun[side][bin] === 0);
    return {
      ...forBoth(side => day?.[side] ?? null),
      time: localTimeAt(slot * QUARTER_HOUR, 'UTC'),
      countedShare: isFuture
        ? null
        : knownOrNull(inBoth(counted) / inBoth(all)),
    };
  });
}
