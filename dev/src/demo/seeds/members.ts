import type { Demo } from '../demo.ts';

export async function seedMembers({ users, newSites }: Demo): Promise<void> {
  const home = newSites.find(site => site.key === 'home');
  if (!home) return;

  const { id } = await home.owner.api.inviteMember({
    siteId: home.siteId,
    body: { email: users.member.email },
  });
  await users.member.api.acceptInvitation({ invitationId: id });
}
