import {
  type BatteryMode,
  type BatteryReason,
  FULL_SOC,
} from '../contract/index.ts';
import { netLoadW, type Report } from '../forecast/index.ts';
import { overridesOf, runningAt } from '../planning/index.ts';
import { toIso } from '../time/index.ts';
import type { CarDemand } from './charger/demand.ts';
import { firstWish } from './first-wish.ts';
import { steadyPowerW } from './setpoint.ts';
import type { BatteryMemory } from './state.ts';
import type { BatteryVerdict, DecideInput } from './types.ts';

/** How far above the reserve a battery must rise before it gives again. */
const RESERVE_RELEASE_SOC = 1;
const LEAST_GRID_CHARGE_W = 200;

interface BatteryContext {
  input: DecideInput;
  car: CarDemand;
}

interface Wish {
  action: BatteryMode;
  reason: BatteryReason;
  targetSoc?: number;
  powerW?: number;
}

type Claim = (context: BatteryContext) => Wish | null;

const hasReached = ({ soc = 0 }: Report, targetSoc = 100): boolean =>
  soc >= Math.min(targetSoc, FULL_SOC);

/** Charging from the grid goes back to automatic once it is at its level. */
export function hasBatteryHoldEnded({ holds, report }: DecideInput): boolean {
  return (
    holds.battery?.action === 'grid_charge' &&
    hasReached(report, holds.battery.targetSoc)
  );
}

const usersCommand: Claim = ({ input }) => {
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

const overriddenBlock: Claim = ({ input: { setup, now } }) => {
  const override = runningAt(overridesOf(setup, 'battery'), now);
  if (!override) return null;
  return {
    action: override.action,
    reason: { kind: 'override', until: toIso(override.end) },
    ...(override.action === 'grid_charge' && { targetSoc: 100 }),
  };
};

const plannedBlock: Claim = ({ input: { setup, agenda, now, report } }) => {
  const slot = runningAt(agenda?.battery, now);
  if (!slot || setup.optimisationMode === 'manual') return null;
  const { action, targetSoc, end } = slot;
  return action === 'grid_charge' && !hasReached(report, targetSoc)
    ? { action, targetSoc, reason: { kind: 'cheap_charge', targetSoc } }
    : {
        action: 'hold',
        reason: { kind: 'saving_for_later', until: toIso(end) },
      };
};

const carCharging: Claim = ({ car }) =>
  car.isBuying ? { action: 'hold', reason: { kind: 'car_charging' } } : null;

/** The first that has a wish gets its way, within the grid limit and the reserve. */
const PRECEDENCE: Claim[] = [
  usersCommand,
  overriddenBlock,
  plannedBlock,
  carCharging,
];

const SELF_USE: Wish = { action: 'auto', reason: { kind: 'self_use' } };

function withinGridLimit(wish: Wish, { input, car }: BatteryContext): Wish {
  const { setup, report, state } = input;
  const { gridLimitW } = setup.charger;
  if (gridLimitW === null || wish.action === 'auto') return wish;
  const besideHouseW = gridLimitW - netLoadW(report);
  if (besideHouseW < 0)
    return { action: 'auto', reason: { kind: 'grid_limit' } };
  if (wish.action === 'hold') return wish;
  const roomW = besideHouseW - car.powerW;
  if (roomW < LEAST_GRID_CHARGE_W)
    return { action: 'hold', reason: { kind: 'grid_limit' } };
  const mostW = setup.battery.maxPowerW ?? Infinity;
  return {
    ...wish,
    powerW: steadyPowerW(mostW, state.battery?.powerW ?? null, roomW),
  };
}

/** With no level reported, the gateway alone keeps the reserve that it is told. */
function aboveReserve(wish: Wish, { input }: BatteryContext): Wish {
  const { soc } = input.report;
  if (soc === undefined) return wish;
  const { reserveSoc } = input.setup.battery;
  const wasAtReserve = input.state.battery?.reason === 'at_reserve';
  const floorSoc = reserveSoc + (wasAtReserve ? RESERVE_RELEASE_SOC : 0);
  return wish.action === 'auto' && soc <= floorSoc
    ? { action: 'hold', reason: { kind: 'at_reserve', reserveSoc } }
    : wish;
}

export function decideBattery(context: BatteryContext): {
  verdict: BatteryVerdict;
  memory: BatteryMemory;
} {
  const wish = firstWish(PRECEDENCE, context) ?? SELF_USE;
  const { reason, ...order } = aboveReserve(
    withinGridLimit(wish, context),
    context,
  );
  const { reserveSoc } = context.input.setup.battery;
  return {
    verdict: {
      instruction: { target: 'battery', payload: { ...order, reserveSoc } },
      reason,
    },
    memory: { reason: reason.kind, powerW: order.powerW ?? null },
  };
}
