import { describe, expect, test } from 'vitest';
import {
  ENERGY_FILES,
  FLUVIUS_HEADER,
  HOMEWIZARD_HEADER,
  lines,
  readEnergy,
  rowsOf,
  totalsOf,
} from './files.fixture.ts';

test.each([
  [
    'Plain CSV',
    {
      period: '2025-01-20T10:00 120',
      importWh: 2000.5,
      solarWh: 500,
      'Heat pump': 500,
    },
  ],
  [
    'Noonwatt',
    {
      period: '2025-01-20T10:00 30',
      importWh: 1201.375,
      exportWh: 7,
      Boiler: 42,
    },
  ],
  ['Fluvius', { period: '2025-01-20T05:45 30', importWh: 1355, exportWh: 20 }],
  [
    'HomeWizard',
    { period: '2025-01-20T05:45 30', importWh: 225, exportWh: 10 },
  ],
  [
    'Enphase',
    {
      period: '2025-07-20T10:00 30',
      solarWh: 1400,
      consumptionWh: 97,
      exportWh: 1303,
      importWh: 0,
    },
  ],
  ['Enedis', { period: '2025-01-19T23:00 60', importWh: 700 }],
  [
    'Tesla',
    {
      period: `2025-10-24T22:00 ${49 * 60}`,
      consumptionWh: 30_500,
      batteryDischargeWh: 5500,
      solarWh: 12_000,
      importWh: 19_500,
      exportWh: 1000,
    },
  ],
  [
    'SolarEdge',
    {
      period: `2025-03-28T23:00 ${47 * 60}`,
      solarWh: 20_000,
      importWh: 10_000,
      exportWh: 10_000,
    },
  ],
  ['Octopus Energy', { period: '2025-07-19T23:00 60', importWh: 1205 }],
])('a file from %s is recognised and read', async (layout, totals) => {
  expect((await readEnergy(ENERGY_FILES[layout])).layout).toBe(layout);
  expect(await totalsOf(ENERGY_FILES[layout])).toEqual(totals);
});

test("a producer's Enedis curve is export", async () => {
  const file = ENERGY_FILES.Enedis.replace('Consommation', 'Production');
  expect(await totalsOf(file)).toEqual({
    period: '2025-01-19T23:00 60',
    exportWh: 700,
  });
});

test('an unknown file is told the known layouts and the plain one', async () => {
  await expect(
    readEnergy(lines('when,amount', '2025-01-20,4')),
  ).rejects.toThrow(
    /Fluvius, HomeWizard.*Octopus Energy[^]*start_utc,import_wh/,
  );
});

test('two devices of one name stay apart', async () => {
  const { readings } = await readEnergy(
    lines(
      'start,ev_wh,socket_wh:Büro,heat_pump_wh:Büro',
      '2025-01-20 10:00,1,2,3',
    ),
  );
  expect([...readings.chargerWh]).toEqual([1]);
  expect(
    readings.devices.map(({ kind, name, wh }) => [kind, name, ...wh]),
  ).toEqual([
    ['socket', 'Büro', 2],
    ['heat_pump', 'Büro', 3],
  ]);
});

describe('the hour that autumn repeats', () => {
  const local = (...rows) =>
    lines('start,import_wh', ...rows.map(row => `2025-10-26 ${row}`));
  const IN_ORDER = {
    '2025-10-26T00:00 30': 1,
    '2025-10-26T00:30 30': 2,
    '2025-10-26T01:00 30': 3,
    '2025-10-26T01:30 30': 4,
  };

  test.each([
    ['one after the other', ['02:00,1', '02:30,2', '02:00,3', '02:30,4']],
    ['interleaved', ['02:00,1', '02:00,3', '02:30,2', '02:30,4']],
    ['newest first', ['02:30,4', '02:00,3', '02:30,2', '02:00,1']],
  ])('is placed when its rows come %s', async (_, rows) => {
    expect(await rowsOf(local(...rows))).toEqual(IN_ORDER);
  });

  test('is placed when one of its rows is missing', async () => {
    const { '2025-10-26T00:30 30': missing, ...rest } = IN_ORDER;
    expect(await rowsOf(local('02:00,1', '02:00,3', '02:30,4'))).toEqual(rest);
  });

  test('is placed for each register by itself', async () => {
    const row = (end, register, kwh) =>
      `26-10-2025;02:45:00;26-10-2025;${end};;${register} Nacht;${kwh};kWh`;
    const file = lines(
      FLUVIUS_HEADER,
      row('02:00:00', 'Afname', 1),
      row('02:00:00', 'Injectie', 2),
      row('03:00:00', 'Afname', 3),
      row('03:00:00', 'Injectie', 4),
    );
    expect(await rowsOf(file, 'exportWh')).toEqual({
      '2025-10-26T00:45 15': 2000,
      '2025-10-26T01:45 15': 4000,
    });
  });
});

