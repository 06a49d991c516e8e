import { type ChargeStep, priceAt } from './charge-steps.ts';
import { TRACE_WH } from './targets.ts';

/** Energy that can be had at one price. */
export interface Offer {
  /** Its step's place in the list. */
  place: number;
  wh: number;
  price: number;
}

/** The most power at which a kWh is at its cheapest: the sun's, if there is any. */
export function cheapestPowerW(step: ChargeStep, sunW = step.sunW): number {
  const { minW, maxW, importPrice, exportPrice } = step;
  const sunIsCheaper = sunW > 0 && exportPrice < importPrice;
  return sunIsCheaper ? Math.min(maxW, Math.max(minW, sunW)) : maxW;
}

/** All that the steps offer, cheapest first, and earliest among equals. */
export function meritOrder(
  steps: ChargeStep[],
  sunOf = (step: ChargeStep): number => step.sunW,
): Offer[] {
  const offers: Offer[] = [];
  steps.forEach((step, place) => {
    const { maxW, hours, importPrice } = step;
    if (maxW === 0) return;
    const sunW = sunOf(step);
    const firstW = cheapestPowerW(step, sunW);
    offers.push({
      place,
      wh: firstW * hours,
      price: priceAt(step, firstW, sunW),
    });
    if (firstW < maxW) {
      offers.push({ place, wh: (maxW - firstW) * hours, price: importPrice });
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

/** Infinite when the offers do not add up to the need. */
export function leastCost(offers: Offer[], needWh: number): number {
  let cost = 0;
  let leftWh = needWh;
  for (const { wh, price } of offers) {
    if (leftWh <= TRACE_WH) break;
    cost += (Math.min(wh, leftWh) * price) / 1000;
    leftWh -= wh;
  }
  return leftWh <= TRACE_WH ? cost : Infinity;
}
