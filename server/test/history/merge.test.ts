import { MAX_OVERLAPPING_IMPORTS } from '@noonwatt/core/contract';
import { DAY, HOUR } from '@noonwatt/core/time';
import { describe, expect, test } from 'vitest';
import { ImportStore } from '../../src/imports/import-store.ts';
import { RecordReader } from '../../src/history/reading/record-reader.ts';
import {
  fileOf,
  type HistorySite,
  steady,
  useHistoryServer,
} from './history.fixture.ts';

const world = useHistoryServer();
const store = () => world.server.get(ImportStore);
const at = (time: string) => `2026-06-14T${time}:00Z`;
const THE_DAY = ['2026-06-14', '2026-06-15'] as const;
const theHour = (site: HistorySite) =>
  site.read('quarter', at('10:00'), at('11:00'));

async function expectTotalEverywhere(site: HistorySite, totals: object) {
  for (const resolution of [
    'minute',
    'quarter',
    'hour',
    'day',
    'month',
  ] as const) {
    expect((await site.read(resolution, ...THE_DAY)).totals).toMatchObject(
      totals,
    );
  }
}

describe('imports', () => {
  test('overlapping files count once, the newest first, until it is undone', async () => {
    const site = await world.newSite();
    const older = fileOf(at('10:00'), { importWh: [1, 2, 3] });
    await site.store(older);
    await site.store(older);
    const newest = await site.store(
      fileOf(at('10:15'), { importWh: [NaN, 30, 40] }),
    );
    expect((await theHour(site)).importWh).toEqual([1, 2, 30, 40]);
    await expectTotalEverywhere(site, { importWh: 73 });

    expect(await store().undo(site.site, newest.id)).toBe(true);
    expect(await store().undo(site.site, newest.id)).toBe(false);
    await expectTotalEverywhere(site, { importWh: 6 });
  });

  test('a file fills only what the gateway did not measure in full', async () => {
    const site = await world.newSite({ pvKwp: 0 });
    await site.report(steady(at('10:00'), at('10:20'), { gridW: 400 }));
    const file = fileOf(at('10:00'), { importWh: [150, 150, 150, 150] });
    expect(await store().preview(site.site, file)).toMatchObject({
      gatewayShare: 0.25,
      importedShare: 0,
    });
    await site.store(file);
    expect(await store().preview(site.site, file)).toMatchObject({
      gatewayShare: 0.25,
      importedShare: 0.75,
    });

    expect(await theHour(site)).toMatchObject({
      consumptionWh: [100, 150, 150, 150],
      coverage: [1, 1, 1, 1],
    });
    expect(
      (await site.read('minute', at('10:14'), at('10:16'))).spread,
    ).toEqual([false, true]);
    await expectTotalEverywhere(site, { consumptionWh: 550 });

    await site.report(steady(at('10:20'), at('10:30'), { gridW: 400 }));
    await expectTotalEverywhere(site, { consumptionWh: 500 });
  });

  test("a meter's file leaves solar unknown until an inverter's joins it", async () => {
    const site = await world.newSite();
    await site.store(fileOf(at('10:00'), { importWh: [100], exportWh: [300] }));
    await expectTotalEverywhere(site, {
      importWh: 100,
      solarWh: null,
      consumptionWh: null,
      batteryChargeWh: 0,
    });
    await site.store(fileOf(at('10:00'), { solarWh: [500] }));
    await expectTotalEverywhere(site, {
      importWh: 100,
      solarWh: 500,
      consumptionWh: 300,
    });
  });

  test('a daily file keeps its totals, and no peak or timing is claimed from it', async () => {
    const site = await world.newSite({ timezone: 'UTC' });
    await site.store(
      fileOf(
        '2026-06-14',
        { solarWh: [20_000], importWh: [10_001], exportWh: [12_000] },
        DAY,
      ),
    );
    await expectTotalEverywhere(site, {
      importWh: 10_001,
      consumptionWh: 18_001,
    });

    const hours = await site.read('hour', ...THE_DAY);
    expect(hours.spread).toEqual(Array(24).fill(true));
    expect(hours.summary).toMatchObject({
      peak: null,
      alwaysOnW: null,
      selfConsumptionPercent: 40,
    });
    expect((await site.read('day', ...THE_DAY)).spread).toEqual([false]);
  });

  test('a row that the gateway measured a part of still has its total, however it is cut', async () => {
    const site = await world.newSite({ pvKwp: 0 });
    await site.report(steady(at('10:45'), at('11:00'), { gridW: 400 }));
    await site.store(fileOf(at('10:00'), { importWh: [1000] }, HOUR));
    expect((await theHour(site)).importWh).toEqual([300, 300, 300, 100]);
    expect(
      (await site.read('quarter', at('10:15'), at('10:30'))).importWh,
    ).toEqual([300]);
    await expectTotalEverywhere(site, { importWh: 1000 });
  });

  test('so has a day that lies across midnight in UTC', async () => {
    const site = await world.newSite({ pvKwp: 0 });
    await site.report(
      steady('2026-06-13T22:00Z', '2026-06-13T23:00Z', { gridW: 100 }),
    );
    await site.store(fileOf('2026-06-13T22:00Z', { importWh: [23_100] }, DAY));
    expect(
      (await site.read('hour', at('10:00'), at('11:00'))).importWh,
    ).toEqual([1000]);
    await expectTotalEverywhere(site, { importWh: 23_100 });
  });

  test("and one that lies across the site's midnight, when messages for it come late", async () => {
    const site = await world.newSite({ pvKwp: 0 });
    await site.store(fileOf('2026-06-13T12:00Z', { importWh: [2400] }, DAY));
    await site.report(steady(at('10:00'), at('11:00'), { gridW: 1250 }));
    const { importWh } = await site.read('day', '2026-06-13', '2026-06-15');
    expect(importWh).toEqual([500, 1900]);
  });

  test("a flow worked out from consumption gives way to an older meter's", async () => {
    const site = await world.newSite();
    await site.store(fileOf(at('10:00'), { importWh: [100], exportWh: [60] }));
    await site.store(
      fileOf(at('10:00'), { consumptionWh: [540, 7], solarWh: [500, 0] }),
    );
    await expectTotalEverywhere(site, { importWh: 107, exportWh: 60 });
  });

  test("a meter's quarter-hours keep their peak beside an inverter's days", async () => {
    const site = await world.newSite();
    await site.store(fileOf(at('10:00'), { importWh: [100, 700, 200] }));
    await site.store(fileOf('2026-06-13T22:00Z', { solarWh: [9000] }, DAY));
    for (const resolution of ['hour', 'day'] as const) {
      const { summary } = await site.read(resolution, ...THE_DAY);
      expect(summary.peak.powerW).toBe(2800);
    }
  });

  test('an import that fails at its end leaves nothing behind', async () => {
    const site = await world.newSite();
    await world.server.sql(
      "ALTER TABLE devices ADD CONSTRAINT broken CHECK (name <> 'Broken')",
    );
    const filling = site.fill(
      { start: '2026-01-01', end: '2026-04-01' },
      () => ({ importWh: 1, devices: { Broken: 1 } }),
    );
    await expect(filling).rejects.toThrow('broken');
    expect(await store().list(site.siteId)).toEqual([]);
    expect(await site.api.listRecordedDays({ siteId: site.siteId })).toEqual(
      [],
    );
    expect(
      (await site.read('hour', '2026-01-01', '2026-04-01')).totals.importWh,
    ).toBeNull();
  });

  test("a file's device is known again by its name, and goes with its last import", async () => {
    const site = await world.newSite();
    const deviceCount = async () =>
      (await world.server.get(RecordReader).devices(site.siteId)).length;
    await site.fill({ start: '2026-01-01', end: '2026-01-02' }, () => ({
      devices: { Dryer: 1 },
    }));
    await site.fill({ start: '2026-01-02', end: '2026-01-03' }, () => ({
      devices: { dryer: 1 },
    }));
    for (const { id } of await store().list(site.siteId)) {
      expect(await deviceCount()).toBe(1);
      await store().undo(site.site, id);
    }
    expect(await deviceCount()).toBe(0);
  });

  test('a file that gives no flow, and one imported too often, are refused', async () => {
    const site = await world.newSite();
    await expect(
      site.store(fileOf(at('10:00'), { consumptionWh: [1] })),
    ).rejects.toMatchObject({ code: 'nothing_to_import' });
    const file = fileOf(at('10:00'), { importWh: [1] });
    for (let count = 0; count < MAX_OVERLAPPING_IMPORTS; count++)
      await site.store(file);
    await expect(site.store(file)).rejects.toMatchObject({
      code: 'too_many_imports',
    });
  });
});

