import { startTestServer, type TestServer } from '@noonwatt/dev/harness/index';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { HelpDesk } from '../../src/support/help-desk.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

it("gives anyone the operator's numbers", async () => {
  const {
    supportPhone: phone,
    supportSms: sms,
    supportEmail: email,
  } = server.settings;
  expect(await server.api.getSupportContacts()).toEqual({ phone, sms, email });
});

it('mails a ticket to support alone, with its text kept as text', async () => {
  const { owner, siteId } = await server.pairSite();
  const { number } = await owner.api.createTicket({
    siteId,
    body: {
      subject: 'Help\r\nBcc: other@example.com',
      body: '<b>No solar</b> since Monday',
      appVersion: '1.0.0',
      deviceModel: 'Pixel 9',
    },
  });

  const mail = await server.mail.next('support@example.com');
  expect(mail).toMatchObject({
    to: ['support@example.com'],
    subject: `Ticket ${number}: Help Bcc: other@example.com`,
    html: '',
  });
  for (const part of [owner.email, '1.0.0', 'Pixel 9', '<b>No solar</b>']) {
    expect(mail.text).toContain(part);
  }
});

it('shows a ticket and its answers to its writer only', async () => {
  const { owner, siteId } = await server.pairSite();
  const member = await server.addMember({ owner, siteId });
  const { number } = await member.api.createTicket({
    siteId,
    body: { subject: 'Red light', body: 'What now?' },
  });
  await server.get(HelpDesk).answer(number, 'Restart it.');
  await server.get(HelpDesk).answer(number, 'Did that help?');

  expect(await member.api.listTickets({ siteId })).toMatchObject([
    {
      state: 'answered',
      answers: [{ body: 'Restart it.' }, { body: 'Did that help?' }],
    },
  ]);
  expect(await member.api.listNotifications()).toHaveLength(2);
  expect(await owner.api.listTickets({ siteId })).toEqual([]);
  expect(await owner.api.listNotifications()).toEqual([]);
});

it('mails the answer to a writer who has left the site', async () => {
  const site = await server.pairSite();
  const { siteId } = site;
  const member = await server.addMember(site);
  const { number } = await member.api.createTicket({
    siteId,
    body: { subject: 'Moving out', body: 'What happens to my data?' },
  });
  await member.api.leaveSite({ siteId });
  await server.get(HelpDesk).answer(number, 'It stays yours.');

  expect((await server.mail.next(member.email)).text).toContain(
    'It stays yours.',
  );
});
