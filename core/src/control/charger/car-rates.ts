import type { CarRates } from '../../planning/index.ts';
import { SETTLED_AFTER_MS } from '../setpoint.ts';
import type { ChargerContext } from './context.ts';

/** Below 5 A, a car is warming or balancing its cells, not showing its rate. */
const LEAST_RATE_W = 1150;
/** A car that takes less than this share of its offer is at its own limit. */
const HELD_BACK_SHARE = 0.8;
/** A smaller change in the rate is the meter's noise. */
const NOTABLE_CHANGE = 0.02;
/** A slow car that has stayed away for this many stays is no longer allowed for. */
const REMEMBERED_STAYS = 10;

type Rates = Required<CarRates>;

const differs = (powerW: number, knownW: number | null): boolean =>
  Math.abs(powerW - (knownW ?? 0)) > NOTABLE_CHANGE * powerW;

const exceeds = (powerW: number, knownW: number | null): boolean =>
  powerW > (knownW ?? 0) && differs(powerW, knownW);

/** A car slows down as it fills, and comes back as fast as it was at its best. */
function afterStay({
  rateW,
  bestRateW,
  mostDrawnW,
  earlierRatesW,
}: Rates): Rates {
  const hasCharged = (bestRateW ?? mostDrawnW) !== null;
  return {
    rateW: bestRateW ?? rateW,
    bestRateW: null,
    mostDrawnW: null,
    earlierRatesW: hasCharged
      ? [bestRateW, ...earlierRatesW].slice(0, REMEMBERED_STAYS)
      : earlierRatesW,
  };
}

/** The car's rate, if its answer to an offer says anything about that. */
function shownRateW(
  { input, charger: { powerW } }: ChargerContext,
  offeredW: number,
): number | null {
  const { rateW, bestRateW } = input.state.charger;
  if (offeredW >= input.setup.charger.maxPowerW) return powerW;
  if (powerW < HELD_BACK_SHARE * offeredW)
    return Math.max(powerW, bestRateW ?? 0);
  // Under a grid limit, this is all that corrects a slower car's rate.
  return rateW !== null && exceeds(powerW, rateW) ? powerW : null;
}

/** What is known of the car's rate once this report is taken in. */
export function ratesAfter(context: ChargerContext): Rates {
  const { input, charger } = context;
  const {
    offer,
    rateW,
    bestRateW,
    mostDrawnW = null,
    earlierRatesW = [],
  } = input.state.charger;
  const rates = { rateW, bestRateW, mostDrawnW, earlierRatesW };
  if (charger.state === 'idle') return afterStay(rates);

  const leastW = Math.min(
    LEAST_RATE_W,
    HELD_BACK_SHARE * input.setup.charger.minPowerW,
  );
  const isSettled = offer && input.now - offer.since >= SETTLED_AFTER_MS;
  if (!isSettled || charger.powerW < leastW) return rates;

  if (exceeds(charger.powerW, mostDrawnW)) rates.mostDrawnW = charger.powerW;
  const shownW = shownRateW(context, offer.powerW);
  if (shownW !== null && (bestRateW === null || differs(shownW, rateW))) {
    rates.rateW = shownW;
    rates.bestRateW = Math.max(shownW, bestRateW ?? 0);
  }
  return rates;
}
