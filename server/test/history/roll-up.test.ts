import { FLOWS } from '@noonwatt/core/energy';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '@noonwatt/core/time';
import { range, sum } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Database } from '../../src/database/database.ts';
import { RecordEditor } from '../../src/history/record/record-editor.ts';
import { RecordLocks } from '../../src/history/record/record-locks.ts';
import { RecordReader } from '../../src/history/reading/record-reader.ts';
import {
  type HistorySite,
  steady,
  useHistoryServer,
} from './history.fixture.ts';

const world = useHistoryServer();
const at = (time: string) => `2026-06-14T${time}Z`;
const THE_DAY = ['2026-06-14', '2026-06-15'] as const;
const RESOLUTIONS = ['minute', 'quarter', 'hour', 'day', 'month'] as const;
const dryer = (powerW: number, id = 'dryer') => [{ id, powerW, isOn: true }];
const anHourAt = (gridW: number) => steady(at('10:00'), at('11:00'), { gridW });

describe('energy from messages', () => {
  test('a silence is a gap after 30 s, and nothing is invented for it', async () => {
    const site = await world.newSite();
    await site.report([
      { ts: at('10:00:00'), gridW: 0 },
      { ts: at('10:17:00'), gridW: 1274 },
    ]);
    const minutes = await site.read('minute', at('10:00:00'), at('10:17:00'));
    expect(minutes.importWh).toEqual([0, ...Array(16).fill(null)]);
    expect(minutes.coverage).toEqual([0.5, ...Array(16).fill(0)]);
  });

  test('late, reversed and repeated messages count once', async () => {
    const site = await world.newSite();
    const newestFirst = anHourAt(4000).reverse();
    await site.report(newestFirst.slice(0, 50));
    await site.report(newestFirst);
    await site.report(newestFirst);
    const quarters = await site.read('quarter', at('10:00:00'), at('11:15:00'));
    expect(quarters.importWh).toEqual([1000, 1000, 1000, 1000, null]);
  });

  test('a small load is the same at every resolution', async () => {
    const site = await world.newSite({ timezone: 'UTC' });
    await site.report(steady(...THE_DAY, { gridW: 20 }));
    for (const resolution of RESOLUTIONS) {
      const readings = await site.read(resolution, ...THE_DAY);
      expect(readings.totals.consumptionWh).toBe(480);
      expect(sum(readings.consumptionWh)).toBeCloseTo(480);
      expect(readings.summary).toMatchObject({ alwaysOnW: 20, coverage: 1 });
    }
  });

  test('both directions of the grid and the battery are kept', async () => {
    const site = await world.newSite();
    await site.report(
      anHourAt(0).map(({ ts }, index) =>
        index % 2
          ? { ts, gridW: -4000, batteryW: 5000, soc: 40 }
          : { ts, gridW: 7000, batteryW: -6000, soc: 41 },
      ),
    );
    expect(
      await site.read('hour', at('10:00:00'), at('11:00:00')),
    ).toMatchObject({
      batteryChargeWh: [3000],
      batteryDischargeWh: [2500],
      importWh: [3500],
      exportWh: [2000],
      consumptionWh: [1000],
      batterySoc: [40],
    });
  });

  test('the running hour and day show what has been measured so far', async () => {
    const site = await world.newSite();
    const start = toIso(world.server.clock.now());
    world.server.clock.advance(6 * MINUTE);
    await site.report(
      steady(start, toIso(world.server.clock.now()), {
        gridW: 1000,
        devices: dryer(500),
      }),
    );

    const hours = await site.read('hour', '2026-06-15', '2026-06-16');
    expect([hours.importWh[12], hours.coverage[12]]).toEqual([100, 0.1]);
    expect(
      (await site.read('day', '2026-06-15', '2026-06-16')).importWh,
    ).toEqual([100]);
    const today = await world.server.get(RecordReader).deviceWhToday(site.site);
    expect([...today.values()]).toEqual([expect.closeTo(50)]);
  });
});

