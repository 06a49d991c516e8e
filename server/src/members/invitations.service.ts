import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import {
  type BodyOf,
  type Invitation,
  MAX_MEMBERS_A_SITE,
  type Member,
  memberErrors,
} from '@noonwatt/core/contract';
import { IsNull, Repository } from 'typeorm';
import { AttemptLimiter } from '../attempts/attempt-limiter.ts';
import { Clock } from '../clock/clock.ts';
import type { Caller } from '../http/index.ts';
import type { Mail } from '../mail/mailer.ts';
import { Outbox } from '../mail/outbox.ts';
import type { SiteEntity } from '../sites/site.entity.ts';
import { MembershipEntity, toMember } from './membership.entity.ts';

const LIST_INVITATIONS = `
  SELECT invited.id, sites.name AS "siteName", owners.email AS "invitedBy"
  FROM memberships invited
  JOIN sites ON sites.id = invited.site_id
  JOIN memberships owners ON owners.site_id = sites.id AND owners.role = 'owner'
  WHERE invited.email = $1 AND invited.user_id IS NULL
  ORDER BY invited.created_at`;

@Injectable()
export class InvitationsService {
  constructor(
    @InjectRepository(MembershipEntity)
    private readonly memberships: Repository<MembershipEntity>,
    private readonly limiter: AttemptLimiter,
    private readonly outbox: Outbox,
    private readonly clock: Clock,
  ) {}

  /** Answers alike whether or not the address has an account. */
  async invite(
    owner: Caller,
    site: SiteEntity,
    { email }: BodyOf<'inviteMember'>,
  ): Promise<Member> {
    const siteId = site.id;
    await this.limiter.spend([
      ['invitationsByUser', owner.id],
      ['invitationsBySiteAndAddress', siteId + email],
    ]);
    return this.memberships.manager.transaction(async manager => {
      // Invitations take turns on the owner's row, so none slips past a check.
      await manager.findOneOrFail(MembershipEntity, {
        where: { siteId, userId: owner.id },
        lock: { mode: 'for_no_key_update' },
      });
      const members = await manager.findBy(MembershipEntity, { siteId });
      if (members.some(member => member.email === email)) {
        throw memberErrors.alreadyInvited();
      }
      if (members.length >= MAX_MEMBERS_A_SITE) throw memberErrors.tooMany();

      const invitation = await manager.save(MembershipEntity, {
        siteId,
        userId: null,
        email,
        role: 'member',
        createdAt: this.clock.now(),
      });
      const mail = invitationMail(email, owner.email, site.name);
      await this.outbox.send({ ...mail, siteId, userId: owner.id }, manager);
      return toMember(invitation);
    });
  }

  list({ email }: Caller): Promise<Invitation[]> {
    return this.memberships.query(LIST_INVITATIONS, [email]);
  }

  async accept(user: Caller, id: string): Promise<MembershipEntity> {
    const { affected } = await this.memberships.update(
      { id, email: user.email },
      { userId: user.id },
    );
    if (!affected) throw memberErrors.invitationGone();
    return this.memberships.findOneByOrFail({ id });
  }

  async decline({ email }: Caller, id: string): Promise<void> {
    const { affected } = await this.memberships.delete({
      id,
      email,
      userId: IsNull(),
    });
    if (!affected) throw memberErrors.invitationGone();
  }
}

function invitationMail(to: string, inviter: string, siteName: string): Mail {
  return {
    to,
    subject: `${inviter} invited you to Noonwatt`,
    text: [
      `${inviter} invited you to see and control the energy of “${siteName}”.`,
      `To accept or decline, open the Noonwatt app and sign in or sign up with ${to}.`,
    ].join('\n\n'),
  };
}
