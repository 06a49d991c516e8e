import { type DeviceDetails, deviceErrors } from '@noonwatt/core/contract';
import type { EntityManager } from 'typeorm';
import { DeviceEntity } from './device.entity.ts';

/** One that a user has named, and not removed since. */
export type AddedDevice = DeviceEntity & DeviceDetails;

export function isAdded(device: DeviceEntity): device is AddedDevice {
  return (
    device.kind !== null && device.name !== null && device.removedAt === null
  );
}

export async function findAddedDevice(
  manager: EntityManager,
  siteId: string,
  id: string,
): Promise<AddedDevice> {
  const device = await manager.findOneBy(DeviceEntity, { siteId, id });
  if (!device || !isAdded(device)) throw deviceErrors.notFound();
  return device;
}
