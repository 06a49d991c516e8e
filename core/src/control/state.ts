import type { BatteryReason, DeviceAction } from '../contract/index.ts';
import type { CarRates, Runtime } from '../planning/index.ts';
import type { Instant } from '../time/index.ts';

/** What has the car charge: the surplus, a block, the lack of time, or a setting. */
export type ChargeCause = 'surplus' | 'plan' | 'deadline' | 'setting';

export interface ChargerMemory extends CarRates {
  /** Null while the car is paused. `since` is when it began to answer this power. */
  offer: { cause: ChargeCause; powerW: number; since: Instant } | null;
  /** Since when the surplus has spoken for a start or a stop. */
  turningSince: Instant | null;
  /** Set while the grid limit has the car paused, with since when there is room. */
  limitPause: { roomSince: Instant | null } | null;
  /** Since when the car has taken nothing of what it is offered. */
  idleSince: Instant | null;
  /** Set while the charger gives more than it is told to. */
  overdraw?: { since: Instant; hasLasted: boolean } | null;
}

export interface BatteryMemory {
  reason: BatteryReason['kind'];
  /** The cap on charging from the grid, while there is one. */
  powerW: number | null;
}

export interface DeviceMemory {
  /** What it is being told. Null while it is left alone. */
  action: DeviceAction | null;
  /** What undoes the doing of a rule or an override. */
  undo: DeviceAction | null;
  /** The rule that wanted `action`. */
  ruleId: string | null;
  switchedAt: Instant | null;
  /** What its rules want, whether or not they get it, and since when. */
  ruling: { action: DeviceAction | null; since: Instant };
  drawW: number | null;
}

/**
 * What `decide` remembers. It is plain JSON, and changes only with events. It is
 * also stored, so a field that is added here must be optional.
 */
export interface DecisionState {
  charger: ChargerMemory;
  battery: BatteryMemory | null;
  /** By device id. */
  devices: Record<string, DeviceMemory>;
  /** By rule id. */
  runtimes: Record<string, Runtime>;
  /** By id, the surplus rules that apply, with since when they have had too little. */
  surplusRules: Record<string, { shortSince: Instant | null }>;
  /** Since when the site has been over its grid limit, with the car left out. */
  overLimitSince?: Instant | null;
}

export const INITIAL_DECISION_STATE: DecisionState = {
  charger: {
    offer: null,
    turningSince: null,
    limitPause: null,
    idleSince: null,
    rateW: null,
    bestRateW: null,
  },
  battery: null,
  devices: {},
  runtimes: {},
  surplusRules: {},
};
