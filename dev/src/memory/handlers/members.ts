import { randomUUID } from 'node:crypto';
import {
  type Member,
  memberErrors,
  type memberRoutes,
} from '@noonwatt/core/contract';
import type { Call, HandlersOf } from '../handler.ts';
import type { MemorySite } from '../memory-site.ts';
import type { MemoryState } from '../memory-state.ts';

export function membersOf(state: MemoryState, siteId: string): Member[] {
  return state.members.filter(member => member.siteId === siteId);
}

function remove(
  { state, siteId }: Call<'leaveSite'>,
  goes: (member: Member) => boolean,
): void {
  const leaver = membersOf(state, siteId).find(goes);
  if (!leaver) throw memberErrors.notFound();
  if (leaver.role === 'owner') throw memberErrors.ownerCannotLeave();
  state.removeMembers(member => member === leaver);
}

interface OpenInvitation {
  member: Member;
  site: MemorySite;
}

function invitationsOf({
  state,
  user,
}: Call<'listInvitations'>): OpenInvitation[] {
  return [...state.sites.values()].flatMap(site =>
    membersOf(state, site.id)
      .filter(({ email, userId }) => email === user.email && !userId)
      .map(member => ({ member, site })),
  );
}

function findInvitation(call: Call<'acceptInvitation'>): OpenInvitation {
  const found = invitationsOf(call).find(
    ({ member }) => member.id === call.invitationId,
  );
  if (!found) throw memberErrors.invitationGone();
  return found;
}

export const memberHandlers: HandlersOf<typeof memberRoutes> = {
  listMembers: ({ state, siteId, role }) =>
    membersOf(state, siteId).filter(({ userId }) => userId || role === 'owner'),

  inviteMember({ state, siteId, body }) {
    if (membersOf(state, siteId).some(({ email }) => email === body.email)) {
      throw memberErrors.alreadyInvited();
    }
    const id = randomUUID();
    const member: Member = {
      ...body,
      id,
      siteId,
      userId: null,
      role: 'member',
      status: 'pending',
    };
    state.members.push(member);
    return member;
  },

  removeMember: call => remove(call, ({ id }) => id === call.memberId),
  leaveSite: call => remove(call, ({ userId }) => userId === call.user.id),

  listInvitations: call =>
    invitationsOf(call).flatMap(({ member: { id }, site }) =>
      membersOf(call.state, site.id)
        .filter(({ role }) => role === 'owner')
        .map(({ email }) => ({
          id,
          siteName: site.details.name,
          invitedBy: email,
        })),
    ),

  acceptInvitation(call) {
    const { member, site } = findInvitation(call);
    member.userId = call.user.id;
    member.status = 'active';
    return site.seenAs(member.role);
  },

  declineInvitation(call) {
    const { member } = findInvitation(call);
    call.state.removeMembers(each => each === member);
  },
};
