import { Body, Controller, Param } from '@nestjs/common';
import type { BodyOf, Invitation, Member, Site } from '@noonwatt/core/contract';
import {
  type Caller,
  CurrentSite,
  CurrentUser,
  Handles,
  type MemberSite,
} from '../http/index.ts';
import { SiteDirectory } from '../sites/site-directory.ts';
import { InvitationsService } from './invitations.service.ts';
import { MembersService } from './members.service.ts';

@Controller()
export class MembersController {
  constructor(
    private readonly members: MembersService,
    private readonly invitations: InvitationsService,
    private readonly sites: SiteDirectory,
  ) {}

  @Handles('listMembers')
  list(@CurrentSite() site: MemberSite): Promise<Member[]> {
    return this.members.list(site);
  }

  @Handles('removeMember')
  remove(
    @CurrentSite() site: MemberSite,
    @Param('memberId') id: string,
  ): Promise<void> {
    return this.members.remove(site.id, { id });
  }

  @Handles('leaveSite')
  leave(
    @CurrentUser() user: Caller,
    @CurrentSite() site: MemberSite,
  ): Promise<void> {
    return this.members.remove(site.id, { userId: user.id });
  }

  @Handles('inviteMember')
  invite(
    @CurrentUser() user: Caller,
    @CurrentSite() site: MemberSite,
    @Body() body: BodyOf<'inviteMember'>,
  ): Promise<Member> {
    return this.invitations.invite(user, site, body);
  }

  @Handles('listInvitations')
  listInvitations(@CurrentUser() user: Caller): Promise<Invitation[]> {
    return this.invitations.list(user);
  }

  @Handles('acceptInvitation', { status: 200 })
  async accept(
    @CurrentUser() user: Caller,
    @Param('invitationId') id: string,
  ): Promise<Site> {
    const { siteId } = await this.invitations.accept(user, id);
    return this.sites.find(user.id, siteId);
  }

  @Handles('declineInvitation')
  decline(
    @CurrentUser() user: Caller,
    @Param('invitationId') id: string,
  ): Promise<void> {
    return this.invitations.decline(user, id);
  }
}
