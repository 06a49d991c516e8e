import { setImmediate as nextTurn } from 'node:timers/promises';

const ROWS_A_TURN = 10_000;

/** A loop over a file's rows that lets other requests in as it goes. */
export async function inTurns(
  count: number,
  visit: (index: number) => void,
): Promise<void> {
  for (let index = 0; index < count; index++) {
    if (index % ROWS_A_TURN === 0) await nextTurn();
    visit(index);
  }
}

/** NaN outside the list. */
export function at(list: ArrayLike<number>, index: number): number {
  return list[index] ?? NaN;
}
