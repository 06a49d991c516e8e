import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type Member, memberErrors } from '@noonwatt/core/contract';
import { Repository } from 'typeorm';
import type { MemberSite } from '../http/index.ts';
import { lockOwners } from './lock-owners.ts';
import { MembershipEntity, toMember } from './membership.entity.ts';

@Injectable()
export class MembersService {
  constructor(
    @InjectRepository(MembershipEntity)
    private readonly memberships: Repository<MembershipEntity>,
  ) {}

  async list(site: MemberSite): Promise<Member[]> {
    const memberships = await this.memberships.find({
      where: { siteId: site.id },
      order: { role: 'DESC', createdAt: 'ASC', email: 'ASC' },
    });
    return memberships
      .map(toMember)
      .filter(({ status }) => status === 'active' || site.role === 'owner');
  }

  remove(
    siteId: string,
    who: { id: string } | { userId: string },
  ): Promise<void> {
    return this.memberships.manager.transaction(async manager => {
      const owners = await lockOwners(manager, [siteId]);
      const leaver = await manager.findOneBy(MembershipEntity, {
        ...who,
        siteId,
      });
      if (!leaver) throw memberErrors.notFound();
      if (owners.every(({ id }) => id === leaver.id))
        throw memberErrors.lastOwner();
      await manager.remove(leaver);
    });
  }
}
