import { SUMMED_FIGURES } from '@noonwatt/core/energy';
import type { LoadTotal } from '@noonwatt/core/history';
import type { Instant } from '@noonwatt/core/time';
import { columnNameOf, instantOf } from '../../database/columns.ts';
import { prepared } from '../../database/database.ts';

export interface SumsRow {
  start: Instant;
  /** `SUMMED_FIGURES` as big-endian doubles, so that none is written out as text. */
  figures: Buffer;
  stepSeconds: number;
  peakW: number | null;
  peakStart: Instant | null;
  /** One list a day, or null where they were not asked for. */
  loads: LoadTotal[][] | null;
}

const eachFigure = (sql: (column: string, figure: string) => string): string =>
  SUMMED_FIGURES.map(figure => sql(columnNameOf(figure), figure)).join(', ');

const packedFigures = (sql: (column: string) => string): string =>
  SUMMED_FIGURES.map(
    figure => `float8send(coalesce(${sql(columnNameOf(figure))}, 'NaN'))`,
  ).join(' || ');

/** Arrays compare by their first element first, which spares sorting the days. */
const FIRST_HIGHEST_PEAK = `
  -(max(ARRAY[peak_w, -${instantOf('peak_start')}])
    FILTER (WHERE peak_w IS NOT NULL))[2]`;

const SUMS = `
  ${instantOf('min(start)')} AS start,
  ${packedFigures(column => `sum(${column})`)} AS figures,
  max(step_seconds) AS "stepSeconds", max(peak_w) AS "peakW",
  ${FIRST_HIGHEST_PEAK} AS "peakStart"`;

const DAYS_OF_SITE = 'days WHERE site_id = $1 AND date >= $2 AND date < $3';

/** Both take the site, two dates, and whether the loads are wanted. */
export const READ_SUMS = {
  day: prepared(
    'read-days',
    `SELECT ${instantOf('start')} AS start,
       ${packedFigures(column => column)} AS figures,
       step_seconds AS "stepSeconds", peak_w AS "peakW",
       ${instantOf('peak_start')} AS "peakStart",
       CASE WHEN $4 THEN json_build_array(loads) END AS loads
     FROM ${DAYS_OF_SITE} ORDER BY date`,
  ),
  month: prepared(
    'read-months',
    `SELECT ${SUMS}, json_agg(loads) FILTER (WHERE $4) AS loads
     FROM ${DAYS_OF_SITE} GROUP BY month ORDER BY month`,
  ),
};

export const READ_SUMS_OF_SITES = `
  SELECT site_id AS "siteId", ${SUMS}, NULL AS loads
  FROM days WHERE site_id = ANY($1) AND date >= $2 AND date < $3
  GROUP BY site_id`;

/** Within a run of days, a date less its rank stays the same. */
export const READ_RECORDED_SPANS = `
  SELECT min(date)::text AS "from", (max(date) + 1)::text AS "to"
  FROM (
    SELECT date, date - (row_number() OVER (ORDER BY date))::int AS run
    FROM days WHERE site_id = $1) ranked
  GROUP BY run ORDER BY run`;

export const READ_LOAD_NAMES = `
  SELECT DISTINCT load->>0 AS name
  FROM (SELECT json_array_elements(loads) AS load FROM ${DAYS_OF_SITE}) loads`;

/** Takes arrays of sites, first dates and last dates. */
export const DELETE_DAYS = prepared(
  'delete-days',
  `DELETE FROM days
   USING unnest($1::uuid[], $2::date[], $3::date[]) AS stale (site_id, first, last)
   WHERE days.site_id = stale.site_id AND date BETWEEN first AND last`,
);

export const INSERT_DAYS = prepared(
  'insert-days',
  `INSERT INTO days (site_id, date, start, step_seconds, peak_w, peak_start, loads,
     ${eachFigure(column => column)}, month)
   SELECT *, date_trunc('month', date) FROM json_to_recordset($1) AS (
     "siteId" uuid, date date, start timestamptz, "stepSeconds" float8,
     "peakW" float8, "peakStart" timestamptz, loads json,
     ${eachFigure((_column, figure) => `"${figure}" float8`)})`,
);
