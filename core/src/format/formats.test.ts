import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { customPeriod, HOUR, MINUTE, periodAround } from '../time/index.ts';
import {
  countOf,
  createFormats,
  formatDuration,
  formatPeriod,
  formatWeekdays,
  listOf,
  parseDecimal,
  typedDecimal,
} from './index.ts';

const SITE = { timezone: 'Europe/Brussels', currency: 'EUR' };
const format = createFormats(SITE);

describe('figures', () => {
  test.each([
    ['auto', 850, '850 W'],
    ['auto', 999.6, '1 kW'],
    ['auto', 1254, '1.25 kW'],
    ['auto', 12_540, '12.5 kW'],
    ['auto', -412_540, '−413 kW'],
    ['W', 12_540, '12,540 W'],
    ['kW', 850, '0.85 kW'],
  ] as const)('with the unit %s, %d W is %s', (powerUnit, watts, text) => {
    expect(createFormats({ ...SITE, powerUnit }).power(watts)).toBe(text);
  });

  test('energy is in kWh, for the largest sites too', () => {
    expect([480, 277_300, 4_512_000, 250e6].map(format.energy)).toEqual([
      '0.48 kWh',
      '277 kWh',
      '4,512 kWh',
      '250,000 kWh',
    ]);
  });

  test('unknown is a dash, never zero', () => {
    expect([null, undefined, NaN, Infinity].map(format.energy)).toEqual(
      Array(4).fill('–'),
    );
  });

  test('what rounds to zero has no sign', () => {
    expect(format.money(-0.001)).toBe('€0.00');
    expect(format.signed(1, format.energy)).toBe('0 kWh');
    expect(format.signed(1200, format.energy)).toBe('+1.2 kWh');
  });

  test('prices show tenths of a cent, and may be negative', () => {
    expect(format.pricePerKwh(0.2518)).toBe('€0.252/kWh');
    expect(format.price(-0.1)).toBe('−€0.10');
  });

  test("figures follow the user's locale and the site's currency", () => {
    const german = createFormats({ ...SITE, locale: 'de-DE', currency: 'GBP' });
    expect(german.power(1254)).toBe('1,25 kW');
    expect(german.money(1234.5)).toBe('1.234,50\u00a0£');
    expect(german.currencySymbol).toBe('£');
  });

  test('a typed number may have a comma or a point, and nothing else', () => {
    expect(['5,2', ' 5.2 ', '-,5', '5.'].map(parseDecimal)).toEqual([
      5.2, 5.2, -0.5, 5,
    ]);
    expect(['', '1,234.5', '1e3', '0x10', '5 kW'].map(parseDecimal)).toEqual(
      Array(5).fill(NaN),
    );
  });

  test('a number put in a field reads back the same in any locale', () => {
    fc.assert(
      fc.property(
        fc.integer(),
        fc.constantFrom('en-GB', 'nl-BE', 'fr-FR', 'ar-EG'),
        (tenThousandths, locale) => {
          const value = tenThousandths / 10_000;
          expect(parseDecimal(typedDecimal(value, locale))).toBe(value);
        },
      ),
    );
  });
});

describe('times', () => {
  const now = Date.parse('2026-03-28T22:30:00Z');

  test("today and tomorrow are the site's, across a clock change", () => {
    expect(format.dayTime(now, now)).toBe('23:30');
    expect(format.dayTime('2026-03-28T23:15:00Z', now)).toBe('00:15 tomorrow');
    expect(format.dayTime('2026-03-29T05:00:00Z', now)).toBe('07:00 tomorrow');
    expect(format.dayTime('2026-03-30T05:00:00Z', now)).toBe(
      '07:00 on Mon 30 Mar',
    );
  });

  test('the recent past is counted, and the rest is dated', () => {
    expect(format.ago(now - 5000, now)).toBe('just now');
    expect(format.ago(now - 5 * MINUTE, now)).toBe('5 min ago');
    expect(format.ago(now - 24 * HOUR, now)).toBe('yesterday at 23:30');
    expect(format.ago('2025-12-31T10:00:00Z', now)).toBe(
      '31 Dec 2025 at 11:00',
    );
  });

  test('a period names each month and year once', () => {
    expect(formatPeriod(periodAround('week', '2026-03-29'))).toBe(
      '23–29 Mar 2026',
    );
    expect(formatPeriod(customPeriod('2026-02-28', '2026-03-06'))).toBe(
      '28 Feb – 6 Mar 2026',
    );
    expect(formatPeriod(customPeriod('2025-12-29', '2026-01-04'))).toBe(
      '29 Dec 2025 – 4 Jan 2026',
    );
  });

  test('durations never show sixty minutes', () => {
    expect(
      [40_000, 135 * MINUTE, 2 * HOUR - 1000, 72 * HOUR].map(formatDuration),
    ).toEqual(['40 s', '2 h 15 min', '2 h', '3 days']);
  });
});

test('sets of days have their everyday names, and weeks start on Monday', () => {
  expect(
    [
      [5, 4, 3, 2, 1],
      [0, 6],
      [0, 1],
    ].map(formatWeekdays),
  ).toEqual(['Weekdays', 'Weekends', 'Mon, Sun']);
});

test('lists and counts read as English', () => {
  expect(listOf(['solar'])).toBe('solar');
  expect(listOf(['solar', 'battery', 'grid'])).toBe('solar, battery and grid');
  expect([countOf(1, 'day'), countOf(0, 'day')]).toEqual(['1 day', '0 days']);
});
