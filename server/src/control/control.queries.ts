import { instantOf } from '../database/columns.ts';
import { prepared } from '../database/database.ts';

export const READ_SNAPSHOTS = prepared(
  'read-control-snapshots',
  `SELECT site_id AS "siteId", coalesce(version, 0) AS version, control_states.state AS "controlState",
     coalesce(${instantOf('reported_at')}, 0) AS "reportedAt",
     control_plan AS "controlPlan",
     coalesce(revision > planned_revision, false) AS "isPlanStale",
     message AS latest, ${instantOf('last_seen_at')} AS "lastSeenAt"
   FROM unnest($1::uuid[]) AS site_id
   LEFT JOIN control_states USING (site_id)
   LEFT JOIN plans USING (site_id)
   LEFT JOIN latest_messages USING (site_id)
   LEFT JOIN gateways USING (site_id)`,
);

/**
 * Gives the sites whose state nobody else has written since it was read. A site
 * that is being erased is left out, and holds up no other.
 */
export const WRITE_STATES = prepared(
  'write-control-states',
  `INSERT INTO control_states (site_id, version, reported_at, state)
   SELECT written.* FROM unnest($1::uuid[], $2::int[], $3::timestamptz[], $4::json[])
     AS written (site_id, version, reported_at, state)
   JOIN sites ON id = site_id ORDER BY id FOR KEY SHARE OF sites SKIP LOCKED
   ON CONFLICT (site_id) DO UPDATE SET
     version = excluded.version,
     reported_at = excluded.reported_at,
     state = excluded.state
   WHERE control_states.version = excluded.version - 1
   RETURNING site_id AS "siteId"`,
);
