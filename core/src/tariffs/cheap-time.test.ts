import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  dayInterval,
  daysInterval,
  HOUR,
  instantAt,
  toIso,
} from '../time/index.ts';
import { pricesWithCheapTime } from './cheap-time.ts';
import { currentPriceOf, pricePointsOf } from './price-replies.ts';
import {
  band,
  fixed,
  marketPricing,
  pricingOf,
  timeOfUse,
  ZONE,
} from './pricing.fixture.ts';

const MONDAY = dayInterval('2026-05-04', ZONE);
const SUNDAY = dayInterval('2026-05-10', ZONE);
const at = (day, time) => instantAt(`2026-05-${day}`, time, ZONE);

const cheapHours = (pricing, interval = MONDAY) =>
  pricesWithCheapTime(pricing, interval).isCheap.filter(Boolean).length / 4;

describe('cheap time', () => {
  test('takes only the prices that fit wholly in five hours', () => {
    const bands = [band('02:00', '05:00', 0.16), band('16:00', '19:00', 0.38)];
    expect(cheapHours(pricingOf(timeOfUse(0.27, bands)))).toBe(3);
  });

  test('always takes the lowest price, however long it lasts', () => {
    expect(
      cheapHours(pricingOf(timeOfUse(0.3, [band('22:00', '07:00', 0.2)]))),
    ).toBe(9);
  });

  test('does not exist on a flat tariff, or with none', () => {
    expect(cheapHours(pricingOf(fixed(0.3)))).toBe(0);
    expect(cheapHours(pricingOf())).toBe(0);
  });

  test('fills a day that is off-peak throughout, but not one that is dear throughout', () => {
    expect(
      cheapHours(
        pricingOf(timeOfUse(0.3, [band('00:00', '00:00', 0.2, [6, 0])])),
        SUNDAY,
      ),
    ).toBe(24);
    expect(
      cheapHours(
        pricingOf(timeOfUse(0.3, [band('01:00', '05:00', 0.2, [1])])),
        SUNDAY,
      ),
    ).toBe(0);
  });

  test('is judged on the whole day, when only its evening is asked for', () => {
    const rising = marketPricing(MONDAY, ({ index }) => index);
    expect(
      cheapHours(rising, { start: MONDAY.end - 6 * HOUR, end: MONDAY.end }),
    ).toBe(0);
  });

  test('leaves room for prices that are not published yet', () => {
    const until = end =>
      marketPricing(MONDAY, ({ time, index }) => (time < end ? index : NaN));
    expect(cheapHours(until('01:00'))).toBe(0);
    expect(cheapHours(until('23:00'))).toBe(4);
  });

  test('is cheaper than all other time, and over five hours only at the lowest price', () => {
    const day = fc.array(fc.integer({ min: -5, max: 12 }), {
      minLength: 96,
      maxLength: 96,
    });
    fc.assert(
      fc.property(day, prices => {
        const { isCheap } = pricesWithCheapTime(
          marketPricing(MONDAY, ({ index }) => prices[index]),
          MONDAY,
        );
        const cheap = prices.filter((_, index) => isCheap[index]);
        const dear = prices.filter((_, index) => !isCheap[index]);
        expect(cheap).toContain(Math.min(...prices));
        expect(Math.max(...cheap)).toBeLessThan(Math.min(...dear));
        expect(cheap.length <= 20 || new Set(cheap).size === 1).toBe(true);
      }),
    );
  });
});

describe('the current price', () => {
  const fridayNights = pricingOf(
    timeOfUse(0.3, [band('22:00', '06:00', 0.125, [5])]),
  );
  const window = {
    start: toIso(at('08', '22:00')),
    end: toIso(at('09', '06:00')),
    importPrice: 0.125,
  };

  test('comes with the next cheap window, days ahead if need be', () => {
    expect(currentPriceOf(fridayNights, at('04', '12:07'))).toMatchObject({
      importPrice: 0.3,
      cheapWindow: window,
    });
  });

  test('comes with the running window, which began the day before', () => {
    expect(currentPriceOf(fridayNights, at('09', '05:59'))).toMatchObject({
      importPrice: 0.125,
      cheapWindow: window,
    });
  });

  test('is unknown until a tariff starts', () => {
    const later = pricingOf(fixed(0.3, 0, { validFrom: '2026-06-01' }));
    expect(currentPriceOf(later, at('04', '12:00'))).toMatchObject({
      tariffKind: null,
      importPrice: null,
    });
  });
});

test("price points follow the site's hours, through a repeated one too", () => {
  const pointsIn = (timezone, from, to) =>
    pricePointsOf(
      { id: 'site', timezone, currency: 'EUR' },
      pricesWithCheapTime(
        { ...pricingOf(fixed(0.3)), timezone },
        daysInterval(from, to, timezone),
      ),
    );
  expect(pointsIn(ZONE, '2026-10-25', '2026-10-26')).toHaveLength(25);
  const [first] = pointsIn('Australia/Adelaide', '2026-07-14', '2026-07-15');
  expect(first.hourStart).toBe('2026-07-13T14:30:00.000Z');
  expect(first.quarters).toHaveLength(4);
});
