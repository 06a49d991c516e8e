import { isKnown } from '@noonwatt/core/energy';
import { FileError, quoted } from '../file-error.ts';
import { NumberList } from './number-list.ts';

export interface Cell {
  text: string;
  line: number;
}

type Way = 0 | 1;

/** What a cell means in each of two ways of writing; NaN where it means nothing. */
export type Meanings = readonly [number, number];

/**
 * One of two ways of writing that a file keeps to throughout, such as day or
 * month first. The first cell that makes sense in one way only settles it, and
 * the cells before that one are then put right.
 */
export class Convention {
  private readonly names: readonly [string, string];
  private settled?: { way: Way; by: Cell };
  private firstInDoubt?: Cell;
  private readonly waiting = new Map<
    NumberList,
    { rows: NumberList; otherwise: NumberList }
  >();

  /** Each name completes "this cell has …". */
  constructor(names: readonly [string, string]) {
    this.names = names;
  }

  /** The first cell that still has two meanings. */
  get inDoubt(): Cell | undefined {
    return this.settled ? undefined : this.firstInDoubt;
  }

  append(column: NumberList, meanings: Meanings, cell: Cell): void {
    const [first, second] = meanings;
    if (!isKnown(first)) this.settle(1, cell);
    else if (!isKnown(second)) this.settle(0, cell);
    else if (first !== second && !this.settled) {
      this.firstInDoubt ??= cell;
      const waiting = this.waiting.get(column) ?? {
        rows: new NumberList(),
        otherwise: new NumberList(),
      };
      waiting.rows.push(column.length);
      waiting.otherwise.push(second);
      this.waiting.set(column, waiting);
    }
    column.push(meanings[this.settled?.way ?? 0]);
  }

  settle(way: Way, by: Cell): void {
    if (this.settled?.way === way) return;
    if (this.settled) {
      const earlier = this.settled;
      throw new FileError(
        `${quoted(by.text)} has ${this.names[way]}, but ${quoted(earlier.by.text)} on line ${earlier.by.line} has ${this.names[earlier.way]}. Write them all one way.`,
        by.line,
      );
    }
    this.settled = { way, by };
    if (way === 1) this.rereadWaiting();
    this.waiting.clear();
  }

  private rereadWaiting(): void {
    for (const [column, { rows, otherwise }] of this.waiting) {
      for (let index = 0; index < rows.length; index++) {
        column.set(rows.get(index), otherwise.get(index));
      }
    }
  }
}
