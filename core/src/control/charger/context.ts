import type { ChargerReason, GatewayMessage } from '../../contract/index.ts';
import {
  type DispatchSchedule,
  type ChargeSlot,
  type ChargeTarget,
  isUnmet,
  keyOfTargets,
  latestStart,
  runningAt,
  surePowerW,
  targetsOfStay,
} from '../../planning/index.ts';
import type { Instant } from '../../time/index.ts';
import type { ChargeCause } from '../state.ts';
import { surplusW } from '../surplus.ts';
import type { DecideInput } from '../types.ts';

export type ChargerReport = NonNullable<GatewayMessage['charger']>;

/** What the charger should do, before the grid limit has its say. */
export interface Intent {
  /** Null pauses. Infinite power is all that the charger has. */
  charge: { powerW: number; cause: ChargeCause } | null;
  reason: ChargerReason;
  /** Since when the surplus has spoken for the opposite. */
  turningSince?: Instant;
}

/** The target that the automation is working toward. */
interface Goal {
  target: ChargeTarget;
  latestStartAt: Instant;
  /** Null until there is a plan for exactly these targets. */
  dispatch: DispatchSchedule['charger'];
  slot: ChargeSlot | undefined;
}

/** What one decision for the charger goes by. */
export interface ChargerContext {
  input: DecideInput;
  charger: ChargerReport;
  /** Of this stay, whether met or not. */
  targets: ChargeTarget[];
  /** Null with no target left, and in manual mode. */
  goal: Goal | null;
  /** What the sun has for the car. */
  sunW: number;
}

export const pause = (reason: ChargerReason): Intent => ({
  charge: null,
  reason,
});

export const flatOut = (
  reason: ChargerReason,
  cause: ChargeCause = 'setting',
): Intent => ({
  charge: { powerW: Infinity, cause },
  reason,
});

function goalOf(
  { now, setup, state, dispatch }: DecideInput,
  unmet: ChargeTarget[],
): Goal | null {
  const [target] = unmet;
  if (!target || setup.optimisationMode === 'manual') return null;
  // A plan still serves the later targets once the earlier ones are met.
  const planned = dispatch?.charger?.targetsKey.endsWith(keyOfTargets(unmet))
    ? dispatch.charger
    : null;
  const powerW = Math.min(
    surePowerW(setup.charger, state.charger),
    planned?.lastChanceW ?? setup.charger.gridLimitW ?? Infinity,
  );
  return {
    target,
    latestStartAt: latestStart(unmet, powerW),
    dispatch: planned,
    slot: runningAt(planned?.slots, now),
  };
}

export function chargerContext(
  input: DecideInput,
  charger: ChargerReport,
): ChargerContext {
  const targets = targetsOfStay(input);
  const goal = goalOf(input, targets.filter(isUnmet));
  const storingW = Math.max(0, -(input.report.batteryW ?? 0));
  const sunW = surplusW(input) + (goal?.slot?.usesSun ? storingW : 0);
  return { input, charger, targets, goal, sunW: Math.max(0, Math.round(sunW)) };
}
