import { APP_SIGN_IN_LINK } from '@noonwatt/core/contract';
import { MINUTE, SECOND } from '@noonwatt/core/time';
import type { Phone } from '@noonwatt/dev/chromium/phone';
import { seedPostcodes } from '@noonwatt/dev/demo/seeds/postcodes';
import { House } from '@noonwatt/dev/simulator/house';
import { connectGateway } from '@noonwatt/dev/simulator/simulated-site';
import { FLAT } from '@noonwatt/dev/simulator/sites';
import { expect, test } from './support/test.ts';

const SOLAR_FLAT = { ...FLAT, pvKwp: 5 };
const makeSunny = (house: House) => {
  house.forced = { solarW: 1700, loadW: 500 };
};

async function fill({ page }: Phone, texts: Record<string, string>) {
  for (const [label, text] of Object.entries(texts)) {
    await page
      .getByLabel(label, { exact: true })
      .filter({ visible: true })
      .fill(text);
  }
}

const colorOf = (phone: Phone, text: RegExp) =>
  phone.text(text).evaluate(shown => getComputedStyle(shown).color);

test('a new account with no sites opens at Pair installation', async ({
  stage,
}) => {
  const phone = await stage.openPhone();
  await expect(phone.page).toBeAccessible();
  await phone.tap('Create an account');
  await fill(phone, {
    'E-mail': 'new@example.com',
    Password: 'a long password',
  });
  await phone.tap('Create account');
  await fill(phone, {
    Code: (await stage.server.mail.next('new@example.com')).code!,
  });

  await expect(phone.text('Pair installation')).toBeVisible();
  await expect(phone.text('Pairing code')).toBeVisible();
  await expect(phone.page).toBeAccessible();
});

test('a magic link signs in, and leads to the Site list', async ({ stage }) => {
  const { owner } = await stage.addSite(SOLAR_FLAT, {
    name: 'Attic',
    prepare: makeSunny,
  });
  const phone = await stage.openPhone();
  await fill(phone, { 'E-mail': owner.email });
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

test('an unclaimed code creates a site whose live tiles show within 20 s', async ({
  stage,
}) => {
  const { server } = stage;
  await seedPostcodes({ server });
  const [user, label] = await Promise.all([
    server.signUp(),
    server.addGateway(),
  ]);
  const gateway = connectGateway(server, label, new House(SOLAR_FLAT));
  makeSunny(gateway.house);
  await gateway.reportNow();
  stage.gateways.add(gateway);

  const phone = await stage.openPhone({ user });
  await phone.tap('Scan');
  await phone.receive('scan', label.pairingCode);
  await expect(phone.text('Scan the code')).not.toBeVisible();
  await fill(phone, {
    'Site name': 'Cottage',
    Postcode: '9000',
    'Solar capacity': '5,2',
  });
  await phone.tap('Pair');
  await expect(phone.text('Dashboard')).toBeVisible();
  await stage.pass(10 * SECOND);

  await expect(phone.text('Running on solar, exporting 1.2 kW')).toBeVisible();
  for (const tile of [
    'Solar, 1.7 kW',
    'Consumption, 500 W',
    'Grid export, 1.2 kW',
  ]) {
    await expect(phone.page.getByLabel(tile)).toBeVisible();
  }
  await expect(phone.page).toBeAccessible();
  expect(await user.api.listSites({ query: {} })).toMatchObject([
    { name: 'Cottage', pvKwp: 5.2, lat: 51.05, timezone: 'Europe/Brussels' },
  ]);
});

test('a claimed code gives "Code already in use", and creates no site', async ({
  stage,
}) => {
  const { gateway } = await stage.server.pairSite();
  const user = await stage.server.signUp();
  const phone = await stage.openPhone({
    user,
    permissions: ['geolocation'],
    geolocation: { latitude: 50.85, longitude: 4.35 },
  });
  await fill(phone, {
    'Pairing code': gateway.pairingCode,
    'Site name': 'Second',
    'Solar capacity': '4',
  });
  await phone.tap('Use my location');
  await expect(phone.page.locator('[value="50.85"]')).toBeVisible();
  await phone.tap('Pair');

  await expect(phone.text('Code already in use')).toBeVisible();
  expect(await phone.page.getByLabel('Site name').inputValue()).toBe('Second');
  expect(await user.api.listSites({ query: {} })).toEqual([]);
});

test('a gateway that is silent for three minutes greys the tiles under an offline banner', async ({
  stage,
}) => {
  const { owner, siteId, gateway } = await stage.addSite(SOLAR_FLAT, {
    prepare: makeSunny,
  });
  const phone = await stage.openPhone({ user: owner, siteId });
  const liveColor = await colorOf(phone, /^500$/);

  gateway.linkUp = false;
  await stage.pass(3 * MINUTE);
  await expect(phone.text('Installation offline')).toBeVisible();
  expect(await colorOf(phone, /^500$/)).not.toBe(liveColor);
  await expect(phone.page).toBeAccessible();

  gateway.linkUp = true;
  await stage.pass(20 * SECOND);
  await expect(phone.text('Installation offline')).not.toBeVisible();
});

test('in airplane mode a cold start shows the last dashboard with its time', async ({
  stage,
}) => {
  const { clock } = stage.server;
  await stage.pass(Date.parse('2026-06-15T10:20:15Z') - clock.now());
  const { owner, siteId } = await stage.addSite(SOLAR_FLAT, {
    prepare: makeSunny,
  });
  const phone = await stage.openPhone({ user: owner, siteId });
  await expect(phone.text('Running on solar')).toBeVisible();

  await phone.setAirplaneMode(true);
  await stage.pass(MINUTE);
  await expect(phone.text('You are offline')).toBeVisible();
  await phone.relaunch();
  await expect(phone.text('Last updated 12:20')).toBeVisible();
  await expect(phone.page.getByLabel('Solar, 1.7 kW')).toBeVisible();

  await phone.setAirplaneMode(false);
  await stage.pass(10 * SECOND);
  await expect(phone.text('You are offline')).not.toBeVisible();
});
