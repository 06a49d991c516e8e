import { seedDevices } from '@noonwatt/dev/demo/seeds/devices';
import { HOME } from '@noonwatt/dev/simulator/sites';
import { expect, test } from './support/test.ts';

test('a tap on a banner only dismisses it, and its button retries', async ({
  stage,
}) => {
  const site = await stage.addSite(HOME);
  await seedDevices({
    server: stage.server,
    newSites: [{ ...site, spec: HOME }],
  });
  const phone = await stage.openPhone({
    user: site.owner,
    siteId: site.siteId,
  });
  let commandsSent = 0;
  await phone.page.route('**/commands', route => {
    commandsSent++;
    return route.fulfill({
      status: 429,
      json: { code: 'busy', message: `Refusal ${commandsSent}` },
    });
  });
  await phone.tap('Devices');
  await phone.page.getByRole('switch', { name: 'Towel rail' }).click();

  await phone.tap('Retry');
  await phone.tap('Refusal 2');
  await expect(phone.text('Retry')).not.toBeVisible();
  expect(commandsSent).toBe(2);
});
