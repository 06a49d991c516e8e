import { type Instant, MINUTE } from '../../time/index.ts';
import { exceedsSetpoint } from '../setpoint.ts';
import type { ChargerMemory } from '../state.ts';
import type { ChargerContext } from './context.ts';

/** A car that is awake but not charging takes less than this. */
const LEAST_DRAW_W = 200;
/** Below 5 A, a car is warming or balancing its cells, not showing its rate. */
const LEAST_RATE_W = 1150;
/** By then a car has answered a new setpoint. */
const SETTLED_AFTER_MS = MINUTE;
const NOT_DRAWING_AFTER_MS = 3 * MINUTE;
/** A car that takes less than this share of its offer is at its own limit. */
const HELD_BACK_SHARE = 0.8;
/** A smaller change in the rate is the meter's noise. */
const NOTABLE_CHANGE = 0.02;

/** What reports have shown of the car itself. */
export type CarBehaviour = Pick<
  ChargerMemory,
  'idleSince' | 'rateW' | 'bestRateW'
>;

/** The most that the car takes, if the present offer shows that. */
function shownRateW({ input, charger }: ChargerContext): number | null {
  const { offer, bestRateW } = input.state.charger;
  if (!offer || input.now - offer.since < SETTLED_AFTER_MS) return null;
  const { minPowerW, maxPowerW } = input.setup.charger;
  const leastW = Math.min(LEAST_RATE_W, HELD_BACK_SHARE * minPowerW);
  if (charger.powerW < leastW) return null;
  if (offer.powerW >= maxPowerW) return charger.powerW;
  const isHeldBack = charger.powerW < HELD_BACK_SHARE * offer.powerW;
  return isHeldBack ? Math.max(charger.powerW, bestRateW ?? 0) : null;
}

export function watchCar(context: ChargerContext): CarBehaviour {
  const { input, charger } = context;
  const { offer, idleSince, rateW, bestRateW } = input.state.charger;
  if (charger.state === 'idle') {
    // A car slows down as it fills, and comes back as fast as it was at its best.
    return { idleSince: null, rateW: bestRateW ?? rateW, bestRateW: null };
  }
  // A car that has refused is taken to be full, through pauses too, until it draws.
  const isAsked =
    offer !== null || isNotDrawing(input.state.charger, input.now);
  const isIdle = isAsked && charger.powerW < LEAST_DRAW_W;
  const behaviour = {
    idleSince: isIdle ? (idleSince ?? input.now) : null,
    rateW,
    bestRateW,
  };
  const shownW = shownRateW(context);
  if (shownW === null) return behaviour;
  const isNews =
    bestRateW === null ||
    Math.abs(shownW - (rateW ?? 0)) > NOTABLE_CHANGE * shownW;
  return isNews
    ? {
        ...behaviour,
        rateW: shownW,
        bestRateW: Math.max(shownW, bestRateW ?? 0),
      }
    : behaviour;
}

export function isNotDrawing(
  { idleSince }: CarBehaviour,
  now: Instant,
): boolean {
  return idleSince !== null && now - idleSince >= NOT_DRAWING_AFTER_MS;
}

/** The charger goes on through a pause, or cannot be turned down. */
export function isOverdrawing({ input, charger }: ChargerContext): boolean {
  const { offer } = input.state.charger;
  if (!offer) return charger.powerW >= LEAST_DRAW_W;
  return (
    input.now - offer.since >= SETTLED_AFTER_MS &&
    exceedsSetpoint(charger.powerW, offer.powerW)
  );
}
