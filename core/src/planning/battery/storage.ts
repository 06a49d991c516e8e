import { group, sum } from 'd3-array';
import { type BatteryMode, isSized } from '../../contract/index.ts';
import { HORIZON_MS } from '../../forecast/index.ts';
import { overlapOf } from '../../time/index.ts';
import type { BlockDraft } from '../blocks.ts';
import { buysPower, type Run } from '../car/runs.ts';
import { runningAt } from '../intervals.ts';
import { overridesOf } from '../overrides.ts';
import { edgesOf, type TimeStep, timeStepsOf } from '../time-steps.ts';
import type { PlanInput } from '../types.ts';

/** What is left of a kWh on its way in, and again on its way out. */
export const ONE_WAY_EFFICIENCY = 0.95;

/** A battery, with its energy counted from the reserve up. */
export interface Storage {
  capacityWh: number;
  usableWh: number;
  /** Below zero while the battery is under its reserve. */
  storedWh: number;
  maxPowerW: number;
}

export interface Choice extends Pick<BlockDraft, 'reason' | 'overrideId'> {
  action: BatteryMode;
}

/** A time step, as the battery meets it. */
export interface BatteryStep {
  time: TimeStep;
  carW: number;
  /** The most that it can take in, within its own power and the grid limit. */
  intakeW: number;
  isCheap: boolean;
  /** What it must do here, whatever that costs. */
  imposed: Choice | null;
}

/** Null until the battery's size and level are known. */
export function storageOf({ setup, report }: PlanInput): Storage | null {
  if (!isSized(setup.battery) || report?.soc === undefined) return null;
  const { capacityKwh, maxPowerW, reserveSoc } = setup.battery;
  const capacityWh = capacityKwh * 1000;
  return {
    capacityWh,
    usableWh: (capacityWh * (100 - reserveSoc)) / 100,
    storedWh: (capacityWh * (report.soc - reserveSoc)) / 100,
    maxPowerW,
  };
}

export function socAt(
  { capacityWh, usableWh }: Storage,
  storedWh: number,
): number {
  return 100 - (100 * (usableWh - storedWh)) / capacityWh;
}

export function storedWhAt(
  { capacityWh, usableWh }: Storage,
  soc: number,
): number {
  return usableWh - (capacityWh * (100 - soc)) / 100;
}

export function batteryStepsOf(
  input: PlanInput,
  storage: Storage,
  carRuns: Run[],
): BatteryStep[] {
  const { now, setup, holds, forecast } = input;
  const overrides = overridesOf(setup, 'battery');
  const runsByQuarter = group(carRuns, ({ step }) => step.index);

  const imposedOn = (time: TimeStep, runs: Run[]): Choice | null => {
    if (holds.battery?.action === 'hold')
      return { action: 'hold', reason: 'user_command' };
    const override = runningAt(overrides, time.start);
    if (override)
      return {
        action: override.action,
        reason: 'override',
        overrideId: override.id,
      };
    return runs.some(buysPower)
      ? { action: 'hold', reason: 'car_charging' }
      : null;
  };

  const span = { start: now, end: now + HORIZON_MS };
  return timeStepsOf(forecast, span, edgesOf(overrides)).map(time => {
    const runs = runsByQuarter.get(time.index) ?? [];
    const carW =
      sum(runs, run => run.powerW * overlapOf(run, time)) /
      (time.end - time.start);
    const roomW = (setup.charger.gridLimitW ?? Infinity) + time.surplusW - carW;
    return {
      time,
      carW,
      intakeW: Math.max(0, Math.min(storage.maxPowerW, roomW)),
      isCheap: forecast.isCheap[time.index] ?? false,
      imposed: imposedOn(time, runs),
    };
  });
}

/** What the store gains by itself from a surplus, or loses to a lack. */
export function selfUseWh(
  { maxPowerW }: Storage,
  step: BatteryStep,
  surplusW: number,
): number {
  const powerW = Math.max(
    -maxPowerW,
    Math.min(maxPowerW, surplusW - step.carW),
  );
  const wh = powerW * step.time.hours;
  return wh > 0 ? wh * ONE_WAY_EFFICIENCY : wh / ONE_WAY_EFFICIENCY;
}

/** The most that the store can gain, from the sun and the grid together. */
export function mostGainWh({ intakeW, time }: BatteryStep): number {
  return intakeW * time.hours * ONE_WAY_EFFICIENCY;
}
