import { type Interval, type TimeZone, toIso } from '@noonwatt/core/time';
import { group } from 'd3-array';

/** What the record needs to know of a site. */
export interface RecordSite {
  id: string;
  timezone: TimeZone;
}

/** A stretch of one site's time. */
export interface Stretch extends Interval {
  siteId: string;
}

/**
 * Lets one query serve many stretches. It takes `stretchValues` as $1 to $3, and
 * each row that it gives must carry the stretch's `position`.
 */
export const STRETCHES = `
  unnest($1::uuid[], $2::timestamptz[], $3::timestamptz[])
    WITH ORDINALITY AS stretch (site_id, start, "end", position)`;

export interface OfStretch {
  /** From 1. */
  position: number;
}

export function stretchValues(stretches: Stretch[]): string[][] {
  return [
    stretches.map(({ siteId }) => siteId),
    stretches.map(({ start }) => toIso(start)),
    stretches.map(({ end }) => toIso(end)),
  ];
}

/** Sorts a query's rows out by the index of their stretch, keeping their order. */
export function byStretch<Row extends OfStretch>(
  rows: Row[],
): (index: number) => Row[] {
  const groups = group(rows, row => row.position - 1);
  return index => groups.get(index) ?? [];
}
