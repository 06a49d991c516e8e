import type {
  BatteryReason,
  ChargerReason,
  DeviceReason,
  Instruction,
} from '../contract/index.ts';
import type { Report } from '../forecast/index.ts';
import type { DispatchSchedule, Situation } from '../planning/index.ts';
import type { DecisionState } from './state.ts';

export interface DecideInput extends Situation {
  /** The newest. A backlog never drives control. */
  report: Report;
  /** Null before the first plan. Targets are met without one too. */
  dispatch: DispatchSchedule | null;
  /** What the last decision left, or `INITIAL_DECISION_STATE`. */
  state: DecisionState;
}

type InstructionFor<Target> = Extract<Instruction, { target: Target }>;

export interface ChargerDecision {
  /** Null leaves the charger alone. */
  instruction: InstructionFor<'charger'> | null;
  reason: ChargerReason;
  /** The grid limit holds the car below the power that it would otherwise get. */
  isLimited: boolean;
}

export interface BatteryDecision {
  instruction: InstructionFor<'battery'>;
  reason: BatteryReason;
}

export interface DeviceDecision {
  /** Null leaves the device alone. */
  instruction: InstructionFor<'device'> | null;
  reason: DeviceReason;
}

/** What each target should do now, and why. One that is not reported has none. */
export interface Decision {
  charger: ChargerDecision | null;
  battery: BatteryDecision | null;
  /** By device id. */
  devices: Record<string, DeviceDecision>;
  /** The users' commands that have run their course, and are to be dropped. */
  endedHolds: { charger: boolean; battery: boolean; deviceIds: string[] };
  state: DecisionState;
}
