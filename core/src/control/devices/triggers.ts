import {
  allowedMs,
  type DeviceSetup,
  drawsPower,
  latestEditedFirst,
  overridesOf,
  ruleDayAt,
  runningAt,
  type SavedRule,
  surplusQueue,
  usedMsOn,
} from '../../planning/index.ts';
import { MINUTE, type WallClock } from '../../time/index.ts';
import { SETTLED_AFTER_MS } from '../setpoint.ts';
import type { DecisionState } from '../state.ts';
import { surplusDrawW } from '../surplus.ts';
import type { DecideInput } from '../types.ts';

/** A surplus rule rides out a kettle or a small cloud. */
const ENDS_AFTER_SHORT_MS = 2 * MINUTE;

export interface RuleContext {
  input: DecideInput;
  clock: WallClock;
  surplusRules: DecisionState['surplusRules'];
}

export function isTriggered(
  { input, clock, surplusRules }: RuleContext,
  rule: SavedRule,
): boolean {
  if (ruleDayAt(rule, clock) === null) return false;
  switch (rule.trigger) {
    case 'time':
      return true;
    case 'price':
      return (
        runningAt(input.dispatch?.lowPriceTimes[rule.id], input.now) !==
        undefined
      );
    case 'surplus':
      return rule.id in surplusRules;
  }
}

function hasRuntimeLeft(
  { input, clock }: RuleContext,
  rule: SavedRule,
): boolean {
  const day = ruleDayAt(rule, clock);
  return (
    day !== null &&
    usedMsOn(day, input.state.runtimes[rule.id], input.now) < allowedMs(rule)
  );
}

/** Of the rules that apply to a device now, the one that was edited last. */
export function winningRule(
  context: RuleContext,
  device: DeviceSetup,
): SavedRule | undefined {
  return latestEditedFirst(device.rules).find(
    rule => isTriggered(context, rule) && hasRuntimeLeft(context, rule),
  );
}

/** What a rule that applies takes from the surplus, and so from younger rules. */
function shareW(
  context: RuleContext,
  device: DeviceSetup,
  rule: SavedRule,
): number {
  const { now, setup, holds, state } = context.input;
  const imposed =
    holds.devices[device.id] ??
    runningAt(overridesOf(setup, 'device', device.id), now);
  const since = state.runtimes[rule.id]?.since ?? now;
  const isStarting =
    drawsPower(imposed?.action ?? rule.action) &&
    now - since < SETTLED_AFTER_MS &&
    winningRule(context, device) === rule;
  const expectedW = Math.max(
    rule.thresholdW ?? 0,
    state.devices[device.id]?.drawW ?? 0,
  );
  return Math.max(
    surplusDrawW(context.input, device),
    isStarting ? expectedW : 0,
  );
}

/** Hands the surplus out once, oldest rule first. */
export function shareSurplus(
  { input, clock }: Omit<RuleContext, 'surplusRules'>,
  devices: DeviceSetup[],
  surplusW: number,
): RuleContext {
  const context: RuleContext = { input, clock, surplusRules: {} };
  const sharesW = new Map<string, number>();
  let leftW = surplusW;
  for (const { device, rule } of surplusQueue(devices)) {
    const ownW = sharesW.get(device.id) ?? 0;
    const before = input.state.surplusRules[rule.id];
    const shortSince = before?.shortSince ?? input.now;
    if (leftW + ownW > (rule.thresholdW ?? 0)) {
      context.surplusRules[rule.id] = { shortSince: null };
    } else if (before && input.now - shortSince < ENDS_AFTER_SHORT_MS) {
      context.surplusRules[rule.id] = { shortSince };
    }
    const takenW = Math.max(ownW, shareW(context, device, rule));
    sharesW.set(device.id, takenW);
    leftW -= takenW - ownW;
  }
  return context;
}
