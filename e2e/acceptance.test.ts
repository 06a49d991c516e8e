// The twelve things that a release must do, each shown whole by one test.
import { HOUR, localTimeAt, MINUTE, SECOND } from '@noonwatt/core/time';
import { dragChart } from '@noonwatt/dev/chromium/chart-gestures';
import type { Phone } from '@noonwatt/dev/chromium/phone';
import type { Stage } from '@noonwatt/dev/chromium/stage';
import { seedPostcodes } from '@noonwatt/dev/demo/seeds/postcodes';
import { FIXED_TARIFF } from '@noonwatt/dev/demo/tariffs';
import { fillRecord } from '@noonwatt/dev/harness/record';
import { House } from '@noonwatt/dev/simulator/house';
import { REPORT_INTERVAL_MS } from '@noonwatt/dev/simulator/installation';
import {
  connectGateway,
  type SimulatedSite,
} from '@noonwatt/dev/simulator/simulated-site';
import {
  BOILER,
  FLAT,
  HOME,
  HOME_BATTERY,
} from '@noonwatt/dev/simulator/sites';
import { DayAheadPrices } from '@noonwatt/server/prices/day-ahead-prices';
import { compareYesterday } from './support/compare-yesterday.ts';
import { openCharger } from './support/open-charger.ts';
import { expect, test } from './support/test.ts';

const SOLAR_FLAT = { ...FLAT, pvKwp: 5 };

async function addBoiler({ owner: { api }, siteId }: SimulatedSite) {
  const [found] = await api.discoverDevices({ siteId });
  const body = { id: found!.id, kind: 'socket', name: 'Boiler' } as const;
  await api.addDevice({ siteId, body });
}

/** The Dashboard of a site with a car that charges, a battery and a socket. */
async function openControllableSite(stage: Stage) {
  const site = await stage.addSite(
    { ...HOME, devices: [BOILER] },
    {
      prepare(house) {
        house.forced = { solarW: 1700, loadW: 500 };
        house.charger!.plugIn();
      },
    },
  );
  await addBoiler(site);
  await stage.pass(0);
  const phone = await stage.openPhone({
    user: site.owner,
    siteId: site.siteId,
  });
  return { ...site, phone };
}

/** From the Dashboard and back, looks at each control that sends a command. */
async function disabledControls(phone: Phone) {
  await phone.tap('Charger');
  const start = await phone.button('Start').isDisabled();
  const stop = await phone.button('Stop').isDisabled();
  await phone.tap('Devices');
  const socket = await phone.page
    .getByRole('switch', { name: 'Boiler' })
    .isDisabled();
  await phone.tap('Home', 'Battery');
  const battery = await phone.page
    .getByRole('radio', { name: 'Hold' })
    .isDisabled();
  await phone.tap('Back');
  return { start, stop, socket, battery };
}

const everyControl = (isDisabled: boolean) => ({
  start: isDisabled,
  stop: isDisabled,
  socket: isDisabled,
  battery: isDisabled,
});

test('a new account with no sites opens at Pair installation after sign-in', async ({
  stage,
}) => {
  const login = { 'E-mail': 'new@example.com', Password: 'a long password' };
  const phone = await stage.openPhone();
  await expect(phone.page).toBeAccessible();
  await phone.tap('Create an account');
  await phone.fill(login);
  await phone.tap('Create account');
  const { code } = await stage.server.mail.next(login['E-mail']);
  await phone.fill({ Code: code! });
  await expect(phone.text('Pair installation')).toBeVisible();

  await phone.tap('Account', 'Sign out', 'Sign out');
  await phone.fill(login);
  await expect(phone.text('Pair installation')).not.toBeVisible();
  await phone.tap('Sign in');

  await expect(phone.text('Pair installation')).toBeVisible();
  await expect(phone.labelled('Pairing code')).toBeVisible();
  await expect(phone.page).toBeAccessible();
});

test('an unclaimed pairing code creates a site, whose Dashboard shows live tiles within 20 s', async ({
  stage,
}) => {
  const { server } = stage;
  await seedPostcodes({ server });
  const user = await server.signUp();
  const label = await server.addGateway();
  const gateway = connectGateway(server, label, new House(SOLAR_FLAT));
  gateway.house.forced = { solarW: 1700, loadW: 500 };
  await gateway.reportNow();
  stage.gateways.add(gateway);

  const phone = await stage.openPhone({ user });
  await phone.fill({
    'Pairing code': label.pairingCode,
    'Site name': 'Cottage',
    Postcode: '9000',
    'Solar capacity': '5,2',
  });
  await phone.tap('Pair');
  await expect(phone.text('Dashboard')).toBeVisible();
  expect(await user.api.listSites({ query: {} })).toMatchObject([
    { name: 'Cottage', pvKwp: 5.2, lat: 51.05, timezone: 'Europe/Brussels' },
  ]);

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
});

