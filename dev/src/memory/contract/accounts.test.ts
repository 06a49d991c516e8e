import { accountErrors } from '@noonwatt/core/contract';
import { MINUTE } from '@noonwatt/core/time';
import { expect } from 'vitest';
import { contractTests } from './subjects.fixture.ts';

const test = contractTests();

test('a mailed code confirms a sign-up once', async subject => {
  const visitor = subject.apiFor();
  const login = { email: 'new@example.com', password: 'long enough' };
  const { challengeId } = await visitor.signUp({ body: login });
  const code = await subject.mailedCode(login.email);
  const confirm = (typed: string) =>
    visitor.confirmCode({ body: { challengeId, code: typed } });

  await expect(visitor.signIn({ body: login })).rejects.toEqual(
    accountErrors.wrongCredentials(),
  );
  await expect(confirm('not-it')).rejects.toEqual(accountErrors.wrongCode());
  const { user } = await confirm(code);
  await expect(confirm(code)).rejects.toEqual(accountErrors.codeExpired());

  const { token } = await visitor.signIn({ body: login });
  expect(await subject.apiFor(token).getMe()).toEqual(user);
});

test("a confirmation can discard the sign-up's password", async subject => {
  const visitor = subject.apiFor();
  const login = { email: 'other@example.com', password: 'not my choice' };
  const { challengeId } = await visitor.signUp({ body: login });
  const code = await subject.mailedCode(login.email);
  const { user } = await visitor.confirmCode({
    body: { challengeId, code, discardPassword: true },
  });
  expect(user.hasPassword).toBe(false);
});

test('a code expires', async subject => {
  const visitor = subject.apiFor();
  const email = 'slow@example.com';
  const { challengeId } = await visitor.requestMagicLink({ body: { email } });
  const code = await subject.mailedCode(email);
  subject.clock.advance(16 * MINUTE);

  await expect(
    visitor.confirmCode({ body: { challengeId, code } }),
  ).rejects.toEqual(accountErrors.codeExpired());
});

test('a new password needs the old one and ends other sessions', async subject => {
  const { api: first, email } = await subject.signUp();
  const currentPassword = 'the old one';
  await first.setPassword({ body: { password: currentPassword } });
  const { token } = await subject
    .apiFor()
    .signIn({ body: { email, password: currentPassword } });
  const second = subject.apiFor(token);
  const body = { password: 'the new one' };

  await expect(second.setPassword({ body })).rejects.toEqual(
    accountErrors.wrongCurrentPassword(),
  );
  await second.setPassword({ body: { ...body, currentPassword } });
  await expect(first.getMe()).rejects.toEqual(accountErrors.signedOut());
  await second.signOut();
  await expect(second.getMe()).rejects.toEqual(accountErrors.signedOut());
});

test('notification settings are kept', async subject => {
  const { api } = await subject.signUp();
  await api.updateNotificationSettings({ body: { connection: false } });

  expect(await api.getNotificationSettings()).toMatchObject({
    connection: false,
    chargerFault: true,
  });
  expect(await api.listNotifications()).toEqual([]);
});

test('a ticket is listed, newest first', async subject => {
  const { api, siteId } = await subject.addSite();
  const open = (about: string) =>
    api.createTicket({ siteId, body: { subject: about, body: 'Help' } });
  const [first, second] = [await open('First'), await open('Second')];

  expect(await api.listTickets({ siteId })).toEqual([second, first]);
  expect((await api.getSupportContacts()).email).toBe('support@example.com');
});

test('an account can be exported, and goes with its own sites', async subject => {
  const { api, siteId } = await subject.addSite();
  const { email } = await api.getMe();
  expect(await api.exportMyData({ query: {} })).toContain(email);
  expect(await api.previewAccountDeletion()).toEqual([
    { id: siteId, name: 'Home', otherMembers: [] },
  ]);

  await api.deleteAccount();
  await expect(api.getMe()).rejects.toEqual(accountErrors.signedOut());
});
