import { maxIndex, sum } from 'd3-array';
import { describe, expect, it } from 'vitest';
import {
  daily,
  local,
  Simulation,
  type SimulationOptions,
  ZONE,
} from '../control/fixtures/simulation.fixture.ts';
import { localDateAt, localTimeAt, weekdayOf } from '../time/index.ts';
import {
  forecast,
  forecastHours,
  quarterIndex,
  quarterStart,
} from './index.ts';

const ROOF = {
  lat: 50.85,
  lon: 4.35,
  pvKwp: 5,
  tilt: 35,
  azimuth: 180,
  timezone: ZONE,
};

const inputOf = (options: SimulationOptions) =>
  new Simulation(options).forecastInput();

function firstDay(now: string, roof = {}) {
  const input = inputOf({ now });
  const { solarWh, consumptionWh } = input.record;
  [solarWh, consumptionWh].forEach(column => column.fill(NaN));
  return forecast({ ...input, site: { ...ROOF, ...roof }, report: null });
}

const yieldKwh = ({ solarW }: ReturnType<typeof forecast>) =>
  sum(solarW.slice(0, 96)) / 4000;

describe("on a site's first day", () => {
  it.each([
    ['2026-06-21 00:00', 16, 26],
    ['2026-12-21 00:00', 3, 8],
  ])('5 kWp in Brussels yield what is usual on %s', (now, least, most) => {
    expect(yieldKwh(firstDay(now))).toBeGreaterThan(least);
    expect(yieldKwh(firstDay(now))).toBeLessThan(most);
  });

  it.each([
    [90, /^11:/],
    [180, /^13:/],
    [270, /^1[56]:/],
  ])('panels that face %i° peak when the sun does', (azimuth, time) => {
    const made = firstDay('2026-06-21 00:00', { azimuth });
    expect(
      localTimeAt(quarterStart(made, maxIndex(made.solarW)), ZONE),
    ).toMatch(time);
  });

  it.each([[{ pvKwp: 0 }], [{ lat: 78 }]])(
    '%o gives no winter sun, and still a load',
    roof => {
      const made = firstDay('2026-12-21 00:00', roof);
      expect(yieldKwh(made)).toBe(0);
      expect(new Set(made.houseW)).toEqual(new Set([400]));
    },
  );
});

describe('with a record', () => {
  it('goes by what the panels really gave', () => {
    const input = inputOf({
      now: '2026-06-21 00:00',
      solarW: daily(0, { '10:00-15:00': 1000 }),
    });
    expect(yieldKwh(forecast({ ...input, site: ROOF }))).toBeCloseTo(5, 1);
  });

  it('lowers the next hours for a dull sky, and tomorrow hardly at all', () => {
    const input = inputOf({
      now: '2026-06-21 11:00',
      solarW: daily(0, { '08:00-18:00': 4000 }),
    });
    const { solarW } = forecast({
      ...input,
      report: { ...input.report, solarW: 400, gridW: -400 },
    });
    expect(solarW[0]).toBe(400);
    expect(solarW[4]).toBeLessThan(2200);
    expect(solarW[96]).toBeGreaterThan(3600);
  });

  it('leaves the car out of the load', () => {
    const input = inputOf({ houseW: daily(300) });
    input.record.consumptionWh.fill(1075);
    input.record.chargerWh.fill(1000);
    expect(new Set(forecast(input).houseW)).toEqual(new Set([300]));
  });

  it('counts the sun that a surplus rule took as surplus, but not what it bought', () => {
    const boilerW = daily(0, { '03:00-04:00': 2000, '12:00-13:00': 2000 });
    const input = inputOf({
      now: '2026-01-14 00:00',
      houseW: boilerW,
      solarW: daily(0, { '10:00-15:00': 3000 }),
    });
    input.record.deviceWh.set('boiler', input.record.consumptionWh);
    const { houseW } = forecast({
      ...input,
      surplusLoads: [{ id: 'boiler', key: '1' }],
    });
    expect([houseW[3 * 4], houseW[12 * 4]]).toEqual([2000, 0]);
  });

  it('knows a weekend from a working day, and keeps to the clock when it changes', () => {
    const opening = daily(1000, { '08:00-17:00': 20_000 });
    const houseW = (at: number) =>
      weekdayOf(localDateAt(at, ZONE)) % 6 ? opening(at) : 1000;
    const made = forecast(inputOf({ now: '2026-03-28 22:00', houseW }));
    const loadAt = (time: string) =>
      made.houseW[quarterIndex(made, local(time))];
    expect(
      ['2026-03-29 12:00', '2026-03-30 07:45', '2026-03-30 08:00'].map(loadAt),
    ).toEqual([1000, 1000, 20_000]);
  });
});

it('estimates unpublished prices from recent days, and never calls them cheap', () => {
  const price = daily(0.3, { '02:00-04:00': 0.1 });
  const made = forecast(
    inputOf({
      now: '2026-01-14 00:00',
      importPrice: at => (at < local('2026-01-15 00:00') ? price(at) : NaN),
    }),
  );
  const at = (index: number) => [
    made.importPrice[index],
    made.isEstimate[index],
    made.isCheap[index],
  ];
  expect(at(8)).toEqual([0.1, false, true]);
  expect(at(96 + 8)).toEqual([0.1, true, false]);
});

it('gives every hour of today and tomorrow, also when one of them has 25', () => {
  const hours = forecastHours(
    inputOf({ now: '2026-10-24 00:00', houseW: daily(500) }),
  );
  expect(hours).toHaveLength(49);
  expect(hours.at(-1)).toMatchObject({
    hourStart: '2026-10-25T22:00:00.000Z',
    consumptionWh: 500,
    importPrice: 0.3,
  });
});
