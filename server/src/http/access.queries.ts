import { instantOf } from '../database/columns.ts';
import { prepared } from '../database/database.ts';
import { SITE_COLUMNS } from '../sites/site.entity.ts';
import type { CallingGateway, MemberSite } from './callers.ts';

export type CallerRow = { userId: string; email: string } & (
  MemberSite | { role: null }
);

/** The token's user and, if they are its member, the site. */
export const FIND_CALLER = prepared(
  'find-caller',
  `SELECT users.id AS "userId", users.email, memberships.role, ${SITE_COLUMNS}
   FROM access_tokens
   JOIN users ON users.id = access_tokens.user_id
   LEFT JOIN memberships
     ON memberships.user_id = users.id AND memberships.site_id = $2
   LEFT JOIN sites ON sites.id = memberships.site_id
   WHERE token_hash = $1`,
);

export type GatewayRow = CallingGateway & { secretHash: string };

export const FIND_GATEWAYS = prepared(
  'find-gateways',
  `SELECT id, serial, site_id AS "siteId", secret_hash AS "secretHash",
     ${instantOf('accepts_from')} AS "acceptsFrom",
     slots_revision AS "slotsRevision"
   FROM gateways WHERE secret_hash = ANY($1)`,
);
