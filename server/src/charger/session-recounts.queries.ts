import { instantOf } from '../database/columns.ts';
import { prepared } from '../database/database.ts';

export const MARK = prepared(
  'mark-session-recounts',
  `INSERT INTO session_recounts (site_id, since, due_at)
   SELECT late.*, $3 FROM unnest($1::uuid[], $2::timestamptz[]) AS late (site_id, since)
   JOIN sites ON id = site_id ORDER BY id FOR KEY SHARE OF sites SKIP LOCKED
   ON CONFLICT (site_id) DO UPDATE SET
     revision = session_recounts.revision + 1,
     since = least(session_recounts.since, excluded.since)`,
);

/** Putting one off claims it, and brings it back if this process dies. */
export const CLAIM = prepared(
  'claim-session-recount',
  `UPDATE session_recounts SET due_at = $2 WHERE site_id = (
     SELECT site_id FROM session_recounts WHERE due_at <= $1
     LIMIT 1 FOR UPDATE SKIP LOCKED)
   RETURNING site_id AS "siteId", revision, ${instantOf('since')} AS since`,
);

/** The mark stays if more of the backlog has come in meanwhile. */
export const FINISH = prepared(
  'finish-session-recount',
  'DELETE FROM session_recounts WHERE site_id = $1 AND revision = $2',
);

/** Leaves out the samples that only repeat the one before. */
export const READINGS = prepared(
  'read-charger-readings',
  `SELECT ${instantOf('ts')} AS at, charger_state AS state, session_wh AS "sessionWh"
   FROM (
     SELECT ts, charger_state, session_wh,
       lag(charger_state) OVER in_order AS state_before,
       lag(session_wh) OVER in_order AS wh_before
     FROM samples WHERE site_id = $1 AND ts >= $2 AND charger_state IS NOT NULL
     WINDOW in_order AS (ORDER BY ts)) AS readings
   WHERE (charger_state, session_wh) IS DISTINCT FROM (state_before, wh_before)
   ORDER BY ts`,
);

export const COUNTER_BEFORE = prepared(
  'read-charger-counter',
  `SELECT session_wh AS "counterWh" FROM samples
   WHERE site_id = $1 AND ts < $2 AND session_wh > 0 ORDER BY ts DESC LIMIT 1`,
);
