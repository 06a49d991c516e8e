import {
  historyErrors,
  type QueryOf,
  type RecordedSpan,
} from '../../contract/index.ts';
import {
  addDays,
  DAY,
  daysInterval,
  type Instant,
  type Interval,
  localDateAt,
  resolveRange,
  type TimeZone,
} from '../../time/index.ts';
import { spansOf } from '../block.ts';
import { type Timeline, timelineOf, timelineOver } from '../totals/timeline.ts';

/**
 * Quarter-hours are read a piece at a time, so any number of them can go out.
 * With all the devices that a site can have, a piece is within `MAX_DEVICE_VALUES`.
 */
const PIECE_MS = 20 * DAY;

interface ExportPlan {
  /** The local days that the export touches. */
  dates: RecordedSpan;
  timelines: Timeline[];
}

/**
 * What an export must read, or its refusal. A missing end of the range is that
 * of the record. By quarter-hour, days without a reading are left out.
 */
export function planExport(
  query: QueryOf<'exportReadings'>,
  recorded: RecordedSpan[],
  zone: TimeZone,
  now: Instant,
): ExportPlan {
  const today = localDateAt(now, zone);
  const range = {
    resolution: query.resolution,
    from: query.from ?? recorded[0]?.from ?? today,
    to: query.to ?? recorded.at(-1)?.to ?? addDays(today, 1),
  };
  const interval = resolveRange(range, zone);
  if (interval.end <= interval.start) throw historyErrors.emptyRange();
  return {
    dates: datesTouchedBy(interval, zone),
    timelines:
      range.resolution === 'quarter'
        ? recordedPieces(interval, recorded, zone)
        : [timelineOf(range, zone, now)],
  };
}

export function datesTouchedBy(
  { start, end }: Interval,
  zone: TimeZone,
): RecordedSpan {
  return {
    from: localDateAt(start, zone),
    to: addDays(localDateAt(end - 1, zone), 1),
  };
}

function recordedPieces(
  asked: Interval,
  recorded: RecordedSpan[],
  zone: TimeZone,
): Timeline[] {
  return recorded
    .map(({ from, to }) => daysInterval(from, to, zone))
    .map(({ start, end }) => ({
      start: Math.max(start, asked.start),
      end: Math.min(end, asked.end),
    }))
    .flatMap(interval => spansOf(interval, PIECE_MS))
    .map(piece => timelineOver(piece, 'quarter', zone));
}
