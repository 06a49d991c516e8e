import {
  type DeviceDetails,
  deviceErrors,
  impliedDetails,
  type RuleDraft,
} from '@noonwatt/core/contract';
import { type EntityManager, IsNull } from 'typeorm';
import { DeviceEntity } from './device.entity.ts';

/** One that a user has named, and not removed since. */
type AddedDevice = DeviceEntity & DeviceDetails;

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

/** A rule for a device that was never added adds it. A removed one stays so. */
export async function addIfNew(
  manager: EntityManager,
  siteId: string,
  { deviceId: id, action }: RuleDraft,
): Promise<void> {
  const device = await manager.findOneBy(DeviceEntity, {
    siteId,
    id,
    kind: IsNull(),
    removedAt: IsNull(),
  });
  if (!device?.key) return;
  await manager.update(DeviceEntity, id, impliedDetails(device.key, action));
}
