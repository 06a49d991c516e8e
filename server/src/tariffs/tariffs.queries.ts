import type { TariffTerms } from '@noonwatt/core/contract';
import type { LocalDate, TimeZone } from '@noonwatt/core/time';
import { prepared } from '../database/database.ts';

export interface TermsWithRevision {
  terms: TariffTerms;
  /** Of a dynamic tariff's zone, once that has prices. */
  revision: number | null;
}

export const TERMS_OF_SITE = prepared(
  'tariff-terms-of-site',
  `SELECT terms, revision FROM tariffs
   LEFT JOIN price_zones ON zone = terms->>'zone'
   WHERE site_id = $1`,
);

export const SITES_IN_ZONE = `
  SELECT DISTINCT site_id AS "siteId" FROM tariffs WHERE terms->>'zone' = $1`;

/** Days on which some site follows a zone's prices. Null is open-ended. */
export interface ZoneUse {
  zone: string;
  timezone: TimeZone;
  from: LocalDate | null;
  to: LocalDate | null;
}

export const ZONE_USES = `
  SELECT DISTINCT zone, timezone, "from", "to"
  FROM (
    SELECT site_id, terms->>'zone' AS zone, terms->>'validFrom' AS "from",
      lead(terms->>'validFrom') OVER (
        PARTITION BY site_id ORDER BY terms->>'validFrom' NULLS FIRST) AS "to"
    FROM tariffs
  ) AS uses
  JOIN sites ON sites.id = site_id
  WHERE zone IS NOT NULL`;
