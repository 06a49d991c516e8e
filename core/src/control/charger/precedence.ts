import type { ChargerReason } from '../../contract/index.ts';
import { energyWh } from '../../energy/index.ts';
import { isUnmet, overridesOf, runningAt } from '../../planning/index.ts';
import { MINUTE, toIso } from '../../time/index.ts';
import { firstWish } from '../first-wish.ts';
import { type ChargerContext, flatOut, pause, type Wish } from './context.ts';
import { followSurplus } from './follow-surplus.ts';

/** A last dash goes on until it has won this much time, so that it does not stutter. */
const DASH_UNTIL_AHEAD_MS = 10 * MINUTE;
/** A block runs over by this much rather than leave a little for another start. */
const FINISH_OFF_MS = 3 * MINUTE;

type Claim = (context: ChargerContext) => Wish | null;

const usersCommand: Claim = ({ input: { holds } }) => {
  if (holds.charger === 'start') return flatOut({ kind: 'user_start' });
  return holds.charger === 'stop' ? pause({ kind: 'user_stop' }) : null;
};

const overriddenBlock: Claim = ({ input: { setup, now } }) => {
  const override = runningAt(overridesOf(setup, 'charger'), now);
  if (!override) return null;
  const until = toIso(override.end);
  return override.action === 'charge'
    ? flatOut({ kind: 'override_charge', until })
    : pause({ kind: 'override_pause', until });
};

const fastest: Claim = ({ input: { setup } }) =>
  setup.charger.priority === 'fastest' ? flatOut({ kind: 'fastest' }) : null;

/** Meets the target whatever became of the forecast, or of the plan itself. */
const lastChance: Claim = ({ input: { now, state }, duty }) => {
  if (!duty) return null;
  const isDashing = state.charger.offer?.drive === 'deadline';
  const spareMs = duty.latestStartAt - now;
  const hasTime = spareMs > (isDashing ? DASH_UNTIL_AHEAD_MS : 0);
  // A plan that found no room at all leaves the car to take what comes.
  if (hasTime && duty.agenda?.slots.length !== 0) return null;
  return flatOut(
    { kind: 'last_chance', dueAt: toIso(duty.target.dueAt) },
    'deadline',
  );
};

const plannedBlock: Claim = ({ input: { state }, duty, sunW }) => {
  if (!duty) return null;
  const { offer } = state.charger;
  const isNearlyDone =
    offer?.drive === 'plan' &&
    duty.target.remainingWh <= energyWh(offer.powerW, FINISH_OFF_MS);
  const powerW = isNearlyDone ? offer.powerW : duty.slot?.powerW;
  if (!powerW) return null;
  return {
    charge: { powerW: Math.max(powerW, sunW), drive: 'plan' },
    reason: { kind: 'planned', dueAt: toIso(duty.target.dueAt) },
  };
};

/** While a target is due, it alone decides what is bought. */
const cheapTime: Claim = ({ input: { setup, agenda, now }, duty }) => {
  if (duty || setup.charger.priority !== 'solar_cheap') return null;
  const cheap = runningAt(agenda?.cheapTimes, now);
  return cheap
    ? flatOut({ kind: 'cheap_time', until: toIso(cheap.end) })
    : null;
};

const betterExported: Claim = context => {
  const { duty, input } = context;
  if (duty?.slot || !runningAt(duty?.agenda?.exportTimes, input.now))
    return null;
  const reason = awaitedBlock(context);
  return reason && pause(reason);
};

/** The first that has a wish gets its way. With none, the car follows the surplus. */
const PRECEDENCE: Claim[] = [
  usersCommand,
  overriddenBlock,
  fastest,
  lastChance,
  plannedBlock,
  cheapTime,
  betterExported,
];

function awaitedBlock({ input, duty }: ChargerContext): ChargerReason | null {
  const next = duty?.agenda?.slots.find(({ start }) => start > input.now);
  if (!next) return null;
  const kind = next.powerW === null ? 'waiting_for_sun' : 'waiting_for_price';
  return { kind, startAt: toIso(next.start) };
}

/** What says more about a pause than the lack of surplus does. */
function reasonToWait(context: ChargerContext): ChargerReason | null {
  const { targets, duty, sunW } = context;
  const due = targets.find(isUnmet);
  if (!due) {
    const met = targets.at(-1);
    return met && sunW === 0
      ? { kind: 'target_met', targetWh: met.targetWh }
      : null;
  }
  if (!duty) return { kind: 'manual_mode', dueAt: toIso(due.dueAt) };
  if (duty.slot) return null;
  return awaitedBlock(context) ?? { kind: 'planning', dueAt: toIso(due.dueAt) };
}

export function wishFor(context: ChargerContext): Wish {
  const wish = firstWish(PRECEDENCE, context) ?? followSurplus(context);
  if (wish.reason.kind !== 'too_little_surplus') return wish;
  return pause(reasonToWait(context) ?? wish.reason);
}
