import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  band,
  dynamic,
  fixed,
  marketPricing,
  pricingOf,
  recordOf,
  timeOfUse,
  type Usage,
  ZONE,
} from './pricing.fixture.ts';
import type { Pricing } from './pricing.ts';
import { savingsOfYear, yearInterval } from './savings.ts';

const YEAR = yearInterval(2026, ZONE);

function savingsOf(pricing: Pricing, usage: Usage, more = {}) {
  return savingsOfYear({
    year: 2026,
    currency: 'EUR',
    record: recordOf(YEAR, usage),
    recordedDays: [{ from: '2026-01-01', to: '2027-01-01' }],
    pricing,
    chargingSavings: new Map(),
    ...more,
  });
}

const once =
  (quarter): Usage =>
  ({ date, time }) =>
    date === '2026-05-04' && time === '12:00' ? quarter : null;

describe('costs', () => {
  test('a negative price pays for what is imported', () => {
    const { total } = savingsOf(
      marketPricing(YEAR, () => -60),
      once({ importWh: 10_000 }),
    );
    expect(total.importCost).toBeCloseTo(-0.6);
  });

  test('a dynamic tariff has its own factor and surcharge each way', () => {
    const tariff = dynamic({
      importFactor: 1.06,
      importSurcharge: 0.14,
      exportFactor: 0.9,
      exportSurcharge: -0.01,
    });
    const { total } = savingsOf(
      marketPricing(YEAR, () => 100, tariff),
      once({ importWh: 1000, exportWh: 1000 }),
    );
    expect(total.importCost).toBeCloseTo(0.246, 9);
    expect(total.exportRevenue).toBeCloseTo(0.08, 9);
  });

  test("energy costs its own quarter-hour's price, not the hour's mean", () => {
    const pricing = marketPricing(YEAR, ({ time }) =>
      time === '12:00' ? 100 : 500,
    );
    expect(
      savingsOf(pricing, once({ importWh: 1000 })).total.importCost,
    ).toBeCloseTo(0.1);
  });

  test('a band runs over midnight, to the quarter-hour', () => {
    const { total } = savingsOf(
      pricingOf(timeOfUse(0.4, [band('23:30', '05:30', 0.1)])),
      ({ date, time }) => {
        const at = `${date} ${time}`;
        return at >= '2026-05-04 23:30' && at < '2026-05-05 05:30'
          ? { importWh: 250 }
          : null;
      },
    );
    expect(total.importCost).toBeCloseTo(0.6, 9);
  });

  test('a new tariff starts at local midnight and leaves earlier months alone', () => {
    const pricing = pricingOf(
      fixed(0.5, 0, { validFrom: '2026-03-01' }),
      fixed(0.3),
    );
    const { months } = savingsOf(pricing, () => ({ importWh: 250 }));
    expect(months[1].importCost).toBeCloseTo(28 * 24 * 0.3, 6);
    expect(months[2].importCost).toBeCloseTo((31 * 24 - 1) * 0.5, 6);
  });

  test('energy with no price is named, and is not free', () => {
    const pricing = pricingOf(fixed(0.3, 0, { validFrom: '2026-06-01' }));
    const { total } = savingsOf(
      pricing,
      once({ solarWh: 4000, importWh: 500, exportWh: 2000 }),
    );
    expect(total).toMatchObject({
      importCost: null,
      savings: null,
      unpricedWh: 2500,
      unpricedConsumptionWh: 2500,
    });
  });
});

describe('savings', () => {
  test('are the cost of importing everything, less import, plus export', () => {
    const { total, months } = savingsOf(
      pricingOf(fixed(0.3, 0.08)),
      once({ solarWh: 4000, importWh: 1000, exportWh: 2000 }),
    );
    expect(total.savings).toBeCloseTo(0.76, 9);
    expect(total.selfConsumptionPercent).toBe(50);
    expect(months[4]).toEqual({ month: '2026-05', ...total });
    expect(months[5]).toMatchObject({ consumptionWh: null, savings: null });
  });

  test('are not claimed, or lost, where solar is unknown', () => {
    const { total } = savingsOf(
      pricingOf(fixed(0.3)),
      once({ importWh: 1000, solarWh: NaN }),
    );
    expect(total).toMatchObject({ importCost: 0.3, savings: null });
  });

  test("leave out standing charges, which run through an outage, and the car's own", () => {
    const { total, months } = savingsOf(
      pricingOf(fixed(0.3, 0, { standingCharge: 0.5 })),
      once({ solarWh: 1000 }),
      {
        recordedDays: [
          { from: '2026-05-04', to: '2026-05-05' },
          { from: '2026-06-01', to: '2026-06-03' },
        ],
        chargingSavings: new Map([['2026-05', 4]]),
      },
    );
    expect(months.slice(3, 7).map(month => month.standingCharges)).toEqual([
      0, 14, 1, 0,
    ]);
    expect(total).toMatchObject({
      savings: 0.3,
      standingCharges: 15,
      chargingSavings: 4,
    });
  });

  test('are zero on a site that only imports, whatever the prices', () => {
    const cycle = fc.array(fc.integer({ min: -500, max: 3000 }), {
      minLength: 1,
    });
    fc.assert(
      fc.property(cycle, cycle, (prices, loads) => {
        const { total } = savingsOf(
          marketPricing(YEAR, ({ index }) => prices[index % prices.length]),
          ({ index }) =>
            index < 500
              ? { importWh: Math.abs(loads[index % loads.length]) }
              : null,
        );
        expect(total.savings).toBeCloseTo(0, 9);
      }),
      { numRuns: 5 },
    );
  });
});