describe("a row's length", () => {
  const plain = (...rows) =>
    lines('start_utc,import_wh', ...rows.map(row => `2025-01-20T${row}`));

  test('does not grow into a gap', async () => {
    expect(await rowsOf(plain('10:00Z,1', '10:30Z,2', '10:45Z,3'))).toEqual({
      '2025-01-20T10:00 15': 1,
      '2025-01-20T10:30 15': 2,
      '2025-01-20T10:45 15': 3,
    });
  });

  test('follows a meter that changes its step', async () => {
    const ends = [
      '00:30',
      '01:00',
      '02:00',
      '03:00',
      '04:00',
      '05:00',
      '09:00',
      '09:30',
    ];
    const file = lines(
      'Horodate;Valeur',
      ...ends.map(end => `2025-01-20T${end}:00Z;1000`),
    );
    expect(Object.values(await rowsOf(file))).toEqual([
      500, 500, 1000, 1000, 1000, 1000, 1000, 500,
    ]);
  });

  test('of a few minutes adds up to quarter-hours, with what was measured', async () => {
    const file = plain(
      '10:00Z,1',
      '10:05Z,2',
      '10:10Z,4',
      '10:15Z,8',
      '10:20Z,',
    );
    expect(await rowsOf(file)).toEqual({
      '2025-01-20T10:00 15': 7,
      '2025-01-20T10:15 15': 8,
    });
    expect([...(await readEnergy(file)).readings.measuredSeconds]).toEqual([
      900, 300,
    ]);
  });

  test('ends at the present, and empty rows after it are left out', async () => {
    const now = Date.parse('2025-01-20T11:20Z');
    expect(
      await rowsOf(plain('10:00Z,4', '11:00Z,2', '12:00Z,0'), 'importWh', {
        now,
      }),
    ).toEqual({
      '2025-01-20T10:00 60': 4,
      '2025-01-20T11:00 30': 2,
    });
    await expect(
      readEnergy(plain('11:00Z,2', '12:00Z,5'), { now }),
    ).rejects.toThrow(/Line 3: .*future/);
  });
});

describe('a running counter', () => {
  const read = async (...kwh) => {
    const rows = kwh.map(
      (value, hour) => `2025-01-20 0${hour}:00,${value},0,0,0,0`,
    );
    return (await readEnergy(lines(HOMEWIZARD_HEADER, ...rows))).readings;
  };

  test('that drops to zero for one reading loses and invents nothing', async () => {
    const { flows, stepSeconds } = await read('3.737', '0', '3.746');
    expect([...flows.importWh]).toEqual([4.5, 4.5]);
    expect([...stepSeconds]).toEqual([7200, 7200]);
  });

  test.each([
    ['dips', [10, 11, 4, 13], [1000, 1000, 1000]],
    ['spikes', [10, 11, 90, 13], [1000, 1000, 1000]],
    ['misses a reading', [10, '', 12], [1000, 1000]],
    ['starts again on a new meter', [500, 501, 0.5, 1.5], [1000, NaN, 1000]],
    ['is zero before its first real reading', [0, 8000, 8001], [NaN, 1000]],
    ['really starts at zero', [0, 0, 0.5], [0, 500]],
  ])('that %s gives only what was used', async (_, kwh, wh) => {
    expect([...(await read(...kwh)).flows.importWh]).toEqual(wh);
  });

  test('that was not read for days keeps its total', async () => {
    const file = lines(
      HOMEWIZARD_HEADER,
      '2025-01-20 01:00,10,0,0,0,0',
      '2025-01-23 01:00,40,0,0,0,0',
    );
    expect(Object.values(await rowsOf(file))).toEqual([10_000, 10_000, 10_000]);
  });
});

test("Enphase's row of zeros is an outage, unless nothing meters consumption", async () => {
  const report = consumedWh =>
    lines(
      'Date/Time,Energy Produced (Wh),Energy Consumed (Wh)',
      `2025-07-20 22:00:00 +0200,3,${consumedWh}`,
      '2025-07-20 22:15:00 +0200,0,0',
    );
  expect(Object.values(await rowsOf(report(40), 'solarWh'))).toEqual([3, NaN]);
  expect(Object.values(await rowsOf(report(0), 'solarWh'))).toEqual([3, 0]);
});
