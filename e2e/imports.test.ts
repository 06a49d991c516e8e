import { daysInterval, HOUR, toIso } from '@noonwatt/core/time';
import { dragChart } from '@noonwatt/dev/chromium/chart-gestures';
import { pickFile } from '@noonwatt/dev/chromium/pick-file';
import { House } from '@noonwatt/dev/simulator/house';
import { connectGateway } from '@noonwatt/dev/simulator/simulated-site';
import { BOILER, FLAT } from '@noonwatt/dev/simulator/sites';
import { expect, test } from './support/test.ts';

function hourlyFile(from, to, whAt) {
  const { start, end } = daysInterval(from, to, FLAT.timezone);
  const rows = Array.from(
    { length: (end - start) / HOUR },
    (_, hour) => `${toIso(start + hour * HOUR)},${whAt(hour)}`,
  );
  return ['start_utc,import_wh', ...rows].join('\n');
}

async function siteWithYesterday(stage, whAt) {
  const { owner, siteId } = await stage.addSite(FLAT);
  await owner.api.importFile({
    siteId,
    query: {},
    body: hourlyFile('2026-06-14', '2026-06-15', whAt),
  });
  return stage.openPhone({ user: owner, siteId });
}

test('an owner imports last year and compares with it', async ({ stage }) => {
  const phone = await siteWithYesterday(stage, () => 400);
  await phone.tap('Settings');
  await phone.tap('Import history');

  const text = hourlyFile('2025-01-01', '2026-01-01', () => 500);
  await pickFile(phone, 'Choose a file', {
    name: 'typo.csv',
    text: text.replace(',500', ',5OO'),
  });
  await expect(phone.text(/Line 2: “5OO”/)).toBeVisible();

  await pickFile(phone, 'Choose another file', { name: '2025.csv', text });
  await expect(phone.text('1 Jan – 31 Dec 2025')).toBeVisible();
  await expect(phone.text('8,760 hours')).toBeVisible();
  await expect(phone.page).toBeAccessible();
  await phone.tap('Import this file');
  await phone.tap('Done');
  await expect(phone.text('Plain CSV · 2025.csv')).toBeVisible();

  await phone.tap('History');
  await phone.tap('Previous day');
  await phone.tap('Compare');
  await phone.tap('Last year');
  await expect(phone.text(/\(20%\) less than on 14\sJun\s2025/)).toBeVisible();
});

test('an owner corrects a wild reading from History, and undoes that', async ({
  stage,
}) => {
  const phone = await siteWithYesterday(stage, hour =>
    hour === 12 ? 500_000 : 1000,
  );
  const total = kwh =>
    phone.page.getByRole('group', {
      name: new RegExp(`^Import, ${kwh}\\skWh`),
    });
  await phone.tap('History');
  await phone.tap('Previous day');
  await dragChart(phone, 0.2, 12.5 / 24);
  await phone.tap(/^Correct /);
  await expect(phone.text('14 Jun 2026, 12:00–13:00')).toBeVisible();
  await expect(total(500)).toBeVisible();

  await phone.page
    .getByLabel('Reading', { exact: true })
    .selectOption('importWh');
  await phone.page.getByLabel('Correct total').fill('0,5');
  await expect(phone.page).toBeAccessible();
  await phone.tap('Save correction');
  await expect(total(23.5)).toBeVisible();

  await phone.tap('Corrections');
  await phone.tap('Undo');
  await phone.tap('Undo correction');
  await expect(phone.text('No corrections')).toBeVisible();
  await phone.tap('Back');
  await expect(total(523)).toBeVisible();
});

test('an owner replaces the gateway, and the boiler carries on', async ({
  stage,
}) => {
  const spec = { ...FLAT, devices: [BOILER] };
  const { owner, siteId } = await stage.addSite(spec);
  const [{ id }] = await owner.api.discoverDevices({ siteId });
  await owner.api.addDevice({
    siteId,
    body: { id, kind: 'socket', name: 'Boiler' },
  });
  const spare = await stage.server.addGateway();
  stage.gateways.add(connectGateway(stage.server, spare, new House(spec)));
  await stage.pass();

  const phone = await stage.openPhone({ user: owner, siteId });
  await phone.tap('Settings');
  await phone.tap('Replace the gateway');
  await phone.page.getByLabel('Pairing code').fill(spare.pairingCode);
  await phone.tap('Use this gateway');
  await phone.tap('Replace');
  await expect(phone.text('Was reported as “boiler”')).toBeVisible();

  await stage.pass();
  await expect(phone.page).toBeAccessible();
  await phone.tap('Match Boiler');
  await phone.tap('Yes, match');
  await expect(phone.text('Every device is matched')).toBeVisible();
  await phone.tap('Done');
  await expect(phone.text(spare.serial)).toBeVisible();
  expect(await owner.api.listDevices({ siteId })).toMatchObject([
    { id, powerW: expect.any(Number) },
  ]);
});
