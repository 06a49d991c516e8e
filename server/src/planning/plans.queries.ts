import { prepared } from '../database/database.ts';
import { SITE_COLUMNS } from '../sites/site.entity.ts';

export const RENEWAL_JOB = 'renew-plans';

/** Plans that are due since then go before all others. */
export const AT_ONCE = new Date(0);

/** Takes sites, and the latest time at which each should be planned again. */
export const MARK_STALE = prepared(
  'mark-plans-stale',
  `INSERT INTO plans (site_id, due_at)
   SELECT stale.* FROM unnest($1::uuid[], $2::timestamptz[]) AS stale (site_id, due_at)
   JOIN sites ON id = site_id ORDER BY id FOR KEY SHARE OF sites SKIP LOCKED
   ON CONFLICT (site_id) DO UPDATE SET
     revision = plans.revision + 1,
     due_at = least(plans.due_at, excluded.due_at)`,
);

/** Putting them off claims them, and brings them back if this process dies. */
export const CLAIM_DUE = prepared(
  'claim-due-plans',
  `UPDATE plans SET due_at = $2 WHERE site_id = ANY(ARRAY(
     SELECT site_id FROM plans WHERE due_at <= $1
     ORDER BY due_at LIMIT $3 FOR UPDATE SKIP LOCKED))
   RETURNING site_id AS "siteId"`,
);

export const FIND_SITE = prepared(
  'find-site-to-plan',
  `SELECT ${SITE_COLUMNS}, coalesce(revision, 0) AS revision
   FROM sites LEFT JOIN plans ON site_id = id WHERE id = $1`,
);

export const FIND_CURRENT = prepared(
  'find-current-plan',
  `SELECT control_plan AS "controlPlan", display FROM plans
   WHERE site_id = $1 AND planned_revision = revision`,
);

/** Never replaces a plan made from newer inputs, nor forgets a change since. */
export const STORE = prepared(
  'store-plan',
  `INSERT INTO plans (site_id, revision, planned_revision, due_at, control_plan, display)
   VALUES ($1, $2, $2, $3, $4, $5)
   ON CONFLICT (site_id) DO UPDATE SET
     planned_revision = $2, control_plan = $4, display = $5,
     due_at = CASE WHEN plans.revision > $2 THEN plans.due_at ELSE $3 END
   WHERE plans.planned_revision <= $2`,
);
