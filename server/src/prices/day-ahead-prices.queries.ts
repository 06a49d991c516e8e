import { instantOf } from '../database/columns.ts';
import { prepared } from '../database/database.ts';

export interface PriceZone {
  zone: string;
  revision: number;
  /** Null until a file names one. */
  currency: string | null;
}

export const LIST_ZONES = `
  SELECT zone, revision, currency FROM price_zones ORDER BY zone`;

/** Its row lock also makes two imports into one zone take turns. */
export const REVISE_ZONE = `
  INSERT INTO price_zones (zone, currency) VALUES ($1, $2)
  ON CONFLICT (zone) DO UPDATE SET
    revision = price_zones.revision + 1,
    currency = coalesce(price_zones.currency, excluded.currency)
  RETURNING zone, revision, currency`;

export const REPLACE_PRICES = `
  INSERT INTO day_ahead_prices (zone, start, price_per_mwh)
  SELECT $1, quarter, price
  FROM unnest($2::float8[], $3::float8[], $4::float8[])
      AS given (start_ms, end_ms, price),
    generate_series(
      to_timestamp(start_ms / 1000),
      to_timestamp(end_ms / 1000) - interval '15 minutes',
      interval '15 minutes'
    ) AS quarter
  ON CONFLICT (zone, start) DO UPDATE SET price_per_mwh = excluded.price_per_mwh
  WHERE day_ahead_prices.price_per_mwh <> excluded.price_per_mwh`;

export interface PriceColumns {
  starts: number[] | null;
  prices: number[] | null;
}

export const READ_PRICES = prepared(
  'read-day-ahead-prices',
  `SELECT json_agg(${instantOf('start')}) AS starts, json_agg(price_per_mwh) AS prices
   FROM day_ahead_prices WHERE zone = $1 AND start >= $2 AND start < $3`,
);

export const CLAIM_UNANNOUNCED_ZONES = `
  UPDATE price_zones SET announced_revision = revision
  WHERE zone IN (
    SELECT zone FROM price_zones WHERE announced_revision < revision
    FOR NO KEY UPDATE SKIP LOCKED)
  RETURNING zone`;
