import { text as textOf } from 'node:stream/consumers';
import { MINUTE } from '@noonwatt/core/time';
import { FLAT } from '@noonwatt/dev/simulator/sites';
import { HelpDesk } from '@noonwatt/server/support/help-desk';
import { expect, test } from './support/test.ts';

test('someone who is invited joins, and loses the site again when removed', async ({
  stage,
}) => {
  const { owner, siteId } = await stage.addSite(FLAT, { name: 'Attic' });
  const guest = await stage.server.signUp();
  const owners = await stage.openPhone({ user: owner, siteId });
  await owners.tap('Settings');
  await owners.tap('Members');
  await owners.page.getByLabel('E-mail').fill(guest.email);
  await owners.tap('Send invitation');
  await expect(owners.text('Invitation pending')).toBeVisible();
  await expect(owners.page).toBeAccessible();

  const guests = await stage.openPhone({ user: guest });
  await expect(guests.text('You are invited to Attic')).toBeVisible();
  await guests.tap('Accept');
  await expect(guests.text('Running on the grid')).toBeVisible();

  await owners.tap(`Remove ${guest.email}`);
  await owners.tap(/^(Cancel invitation|Remove member)$/);
  await expect(owners.text(guest.email)).not.toBeVisible();
  await stage.pass();
  await expect(guests.text('Pair installation')).toBeVisible();
});

test('an answered ticket rings the bell, which leads to the answer', async ({
  stage,
}) => {
  const { owner, siteId } = await stage.addSite(FLAT);
  const phone = await stage.openPhone({
    user: owner,
    siteId,
    colorScheme: 'dark',
  });
  await phone.tap('Support');
  await phone.tap('Open a ticket');
  await phone.page.getByLabel('Subject').fill('A red light');
  await phone.page
    .getByLabel('How can we help?')
    .fill('The gateway shows a red light.');
  await expect(phone.page).toBeAccessible();
  await phone.tap('Send ticket');
  await expect(phone.text('Your tickets')).toBeVisible();

  const [ticket] = await owner.api.listTickets({ siteId });
  await stage.server
    .get(HelpDesk)
    .answer(ticket!.number, 'It is updating itself.');
  await stage.pass(MINUTE);
  await phone.tap('Back');
  await phone.tap('Notifications, 1 unread');
  await expect(phone.page).toBeAccessible();
  await phone.tap('New');
  await expect(phone.page).toBeAccessible();
  await phone.tap('Answered');
  await expect(phone.text('It is updating itself.')).toBeVisible();
  expect(await owner.api.listNotifications()).toMatchObject([{ read: true }]);
});

test('an e-mail toggle is saved, and the export holds the account and its tickets', async ({
  stage,
}) => {
  const { owner, siteId } = await stage.addSite(FLAT);
  await owner.api.createTicket({
    siteId,
    body: { subject: 'Hello there', body: 'A question' },
  });
  const phone = await stage.openPhone({ user: owner, siteId });
  await phone.tap('Settings');
  await phone.tap('Notification settings');
  await phone.page.getByRole('switch', { name: 'Charging done' }).click();
  await phone.tap('Back');
  expect(await owner.api.getNotificationSettings()).toMatchObject({
    chargingDone: true,
  });

  const [file] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Export my data'),
  ]);
  const csv = await textOf(await file.createReadStream());
  expect(file.suggestedFilename()).toBe('noonwatt-my-data.csv');
  expect(csv).toContain(owner.email);
  expect(csv).toContain('Hello there');
});

test('deleting a site first names who loses access', async ({ stage }) => {
  const site = await stage.addSite(FLAT);
  const member = await stage.server.addMember(site);
  const phone = await stage.openPhone({
    user: site.owner,
    siteId: site.siteId,
  });
  await phone.tap('Settings');
  await phone.tap('Delete site');
  await expect(phone.text(`${member.email} will lose access`)).toBeVisible();
  await phone.tap('Cancel');
  expect(await member.api.listSites({ query: {} })).toHaveLength(1);

  await phone.tap('Delete site');
  await phone.tap('Delete for good');
  await expect(phone.text('Pair installation')).toBeVisible();
  expect(await member.api.listSites({ query: {} })).toEqual([]);
});

test('deleting an account first names the sites that go with it', async ({
  stage,
}) => {
  const { owner, siteId } = await stage.addSite(FLAT, { name: 'Attic' });
  const phone = await stage.openPhone({ user: owner, siteId });
  await phone.tap('Settings');
  await phone.tap('Delete account');
  await expect(phone.text('So will Attic')).toBeVisible();
  await phone.tap('Delete for good');

  await expect(phone.text('Create an account')).toBeVisible();
  const body = { email: owner.email, password: owner.password };
  await expect(stage.server.api.signIn({ body })).rejects.toMatchObject({
    code: 'wrong_credentials',
  });
});
