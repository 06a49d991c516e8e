import { HOUR } from '@noonwatt/core/time';
import { fillRecord } from '@noonwatt/dev/harness/record';
import { expect, test } from './support/test.ts';

const MAY = Date.parse('2026-05-01T00:00:00+02:00');

test('an owner mends, adds and deletes tariffs, and costs follow', async ({
  stage,
}) => {
  const { owner, site, siteId } = await stage.server.pairSite();
  await fillRecord(stage.server, site, { start: MAY, end: MAY + HOUR }, () => ({
    importWh: 2500,
  }));
  await owner.api.addTariff({
    siteId,
    body: { kind: 'fixed', importPrice: 25.18, exportPrice: 0 },
  });
  const phone = await stage.openPhone({ user: owner, siteId });

  await phone.tap(/^Price now/);
  await phone.tap('Edit');
  await phone.tap('Use €0.2518');
  await phone.tap('Save tariff');
  await expect(phone.text('€0.2518/kWh')).toBeVisible();

  await phone.tap('Add a tariff');
  await phone.tap('Time of use');
  await phone.labelled('Import price').fill('0,19');
  await phone.tap('Add other hours');
  await phone.labelled('From, hour').selectOption('06');
  await phone.labelled('Until, hour').selectOption('09');
  await phone.labelled('Import price').fill('0.4');
  await phone.tap('Save tariff');
  await expect(phone.text('These hours overlap earlier ones')).toBeVisible();
  await phone.tap('Remove these hours');
  await phone.tap('Save tariff');
  await expect(
    phone.labelled('Time of use tariff, From 15 Jun 2026'),
  ).toContainText('22:00–07:00');

  await phone.relaunch();
  await expect(
    phone.page.getByLabel('Next cheap window, 22:00–07:00'),
  ).toBeVisible();
  await phone.tap('Savings');
  await expect(phone.labelled('Import cost, €2.52')).toBeVisible();

  await phone.tap(
    'Settings',
    'Tariff and currency',
    'Delete',
    'Delete tariff',
    'Home',
  );
  await expect(phone.text('leave out 10 kWh of consumption')).toBeVisible();
});

test("a manager reviews a month's totals of all sites", async ({ stage }) => {
  const { server } = stage;
  const manager = await server.signUp();
  for (const importWh of [250, 1000]) {
    const { site } = await server.pairSite(manager, {
      name: `Depot ${importWh}`,
      type: 'business',
    });
    await fillRecord(
      server,
      site,
      { start: '2026-05-01', end: '2026-06-01' },
      () => ({ importWh }),
    );
  }
  const phone = await stage.openPhone({ user: manager });

  await phone.tap('Previous month');
  await expect(phone.labelled('Import, 744 kWh')).toBeVisible();
  await expect(
    phone.labelled('All sites').getByLabel('Consumption, 3,720 kWh'),
  ).toBeVisible();
});
