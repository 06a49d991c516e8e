import { type Opening, priceAt } from './openings.ts';
import { TRACE_WH } from './targets.ts';

/** Energy that can be had at one price. */
export interface Offer {
  /** Its opening's place in the list. */
  place: number;
  wh: number;
  price: number;
}

/** The most power at which a kWh is at its cheapest: the sun's, if there is any. */
export function thriftiestW(opening: Opening, sunW = opening.sunW): number {
  const { minW, maxW, importPrice, exportPrice } = opening;
  const sunIsCheaper = sunW > 0 && exportPrice < importPrice;
  return sunIsCheaper ? Math.min(maxW, Math.max(minW, sunW)) : maxW;
}

/** All that the openings offer, cheapest first, and earliest among equals. */
export function meritOrder(
  openings: Opening[],
  sunOf = (opening: Opening): number => opening.sunW,
): Offer[] {
  const offers: Offer[] = [];
  openings.forEach((opening, place) => {
    const { maxW, hours, importPrice } = opening;
    if (maxW === 0) return;
    const sunW = sunOf(opening);
    const firstW = thriftiestW(opening, sunW);
    offers.push({
      place,
      wh: firstW * hours,
      price: priceAt(opening, firstW, sunW),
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
