import { ACTIONS_BY_KIND } from '../../contract/index.ts';
import { drawsPower } from '../../planning/index.ts';
import { NOTABLE_DRAW_W } from '../setpoint.ts';
import type { DeviceMemory } from '../state.ts';
import type { DeviceDecision } from '../types.ts';
import { type RuleContext, winningRule } from './triggers.ts';
import {
  addedDrawW,
  type DeviceContext,
  intentOfGridLimit,
  intentOfOverride,
  intentOfRules,
  intentOfUser,
  wouldSwitch,
} from './intents.ts';

interface DeviceOutcome {
  decision: DeviceDecision;
  memory: DeviceMemory;
  hasHoldEnded: boolean;
  /** What this decision takes of the room under the grid limit. */
  addedW: number;
}

const UNTOUCHED: DeviceMemory = {
  action: null,
  undo: null,
  ruleId: null,
  switchedAt: null,
  ruling: { action: null, since: 0 },
  drawW: null,
};

function drawOf({ memory, reported }: DeviceContext): number | null {
  const isNews =
    drawsPower(memory.action) &&
    reported.powerW >= NOTABLE_DRAW_W &&
    Math.abs(reported.powerW - (memory.drawW ?? 0)) >= NOTABLE_DRAW_W;
  return isNews ? reported.powerW : memory.drawW;
}

/** A user's own switch comes first, then the grid limit, an override, and the rules. */
export function decideDevice(
  rules: RuleContext,
  facts: Omit<DeviceContext, keyof RuleContext | 'memory'>,
): DeviceOutcome {
  const { now, holds, state } = rules.input;
  const { device, reported, roomW, isShed } = facts;
  const memory = state.devices[device.id] ?? UNTOUCHED;
  const context = { device, reported, roomW, isShed, memory, ...rules };

  const rule = winningRule(rules, device);
  const ruled = rule?.action ?? null;
  const ruling =
    ruled === memory.ruling.action
      ? memory.ruling
      : { action: ruled, since: now };
  const hold = holds.devices[device.id];
  const isHeld =
    hold !== undefined &&
    hold.at >= ruling.since &&
    !device.isRemoved &&
    ACTIONS_BY_KIND[device.kind].includes(hold.action);
  const { action, undo, ruleId, reason } = isHeld
    ? intentOfUser(context, hold.action, rule)
    : (intentOfGridLimit(context) ??
      intentOfOverride(context) ??
      intentOfRules(context, rule));

  const switches = wouldSwitch(context, action);
  const payload = action && {
    action,
    deviceId: device.id,
    deviceKey: device.key,
    ...(undo && { fallback: undo }),
  };
  return {
    decision: { instruction: payload && { target: 'device', payload }, reason },
    memory: {
      action,
      undo,
      ruleId,
      switchedAt: switches ? now : memory.switchedAt,
      ruling,
      drawW: drawOf(context),
    },
    hasHoldEnded: hold !== undefined && !isHeld,
    addedW: Math.max(0, addedDrawW(context, action)),
  };
}
