import { DAY, HOUR } from '@noonwatt/core/time';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { MAX_DEVICES_A_SITE } from '../../src/devices/register-devices.ts';
import { useHistoryServer } from './history.fixture.ts';

const world = useHistoryServer();
const oneKilowatt = () => ({ importWh: 250 });
const utcHour = (at: number) => (at % DAY) / HOUR;

describe("the site's own calendar", () => {
  afterEach(() => vi.unstubAllEnvs());

  test('the day on which clocks go forward has 23 hours', async () => {
    const site = await world.newSite({ timezone: 'Europe/London' });
    await site.fill({ start: '2025-03-29', end: '2025-04-01' }, oneKilowatt);

    const hours = await site.read('hour', '2025-03-30', '2025-03-31');
    const days = await site.read('day', '2025-03-29', '2025-04-01');
    expect(hours.importWh).toEqual(Array(23).fill(1000));
    expect(days.consumptionWh).toEqual([24_000, 23_000, 24_000]);
    expect(days.coverage).toEqual([1, 1, 1]);
  });

  test('the day on which they go back has 25, with 02:00 twice', async () => {
    const site = await world.newSite({ timezone: 'Europe/Paris' });
    await site.fill({ start: '2021-10-30', end: '2021-11-02' }, oneKilowatt);

    const hours = await site.read('hour', '2021-10-31', '2021-11-01');
    expect(hours.ts).toHaveLength(25);
    expect(hours.ts.slice(2, 4)).toEqual([
      '2021-10-31T00:00:00.000Z',
      '2021-10-31T01:00:00.000Z',
    ]);
    expect(hours.totals.consumptionWh).toBe(25_000);
  });

  test('hours and days start at half past where the zone does', async () => {
    const site = await world.newSite({ timezone: 'Australia/Adelaide' });
    await site.fill({ start: '2026-07-13', end: '2026-07-16' }, oneKilowatt);

    for (const resolution of ['hour', 'day'] as const) {
      const readings = await site.read(resolution, '2026-07-14', '2026-07-15');
      expect(readings.ts[0]).toBe('2026-07-13T14:30:00.000Z');
      expect(readings.totals.importWh).toBe(24_000);
    }
  });

  test("the server's zone makes no difference", async () => {
    const answers = [];
    for (const zone of ['Europe/Berlin', 'Asia/Tokyo', 'America/New_York']) {
      vi.stubEnv('TZ', zone);
      const { api, siteId, fill, read } = await world.newSite({
        timezone: 'Europe/Berlin',
      });
      await fill({ start: '2026-02-27', end: '2026-03-03' }, at => ({
        importWh: utcHour(at),
      }));
      answers.push([
        await read('day', '2026-02-27', '2026-03-03'),
        await read('month', '2026-01-01', '2026-04-01'),
        await api.listRecordedDays({ siteId }),
        await api.exportReadings({ siteId, query: {} }),
      ]);
    }
    expect(answers.slice(1)).toEqual([answers[0], answers[0]]);
  });

  test('a range that cuts a month or a day counts only its own part', async () => {
    const site = await world.newSite();
    await site.fill({ start: '2026-01-01', end: '2026-03-01' }, oneKilowatt);

    const months = await site.read('month', '2026-01-30', '2026-02-04');
    expect(months.importWh).toEqual([48_000, 72_000]);
    expect(months.coverage).toEqual([1, 1]);
    const days = await site.read(
      'day',
      '2026-01-10T18:00:00+01:00',
      '2026-01-12T03:00:00+01:00',
    );
    expect(days.importWh).toEqual([6000, 24_000, 3000]);
    const within = await site.read(
      'month',
      '2026-01-10T10:00:00Z',
      '2026-01-10T12:00:00Z',
    );
    expect(within.importWh).toEqual([2000]);
  });

  test('days are summed anew when the site moves to another zone', async () => {
    const { api, siteId, fill, read } = await world.newSite();
    await fill({ start: '2026-01-10', end: '2026-01-12' }, oneKilowatt);

    await api.updateSite({ siteId, body: { timezone: 'America/New_York' } });
    expect((await read('day', '2026-01-09', '2026-01-13')).importWh).toEqual([
      6000,
      24_000,
      18_000,
      null,
    ]);

    // As when a process stops between the change and its event.
    await world.server.sql(
      "UPDATE sites SET timezone = 'Asia/Tokyo' WHERE id = $1",
      [siteId],
    );
    await world.server.runJobs('follow-zone-changes');
    expect((await read('day', '2026-01-09', '2026-01-13')).importWh).toEqual([
      null,
      16_000,
      24_000,
      8000,
    ]);
  });
});

