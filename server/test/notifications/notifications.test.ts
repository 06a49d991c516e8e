import { HOUR, MINUTE, SECOND } from '@noonwatt/core/time';
import {
  startTestServer,
  type TestServer,
  type TestUser,
} from '@noonwatt/dev/harness/index';
import { DataSource } from 'typeorm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { Notifier } from '../../src/notifications/notifier.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const fault = (siteId: string, key = 'first') =>
  ({
    siteId,
    key,
    kind: 'charger_fault',
    title: 'Charger fault',
    body: 'Check the cable.',
  }) as const;
const bellOf = async (user: TestUser) =>
  (await user.api.listNotifications()).map(({ title }) => title);

async function subjectsMailedTo({ email }: TestUser) {
  await server.runJobs('send-mail');
  return server.mail.mails
    .filter(
      ({ to, subject }) => to.includes(email) && subject.startsWith('Home: '),
    )
    .map(({ subject }) => subject);
}

describe('a notification', () => {
  it('rings every bell once, and is mailed to those who want it', async () => {
    const { owner, siteId } = await server.pairSite();
    const member = await server.addMember({ owner, siteId });
    await member.api.updateNotificationSettings({
      body: { chargerFault: false },
    });
    await Promise.all(
      [1, 2, 3].map(() => server.get(Notifier).raise(fault(siteId))),
    );

    expect(await member.api.getNotificationSettings()).toMatchObject({
      chargerFault: false,
      connection: true,
    });
    expect(await bellOf(owner)).toEqual(['Charger fault']);
    expect(await bellOf(member)).toEqual(['Charger fault']);
    expect(await subjectsMailedTo(owner)).toEqual(['Home: Charger fault']);
    expect(await subjectsMailedTo(member)).toEqual([]);

    await member.api.leaveSite({ siteId });
    expect(await bellOf(member)).toEqual([]);
  });

  it('is undone with the transaction that raised it', async () => {
    const { owner, siteId } = await server.pairSite();
    const failing = server.get(DataSource).transaction(async manager => {
      await server.get(Notifier).raise(fault(siteId), manager);
      throw new Error('A later step failed');
    });

    await expect(failing).rejects.toThrow('A later step failed');
    expect([await bellOf(owner), await subjectsMailedTo(owner)]).toEqual([
      [],
      [],
    ]);
  });

  it('stays unread if it came after the list was shown', async () => {
    const { owner, siteId } = await server.pairSite();
    await server.get(Notifier).raise(fault(siteId));
    const [shown] = await owner.api.listNotifications();
    server.clock.advance(SECOND);
    await server.get(Notifier).raise(fault(siteId, 'second'));
    await owner.api.markNotificationsRead({ body: { upTo: shown!.createdAt } });

    expect(await owner.api.listNotifications()).toMatchObject([
      { read: false },
      { read: true },
    ]);
  });

  it('is mailed late, and once, when the mail server was down', async () => {
    const { owner, siteId } = await server.pairSite();
    await server.mail.stop();
    await server.get(Notifier).raise(fault(siteId));
    await server.api.requestMagicLink({ body: { email: 'late@example.com' } });
    expect(await bellOf(owner)).toEqual(['Charger fault']);
    expect(await subjectsMailedTo(owner)).toEqual([]);

    server.clock.advance(HOUR);
    await server.mail.start();
    expect(await subjectsMailedTo(owner)).toEqual(['Home: Charger fault']);
    // That code has expired, so it is no longer worth sending.
    expect(server.mail.mails.flatMap(({ to }) => to)).not.toContain(
      'late@example.com',
    );
  });
});

describe('a silent gateway', () => {
  it('is reported after 15 minutes and when it is back, once by two servers', async () => {
    const other = await server.startAnother();
    const check = () =>
      Promise.all(
        [server, other].map(each => each.runJobs('watch-outages', 'send-mail')),
      );
    const { owner, gateway } = await server.pairSite();

    server.clock.advance(14 * MINUTE);
    await check();
    expect(await bellOf(owner)).toEqual([]);

    server.clock.advance(MINUTE);
    await check();
    server.clock.advance(HOUR);
    await check();
    await gateway.send();
    await check();
    expect(await bellOf(owner)).toEqual([
      'Installation back online',
      'Installation offline',
    ]);
    // Stopping waits for any mail that it is still sending.
    await other.stop();
    expect(await subjectsMailedTo(owner)).toHaveLength(2);
  });

  it('is not blamed for the time that the server was down', async () => {
    const { owner, gateway } = await server.pairSite();
    server.clock.advance(HOUR);
    await server.restart();
    await server.runJobs('watch-outages');
    await gateway.send();
    server.clock.advance(5 * MINUTE);
    await server.runJobs('watch-outages');

    expect(await bellOf(owner)).toEqual([]);
  });
});
