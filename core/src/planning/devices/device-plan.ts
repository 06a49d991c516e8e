import { range } from 'd3-array';
import type { DeviceAction } from '../../contract/index.ts';
import { type Column, energyWh, valueAt } from '../../energy/index.ts';
import { HORIZON_MS, quarterIndex } from '../../forecast/index.ts';
import {
  DAY,
  floorTo,
  instantOfWallClock,
  type Interval,
  wallClockAt,
  weekdayAt,
} from '../../time/index.ts';
import type { BlockDraft } from '../blocks.ts';
import { joined, timesWhen, within, without } from '../intervals.ts';
import { overridesOf } from '../overrides.ts';
import type {
  DispatchSchedule,
  DeviceSetup,
  PlanInput,
  SavedRule,
} from '../types.ts';
import { drawsPower, latestEditedFirst, surplusQueue } from './rule-order.ts';
import { allowedMs, dailyWindow, usedMsOn } from './rule-times.ts';

/** By rule id: when its surplus or its price is there. */
type TriggerTimes = Record<string, Interval[]>;

function firstOf(intervals: Interval[], durationMs: number): Interval[] {
  let leftMs = durationMs;
  return intervals.flatMap(({ start, end }) => {
    const takenMs = Math.min(end - start, leftMs);
    leftMs -= takenMs;
    return takenMs > 0 ? [{ start, end: start + takenMs }] : [];
  });
}

/** The part of `times` that a rule's days, hours and runtime allow. */
function allowedPart(
  { now, setup, observed }: PlanInput,
  rule: SavedRule,
  times: Interval[],
): Interval[] {
  const { fromMs, toMs } = dailyWindow(rule);
  const clock = wallClockAt(now, setup.timezone);
  const ahead = within(times, { start: now, end: now + HORIZON_MS });
  const days = range(floorTo(clock - DAY, DAY), clock + HORIZON_MS, DAY);
  return joined(
    days
      .filter(day => rule.days.includes(weekdayAt(day)))
      .flatMap(day => {
        const start = instantOfWallClock(day + fromMs, setup.timezone);
        const end = instantOfWallClock(day + toMs, setup.timezone);
        const usedMs = usedMsOn(day, observed.runtimes[rule.id], now);
        return firstOf(within(ahead, { start, end }), allowedMs(rule) - usedMs);
      }),
  );
}

/** An estimate never sets off a price rule. */
export function lowPriceTimes({
  setup,
  forecast,
}: PlanInput): DispatchSchedule['lowPriceTimes'] {
  const times: TriggerTimes = {};
  for (const { id, priceBelow } of setup.devices.flatMap(
    ({ rules }) => rules,
  )) {
    if (priceBelow === null) continue;
    times[id] = timesWhen(
      forecast,
      index =>
        !forecast.isEstimate[index] &&
        valueAt(forecast.importPrice, index) < priceBelow,
    );
  }
  return times;
}

/** Hands the surplus that the car and the battery leave to the rules, once. */
export function surplusTimes(input: PlanInput, spareW: Column): TriggerTimes {
  const { setup, forecast, observed } = input;
  const leftW = spareW.slice();
  const times: TriggerTimes = {};
  for (const { device, rule } of surplusQueue(setup.devices)) {
    const thresholdW = rule.thresholdW ?? 0;
    const isRunning = Boolean(observed.runtimes[rule.id]?.since);
    const enough = timesWhen(
      forecast,
      index => valueAt(leftW, index) > thresholdW || (index === 0 && isRunning),
    );
    times[rule.id] = enough;
    if (!drawsPower(rule.action)) continue;
    const drawW = observed.devices[device.id]?.drawW ?? thresholdW;
    const quarters = allowedPart(input, rule, enough).flatMap(
      ({ start, end }) =>
        range(quarterIndex(forecast, start), quarterIndex(forecast, end)),
    );
    for (const index of quarters) leftW[index] = valueAt(leftW, index) - drawW;
  }
  return times;
}

export function deviceBlocks(
  input: PlanInput,
  device: DeviceSetup,
  triggers: TriggerTimes,
): BlockDraft[] {
  const drawW = input.observed.devices[device.id]?.drawW ?? null;
  const blockOf = (
    { start, end }: Interval,
    action: DeviceAction,
  ): Omit<BlockDraft, 'reason'> => ({
    start,
    end,
    action,
    energyWh:
      drawsPower(action) && drawW !== null
        ? Math.round(energyWh(drawW, end - start))
        : null,
  });

  const blocks = overridesOf(input.setup, 'device', device.id).map(
    (override): BlockDraft => ({
      ...blockOf(override, override.action),
      reason: 'override',
      overrideId: override.id,
    }),
  );
  for (const rule of latestEditedFirst(device.rules)) {
    const triggered = triggers[rule.id] ?? [
      { start: input.now, end: Infinity },
    ];
    for (const time of allowedPart(input, rule, without(triggered, blocks))) {
      blocks.push({
        ...blockOf(time, rule.action),
        reason: 'rule',
        ruleId: rule.id,
      });
    }
  }
  return blocks;
}
