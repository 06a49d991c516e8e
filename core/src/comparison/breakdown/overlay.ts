import { range } from 'd3-array';
import type {
  Overlay,
  OverlaySeries,
  OverlayStep,
} from '../../contract/index.ts';
import {
  addKnown,
  type Column,
  columnOf,
  knownOr,
  knownOrNull,
  unknownColumn,
  valueAt,
} from '../../energy/index.ts';
import {
  HOUR,
  type Instant,
  localTimeAt,
  QUARTER_HOUR,
} from '../../time/index.ts';
import { type Alignment, SLOTS_PER_DAY } from '../pairing/alignment.ts';
import { type Tally, tally } from '../pairing/column-loops.ts';
import type { Figure, Pairing } from '../pairing/fairness.ts';
import { type Both, forBoth, SIDES } from '../sides.ts';

export const SLOTS_PER_HOUR = HOUR / QUARTER_HOUR;
const SLOTS_PER_STEP = { quarter: 1, hour: SLOTS_PER_HOUR, day: SLOTS_PER_DAY };

/** Sorts the quarter-hours of both periods into the same numbered bins. */
interface Bins {
  length: number;
  binOf: Both<Int32Array>;
}

/** The positions of an overlay: its hours, days or months. */
export interface Grid extends Bins {
  /** The slot of the alignment at which each position starts. */
  firstSlots: number[];
}

export function gridOf({ days, slots }: Alignment, step: OverlayStep): Grid {
  const firstSlots =
    step === 'month'
      ? range(days.length)
          .filter(row => days[row]?.period?.endsWith('-01'))
          .map(row => row * SLOTS_PER_DAY)
      : range(0, days.length * SLOTS_PER_DAY, SLOTS_PER_STEP[step]);
  const binOfSlot = new Int32Array(days.length * SLOTS_PER_DAY);
  firstSlots.forEach((slot, bin) =>
    binOfSlot.fill(bin, slot, firstSlots[bin + 1]),
  );
  const binOf = forBoth(side => slots[side].map(slot => binOfSlot[slot] ?? 0));
  return { firstSlots, binOf, length: firstSlots.length };
}

function tallyByBin(
  column: Column,
  binOf: Int32Array,
  length: number,
  figure: keyof Tally,
): Column {
  const figures = unknownColumn(length);
  for (let from = 0, to = 0; from < column.length; from = to) {
    const bin = binOf[from] ?? 0;
    while (to < column.length && binOf[to] === bin) to++;
    figures[bin] = addKnown(
      valueAt(figures, bin),
      tally(column, from, to)[figure],
    );
  }
  return figures;
}

/** A bin with no known value stays unknown. */
export function sumInto(
  { binOf, length }: Bins,
  columns: Both<Column>,
): Both<Column> {
  return forBoth(side => tallyByBin(columns[side], binOf[side], length, 'sum'));
}

/** How many known values each bin holds. */
export function countInto(
  { binOf, length }: Bins,
  columns: Both<Column>,
): Both<Column> {
  return forBoth(side =>
    tallyByBin(columns[side], binOf[side], length, 'count'),
  );
}

export function toValues(columns: Both<Column>): Both<(number | null)[]> {
  return forBoth(side => Array.from(columns[side], knownOrNull));
}

/** A figure's columns, by quarter-hour or by position. */
export type FigureColumns = Pick<Figure, 'measured' | 'counted'>;

export function byPosition(
  grid: Grid,
  { measured, counted }: FigureColumns,
): FigureColumns {
  return { measured: sumInto(grid, measured), counted: sumInto(grid, counted) };
}

export function toOverlaySeries({
  measured,
  counted,
}: FigureColumns): OverlaySeries {
  return { measured: toValues(measured), counted: toValues(counted) };
}

export function positionsOf(
  { days, records }: Pairing,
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
