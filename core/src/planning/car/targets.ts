import { departuresIn } from '../../charging/index.ts';
import type { ScheduleMode } from '../../contract/index.ts';
import { HORIZON_MS } from '../../forecast/index.ts';
import { floorTo, HOUR, type Instant, MINUTE } from '../../time/index.ts';
import type { Situation } from '../types.ts';

/** Also the time that a gateway waits for the server before it acts alone. */
const DEFAULT_MARGIN_MS = 15 * MINUTE;
/** Less than this is rounding, not energy. */
export const TRACE_WH = 0.01;

/** One departure of a schedule, with what the car still needs for it. */
export interface ChargeTarget {
  scheduleId: string;
  mode: ScheduleMode;
  dueAt: Instant;
  /** When the plan means to be done: a margin before `dueAt`. */
  finishBy: Instant;
  targetWh: number;
  remainingWh: number;
}

type Circumstances = Pick<Situation, 'now' | 'setup' | 'stay'>;

/**
 * The targets of this stay, met or not, soonest first. All count from plug-in,
 * so one that asks no more than an earlier one is left out.
 */
export function targetsOfStay({
  now,
  setup,
  stay,
}: Circumstances): ChargeTarget[] {
  const { schedules, priority, marginMs = DEFAULT_MARGIN_MS } = setup.charger;
  if (priority === 'fastest' || schedules.length === 0) return [];
  // From plug-in, since a target that is past its time is still to be met.
  const start = Math.max(stay?.pluggedInAt ?? now, now - HORIZON_MS);
  const span = { start, end: now + HORIZON_MS };
  const departures = departuresIn(schedules, span, setup.timezone);
  const targets: ChargeTarget[] = [];
  for (const { schedule, dueAt } of departures) {
    const targetWh = schedule.targetKwh * 1000;
    const asksMore = targetWh > (targets.at(-1)?.targetWh ?? 0);
    if (!asksMore || dueAt <= schedule.editedAt) continue;
    targets.push({
      scheduleId: schedule.id,
      mode: schedule.mode,
      dueAt,
      finishBy: dueAt - marginMs,
      targetWh,
      remainingWh: Math.max(0, targetWh - (stay?.energyWh ?? 0)),
    });
  }
  return targets;
}

export function isUnmet({ remainingWh }: ChargeTarget): boolean {
  return remainingWh > TRACE_WH;
}

/** The targets that the car still has to reach, late ones too, soonest first. */
export function unmetTargets(circumstances: Circumstances): ChargeTarget[] {
  return targetsOfStay(circumstances).filter(isUnmet);
}

/** Changes with any edit that makes a plan for these targets useless. */
export function keyOfTargets(targets: ChargeTarget[]): string {
  return targets
    .map(({ dueAt, targetWh, mode }) => `${dueAt} ${mode} ${targetWh}`)
    .join();
}

/** The last whole minute from which `powerW` still meets every target. */
export function latestStart(targets: ChargeTarget[], powerW: number): Instant {
  const starts = targets.map(
    ({ finishBy, remainingWh }) => finishBy - (remainingWh / powerW) * HOUR,
  );
  return floorTo(Math.round(Math.min(...starts)), MINUTE);
}
