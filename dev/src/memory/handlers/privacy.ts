import type { OwnedSite, privacyRoutes } from '@noonwatt/core/contract';
import type { Call, HandlersOf } from '../handler.ts';
import { membersOf } from './members.ts';

function ownedSites({ state, user }: Call<'deleteAccount'>): OwnedSite[] {
  return state
    .sitesOf(user)
    .filter(({ role }) => role === 'owner')
    .map(({ site: { id, details } }) => ({
      id,
      name: details.name,
      otherMembers: membersOf(state, id)
        .filter(({ role, status }) => role === 'member' && status === 'active')
        .map(({ email }) => email),
    }));
}

export const privacyHandlers: HandlersOf<typeof privacyRoutes> = {
  exportMyData: ({ user }) => `id,email\n${user.id},${user.email}\n`,
  previewAccountDeletion: ownedSites,

  deleteAccount(call) {
    const { state, user } = call;
    for (const { id } of ownedSites(call)) state.deleteSite(id);
    state.removeMembers(({ email }) => email === user.email);
    state.users.delete(user);
  },
};
