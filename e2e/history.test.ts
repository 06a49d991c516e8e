import { text } from 'node:stream/consumers';
import { MINUTE } from '@noonwatt/core/time';
import { dragChart, tapChart } from '@noonwatt/dev/chromium/chart-gestures';
import { fillRecord } from '@noonwatt/dev/harness/record';
import { expect, test } from './support/test.ts';

const OUTAGE = {
  start: Date.parse('2026-06-13T04:00Z'),
  end: Date.parse('2026-06-13T10:00Z'),
};

/** A steady 1 kW since May, a quarter of it the dryer's. It is noon on 15 June. */
async function openHistory(stage) {
  const { owner, site } = await stage.server.pairSite();
  await fillRecord(
    stage.server,
    site,
    { start: '2026-05-01', end: '2026-06-15T10:00Z' },
    start =>
      start >= OUTAGE.start && start < OUTAGE.end
        ? null
        : { importWh: 150, solarWh: 100, devices: { Dryer: 62.5 } },
  );
  const phone = await stage.openPhone({ user: owner, siteId: site.id });
  await phone.tap('History');
  return phone;
}

test("taps lead from a year down to a day, in the site's time, and back", async ({
  stage,
}) => {
  const phone = await openHistory(stage);
  await expect(phone.text('You used 12 kWh so far')).toBeVisible();
  await expect(phone.page).toBeAccessible();

  await phone.tap('Month');
  await expect(phone.text('Highest day')).toBeVisible();
  await expect(phone.page).toBeAccessible();
  await tapChart(phone, 4.5 / 12);
  await expect(phone.text('You used 744 kWh')).toBeVisible();
  await tapChart(phone, 9.5 / 31);
  await expect(phone.text('Sun 10 May 2026')).toBeVisible();

  await dragChart(phone, 0.1, 18.5 / 24);
  await expect(
    phone.page.getByRole('status').filter({ hasText: '10 May, 18:00–19:00' }),
  ).toContainText('Solar0.4 kWh');

  await phone.tap('Back');
  await expect(phone.text('You used 744 kWh')).toBeVisible();
  await phone.tap('By device');
  await expect(phone.text('Dryer took the most: 186 kWh')).toBeVisible();
});

test('an outage shows as a gap, and the calendar offers only days with data', async ({
  stage,
}) => {
  const phone = await openHistory(stage);
  await phone.tap('Today');
  await expect(phone.page.getByLabel('Tue 16 Jun 2026')).toBeDisabled();
  await phone.tap('Sat 13 Jun 2026');

  await expect(phone.text('75% of this period was measured')).toBeVisible();
  await expect(phone.page.getByRole('dialog')).not.toBeVisible();
  await dragChart(phone, 0.9, 8.5 / 24);
  await expect(
    phone.page.getByRole('status').filter({ hasText: '13 Jun, 08:00–09:00' }),
  ).toContainText('Not measured');
});

test('a period seen before stays readable offline, after a cold start too', async ({
  stage,
}) => {
  const phone = await openHistory(stage);
  await phone.tap('Previous day');
  await phone.setAirplaneMode(true);
  await phone.relaunch();

  await phone.tap('History');
  await phone.tap('Previous day');
  await expect(phone.text('You used 24 kWh')).toBeVisible();
  await phone.tap('Month');
  await expect(phone.text('Not saved on this phone')).toBeVisible();
});

test('the period on screen is shared as CSV in site time', async ({
  stage,
}) => {
  const phone = await openHistory(stage);
  await phone.tap('Day');
  await phone.tap('Previous month');

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Export this period'),
  ]);
  const [, ...rows] = (await text(await download.createReadStream()))
    .trim()
    .split('\n');
  expect(rows).toHaveLength(31);
  expect(rows[0]).toMatch(
    /^2026-05-01.00:00(:00)?\+02:00,.*,24000,9600,14400,/,
  );
});

test("a new site's first readings appear by themselves", async ({ stage }) => {
  const { owner, siteId, gateway } = await stage.server.pairSite();
  const phone = await stage.openPhone({ user: owner, siteId });
  await phone.tap('History');
  await expect(phone.text('Data appears within a few minutes')).toBeVisible();

  for (let sent = 0; sent < 6; sent++) {
    await gateway.send({
      ts: stage.server.clock.now(),
      gridW: 6000,
      loadW: 6000,
    });
    await stage.pass(MINUTE / 6);
  }
  await expect(phone.text(/You used 0\.1\d?\skWh so far/)).toBeVisible();
});
