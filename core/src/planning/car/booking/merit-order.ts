import { costOf } from '../../../tariffs/index.ts';
import { type ChargeStep, priceAt } from '../charge-steps.ts';
import { TRACE_WH } from '../targets.ts';

// The merit order lists all energy on offer by its price. Taking from its top is the
// cheapest that any booking can be, however often that starts and stops the car.

/** Energy that one step offers at one price. */
export interface Offer {
  /** Of that step, in the list that the offers were made from. */
  position: number;
  wh: number;
  price: number;
}

/**
 * The most power at which a kWh is at its cheapest. That is the sun's, topped up to
 * the charger's least, or else all there is.
 */
export function cheapestPowerW(step: ChargeStep, sunW = step.sunW): number {
  const { minW, maxW, importPrice, exportPrice } = step;
  const isSunCheaper = sunW > 0 && exportPrice < importPrice;
  return isSunCheaper ? Math.min(maxW, Math.max(minW, sunW)) : maxW;
}

/**
 * All that the steps offer, cheapest first, and earliest among equals. A step offers
 * its cheapest power, and then the rest at the import price.
 */
export function meritOrder(
  steps: ChargeStep[],
  sunOf = (step: ChargeStep): number => step.sunW,
): Offer[] {
  const offers: Offer[] = [];
  steps.forEach((step, position) => {
    const { maxW, hours, importPrice } = step;
    if (maxW === 0) return;
    const sunW = sunOf(step);
    const cheapestW = cheapestPowerW(step, sunW);
    const price = priceAt(step, cheapestW, sunW);
    offers.push({ position, wh: cheapestW * hours, price });
    if (cheapestW < maxW) {
      const wh = (maxW - cheapestW) * hours;
      offers.push({ position, wh, price: importPrice });
    }
  });
  return offers.sort((a, b) => a.price - b.price);
}

/** The first offers that add up to the need, the last of them in part. */
export function cheapestOffers(offers: Offer[], needWh: number): Offer[] {
  const taken: Offer[] = [];
  let leftWh = needWh;
  for (const offer of offers) {
    if (leftWh <= TRACE_WH) break;
    taken.push(offer.wh <= leftWh ? offer : { ...offer, wh: leftWh });
    leftWh -= offer.wh;
  }
  return taken;
}

/**
 * What `cheapestOffers` cost, without the list, since hedging asks this thousands of
 * times. Infinite when the offers do not add up to the need.
 */
export function leastCost(offers: Offer[], needWh: number): number {
  let cost = 0;
  let leftWh = needWh;
  for (const { wh, price } of offers) {
    if (leftWh <= TRACE_WH) break;
    cost += costOf(Math.min(wh, leftWh), price);
    leftWh -= wh;
  }
  return leftWh <= TRACE_WH ? cost : Infinity;
}
