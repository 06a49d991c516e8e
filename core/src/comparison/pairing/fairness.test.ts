import { describe, expect, test } from 'vitest';
import {
  comparisonOf,
  day,
  format,
  month,
  STEADY,
  week,
  year,
} from '../comparison.fixture.ts';
import { answerOf } from '../display/answer.ts';
import { basisNote, lengthNote } from '../display/basis-words.ts';
import { runningTotals } from '../display/running-total.ts';
import { ownShareOf } from '../display/shown-figures.ts';

const steadyExcept = isMissing => moment => (isMissing(moment) ? null : STEADY);

describe('months of unequal length', () => {
  test('count whole once both have ended, with the change a day beside it', () => {
    const comparison = comparisonOf(month('2026-02'), month('2026-01'), {
      usage: steadyExcept(
        ({ date, time }) => date === '2026-02-10' && time === '08:00',
      ),
    });
    const { percent, perDay } = comparison.change.consumption;
    expect(comparison.overlay.positions).toHaveLength(31);
    expect(comparison.overlay.positions[30]).toMatchObject({
      period: null,
      base: '2026-01-31',
    });
    expect(percent).toBeCloseTo(-9.7, 1);
    expect(perDay?.percent).toBeCloseTo(0, 6);
    expect(basisNote(comparison, format)).toBeNull();
    expect(lengthNote(comparison, format)).toBe(
      'January has 3 more days. Per day it is about the same.',
    );
  });

  test('count only shared days on a site that began late in the first', () => {
    const comparison = comparisonOf(month('2026-02'), month('2026-01'), {
      usage: steadyExcept(({ date }) => date < '2026-01-25'),
    });
    expect(comparison.change.consumption).toMatchObject({
      wh: 0,
      percent: 0,
      perDay: null,
    });
    expect(comparison.change.consumption.base).toBeCloseTo(40_000);
    expect(comparison.base.consumptionWh).toBeCloseTo(70_000);
    expect(basisNote(comparison, format)).toBe('From day 25 to day 28 of each');
  });

  test('leave out the extra days while the longer one is still running', () => {
    const comparison = comparisonOf(month('2026-05'), month('2026-02'), {
      now: '2026-05-31 12:00',
    });
    expect(comparison.change.consumption.wh).toBe(0);
    expect(basisNote(comparison, format)).toBe('First 28 days of each');
  });
});

describe('a running period', () => {
  const halfway = comparisonOf(month('2026-01'), month('2025-12'), {
    now: '2026-01-17 00:00',
  });

  test('is held against as much of the other, whose whole total stays known', () => {
    expect(halfway.change.consumption.percent).toBe(0);
    expect(halfway.base.consumptionWh).toBeCloseTo(310_000);
    expect(basisNote(halfway, format)).toBe('First 16 days of each');
    expect(answerOf(halfway, format).headline).toBe(
      'You used about the same as in December.',
    );
  });

  test('shows its future as to come, and where the other ended', () => {
    const { drawn } = runningTotals(halfway.overlay.series.consumption);
    expect(
      halfway.overlay.positions.slice(15, 17).map(at => at.countedShare),
    ).toEqual([1, null]);
    expect(drawn.period[15]).toBeCloseTo(160_000);
    expect(drawn.period[16]).toBeNull();
    expect(drawn.base[30]).toBeCloseTo(310_000);
  });

  test.each([
    [day('2026-06-17'), day('2026-06-16'), 'Until 14:30 on both days'],
    [month('2026-06'), month('2026-05'), 'Until 14:30 on day 17 of each'],
    [year(2026), year(2025), 'Until 14:30 on 17 Jun of each'],
  ])('says to the quarter-hour how far it got', (period, base, note) => {
    expect(
      basisNote(
        comparisonOf(period, base, { now: '2026-06-17 14:30' }),
        format,
      ),
    ).toBe(note);
  });
});

