import { newCorrectionSchema } from '@noonwatt/core/contract';
import {
  floorTo,
  HOUR,
  type Instant,
  instantAt,
  type Interval,
  type LocalDate,
  localDateAt,
  type LocalTime,
  localTimeAt,
  QUARTER_HOUR,
  type TimeZone,
  toIso,
} from '@noonwatt/core/time';

interface Edge {
  date: LocalDate;
  time: LocalTime;
  /** What the form opened with, which tells the two autumn hours apart. */
  opened: Instant;
}

export interface CorrectionValues {
  kind: 'value' | 'unknown';
  start: Edge;
  end: Edge;
  /** A correction's target; for a device, `device:` and its id. */
  target?: string;
  /** The same, for a stretch that is marked as unknown. */
  unknownTarget: string;
  wh?: number | string;
  note?: string;
}

export const correctionFormSchema = newCorrectionSchema.refine(
  ({ from, to }) => from < to,
  { path: ['end', 'time'], error: 'Choose an end after the start' },
);

function edgeAt(opened: Instant, zone: TimeZone): Edge {
  return {
    date: localDateAt(opened, zone),
    time: localTimeAt(opened, zone),
    opened,
  };
}

function instantOf({ date, time, opened }: Edge, zone: TimeZone): Instant {
  const first = edgeAt(opened, zone);
  const isUntouched = date === first.date && time === first.time;
  return isUntouched ? opened : instantAt(date, time, zone);
}

/** The part of the given stretch that has passed, or else the last full hour. */
export function firstValues(
  given: { start?: string; end?: string },
  now: Instant,
  zone: TimeZone,
): CorrectionValues {
  const start = given.start
    ? Date.parse(given.start)
    : floorTo(given.end ? Date.parse(given.end) : now, HOUR) - HOUR;
  const wanted = given.end ? Date.parse(given.end) : start + HOUR;
  const end = floorTo(Math.min(wanted, now), QUARTER_HOUR);
  return {
    kind: 'value',
    start: edgeAt(Math.min(start, end - QUARTER_HOUR), zone),
    end: edgeAt(end, zone),
    unknownTarget: 'all',
  };
}

export function stretchOf(values: CorrectionValues, zone: TimeZone): Interval {
  return {
    start: instantOf(values.start, zone),
    end: instantOf(values.end, zone),
  };
}

/** What the schema is given to check. */
export function correctionOf(
  values: CorrectionValues,
  zone: TimeZone,
): unknown {
  const { start, end } = stretchOf(values, zone);
  const isUnknown = values.kind === 'unknown';
  const reading = isUnknown ? values.unknownTarget : values.target;
  const [target, deviceId] = reading?.split(':') ?? [];
  return {
    from: toIso(start),
    to: toIso(end),
    target,
    deviceId,
    wh: isUnknown ? null : values.wh,
    note: values.note?.trim() || undefined,
  };
}
