import { isKnown } from '@noonwatt/core/energy';
import {
  type Instant,
  instantsShowing,
  type TimeZone,
} from '@noonwatt/core/time';
import type { RawTable, StampColumn } from '../cells/raw-table.ts';
import { at, inTurns } from '../in-turns.ts';

function candidatesOf(
  { wallClocks, offsets }: StampColumn,
  row: number,
  zone: TimeZone,
): Instant[] {
  return isKnown(offsets.get(row))
    ? [wallClocks.get(row) - offsets.get(row)]
    : instantsShowing(wallClocks.get(row), zone);
}

/**
 * The instant of each row's stamp: NaN for a time that a clock change skips.
 * A time that one repeats takes its two instants in the order of the file, which
 * serves files that repeat the whole hour and those that repeat each row.
 */
export async function placeStamps(
  table: RawTable,
  zone: TimeZone,
): Promise<Float64Array> {
  const { wallClocks } = table.stamps;
  const count = wallClocks.length;
  const direction = wallClocks.get(0) > wallClocks.get(count - 1) ? -1 : 1;
  const instants = new Float64Array(count);
  const repeats = new Map<string, number[]>();

  await inTurns(count, turn => {
    const row = direction > 0 ? turn : count - 1 - turn;
    const candidates = candidatesOf(table.stamps, row, zone);
    instants[row] = at(candidates, 0);
    if (candidates.length < 2) return;
    const key = `${table.registers.get(row)} ${wallClocks.get(row)}`;
    const rows = repeats.get(key) ?? [];
    instants[row] = at(candidates, rows.length % 2);
    rows.push(row);
    repeats.set(key, rows);
  });

  // Where one of the two rows is missing, the row before shows which is left.
  for (const [row, twin] of repeats.values()) {
    if (row === undefined || twin !== undefined) continue;
    if (at(instants, row) < at(instants, row - direction)) {
      instants[row] = at(candidatesOf(table.stamps, row, zone), 1);
    }
  }
  return instants;
}

/** When a row that gives its own end ends; NaN unless that is after its start. */
export function placeEnd(
  table: RawTable,
  row: number,
  start: Instant,
  zone: TimeZone,
): Instant {
  const { stamps, ends } = table;
  const candidates = candidatesOf(ends, row, zone);
  // Round a clock change, some publishers end a row on the clock that began it.
  if (
    !isKnown(ends.offsets.get(row)) &&
    (candidates.length === 0 || candidatesOf(stamps, row, zone).length > 1)
  ) {
    candidates.push(
      start + ends.wallClocks.get(row) - stamps.wallClocks.get(row),
    );
  }
  const later = candidates.filter(end => end > start);
  return later.length > 0 ? Math.min(...later) : NaN;
}
