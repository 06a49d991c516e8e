import { SITE_SERIES } from '@noonwatt/core/history';
import { instantOf } from '../../database/columns.ts';
import { prepared, type PreparedStatement } from '../../database/database.ts';
import { STRETCHES } from './stretch.ts';

export const BLOCK_TABLES = [
  'minute_blocks',
  'recent_blocks',
  'sealed_blocks',
  'import_blocks',
] as const;
export type GatewayTable = Exclude<
  (typeof BLOCK_TABLES)[number],
  'import_blocks'
>;

/** A `BlockRow`. Unless $4 asks for the loads, it ends where they must have begun. */
const BLOCK = `stretch.position::int, ${instantOf('block.start')} AS start, block.length,
  array_to_string(CASE WHEN $4 THEN block.series
    ELSE block.series[:${SITE_SERIES.length}] END, ',') AS series,
  CASE WHEN $4 THEN block.data
    ELSE substr(block.data, 1, block.length * 8 * ${SITE_SERIES.length}) END AS data`;

const overlapping = (table: string, span: string): string => `
  ${table}.site_id = stretch.site_id
  AND ${table}.start > stretch.start - interval '${span}'
  AND ${table}.start < stretch."end"`;

/** `OFFSET 0` keeps this one index look-up a stretch, however stale the statistics. */
export const READ_MINUTES = prepared(
  'read-minute-blocks',
  `SELECT ${BLOCK}
   FROM ${STRETCHES}, LATERAL (
     SELECT * FROM minute_blocks
     WHERE ${overlapping('minute_blocks', '15 minutes')} OFFSET 0) block`,
);

/**
 * The gateway's blocks and the imports'. Imports come newest first, and a sealed
 * block before a recent one.
 */
export const READ_QUARTERS = prepared(
  'read-quarter-blocks',
  `SELECT ${BLOCK}, block.sequence, block.absent_flows AS "absentFlows",
     block.derived_flows AS "derivedFlows"
   FROM ${STRETCHES}, LATERAL (
     SELECT import_blocks.start, length, series, data, sequence,
       to_json(absent_flows) AS absent_flows,
       to_json(derived_flows) AS derived_flows
     FROM import_blocks JOIN imports ON imports.id = import_id
     WHERE ${overlapping('import_blocks', '24 hours')}
       AND imports.site_id = stretch.site_id
     UNION ALL
     SELECT start, length, series, data, 0, NULL, NULL FROM sealed_blocks
     WHERE ${overlapping('sealed_blocks', '24 hours')}
     UNION ALL
     SELECT start, length, series, data, -1, NULL, NULL FROM recent_blocks
     WHERE ${overlapping('recent_blocks', '1 hour')}
     ORDER BY sequence DESC) block`,
);

export const READ_CORRECTIONS = prepared(
  'read-corrections',
  `SELECT stretch.position::int,
     ${instantOf('corrections.start')} AS start,
     ${instantOf('corrections."end"')} AS "end",
     coalesce(device_id::text, target) AS series, wh,
     absent_flows AS "absentFlows"
   FROM ${STRETCHES} JOIN corrections USING (site_id)
   WHERE corrections.start < stretch."end" AND corrections."end" > stretch.start
   ORDER BY sequence`,
);

const NEW_BLOCKS = `
  SELECT site_id, start, length, string_to_array(series, ',') AS series, data
  FROM unnest($1::uuid[], $2::timestamptz[], $3::smallint[], $4::text[], $5::bytea[])
    AS block (site_id, start, length, series, data)`;

export function saveBlocksIn(table: GatewayTable): PreparedStatement {
  return prepared(
    `save-${table}`,
    `INSERT INTO ${table} ${NEW_BLOCKS}
     ON CONFLICT (site_id, start) DO UPDATE
       SET length = excluded.length, series = excluded.series, data = excluded.data`,
  );
}

export const SAVE_IMPORT_BLOCKS = `
  INSERT INTO import_blocks SELECT *, $6::uuid FROM (${NEW_BLOCKS}) block`;
