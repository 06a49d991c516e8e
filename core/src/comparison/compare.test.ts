import { sum } from 'd3-array';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { type Comparison, MEASURES, routes } from '../contract/index.ts';
import { parseDecimal } from '../format/index.ts';
import {
  band,
  pricingOf,
  timeOfUse,
  type Usage,
} from '../tariffs/pricing.fixture.ts';
import { addDays, customPeriod } from '../time/index.ts';
import { comparisonOf, format, month, week } from './comparison.fixture.ts';
import { billWalkOf } from './display/bill-steps.ts';
import { shownParts } from './display/shown-figures.ts';
import { differenceOf, forBoth } from './sides.ts';

const RUNS = { numRuns: 40 };

const wh = fc.integer({ min: 0, max: 30_000 }).map(tenths => tenths / 10);
const quarter = fc.record({
  importWh: wh,
  solarWh: wh,
  exportWh: wh,
  batteryChargeWh: wh,
  batteryDischargeWh: wh,
  chargerWh: wh,
  devices: fc.record({
    Boiler: wh,
    Dryer: fc.option(wh, { nil: NaN, freq: 20 }),
  }),
});

/** A pattern that repeats from each period's start, with short outages in it. */
const usages = fc
  .tuple(
    fc.array(quarter, { minLength: 3, maxLength: 23 }),
    fc.integer({ min: 5, max: 400 }),
  )
  .map(
    ([pattern, outageEvery]): Usage =>
      ({ index }) =>
        index % outageEvery === 4 ? null : pattern[index % pattern.length],
  );

const cents = fc.integer({ min: -10, max: 60 }).map(count => count / 100);
const tariffs = fc
  .tuple(cents, cents, cents, fc.nat(3))
  .map(([day, night, exportPrice, standingCharge]) =>
    timeOfUse(day, [band('22:00', '06:30', night)], {
      exportPrice,
      standingCharge,
    }),
  );

/** One period of 2025 and one of 2024, round leap days and clock changes. */
const dateIn = (year: number) =>
  fc
    .tuple(fc.constantFrom('02-25', '03-27', '10-23'), fc.nat(5))
    .map(([date, later]) => addDays(`${year}-${date}`, later));
const periodPairs = fc
  .tuple(dateIn(2025), dateIn(2024), fc.nat(6))
  .map(([one, other, extraDays]) =>
    [one, other].map(date =>
      extraDays === 6
        ? month(date.slice(0, 7))
        : customPeriod(date, addDays(date, extraDays)),
    ),
  );

/** Usage and prices that differ between the two years. */
const histories = fc
  .tuple(usages, usages, tariffs, tariffs)
  .map(([earlier, later, old, recent]) => ({
    usage: moment => (moment.date < '2025' ? earlier : later)(moment),
    pricing: pricingOf(old, { ...recent, validFrom: '2025-01-01' }),
  }));

function totalDifferences({ change, sources, timing }: Comparison) {
  return [
    ...MEASURES.map(measure => change[measure]),
    change.selfConsumption,
    ...Object.values(sources),
    timing.alwaysOnW,
    forBoth(side => timing.peak[side]?.powerW ?? null),
  ].map(both => differenceOf(both) ?? 0);
}

function expectNoDifference(comparison: Comparison) {
  const { parts, bill, timing, overlay } = comparison;
  const differences = [
    ...totalDifferences(comparison),
    ...parts.map(part => part.wh),
    ...Object.values(bill?.steps ?? {}),
  ];
  expect(comparison.basis).not.toBeNull();
  expect(differences.filter(Boolean)).toEqual([]);
  expect(timing.days).toEqual([]);
  expect(timing.averageDayW.period).toEqual(timing.averageDayW.base);
  for (const { counted } of Object.values(overlay.series)) {
    expect(counted.period).toEqual(counted.base);
  }
}

test('a period against itself differs in nothing', () => {
  fc.assert(
    fc.property(periodPairs, histories, ([period], history) => {
      expectNoDifference(comparisonOf(period, period, history));
    }),
    RUNS,
  );
});

test('a gap cut into one of two identical periods changes no difference', () => {
  const gaps = fc.record({
    from: fc.nat(600),
    length: fc.nat(500),
    isInBase: fc.boolean(),
  });
  fc.assert(
    fc.property(usages, tariffs, gaps, (whole, tariff, gap) => {
      const usage: Usage = moment => {
        const isCut =
          moment.date < '2026-05-11' === gap.isInBase &&
          moment.index >= gap.from &&
          moment.index <= gap.from + gap.length;
        return isCut ? null : whole(moment);
      };
      expectNoDifference(
        comparisonOf(week('2026-05-11'), week('2026-05-04'), {
          usage,
          pricing: pricingOf(tariff),
        }),
      );
    }),
    RUNS,
  );
});

test("swapping the periods flips each total's difference", () => {
  fc.assert(
    fc.property(periodPairs, histories, ([one, other], history) => {
      const forth = totalDifferences(comparisonOf(one, other, history));
      const back = totalDifferences(comparisonOf(other, one, history));
      expect(back).toEqual(
        forth.map(difference => expect.closeTo(-difference, 6)),
      );
    }),
    RUNS,
  );
});

test('parts, positions and the steps of the bill add up to their totals', () => {
  fc.assert(
    fc.property(periodPairs, histories, ([period, base], history) => {
      const comparison = comparisonOf(period, base, history);
      const { parts, bill, change, overlay } =
        routes.getComparison.reply.parse(comparison);
      const { counted } = overlay.series.consumption;
      expect(sum(parts, part => part.wh)).toBeCloseTo(change.consumption.wh, 4);
      expect(sum(counted.period) - sum(counted.base)).toBeCloseTo(
        change.consumption.wh,
        4,
      );
      expect(sum(Object.values(bill.steps))).toBeCloseTo(change.cost.amount, 6);
    }),
    RUNS,
  );
});

test('they still add up as they are written on screen', () => {
  const read = text => parseDecimal(text.replace(/[^\d.−]/g, ''));
  const money = amount => read(format.money(amount));
  const energy = amount => read(format.energy(amount));
  fc.assert(
    fc.property(periodPairs, histories, ([period, base], history) => {
      const comparison = comparisonOf(period, base, history);
      const walk = billWalkOf(comparison.bill, comparison);
      const { parts, totalWh } = shownParts(comparison);
      expect(
        money(walk.base) + sum(walk.steps, step => money(step.amount)),
      ).toBeCloseTo(money(walk.period), 6);
      expect(sum(parts, part => energy(part.wh))).toBeCloseTo(
        energy(totalWh),
        6,
      );
    }),
    RUNS,
  );
});
