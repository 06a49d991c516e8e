import type { privacyRoutes, SoleOwnedSite } from '@noonwatt/core/contract';
import type { Call, HandlersOf } from '../handler.ts';
import { isOwner, membersOf } from './members.ts';

function soleOwnedSites({
  state,
  user,
}: Call<'deleteAccount'>): SoleOwnedSite[] {
  return state.sitesOf(user).flatMap(({ site: { id, details } }) => {
    const others = membersOf(state, id).filter(
      ({ userId }) => userId && userId !== user.id,
    );
    const otherMembers = others.map(({ email }) => email);
    return others.some(isOwner) ? [] : { id, name: details.name, otherMembers };
  });
}

export const privacyHandlers: HandlersOf<typeof privacyRoutes> = {
  exportMyData: ({ user }) => `id,email\n${user.id},${user.email}\n`,
  previewAccountDeletion: soleOwnedSites,

  deleteAccount(call) {
    const { state, user } = call;
    for (const { id } of soleOwnedSites(call)) state.deleteSite(id);
    state.removeMembers(({ email }) => email === user.email);
    state.users.delete(user);
  },
};
