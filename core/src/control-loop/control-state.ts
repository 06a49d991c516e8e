import {
  type NoticeContext,
  NEW_SESSION_METER,
  openStay,
  type SessionMeter,
  type Stay,
  trackSessions,
} from '../charging/index.ts';
import {
  type CommandOutcome,
  type Deliveries,
  type PendingCommand,
  settle,
} from '../commands/index.ts';
import type { GatewayMessage } from '../contract/index.ts';
import {
  type DecisionState,
  INITIAL_DECISION_STATE,
} from '../control/index.ts';
import {
  type Holds,
  NO_HOLDS,
  type SiteSetup,
  type Situation,
} from '../planning/index.ts';
import type { Instant } from '../time/index.ts';
import { withRequest } from './holds.ts';

/**
 * All that control remembers of a site, as plain JSON. It changes only when
 * something happens, so most messages need no write.
 */
export interface ControlState {
  meter: SessionMeter;
  /** What users asked for, and the gateway acknowledged. */
  holds: Holds;
  deliveries: Deliveries;
  decisionState: DecisionState;
  noticed: NoticeContext['noticed'];
}

export const INITIAL_CONTROL_STATE: ControlState = {
  meter: NEW_SESSION_METER,
  holds: NO_HOLDS,
  deliveries: {},
  decisionState: INITIAL_DECISION_STATE,
  noticed: {},
};

export function pendingCommands({
  deliveries,
}: ControlState): PendingCommand[] {
  return Object.values(deliveries).flatMap(({ pending }) => pending ?? []);
}

/** A user's command counts while it is on its way, and no longer if it fails. */
export function holdsInForce(state: ControlState): Holds {
  return pendingCommands(state).reduce(
    (holds, { request, createdAt }) =>
      request ? withRequest(holds, request, createdAt) : holds,
    state.holds,
  );
}

export function situationOf(
  state: ControlState,
  setup: SiteSetup,
  now: Instant,
): Situation {
  return {
    now,
    setup,
    holds: holdsInForce(state),
    stay: openStay(state.meter),
  };
}

/** Of a command that is no longer kept, which must not stay pending for ever. */
const PURGED: CommandOutcome = { state: 'failed', failure: 'not_acknowledged' };

/** Takes in what became of the pending commands, by their ids. */
export function withOutcomes(
  state: ControlState,
  outcomes: ReadonlyMap<string, CommandOutcome>,
  now: Instant,
): ControlState {
  const deliveries = { ...state.deliveries };
  let { holds } = state;
  for (const [slot, delivery] of Object.entries(deliveries)) {
    const { pending } = delivery;
    if (!pending) continue;
    const outcome = outcomes.get(pending.id) ?? PURGED;
    deliveries[slot] = settle(delivery, outcome, now);
    if (outcome.state === 'acked' && pending.request) {
      holds = withRequest(holds, pending.request, pending.createdAt);
    }
  }
  return { ...state, holds, deliveries };
}

/** A user's Start or Stop ends with the stay that it was meant for. */
export function withMeter(
  state: ControlState,
  meter: SessionMeter,
): ControlState {
  const before = openStay(state.meter);
  const after = openStay(meter);
  const isSameStay = before && after && after.pluggedInAt <= before.pluggedInAt;
  const charger = isSameStay ? state.holds.charger : null;
  return { ...state, meter, holds: { ...state.holds, charger } };
}

/** Follows the charger through messages, oldest first. */
export function withMessages(
  controlState: ControlState,
  messages: readonly GatewayMessage[],
): { controlState: ControlState; stays: Stay[] } {
  const readings = messages.flatMap(({ ts, charger }) =>
    charger ? { ...charger, at: Date.parse(ts) } : [],
  );
  const { meter, stays } = trackSessions(controlState.meter, readings);
  return { controlState: withMeter(controlState, meter), stays };
}
