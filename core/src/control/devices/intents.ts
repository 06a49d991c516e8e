import type { DeviceAction, DeviceReason } from '../../contract/index.ts';
import type { DeviceKind } from '../../energy/index.ts';
import { netLoadW, type Report } from '../../forecast/index.ts';
import {
  type DeviceSetup,
  drawsPower,
  latestEditedFirst,
  overridesOf,
  runningAt,
  type SavedRule,
} from '../../planning/index.ts';
import { MINUTE, toIso } from '../../time/index.ts';
import type { DeviceMemory } from '../state.ts';
import { isTriggered, type RuleContext } from './triggers.ts';

/** How long a rule leaves a device as it was switched. Compressors need longer. */
const REST_MS: Record<DeviceKind, number> = {
  heat_pump: 15 * MINUTE,
  socket: 5 * MINUTE,
  appliance_meter: 0,
};

export interface DeviceContext extends RuleContext {
  device: DeviceSetup;
  reported: Report['devices'][number];
  memory: DeviceMemory;
}

interface Intent extends Pick<DeviceMemory, 'action' | 'undo' | 'ruleId'> {
  reason: DeviceReason;
}

export function presentAction({
  memory,
  reported,
}: DeviceContext): DeviceAction {
  return memory.action ?? (reported.isOn ? 'on' : 'off');
}

/** "On" always ends in "off". Nothing else ends in a device going on that was off. */
function undoOf(context: DeviceContext, action: DeviceAction): DeviceAction {
  const before = context.memory.undo ?? presentAction(context);
  if (action === 'on' || before === 'off') return 'off';
  return action === 'boost' ? 'normal' : before;
}

/** Undoes what was done until a report shows it, and then leaves the device alone. */
function release(context: DeviceContext): Intent {
  const { input, device, memory, reported } = context;
  const spent = latestEditedFirst(device.rules).find(rule =>
    isTriggered(context, rule),
  );
  const reason: DeviceReason = spent
    ? { kind: 'runtime_used', ruleId: spent.id }
    : { kind: 'no_rule' };
  const isUndone =
    reported.isOn === (memory.action !== 'off') &&
    input.now - (memory.switchedAt ?? 0) >= REST_MS[device.kind];
  return {
    action: memory.undo ?? (isUndone ? null : memory.action),
    undo: null,
    ruleId: null,
    reason,
  };
}

function wouldPassGridLimit(
  context: DeviceContext,
  action: DeviceAction,
): boolean {
  const { input, memory, reported } = context;
  if (!drawsPower(action) || presentAction(context) === action) return false;
  const extraW = (memory.drawW ?? 0) - reported.powerW;
  return (
    netLoadW(input.report) + extraW >
    (input.setup.charger.gridLimitW ?? Infinity)
  );
}

export function intentOfRules(
  context: DeviceContext,
  rule: SavedRule | undefined,
): Intent {
  const { input, device, memory } = context;
  const { action, undo, ruleId } = memory;
  const unchanged = { action, undo, ruleId };
  if (rule && wouldPassGridLimit(context, rule.action)) {
    return { ...unchanged, reason: { kind: 'grid_limit' } };
  }
  const intent: Intent = rule
    ? {
        action: rule.action,
        undo: undoOf(context, rule.action),
        ruleId: rule.id,
        reason: { kind: 'rule', ruleId: rule.id },
      }
    : release(context);
  const restsUntil = (memory.switchedAt ?? 0) + REST_MS[device.kind];
  const mustRest =
    input.now < restsUntil && intent.reason.kind !== 'runtime_used';
  return mustRest && intent.action && intent.action !== presentAction(context)
    ? {
        ...unchanged,
        reason: {
          kind: 'resting',
          next: intent.action,
          until: toIso(restsUntil),
        },
      }
    : intent;
}

export function intentOfOverride(context: DeviceContext): Intent | null {
  const { input, device } = context;
  const override = runningAt(
    overridesOf(input.setup, 'device', device.id),
    input.now,
  );
  if (!override) return null;
  const { action, end } = override;
  return {
    action,
    undo: undoOf(context, action),
    ruleId: null,
    reason: { kind: 'override', until: toIso(end) },
  };
}

/** A switch to what a rule wants anyway is undone with that rule. */
export function intentOfUser(
  context: DeviceContext,
  action: DeviceAction,
  rule: SavedRule | undefined,
): Intent {
  const reason = { kind: 'user_switch' } as const;
  return rule?.action === action
    ? { action, undo: undoOf(context, action), ruleId: rule.id, reason }
    : { action, undo: null, ruleId: null, reason };
}
