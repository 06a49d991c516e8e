import { type Column, isKnown, unknownColumn } from '@noonwatt/core/energy';
import type { TimeZone } from '@noonwatt/core/time';
import { FileError } from './file-error.ts';
import { at, columnInTurns, inTurns } from './in-turns.ts';
import type { RawTable } from './raw-table.ts';

/** The distinct stamps of a table, ascending, each with its first row. */
interface Moments {
  rows: Uint32Array;
  stamps: Float64Array;
  values: Column[];
}

/** Joins the rows of one stamp: each register's, or the same row given twice. */
export async function momentsOf(
  table: RawTable,
  instants: Float64Array,
  zone: TimeZone,
): Promise<Moments> {
  const order = await rowsInOrder(table, instants, zone);
  const momentAt = new Uint32Array(order.length);
  const firstRows = new Uint32Array(order.length);
  let count = 0;
  await inTurns(order.length, index => {
    const row = at(order, index);
    const isRepeat =
      index > 0 && instants[row] === instants[at(order, index - 1)];
    if (!isRepeat) firstRows[count++] = row;
    momentAt[index] = count - 1;
  });
  const rows = firstRows.subarray(0, count);

  const values: Column[] = [];
  for (const written of table.values) {
    const column = unknownColumn(count);
    await inTurns(order.length, index => {
      const moment = at(momentAt, index);
      const value = written.get(at(order, index));
      if (!isKnown(value)) return;
      if (isKnown(at(column, moment)) && column[moment] !== value) {
        throw new FileError(
          `this row gives ${value} for the time for which line ${table.lines.get(at(rows, moment))} gives ${column[moment]}. Keep one of them.`,
          table.lines.get(at(order, index)),
        );
      }
      column[moment] = value;
    });
    values.push(column);
    // A large file is then held once, not twice.
    written.clear();
  }
  const stamps = await columnInTurns(count, moment =>
    at(instants, at(rows, moment)),
  );
  return { rows, stamps, values };
}

/** The rows by time. One in an hour that never was may only be empty. */
async function rowsInOrder(
  table: RawTable,
  instants: Float64Array,
  zone: TimeZone,
): Promise<number[]> {
  const rows: number[] = [];
  await inTurns(instants.length, row => {
    if (isKnown(at(instants, row))) rows.push(row);
    else if (table.values.some(column => column.get(row))) {
      throw new FileError(
        `clocks in ${zone} skipped this row's time when they went forward. Is the file from another time zone?`,
        table.lines.get(row),
      );
    }
  });
  return rows.sort((a, b) => at(instants, a) - at(instants, b));
}