describe('gaps', () => {
  test('are unknown, and lower the coverage', async () => {
    const { api, siteId, fill, read } = await world.newSite({
      timezone: 'UTC',
    });
    await fill(
      { start: '2026-01-01', end: '2026-01-02T06:00:00Z' },
      oneKilowatt,
    );
    await fill({ start: '2026-01-04', end: '2026-01-05' }, () => ({}));

    const days = await read('day', '2026-01-01', '2026-01-05');
    expect(days.consumptionWh).toEqual([24_000, 6000, null, 0]);
    expect(days.coverage).toEqual([1, 0.25, 0, 1]);
    expect(days.summary.coverage).toBe(2.25 / 4);
    expect(await api.listRecordedDays({ siteId })).toEqual([
      { from: '2026-01-01', to: '2026-01-03' },
      { from: '2026-01-04', to: '2026-01-05' },
    ]);
  });

  test('a new site has no figures at all', async () => {
    const site = await world.newSite();
    for (const resolution of ['minute', 'hour', 'month'] as const) {
      const readings = await site.read(resolution, '2026-06-15', '2026-06-16', {
        loads: true,
      });
      expect(new Set(Object.values(readings.totals))).toEqual(new Set([null]));
      expect(readings.summary).toMatchObject({
        coverage: 0,
        peak: null,
        alwaysOnW: null,
        selfConsumptionPercent: null,
      });
      expect(readings.loads).toEqual([]);
    }
  });

  test('the rest of a running period is no gap', async () => {
    const site = await world.newSite();
    await site.fill(
      { start: '2026-06-01', end: world.server.clock.now() },
      oneKilowatt,
    );
    expect(
      (await site.read('day', '2026-06-01', '2026-07-01')).summary.coverage,
    ).toBe(1);
  });
});

describe.each(['hour', 'day', 'month'] as const)(
  'the summary by %s',
  resolution => {
    const DAY_ROWS = { start: '2026-01-10', end: '2026-01-11' };
    const summaryOf = async (rowAt: (hour: number) => object) => {
      const site = await world.newSite({ timezone: 'UTC' });
      await site.fill(DAY_ROWS, at => rowAt(utcHour(at)));
      return (await site.read(resolution, DAY_ROWS.start, DAY_ROWS.end))
        .summary;
    };

    test("does not take a battery's export for the sun's", async () => {
      const rows = new Map<number, object>([
        [12, { solarWh: 5000 }],
        [22, { batteryDischargeWh: 10_000, exportWh: 10_000 }],
      ]);
      expect(
        (await summaryOf(hour => rows.get(hour) ?? {})).selfConsumptionPercent,
      ).toBe(100);
    });

    test('does not count what the battery takes from the grid as use', async () => {
      const rows = new Map<number, object>([
        [3, { importWh: 10_000, batteryChargeWh: 10_000 }],
        [12, { solarWh: 5000 }],
        [20, { importWh: 5000 }],
      ]);
      expect(await summaryOf(hour => rows.get(hour) ?? {})).toMatchObject({
        fromSolarWh: 5000,
        fromBatteryWh: 0,
        fromGridWh: 5000,
      });
    });

    test('finds the highest quarter-hour, and the always-on load despite a glitch', async () => {
      const odd = new Map([
        [2, 0],
        [18.25, 1500],
      ]);
      const summary = await summaryOf(hour => ({
        importWh: odd.get(hour) ?? (hour < 6 ? 30 : 200),
      }));
      expect(summary.peak).toEqual({
        ts: '2026-01-10T18:15:00.000Z',
        powerW: 6000,
      });
      expect(summary.alwaysOnW).toBe(120);
    });
  },
);

