import { DAY, HOUR } from '@noonwatt/core/time';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import {
  type HistorySite,
  steady,
  useHistoryServer,
} from './history.fixture.ts';

const world = useHistoryServer();
const rowsOf = (text: string) =>
  parse<Record<string, string>>(text, { columns: true, bom: true });
const exportAll = ({ api, siteId }: HistorySite) =>
  api.exportReadings({ siteId, query: {} });

test('a month by day has a row a day, in site time with its offset', async () => {
  const { api, siteId, fill } = await world.newSite({
    timezone: 'America/St_Johns',
  });
  await fill({ start: '2025-12-30', end: '2026-01-31' }, () => ({
    importWh: 250,
  }));
  const query = {
    resolution: 'day',
    from: '2026-01-01',
    to: '2026-02-01',
  } as const;
  const rows = rowsOf(await api.exportReadings({ siteId, query }));

  expect(rows).toHaveLength(31);
  expect(rows[0]).toMatchObject({
    start: '2026-01-01T00:00:00-03:30',
    end: '2026-01-02T00:00:00-03:30',
    consumption_wh: '24000',
    solar_wh: '0',
  });
  expect(rows[30]).toMatchObject({ consumption_wh: '', measured_seconds: '' });
});

test('the whole record runs from its first reading to its last', async () => {
  const site = await world.newSite();
  expect(rowsOf(await exportAll(site))).toEqual([]);

  const rows = { start: '2025-10-26T00:30:00Z', end: '2025-10-26T01:15:00Z' };
  await site.fill(rows, at =>
    at === Date.parse('2025-10-26T00:45Z') ? null : { importWh: 1 },
  );
  expect(
    rowsOf(await exportAll(site)).map(row => [row.start, row.import_wh]),
  ).toEqual([
    ['2025-10-26T02:30:00+02:00', '1'],
    ['2025-10-26T02:45:00+02:00', ''],
    ['2025-10-26T02:00:00+01:00', '1'],
  ]);
});

test("a device's name cannot start a formula or break a row", async () => {
  const site = await world.newSite();
  await site.fill({ start: '2026-01-01', end: '2026-01-02' }, () => ({
    devices: { '=1+1,"x"': 5 },
  }));
  expect(rowsOf(await exportAll(site))[0]['appliance_meter_wh:=1+1,"x"']).toBe(
    '5',
  );
});

test('a refusal comes in place of the file', async () => {
  const { api, siteId } = await world.newSite();
  const query = {
    resolution: 'minute',
    from: '2026-01-01',
    to: '2026-01-02',
  } as const;
  await expect(api.exportReadings({ siteId, query })).rejects.toMatchObject({
    code: 'minutes_too_old',
  });
});

test('a full export gives a new site the same history', async () => {
  const [original, copy] = [await world.newSite(), await world.newSite()];
  await original.fill(
    { start: '2026-05-28', end: '2026-05-30', stepMs: DAY },
    () => ({ importWh: 10_000, solarWh: 7000, exportWh: 1000 }),
  );
  await original.fill({ start: '2026-05-31', end: '2026-06-02' }, at => ({
    importWh: (at % DAY) / HOUR,
    batteryDischargeWh: 100 / 3,
    chargerWh: 2,
    devices: at % HOUR ? { Dryer: 7, 'Heat pump': 1 / 7 } : { Dryer: 0 },
  }));
  await original.report(
    steady('2026-06-14T10:07Z', '2026-06-14T11:20Z', {
      gridW: -733,
      solarW: 2999,
      batteryW: -1001,
      soc: 55,
    }),
  );
  await original.api.createCorrection({
    siteId: original.siteId,
    body: {
      from: '2026-06-14T10:30:00Z',
      to: '2026-06-14T10:45:00Z',
      target: 'solarWh',
      wh: null,
    },
  });
  await copy.api.importFile({
    siteId: copy.siteId,
    query: {},
    body: await exportAll(original),
  });

  for (const resolution of ['hour', 'day', 'month'] as const) {
    const read = (site: HistorySite) =>
      site.read(resolution, '2026-05-27', '2026-06-15', { loads: true });
    const expected = JSON.parse(
      JSON.stringify(await read(original)),
      (key, value) => {
        if (key === 'deviceId' && value) return expect.any(String);
        return typeof value === 'number' ? expect.closeTo(value, 3) : value;
      },
    );
    expect(await read(copy)).toEqual(expected);
  }
});
