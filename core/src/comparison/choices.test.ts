import { describe, expect, test } from 'vitest';
import { ZONE } from '../tariffs/pricing.fixture.ts';
import { customPeriod } from '../time/index.ts';
import { baseChoices, periodsAt, stepBoth, withUsualBase } from './choices.ts';
import { comparisonOf, day, month, week, year } from './comparison.fixture.ts';
import { shortNames } from './display/answer.ts';
import { comparedPeriodsOf } from './periods.ts';

const always = () => true;
const startsOf = (period, hasData = always) =>
  Object.fromEntries(
    baseChoices(period, hasData).map(({ kind, base }) => [kind, base.from]),
  );

describe('the periods on offer', () => {
  test('for a leap day end with 28 February of the year before', () => {
    expect(startsOf(day('2024-02-29'))).toEqual({
      previous: '2024-02-28',
      last_week: '2024-02-22',
      last_year: '2023-02-28',
    });
  });

  test('keep a week on its weekdays, and name no year twice', () => {
    expect(startsOf(week('2026-05-04'))).toEqual({
      previous: '2026-04-27',
      last_year: '2025-05-05',
    });
    expect(startsOf(year(2026))).toEqual({ previous: '2025-01-01' });
  });

  test('are as long as a custom range', () => {
    const [before, lastYear] = baseChoices(
      customPeriod('2024-02-15', '2024-03-14'),
      always,
    );
    expect(before.base).toEqual(customPeriod('2024-01-17', '2024-02-14'));
    expect(lastYear.base).toEqual(customPeriod('2023-02-15', '2023-03-15'));
  });

  test('have data', () => {
    const hasData = period => period.from < '2026';
    expect(startsOf(month('2026-05'), hasData)).toEqual({
      last_year: '2025-05-01',
    });
    expect(withUsualBase(month('2026-05'), hasData).base).toEqual(
      month('2025-05'),
    );
  });
});

describe('stepping both', () => {
  test('keeps dates a year apart across a leap day', () => {
    const leapDay = stepBoth(
      { period: day('2024-02-28'), base: day('2023-02-28') },
      1,
      always,
    );
    expect(stepBoth(leapDay, 1, always)).toEqual({
      period: day('2024-03-01'),
      base: day('2023-03-01'),
    });
  });

  test('stops where one would have no data', () => {
    const periods = { period: month('2026-02'), base: month('2026-01') };
    expect(stepBoth(periods, -1, period => period.from >= '2026')).toBeNull();
  });
});

test('a position opens only when both periods have it', () => {
  const { overlay } = comparisonOf(month('2026-02'), month('2026-01'));
  expect(periodsAt(overlay, 3)).toEqual({
    period: day('2026-02-04'),
    base: day('2026-01-04'),
  });
  expect(periodsAt(overlay, 30)).toBeNull();
});

test.each([
  [month('2026-01'), month('2025-12'), 'January', 'December'],
  [month('2026-01'), month('2025-01'), 'January 2026', 'January 2025'],
  [year(2026), year(2025), '2026', '2025'],
  [week('2026-05-11'), week('2026-05-04'), '11–17 May', '4–10 May'],
  [
    customPeriod('2025-07-01', '2026-06-30'),
    customPeriod('2024-07-01', '2025-06-30'),
    '1 Jul 2025 – 30 Jun 2026',
    '1 Jul 2024 – 30 Jun 2025',
  ],
])(
  'names carry a year only where it tells them apart',
  (period, base, ...names) => {
    expect(Object.values(shortNames({ period, base }))).toEqual(names);
  },
);

describe('a request', () => {
  const read = (from, to, baseFrom, baseTo, step?) =>
    comparedPeriodsOf({ from, to, baseFrom, baseTo, step }, ZONE);

  test('may give its midnights as instants', () => {
    expect(
      read(
        '2026-01-31T23:00:00Z',
        '2026-03-01',
        '2026-01-01',
        '2026-02-01T00:00:00+01:00',
      ),
    ).toEqual({
      period: month('2026-02'),
      base: month('2026-01'),
      step: 'day',
    });
  });

  test.each([
    ['unequal_periods', '2026-02-01', '2026-02-08', '2026-01-01', '2026-01-09'],
    ['empty_range', '2026-02-08', '2026-02-01', '2026-01-08', '2026-01-01'],
    ['period_too_long', '2100-01-01', '2199-01-01', '2000-01-01', '2099-01-01'],
    [
      'whole_days_only',
      '2026-02-01T10:00:00Z',
      '2026-02-02',
      '2026-01-01',
      '2026-01-02',
    ],
    [
      'unsuitable_step',
      '2026-01-01',
      '2027-01-01',
      '2025-01-01',
      '2026-01-01',
      'quarter',
    ],
  ])('is refused as %s', (code, ...query) => {
    expect(() => read(...query)).toThrow(expect.objectContaining({ code }));
  });
});
