import { type Column, isKnown, LONGEST_ROW_MS } from '@noonwatt/core/energy';
import {
  ceilTo,
  DAY,
  localDateAt,
  MINUTE,
  QUARTER_HOUR,
  startOfDay,
  type TimeZone,
} from '@noonwatt/core/time';
import type { RawTable } from '../cells/raw-table.ts';
import { FileError } from '../file-error.ts';
import { at, columnInTurns, inTurns } from '../in-turns.ts';
import type { Layout } from '../layout.ts';
import { checkSpan } from '../limits.ts';
import { groupByStamp } from './group-by-stamp.ts';
import { placeEnd, placeStamps } from './local-times.ts';
import { closestSpacing, stepFrom, stepsAfter } from './spacing.ts';

/** A table's rows in order of time, one an interval, none overlapping. */
export interface TimedRows {
  lines: Float64Array;
  starts: Float64Array;
  /** A reading of counters ends where it starts. */
  ends: Float64Array;
  values: Column[];
}

/** Gives each row its interval, or refuses the first that cannot have one. */
export async function timedRowsOf(
  table: RawTable,
  layout: Layout,
  siteZone: TimeZone,
): Promise<TimedRows> {
  const zone = layout.zone ?? siteZone;
  const instants = await placeStamps(table, zone);
  if (layout.marks === 'day') {
    await inTurns(instants.length, row => {
      if (!isKnown(at(instants, row))) return;
      instants[row] = startOfDay(localDateAt(at(instants, row), zone), zone);
    });
  }
  const { rows, stamps, values } = await groupByStamp(table, instants, zone);
  const lines = await columnInTurns(rows.length, index =>
    table.lines.get(at(rows, index)),
  );

  const timed: TimedRows = { starts: stamps, ends: stamps, lines, values };
  if (table.ends.wallClocks.length > 0) {
    timed.ends = await columnInTurns(rows.length, index =>
      placeEnd(table, at(rows, index), at(stamps, index), zone),
    );
  } else if (layout.marks !== 'reading') {
    Object.assign(timed, await edgesFromSpacing(timed, layout, siteZone));
  }
  await checkIntervals(timed, layout);
  return timed;
}

async function edgesFromSpacing(
  { starts: stamps, lines }: TimedRows,
  layout: Layout,
  zone: TimeZone,
): Promise<Pick<TimedRows, 'starts' | 'ends'>> {
  if (stamps.length > 1 && closestSpacing(stamps) > DAY) {
    throw new FileError(
      'the rows are more than a day apart, and do not say when they end. Use a file by quarter-hour, hour or day.',
      lines[1],
    );
  }
  const steps = await stepsAfter(stamps, layout.usualStep);
  if (layout.marks === 'end') {
    const starts = await columnInTurns(stamps.length, index =>
      stepFrom(at(stamps, index), -at(steps, Math.max(0, index - 1)), zone),
    );
    return { starts, ends: stamps };
  }
  const ends = await columnInTurns(stamps.length, index =>
    Math.min(
      stepFrom(at(stamps, index), at(steps, index), zone),
      stamps[index + 1] ?? Infinity,
    ),
  );
  return { starts: stamps, ends };
}

function checkIntervals(timed: TimedRows, layout: Layout): Promise<void> {
  const { starts, ends, lines } = timed;
  return inTurns(starts.length, index => {
    const fault = faultOf(timed, index, layout);
    if (fault) throw new FileError(fault, lines[index]);
    checkSpan(at(ends, index) - at(starts, 0), at(lines, index));
  });
}

function faultOf(
  { starts, ends, lines }: TimedRows,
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
    return `this row covers more than ${longestStep < DAY ? 'an hour' : 'a month'}. Use a file with shorter steps.`;
  }
  if (index > 0 && start < at(ends, index - 1)) {
    return `this row overlaps the one on line ${at(lines, index - 1)}.`;
  }
  return undefined;
}
