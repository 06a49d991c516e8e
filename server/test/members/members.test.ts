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
        role: 'member',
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

  it('is listed for owners only', async () => {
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

  it('keeps one owner when both leave at once', async () => {
    const { owner, siteId } = await server.pairSite();
    const partner = await server.signUp();
    const { id } = await owner.api.inviteMember({
      siteId,
      body: { email: partner.email, role: 'owner' },
    });
    await expect(owner.api.leaveSite({ siteId })).rejects.toMatchObject({
      code: 'last_owner',
    });
    await partner.api.acceptInvitation({ invitationId: id });

    const outcomes = await Promise.all(
      [owner, partner].map(({ api }) =>
        api.leaveSite({ siteId }).then(
          () => 'left',
          ({ code }) => code,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual(['last_owner', 'left']);
  });
});
