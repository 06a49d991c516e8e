import {
  MINUTES_SHOWN_DAYS,
  type ReadingsRange,
} from '@noonwatt/core/contract';
import {
  addDays,
  type CalendarUnit,
  contains,
  customPeriod,
  daysInterval,
  HOUR,
  type Instant,
  type Interval,
  type LocalDate,
  localDateAt,
  type Period,
  periodAround,
  startOfDay,
  type TimeZone,
  toIso,
  wallClockAt,
} from '@noonwatt/core/time';

export type ViewResolution = 'minute' | 'hour' | 'day' | 'month';
export type ViewSpan = 'hour' | CalendarUnit | 'all';

/** The same period as flows of energy, or by device. */
export type Lens = 'flows' | 'devices';

/** Where the user is in the record. */
export interface HistoryView {
  resolution: ViewResolution;
  span: ViewSpan;
  /** Any instant in the period. Without one, the view follows the present. */
  at?: Instant;
}

/** How far the record reaches. */
export interface RecordExtent {
  zone: TimeZone;
  first: LocalDate;
  now: Instant;
}

/** What a view shows. */
export interface ViewWindow {
  interval: Interval;
  /** The days that the interval lies in. */
  period: Period;
  range: ReadingsRange;
  isRunning: boolean;
}

export const DAY_BY_HOUR: HistoryView = { resolution: 'hour', span: 'day' };

export const SPANS: Record<ViewResolution, readonly ViewSpan[]> = {
  minute: ['hour', 'day'],
  hour: ['day', 'week'],
  day: ['week', 'month'],
  month: ['year', 'all'],
};

const USUAL_SPAN: Record<ViewResolution, ViewSpan> = {
  minute: 'day',
  hour: 'day',
  day: 'month',
  month: 'year',
};

/** What a tap on a bar opens. */
const INSIDE: Record<ViewSpan, HistoryView | undefined> = {
  all: { resolution: 'month', span: 'year' },
  year: { resolution: 'day', span: 'month' },
  month: DAY_BY_HOUR,
  week: DAY_BY_HOUR,
  day: { resolution: 'minute', span: 'hour' },
  hour: undefined,
};

export function windowOf(
  { resolution, span, at }: HistoryView,
  { zone, first, now }: RecordExtent,
): ViewWindow {
  const instant = at ?? now;
  const period =
    span === 'all'
      ? customPeriod(first, localDateAt(now, zone))
      : periodAround(
          span === 'hour' ? 'day' : span,
          localDateAt(instant, zone),
        );

  if (span !== 'hour') {
    const interval = daysInterval(period.from, period.to, zone);
    const range = { resolution, from: period.from, to: period.to };
    return { interval, period, range, isRunning: contains(interval, now) };
  }
  const start = instant - (wallClockAt(instant, zone) % HOUR);
  const interval = { start, end: start + HOUR };
  const range = { resolution, from: toIso(start), to: toIso(interval.end) };
  return { interval, period, range, isRunning: contains(interval, now) };
}

export function earliestDay(
  resolution: ViewResolution,
  { zone, first, now }: RecordExtent,
): LocalDate {
  const oldestMinutes = addDays(localDateAt(now, zone), -MINUTES_SHOWN_DAYS);
  return resolution === 'minute' && oldestMinutes > first
    ? oldestMinutes
    : first;
}

/** Whether any of the view lies between the oldest that is kept and now. */
export function isKept(view: HistoryView, extent: RecordExtent): boolean {
  const { start, end } = windowOf(view, extent).interval;
  const earliest = startOfDay(
    earliestDay(view.resolution, extent),
    extent.zone,
  );
  return end > earliest && start <= extent.now;
}

/** Shows the period round an instant, and follows the present if that is in it. */
export function moveTo(
  view: HistoryView,
  at: Instant,
  extent: RecordExtent,
): HistoryView {
  return {
    ...view,
    at: windowOf({ ...view, at }, extent).isRunning ? undefined : at,
  };
}

export function withResolution(
  { at }: HistoryView,
  resolution: ViewResolution,
): HistoryView {
  return { resolution, span: USUAL_SPAN[resolution], at };
}

/** A finer view, or an undone import, can leave a view before the first day. */
export function withinRecord(
  view: HistoryView,
  { first, zone }: RecordExtent,
): HistoryView {
  const start = startOfDay(first, zone);
  return view.at !== undefined && view.at < start
    ? { ...view, at: start }
    : view;
}

/** The view before or after, if there is one. */
export function neighbourOf(
  view: HistoryView,
  step: -1 | 1,
  extent: RecordExtent,
): HistoryView | undefined {
  if (view.span === 'all') return undefined;
  const { start, end } = windowOf(view, extent).interval;
  const neighbour = moveTo(view, step < 0 ? start - 1 : end, extent);
  const isTowardsKept = step > 0 && end <= extent.now;
  return isTowardsKept || isKept(neighbour, extent) ? neighbour : undefined;
}

/** The closer view of the bar that starts at an instant, if there is one. */
export function viewInside(
  view: HistoryView,
  at: Instant,
  extent: RecordExtent,
): HistoryView | undefined {
  const closer = INSIDE[view.span];
  return closer && isKept({ ...closer, at }, extent)
    ? moveTo(closer, at, extent)
    : undefined;
}
