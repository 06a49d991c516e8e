import type { Member, Role } from '@noonwatt/core/contract';
import type { Instant } from '@noonwatt/core/time';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';

/** A site has one owner, who paired it, and any members whom they invite. */
@Entity('memberships')
export class MembershipEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') siteId!: string;

  /** Null while this is an open invitation, which gives no access. */
  @Column('uuid', { nullable: true }) userId!: string | null;

  @Column('text') email!: string;
  @Column('text') role!: Role;
  @InstantColumn() createdAt!: Instant;
}

export function toMember(membership: MembershipEntity): Member {
  const { id, siteId, userId, email, role } = membership;
  const member = { id, siteId, userId, email, role };
  return userId
    ? { ...member, status: 'active' }
    : { ...member, status: 'pending', invitedEmail: email };
}
