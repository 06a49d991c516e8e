import { describe, expect, test } from 'vitest';
import {
  band,
  fixed,
  pricingOf,
  timeOfUse,
} from '../../tariffs/pricing.fixture.ts';
import {
  comparisonOf,
  day,
  format,
  month,
  STEADY,
  week,
} from '../comparison.fixture.ts';
import { answerOf } from '../display/answer.ts';
import { billSentence } from '../display/bill-steps.ts';
import { timingSentence } from '../display/timing-words.ts';

const [JANUARY, DECEMBER] = [month('2026-01'), month('2025-12')];
const [TUESDAY, MONDAY] = [day('2026-05-05'), day('2026-05-04')];
const overMonth = kwh => (kwh * 1000) / (31 * 96);
const rounded = parts =>
  parts.map(part => [part.name, Math.round(part.wh / 1000) + 0]);

describe('where it went', () => {
  test('ranks the loads by their share of the change, and names the two largest', () => {
    const using = (pump, car, rest) => ({
      importWh: overMonth(pump + car + rest),
      chargerWh: overMonth(car),
      devices: { 'Heat pump': overMonth(pump) },
    });
    const comparison = comparisonOf(JANUARY, DECEMBER, {
      usage: ({ date }) =>
        date < '2026' ? using(100, 50, 150) : using(160, 20, 155),
    });
    expect(rounded(comparison.parts)).toEqual([
      ['Heat pump', 60],
      ['Car', -30],
      ['Everything else', 5],
    ]);
    expect(answerOf(comparison, format)).toEqual({
      headline: 'You used 35 kWh (12%) more than in December.',
      detail: 'The heat pump added 60 kWh; the car took 30 kWh less.',
    });
  });

  test('never blames a meter that came, went or stopped', () => {
    const comparison = comparisonOf(JANUARY, DECEMBER, {
      usage: ({ date }) => ({
        ...STEADY,
        devices: {
          ...(date < '2026' ? { Dryer: 20 } : { Sauna: 30 }),
          ...(date < '2026-01-28' && { Fridge: 10 }),
        },
      }),
    });
    expect(
      Object.fromEntries(
        comparison.setAside.map(load => [load.name, load.reason]),
      ),
    ).toEqual({
      Dryer: 'removed',
      Sauna: 'new',
      Fridge: 'partly_metered',
    });
    expect(rounded(comparison.parts)).toEqual([['Everything else', 0]]);
    expect(answerOf(comparison, format).detail).toBeNull();
  });

  test("a short gap in a device's meter is no saving either", () => {
    const { parts, setAside } = comparisonOf(JANUARY, DECEMBER, {
      usage: ({ date }) => ({
        ...STEADY,
        devices: date < '2026-01-29' ? { Boiler: 50 } : {},
      }),
    });
    expect(setAside).toEqual([]);
    expect(parts.map(part => part.wh)).toEqual([0, 0]);
  });

  test('a base of nothing gets no percentage', () => {
    const comparison = comparisonOf(TUESDAY, MONDAY, {
      usage: ({ date, index }) => ({
        importWh: date === TUESDAY.from && index === 9 ? 5000 : 0,
      }),
    });
    expect(comparison.change.consumption).toMatchObject({
      wh: 5000,
      percent: null,
    });
    expect(answerOf(comparison, format).headline).toBe(
      'You used 5 kWh more than on Mon 4 May.',
    );
  });

  test('the same use can come from elsewhere', () => {
    const { sources, change } = comparisonOf(TUESDAY, MONDAY, {
      usage: ({ date, time }) => {
        if (date === MONDAY.from) {
          return time < '12:00'
            ? { solarWh: 200, exportWh: 100 }
            : { importWh: 100 };
        }
        return time < '18:00'
          ? { solarWh: 200, exportWh: 50, batteryChargeWh: 50 }
          : { batteryDischargeWh: 100 };
      },
    });
    expect([sources.solar.wh, sources.battery.wh, sources.grid.wh]).toEqual([
      2400, 2400, -4800,
    ]);
    expect(change.selfConsumption).toEqual({
      period: 75,
      base: 50,
      points: 25,
    });
  });
});

