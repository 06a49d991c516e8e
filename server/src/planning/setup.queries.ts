import { instantOf } from '../database/columns.ts';
import { prepared } from '../database/database.ts';

const oneOf = (select: string): string =>
  `(SELECT to_json(found) FROM (${select}) AS found)`;
const listOf = (select: string): string =>
  `(SELECT coalesce(json_agg(found), '[]') FROM (${select}) AS found)`;

const CHARGER = `
  SELECT priority, min_power_w AS "minPowerW", max_power_w AS "maxPowerW",
    grid_limit_w AS "gridLimitW", power_confirmed AS "powerConfirmed"
  FROM chargers WHERE site_id = $1`;

const SCHEDULES = `
  SELECT id, ready_by AS "readyBy", days, target_kwh AS "targetKwh", mode, enabled,
    once_on AS "onceOn", skipped_on AS "skippedOn",
    ${instantOf('edited_at')} AS "editedAt"
  FROM charge_schedules WHERE site_id = $1 AND enabled ORDER BY id`;

const BATTERY = `
  SELECT capacity_kwh AS "capacityKwh", max_power_w AS "maxPowerW",
    reserve_soc AS "reserveSoc"
  FROM batteries WHERE site_id = $1`;

const RULES_OF_DEVICE = `
  SELECT id, trigger, threshold_w AS "thresholdW", price_below AS "priceBelow",
    start_time AS "startTime", end_time AS "endTime", days, action,
    max_runtime_min AS "maxRuntimeMin", enabled,
    ${instantOf('created_at')} AS "createdAt", ${instantOf('edited_at')} AS "editedAt"
  FROM rules WHERE site_id = $1 AND device_id = devices.id ORDER BY created_at, id`;

const DEVICES = `
  SELECT id, key, kind, removed_at IS NOT NULL AS "isRemoved",
    ${listOf(RULES_OF_DEVICE)} AS rules
  FROM devices WHERE site_id = $1 AND key IS NOT NULL AND kind IS NOT NULL
  ORDER BY slot`;

const OVERRIDES = `
  SELECT id, terms, ${instantOf('starts_at')} AS start, ${instantOf('ends_at')} AS "end"
  FROM plan_overrides WHERE site_id = $1 AND ends_at > $2`;

/** One statement for six tables, since every plan of a fleet begins with it. */
export const READ_SETUP = prepared(
  'read-site-setup',
  `SELECT ${oneOf(CHARGER)} AS charger, ${listOf(SCHEDULES)} AS schedules,
     ${oneOf(BATTERY)} AS battery, ${listOf(DEVICES)} AS devices,
     ${listOf(OVERRIDES)} AS overrides
   FROM sites WHERE id = $1`,
);
