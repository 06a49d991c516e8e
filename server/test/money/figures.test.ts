import { queryOf } from '@noonwatt/core/comparison';
import { daysInterval, HOUR, periodAround } from '@noonwatt/core/time';
import { DYNAMIC_TARIFF } from '@noonwatt/dev/demo/tariffs';
import { startTestServer, type TestServer } from '@noonwatt/dev/harness/index';
import { fillRecord } from '@noonwatt/dev/harness/record';
import { parse } from 'csv-parse/sync';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { DayAheadPrices } from '../../src/prices/day-ahead-prices.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const FEBRUARY_STARTS = Date.parse('2026-02-01T00:00:00+01:00');
const query = queryOf({
  period: periodAround('month', '2026-02-01'),
  base: periodAround('month', '2026-01-01'),
});

it('reprices savings and comparisons when a tariff is corrected', async () => {
  const { owner, site, siteId } = await server.pairSite();
  await fillRecord(
    server,
    site,
    { start: FEBRUARY_STARTS, end: FEBRUARY_STARTS + HOUR },
    () => ({ importWh: 2500 }),
  );
  const costs = async () => [
    (await owner.api.getSavings({ siteId, query: { year: 2026 } })).total
      .importCost,
    (await owner.api.getComparison({ siteId, query })).period.cost,
  ];
  expect(await costs()).toEqual([null, null]);

  const body = { kind: 'fixed', importPrice: 25.18, exportPrice: 0 } as const;
  const { id: tariffId } = await owner.api.addTariff({ siteId, body });
  expect(await costs()).toEqual([
    expect.closeTo(251.8, 6),
    expect.closeTo(251.8, 6),
  ]);
  await owner.api.replaceTariff({
    siteId,
    tariffId,
    body: { ...body, importPrice: 0.2518 },
  });
  expect(await costs()).toEqual([
    expect.closeTo(2.518, 6),
    expect.closeTo(2.518, 6),
  ]);
});

it('prices each month in its own zone, and names what the market has not priced', async () => {
  const { owner, site, siteId } = await server.pairSite();
  await fillRecord(
    server,
    site,
    { start: '2026-01-01', end: '2026-03-01' },
    () => ({ importWh: 250 }),
  );
  for (const [zone, validFrom, pricePerMwh] of [
    ['BE', null, 100],
    ['NL', '2026-02-01', 200],
  ] as const) {
    const prices = [
      {
        ...daysInterval('2026-01-01', '2026-02-27', site.timezone),
        pricePerMwh,
      },
    ];
    await server.get(DayAheadPrices).store(zone, { currency: 'EUR', prices });
    await owner.api.addTariff({
      siteId,
      body: { ...DYNAMIC_TARIFF, zone, validFrom },
    });
  }

  const { months } = await owner.api.getSavings({
    siteId,
    query: { year: 2026 },
  });
  expect(months.slice(0, 3)).toMatchObject([
    {
      importCost: expect.closeTo(31 * 24 * 0.246, 6),
      unpricedWh: 0,
      standingCharges: expect.closeTo(31 * 0.42, 6),
    },
    { importCost: expect.closeTo(26 * 24 * 0.352, 6), unpricedWh: 48_000 },
    { importCost: null, unpricedWh: 0, standingCharges: 0 },
  ]);
});

it("exports a comparison with numbers as numbers, and a device's name as text", async () => {
  const { owner, site, siteId } = await server.pairSite();
  await fillRecord(
    server,
    site,
    { start: '2026-01-01', end: '2026-03-01' },
    at => ({
      importWh: 100,
      devices: { '=Dryer, old': at < FEBRUARY_STARTS ? 50 : 25 },
    }),
  );
  const rows = parse(await owner.api.exportComparison({ siteId, query }), {
    bom: true,
    columns: true,
  });

  expect(rows[0]).toMatchObject({
    item: 'Consumption',
    period_time: '2026-02-01/2026-02-28',
    period_compared: '268800',
    base_compared: '297600',
    difference: '-28800',
    percent: '-9.6774',
  });
  expect(rows.filter(row => row.section === 'Where it went')).toMatchObject([
    { item: "'=Dryer, old", difference: '-81600' },
    { item: 'Everything else', difference: '52800' },
  ]);
  expect(
    rows.filter(row => row.section === 'By day' && row.item === 'Import'),
  ).toHaveLength(31);
});
