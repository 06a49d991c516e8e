import { readFile } from 'node:fs/promises';
import { HOUR, localDateAt } from '@noonwatt/core/time';
import { tapChart } from '@noonwatt/dev/chromium/chart-gestures';
import { fillRecord } from '@noonwatt/dev/harness/record';
import { compareYesterday } from './support/compare-yesterday.ts';
import { expect, test } from './support/test.ts';

test('the two days are swapped, and stepped together', async ({ stage }) => {
  const phone = await compareYesterday(stage);
  await expect(
    phone.text('The bill was €0.72 higher because you bought more power.'),
  ).toBeVisible();

  await phone.tap('Swap the two');
  await expect(
    phone.text('You used 2.4 kWh (20%) less than on Sun 14 Jun.'),
  ).toBeVisible();
  await phone.tap('Both a day earlier');
  await expect(
    phone.text('You used about the same as on Sat 13 Jun.'),
  ).toBeVisible();
  await expect(phone.text('Last year')).not.toBeVisible();
});

test('a range of days is compared, shared, and still there offline', async ({
  stage,
}) => {
  const phone = await compareYesterday(stage);
  await phone.tap(
    /^Period: /,
    'Range',
    /^Fri 12 Jun/,
    /^Sun 14 Jun 2026/,
    'Other',
    /^Tue 2 Jun/,
  );
  const answer = 'You used 2.4 kWh (8%) more than in 2–4 Jun.';
  await expect(phone.text(answer)).toBeVisible();

  const download = phone.page.waitForEvent('download');
  await phone.tap('Share as CSV');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Totals,Consumption,Wh,2026-06-12/2026-06-14,2026-06-02/2026-06-04,31200,28800,2400,8.3333',
  );

  await phone.setAirplaneMode(true);
  await phone.relaunch();
  await phone.tap('History', 'Compare', 'Open it');
  await expect(phone.text(answer)).toBeVisible();
});

test("a year's comparison leads down to one device on one day", async ({
  stage,
}) => {
  const { owner, site, siteId } = await stage.server.pairSite();
  await fillRecord(
    stage.server,
    site,
    { start: '2025-01-01', end: '2026-06-15', stepMs: HOUR },
    at => {
      const heatingWh =
        localDateAt(at, site.timezone) === '2026-02-10' ? 2200 : 200;
      return { importWh: 100 + heatingWh, devices: { 'Heat pump': heatingWh } };
    },
  );
  const phone = await stage.openPhone({ user: owner, siteId });
  await phone.tap('History', 'Month', 'Compare');
  await expect(
    phone.text('You used 48 kWh (4%) more than in 2025.'),
  ).toBeVisible();
  await expect(phone.text('The heat pump added 48 kWh.')).toBeVisible();
  await expect(phone.text('First 165 days of each')).toBeVisible();

  await tapChart(phone, 1.5 / 12);
  await expect(
    phone.text('You used 48 kWh (24%) more than in February 2025.'),
  ).toBeVisible();
  await phone.tap(/^Heat pump, \+48 kWh/);
  // The overlay scrolls up to just under the header.
  await expect
    .poll(async () => (await phone.labelled('Overlay').boundingBox()).y)
    .toSatisfy(y => y > 50 && y < 100);
  await phone.tap(/^Tue 10 Feb\sagainst Mon 10 Feb, \+48 kWh/);
  await expect(
    phone.labelled('Heat pump, 10 Feb 2026 over 10 Feb 2025, by hour'),
  ).toBeVisible();
  await expect(phone.labelled('Overlay')).toContainText(
    /\+48\skWh.*4\.8\skWh.*52\.8\skWh/,
  );

  await phone.tap('Back');
  await expect(phone.text('February 2026 against February 2025')).toBeVisible();
});

test('on a slow network, a step keeps the findings in place and the view as chosen', async ({
  stage,
}) => {
  const phone = await compareYesterday(stage);
  await phone.tap('Running total');
  let release;
  const released = new Promise(resolve => (release = resolve));
  await phone.page.route('**/comparison?*', async route => {
    await released;
    await route.continue();
  });

  await phone.labelled('Both a day earlier').click();
  await expect(phone.page.locator('[aria-busy=true]')).toContainText(
    'more than on Sat 13 Jun',
  );

  release();
  await expect(phone.text('about the same as on Fri 12 Jun')).toBeVisible();
  await expect(phone.labelled(/as running totals/)).toBeVisible();
});
