import { addColumns, type Column } from '@noonwatt/core/energy';
import {
  type Block,
  emptyBlock,
  isLoad,
  lengthOf,
} from '@noonwatt/core/history';
import type { Instant } from '@noonwatt/core/time';
import { sort } from 'd3-array';

/**
 * A block as a row. `data` is each series in turn as little-endian doubles, so
 * years of it reach memory without a number being parsed.
 */
export interface BlockRow {
  start: Instant;
  length: number;
  /** The names, joined by commas. */
  series: string;
  data: Buffer;
}

/** The site's own series come first, so that a read can stop before the loads. */
export function encodeBlock(block: Block): BlockRow {
  const columns = sort(block.columns, ([name]) => isLoad(name));
  return {
    start: block.start,
    length: lengthOf(block),
    series: columns.map(([name]) => name).join(),
    data: Buffer.concat(columns.map(([, column]) => bytesOf(column))),
  };
}

export function decodeBlock(
  row: BlockRow,
  stepMs: number,
  withLoads = true,
): Block {
  const { start, length } = row;
  const block = emptyBlock({ start, end: start + length * stepMs }, stepMs);
  const values = doublesIn(row.data);
  row.series.split(',').forEach((name, position) => {
    if (!withLoads && isLoad(name)) return;
    const column = values.subarray(position * length, (position + 1) * length);
    // A name comes twice where one device has taken over another's history.
    const twin = block.columns.get(name);
    block.columns.set(name, twin ? addColumns(twin, column) : column);
  });
  return block;
}

function bytesOf({ buffer, byteOffset, byteLength }: Column): Uint8Array {
  return new Uint8Array(buffer, byteOffset, byteLength);
}

function doublesIn(bytes: Uint8Array): Float64Array {
  const size = Float64Array.BYTES_PER_ELEMENT;
  const aligned = bytes.byteOffset % size === 0 ? bytes : new Uint8Array(bytes);
  return new Float64Array(
    aligned.buffer,
    aligned.byteOffset,
    bytes.length / size,
  );
}
