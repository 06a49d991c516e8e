import {
  type ChargerScene,
  NEW_SESSION_METER,
  openStay,
  type SessionMeter,
  type Stay,
  trackSessions,
} from '../charging/index.ts';
import type { GatewayMessage } from '../contract/index.ts';
import { type ControlState, INITIAL_CONTROL_STATE } from '../control/index.ts';
import {
  type Holds,
  NO_HOLDS,
  type SiteSetup,
  type Situation,
} from '../planning/index.ts';
import type { Instant } from '../time/index.ts';
import {
  type CommandOutcome,
  type Delivery,
  type PendingCommand,
  settle,
} from './delivery.ts';
import { withRequest } from './holds.ts';

/**
 * All that control remembers of a site, as plain JSON. It changes only when
 * something happens, so most messages need no write.
 */
export interface Ledger {
  meter: SessionMeter;
  /** What users asked for, and the gateway acknowledged. */
  holds: Holds;
  /** By `slotOf`. */
  deliveries: Record<string, Delivery>;
  decider: ControlState;
  noticed: ChargerScene['noticed'];
}

export const NEW_LEDGER: Ledger = {
  meter: NEW_SESSION_METER,
  holds: NO_HOLDS,
  deliveries: {},
  decider: INITIAL_CONTROL_STATE,
  noticed: {},
};

export function pendingCommands({ deliveries }: Ledger): PendingCommand[] {
  return Object.values(deliveries).flatMap(({ pending }) => pending ?? []);
}

/** A user's command counts while it is on its way, and no longer if it fails. */
export function holdsInForce(ledger: Ledger): Holds {
  return pendingCommands(ledger).reduce(
    (holds, { request, createdAt }) =>
      request ? withRequest(holds, request, createdAt) : holds,
    ledger.holds,
  );
}

export function situationOf(
  ledger: Ledger,
  setup: SiteSetup,
  now: Instant,
): Situation {
  return {
    now,
    setup,
    holds: holdsInForce(ledger),
    stay: openStay(ledger.meter),
  };
}

/** Of a command that is no longer kept, which must not stay pending for ever. */
const PURGED: CommandOutcome = { state: 'failed', failure: 'not_acknowledged' };

/** Takes in what became of the pending commands, by their ids. */
export function withOutcomes(
  ledger: Ledger,
  outcomes: ReadonlyMap<string, CommandOutcome>,
  now: Instant,
): Ledger {
  const deliveries = { ...ledger.deliveries };
  let { holds } = ledger;
  for (const [slot, delivery] of Object.entries(deliveries)) {
    const { pending } = delivery;
    if (!pending) continue;
    const outcome = outcomes.get(pending.id) ?? PURGED;
    deliveries[slot] = settle(delivery, outcome, now);
    if (outcome.state === 'acked' && pending.request) {
      holds = withRequest(holds, pending.request, pending.createdAt);
    }
  }
  return { ...ledger, holds, deliveries };
}

/** A user's Start or Stop ends with the stay that it was meant for. */
export function withMeter(ledger: Ledger, meter: SessionMeter): Ledger {
  const before = openStay(ledger.meter);
  const after = openStay(meter);
  const isSameStay = before && after && after.pluggedInAt <= before.pluggedInAt;
  const charger = isSameStay ? ledger.holds.charger : null;
  return { ...ledger, meter, holds: { ...ledger.holds, charger } };
}

/** Follows the charger through messages, oldest first. */
export function withMessages(
  ledger: Ledger,
  messages: readonly GatewayMessage[],
): { ledger: Ledger; stays: Stay[] } {
  const readings = messages.flatMap(({ ts, charger }) =>
    charger ? { ...charger, at: Date.parse(ts) } : [],
  );
  const { meter, stays } = trackSessions(ledger.meter, readings);
  return { ledger: withMeter(ledger, meter), stays };
}