test('a claimed pairing code gives "Code already in use", and creates no site', async ({
  stage,
}) => {
  const { gateway } = await stage.server.pairSite();
  const user = await stage.server.signUp();
  const phone = await stage.openPhone({
    user,
    permissions: ['geolocation'],
    geolocation: { latitude: 50.85, longitude: 4.35 },
  });
  await phone.tap('Scan');
  await expect(phone.text('Press Scan beside a pairing code')).toBeVisible();
  await phone.receive('scan', gateway.pairingCode);
  await expect(phone.text('Scan the code')).not.toBeVisible();
  await phone.fill({ 'Site name': 'Second', 'Solar capacity': '4' });
  await phone.tap('Use my location');
  await expect(phone.page.locator('[value="50.85"]')).toBeVisible();
  await phone.tap('Pair');

  await expect(phone.text('Code already in use')).toBeVisible();
  expect(await phone.labelled('Site name').inputValue()).toBe('Second');
  expect(await user.api.listSites({ query: {} })).toEqual([]);
});

test('a gateway that is silent for 3 minutes brings the offline banner, and disables the controls', async ({
  stage,
}) => {
  const { phone, gateway } = await openControllableSite(stage);
  const solarColor = () =>
    phone.text(/^1\.7$/).evaluate(shown => getComputedStyle(shown).color);
  const liveColor = await solarColor();

  gateway.linkUp = false;
  await stage.pass(3 * MINUTE);
  await expect(phone.text('Installation offline')).toBeVisible();
  expect(await solarColor()).not.toBe(liveColor);
  await expect(phone.page).toBeAccessible();
  expect(await disabledControls(phone)).toEqual(everyControl(true));

  gateway.linkUp = true;
  await stage.pass();
  await expect(phone.text('Installation offline')).not.toBeVisible();
  expect(await disabledControls(phone)).toEqual(everyControl(false));
});

test('a day compared with the day before overlays both, with totals and the percentage difference', async ({
  stage,
}) => {
  const phone = await compareYesterday(stage);
  await expect(
    phone.text('You used 2.4 kWh (25%) more than on Sat 13 Jun.'),
  ).toBeVisible();
  await expect(
    phone.page.getByLabel(
      'Consumption, Sun 14 Jun 12 kWh, Sat 13 Jun 9.6 kWh, +2.4 kWh, +25%',
    ),
  ).toBeVisible();
  const overlay = phone.labelled('Overlay');
  await expect(overlay).toContainText(
    /\+25%.*Sat 13 Jun\s*9\.6\skWh.*Sun 14 Jun\s*12\skWh/,
  );
  await expect(
    overlay.getByLabel('Consumption, Sun 14 Jun over Sat 13 Jun, by hour'),
  ).toBeVisible();
  await expect(phone.page).toBeAccessible();

  await dragChart(phone, 0.2, 0.52);
  await expect(overlay.getByRole('status')).toContainText(
    /12:00.*Sat 13 Jun.*0\.4\skWh.*Sun 14 Jun.*0\.5\skWh.*\+25%/,
  );
});

test('Start is pending until it is acknowledged and then charging, and Stop pauses', async ({
  stage,
}) => {
  const { phone, gateway } = await openCharger(stage);
  await expect(phone.text('The car will not charge by itself')).toBeVisible();
  await phone.tap('Start');
  await expect(phone.text(/^Pending$/)).toBeVisible();
  await expect(phone.button('Stop')).toBeDisabled();

  await stage.pass();
  await expect(phone.text(/^Charging$/)).toBeVisible();
  await expect(phone.text('Started by hand')).toBeVisible();
  expect(gateway.house.charger!.setting.action).toBe('start');
  await expect(phone.page).toBeAccessible();

  await phone.tap('Stop');
  await stage.pass();
  await expect(phone.text(/^Paused$/)).toBeVisible();
  expect(gateway.house.charger!.setting.action).toBe('stop');
});

