import { cumsum, least, mean, sum } from 'd3-array';
import { type Column, valueAt } from '../../energy/index.ts';
import { book, type Need, START_COST } from './booking.ts';
import { cheapestOffers, leastCost, meritOrder } from './merit-order.ts';
import type { ChargeStep } from './charge-steps.ts';

/** Less than this is no reason to leave the booking for the expected sun. */
const LEAST_GAIN = 0.001;
/** A stop and the start after it share the cost of that start. */
const SWITCH_COST = START_COST / 2;

const sunOn = (day: Column, { index }: ChargeStep): number =>
  Math.max(0, valueAt(day, index));

function isSunSure(step: ChargeStep, scenarios: Column[]): boolean {
  const [first] = scenarios;
  const sunW = first && sunOn(first, step);
  return scenarios.every(day => sunOn(day, step) === sunW);
}

/**
 * Books for the least cost over all the ways the sun may go, and not just for
 * its mean. What is sure is the present and, at night, all until dawn. How much
 * to take there is chosen by what the rest would cost on each of the recent days.
 */
export function bookHedged(
  steps: ChargeStep[],
  need: Need,
  scenarios: Column[],
): number[] {
  const forMeanSun = book(steps, need);
  const dawn = steps.findIndex(step => !isSunSure(step, scenarios));
  if (dawn <= 0) return forMeanSun;

  const sure = steps.slice(0, dawn);
  const unsure = steps.slice(dawn);
  const sureOffers = cheapestOffers(meritOrder(sure), need.wh);
  const outcomes = scenarios.map(day =>
    meritOrder(unsure, step => sunOn(day, step)),
  );
  const expectedCost = (sureWh: number): number =>
    leastCost(sureOffers, sureWh) +
    (mean(outcomes, offers => leastCost(offers, need.wh - sureWh)) ?? 0);
  const costOfChanging = (sureWh: number): number =>
    expectedCost(sureWh) +
    (sureWh > 0 === need.isCharging ? LEAST_GAIN : SWITCH_COST);

  const sureWh =
    least([0, ...cumsum(sureOffers, ({ wh }) => wh)], costOfChanging) ?? 0;
  if (costOfChanging(sureWh) >= expectedCost(sum(forMeanSun.slice(0, dawn)))) {
    return forMeanSun;
  }
  const early = book(sure, { ...need, wh: sureWh });
  const isCharging = (early.at(-1) ?? 0) > 0;
  return [...early, ...book(unsure, { wh: need.wh - sureWh, isCharging })];
}
