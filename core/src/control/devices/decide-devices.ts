import {
  ruleDayAt,
  type Runtime,
  type SavedRule,
  usedMsOn,
} from '../../planning/index.ts';
import { wallClockAt } from '../../time/index.ts';
import type { DecisionState } from '../state.ts';
import type { DecideInput, Decision } from '../types.ts';
import { decideDevice } from './decide-device.ts';
import { roomForDevicesW, sheddingOf } from './grid-limit.ts';
import { type RuleContext, shareSurplus } from './triggers.ts';

interface DevicesOutcome {
  decisions: Decision['devices'];
  endedHolds: string[];
  state: Omit<DecisionState, 'charger' | 'battery'>;
}

function runtimeOf(
  { input, clock }: RuleContext,
  rule: SavedRule,
  isFollowed: boolean,
): Runtime | undefined {
  const { now, state } = input;
  const before = state.runtimes[rule.id];
  const day = ruleDayAt(rule, clock);
  if (day === null) return undefined;
  if (before?.day === day && (before.since !== null) === isFollowed)
    return before;
  return {
    day,
    usedMs: usedMsOn(day, before, now),
    since: isFollowed ? now : null,
  };
}

/** `surplusW` is what the car leaves. */
export function decideDevices(
  input: DecideInput,
  surplusW: number,
): DevicesOutcome {
  const { now, setup, report } = input;
  const { decisions, endedHolds, state }: DevicesOutcome = {
    decisions: {},
    endedHolds: [],
    state: { devices: {}, runtimes: {}, surplusRules: {} },
  };
  if (setup.devices.length === 0) return { decisions, endedHolds, state };
  const reports = new Map(
    report.devices.map(reported => [reported.id, reported]),
  );
  const context = shareSurplus(
    { input, clock: wallClockAt(now, setup.timezone) },
    setup.devices.filter(({ key }) => reports.has(key)),
    surplusW,
  );
  state.surplusRules = context.surplusRules;
  const shedding = sheddingOf(input);
  state.overLimitSince = shedding.overLimitSince;
  let roomW = roomForDevicesW(input);
  for (const device of setup.devices) {
    if (device.kind === 'appliance_meter') continue;
    const reported = reports.get(device.key);
    const outcome =
      reported &&
      decideDevice(context, {
        device,
        reported,
        roomW,
        isShed: shedding.deviceIds.includes(device.id),
      });
    roomW -= outcome?.addedW ?? 0;
    const memory = outcome?.memory ?? input.state.devices[device.id];
    if (memory) state.devices[device.id] = memory;
    if (outcome) decisions[device.id] = outcome.decision;
    if (outcome?.hasHoldEnded) endedHolds.push(device.id);
    for (const rule of device.rules) {
      const runtime = runtimeOf(
        context,
        rule,
        outcome?.memory.ruleId === rule.id,
      );
      if (runtime) state.runtimes[rule.id] = runtime;
    }
  }
  return { decisions, endedHolds, state };
}
