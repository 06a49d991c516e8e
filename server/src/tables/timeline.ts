import {
  type Column,
  isKnown,
  LONGEST_ROW_MS,
  unknownColumn,
} from '@noonwatt/core/energy';
import {
  ceilTo,
  DAY,
  localDateAt,
  MINUTE,
  QUARTER_HOUR,
  startOfDay,
  type TimeZone,
} from '@noonwatt/core/time';
import { FileError } from './file-error.ts';
import { at, inTurns } from './in-turns.ts';
import type { Layout } from './layout.ts';
import { checkSpan } from './limits.ts';
import { placeEnd, placeStamps } from './local-times.ts';
import type { RawTable } from './raw-table.ts';
import { closestSpacing, stepFrom, stepsAfter } from './steps.ts';

/** A table's rows in order of time, one an interval, none overlapping. */
export interface Timeline {
  lines: Float64Array;
  starts: Float64Array;
  /** A reading of counters ends where it starts. */
  ends: Float64Array;
  values: Column[];
}

type Edges = Pick<Timeline, 'starts' | 'ends'>;

/** The distinct stamps of a table, ascending, each with its first row. */
interface Moments {
  rows: Float64Array;
  stamps: Float64Array;
  values: Column[];
}

export async function timelineOf(
  table: RawTable,
  layout: Layout,
  siteZone: TimeZone,
): Promise<Timeline> {
  const zone = layout.zone ?? siteZone;
  const instants = await placeStamps(table, zone);
  if (layout.marks === 'day') {
    await inTurns(instants.length, row => {
      if (!isKnown(at(instants, row))) return;
      instants[row] = startOfDay(localDateAt(at(instants, row), zone), zone);
    });
  }
  const { rows, stamps, values } = await gather(table, instants, zone);
  const lines = rows.map(row => at(table.lines, row));

  const edges: Edges = { starts: stamps, ends: stamps.slice() };
  if (table.ends.wallClocks.length > 0) {
    await inTurns(rows.length, index => {
      const start = at(stamps, index);
      edges.ends[index] = placeEnd(table, at(rows, index), start, zone);
    });
  } else if (layout.marks !== 'reading') {
    Object.assign(edges, edgesFromSpacing(stamps, lines, layout, siteZone));
  }
  const timeline = { ...edges, lines, values };
  checkIntervals(timeline, layout);
  return timeline;
}

/** The rows by time. One in an hour that never was may only be empty. */
function rowsInOrder(
  table: RawTable,
  instants: Float64Array,
  zone: TimeZone,
): number[] {
  const rows: number[] = [];
  instants.forEach((instant, row) => {
    if (isKnown(instant)) rows.push(row);
    else if (table.values.some(column => column[row])) {
      throw new FileError(
        `clocks in ${zone} skipped this row's time when they went forward. Is the file from another time zone?`,
        table.lines[row],
      );
    }
  });
  return rows.sort((a, b) => at(instants, a) - at(instants, b));
}

/** Joins the rows of one stamp: each register's, or the same row given twice. */
async function gather(
  table: RawTable,
  instants: Float64Array,
  zone: TimeZone,
): Promise<Moments> {
  const order = rowsInOrder(table, instants, zone);
  const instantAt = (index: number): number => at(instants, at(order, index));
  const isFirst = (index: number): boolean =>
    index === 0 || instantAt(index) !== instantAt(index - 1);
  const rows = new Float64Array(order.filter((_, index) => isFirst(index)));

  const values: Column[] = [];
  for (const written of table.values) {
    const column = unknownColumn(rows.length);
    let moment = -1;
    await inTurns(order.length, index => {
      if (isFirst(index)) moment++;
      const value = at(written, at(order, index));
      if (!isKnown(value)) return;
      if (isKnown(at(column, moment)) && at(column, moment) !== value) {
        throw new FileError(
          `this row gives ${value} for the time for which line ${at(table.lines, at(rows, moment))} gives ${at(column, moment)}. Keep one of them.`,
          table.lines[at(order, index)],
        );
      }
      column[moment] = value;
    });
    values.push(column);
    // A large file is then held once, not twice.
    written.length = 0;
  }
  return { rows, stamps: rows.map(row => at(instants, row)), values };
}

function edgesFromSpacing(
  stamps: Float64Array,
  lines: Float64Array,
  layout: Layout,
  zone: TimeZone,
): Edges {
  if (stamps.length > 1 && closestSpacing(stamps) > DAY) {
    throw new FileError(
      'the rows are more than a day apart. Use a file by quarter-hour, hour or day.',
      lines[1],
    );
  }
  const steps = stepsAfter(stamps, layout.usualStep);
  if (layout.marks === 'end') {
    const starts = stamps.map((end, index) =>
      stepFrom(end, -at(steps, Math.max(0, index - 1)), zone),
    );
    return { starts, ends: stamps };
  }
  const ends = stamps.map((start, index) =>
    Math.min(
      stepFrom(start, at(steps, index), zone),
      stamps[index + 1] ?? Infinity,
    ),
  );
  return { starts: stamps, ends };
}

function checkIntervals(timeline: Timeline, layout: Layout): void {
  const { starts, ends, lines } = timeline;
  starts.forEach((_, index) => {
    const fault = faultOf(timeline, index, layout);
    if (fault) throw new FileError(fault, lines[index]);
    checkSpan(at(ends, index) - at(starts, 0), at(lines, index));
  });
}

function faultOf(
  { starts, ends, lines }: Timeline,
  index: number,
  { shortestStep = MINUTE, longestStep = LONGEST_ROW_MS }: Layout,
): string | undefined {
  const [start, end] = [at(starts, index), at(ends, index)];
  if (!isKnown(end)) return 'this row does not end after it starts.';
  const isOnQuarters = start % QUARTER_HOUR === 0 && end % QUARTER_HOUR === 0;
  const isInsideOne =
    end - start >= shortestStep && end <= ceilTo(start + 1, QUARTER_HOUR);
  if (!isOnQuarters && !isInsideOne) {
    return 'rows must start and end on a quarter-hour, such as 18:45. Use a file by quarter-hour, hour or day.';
  }
  if (end - start > longestStep) {
    return `this row covers more than ${longestStep < DAY ? 'an hour' : 'a day'}. Use a file with shorter steps.`;
  }
  if (index > 0 && start < at(ends, index - 1)) {
    return `this row overlaps the one on line ${at(lines, index - 1)}.`;
  }
  return undefined;
}
