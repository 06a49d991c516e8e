import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type Member, memberErrors } from '@noonwatt/core/contract';
import { Repository } from 'typeorm';
import type { MemberSite } from '../http/index.ts';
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

  async remove(
    siteId: string,
    who: { id: string } | { userId: string },
  ): Promise<void> {
    const member = await this.memberships.findOneBy({ ...who, siteId });
    if (!member) throw memberErrors.notFound();
    if (member.role === 'owner') throw memberErrors.ownerCannotLeave();
    await this.memberships.delete(member.id);
  }
}
