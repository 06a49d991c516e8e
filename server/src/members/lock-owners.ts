import { type EntityManager, In, IsNull, Not } from 'typeorm';
import { MembershipEntity } from './membership.entity.ts';

/** The sites' owners, held so that two cannot each leave a site to the other. */
export function lockOwners(
  manager: EntityManager,
  siteIds: string[],
): Promise<MembershipEntity[]> {
  return manager.find(MembershipEntity, {
    where: { siteId: In(siteIds), role: 'owner', userId: Not(IsNull()) },
    order: { id: 'ASC' },
    lock: { mode: 'for_no_key_update' },
  });
}
