import { type Column, isKnown, unknownColumn } from '@noonwatt/core/energy';
import { floorTo, MINUTE, type TimeZone } from '@noonwatt/core/time';
import type { RawTable } from '../cells/raw-table.ts';
import { FileError } from '../file-error.ts';
import { at, columnInTurns, inTurns } from '../in-turns.ts';

/** The distinct stamps of a table, ascending, each with its first row. */
interface StampGroups {
  rows: Uint32Array;
  stamps: Float64Array;
  values: Column[];
}

/** Joins the rows of one stamp: each register's, or the same row given twice. */
export async function groupByStamp(
  table: RawTable,
  instants: Float64Array,
  zone: TimeZone,
): Promise<StampGroups> {
  const order = await rowsInOrder(table, instants, zone);
  const groupAt = new Uint32Array(order.length);
  const firstRows = new Uint32Array(order.length);
  let count = 0;
  await inTurns(order.length, index => {
    const row = at(order, index);
    const isRepeat =
      index > 0 && instants[row] === instants[at(order, index - 1)];
    if (!isRepeat) firstRows[count++] = row;
    groupAt[index] = count - 1;
  });
  const rows = firstRows.subarray(0, count);

  const values: Column[] = [];
  for (const written of table.values) {
    const column = unknownColumn(count);
    await inTurns(order.length, index => {
      const group = at(groupAt, index);
      const value = written.get(at(order, index));
      if (!isKnown(value)) return;
      if (isKnown(at(column, group)) && column[group] !== value) {
        throw new FileError(
          `this row gives ${value} for the time for which line ${table.lines.get(at(rows, group))} gives ${column[group]}. Keep one of them.`,
          table.lines.get(at(order, index)),
        );
      }
      column[group] = value;
    });
    values.push(column);
    // A large file is then held once, not twice.
    written.clear();
  }
  const stamps = await columnInTurns(count, group =>
    at(instants, at(rows, group)),
  );
  return { rows, stamps, values };
}

/** The rows by time. One in an hour that never was may only be empty. */
async function rowsInOrder(
  table: RawTable,
  instants: Float64Array,
  zone: TimeZone,
): Promise<Float64Array> {
  // A row's minute and its number go into one key, because sorting with a
  // comparator would hold up the process many times as long.
  const { length } = instants;
  const keys = new Float64Array(length);
  let count = 0;
  await inTurns(length, row => {
    const minute = Math.floor(at(instants, row) / MINUTE);
    if (isKnown(minute)) keys[count++] = minute * length + row;
    else if (table.values.some(column => column.get(row))) {
      throw new FileError(
        `clocks in ${zone} skipped this row's time when they went forward. Is the file from another time zone?`,
        table.lines.get(row),
      );
    }
  });
  keys.subarray(0, count).sort();
  return columnInTurns(
    count,
    index => at(keys, index) - floorTo(at(keys, index), length),
  );
}
