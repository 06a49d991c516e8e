import { randomUUID } from 'node:crypto';
import type { Instant } from '@noonwatt/core/time';
import { type EntityManager, In } from 'typeorm';
import { DeviceEntity } from './device.entity.ts';

/** Every slot takes room in each of the site's samples and quarter-hours. */
export const MAX_DEVICES_A_SITE = 500;

type NewDevice = Partial<
  Pick<DeviceEntity, 'id' | 'key' | 'kind' | 'name' | 'removedAt'>
>;
type NewDeviceOfSite = NewDevice & { siteId: string };

const SLOTS_LOCK = "hashtext('device-slots'), hashtext(site_id)";
const LOCK_SLOTS = `
  SELECT pg_advisory_xact_lock(${SLOTS_LOCK}) FROM unnest($1::text[]) site_id`;
const TRY_TO_LOCK_SLOTS = `
  SELECT FROM unnest($1::text[]) site_id
  WHERE NOT pg_try_advisory_xact_lock(${SLOTS_LOCK})`;

/** Skips keys that a site has already, and devices past its limit. */
const INSERT = `
  INSERT INTO devices
    (id, site_id, slot, key, kind, name, removed_at, created_at)
  SELECT coalesce(id, gen_random_uuid()), "siteId", slot, key, kind, name,
    to_timestamp("removedAt" / 1000), $2
  FROM (
    SELECT *,
      row_number() OVER (PARTITION BY "siteId" ORDER BY ordinality) +
      (SELECT coalesce(max(slot), 0) FROM devices WHERE site_id = "siteId")
        AS slot
    FROM ROWS FROM (json_to_recordset($1) AS (
      id uuid, "siteId" uuid, key text, kind text, name text, "removedAt" float8
    )) WITH ORDINALITY AS wanted
    WHERE NOT EXISTS (
      SELECT FROM devices WHERE site_id = "siteId" AND key = wanted.key)
  ) numbered
  WHERE slot <= ${MAX_DEVICES_A_SITE}`;

async function insert(
  manager: EntityManager,
  devices: NewDeviceOfSite[],
  now: Instant,
): Promise<void> {
  await manager.query(INSERT, [JSON.stringify(devices), new Date(now)]);
}

/**
 * Gives devices the site's next free slots, within a transaction, and returns
 * those that were added, in order.
 */
export async function registerDevices(
  manager: EntityManager,
  siteId: string,
  devices: NewDevice[],
  now: Instant,
): Promise<DeviceEntity[]> {
  if (devices.length === 0) return [];
  const rows = devices.map(({ id = randomUUID(), ...device }) => ({
    ...device,
    id,
    siteId,
  }));
  await manager.query(LOCK_SLOTS, [[siteId]]);
  await insert(manager, rows, now);
  return manager.find(DeviceEntity, {
    where: { id: In(rows.map(({ id }) => id)) },
    order: { slot: 'ASC' },
  });
}

/** The same for many sites at once. It gives up rather than wait for one. */
export async function tryToRegisterDevices(
  manager: EntityManager,
  devices: NewDeviceOfSite[],
  now: Instant,
): Promise<boolean> {
  const siteIds = [...new Set(devices.map(({ siteId }) => siteId))];
  const busy = await manager.query<unknown[]>(TRY_TO_LOCK_SLOTS, [siteIds]);
  if (busy.length === 0) await insert(manager, devices, now);
  return busy.length === 0;
}
