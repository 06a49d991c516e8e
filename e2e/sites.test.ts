import { APP_SIGN_IN_LINK } from '@noonwatt/core/contract';
import { MINUTE } from '@noonwatt/core/time';
import { seedPostcodes } from '@noonwatt/dev/demo/seeds/postcodes';
import { seedSupport } from '@noonwatt/dev/demo/seeds/support';
import { FLAT, HOME } from '@noonwatt/dev/simulator/sites';
import { tapForBanner } from './support/banners.ts';
import { expect, test } from './support/test.ts';

test('a magic link signs in, and leads to the Site list', async ({ stage }) => {
  const { owner } = await stage.addSite(
    { ...FLAT, pvKwp: 5 },
    {
      name: 'Attic',
      prepare: house => (house.forced = { solarW: 1700, loadW: 500 }),
    },
  );
  const phone = await stage.openPhone();
  await phone.fill({ 'E-mail': owner.email });
  await phone.tap('Send me a magic link');
  await phone.tap('Send link');
  const { link } = await stage.server.mail.next(owner.email);
  await phone.receive(
    'link',
    `${APP_SIGN_IN_LINK}?${new URL(link!).hash.slice(1)}`,
  );

  await expect(
    phone.page.getByRole('button', {
      name: /Attic.*1\.2 kW.*to the grid.*Online/,
    }),
  ).toBeVisible();
  await expect(phone.page).toBeAccessible();
  await phone.tap('Attic');
  await expect(phone.text('Running on solar')).toBeVisible();
});

test('an owner moves a site by its postcode, and picks its time zone', async ({
  stage,
}) => {
  await seedPostcodes(stage);
  const { owner, siteId } = await stage.addSite(FLAT);
  const phone = await stage.openPhone({ user: owner, siteId });
  const postcode = phone.page.getByRole('textbox', { name: 'Postcode' });
  await phone.tap('Settings');
  await phone.tap('Site details');
  await phone.tap('Postcode');
  await postcode.fill('1');
  await phone.page.getByLabel('Time zone, region').selectOption('America');
  await phone.page.getByLabel('Time zone, city').selectOption('Buenos Aires');
  await phone.tap('Save');
  await expect(phone.text('We do not know that postcode')).toBeVisible();

  await postcode.fill('4000');
  await tapForBanner(phone, 'Save', 'Site details saved');
  expect(await owner.api.getSite({ siteId })).toMatchObject({
    lat: 50.63,
    lon: 5.57,
    timezone: 'America/Argentina/Buenos_Aires',
  });
});

test('a form that cannot be sent scrolls to its first marked field', async ({
  stage,
}) => {
  const phone = await stage.openPhone({ user: await stage.server.signUp() });
  const topOfCode = async () =>
    (await phone.page.getByLabel('Pairing code').boundingBox())!.y;
  await phone.page.getByLabel('Azimuth').fill('170');
  expect(await topOfCode()).toBeLessThan(0);

  await phone.tap('Pair');
  await expect.poll(topOfCode).toBeGreaterThan(60);
});

test('a notification about another site opens that site at the screen it concerns', async ({
  stage,
}) => {
  const flat = await stage.addSite(FLAT, { name: 'Attic' });
  const { owner } = flat;
  const { house } = await stage.addSite(HOME, { name: 'Cottage', owner });
  await seedSupport({ server: stage.server, newSites: [flat] });
  house.charger!.hasFault = true;
  await stage.pass(2 * MINUTE);
  const phone = await stage.openPhone({ user: owner, siteId: flat.siteId });

  await phone.tap(/^Notifications/);
  await phone.tap(/^Cottage · /);
  await expect(
    phone.page.getByRole('heading', { name: 'Charger', exact: true }),
  ).toBeVisible();
  await expect(phone.text(/^Cottage$/)).toBeVisible();

  await phone.tap(/^Notifications/);
  await phone.tap(/^Attic · /);
  await expect(phone.text(/^Answered$/)).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Settings');
  await phone.tap('Home');
  await expect(phone.text('Running on the grid')).toBeVisible();
});

test("offline, the Site list says how old it is, and support's numbers are at hand", async ({
  stage,
}) => {
  const { owner, siteId } = await stage.addSite(FLAT);
  const phone = await stage.openPhone({ user: owner, siteId });
  await phone.tap(/switch site/);
  await phone.tap('All sites');
  await expect(phone.text(/^Online$/)).toBeVisible();

  await phone.setAirplaneMode(true);
  await stage.pass(MINUTE);
  await expect(phone.text(/^As of \d\d:\d\d$/)).toBeVisible();
  await expect(phone.text(/^Online$/)).not.toBeVisible();
  await phone.tap('Support');
  await expect(phone.text(/^Call$/)).toBeVisible();
});
