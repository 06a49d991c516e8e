import { HOUR } from '@noonwatt/core/time';
import { fillRecord } from '@noonwatt/dev/harness/record';
import { DayAheadPrices } from '@noonwatt/server/prices/day-ahead-prices';
import { expect, test } from './support/test.ts';

const MAY = Date.parse('2026-05-01T00:00:00+02:00');
const isSunny = (at: number) => {
  const hour = Math.floor((at - MAY) / HOUR) % 24;
  return hour >= 10 && hour < 16;
};

const labelled = (phone, label: string) =>
  phone.page
    .getByLabel(label, { exact: true })
    .filter({ visible: true })
    .last();

test("a month's savings on a dynamic tariff follow the formula to the cent", async ({
  stage,
}) => {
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
      const start = MAY + hour * HOUR;
      return {
        start,
        end: start + HOUR,
        pricePerMwh: isSunny(start) ? 40 : 120,
      };
    }),
  });
  const phone = await stage.openPhone({ user: owner, siteId });

  await phone.tap('Savings');
  await phone.tap('Add a tariff');
  await phone.tap('Dynamic');
  await labelled(phone, 'Price zone').selectOption('BE');
  await labelled(phone, 'Import factor').fill('1,06');
  await labelled(phone, 'Import surcharge').fill('0.14');
  await labelled(phone, 'Export surcharge').fill('-0.01');
  await expect(labelled(phone, "Today's all-in price")).toContainText(
    '€0.182 to €0.267',
  );
  await expect(phone.page).toBeAccessible();
  await phone.tap('Save tariff');

  // Each of 31 days: 6 kWh of own solar at 0.1824, 18 kWh exported at 0.03, and
  // 9 kWh imported at 0.2672.
  await expect(phone.text('You saved €50.67 so far this year')).toBeVisible();
  await phone.tap('€50.67 saved');
  const may = labelled(phone, 'May');
  for (const figure of [
    'Consumption, 465 kWh',
    'Exported, 558 kWh',
    'Self-consumption, 25%',
    'Import cost, €74.55',
    'Export revenue, €16.74',
    'Savings, €50.67',
  ]) {
    await expect(may.getByLabel(figure)).toBeVisible();
  }
  await expect(phone.page).toBeAccessible();

  await phone.relaunch();
  await expect(phone.page.getByLabel('Price now, €0.182/kWh')).toBeVisible();
  await expect(phone.page.getByLabel('Cheap now, Until 16:00')).toBeVisible();
});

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
  await labelled(phone, 'Import price').fill('0,19');
  await phone.tap('Add other hours');
  await labelled(phone, 'From, hour').selectOption('06');
  await labelled(phone, 'Until, hour').selectOption('09');
  await labelled(phone, 'Import price').fill('0.4');
  await phone.tap('Save tariff');
  await expect(phone.text('These hours overlap earlier ones')).toBeVisible();
  await phone.tap('Remove these hours');
  await phone.tap('Save tariff');
  await expect(
    labelled(phone, 'Time of use tariff, From 15 Jun 2026'),
  ).toContainText('22:00–07:00');

  await phone.relaunch();
  await expect(
    phone.page.getByLabel('Next cheap window, 22:00–07:00'),
  ).toBeVisible();
  await phone.tap('Savings');
  await expect(labelled(phone, 'Import cost, €2.52')).toBeVisible();

  for (const name of [
    'Settings',
    'Tariff and currency',
    'Delete',
    'Delete tariff',
    'Home',
  ])
    await phone.tap(name);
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
  await expect(labelled(phone, 'Import, 744 kWh')).toBeVisible();
  await expect(
    labelled(phone, 'All sites').getByLabel('Consumption, 3,720 kWh'),
  ).toBeVisible();
});
