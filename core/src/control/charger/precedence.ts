import type { ChargerReason } from '../../contract/index.ts';
import { energyWh } from '../../energy/index.ts';
import { isUnmet, overridesOf, runningAt } from '../../planning/index.ts';
import { MINUTE, toIso } from '../../time/index.ts';
import { firstIntent } from '../first-intent.ts';
import { type ChargerContext, flatOut, pause, type Intent } from './context.ts';
import { followSurplus } from './follow-surplus.ts';

/** Catching up goes on until it has won this much time, so that it does not stutter. */
const CATCH_UP_LEAD_MS = 10 * MINUTE;
/** A block runs over by this much rather than leave a little for another start. */
const FINISH_OFF_MS = 3 * MINUTE;

type IntentSource = (context: ChargerContext) => Intent | null;

const usersCommand: IntentSource = ({ input: { holds } }) => {
  if (holds.charger === 'start') return flatOut({ kind: 'user_start' });
  return holds.charger === 'stop' ? pause({ kind: 'user_stop' }) : null;
};

const overriddenBlock: IntentSource = ({ input: { setup, now } }) => {
  const override = runningAt(overridesOf(setup, 'charger'), now);
  if (!override) return null;
  const until = toIso(override.end);
  return override.action === 'charge'
    ? flatOut({ kind: 'override_charge', until })
    : pause({ kind: 'override_pause', until });
};

const fastest: IntentSource = ({ input: { setup } }) =>
  setup.charger.priority === 'fastest' ? flatOut({ kind: 'fastest' }) : null;

/** Meets the target whatever became of the forecast, or of the plan itself. */
const lastChance: IntentSource = ({ input: { now, state }, goal }) => {
  if (!goal) return null;
  const isCatchingUp = state.charger.offer?.cause === 'deadline';
  const spareMs = goal.latestStartAt - now;
  const hasTime = spareMs > (isCatchingUp ? CATCH_UP_LEAD_MS : 0);
  // A plan that found no room at all leaves the car to take what comes.
  if (hasTime && goal.dispatch?.slots.length !== 0) return null;
  return flatOut(
    { kind: 'last_chance', dueAt: toIso(goal.target.dueAt) },
    'deadline',
  );
};

const plannedBlock: IntentSource = ({ input: { state }, goal, sunW }) => {
  if (!goal) return null;
  const { offer } = state.charger;
  const isNearlyDone =
    offer?.cause === 'plan' &&
    goal.target.remainingWh <= energyWh(offer.powerW, FINISH_OFF_MS);
  const powerW = isNearlyDone ? offer.powerW : goal.slot?.powerW;
  if (!powerW) return null;
  return {
    charge: { powerW: Math.max(powerW, sunW), cause: 'plan' },
    reason: { kind: 'planned', dueAt: toIso(goal.target.dueAt) },
  };
};

/** While a target is due, it alone decides what is bought. */
const cheapTime: IntentSource = ({ input: { setup, dispatch, now }, goal }) => {
  if (goal || setup.charger.priority !== 'solar_cheap') return null;
  const cheap = runningAt(dispatch?.cheapTimes, now);
  return cheap
    ? flatOut({ kind: 'cheap_time', until: toIso(cheap.end) })
    : null;
};

const betterExported: IntentSource = context => {
  const { goal, input } = context;
  if (goal?.slot || !runningAt(goal?.dispatch?.exportTimes, input.now))
    return null;
  const reason = awaitedBlock(context);
  return reason && pause(reason);
};

/** The first that has an intent wins. With none, the car follows the surplus. */
const PRECEDENCE: IntentSource[] = [
  usersCommand,
  overriddenBlock,
  fastest,
  lastChance,
  plannedBlock,
  cheapTime,
  betterExported,
];

function awaitedBlock({ input, goal }: ChargerContext): ChargerReason | null {
  const next = goal?.dispatch?.slots.find(({ start }) => start > input.now);
  if (!next) return null;
  const startAt = toIso(next.start);
  if (next.powerW === null) return { kind: 'waiting_for_sun', startAt };
  const kind = next.isCheaper ? 'waiting_for_price' : 'waiting_for_block';
  return { kind, startAt };
}

/** What says more about a pause than the lack of surplus does. */
function reasonToWait(context: ChargerContext): ChargerReason | null {
  const { targets, goal, sunW } = context;
  const due = targets.find(isUnmet);
  if (!due) {
    const met = targets.at(-1);
    return met && sunW === 0
      ? { kind: 'target_met', targetWh: met.targetWh }
      : null;
  }
  if (!goal) return { kind: 'manual_mode', dueAt: toIso(due.dueAt) };
  if (goal.slot) return null;
  return awaitedBlock(context) ?? { kind: 'planning', dueAt: toIso(due.dueAt) };
}

export function intentFor(context: ChargerContext): Intent {
  const intent = firstIntent(PRECEDENCE, context) ?? followSurplus(context);
  if (intent.reason.kind !== 'too_little_surplus') return intent;
  return pause(reasonToWait(context) ?? intent.reason);
}
