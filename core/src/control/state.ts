import type { BatteryReason, DeviceAction } from '../contract/index.ts';
import type { Runtime } from '../planning/index.ts';
import type { Instant } from '../time/index.ts';

/** What has the car charge: the surplus, a block, the lack of time, or a setting. */
export type ChargeCause = 'surplus' | 'plan' | 'deadline' | 'setting';

export interface ChargerMemory {
  /** Null while the car is paused. `since` is when it began to answer this power. */
  offer: { cause: ChargeCause; powerW: number; since: Instant } | null;
  /** Since when the surplus has spoken for a start or a stop. */
  turningSince: Instant | null;
  /** Set while the grid limit has the car paused, with since when there is room. */
  limitPause: { roomSince: Instant | null } | null;
  /** Since when the car has taken nothing of what it is offered. */
  idleSince: Instant | null;
  /** What the car takes when it is offered more, and the most of that this stay. */
  rateW: number | null;
  bestRateW: number | null;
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

/** What `decide` remembers. It is plain JSON, and changes only with events. */
export interface DecisionState {
  charger: ChargerMemory;
  battery: BatteryMemory | null;
  /** By device id. */
  devices: Record<string, DeviceMemory>;
  /** By rule id. */
  runtimes: Record<string, Runtime>;
  /** By id, the surplus rules that apply, with since when they have had too little. */
  surplusRules: Record<string, { shortSince: Instant | null }>;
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
