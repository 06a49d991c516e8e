import { FIXED_TARIFF } from '@noonwatt/dev/demo/tariffs';
import { REPORT_INTERVAL_MS } from '@noonwatt/dev/simulator/installation';
import { BOILER, FLAT, HOME_BATTERY } from '@noonwatt/dev/simulator/sites';
import { expect, test } from './support/test.ts';

test('a socket is added, switched by hand against its rule, and removed', async ({
  stage,
}) => {
  const { owner, siteId, house } = await stage.addSite(
    { ...FLAT, pvKwp: 5, devices: [BOILER] },
    { prepare: site => (site.forced = { solarW: 2000, loadW: 0 }) },
  );
  const boiler = house.device(BOILER.key)!;
  const phone = await stage.openPhone({ user: owner, siteId });

  await phone.tap('Devices', 'Add device', BOILER.key);
  await phone.fill({ Name: 'Boiler' });
  await phone.labelled('Kind').selectOption('Smart socket');
  await phone.tap('Add device');
  await phone.tap('Boiler');
  await phone.tap('Add rule');
  await phone.fill({ 'Surplus above': '20' });
  await phone.tap('Save rule');
  await expect(phone.text(/Enter a number from 50/)).toBeVisible();
  await expect(phone.page).toBeAccessible();
  await phone.fill({ 'Surplus above': '1500' });
  await phone.tap('Save rule');
  await stage.pass(2 * REPORT_INTERVAL_MS);
  expect(boiler.action).toBe('on');

  await phone.tap('Off');
  await expect(phone.text('Pending…')).toBeVisible();
  await stage.pass();
  await expect(phone.text(/Switched by hand/)).toBeVisible();
  expect(boiler.action).toBe('off');

  await phone.tap('On when surplus is above 1.5 kW', 'Delete rule', 'Delete');
  await expect(phone.text(/No rules yet/)).toBeVisible();
  await stage.pass();
  await phone.tap('Edit device', 'Remove device', 'Remove');
  await expect(phone.text('No devices yet')).toBeVisible();
});

test('a battery is set up, overridden, and charged from the grid', async ({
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
  await phone.page.getByLabel('Maximum power').fill('5,0');
  await phone.tap('Save size');
  await expect(phone.text('Optimisation')).toBeVisible();
  await expect(phone.text('Finish setting up')).not.toBeVisible();

  await phone.tap('Optimisation');
  await phone.tap('Battery covers your use');
  await phone.tap('Hold its charge');
  await stage.pass();
  expect(battery.setting).toEqual({ action: 'hold', reserveSoc: 10 });
  await phone.tap('Battery holds its charge');
  await phone.tap('Undo override');
  await stage.pass();
  expect(battery.setting.action).toBe('auto');

  await phone.tap('Back', 'Battery');
  await phone.tap('Charge from the grid', '50%', 'Start charging');
  await stage.pass();
  await expect(phone.text('Charging at 5 kW')).toBeVisible();
  expect(battery.setting).toMatchObject({
    action: 'grid_charge',
    targetSoc: 50,
  });
});
