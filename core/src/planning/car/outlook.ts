import { sum } from 'd3-array';
import type { ChargeOutlook } from '../../contract/index.ts';
import { energyWh, isKnown, valueAt } from '../../energy/index.ts';
import { type Instant, overlapOf, toIso } from '../../time/index.ts';
import type { PlanInput } from '../types.ts';
import { costOf, type Run, runsUpTo, solarWhOf, whOf } from './runs.ts';
import { runsAtOnce } from './schedule-runs.ts';
import { type ChargeTarget, TRACE_WH } from './targets.ts';

export function outlookFor(
  input: PlanInput,
  { scheduleId, dueAt, targetWh, remainingWh }: ChargeTarget,
  planned: { runs: Run[]; latestStartAt: Instant },
): ChargeOutlook {
  const { now, forecast } = input;
  const runs = runsUpTo(planned.runs, remainingWh);
  const atOnce = runsAtOnce(
    input,
    { from: now, wh: remainingWh },
    'user_command',
  );
  const last = whOf(runs) >= remainingWh - TRACE_WH ? runs.at(-1) : undefined;
  const inTimeWh = sum(runs, run =>
    energyWh(run.powerW, overlapOf(run, { start: now, end: dueAt })),
  );
  const isPriced = isKnown(valueAt(forecast.importPrice, 0));
  return {
    scheduleId,
    dueAt: toIso(dueAt),
    targetWh,
    remainingWh,
    onTime: last !== undefined && last.end <= dueAt,
    expectedWh: Math.round(targetWh - remainingWh + inTimeWh),
    startAt: runs[0] ? toIso(runs[0].start) : null,
    doneAt: last ? toIso(last.end) : null,
    latestStartAt: toIso(planned.latestStartAt),
    solarWh: Math.round(solarWhOf(runs)),
    cost: isPriced ? costOf(runs) : null,
    costIfNow: isPriced ? costOf(atOnce) : null,
    isEstimate: runs.some(({ step }) => forecast.isEstimate[step.index]),
  };
}
