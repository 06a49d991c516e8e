import type { ChargerReason, GatewayMessage } from '../../contract/index.ts';
import {
  type Agenda,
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
import type { Drive } from '../state.ts';
import { surplusW } from '../surplus.ts';
import type { DecideInput } from '../types.ts';

export type ChargerReport = NonNullable<GatewayMessage['charger']>;

/** What the charger should do, before the grid limit has its say. */
export interface Wish {
  /** Null pauses. Infinite power is all that the charger has. */
  charge: { powerW: number; drive: Drive } | null;
  reason: ChargerReason;
  /** Since when the surplus has spoken for the opposite. */
  turningSince?: Instant;
}

/** The target that the automation is working toward. */
interface Duty {
  target: ChargeTarget;
  latestStartAt: Instant;
  /** Null until there is a plan for exactly these targets. */
  agenda: Agenda['charger'];
  slot: ChargeSlot | undefined;
}

export interface ChargerContext {
  input: DecideInput;
  charger: ChargerReport;
  /** Of this stay, whether met or not. */
  targets: ChargeTarget[];
  /** Null with no target left, and in manual mode. */
  duty: Duty | null;
  /** What the sun has for the car. */
  sunW: number;
}

export const pause = (reason: ChargerReason): Wish => ({
  charge: null,
  reason,
});

export const flatOut = (
  reason: ChargerReason,
  drive: Drive = 'setting',
): Wish => ({
  charge: { powerW: Infinity, drive },
  reason,
});

function dutyOf(
  { now, setup, state, agenda }: DecideInput,
  unmet: ChargeTarget[],
): Duty | null {
  const [target] = unmet;
  if (!target || setup.optimisationMode === 'manual') return null;
  // A plan still serves the later targets once the earlier ones are met.
  const planned = agenda?.charger?.targetsKey.endsWith(keyOfTargets(unmet))
    ? agenda.charger
    : null;
  const powerW = Math.min(
    surePowerW(setup.charger, state.charger.rateW),
    planned?.lastChanceW ?? setup.charger.gridLimitW ?? Infinity,
  );
  return {
    target,
    latestStartAt: latestStart(unmet, powerW),
    agenda: planned,
    slot: runningAt(planned?.slots, now),
  };
}

export function chargerContext(
  input: DecideInput,
  charger: ChargerReport,
): ChargerContext {
  const targets = targetsOfStay(input);
  const duty = dutyOf(input, targets.filter(isUnmet));
  const storingW = Math.max(0, -(input.report.batteryW ?? 0));
  const sunW = surplusW(input) + (duty?.slot?.usesSun ? storingW : 0);
  return { input, charger, targets, duty, sunW: Math.max(0, Math.round(sunW)) };
}
