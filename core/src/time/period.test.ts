import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addDays,
  customPeriod,
  includesDay,
  periodAround,
  stepPeriod,
} from './index.ts';

const dates = fc.nat(4000).map(days => addDays('2019-01-01', days));
const units = fc.constantFrom('day', 'week', 'month', 'year');

describe('periods', () => {
  it('steps from a long month to a short one', () => {
    expect(stepPeriod(periodAround('month', '2024-03-31'), -1)).toEqual({
      unit: 'month',
      from: '2024-02-01',
      to: '2024-03-01',
    });
  });

  it('steps a custom range by its number of days', () => {
    expect(stepPeriod(customPeriod('2026-07-11', '2026-07-20'), -1)).toEqual(
      customPeriod('2026-07-01', '2026-07-10'),
    );
  });

  it('covers the calendar with no gap or overlap', () => {
    fc.assert(
      fc.property(units, dates, (unit, date) => {
        const period = periodAround(unit, date);
        expect(includesDay(period, date)).toBe(true);
        expect(stepPeriod(period, 1).from).toBe(period.to);
        expect(stepPeriod(period, -1).to).toBe(period.from);
      }),
    );
  });
});
