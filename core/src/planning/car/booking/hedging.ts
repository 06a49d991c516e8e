import { cumsum, least, mean, sum } from 'd3-array';
import { type Column, valueAt } from '../../../energy/index.ts';
import type { ChargeStep } from '../charge-steps.ts';
import { bookCheapest } from './booking.ts';
import {
  cheapestOffers,
  leastCost,
  meritOrder,
  type Offer,
} from './merit-order.ts';
import { type Booking, type Need, START_COST } from './paths.ts';

// Booking for the mean sun is a gamble: a grey day can cost more than a bright one
// saves. The sun is sure in the present step and, at night, until dawn. So the one
// thing to settle now is how much to take in those sure steps.

/** Less than this is no reason to leave the booking for the mean sun. */
const LEAST_GAIN = 0.001;
/** A stop and the start after it share the cost of that start. */
const SWITCH_COST = START_COST / 2;

/** What the whole need is expected to cost, if so much is taken in the sure steps. */
type ExpectedCost = (sureWh: number) => number;

const sunOn = (scenario: Column, { index }: ChargeStep): number =>
  Math.max(0, valueAt(scenario, index));

function isSunSure(step: ChargeStep, scenarios: Column[]): boolean {
  const [first] = scenarios;
  const sunW = first && sunOn(first, step);
  return scenarios.every(scenario => sunOn(scenario, step) === sunW);
}

/** The rest is bought as cheaply as each scenario allows. */
function expectedCostOf(
  need: Need,
  sureOffers: Offer[],
  unsureSteps: ChargeStep[],
  scenarios: Column[],
): ExpectedCost {
  const offersByScenario = scenarios.map(scenario =>
    meritOrder(unsureSteps, step => sunOn(scenario, step)),
  );
  return sureWh =>
    leastCost(sureOffers, sureWh) +
    (mean(offersByScenario, offers => leastCost(offers, need.wh - sureWh)) ??
      0);
}

/** What a hedge must gain: more if it would start a resting car or stop a charging one. */
function hurdleOf(sureWh: number, { isCharging }: Need): number {
  const wouldCharge = sureWh > 0;
  return wouldCharge === isCharging ? LEAST_GAIN : SWITCH_COST;
}

/** Books for the least mean cost over all the ways that the sun may go. */
export function bookHedged(
  steps: ChargeStep[],
  need: Need,
  scenarios: Column[],
): Booking {
  const forMeanSun = bookCheapest(steps, need);
  const firstUnsure = steps.findIndex(step => !isSunSure(step, scenarios));
  if (firstUnsure <= 0) return forMeanSun;

  const sure = steps.slice(0, firstUnsure);
  const unsure = steps.slice(firstUnsure);
  const sureOffers = cheapestOffers(meritOrder(sure), need.wh);
  const expectedCost = expectedCostOf(need, sureOffers, unsure, scenarios);
  const costOfHedge = (wh: number): number =>
    expectedCost(wh) + hurdleOf(wh, need);

  // The amounts tried are those that take whole offers, from none to all.
  const sureWh =
    least([0, ...cumsum(sureOffers, ({ wh }) => wh)], costOfHedge) ?? 0;
  const unhedgedWh = sum(forMeanSun.slice(0, firstUnsure));
  if (costOfHedge(sureWh) >= expectedCost(unhedgedWh)) return forMeanSun;

  const early = bookCheapest(sure, { ...need, wh: sureWh });
  const isCharging = (early.at(-1) ?? 0) > 0;
  return [
    ...early,
    ...bookCheapest(unsure, { wh: need.wh - sureWh, isCharging }),
  ];
}
