import { startTestServer, type TestServer } from '@noonwatt/dev/harness/index';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

describe('an invitation', () => {
  it('gives nothing until its address signs up and accepts', async () => {
    const { owner, siteId } = await server.pairSite();
    const invited = await owner.api.inviteMember({
      siteId,
      body: { email: 'Guest@Example.com' },
    });
    expect(invited).toMatchObject({
      email: 'guest@example.com',
      status: 'pending',
      userId: null,
    });
    expect((await server.mail.next(invited.email)).text).toContain('“Home”');

    const guest = await server.signUp(invited.email);
    await expect(guest.api.getLive({ siteId })).rejects.toMatchObject({
      status: 404,
    });
    expect(await guest.api.listInvitations()).toEqual([
      {
        id: invited.id,
        siteName: 'Home',
        invitedBy: owner.email,
      },
    ]);

    const site = await guest.api.acceptInvitation({ invitationId: invited.id });
    expect(site).toMatchObject({ id: siteId, role: 'member' });
    expect(await guest.api.listInvitations()).toEqual([]);
    expect(await owner.api.listMembers({ siteId })).toMatchObject([
      { userId: owner.id, role: 'owner' },
      { userId: guest.id, status: 'active' },
    ]);
  });

  it('is closed to other addresses, and once declined or cancelled', async () => {
    const { owner, siteId } = await server.pairSite();
    const [guest, stranger] = [await server.signUp(), await server.signUp()];
    const invite = async () => ({
      invitationId: (
        await owner.api.inviteMember({ siteId, body: { email: guest.email } })
      ).id,
    });
    const gone = { code: 'invitation_not_found' };

    const declined = await invite();
    await expect(invite()).rejects.toMatchObject({ code: 'already_invited' });
    await expect(stranger.api.acceptInvitation(declined)).rejects.toMatchObject(
      gone,
    );
    await expect(
      stranger.api.declineInvitation(declined),
    ).rejects.toMatchObject(gone);
    await guest.api.declineInvitation(declined);
    await expect(guest.api.acceptInvitation(declined)).rejects.toMatchObject(
      gone,
    );

    const cancelled = await invite();
    await owner.api.removeMember({ siteId, memberId: cancelled.invitationId });
    await expect(guest.api.acceptInvitation(cancelled)).rejects.toMatchObject(
      gone,
    );
  });

  it('makes a member, whatever role is asked for', async () => {
    const { owner, siteId } = await server.pairSite();
    const body = { email: 'invited@example.com', role: 'owner' };
    const { role } = await owner.api.inviteMember({ siteId, body });
    expect(role).toBe('member');
  });

  it('is made once when it is sent twice at a time', async () => {
    const { owner, siteId } = await server.pairSite();
    const invite = () =>
      owner.api
        .inviteMember({ siteId, body: { email: 'invited@example.com' } })
        .then(
          ({ status }) => status,
          ({ code }) => code,
        );
    const outcomes = await Promise.all([invite(), invite()]);
    expect(outcomes.sort()).toEqual(['already_invited', 'pending']);
  });

  it('is listed for the owner only', async () => {
    const { owner, siteId } = await server.pairSite();
    const member = await server.addMember({ owner, siteId });
    await owner.api.inviteMember({
      siteId,
      body: { email: 'later@example.com' },
    });

    expect(await owner.api.listMembers({ siteId })).toHaveLength(3);
    expect(await member.api.listMembers({ siteId })).toHaveLength(2);
  });
});

describe('membership', () => {
  it('ends when a member leaves', async () => {
    const { owner, siteId } = await server.pairSite();
    const member = await server.addMember({ owner, siteId });
    await member.api.leaveSite({ siteId });
    expect(await member.api.listSites({ query: {} })).toEqual([]);
  });

  it("cannot be ended through another site's path", async () => {
    const [ours, theirs] = [await server.pairSite(), await server.pairSite()];
    await server.addMember(theirs);
    const [, member] = await theirs.owner.api.listMembers({
      siteId: theirs.siteId,
    });
    await expect(
      ours.owner.api.removeMember({
        siteId: ours.siteId,
        memberId: member!.id,
      }),
    ).rejects.toMatchObject({ status: 404 });
  });

  it('cannot be given up by the owner', async () => {
    const { owner, siteId } = await server.pairSite();
    const [own] = await owner.api.listMembers({ siteId });
    const refusal = { status: 409, code: 'owner_cannot_leave' };
    await expect(owner.api.leaveSite({ siteId })).rejects.toMatchObject(
      refusal,
    );
    await expect(
      owner.api.removeMember({ siteId, memberId: own!.id }),
    ).rejects.toMatchObject(refusal);
  });
});
