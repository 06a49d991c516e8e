import { MINUTE, SECOND } from '@noonwatt/core/time';
import { tapForBanner } from './support/banners.ts';
import { openCharger } from './support/open-charger.ts';
import { expect, test } from './support/test.ts';

test('a command without an answer fails after 30 s, and its retry starts a session', async ({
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

  await stage.pass(MINUTE);
  await phone.tap('Back to automatic');
  await stage.pass();
  await expect(phone.button('Back to automatic')).not.toBeVisible();
  await phone.tap('Charging sessions');
  await expect(phone.text(/^0.1\d\skWh for €0.0\d$/)).toBeVisible();
});

test('a schedule is previewed, waits for the car, is skipped and deleted', async ({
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

  await tapForBanner(phone, 'Save schedule', 'went from Fastest to Solar only');
  await expect(phone.text(/^Plug in by 01:\d\d/)).toBeVisible();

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
