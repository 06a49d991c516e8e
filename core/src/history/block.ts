import {
  type Column,
  isKnown,
  UNKNOWN,
  unknownColumn,
} from '../energy/index.ts';
import { floorTo, type Instant, type Interval } from '../time/index.ts';

/** Named series over one stretch of equal steps. One it lacks is unknown. */
export interface Block extends Interval {
  stepMs: number;
  columns: Map<string, Column>;
}

export function emptyBlock({ start, end }: Interval, stepMs: number): Block {
  return { start, end, stepMs, columns: new Map() };
}

export function indexIn(block: Block, instant: Instant): number {
  return (instant - block.start) / block.stepMs;
}

export function lengthOf(block: Block): number {
  return indexIn(block, block.end);
}

/** The indexes that an interval takes up, cut to the block. */
export function indexRangeIn(
  block: Block,
  { start, end }: Interval,
): [from: number, to: number] {
  const within = (instant: Instant): number =>
    indexIn(block, Math.min(block.end, Math.max(block.start, instant)));
  return [within(start), within(end)];
}

/** A series to read. */
export function seriesOf(block: Block, name: string): Column {
  return block.columns.get(name) ?? unknownColumn(lengthOf(block));
}

/** A series to write to, which the block gains if it lacked it. */
export function writableSeries(block: Block, name: string): Column {
  const column = seriesOf(block, name);
  block.columns.set(name, column);
  return column;
}

/** The part inside an interval, sharing the block's memory. */
export function sliceBlock(block: Block, interval: Interval): Block {
  const [from, to] = indexRangeIn(block, interval);
  const { start, stepMs } = block;
  const slice = emptyBlock(
    { start: start + from * stepMs, end: start + to * stepMs },
    stepMs,
  );
  for (const [name, column] of block.columns) {
    slice.columns.set(name, column.subarray(from, to));
  }
  return slice;
}

/** Where the two overlap, every series of `target` becomes that of `source`. */
export function overwrite(target: Block, source: Block): void {
  const [from, to] = indexRangeIn(target, source);
  const [sourceFrom, sourceTo] = indexRangeIn(source, target);
  target.columns.forEach((column, name) => {
    if (!source.columns.has(name)) column.fill(UNKNOWN, from, to);
  });
  source.columns.forEach((column, name) => {
    const fits = column.length === to - from;
    const part = fits ? column : column.subarray(sourceFrom, sourceTo);
    writableSeries(target, name).set(part, from);
  });
}

/** One block from many. Where they overlap, the later in the list stands. */
export function joinBlocks(
  interval: Interval,
  stepMs: number,
  pieces: Iterable<Block>,
): Block {
  const block = emptyBlock(interval, stepMs);
  for (const piece of pieces) overwrite(block, piece);
  return block;
}

/** Cuts at every multiple of `spanMs`, and drops whatever is wholly unknown. */
export function splitBlock(block: Block, spanMs: number): Block[] {
  return spansOf(block, spanMs)
    .map(span => withoutUnknown(sliceBlock(block, span)))
    .filter(piece => piece.columns.size > 0);
}

/** Cuts an interval at every multiple of `spanMs`. */
export function spansOf(interval: Interval, spanMs: number): Interval[] {
  const spans: Interval[] = [];
  for (let start = interval.start, end; start < interval.end; start = end) {
    end = Math.min(floorTo(start, spanMs) + spanMs, interval.end);
    spans.push({ start, end });
  }
  return spans;
}

function withoutUnknown(block: Block): Block {
  const known = [...block.columns].filter(([, column]) => column.some(isKnown));
  return { ...block, columns: new Map(known) };
}
