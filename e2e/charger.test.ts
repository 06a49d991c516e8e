import { MINUTE, SECOND } from '@noonwatt/core/time';
import { FLAT, HOME_CHARGER } from '@noonwatt/dev/simulator/sites';
import { expect, test } from './support/test.ts';

const CHEAP_FROM_ONE_TO_FOUR = {
  validFrom: '2026-01-01',
  kind: 'time_of_use',
  importPrice: 0.4,
  exportPrice: 0.05,
  bands: [
    {
      days: [0, 1, 2, 3, 4, 5, 6],
      startTime: '01:00',
      endTime: '04:00',
      importPrice: 0.1,
    },
  ],
};

async function openCharger(stage, priority = 'solar_only') {
  const site = await stage.addSite({ ...FLAT, charger: HOME_CHARGER });
  const { owner, siteId, house } = site;
  await owner.api.addTariff({ siteId, body: CHEAP_FROM_ONE_TO_FOUR });
  await owner.api.updateCharger({ siteId, body: { priority } });
  await stage.pass();
  house.charger.plugIn();
  await stage.pass();
  const phone = await stage.openPhone({ user: owner, siteId });
  await phone.tap('Charger');
  const button = name => phone.page.getByRole('button', { name, exact: true });
  return { ...site, phone, button };
}

test('Start is pending until acknowledged, Stop pauses, and the session is kept', async ({
  stage,
}) => {
  const { phone, button } = await openCharger(stage);
  await expect(phone.text('The car will not charge by itself')).toBeVisible();
  await phone.tap('Start');
  await expect(phone.text(/^Pending$/)).toBeVisible();
  await expect(button('Stop')).toBeDisabled();

  await stage.pass();
  await expect(phone.text(/^Charging$/)).toBeVisible();
  await expect(phone.text('Started by hand')).toBeVisible();
  await stage.pass(MINUTE);
  await expect(phone.page).toBeAccessible();

  await phone.tap('Stop');
  await stage.pass();
  await expect(phone.text(/^Paused$/)).toBeVisible();
  await phone.tap('Back to automatic');
  await stage.pass();
  await expect(button('Back to automatic')).not.toBeVisible();

  await phone.tap('Charging sessions');
  await expect(phone.text(/^0.1\d\skWh for €0.0\d$/)).toBeVisible();
});

test('a command without an answer fails after 30 s, and can be retried', async ({
  stage,
}) => {
  const { phone, gateway } = await openCharger(stage);
  gateway.ackDelayMs = MINUTE;
  await phone.tap('Start');
  await stage.pass(31 * SECOND);
  await expect(phone.text('did not answer in time')).toBeVisible();

  gateway.ackDelayMs = 0;
  // The offer to retry outlasts the banner.
  await stage.pass();
  await stage.pass();
  await phone.tap('Retry');
  await stage.pass();
  await expect(phone.text(/^Charging$/)).toBeVisible();
});

test('a cheap schedule is previewed, then planned in the cheapest night hours', async ({
  stage,
}) => {
  const { phone, house } = await openCharger(stage, 'fastest');
  house.charger.unplug();
  await stage.pass();
  await phone.tap('Add schedule');
  await phone.page.getByLabel('Energy').fill('151');
  await phone.tap('Save schedule');
  await expect(phone.text('Enter a number from 1 to 150')).toBeVisible();
  await phone.page.getByLabel('Energy').fill('20');
  await expect(phone.text('Ready by 07:00 for about €2.00')).toBeVisible();
  await expect(phone.page).toBeAccessible();

  await phone.tap('Save schedule');
  await expect(phone.text('went from Fastest to Solar only')).toBeVisible();
  await expect(phone.text(/^Plug in by 01:\d\d/)).toBeVisible();
  const plan = phone.page.getByRole('group', { name: 'Charging plan' });
  await expect(phone.text(/^Tomorrow 01:\d\d–0(3:\d\d|4:00)$/)).toBeVisible();
  await expect(plan).toContainText('20 kWh');
  await expect(plan).toContainText('Saves €6.00');

  house.charger.plugIn();
  await stage.pass();
  await expect(phone.text('Waiting for cheaper power at 01:')).toBeVisible();
  await phone.tap('Stop');
  await phone.tap('Keep to the plan');
  await phone.tap('Skip next');
  await expect(phone.text('Skips tomorrow')).toBeVisible();

  await phone.tap('20 kWh by 07:00');
  await phone.page.getByLabel('Energy').fill('25');
  await phone.tap('Delete schedule');
  await phone.tap('Delete');
  await expect(phone.text('When do you need the car?')).toBeVisible();
});

test('the buttons are disabled, and say why, with the installation or the phone offline', async ({
  stage,
}) => {
  const { phone, gateway, button } = await openCharger(stage);
  gateway.linkUp = false;
  await stage.pass(3 * MINUTE);
  await expect(phone.text('Installation offline')).toBeVisible();
  await expect(button('Start')).toBeDisabled();
  await expect(button('Stop')).toBeDisabled();

  gateway.linkUp = true;
  await stage.pass();
  await expect(button('Start')).not.toBeDisabled();

  await phone.setAirplaneMode(true);
  await phone.relaunch();
  await phone.tap('Charger');
  await expect(
    phone.text('No connection: commands cannot be sent'),
  ).toBeVisible();
  await expect(phone.text('Last known: Paused')).toBeVisible();
  await expect(button('Start')).toBeDisabled();
});
