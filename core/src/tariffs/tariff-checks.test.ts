import { expect, test } from 'vitest';
import { tariffTermsSchema } from '../contract/index.ts';
import { band, dynamic, timeOfUse, ZONE } from './pricing.fixture.ts';
import { previewTariff, priceIfTypedInCents } from './tariff-checks.ts';

const mistakesIn = (...bands) =>
  tariffTermsSchema
    .safeParse(timeOfUse(0.3, bands))
    .error?.issues.map(issue => issue.path.join('.'));

test('bands may touch but not overlap, across the end of the week too', () => {
  const saturdayNight = band('22:00', '06:00', 0.1, [6]);
  expect(
    mistakesIn(saturdayNight, band('06:00', '09:00', 0.2, [0])),
  ).toBeUndefined();
  expect(mistakesIn(saturdayNight, band('05:45', '09:00', 0.2, [0]))).toEqual([
    'bands.1.startTime',
  ]);
});

test('a band starts and ends on a quarter-hour', () => {
  expect(mistakesIn(band('22:10', '06:00', 0.1))).toEqual([
    'bands.0.startTime',
  ]);
  expect(mistakesIn(band('22:00', 'dawn', 0.1))).toContain('bands.0.endTime');
});

test('a price that looks like cents is questioned, by the size of the currency', () => {
  expect(priceIfTypedInCents(25.18, 'EUR')).toBe(0.2518);
  expect(priceIfTypedInCents(0.95, 'EUR')).toBeNull();
  expect(priceIfTypedInCents(2.8, 'DKK')).toBeNull();
  expect(priceIfTypedInCents(280, 'DKK')).toBe(2.8);
  expect(priceIfTypedInCents(70, 'HUF')).toBeNull();
});

test("a preview gives today's all-in prices, even for a tariff that starts later", () => {
  const tariff = dynamic({
    validFrom: '2030-01-01',
    importFactor: 2,
    importSurcharge: 0.25,
  });
  const zone = {
    zone: 'BE',
    currency: 'EUR',
    start: '2026-05-03T22:00:00Z',
    pricePerMwh: [0, 250, null],
  };
  expect(previewTariff(tariff, [zone], '2026-05-04', ZONE)?.buying).toEqual({
    lowest: 0.25,
    mean: 0.5,
    highest: 0.75,
  });
  expect(previewTariff(tariff, [], '2026-05-04', ZONE)).toBeNull();
});
