import type { Instant } from '@noonwatt/core/time';
import { instantOf } from '../database/columns.ts';
import { prepared } from '../database/database.ts';
import type { MemberSite } from '../http/index.ts';
import { SITE_COLUMNS } from './site.entity.ts';

export interface SiteRow extends MemberSite {
  gatewaySerial: string | null;
  lastSeenAt: Instant | null;
  gridW: number | null;
}

const SITES_OF_USER = `
  SELECT ${SITE_COLUMNS}, memberships.role,
    gateways.serial AS "gatewaySerial",
    ${instantOf('gateways.last_seen_at')} AS "lastSeenAt",
    latest_messages.message->'gridW' AS "gridW"
  FROM memberships
  JOIN sites ON sites.id = memberships.site_id
  LEFT JOIN gateways ON gateways.site_id = sites.id
  LEFT JOIN latest_messages ON latest_messages.site_id = sites.id
  WHERE memberships.user_id = $1`;

export const LIST_SITES = prepared('list-sites-of-user', SITES_OF_USER);

export const FIND_SITE = prepared(
  'find-site-of-user',
  `${SITES_OF_USER} AND sites.id = $2`,
);
