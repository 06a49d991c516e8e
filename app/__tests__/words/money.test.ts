import {
  answerOf,
  leadFigureOf,
  summariseMonth,
} from '../../src/presentation/screens/savings/savings-words';
import {
  termsFrom,
  valuesForAdding,
} from '../../src/presentation/screens/tariffs/form/tariff-form-values';
import {
  describeCheapTime,
  describeExportPrice,
} from '../../src/presentation/screens/tariffs/price-words';
import {
  termsInWords,
  validityOf,
} from '../../src/presentation/screens/tariffs/tariff-words';
import { format, inHours, NOON } from '../support/formats';

describe('the price card', () => {
  test.each([
    [0.05, 'Export pays €0.05/kWh'],
    [0, 'Export pays nothing'],
    [-0.12, 'Export costs €0.12/kWh'],
  ])('reads an export price of %d as "%s"', (price, words) => {
    expect(describeExportPrice(price, format)).toBe(words);
  });

  test.each([
    [-1, 2, { label: 'Cheap now', value: 'Until 14:00' }],
    [13, 16, { value: '01:00–04:00', detail: 'Tomorrow, about €0.10/kWh' }],
    [-3, -1, { value: 'Not known yet' }],
  ])('tells of a cheap window from %d to %d hours on', (from, to, words) => {
    const cheapWindow = {
      start: inHours(from),
      end: inHours(to),
      importPrice: 0.1,
    };
    expect(describeCheapTime({ cheapWindow }, NOON, format)).toMatchObject(
      words,
    );
  });
});

describe('a tariff', () => {
  test("lists every price as typed, a band's export price too", () => {
    const night = {
      days: [1, 2, 3, 4, 5],
      startTime: '22:00',
      endTime: '07:00',
      importPrice: 0.2,
    };
    const weekend = {
      days: [0, 6],
      startTime: '00:00',
      endTime: '00:00',
      importPrice: 0.1,
      exportPrice: 0,
    };
    const tariff = {
      kind: 'time_of_use',
      importPrice: 0.31255,
      exportPrice: 0.05,
      bands: [night, weekend],
    };
    expect(
      termsInWords(tariff, format).map(term => `${term.label}: ${term.value}`),
    ).toEqual([
      'Import: €0.31255/kWh',
      'Import 22:00–07:00: €0.20/kWh',
      'Import all day: €0.10/kWh',
      'Export: €0.05/kWh',
      'Export all day: €0.00/kWh',
    ]);
  });

  test('ends the day before the next begins', () => {
    expect(validityOf({ validFrom: null }, { validFrom: '2026-03-01' })).toBe(
      'Until 28 Feb 2026',
    );
  });

  test('covers all history if it is the first, and otherwise starts today', () => {
    const after = latest => termsFrom(valuesForAdding(latest, '2026-06-15'));
    expect(after(undefined)).toMatchObject({ validFrom: null });
    expect(after({ validFrom: null, importPrice: 0.3 })).toMatchObject({
      validFrom: '2026-06-15',
      importPrice: 0.3,
    });
  });
});

describe('savings', () => {
  test.each([
    [true, 50, 'You saved €50.00 in 2025', '€50.00 saved'],
    [true, -2, 'You paid €2.00 extra in 2025', '€2.00 extra'],
    [true, -0.001, 'You saved €0.00 in 2025', '€0.00 saved'],
    [true, null, 'Savings in 2025 are not known', undefined],
    [false, 0, 'Your power cost €300.00 in 2025', '€300.00'],
    [false, 50, 'You saved €50.00 in 2025', '€50.00 saved'],
  ])('with solar %s, %d reads "%s"', (hasSolar, savings, answer, month) => {
    const figures = { savings, importCost: 300 };
    const lead = leadFigureOf({ hasSolar, hasBattery: false }, figures, format);
    expect(answerOf(figures, lead, 'in 2025', format).title).toBe(answer);
    expect(summariseMonth(figures, lead, format)?.text).toBe(month);
  });
});
