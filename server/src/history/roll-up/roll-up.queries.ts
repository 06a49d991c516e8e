import type { Instant } from '@noonwatt/core/time';
import { instantOf } from '../../database/columns.ts';
import { prepared } from '../../database/database.ts';
import { STRETCHES } from '../record/stretch.ts';

/**
 * A turn costs as much for one new sample as for four, so the sites of a large
 * fleet wait longer between turns. The longest wait keeps History within a minute.
 */
const SITES_A_SECOND = 200;
const LONGEST_WAIT_SECONDS = 35;

/** Takes the present. Whichever process comes first gives a site its turn. */
export const LIST_DUE_SITES = `
  WITH changed AS (SELECT DISTINCT site_id FROM changed_minutes),
  pace AS (
    SELECT least(count(*) / ${SITES_A_SECOND}, ${LONGEST_WAIT_SECONDS}) AS seconds
    FROM changed)
  SELECT site_id AS id FROM pace, changed LEFT JOIN records USING (site_id)
  WHERE rolled_up_at IS NULL
    OR abs(date_part('epoch', $1 - rolled_up_at)) >= pace.seconds
  ORDER BY rolled_up_at NULLS FIRST`;

export const NOTE_TURN = prepared(
  'note-roll-up',
  'UPDATE records SET rolled_up_at = $2 WHERE site_id = ANY($1)',
);

export interface TakenMarks {
  siteId: string;
  minutes: Instant[];
  deviceIdsBySlot: Record<number, string> | null;
}

/** At most $2 minutes a site, newest first, so that no backlog delays the present. */
export const TAKE_MARKS = `
  WITH taken AS (
    DELETE FROM changed_minutes WHERE ctid = ANY(ARRAY(
      SELECT mark.ctid FROM unnest($1::uuid[]) AS site (id), LATERAL (
        SELECT ctid, dense_rank() OVER (ORDER BY minute DESC) AS rank
        FROM changed_minutes WHERE site_id = site.id) mark
      WHERE rank <= $2))
    RETURNING site_id, minute)
  SELECT site_id AS "siteId", json_agg(DISTINCT ${instantOf('minute')}) AS minutes,
    (SELECT json_object_agg(slot, id) FROM devices
     WHERE devices.site_id = taken.site_id) AS "deviceIdsBySlot"
  FROM taken GROUP BY site_id`;

export type SampleRow = [
  ts: Instant,
  gridW: number,
  solarW: number | null,
  batteryW: number | null,
  soc: number | null,
  chargerW: number | null,
  deviceW: (number | null)[],
];

export interface SamplesOfStretch {
  samples: SampleRow[] | null;
}

export const READ_SAMPLES = prepared(
  'read-samples-to-roll-up',
  `SELECT (
     SELECT json_agg(json_build_array(${instantOf('ts')},
       grid_w, solar_w, battery_w, soc, charger_w, device_w) ORDER BY ts)
     FROM samples
     WHERE site_id = stretch.site_id AND ts >= stretch.start AND ts < stretch."end"
   ) AS samples
   FROM ${STRETCHES} ORDER BY position`,
);