describe('devices', () => {
  const loadTotals = async (site: HistorySite) =>
    (await site.read('day', ...THE_DAY, { loads: true })).loads!.map(
      ({ name, removed, totalWh }) => [name, totalWh, removed],
    );

  test('one counts as everything else until it is added, and keeps its name once removed', async () => {
    const site = await world.newSite();
    const { api, siteId } = site;
    await site.report(
      steady(at('10:00'), at('11:00'), { gridW: 1000, devices: dryer(600) }),
    );
    expect(await loadTotals(site)).toEqual([['Everything else', 1000, false]]);

    await site.gateway.send({ devices: dryer(0) });
    const [{ id: deviceId }] = await world.server
      .get(RecordReader)
      .devices(siteId);
    await api.addDevice({
      siteId,
      body: { id: deviceId, name: 'Dryer', kind: 'appliance_meter' },
    });
    world.server.clock.advance(20 * DAY);
    await api.removeDevice({ siteId, deviceId });
    await world.server.runJobs('roll-up', 'purge-history');
    expect(await loadTotals(site)).toEqual([
      ['Dryer', 600, true],
      ['Everything else', 400, false],
    ]);
  });

  test('a history that was moved stays with its new device when late messages come', async () => {
    const site = await world.newSite();
    await site.report([
      ...steady(at('10:00'), at('10:20'), {
        gridW: 1000,
        devices: dryer(600, 'old'),
      }),
      ...steady(at('10:20'), at('11:00'), {
        gridW: 1000,
        devices: dryer(600, 'new'),
      }),
    ]);
    const [heir, former] = await world.server
      .get(RecordReader)
      .devices(site.siteId);
    await world.server
      .get(Database)
      .transaction(manager =>
        world.server
          .get(RecordEditor)
          .moveDeviceHistory(manager, site.siteId, former.id, heir.id),
      );
    await site.report([
      { ts: at('10:30:10'), gridW: 1000, devices: dryer(600, heir.name) },
    ]);

    for (const resolution of RESOLUTIONS) {
      const { device } = await site.read(resolution, ...THE_DAY, {
        deviceId: heir.id,
      });
      expect(device!.totalWh).toBe(600);
    }
  });
});

describe('trouble', () => {
  const rowsOf = async (table: string, siteId: string) =>
    (
      await world.server.sql(`SELECT FROM ${table} WHERE site_id = $1`, [
        siteId,
      ])
    ).length;

  test('the purge waits for roll-ups that have stalled for twelve days', async () => {
    const site = await world.newSite();
    const messages = anHourAt(4000);
    await site.report(messages.slice(0, 45));
    await site.gateway.sendAll(messages.slice(45));
    world.server.clock.advance(12 * DAY);
    await world.server.runJobs('purge-history', 'roll-up', 'purge-history');

    for (const table of ['samples', 'minute_blocks', 'recent_blocks']) {
      expect(await rowsOf(table, site.siteId)).toBe(0);
    }
    expect(
      (await site.read('quarter', at('10:00:00'), at('11:00:00'))).importWh,
    ).toEqual([1000, 1000, 1000, 1000]);
    expect((await site.read('day', ...THE_DAY)).importWh).toEqual([4000]);
  });

  test('the purge leaves the oldest minutes that can be asked for', async () => {
    const site = await world.newSite();
    await site.report(
      steady('2026-06-13T22:00Z', '2026-06-13T22:10Z', { gridW: 600 }),
    );
    world.server.clock.set('2026-06-21T23:59:00+02:00');
    await world.server.runJobs('purge-history');
    expect((await site.read('minute', ...THE_DAY)).totals.importWh).toBe(100);
  });

  test('a site whose roll-up fails halfway holds up no other, and catches up later', async () => {
    const [broken, sound] = [await world.newSite(), await world.newSite()];
    await world.server.sql(
      `ALTER TABLE days ADD CONSTRAINT broken CHECK (site_id <> '${broken.siteId}')`,
    );
    await broken.gateway.sendAll(anHourAt(1000));
    await sound.report(anHourAt(2000));
    expect((await sound.read('day', ...THE_DAY)).importWh).toEqual([2000]);
    expect((await broken.read('hour', ...THE_DAY)).totals.importWh).toBeNull();

    await world.server.sql('ALTER TABLE days DROP CONSTRAINT broken');
    await world.server.runJobs('roll-up');
    expect((await broken.read('day', ...THE_DAY)).importWh).toEqual([1000]);
  });

  test("a site whose roll-up is stuck keeps its samples, and nobody else's", async () => {
    const [stuck, sound] = [await world.newSite(), await world.newSite()];
    await world.server.sql(
      `ALTER TABLE days ADD CONSTRAINT stuck CHECK (site_id <> '${stuck.siteId}') NOT VALID`,
    );
    const roundMidnight = steady('2026-06-13T23:30Z', at('00:30'), {
      gridW: 1000,
      devices: dryer(600),
    });
    await stuck.gateway.sendAll(roundMidnight);
    await sound.report(roundMidnight);
    world.server.clock.advance(12 * DAY);
    await world.server.runJobs('purge-history', 'purge-history');
    expect(await rowsOf('samples', sound.siteId)).toBe(0);
    expect(await rowsOf('samples', stuck.siteId)).toBe(roundMidnight.length);

    await world.server.sql('ALTER TABLE days DROP CONSTRAINT stuck');
    await world.server.runJobs('roll-up', 'purge-history');
    expect(await rowsOf('samples', stuck.siteId)).toBe(0);
    for (const { read, siteId } of [stuck, sound]) {
      const [{ id }] = await world.server.get(RecordReader).devices(siteId);
      const hours = await read('hour', ...THE_DAY, { deviceId: id });
      expect(hours.totals.importWh).toBe(1000);
      expect(hours.device!.totalWh).toBe(600);
    }
  });

  test('a site that is busy with a long write is passed over', async () => {
    const [busy, free] = [await world.newSite(), await world.newSite()];
    await busy.gateway.sendAll(anHourAt(1000));
    await world.server
      .get(RecordLocks)
      .withSite(busy.siteId, () => free.report(anHourAt(2000)));
    expect((await free.read('day', ...THE_DAY)).importWh).toEqual([2000]);

    await world.server.runJobs('roll-up');
    expect((await busy.read('day', ...THE_DAY)).importWh).toEqual([1000]);
  });

  test('writers that wait behind a long write leave the connections free', async () => {
    const site = await world.newSite();
    const locks = world.server.get(RecordLocks);
    const writers = range(world.server.settings.databasePoolSize + 1).map(() =>
      locks.withSite(site.siteId, () =>
        site.api.listRecordedDays({ siteId: site.siteId }),
      ),
    );
    expect((await Promise.all(writers)).flat()).toEqual([]);
  });

  test('two processes that roll up while messages arrive lose nothing', async () => {
    const site = await world.newSite();
    const other = await world.server.startAnother();
    const messages = anHourAt(4000);
    for (const turn of range(8)) {
      await Promise.all([
        site.gateway.send(
          messages.filter((_message, index) => index % 8 === turn),
        ),
        world.server.runJobs('roll-up'),
        other.runJobs('roll-up'),
      ]);
    }
    await other.runJobs('roll-up');
    await other.stop();
    expect((await site.read('day', ...THE_DAY)).importWh).toEqual([4000]);
  });
});