describe('corrections', () => {
  const WILD = {
    from: at('10:15'),
    to: at('10:30'),
    target: 'importWh',
    wh: 500,
  } as const;

  test('a wild reading is mended in the totals and the costs, and undo brings it back', async () => {
    const site = await world.newSite();
    const { api, siteId } = site;
    await api.addTariff({
      siteId,
      body: {
        validFrom: '2026-01-01',
        kind: 'fixed',
        importPrice: 0.3,
        exportPrice: 0,
      },
    });
    await site.report(steady(WILD.from, WILD.to, { gridW: 2_000_000 }));

    const correction = await api.createCorrection({ siteId, body: WILD });
    expect(correction).toMatchObject({ wh: 500, originalWh: 500_000 });
    await expectTotalEverywhere(site, { importWh: 500, consumptionWh: 500 });
    expect((await site.read('day', ...THE_DAY)).summary.peak!.powerW).toBe(
      2000,
    );
    expect(
      (await api.getSavings({ siteId, query: { year: 2026 } })).total
        .importCost,
    ).toBeCloseTo(0.15, 6);

    await api.undoCorrection({ siteId, correctionId: correction.id });
    await expectTotalEverywhere(site, { importWh: 500_000 });
    expect(await api.listCorrections({ siteId })).toEqual([]);
  });

  test('a stretch marked as unknown stays so, whatever arrives for it later', async () => {
    const site = await world.newSite();
    await site.api.createCorrection({
      siteId: site.siteId,
      body: { ...WILD, target: 'all', wh: null },
    });
    await site.report(steady(at('10:00'), at('10:30'), { gridW: 400 }));
    await site.fill({ start: at('10:00'), end: at('11:00') }, () => ({
      importWh: 50,
      devices: { Dryer: 10 },
    }));
    expect(await theHour(site)).toMatchObject({
      importWh: [100, null, 50, 50],
      coverage: [1, 0, 1, 1],
    });
    await expectTotalEverywhere(site, { importWh: 200 });
  });

  test('a long one is spread evenly, and a newer one lies over it', async () => {
    const site = await world.newSite({ pvKwp: 0 });
    const { api, siteId } = site;
    await api.createCorrection({
      siteId,
      body: { ...WILD, from: at('10:00'), to: at('11:00'), wh: 400 },
    });
    await api.createCorrection({ siteId, body: WILD });
    expect(await theHour(site)).toMatchObject({
      consumptionWh: [100, 500, 100, 100],
      spread: [true, false, true, true],
    });
  });

  test("a device's correction moves energy to everything else", async () => {
    const site = await world.newSite();
    const { Dryer: deviceId } = await site.fill(
      { start: WILD.from, end: WILD.to },
      () => ({ importWh: 800, devices: { Dryer: 9000 } }),
    );
    const correction = await site.api.createCorrection({
      siteId: site.siteId,
      body: { ...WILD, target: 'device', deviceId },
    });
    expect(correction).toMatchObject({ deviceName: 'Dryer', originalWh: 9000 });
    const { loads } = await site.read('day', ...THE_DAY, { loads: true });
    expect(loads!.map(({ totalWh }) => totalWh)).toEqual([500, 300]);
  });

  test.each([
    [{ to: at('10:20') }, 'not_on_quarter_hour'],
    [{ to: WILD.from }, 'empty_range'],
    [{ to: '2026-06-17' }, 'correction_in_future'],
    [{ from: '2024-01-01' }, 'correction_too_long'],
    [{ wh: -1 }, 'invalid_request'],
    [{ target: 'all' }, 'invalid_request'],
    [{ target: 'device', deviceId: crypto.randomUUID() }, 'device_not_found'],
  ] as const)('refusal %#: %o', async (change, code) => {
    const { api, siteId } = await world.newSite();
    await expect(
      api.createCorrection({ siteId, body: { ...WILD, ...change } }),
    ).rejects.toMatchObject({ code });
  });

  test("only a site's own owner can make or undo one", async () => {
    const [site, other] = [await world.newSite(), await world.newSite()];
    const { id: correctionId } = await site.api.createCorrection({
      siteId: site.siteId,
      body: WILD,
    });
    const member = await world.server.addMember(site);
    await expect(
      member.api.createCorrection({ siteId: site.siteId, body: WILD }),
    ).rejects.toMatchObject({ status: 403 });
    await expect(
      other.api.undoCorrection({ siteId: other.siteId, correctionId }),
    ).rejects.toMatchObject({ status: 404 });
  });
});
