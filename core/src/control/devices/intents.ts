import type { DeviceAction, DeviceReason } from '../../contract/index.ts';
import type { Report } from '../../forecast/index.ts';
import {
  type DeviceSetup,
  drawsPower,
  latestEditedFirst,
  overridesOf,
  runningAt,
  type SavedRule,
} from '../../planning/index.ts';
import { toIso } from '../../time/index.ts';
import type { DeviceMemory } from '../state.ts';
import { restEndOf } from './rest.ts';
import { isTriggered, type RuleContext } from './triggers.ts';

export interface DeviceContext extends RuleContext {
  device: DeviceSetup;
  reported: Report['devices'][number];
  memory: DeviceMemory;
  /** What is left under the grid limit. */
  roomW: number;
  /** The grid limit needs it switched back now. */
  isShed: boolean;
}

interface Intent extends Pick<DeviceMemory, 'action' | 'undo' | 'ruleId'> {
  reason: DeviceReason;
}

function presentAction({ memory, reported }: DeviceContext): DeviceAction {
  return memory.action ?? (reported.isOn ? 'on' : 'off');
}

export function wouldSwitch(
  context: DeviceContext,
  action: DeviceAction | null,
): action is DeviceAction {
  return action !== null && action !== presentAction(context);
}

function wouldSwitchOn(
  context: DeviceContext,
  action: DeviceAction | null,
): boolean {
  return drawsPower(action) && wouldSwitch(context, action);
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
    input.now >= restEndOf(device.kind, memory);
  return {
    action: memory.undo ?? (isUndone ? null : memory.action),
    undo: null,
    ruleId: null,
    reason,
  };
}

/** What the device would draw beyond what it does, going by its last known draw. */
export function addedDrawW(
  context: DeviceContext,
  action: DeviceAction | null,
): number {
  const { memory, reported } = context;
  if (!wouldSwitchOn(context, action)) return 0;
  return (memory.drawW ?? 0) - reported.powerW;
}

function unchanged({ memory }: DeviceContext, reason: DeviceReason): Intent {
  const { action, undo, ruleId } = memory;
  return { action, undo, ruleId, reason };
}

/** Null unless the action would take the site over its grid limit. */
function waitForRoom(
  context: DeviceContext,
  action: DeviceAction,
): Intent | null {
  return wouldSwitchOn(context, action) &&
    addedDrawW(context, action) > context.roomW
    ? unchanged(context, { kind: 'grid_limit' })
    : null;
}

/** Null unless the action would switch the device again too soon. */
function waitForRest(
  context: DeviceContext,
  action: DeviceAction | null,
): Intent | null {
  const until = restEndOf(context.device.kind, context.memory);
  return wouldSwitch(context, action) && context.input.now < until
    ? unchanged(context, { kind: 'resting', next: action, until: toIso(until) })
    : null;
}

/** Undoes what a rule or an override did. That then waits for room like a new one. */
export function intentOfGridLimit({
  memory,
  isShed,
}: DeviceContext): Intent | null {
  if (!isShed) return null;
  return {
    action: memory.undo,
    undo: null,
    ruleId: null,
    reason: { kind: 'grid_limit' },
  };
}

export function intentOfRules(
  context: DeviceContext,
  rule: SavedRule | undefined,
): Intent {
  if (!rule) {
    const released = release(context);
    const isSpent = released.reason.kind === 'runtime_used';
    return isSpent
      ? released
      : (waitForRest(context, released.action) ?? released);
  }
  const { action, id: ruleId } = rule;
  return (
    waitForRoom(context, action) ??
    waitForRest(context, action) ?? {
      action,
      undo: undoOf(context, action),
      ruleId,
      reason: { kind: 'rule', ruleId },
    }
  );
}

export function intentOfOverride(context: DeviceContext): Intent | null {
  const { input, device, memory } = context;
  const override = runningAt(
    overridesOf(input.setup, 'device', device.id),
    input.now,
  );
  if (!override) return null;
  const { action, start, end } = override;
  // It starts at once. Only after the grid limit has cut it short does the device rest.
  const wasCutShort = (memory.switchedAt ?? 0) > start;
  return (
    waitForRoom(context, action) ??
    (wasCutShort ? waitForRest(context, action) : null) ?? {
      action,
      undo: undoOf(context, action),
      ruleId: null,
      reason: { kind: 'override', until: toIso(end) },
    }
  );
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