describe('when', () => {
  const weeks = [week('2026-05-11'), week('2026-05-04')];
  const usage = ({ date, time }) => {
    const isParty = date === '2026-05-15' && time >= '19:00' && time < '22:00';
    return { importWh: (date < '2026-05-11' ? 50 : 60) + (isParty ? 700 : 0) };
  };

  test('finds the hours, the day, the peak and the always-on load that changed', () => {
    const comparison = comparisonOf(...weeks, { usage });
    const { averageDayW, alwaysOnW, peak, days } = comparison.timing;
    expect([averageDayW.period[20], averageDayW.base[20]]).toEqual([640, 200]);
    expect(alwaysOnW).toEqual({ period: 240, base: 200 });
    expect(peak.period).toEqual({
      ts: '2026-05-15T17:00:00.000Z',
      powerW: 3040,
    });
    expect(days[0]).toMatchObject({
      dates: { period: '2026-05-15', base: '2026-05-08' },
      wh: 9360,
    });
    expect(timingSentence(comparison, format)).toBe(
      'The biggest change is between 19:00 and 22:00: 1.32 kWh more a day.',
    );
  });

  test('a peak whose partner was not measured does not count', () => {
    const { timing } = comparisonOf(...weeks, {
      usage: at => (at.date === '2026-05-08' ? null : usage(at)),
    });
    expect(timing.peak.period?.powerW).toBe(240);
  });

  test("singles out no day of a month's total", () => {
    const { timing } = comparisonOf(...weeks, {
      usage: at => ({ ...usage(at), stepSeconds: 31 * 86_400 }),
    });
    expect(timing.days).toEqual([]);
  });

  test('claims no hours, peak or timing from daily totals', () => {
    const comparison = comparisonOf(...weeks, {
      usage: at => ({
        ...usage(at),
        stepSeconds: at.date < '2026-05-11' ? 86_400 : 900,
      }),
      pricing: pricingOf(timeOfUse(0.4, [band('00:00', '12:00', 0.2)])),
    });
    const { timing, bill, change } = comparison;
    expect(timingSentence(comparison, format)).toBeNull();
    expect(timing.peak).toEqual({ period: null, base: null });
    expect(timing.days[0].wh).toBe(9360);
    expect(bill.steps.timing).toBeNull();
    expect(bill.steps.amount + bill.steps.prices).toBeCloseTo(
      change.cost.amount,
      9,
    );
  });
});

describe('why the bill moved', () => {
  test('splits into amount, prices and timing', () => {
    const comparison = comparisonOf(TUESDAY, MONDAY, {
      usage: ({ date, time }) => {
        const halves = date === MONDAY.from ? [5000, 5000] : [10_000, 2000];
        return { importWh: halves[time < '12:00' ? 0 : 1] / 48 };
      },
      pricing: pricingOf(
        timeOfUse(0.4, [band('00:00', '12:00', 0.2)]),
        timeOfUse(0.45, [band('00:00', '12:00', 0.25)], {
          validFrom: TUESDAY.from,
        }),
      ),
    });
    expect(comparison.change.cost.amount).toBeCloseTo(0.4, 9);
    expect(comparison.bill?.steps).toEqual({
      amount: expect.closeTo(0.6, 9),
      prices: expect.closeTo(0.6, 9),
      timing: expect.closeTo(-0.8, 9),
      exportRevenue: 0,
      standingCharges: 0,
    });
  });

  test('a larger credit is better, and gets no percentage', () => {
    const comparison = comparisonOf(TUESDAY, MONDAY, {
      usage: ({ date }) => {
        const wh = (date === MONDAY.from ? 100_000 : 150_000) / 96;
        return { solarWh: wh, exportWh: wh };
      },
      pricing: pricingOf(fixed(0.3, 0.1)),
    });
    expect(comparison.change.cost).toMatchObject({
      period: expect.closeTo(-15),
      amount: expect.closeTo(-5),
      percent: null,
    });
    expect(billSentence(comparison, format)).toBe(
      'The bill was €5.00 lower because your export earned more.',
    );
  });

  test('standing charges follow the days that count', () => {
    const pricing = pricingOf(fixed(0, 0, { standingCharge: 0.5 }));
    const stepAt = now =>
      comparisonOf(month('2026-03'), month('2026-02'), { pricing, now }).bill
        ?.steps.standingCharges;
    expect(stepAt('2026-03-10 12:00')).toBeCloseTo(0, 9);
    expect(stepAt('2026-04-01 00:00')).toBeCloseTo(1.5, 9);
  });

  test('days with no price are not free, and keep the bill out of the answer', () => {
    const comparison = comparisonOf(JANUARY, DECEMBER, {
      pricing: pricingOf(fixed(0.3, 0, { validFrom: '2025-12-22' })),
    });
    expect(comparison.change.cost).toMatchObject({
      amount: 0,
      base: expect.closeTo(30),
    });
    expect(billSentence(comparison, format)).toBeNull();
  });
});
