import type { Instant } from '@noonwatt/core/time';
import { instantOf } from '../database/columns.ts';
import { prepared } from '../database/database.ts';

type KnownDevice = [key: string, id: string, slot: number];

/** A gateway and its site, as they stood before a delivery. */
export interface Sender {
  gatewayId: string;
  siteId: string | null;
  acceptsFrom: Instant | null;
  hasSolar: boolean | null;
  hasBattery: boolean | null;
  hasCharger: boolean | null;
  latestAt: Instant | null;
  latestSerial: string | null;
  latestBootId: string | null;
  devices: KnownDevice[];
}

/**
 * Every process locks gateways first and in this order, and each site has one
 * gateway, so batches cannot deadlock and no claim changes under a write.
 */
export const LOCK_SENDERS = prepared(
  'lock-senders',
  `SELECT gateways.id AS "gatewayId", gateways.site_id AS "siteId",
     ${instantOf('accepts_from')} AS "acceptsFrom",
     sites.has_solar AS "hasSolar",
     sites.has_battery AS "hasBattery",
     sites.has_charger AS "hasCharger",
     ${instantOf('latest.ts')} AS "latestAt",
     latest.message->>'serial' AS "latestSerial",
     latest.message->>'bootId' AS "latestBootId",
     (SELECT coalesce(json_agg(json_build_array(key, id, slot)), '[]')
      FROM devices
      WHERE devices.site_id = gateways.site_id AND key IS NOT NULL) AS devices
   FROM gateways
   LEFT JOIN sites ON sites.id = gateways.site_id
   LEFT JOIN latest_messages latest ON latest.site_id = gateways.site_id
   WHERE gateways.id = ANY($1)
   ORDER BY gateways.id
   FOR NO KEY UPDATE OF gateways`,
);

/** What became of a site's messages, if any was new. */
export interface Stored {
  siteId: string;
  isLatest: boolean;
  firstChargerReportAt: Instant | null;
}

/** Takes the JSON of `sampleRow`s and of `contactRow`s. */
export const STORE = prepared(
  'store-messages',
  `WITH contacts AS (
     SELECT * FROM json_to_recordset($2) AS (
       gateway_id uuid, site_id uuid, received_at timestamptz,
       has_solar boolean, has_battery boolean, has_charger boolean,
       ts timestamptz, message jsonb)),
   seen AS (
     UPDATE gateways SET
       last_seen_at = greatest(last_seen_at, received_at),
       clock_fault = contacts.ts IS NULL,
       has_solar = contacts.has_solar,
       has_battery = contacts.has_battery,
       has_charger = contacts.has_charger
     FROM contacts WHERE gateways.id = gateway_id),
   latest AS (
     INSERT INTO latest_messages AS held
     SELECT site_id, ts, message FROM contacts WHERE site_id IS NOT NULL
     ON CONFLICT (site_id) DO UPDATE
       SET ts = excluded.ts, message = excluded.message
       WHERE held.ts < excluded.ts
     RETURNING site_id),
   stored AS (
     INSERT INTO samples
     SELECT * FROM json_populate_recordset(NULL::samples, $1)
     ON CONFLICT DO NOTHING
     RETURNING site_id, ts, charger_state),
   marked AS (
     INSERT INTO changed_minutes
     SELECT DISTINCT site_id, date_trunc('minute', ts) FROM stored)
   SELECT site_id AS "siteId",
     site_id IN (SELECT site_id FROM latest) AS "isLatest",
     ${instantOf('min(ts) FILTER (WHERE charger_state IS NOT NULL)')}
       AS "firstChargerReportAt"
   FROM stored GROUP BY site_id`,
);

/** Gives sites the parts that their gateways mention. A busy one is skipped. */
export const ADD_PARTS = `
  UPDATE sites SET
    has_solar = sites.has_solar OR gateways.has_solar,
    has_battery = sites.has_battery OR gateways.has_battery,
    has_charger = sites.has_charger OR gateways.has_charger
  FROM gateways
  WHERE site_id = sites.id AND sites.id = ANY(ARRAY(
    SELECT id FROM sites WHERE id = ANY($1) FOR NO KEY UPDATE SKIP LOCKED))`;
