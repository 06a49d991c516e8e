import { DEFAULT_BATTERY_SETTINGS } from '@noonwatt/core/contract';
import type {
  ChargerSetup,
  DeviceSetup,
  Override,
  SiteSetup,
} from '@noonwatt/core/planning';
import type { Instant } from '@noonwatt/core/time';
import { type EntityManager, MoreThan } from 'typeorm';
import { BatteryEntity } from '../battery/battery.entity.ts';
import { findCharger } from '../charger/find-charger.ts';
import { ScheduleEntity } from '../charger/schedule.entity.ts';
import { DeviceEntity } from '../devices/device.entity.ts';
import { RuleEntity } from '../rules/rule.entity.ts';
import type { SiteEntity } from '../sites/site.entity.ts';
import { OverrideEntity } from './override.entity.ts';

async function readCharger(
  manager: EntityManager,
  siteId: string,
): Promise<ChargerSetup> {
  const { siteId: id, ...settings } = await findCharger(manager, siteId);
  const schedules = await manager.find(ScheduleEntity, {
    where: { siteId, enabled: true },
    order: { id: 'ASC' },
  });
  return { id, ...settings, schedules };
}

async function readDevices(
  manager: EntityManager,
  siteId: string,
): Promise<DeviceSetup[]> {
  const all = await manager.find(DeviceEntity, {
    where: { siteId },
    order: { slot: 'ASC' },
  });
  const devices = all.flatMap(({ id, key, kind, removedAt }) =>
    key && kind ? { id, key, kind, isRemoved: removedAt !== null } : [],
  );
  if (devices.length === 0) return [];
  const rules = await manager.find(RuleEntity, {
    where: { siteId },
    order: { createdAt: 'ASC', id: 'ASC' },
  });
  return devices.map(device => ({
    ...device,
    rules: rules.filter(({ deviceId }) => deviceId === device.id),
  }));
}

async function readOverrides(
  manager: EntityManager,
  siteId: string,
  now: Instant,
): Promise<Override[]> {
  const rows = await manager.findBy(OverrideEntity, {
    siteId,
    end: MoreThan(now),
  });
  return rows.map(({ id, start, end, terms }) => ({
    ...terms,
    id,
    start,
    end,
  }));
}

/** All that users have set for a site. */
export async function readSetup(
  manager: EntityManager,
  { id, timezone, optimisationMode }: SiteEntity,
  now: Instant,
): Promise<SiteSetup> {
  const battery = await manager.findOneBy(BatteryEntity, { siteId: id });
  return {
    id,
    timezone,
    optimisationMode,
    charger: await readCharger(manager, id),
    battery: battery ?? DEFAULT_BATTERY_SETTINGS,
    devices: await readDevices(manager, id),
    overrides: await readOverrides(manager, id, now),
  };
}
