import { MINUTE, SECOND } from '@noonwatt/core/time';
import { FIXED_TARIFF } from '@noonwatt/dev/demo/tariffs';
import { BOILER, FLAT, HOME_BATTERY } from '@noonwatt/dev/simulator/sites';
import { expect, test } from './support/test.ts';

const ONE_REPORT = 10 * SECOND;

test('a socket is added, follows a surplus rule, and is switched by hand', async ({
  stage,
}) => {
  const { owner, siteId, house } = await stage.addSite(
    { ...FLAT, pvKwp: 5, devices: [BOILER] },
    { prepare: site => (site.forced = { solarW: 1000, loadW: 0 }) },
  );
  const boiler = house.device(BOILER.key)!;
  const phone = await stage.openPhone({ user: owner, siteId });
  const field = (label: string) =>
    phone.page.getByLabel(label).filter({ visible: true }).last();

  for (const step of ['Devices', 'Add device', BOILER.key])
    await phone.tap(step);
  await field('Name').fill('Boiler');
  await field('Kind').selectOption('Smart socket');
  await phone.tap('Add device');
  await phone.tap('Boiler');
  await phone.tap('Add rule');
  await field('Surplus above').fill('20');
  await phone.tap('Save rule');
  await expect(phone.text(/Enter a number from 50/)).toBeVisible();
  await expect(phone.page).toBeAccessible();
  await field('Surplus above').fill('1500');
  await phone.tap('Save rule');
  await stage.pass(ONE_REPORT);
  expect(boiler.action).toBe('off');

  house.forced = { solarW: 2000, loadW: 0 };
  await stage.pass(2 * ONE_REPORT);
  expect(boiler.action).toBe('on');
  await expect(phone.text('On at 1.8 kW')).toBeVisible();
  await expect(
    phone.text('Following “On when surplus is above 1.5 kW”.'),
  ).toBeVisible();
  await expect(phone.page).toBeAccessible();

  await phone.tap('Off');
  await expect(phone.text('Pending…')).toBeVisible();
  await stage.pass(ONE_REPORT);
  await expect(phone.text(/Switched by hand/)).toBeVisible();
  expect(boiler.action).toBe('off');

  for (const step of [
    'On when surplus is above 1.5 kW',
    'Delete rule',
    'Delete',
  ])
    await phone.tap(step);
  await expect(phone.text(/No rules yet/)).toBeVisible();
  await stage.pass(ONE_REPORT);
  for (const step of ['Edit device', 'Remove device', 'Remove'])
    await phone.tap(step);
  await expect(phone.text('No devices yet')).toBeVisible();
});

test('a battery is set up, overridden, and stops discharging at its reserve', async ({
  stage,
}) => {
  const { owner, siteId, house } = await stage.addSite(
    { ...FLAT, battery: { ...HOME_BATTERY, soc: 36 } },
    { prepare: site => (site.forced = { loadW: 4000 }) },
  );
  const battery = house.battery!;
  await owner.api.addTariff({ siteId, body: FIXED_TARIFF });
  const phone = await stage.openPhone({ user: owner, siteId });

  await phone.tap("Enter your battery's size");
  await phone.page.getByLabel('Capacity').fill('10');
  await phone.page.getByLabel('Most power').fill('5,0');
  await phone.tap('Save size');
  await expect(phone.text('Optimisation')).toBeVisible();
  await expect(phone.text('Finish setting up')).not.toBeVisible();

  for (const step of [
    'Battery',
    'Reserve',
    '20%',
    'Raise reserve',
    'Raise reserve',
    'Save reserve',
  ])
    await phone.tap(step);
  await phone.relaunch();
  await phone.tap('Optimisation');
  await expect(phone.text(/to 30%/)).toBeVisible();
  await expect(phone.page).toBeAccessible();

  await phone.tap('Battery covers your use');
  await phone.tap('Hold its charge');
  await stage.pass(ONE_REPORT);
  expect(battery.setting).toEqual({ action: 'hold', reserveSoc: 30 });
  await phone.tap('Battery holds its charge');
  await phone.tap('Undo override');

  await stage.pass(20 * MINUTE);
  expect(battery.soc).toBeCloseTo(30);
  await phone.relaunch();
  await phone.tap('Battery');
  await expect(phone.text('It is keeping your reserve of 30%.')).toBeVisible();
  await expect(phone.page).toBeAccessible();

  for (const step of ['Charge from the grid', '50%', 'Start charging'])
    await phone.tap(step);
  await stage.pass(ONE_REPORT);
  await expect(phone.text('Charging at 5 kW')).toBeVisible();
  expect(battery.setting).toMatchObject({
    action: 'grid_charge',
    targetSoc: 50,
  });
});