describe('an outage', () => {
  test('is not thrift, in the totals or the running total', () => {
    const comparison = comparisonOf(week('2026-05-11'), week('2026-05-04'), {
      usage: steadyExcept(({ date }) => date === '2026-05-13'),
    });
    const { drawn } = runningTotals(comparison.overlay.series.consumption);
    expect(comparison.change.consumption.percent).toBe(0);
    expect(drawn.period).toEqual(drawn.base);
    expect(basisNote(comparison, format)).toBe(
      'The 6 of 7 days measured in both',
    );
  });

  test.each([
    [810, 96],
    [809, 95],
  ])(
    'that leaves %i s of a quarter-hour leaves %i pairs',
    (measuredSeconds, pairs) => {
      const { basis } = comparisonOf(day('2026-05-05'), day('2026-05-04'), {
        usage: ({ date, index }) =>
          date === '2026-05-04' && index === 40
            ? { ...STEADY, measuredSeconds }
            : STEADY,
      });
      expect(basis?.countedPairs).toBe(pairs);
    },
  );

  test('that leaves no shared time gives no difference, and says so', () => {
    const comparison = comparisonOf(day('2026-05-05'), day('2026-05-04'), {
      usage: steadyExcept(
        ({ date, time }) => (date === '2026-05-04') === time < '12:00',
      ),
    });
    expect(comparison).toMatchObject({ basis: null, parts: [], bill: null });
    expect(comparison.change.consumption).toMatchObject({
      wh: null,
      percent: null,
    });
    expect(answerOf(comparison, format).headline).toBe(
      'These periods share no measured time.',
    );
  });
});

describe('pairs follow the local clock and calendar', () => {
  const evenings = ({ time }) => ({
    importWh: time.startsWith('18') ? 500 : 100,
  });

  test.each([
    ['2026-03-29', null, -400],
    ['2026-10-25', 800, 400],
  ])('when clocks change on %s', (date, atTwo, wh) => {
    const { overlay, change } = comparisonOf(day(date), day('2026-05-04'), {
      usage: evenings,
    });
    const { period, base } = overlay.series.consumption.measured;
    expect(overlay.positions[18].time).toBe('18:00');
    expect([period[18], base[18], period[2]]).toEqual([2000, 2000, atTwo]);
    expect(change.consumption.wh).toBe(wh);
  });

  test('when both days repeat an hour', () => {
    const { basis } = comparisonOf(day('2026-10-25'), day('2025-10-26'));
    expect(basis).toMatchObject({ countedPairs: 100, unpairedTime: 'none' });
  });

  test('after a leap day', () => {
    const { positions } = comparisonOf(year(2024), year(2023), {
      step: 'day',
    }).overlay;
    expect(positions.slice(59, 61)).toMatchObject([
      { period: '2024-02-29', base: null },
      { period: '2024-03-01', base: '2023-03-01' },
    ]);
  });
});

describe("against a meter's file that lacks solar", () => {
  const meterOnlyBefore =
    end =>
    ({ date }) =>
      date < end
        ? { importWh: 100, solarWh: NaN }
        : { importWh: 150, solarWh: 50 };

  test('the answer speaks of import', () => {
    const comparison = comparisonOf(month('2026-06'), month('2025-06'), {
      usage: meterOnlyBefore('2026'),
    });
    expect(comparison.change.consumption.wh).toBeNull();
    expect(answerOf(comparison, format).headline).toBe(
      'You imported 144 kWh (50%) more than in June 2025.',
    );
  });

  test('a few days of consumption do not hide a month of import', () => {
    const comparison = comparisonOf(month('2026-06'), month('2025-06'), {
      usage: meterOnlyBefore('2025-06-28'),
    });
    expect(comparison.basis?.flow).toBe('import');
    expect(ownShareOf(comparison, 'consumption')).toBeCloseTo(0.1);
  });
});

describe('daily totals', () => {
  // Both periods use 9.6 kWh a day, all of it after noon.
  const usage = ({ date, time }) =>
    date < '2026'
      ? { importWh: 100, stepSeconds: 86_400 }
      : { importWh: time < '12:00' ? 0 : 200 };
  const now = '2026-01-03 12:00';

  test('are not held against a morning', () => {
    const today = comparisonOf(day('2026-01-03'), day('2025-01-03'), {
      usage,
      now,
    });
    expect(today.basis).toBeNull();
  });

  test('count for the whole days of a running month', () => {
    const comparison = comparisonOf(month('2026-01'), month('2025-01'), {
      usage,
      now,
    });
    expect(comparison.change.consumption.percent).toBe(0);
    expect(basisNote(comparison, format)).toBe('First 2 days of each');
  });
});
