import type { ChargerMemory } from '../state.ts';
import type { ChargerContext } from './context.ts';
import { isOverdrawing } from './watch-car.ts';

/** What the battery and the devices must allow for, since the car goes first. */
export interface CarDemand {
  /** What it takes or is about to, of the room under the grid limit. */
  powerW: number;
  /** Its share of the surplus, which no rule can have. */
  surplusW: number;
  /** It takes power whether or not the sun gives any. */
  isBuying: boolean;
}

export const NO_DEMAND: CarDemand = { powerW: 0, surplusW: 0, isBuying: false };

interface Charging {
  /** Null also while the car takes none of it. */
  offer: ChargerMemory['offer'];
  /** There is enough surplus, and the car starts once that has lasted. */
  isStarting: boolean;
}

export function demandOf(
  context: ChargerContext,
  { offer, isStarting }: Charging,
): CarDemand {
  const { input, charger, sunW } = context;
  const awaitedW = Math.min(sunW, input.setup.charger.maxPowerW);
  const offeredW = offer?.powerW ?? (isStarting ? awaitedW : 0);
  const followsSun = offer === null || offer.cause === 'surplus';
  // Surplus is set aside only for a car that follows it, and can take it.
  const setAsideW = followsSun
    ? Math.min(offeredW, input.state.charger.rateW ?? Infinity)
    : 0;
  return {
    powerW: Math.max(charger.powerW, offeredW),
    surplusW: Math.max(charger.powerW, setAsideW),
    isBuying: !followsSun || isOverdrawing(context),
  };
}
