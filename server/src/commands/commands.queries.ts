import type { Command, Instruction } from '@noonwatt/core/contract';
import { prepared } from '../database/database.ts';

/** Each message on these is the id of a gateway that has commands waiting. */
export const CHANNELS = { urgent: 'commands', routine: 'routine-commands' };
export type Urgency = keyof typeof CHANNELS;

export type CommandRow = Instruction &
  Omit<Command, keyof Instruction | 'createdAt' | 'expiresAt'> & {
    createdAt: Date;
    expiresAt: Date;
  };

export function toCommand(row: CommandRow): Command {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
  };
}

const COLUMNS = `
  commands.id, commands.site_id AS "siteId", target, payload, origin, state,
  failure, reason, commands.created_at AS "createdAt", expires_at AS "expiresAt"`;

const IS_OPEN = "state IN ('queued', 'sent')";

const FAIL_AS_OVERDUE = `
  UPDATE commands SET state = 'failed', failure =
    CASE state WHEN 'queued' THEN 'not_delivered' ELSE 'not_acknowledged' END`;

export const REPLACE_OPEN = prepared(
  'replace-open-commands',
  `UPDATE commands SET state = 'failed', failure = 'replaced'
   WHERE (site_id, slot) IN (SELECT * FROM unnest($1::uuid[], $2::text[]))
     AND ${IS_OPEN}`,
);

export const QUEUE = prepared(
  'queue-commands',
  `INSERT INTO commands (id, site_id, slot, target, payload, origin,
     created_at, expires_at, fails_at)
   SELECT *, "expiresAt" FROM json_to_recordset($1) AS (
     id uuid, "siteId" uuid, slot text, target text, payload jsonb,
     origin text, "createdAt" timestamptz, "expiresAt" timestamptz)`,
);

/** Takes sites, and a channel for each. */
export const ANNOUNCE = prepared(
  'announce-commands',
  `SELECT pg_notify(channel, id::text)
   FROM unnest($1::uuid[], $2::text[]) AS news (site_id, channel)
   JOIN gateways USING (site_id)`,
);

/** On a gateway that has replaced another, an old key may name some other device. */
const NAMES_ITS_TARGET = `(target <> 'device' OR commands.slot = (
  SELECT id::text FROM devices
  WHERE site_id = commands.site_id AND key = payload->>'deviceKey'))`;

/** Goes by each gateway's present site, which can change during a poll. */
export const HAND_OUT = prepared(
  'hand-out-commands',
  `WITH waiting AS (
     SELECT queued.id, gateways.id AS gateway_id FROM gateways, LATERAL (
       SELECT id FROM commands
       WHERE site_id = gateways.site_id AND state = 'queued' AND fails_at > $2
         AND ${NAMES_ITS_TARGET}
       FOR UPDATE SKIP LOCKED) queued
     WHERE gateways.id = ANY($1))
   UPDATE commands SET state = 'sent', fails_at = least(expires_at, $3)
   FROM waiting WHERE commands.id = waiting.id
   RETURNING gateway_id AS "gatewayId", ${COLUMNS}`,
);

export interface Acknowledgement {
  commandId: string;
  siteId: string | null;
  ok: boolean;
  refusal: string | null;
}

/** Takes the commands' ids, the JSON of their `Acknowledgement`s, and the present. */
export const ACKNOWLEDGE = prepared(
  'acknowledge-commands',
  `UPDATE commands SET
     state = CASE WHEN ok THEN 'acked' ELSE 'failed' END,
     failure = CASE WHEN NOT ok THEN 'refused' END,
     reason = CASE WHEN NOT ok THEN refusal END
   FROM json_to_recordset($2)
     AS ("commandId" uuid, "siteId" uuid, ok boolean, refusal text)
   WHERE id = ANY($1) AND id = "commandId" AND site_id = "siteId"
     AND ${IS_OPEN} AND fails_at > $3
   RETURNING ${COLUMNS}`,
);

export const FAIL_OVERDUE = prepared(
  'fail-overdue-commands',
  `${FAIL_AS_OVERDUE} WHERE id = ANY($1) AND ${IS_OPEN} AND fails_at <= $2`,
);

export const FIND = prepared(
  'find-commands',
  `SELECT ${COLUMNS} FROM commands WHERE id = ANY($1)`,
);

export const FAIL_ALL_OVERDUE = `${FAIL_AS_OVERDUE} WHERE id IN (
  SELECT id FROM commands WHERE ${IS_OPEN} AND fails_at <= $1
  FOR UPDATE SKIP LOCKED)`;

export const PURGE = `DELETE FROM commands WHERE id IN (
  SELECT id FROM commands WHERE created_at < $1
  LIMIT 50000 FOR UPDATE SKIP LOCKED)`;
