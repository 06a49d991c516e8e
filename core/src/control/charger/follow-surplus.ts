import { MINUTE, SECOND } from '../../time/index.ts';
import type { ChargerContext, Intent } from './context.ts';

const START_AFTER_MS = 60 * SECOND;
const STOP_AFTER_MS = 3 * MINUTE;

/** Follows the surplus, but neither starts on a gleam nor stops for a cloud. */
export function followSurplus({ input, sunW }: ChargerContext): Intent {
  const { offer, turningSince } = input.state.charger;
  const neededW = input.setup.charger.minPowerW;
  const figures = { surplusW: sunW, neededW };
  const charge = { powerW: Math.max(sunW, neededW), cause: 'surplus' } as const;
  const since = turningSince ?? input.now;
  const waitedMs = input.now - since;

  if (sunW >= neededW) {
    return offer || waitedMs >= START_AFTER_MS
      ? { charge, reason: { kind: 'surplus', ...figures } }
      : {
          charge: null,
          reason: { kind: 'surplus_starting', ...figures },
          turningSince: since,
        };
  }
  return offer?.cause === 'surplus' && waitedMs < STOP_AFTER_MS
    ? {
        charge,
        reason: { kind: 'passing_cloud', ...figures },
        turningSince: since,
      }
    : { charge: null, reason: { kind: 'too_little_surplus', ...figures } };
}
