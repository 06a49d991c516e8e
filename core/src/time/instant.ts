/** Milliseconds since 1970 in UTC. The API carries instants as ISO 8601. */
export type Instant = number;

/** From `start` up to, and without, `end`. */
export interface Interval {
  start: Instant;
  end: Instant;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const QUARTER_HOUR = 15 * MINUTE;
export const HOUR = 60 * MINUTE;
/** Always 24 hours. A local day can be shorter or longer: see `dayInterval`. */
export const DAY = 24 * HOUR;
export const QUARTERS_A_DAY = DAY / QUARTER_HOUR;

export function floorTo(instant: Instant, step: number): Instant {
  return Math.floor(instant / step) * step;
}

export function ceilTo(instant: Instant, step: number): Instant {
  return Math.ceil(instant / step) * step;
}

export function toIso(instant: Instant): string {
  return new Date(instant).toISOString();
}

export function contains(interval: Interval, instant: Instant): boolean {
  return interval.start <= instant && instant < interval.end;
}

/** The milliseconds that two intervals share. */
export function overlapOf(a: Interval, b: Interval): number {
  return Math.max(0, Math.min(a.end, b.end) - Math.max(a.start, b.start));
}

/** From 0 to 95, of an instant in UTC or of a wall clock. */
export function quarterOfDay(time: number): number {
  return Math.floor((time - floorTo(time, DAY)) / QUARTER_HOUR);
}
