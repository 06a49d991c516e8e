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
import { FileError } from './file-error.ts';
import { at, columnInTurns, inTurns } from './in-turns.ts';
import type { Layout } from './layout.ts';
import { checkSpan } from './limits.ts';
import { placeEnd, placeStamps } from './local-times.ts';
import { momentsOf } from './moments.ts';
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
  const { rows, stamps, values } = await momentsOf(table, instants, zone);
  const lines = await columnInTurns(rows.length, index =>
    table.lines.get(at(rows, index)),
  );

  const timeline: Timeline = { starts: stamps, ends: stamps, lines, values };
  if (table.ends.wallClocks.length > 0) {
    timeline.ends = await columnInTurns(rows.length, index =>
      placeEnd(table, at(rows, index), at(stamps, index), zone),
    );
  } else if (layout.marks !== 'reading') {
    Object.assign(timeline, await edgesFromSpacing(timeline, layout, siteZone));
  }
  await checkIntervals(timeline, layout);
  return timeline;
}

async function edgesFromSpacing(
  { starts: stamps, lines }: Timeline,
  layout: Layout,
  zone: TimeZone,
): Promise<Pick<Timeline, 'starts' | 'ends'>> {
  if (stamps.length > 1 && closestSpacing(stamps) > DAY) {
    throw new FileError(
      'the rows are more than a day apart. Use a file by quarter-hour, hour or day.',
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

function checkIntervals(timeline: Timeline, layout: Layout): Promise<void> {
  const { starts, ends, lines } = timeline;
  return inTurns(starts.length, index => {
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
