import { NEW_CHARGER } from '@noonwatt/core/charging';
import type { EntityManager } from 'typeorm';
import { ChargerEntity } from './charger.entity.ts';

export async function findCharger(
  manager: EntityManager,
  siteId: string,
): Promise<ChargerEntity> {
  const saved = await manager.findOneBy(ChargerEntity, { siteId });
  return saved ?? { ...NEW_CHARGER, siteId };
}
