import type { CarRates } from '../../planning/index.ts';
import { type Instant, MINUTE } from '../../time/index.ts';
import { exceedsSetpoint, SETTLED_AFTER_MS } from '../setpoint.ts';
import type { ChargerMemory } from '../state.ts';
import { ratesAfter } from './car-rates.ts';
import type { ChargerContext } from './context.ts';

/** A car that is awake but not charging takes less than this. */
const LEAST_DRAW_W = 200;
const NOT_DRAWING_AFTER_MS = 3 * MINUTE;

/** What reports have shown of the car and its charger. */
export type CarBehaviour = CarRates &
  Pick<ChargerMemory, 'idleSince' | 'overdraw'>;

/** A car that has refused is taken to be full, through pauses too, until it draws. */
function idleSinceOf({ input, charger }: ChargerContext): Instant | null {
  const { now, state } = input;
  const isAsked =
    state.charger.offer !== null || isNotDrawing(state.charger, now);
  const isIdle =
    isAsked && charger.state !== 'idle' && charger.powerW < LEAST_DRAW_W;
  return isIdle ? (state.charger.idleSince ?? now) : null;
}

/**
 * A charger that cannot be turned down is known for one until it stops. Judging each
 * new setpoint afresh would switch the battery with every change in the sun.
 */
function overdrawOf({
  input,
  charger,
}: ChargerContext): ChargerMemory['overdraw'] {
  const { offer, overdraw } = input.state.charger;
  if (!offer || charger.powerW < LEAST_DRAW_W) return null;
  if (overdraw?.hasLasted) return overdraw;
  if (!exceedsSetpoint(charger.powerW, offer.powerW)) return null;
  const since = overdraw?.since ?? input.now;
  return { since, hasLasted: input.now - since >= SETTLED_AFTER_MS };
}

export function watchCar(context: ChargerContext): CarBehaviour {
  return {
    idleSince: idleSinceOf(context),
    overdraw: overdrawOf(context),
    ...ratesAfter(context),
  };
}

export function isNotDrawing(
  { idleSince }: CarBehaviour,
  now: Instant,
): boolean {
  return idleSince !== null && now - idleSince >= NOT_DRAWING_AFTER_MS;
}

/** The charger goes on through a pause, or cannot be turned down. */
export function isOverdrawing(context: ChargerContext): boolean {
  return context.input.state.charger.offer
    ? overdrawOf(context)?.hasLasted === true
    : context.charger.powerW >= LEAST_DRAW_W;
}