describe('for any messages', () => {
  const power = fc.integer({ min: -9000, max: 9000 });
  const reports = fc.array(
    fc.record({
      afterMs: fc.oneof(
        fc.integer({ min: 1, max: 45 * SECOND }),
        fc.integer({ min: 1, max: 20 * MINUTE }),
      ),
      gridW: power,
      solarW: fc.nat(5000),
      batteryW: power,
      devices: fc.oneof(
        fc.constant([]),
        fc.nat(2000).map(watts => dryer(watts)),
      ),
    }),
    { minLength: 30, maxLength: 60 },
  );
  const stamped = <Report extends { afterMs: number }>(
    list: Report[],
    start: number,
  ) =>
    list.map(({ afterMs, ...fields }) => ({
      ...fields,
      ts: (start += afterMs),
    }));

  test('order, batching and repetition make no difference to the record', async () => {
    const deliveries = reports
      .map(list => stamped(list, Date.parse('2026-06-13T21:30Z')))
      .chain(messages =>
        fc.tuple(
          fc.constant(messages),
          fc.shuffledSubarray([...messages, ...messages], {
            minLength: 2 * messages.length,
          }),
          fc.integer({ min: 8, max: 40 }),
        ),
      );
    const recordOf = async (site: HistorySite) =>
      Promise.all(
        RESOLUTIONS.map(resolution =>
          site.api.exportReadings({
            siteId: site.siteId,
            query: {
              resolution,
              from: '2026-06-13T21:00:00Z',
              to: '2026-06-15',
            },
          }),
        ),
      );
    await fc.assert(
      fc.asyncProperty(deliveries, async ([messages, shuffled, batchSize]) => {
        const [orderly, disorderly] = [
          await world.newSite(),
          await world.newSite(),
        ];
        await orderly.report(messages);
        for (const first of range(0, shuffled.length, batchSize)) {
          await disorderly.report(shuffled.slice(first, first + batchSize));
        }
        expect(await recordOf(disorderly)).toEqual(await recordOf(orderly));
      }),
      { numRuns: 6 },
    );
  });

  test.each([
    ['Europe/Brussels', '2027-10-31', '2027-11-02', '2027-10-30T23:00Z'],
    ['America/Santiago', '2026-09-05', '2026-09-08', '2026-09-06T03:00Z'],
    ['Australia/Lord_Howe', '2026-10-03', '2026-10-06', '2026-10-03T14:30Z'],
    ['Asia/Kathmandu', '2026-06-30', '2026-07-03', '2026-06-30T17:30Z'],
  ])(
    'every resolution adds up to the same totals in %s',
    async (timezone, from, to, start) => {
      world.server.clock.set(Date.parse(start) + 24 * HOUR);
      const owner = await world.server.signUp();
      await fc.assert(
        fc.asyncProperty(reports, async list => {
          const site = await world.newSite({ timezone }, owner);
          await site.report(stamped(list, Date.parse(start)));
          const heldMs = (index: number) =>
            Math.min(30 * SECOND, list[index + 1]?.afterMs ?? Infinity);
          const solarWh = sum(
            list,
            ({ solarW }, index) => (solarW * heldMs(index)) / HOUR,
          );

          const { totals } = await site.read('minute', from, to);
          expect(totals.solarWh).toBeCloseTo(solarWh, 4);
          for (const resolution of RESOLUTIONS) {
            const readings = await site.read(resolution, from, to);
            for (const flow of FLOWS)
              expect(sum(readings[flow])).toBeCloseTo(totals[flow]!, 3);
          }
        }),
        { numRuns: 3 },
      );
    },
  );
});
