import { instantOf } from '../database/columns.ts';
import { prepared } from '../database/database.ts';

export const READ_SNAPSHOTS = prepared(
  'read-control-snapshots',
  `SELECT site_id AS "siteId", coalesce(version, 0) AS version, ledger,
     coalesce(${instantOf('reported_at')}, 0) AS "reportedAt",
     brief, coalesce(revision > planned_revision, false) AS "isPlanStale",
     message AS latest, ${instantOf('last_seen_at')} AS "lastSeenAt"
   FROM unnest($1::uuid[]) AS site_id
   LEFT JOIN control_ledgers USING (site_id)
   LEFT JOIN plans USING (site_id)
   LEFT JOIN latest_messages USING (site_id)
   LEFT JOIN gateways USING (site_id)`,
);

/**
 * Gives the sites whose ledger nobody else has written since it was read. A site
 * that is being erased is left out, and holds up no other.
 */
export const WRITE_LEDGERS = prepared(
  'write-control-ledgers',
  `INSERT INTO control_ledgers (site_id, version, reported_at, ledger)
   SELECT written.* FROM unnest($1::uuid[], $2::int[], $3::timestamptz[], $4::json[])
     AS written (site_id, version, reported_at, ledger)
   JOIN sites ON id = site_id ORDER BY id FOR KEY SHARE OF sites SKIP LOCKED
   ON CONFLICT (site_id) DO UPDATE SET
     version = excluded.version,
     reported_at = excluded.reported_at,
     ledger = excluded.ledger
   WHERE control_ledgers.version = excluded.version - 1
   RETURNING site_id AS "siteId"`,
);