test('a cheap schedule of 20 kWh by 07:00 is planned whole in the cheapest night hours', async ({
  stage,
}) => {
  // Power costs 0.10 from 01:00 to 04:00, and 0.40 otherwise.
  const { phone, owner, siteId } = await openCharger(stage);
  await phone.tap('Add schedule');
  await phone.labelled('Ready by, hour').selectOption('07');
  await phone.labelled('Ready by, minute').selectOption('00');
  await phone.fill({ Energy: '20' });
  await phone.labelled('Mode').selectOption('Cheap');
  await phone.tap('Save schedule');
  expect(await owner.api.listSchedules({ siteId })).toMatchObject([
    { readyBy: '07:00', targetKwh: 20, mode: 'cheap' },
  ]);

  const plan = phone.labelled('Charging plan');
  await expect(plan).toContainText('Saves €6.00');
  const blocks = [
    ...(await plan.innerText()).matchAll(
      /^Tomorrow (?<from>\S+)–(?<to>\S+)\n.*\n(?<kwh>[\d.]+)\skWh$/gm,
    ),
  ].map(match => match.groups!);
  expect(
    blocks.filter(({ from, to }) => from < '01:00' || to > '04:00'),
  ).toEqual([]);
  const plannedKwh = blocks.reduce((sum, { kwh }) => sum + Number(kwh), 0);
  expect(plannedKwh).toBeGreaterThanOrEqual(20);
});

test('a socket with a rule for a surplus above 1,500 W switches on at 2,000 W of export', async ({
  stage,
}) => {
  const site = await stage.addSite(
    { ...SOLAR_FLAT, devices: [BOILER] },
    { prepare: house => (house.forced = { solarW: 1000, loadW: 0 }) },
  );
  await addBoiler(site);
  const { owner, siteId, house } = site;
  const boiler = house.device(BOILER.key)!;
  const phone = await stage.openPhone({ user: owner, siteId });
  await phone.tap('Devices', 'Boiler', 'Add rule');
  await phone.fill({ 'Surplus above': '1500' });
  await phone.tap('Save rule');
  await stage.pass(2 * REPORT_INTERVAL_MS);
  expect(await owner.api.getLive({ siteId })).toMatchObject({ gridW: -1000 });
  expect(boiler.action).toBe('off');

  house.forced.solarW = 2000;
  await stage.pass(2 * REPORT_INTERVAL_MS);
  expect(boiler.action).toBe('on');
  await expect(phone.text('On at 1.8 kW')).toBeVisible();
  await expect(
    phone.text('Following “On when surplus is above 1.5 kW”.'),
  ).toBeVisible();
  await expect(phone.page).toBeAccessible();
});

test('a battery that the plan would take lower stops discharging at a reserve of 30%', async ({
  stage,
}) => {
  // Left alone, it would be at 27% after twelve minutes.
  const { owner, siteId, house } = await stage.addSite(
    { ...FLAT, battery: { ...HOME_BATTERY, soc: 36 } },
    { prepare: site => (site.forced = { loadW: 4500 }) },
  );
  await owner.api.addTariff({ siteId, body: FIXED_TARIFF });
  await owner.api.updateBattery({
    siteId,
    body: { capacityKwh: 10, maxPowerW: 5000, reserveSoc: 10 },
  });
  const phone = await stage.openPhone({ user: owner, siteId });
  await phone.tap('Optimisation');
  await expect(phone.text(/to 10%/)).toBeVisible();

  await phone.tap('Back', 'Battery', 'Reserve');
  await phone.tap('20%', 'Raise reserve', 'Raise reserve', 'Save reserve');
  await phone.relaunch();
  await phone.tap('Optimisation');
  await expect(phone.text(/to 30%/)).toBeVisible();
  await expect(phone.page).toBeAccessible();

  await stage.pass(12 * MINUTE);
  expect(house.battery!.soc).toBeCloseTo(30);
  expect(await owner.api.getLive({ siteId })).toMatchObject({
    soc: 30,
    batteryW: 0,
    gridW: 4500,
  });
  await phone.tap('Back', 'Battery');
  await expect(phone.text('It is keeping your reserve of 30%.')).toBeVisible();
  await expect(phone.page).toBeAccessible();
});

