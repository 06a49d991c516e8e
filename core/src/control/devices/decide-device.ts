import { ACTIONS_BY_KIND } from '../../contract/index.ts';
import { type DeviceSetup, drawsPower } from '../../planning/index.ts';
import type { DeviceMemory } from '../state.ts';
import type { DeviceDecision } from '../types.ts';
import { type RuleContext, winningRule } from './triggers.ts';
import {
  type DeviceContext,
  presentAction,
  intentOfOverride,
  intentOfRules,
  intentOfUser,
} from './intents.ts';

/** A smaller draw is standby, and a smaller change of it is noise. */
const NOTABLE_DRAW_W = 100;

interface DeviceOutcome {
  decision: DeviceDecision;
  memory: DeviceMemory;
  hasHoldEnded: boolean;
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

/** The user's own switch comes first, then an overridden block, then the rules. */
export function decideDevice(
  rules: RuleContext,
  device: DeviceSetup,
  reported: DeviceContext['reported'],
): DeviceOutcome {
  const { now, holds, state } = rules.input;
  const memory = state.devices[device.id] ?? UNTOUCHED;
  const context = { device, reported, memory, ...rules };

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
    : (intentOfOverride(context) ?? intentOfRules(context, rule));

  const switches = action !== null && action !== presentAction(context);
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
  };
}
