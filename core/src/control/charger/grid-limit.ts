import { netLoadW } from '../../forecast/index.ts';
import { SECOND } from '../../time/index.ts';
import type { ChargerMemory } from '../state.ts';
import type { ChargerContext } from './context.ts';

const RESUME_AFTER_MS = 60 * SECOND;
/** A car may take this much over its setpoint. More is lag, and passes. */
const MOST_OVERDRAW = 1.05;

/** The highest setpoint that keeps the site within its grid limit. */
export function roomForCarW({ input, charger }: ChargerContext): number {
  const { offer } = input.state.charger;
  const overdraw = offer ? charger.powerW / offer.powerW : 1;
  const roomW =
    (input.setup.charger.gridLimitW ?? Infinity) - netLoadW(input.report);
  return roomW / Math.max(1, Math.min(MOST_OVERDRAW, overdraw));
}

/** The limit pauses the car at once, and lets it resume after a minute of room. */
export function limitPauseOf(
  context: ChargerContext,
): ChargerMemory['limitPause'] {
  const { now, setup, state } = context.input;
  if (roomForCarW(context) < setup.charger.minPowerW)
    return { roomSince: null };
  if (!state.charger.limitPause || setup.charger.gridLimitW === null)
    return null;
  const roomSince = state.charger.limitPause.roomSince ?? now;
  return now - roomSince < RESUME_AFTER_MS ? { roomSince } : null;
}
