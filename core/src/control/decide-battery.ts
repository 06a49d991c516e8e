import {
  type BatteryMode,
  type BatteryReason,
  FULL_SOC,
} from '../contract/index.ts';
import { netLoadW, type Report } from '../forecast/index.ts';
import { overridesOf, runningAt } from '../planning/index.ts';
import { toIso } from '../time/index.ts';
import type { CarDemand } from './charger/demand.ts';
import { firstIntent } from './first-intent.ts';
import { steadyPowerW } from './setpoint.ts';
import type { BatteryMemory } from './state.ts';
import type { BatteryDecision, DecideInput } from './types.ts';

/** How far above the reserve a battery must rise before it gives again. */
const RESERVE_RELEASE_SOC = 1;
const LEAST_GRID_CHARGE_W = 200;

interface BatteryContext {
  input: DecideInput;
  car: CarDemand;
}

interface Intent {
  action: BatteryMode;
  reason: BatteryReason;
  targetSoc?: number;
  powerW?: number;
}

type IntentSource = (context: BatteryContext) => Intent | null;

const hasReached = ({ soc = 0 }: Report, targetSoc = 100): boolean =>
  soc >= Math.min(targetSoc, FULL_SOC);

/** Charging from the grid goes back to automatic once it is at its level. */
export function hasBatteryHoldEnded({ holds, report }: DecideInput): boolean {
  return (
    holds.battery?.action === 'grid_charge' &&
    hasReached(report, holds.battery.targetSoc)
  );
}

const usersCommand: IntentSource = ({ input }) => {
  const hold = input.holds.battery;
  if (hold?.action === 'hold')
    return { action: 'hold', reason: { kind: 'user_hold' } };
  if (hold?.action !== 'grid_charge' || hasBatteryHoldEnded(input)) return null;
  const { targetSoc = 100 } = hold;
  return {
    action: 'grid_charge',
    targetSoc,
    reason: { kind: 'user_charge', targetSoc },
  };
};

const overriddenBlock: IntentSource = ({ input: { setup, now } }) => {
  const override = runningAt(overridesOf(setup, 'battery'), now);
  if (!override) return null;
  return {
    action: override.action,
    reason: { kind: 'override', until: toIso(override.end) },
    ...(override.action === 'grid_charge' && { targetSoc: 100 }),
  };
};

const plannedBlock: IntentSource = ({
  input: { setup, dispatch, now, report },
}) => {
  const slot = runningAt(dispatch?.battery, now);
  if (!slot || setup.optimisationMode === 'manual') return null;
  const { action, targetSoc, end } = slot;
  return action === 'grid_charge' && !hasReached(report, targetSoc)
    ? { action, targetSoc, reason: { kind: 'cheap_charge', targetSoc } }
    : {
        action: 'hold',
        reason: { kind: 'saving_for_later', until: toIso(end) },
      };
};

const carCharging: IntentSource = ({ car }) =>
  car.isBuying ? { action: 'hold', reason: { kind: 'car_charging' } } : null;

/** The first that has an intent wins, within the grid limit and the reserve. */
const PRECEDENCE: IntentSource[] = [
  usersCommand,
  overriddenBlock,
  plannedBlock,
  carCharging,
];

const SELF_USE: Intent = { action: 'auto', reason: { kind: 'self_use' } };

function withinGridLimit(
  intent: Intent,
  { input, car }: BatteryContext,
): Intent {
  const { setup, report, state } = input;
  const { gridLimitW } = setup.charger;
  if (gridLimitW === null || intent.action === 'auto') return intent;
  const besideHouseW = gridLimitW - netLoadW(report);
  if (besideHouseW < 0)
    return { action: 'auto', reason: { kind: 'grid_limit' } };
  if (intent.action === 'hold') return intent;
  const roomW = besideHouseW - car.powerW;
  if (roomW < LEAST_GRID_CHARGE_W)
    return { action: 'hold', reason: { kind: 'grid_limit' } };
  const mostW = setup.battery.maxPowerW ?? Infinity;
  return {
    ...intent,
    powerW: steadyPowerW(mostW, state.battery?.powerW ?? null, roomW),
  };
}

/** With no level reported, the gateway alone keeps the reserve that it is told. */
function aboveReserve(intent: Intent, { input }: BatteryContext): Intent {
  const { soc } = input.report;
  if (soc === undefined) return intent;
  const { reserveSoc } = input.setup.battery;
  const wasAtReserve = input.state.battery?.reason === 'at_reserve';
  const floorSoc = reserveSoc + (wasAtReserve ? RESERVE_RELEASE_SOC : 0);
  return intent.action === 'auto' && soc <= floorSoc
    ? { action: 'hold', reason: { kind: 'at_reserve', reserveSoc } }
    : intent;
}

export function decideBattery(context: BatteryContext): {
  decision: BatteryDecision;
  memory: BatteryMemory;
} {
  const intent = firstIntent(PRECEDENCE, context) ?? SELF_USE;
  const { reason, ...order } = aboveReserve(
    withinGridLimit(intent, context),
    context,
  );
  const { reserveSoc } = context.input.setup.battery;
  return {
    decision: {
      instruction: { target: 'battery', payload: { ...order, reserveSoc } },
      reason,
    },
    memory: { reason: reason.kind, powerW: order.powerW ?? null },
  };
}
