import { randomUUID } from 'node:crypto';
import { historyErrors } from '@noonwatt/core/contract';
import type { FileDevice } from '@noonwatt/core/energy';
import type { Instant } from '@noonwatt/core/time';
import { group } from 'd3-array';
import type { EntityManager } from 'typeorm';
import { DeviceEntity } from '../devices/device.entity.ts';
import {
  MAX_DEVICES_A_SITE,
  registerDevices,
} from '../devices/register-devices.ts';
import { toRecordedDevice } from '../history/reading/record-reader.ts';

/** A device that only files have named is removed from the moment it exists. */
const DELETE_UNUSED = `
  DELETE FROM devices
  WHERE site_id = $1 AND id = ANY($2) AND key IS NULL AND removed_at = created_at
    AND NOT EXISTS (
      SELECT FROM imports WHERE site_id = $1 AND devices.id = ANY(device_ids))`;

interface MatchedDevice extends Pick<FileDevice, 'name' | 'kind'> {
  id: string;
  isNew: boolean;
}

/** Pairs each of a file's devices with the site's of that name, or a new id. */
export async function matchDevices(
  manager: EntityManager,
  siteId: string,
  fileDevices: FileDevice[],
): Promise<MatchedDevice[]> {
  const known = await manager.find(DeviceEntity, {
    where: { siteId },
    order: { slot: 'ASC' },
  });
  const namesakes = group(known.map(toRecordedDevice), ({ name }) =>
    name.toLowerCase(),
  );
  return fileDevices.map(({ name, kind }) => {
    const match = namesakes.get(name.toLowerCase())?.shift();
    return { id: match?.id ?? randomUUID(), name, kind, isNew: !match };
  });
}

export async function createNewDevices(
  manager: EntityManager,
  siteId: string,
  devices: MatchedDevice[],
  now: Instant,
): Promise<void> {
  const wanted = devices
    .filter(({ isNew }) => isNew)
    .map(({ id, name, kind }) => ({ id, name, kind, removedAt: now }));
  const created = await registerDevices(manager, siteId, wanted, now);
  if (created.length < wanted.length) {
    throw historyErrors.tooManyDevices(MAX_DEVICES_A_SITE);
  }
}

export async function deleteUnusedDevices(
  manager: EntityManager,
  siteId: string,
  deviceIds: string[],
): Promise<void> {
  await manager.query(DELETE_UNUSED, [siteId, deviceIds]);
}
