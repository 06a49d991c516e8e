import type { Instant } from '@noonwatt/core/time';
import { instantOf } from '../database/columns.ts';
import { prepared } from '../database/database.ts';

export interface SlotsRow {
  slots: [key: string, slot: number][] | null;
}

/** One row for each of the sites, in their order. */
export const READ_SLOTS = prepared(
  'read-device-slots',
  `SELECT (
     SELECT json_agg(json_build_array(key, slot)) FROM devices
     WHERE site_id = site.id AND key IS NOT NULL) AS slots
   FROM unnest($1::uuid[]) WITH ORDINALITY AS site (id) ORDER BY ordinality`,
);

/**
 * Every process locks gateways first and in this order, and each site has one
 * gateway, so batches cannot deadlock and no claim changes under a write.
 */
const lockedGateways = (ids: string): string =>
  `gateways WHERE id = ANY(${ids}) ORDER BY id FOR NO KEY UPDATE`;

export const LOCK_GATEWAYS = `
  SELECT id, site_id AS "siteId" FROM ${lockedGateways('$1')}`;

/** What became of a site's messages, if any was new. */
export interface Stored {
  siteId: string;
  isLatest: boolean;
  firstChargerReportAt: Instant | null;
  /** Of the site's latest message before these. */
  previousAt: Instant | null;
  previousSerial: string | null;
  previousBootId: string | null;
}

/**
 * Takes the JSON of `sampleRow`s and of `contactRow`s. As one statement it is its
 * own transaction, and costs a batch one round trip.
 */
export const STORE = prepared(
  'store-messages',
  `WITH contacts AS (
     SELECT *, to_timestamp(received_ms / 1000) AS received_at,
       to_timestamp(newest_ms / 1000) AS ts
     FROM json_to_recordset($2) AS (
       gateway_id uuid, site_id uuid, received_ms float8,
       solar boolean, battery boolean, charger boolean,
       newest_ms float8, message jsonb)),
   heard AS (
     UPDATE gateways SET
       last_seen_at = greatest(last_seen_at, received_at),
       clock_fault = contacts.ts IS NULL,
       has_solar = solar, has_battery = battery, has_charger = charger
     FROM contacts
     WHERE id = gateway_id AND id = ANY(ARRAY(
       SELECT id FROM ${lockedGateways('ARRAY(SELECT gateway_id FROM contacts)')}))
     RETURNING contacts.*, gateways.site_id AS claimed_by),
   -- A gateway may have lost its site since its call was let in.
   kept AS (SELECT * FROM heard WHERE site_id = claimed_by),
   latest AS (
     INSERT INTO latest_messages AS held SELECT site_id, ts, message FROM kept
     ON CONFLICT (site_id) DO UPDATE
       SET ts = excluded.ts, message = excluded.message
       WHERE held.ts < excluded.ts
     RETURNING site_id),
   stored AS (
     INSERT INTO samples
     SELECT * FROM json_populate_recordset(NULL::samples, $1)
     WHERE site_id IN (SELECT site_id FROM kept)
     ON CONFLICT DO NOTHING
     RETURNING site_id, ts, charger_state),
   marked AS (
     INSERT INTO changed_minutes
     SELECT DISTINCT site_id, date_trunc('minute', ts) FROM stored),
   -- A site gains the parts that its gateway mentions. A busy one does so later.
   grown AS (
     UPDATE sites SET has_solar = has_solar OR solar,
       has_battery = has_battery OR battery, has_charger = has_charger OR charger
     FROM kept
     WHERE id = site_id AND id = ANY(ARRAY(
       SELECT id FROM kept, LATERAL (
         SELECT id FROM sites WHERE id = site_id
           AND (solar > has_solar OR battery > has_battery OR charger > has_charger)
         FOR NO KEY UPDATE SKIP LOCKED) lacking)))
   SELECT site_id AS "siteId",
     site_id IN (SELECT site_id FROM latest) AS "isLatest",
     ${instantOf('first_charger_report')} AS "firstChargerReportAt", previous.*
   FROM (
     SELECT site_id,
       min(ts) FILTER (WHERE charger_state IS NOT NULL) AS first_charger_report
     FROM stored GROUP BY site_id) news
   -- A statement does not see its own writes. LIMIT keeps this to an index look-up.
   LEFT JOIN LATERAL (
     SELECT ${instantOf('ts')} AS "previousAt",
       message->>'serial' AS "previousSerial",
       message->>'bootId' AS "previousBootId"
     FROM latest_messages WHERE site_id = news.site_id LIMIT 1) previous ON true`,
);
