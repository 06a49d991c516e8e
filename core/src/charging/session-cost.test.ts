import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE, QUARTER_HOUR } from '../time/index.ts';
import { priceCharge } from './session-cost.ts';
import { sessionsByMonth } from './sessions.ts';

const START = Date.parse('2026-06-01T10:00Z');

/** A 4 kW car, so 1 kWh a quarter-hour, beside a house that uses 100 Wh. */
function price(quarters, charge = {}) {
  const column = read => Float64Array.from(quarters, read);
  return priceCharge(
    {
      start: START,
      end: START + quarters.length * QUARTER_HOUR,
      energyWh: quarters.reduce((sum, { car }) => sum + (car || 0), 0),
      fullPowerW: 4000,
      ...charge,
    },
    {
      start: START,
      chargerWh: column(({ car }) => car),
      consumptionWh: column(({ car }) => car + 100),
      solarWh: column(({ sun = 0 }) => sun),
      measuredSeconds: column(({ car }) => (Number.isNaN(car) ? 0 : 900)),
    },
    {
      start: START,
      length: quarters.length,
      importPrice: column(({ at }) => at),
      exportPrice: column(({ at }) => (Number.isNaN(at) ? NaN : 0.05)),
    },
  );
}

test('waiting for a cheaper quarter-hour saves the difference', () => {
  const totals = price([
    { car: 0, at: 0.4 },
    { car: 1000, at: 0.1 },
  ]);
  expect(totals.cost).toBeCloseTo(0.1);
  expect(totals.saving).toBeCloseTo(0.3);
});

test('the house gets the sun first, and the rest costs the export price', () => {
  const totals = price([{ car: 1000, sun: 700, at: 0.3 }]);
  expect(totals.solarWh).toBe(600);
  expect(totals.cost).toBeCloseTo(0.4 * 0.3 + 0.6 * 0.05);
});

test("sun from before the plug-in is not the car's", () => {
  const quarter = { car: 300, sun: 400, at: 0.3 };
  expect(price([quarter], { start: START + 10 * MINUTE }).solarWh).toBeCloseTo(
    100,
  );
});

test('charging at once saves nothing, also from within a quarter-hour', () => {
  const quarters = [
    { car: 1000 / 3, at: 0.4 },
    { car: 1000, sun: 500, at: 0.2 },
    { car: 200, at: 0.1 },
  ];
  expect(price(quarters, { start: START + 10 * MINUTE }).saving).toBeCloseTo(0);
});

test("the counter's energy stands where the record differs a little", () => {
  const totals = price([{ car: 980, at: 0.3 }], { energyWh: 1000 });
  expect(totals.cost).toBeCloseTo(0.3, 9);
});

test('energy that the record lacks is priced in its gap', () => {
  const quarters = [
    { car: 1000, at: 0.4 },
    { car: NaN, at: 0.1 },
  ];
  expect(price(quarters, { energyWh: 2000 }).cost).toBeCloseTo(0.5);
});

test('energy without a price is reported, and never counted as free', () => {
  expect(price([{ car: 1000, at: NaN }])).toMatchObject({
    cost: null,
    saving: null,
    unpricedWh: 1000,
  });
  const partly = price([
    { car: 1000, at: NaN },
    { car: 1000, at: 0.3 },
  ]);
  expect(partly).toMatchObject({ cost: 0.3, saving: null, unpricedWh: 1000 });
});

test('at one price and with no sun, timing saves nothing', () => {
  const cars = fc.array(fc.integer({ min: 1, max: 1000 }), { minLength: 1 });
  fc.assert(
    fc.property(cars, energies => {
      const totals = price(energies.map(car => ({ car, at: 0.3 })));
      expect(totals.cost).toBeCloseTo((totals.energyWh * 0.3) / 1000, 9);
      expect(totals.saving).toBeCloseTo(0, 9);
    }),
  );
});

test("a session counts in the site's month of its plug-in", () => {
  const session = (pluggedInAt, cost) => ({ pluggedInAt, cost, energyWh: 10 });
  const months = sessionsByMonth(
    [
      session('2026-02-10T18:00Z', null),
      session('2026-01-31T23:30Z', 2),
      session('2026-01-31T22:30Z', null),
    ],
    'Europe/Brussels',
  );
  expect(months).toMatchObject([
    { month: '2026-02-01', totals: { energyWh: 20, cost: 2 } },
    { month: '2026-01-01', totals: { energyWh: 10, cost: null } },
  ]);
});
