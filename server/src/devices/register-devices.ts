import type { Instant } from '@noonwatt/core/time';
import type { EntityManager } from 'typeorm';
import { DeviceEntity } from './device.entity.ts';

/** Every slot takes room in each of the site's samples and quarter-hours. */
export const MAX_DEVICES_A_SITE = 500;

type NewDevice = Partial<
  Pick<DeviceEntity, 'id' | 'key' | 'kind' | 'name' | 'removedAt'>
>;

/**
 * Gives devices their ids and the next free slots, within a transaction, and
 * returns them in order. A key that the site has gives its existing device, and
 * devices past the site's limit are left out.
 */
export async function registerDevices(
  manager: EntityManager,
  siteId: string,
  devices: NewDevice[],
  now: Instant,
): Promise<DeviceEntity[]> {
  if (devices.length === 0) return [];
  await manager.query(
    "SELECT pg_advisory_xact_lock(hashtext('device-slots'), hashtext($1))",
    [siteId],
  );
  const existing = await manager.findBy(DeviceEntity, { siteId });
  let lastSlot = Math.max(0, ...existing.map(({ slot }) => slot));

  const registered = devices
    .map(
      ({ id, key = null, kind = null, name = null, removedAt = null }) =>
        existing.find(device => key !== null && device.key === key) ??
        manager.create(DeviceEntity, {
          id,
          siteId,
          slot: ++lastSlot,
          key,
          kind,
          name,
          removedAt,
          createdAt: now,
        }),
    )
    .filter(({ slot }) => slot <= MAX_DEVICES_A_SITE);
  await manager.save(registered.filter(device => !existing.includes(device)));
  return registered;
}
