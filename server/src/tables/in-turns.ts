import { setImmediate as nextTurn } from 'node:timers/promises';

const ROWS_A_TURN = 10_000;

/** A loop over a file's rows that lets other requests in as it goes. */
export async function inTurns(
  count: number,
  visit: (index: number) => void,
): Promise<void> {
  for (let index = 0; index < count; index++) {
    if (index % ROWS_A_TURN === ROWS_A_TURN - 1) await nextTurn();
    visit(index);
  }
}

export async function columnInTurns(
  count: number,
  valueOf: (index: number) => number,
): Promise<Float64Array> {
  const column = new Float64Array(count);
  await inTurns(count, index => {
    column[index] = valueOf(index);
  });
  return column;
}

/** NaN outside the list. */
export function at(list: ArrayLike<number>, index: number): number {
  return list[index] ?? NaN;
}