test("a month's savings on the screen match the formula to the cent", async ({
  stage,
}) => {
  const may = Date.parse('2026-05-01T00:00:00+02:00');
  const isSunny = (at: number) => {
    const hour = Math.floor((at - may) / HOUR) % 24;
    return hour >= 10 && hour < 16;
  };
  const { owner, site, siteId } = await stage.server.pairSite();
  await fillRecord(
    stage.server,
    site,
    { start: '2026-05-01', end: '2026-06-01' },
    at => (isSunny(at) ? { solarWh: 1000, exportWh: 750 } : { importWh: 125 }),
  );
  await stage.server.get(DayAheadPrices).store('BE', {
    currency: 'EUR',
    prices: Array.from({ length: 47 * 24 }, (_, hour) => {
      const start = may + hour * HOUR;
      return {
        start,
        end: start + HOUR,
        pricePerMwh: isSunny(start) ? 40 : 120,
      };
    }),
  });
  const phone = await stage.openPhone({ user: owner, siteId });

  await phone.tap('Savings', 'Add a tariff', 'Dynamic');
  await phone.labelled('Price zone').selectOption('BE');
  await phone.fill({
    'Import factor': '1,06',
    'Import surcharge': '0.14',
    'Export surcharge': '-0.01',
  });
  await expect(phone.labelled("Today's all-in price")).toContainText(
    '€0.182 to €0.267',
  );
  await expect(phone.page).toBeAccessible();
  await phone.tap('Save tariff');

  // Each day 6 kWh are used from the sun, 18 exported, and 9 imported in the dark.
  const [sunnyPrice, darkPrice] = [0.04, 0.12].map(
    price => price * 1.06 + 0.14,
  );
  const costIfAllImported = 31 * (6 * sunnyPrice + 9 * darkPrice);
  const importCost = 31 * 9 * darkPrice;
  const exportRevenue = 31 * 18 * (0.04 - 0.01);
  const euros = (amount: number) => `€${amount.toFixed(2)}`;
  const savings = euros(costIfAllImported - importCost + exportRevenue);
  expect([savings, euros(importCost), euros(exportRevenue)]).toEqual([
    '€50.67',
    '€74.55',
    '€16.74',
  ]);

  await expect(
    phone.text(`You saved ${savings} so far this year`),
  ).toBeVisible();
  await phone.tap(`${savings} saved`);
  for (const figure of [
    'Consumption, 465 kWh',
    'Exported, 558 kWh',
    'Self-consumption, 25%',
    `Import cost, ${euros(importCost)}`,
    `Export revenue, ${euros(exportRevenue)}`,
    `Savings, ${savings}`,
  ]) {
    await expect(phone.labelled('May').getByLabel(figure)).toBeVisible();
  }
  await expect(phone.page).toBeAccessible();

  await phone.tap('Back');
  await expect(phone.page.getByLabel('Price now, €0.182/kWh')).toBeVisible();
  await expect(phone.page.getByLabel('Cheap now, Until 16:00')).toBeVisible();
});

test("a member's Settings hide deleting the site and pairing", async ({
  stage,
}) => {
  const ownersRows = [
    'Delete site',
    'Pair another installation',
    'Replace the gateway',
    'Site details',
    'Tariff and currency',
    'Charger settings',
  ];
  const site = await stage.addSite(HOME);
  const { siteId } = site;
  const owners = await stage.openPhone({ user: site.owner, siteId });
  await owners.tap('Settings');
  const members = await stage.openPhone({
    user: await stage.server.addMember(site),
    siteId,
  });
  await members.tap('Settings');

  await expect(members.text('Leave site')).toBeVisible();
  for (const row of ownersRows) {
    await expect(owners.text(row)).toBeVisible();
    await expect(members.text(row)).not.toBeVisible();
  }
  await members.tap('Members');
  await expect(members.text(site.owner.email)).toBeVisible();
  await expect(
    members.page.getByRole('button', { name: /Remove|invitation/ }),
  ).not.toBeVisible();
});

test('in airplane mode the saved Dashboard shows with its time, and commands are blocked', async ({
  stage,
}) => {
  const { clock } = stage.server;
  // Mid-minute, so that the phone and the server agree on which minute it is.
  await stage.pass(MINUTE - (clock.now() % MINUTE) + 10 * SECOND);
  const { phone } = await openControllableSite(stage);
  const savedAt = localTimeAt(clock.now(), HOME.timezone);
  expect(await disabledControls(phone)).toEqual(everyControl(false));

  await phone.setAirplaneMode(true);
  await stage.pass(2 * MINUTE);
  await expect(phone.text('You are offline')).toBeVisible();
  await phone.relaunch();
  await expect(phone.text(`Last updated ${savedAt}`)).toBeVisible();
  await expect(phone.page.getByLabel('Solar, 1.7 kW')).toBeVisible();
  expect(await disabledControls(phone)).toEqual(everyControl(true));
  await phone.tap('Charger');
  await expect(phone.text('Last known: Charging')).toBeVisible();
  await expect(
    phone.text('No connection: commands cannot be sent'),
  ).toBeVisible();

  await phone.setAirplaneMode(false);
  await stage.pass();
  await expect(phone.text('You are offline')).not.toBeVisible();
  await expect(phone.button('Stop')).not.toBeDisabled();
});
