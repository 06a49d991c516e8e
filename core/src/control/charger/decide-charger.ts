import type { ChargerPayload, ChargerReason } from '../../contract/index.ts';
import { isUncapped, overridesOf, runningAt } from '../../planning/index.ts';
import { floorTo, MINUTE, toIso } from '../../time/index.ts';
import { steadyPowerW } from '../setpoint.ts';
import type { ChargerMemory } from '../state.ts';
import type { ChargerDecision, DecideInput } from '../types.ts';
import {
  type ChargerContext,
  chargerContext,
  type ChargerReport,
  pause,
  type Intent,
} from './context.ts';
import { type CarDemand, demandOf } from './demand.ts';
import { roomForCarW, limitPauseOf } from './grid-limit.ts';
import { intentFor } from './precedence.ts';
import { type CarBehaviour, isNotDrawing, watchCar } from './watch-car.ts';

// A fallback moves in coarse steps, since each change of it is a new command.
const FALLBACK_STEP_MS = 5 * MINUTE;
const FALLBACK_STEP_W = 250;

interface ChargerOutcome {
  decision: ChargerDecision;
  memory: ChargerMemory;
  demand: CarDemand;
}

/** What the charger should do for a car that arrives before the server hears of it. */
function intentWhileAway({ input: { setup } }: ChargerContext): Intent {
  const { priority, gridLimitW, minPowerW } = setup.charger;
  const powerW = gridLimitW === null ? Infinity : minPowerW;
  return {
    charge: priority === 'fastest' ? { powerW, cause: 'setting' } : null,
    reason: { kind: 'unplugged' },
  };
}

function unlimitedIntent(context: ChargerContext): Intent {
  if (context.charger.state === 'fault') return pause({ kind: 'fault' });
  return context.charger.state === 'idle'
    ? intentWhileAway(context)
    : intentFor(context);
}

function offerFor(
  context: ChargerContext,
  { powerW: intendedW, cause }: NonNullable<Intent['charge']>,
  behaviour: CarBehaviour,
): ChargerMemory['offer'] {
  const { now, setup, state } = context.input;
  const { minPowerW, maxPowerW } = setup.charger;
  const last = state.charger.offer;
  const roomW = roomForCarW(context);
  // Following the sun for a full car would only send a stream of commands.
  const wantedW =
    cause === 'surplus' && isNotDrawing(behaviour, now) ? minPowerW : intendedW;
  const powerW =
    Math.min(wantedW, roomW) >= maxPowerW
      ? maxPowerW
      : Math.max(
          minPowerW,
          steadyPowerW(
            wantedW,
            last?.powerW ?? null,
            Math.min(roomW, maxPowerW),
          ),
        );
  const isWakingUp =
    state.charger.idleSince !== null && behaviour.idleSince === null;
  const isSame = powerW === last?.powerW && !isWakingUp;
  return { cause, powerW, since: isSame ? last.since : now };
}

/** How a gateway that has lost the server still gets the car ready. */
function fallbackOf({
  input,
  goal,
  charger,
}: ChargerContext): ChargerPayload['fallback'] {
  const { now, setup, holds } = input;
  if (!goal || (holds.charger === 'stop' && charger.state !== 'idle'))
    return undefined;
  const { minPowerW, maxPowerW, gridLimitW } = setup.charger;
  const overriddenUntil =
    runningAt(overridesOf(setup, 'charger'), now)?.end ?? 0;
  const startAt = toIso(
    Math.max(floorTo(goal.latestStartAt, FALLBACK_STEP_MS), overriddenUntil),
  );
  if (isUncapped(setup.charger)) return { startAt };
  if (gridLimitW === null) return { startAt, powerW: maxPowerW };
  const safeW = floorTo(
    Math.round(goal.dispatch?.lastChanceW ?? 0),
    FALLBACK_STEP_W,
  );
  return { startAt, powerW: Math.max(minPowerW, safeW) };
}

function payloadFor(
  context: ChargerContext,
  offer: ChargerMemory['offer'],
): ChargerPayload {
  const { charger } = context.input.setup;
  if (offer?.powerW === charger.maxPowerW) {
    const isOwnPace = isUncapped(charger) && offer.cause !== 'surplus';
    return isOwnPace
      ? { action: 'start' }
      : { action: 'start', powerW: offer.powerW };
  }
  const fallback =
    offer?.cause === 'deadline' ? undefined : fallbackOf(context);
  return {
    ...(offer ? { action: 'start', powerW: offer.powerW } : { action: 'stop' }),
    ...(fallback && { fallback }),
  };
}

export function decideCharger(
  input: DecideInput,
  charger: ChargerReport,
): ChargerOutcome {
  const { gridLimitW, maxPowerW } = input.setup.charger;
  const context = chargerContext(input, charger);
  const behaviour = watchCar(context);
  const intent = unlimitedIntent(context);
  const isAway = charger.state === 'idle';
  const limitPause = intent.charge && !isAway ? limitPauseOf(context) : null;
  const offer =
    intent.charge && !limitPause
      ? offerFor(context, intent.charge, behaviour)
      : null;
  const isRefusing = isNotDrawing(behaviour, input.now);
  const isTaking = offer !== null && !isAway && !isRefusing;

  let reason: ChargerReason = intent.reason;
  if (limitPause) reason = { kind: 'grid_limit', limitW: gridLimitW ?? 0 };
  if (offer && isRefusing) reason = { kind: 'car_not_drawing' };
  const payload = payloadFor(context, offer);
  return {
    decision: {
      instruction:
        charger.state === 'fault' ? null : { target: 'charger', payload },
      reason,
      isLimited:
        isTaking &&
        roomForCarW(context) < Math.min(intent.charge?.powerW ?? 0, maxPowerW),
    },
    memory: {
      offer,
      turningSince: intent.turningSince ?? null,
      limitPause,
      ...behaviour,
    },
    demand: demandOf(context, {
      offer: isTaking ? offer : null,
      isStarting: reason.kind === 'surplus_starting' && !isRefusing,
    }),
  };
}
