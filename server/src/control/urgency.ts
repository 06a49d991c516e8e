import type { GatewayMessage, Instruction } from '@noonwatt/core/contract';
import type { Decision } from '@noonwatt/core/control';
import {
  type ControlState,
  pendingCommands,
} from '@noonwatt/core/control-loop';
import type { SiteSetup } from '@noonwatt/core/planning';

interface Outcome {
  decision: Decision;
  controlState: ControlState;
  setup: SiteSetup;
  report: GatewayMessage;
}

function isChargerAtLimit({ decision: { charger } }: Outcome): boolean {
  if (!charger) return false;
  return charger.isLimited || charger.reason.kind === 'grid_limit';
}

function isBatteryAtLimit({ decision, setup, report }: Outcome): boolean {
  if (!decision.battery) return false;
  const { instruction, reason } = decision.battery;
  const { action, reserveSoc, powerW = Infinity } = instruction.payload;
  const isAtReserve = action === 'hold' && (report.soc ?? 100) <= reserveSoc;
  const isSlowed = powerW < (setup.battery.maxPowerW ?? Infinity);
  return isAtReserve || isSlowed || reason.kind === 'grid_limit';
}

function isAtLimit(
  { target, payload }: Instruction,
  outcome: Outcome,
): boolean {
  if (target === 'charger') return isChargerAtLimit(outcome);
  if (target === 'battery') return isBatteryAtLimit(outcome);
  return (
    outcome.decision.devices[payload.deviceId]?.reason.kind === 'grid_limit'
  );
}

/**
 * Whether the grid limit or the reserve depends on a command that is on its way.
 * That may be an earlier one, which could wait when it was issued.
 */
export function awaitsSafetyCommand(outcome: Outcome): boolean {
  return pendingCommands(outcome.controlState).some(({ instruction }) =>
    isAtLimit(instruction, outcome),
  );
}
