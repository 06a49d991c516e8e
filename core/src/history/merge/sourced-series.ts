import {
  type Column,
  isKnown,
  knownOr,
  QUARTER_SECONDS,
  UNKNOWN,
  valueAt,
} from '../../energy/index.ts';

/** One series, with what each quarter-hour's source says of itself. */
export interface SourcedSeries {
  values: Column;
  measuredSeconds: Column;
  stepSeconds: Column;
}

/** An import's series. Its first quarter-hour is the merge's number `at`. */
interface ImportedSeries extends SourcedSeries {
  at: number;
  rowOffsets: Column | undefined;
}

/** What one quarter-hour gets of a row's energy and of its measured time. */
interface Share {
  value: number;
  seconds: number;
}

/** Less than this is the rounding of a file's measured time. */
const LEAST_GAIN_SECONDS = 0.001;

/**
 * Takes the quarter-hours that an import measured better than any source so
 * far. A long row keeps its total: what those sources measured is taken off it,
 * and the rest is spread over the quarter-hours that they left open.
 */
export function fillFrom(merged: SourcedSeries, file: ImportedSeries): void {
  const { at, values, measuredSeconds, rowOffsets } = file;
  for (let from = 0, to; from < values.length; from = to) {
    to = from + 1;
    while (rowOffsets && valueAt(rowOffsets, to) > 0) to++;
    const value = valueAt(values, from);
    const seconds = valueAt(measuredSeconds, from);
    if (!isKnown(value)) continue;
    const share =
      to - from > 1
        ? shareOfLongRow(merged, at + from, at + to, { value, seconds })
        : { value, seconds };
    for (let index = at + from; share && index < at + to; index++) {
      if (!isOpen(merged, index, seconds)) continue;
      merged.values[index] = share.value;
      merged.measuredSeconds[index] = share.seconds;
      merged.stepSeconds[index] = valueAt(file.stepSeconds, from);
    }
  }
}

/** Null if the row measured no time beyond what is there already. */
function shareOfLongRow(
  merged: SourcedSeries,
  from: number,
  to: number,
  even: Share,
): Share | null {
  const open = { count: 0, seconds: 0 };
  const leftOver = { value: 0, seconds: 0 };
  for (let index = from; index < to; index++) {
    const seconds = valueAt(merged.measuredSeconds, index);
    if (isOpen(merged, index, even.seconds)) {
      open.count++;
      open.seconds += seconds;
    } else {
      const value = knownOr(valueAt(merged.values, index), even.value);
      leftOver.value += even.value - value;
      leftOver.seconds += even.seconds - seconds;
    }
  }
  if (open.count === 0) return null;
  const seconds = even.seconds + leftOver.seconds / open.count;
  if (seconds * open.count < open.seconds + LEAST_GAIN_SECONDS) return null;
  const value = even.value + leftOver.value / open.count;
  // Better sources may have measured more than the whole row holds.
  return { value: Math.max(Math.min(0, even.value), value), seconds };
}

function isOpen(
  merged: SourcedSeries,
  index: number,
  seconds: number,
): boolean {
  return valueAt(merged.measuredSeconds, index) < seconds;
}

/** Gives quarter-hours one total, spread evenly, or with null makes them unknown. */
export function correct(
  merged: SourcedSeries,
  [from, to]: [number, number],
  wh: number | null,
  stepSeconds: number,
): void {
  const share = ((wh ?? UNKNOWN) * QUARTER_SECONDS) / stepSeconds;
  merged.values.fill(share, from, to);
  merged.measuredSeconds.fill(wh === null ? 0 : QUARTER_SECONDS, from, to);
  // A total of zero is exact in each of its quarter-hours.
  merged.stepSeconds.fill(wh ? stepSeconds : QUARTER_SECONDS, from, to);
}

/** The zero of a flow that the site lacks, which says nothing about coverage. */
export function markAbsent(merged: SourcedSeries, index: number): void {
  if (knownOr(valueAt(merged.values, index), 0) !== 0) return;
  merged.values[index] = 0;
  merged.measuredSeconds[index] = 0;
}

export function isMeasured(merged: SourcedSeries, index: number): boolean {
  return valueAt(merged.measuredSeconds, index) > 0;
}
