import type { Charger } from '@noonwatt/core/contract';
import type { Formats } from '@noonwatt/core/format';
import type { Instant } from '@noonwatt/core/time';
import { upcoming } from '../plan/outlook-words';
import { solarShareOf } from '../sessions/session-words';
import { PRIORITY_NAMES } from '../settings/priority-words';

/** The record trails the charger's counter, which skews a smaller session's share. */
const SOLAR_SHARE_FROM_WH = 500;

/** The figures beside the ring, by their labels. */
export function chargerFigures(
  { powerW, priority, session, plan: { outlook } }: Charger,
  format: Formats,
  now: Instant,
): Record<string, string> {
  if (!session) {
    return outlook
      ? {
          'Next target': format.energy(outlook.targetWh),
          'Ready by': upcoming(outlook.dueAt, format, now),
        }
      : { Power: format.power(powerW), Priority: PRIORITY_NAMES[priority] };
  }
  const { energyWh, solarWh, cost } = session;
  const hasSolarShare = solarWh > 0 && energyWh >= SOLAR_SHARE_FROM_WH;
  return {
    Power: format.power(powerW),
    Session: format.energy(energyWh),
    ...(hasSolarShare && { 'From solar': solarShareOf(session, format) }),
    ...(cost !== null && { Cost: format.money(cost) }),
  };
}
