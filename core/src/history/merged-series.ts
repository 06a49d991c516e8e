import {
  type Column,
  isKnown,
  knownOr,
  QUARTER_SECONDS,
  UNKNOWN,
  valueAt,
} from '../energy/index.ts';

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
    if (!isKnown(value)) continue;
    if (to - from > 1) fillLongRow(merged, file, from, to);
    else if (isOpen(merged, at + from, valueAt(measuredSeconds, from))) {
      take(merged, file, from, value);
    }
  }
}

function take(
  merged: SourcedSeries,
  file: ImportedSeries,
  index: number,
  value: number,
): void {
  merged.values[file.at + index] = value;
  merged.measuredSeconds[file.at + index] = valueAt(
    file.measuredSeconds,
    index,
  );
  merged.stepSeconds[file.at + index] = valueAt(file.stepSeconds, index);
}

function fillLongRow(
  merged: SourcedSeries,
  file: ImportedSeries,
  from: number,
  to: number,
): void {
  const evenShare = valueAt(file.values, from);
  const seconds = valueAt(file.measuredSeconds, from);
  let openCount = 0;
  let leftOver = 0;
  for (let index = file.at + from; index < file.at + to; index++) {
    if (isOpen(merged, index, seconds)) openCount++;
    else
      leftOver += evenShare - knownOr(valueAt(merged.values, index), evenShare);
  }
  // Better sources may have measured more than the whole row holds.
  const share = Math.max(
    Math.min(0, evenShare),
    evenShare + leftOver / openCount,
  );
  for (let index = from; index < to; index++) {
    if (isOpen(merged, file.at + index, seconds))
      take(merged, file, index, share);
  }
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
  merged.stepSeconds.fill(stepSeconds, from, to);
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