describe.each(['hour', 'month'] as const)('loads by %s', resolution => {
  const AN_HOUR = {
    start: '2026-01-10T10:00:00Z',
    end: '2026-01-10T11:00:00Z',
  };

  test('meters that claim more than the site used show as a mismatch', async () => {
    const site = await world.newSite();
    await site.fill(AN_HOUR, () => ({
      importWh: 250,
      chargerWh: 50,
      devices: { Boiler: 100, Dryer: 150 },
    }));

    const { loads } = await site.read(resolution, '2026-01-01', '2026-02-01', {
      loads: true,
    });
    expect(loads!.map(({ name, totalWh }) => [name, totalWh])).toEqual([
      ['Car', 200],
      ['Dryer', 600],
      ['Boiler', 400],
      ['Everything else', 0],
      ['Meter mismatch', -200],
    ]);
  });

  test('one device has its own coverage', async () => {
    const site = await world.newSite();
    const { Dryer: deviceId } = await site.fill(AN_HOUR, at => ({
      importWh: 250,
      devices: at % HOUR === 0 ? { Dryer: 150 } : undefined,
    }));

    const { device, coverage } = await site.read(
      resolution,
      AN_HOUR.start,
      AN_HOUR.end,
      { deviceId },
    );
    expect(device).toMatchObject({
      name: 'Dryer',
      wh: [150],
      totalWh: 150,
      coverage: [0.25],
    });
    expect(coverage).toEqual([1]);
  });
});

describe('refusals', () => {
  test.each([
    ['minute', '2026-06-07', '2026-06-08', 'minutes_too_old'],
    ['hour', '2020-01-01', '2026-01-01', 'too_many_points'],
    ['day', '1970-01-01', '2199-01-01', 'too_many_points'],
    ['day', '2026-02-01', '2026-01-01', 'empty_range'],
  ] as const)('by %s from %s to %s: %s', async (resolution, from, to, code) => {
    const site = await world.newSite();
    await expect(site.read(resolution, from, to)).rejects.toMatchObject({
      status: 400,
      code,
    });
  });

  test('all seven days of minutes, and the whole calendar by month, are allowed', async () => {
    const site = await world.newSite({ timezone: 'Africa/Monrovia' });
    expect(
      (await site.read('minute', '2026-06-08', '2026-06-16')).ts,
    ).toHaveLength(8 * 1440);
    expect(
      (await site.read('month', '1970-01-01', '2199-01-01')).ts,
    ).toHaveLength(229 * 12);
  });

  test('hundreds of devices are refused for a year by hour, but can all be exported', async () => {
    const site = await world.newSite();
    const { api, siteId } = site;
    const devices = Object.fromEntries(
      Array.from({ length: MAX_DEVICES_A_SITE }, (_, at) => [`Plug ${at}`, 1]),
    );
    await site.fill({ start: '2025-01-01', end: '2025-01-02' }, () => ({
      devices,
    }));
    const [from, to] = ['2025-01-01', '2026-01-01'];
    const query = { from, to, baseFrom: '2024-01-01', baseTo: from };
    const refusal = { status: 400, code: 'too_many_device_values' };

    await expect(
      site.read('hour', from, to, { loads: true }),
    ).rejects.toMatchObject(refusal);
    await expect(api.getComparison({ siteId, query })).rejects.toMatchObject(
      refusal,
    );
    expect(
      (await site.read('day', from, to, { loads: true })).loads,
    ).toHaveLength(MAX_DEVICES_A_SITE + 2);

    await site.fill({ start: '2025-01-02', end: '2025-02-15' }, () => ({}));
    expect(await api.exportReadings({ siteId, query: {} })).toContain(
      '2025-02-14T23:45',
    );
  });

  test("another site's device is not found", async () => {
    const [mine, theirs] = [await world.newSite(), await world.newSite()];
    const { Dryer: deviceId } = await theirs.fill(
      { start: '2026-01-01', end: '2026-01-02' },
      () => ({ devices: { Dryer: 1 } }),
    );
    await expect(
      mine.read('day', '2026-01-01', '2026-01-02', { deviceId }),
    ).rejects.toMatchObject({ status: 404 });
  });
});
