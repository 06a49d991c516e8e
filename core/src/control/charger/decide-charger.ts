import type { ChargerPayload, ChargerReason } from '../../contract/index.ts';
import { isUncapped, overridesOf, runningAt } from '../../planning/index.ts';
import { floorTo, MINUTE, toIso } from '../../time/index.ts';
import { steadyPowerW } from '../setpoint.ts';
import type { ChargerMemory } from '../state.ts';
import type { ChargerVerdict, DecideInput } from '../types.ts';
import {
  type ChargerContext,
  chargerContext,
  type ChargerReport,
  pause,
  type Wish,
} from './context.ts';
import { type CarDemand, demandOf } from './demand.ts';
import { roomForCarW, squeeze } from './grid-limit.ts';
import { wishFor } from './precedence.ts';
import { type Habits, isNotDrawing, watchCar } from './watch-car.ts';

// A fallback moves in coarse steps, since each change of it is a new command.
const FALLBACK_STEP_MS = 5 * MINUTE;
const FALLBACK_STEP_W = 250;

interface ChargerOutcome {
  verdict: ChargerVerdict;
  memory: ChargerMemory;
  demand: CarDemand;
}

/** What the charger should do for a car that arrives before the server hears of it. */
function wishWhileAway({ input: { setup } }: ChargerContext): Wish {
  const { priority, gridLimitW, minPowerW } = setup.charger;
  const powerW = gridLimitW === null ? Infinity : minPowerW;
  return {
    charge: priority === 'fastest' ? { powerW, drive: 'setting' } : null,
    reason: { kind: 'unplugged' },
  };
}

function unlimitedWish(context: ChargerContext): Wish {
  if (context.charger.state === 'fault') return pause({ kind: 'fault' });
  return context.charger.state === 'idle'
    ? wishWhileAway(context)
    : wishFor(context);
}

function offerFor(
  context: ChargerContext,
  { powerW: wishedW, drive }: NonNullable<Wish['charge']>,
  habits: Habits,
): ChargerMemory['offer'] {
  const { now, setup, state } = context.input;
  const { minPowerW, maxPowerW } = setup.charger;
  const last = state.charger.offer;
  const roomW = roomForCarW(context);
  // Following the sun for a full car would only send a stream of commands.
  const wantedW =
    drive === 'surplus' && isNotDrawing(habits, now) ? minPowerW : wishedW;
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
    state.charger.idleSince !== null && habits.idleSince === null;
  const isSame = powerW === last?.powerW && !isWakingUp;
  return { drive, powerW, since: isSame ? last.since : now };
}

/** How a gateway that has lost the server still gets the car ready. */
function fallbackOf({
  input,
  duty,
  charger,
}: ChargerContext): ChargerPayload['fallback'] {
  const { now, setup, holds } = input;
  if (!duty || (holds.charger === 'stop' && charger.state !== 'idle'))
    return undefined;
  const { minPowerW, maxPowerW, gridLimitW } = setup.charger;
  const overriddenUntil =
    runningAt(overridesOf(setup, 'charger'), now)?.end ?? 0;
  const startAt = toIso(
    Math.max(floorTo(duty.latestStartAt, FALLBACK_STEP_MS), overriddenUntil),
  );
  if (isUncapped(setup.charger)) return { startAt };
  if (gridLimitW === null) return { startAt, powerW: maxPowerW };
  const safeW = floorTo(
    Math.round(duty.agenda?.lastChanceW ?? 0),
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
    const isOwnPace = isUncapped(charger) && offer.drive !== 'surplus';
    return isOwnPace
      ? { action: 'start' }
      : { action: 'start', powerW: offer.powerW };
  }
  const fallback =
    offer?.drive === 'deadline' ? undefined : fallbackOf(context);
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
  const habits = watchCar(context);
  const wish = unlimitedWish(context);
  const isAway = charger.state === 'idle';
  const squeezed = wish.charge && !isAway ? squeeze(context) : null;
  const offer =
    wish.charge && !squeezed ? offerFor(context, wish.charge, habits) : null;
  const isRefusing = isNotDrawing(habits, input.now);
  const isTaking = offer !== null && !isAway && !isRefusing;

  let reason: ChargerReason = wish.reason;
  if (squeezed) reason = { kind: 'grid_limit', limitW: gridLimitW ?? 0 };
  if (offer && isRefusing) reason = { kind: 'car_not_drawing' };
  const payload = payloadFor(context, offer);
  return {
    verdict: {
      instruction:
        charger.state === 'fault' ? null : { target: 'charger', payload },
      reason,
      isLimited:
        isTaking &&
        roomForCarW(context) < Math.min(wish.charge?.powerW ?? 0, maxPowerW),
    },
    memory: {
      offer,
      turningSince: wish.turningSince ?? null,
      squeezed,
      ...habits,
    },
    demand: demandOf(context, {
      offer: isTaking ? offer : null,
      isStarting: reason.kind === 'surplus_starting' && !isRefusing,
    }),
  };
}
