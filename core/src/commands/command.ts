import {
  type Command,
  COMMAND_LIFETIME_MS,
  commandErrors,
  type CommandRequest,
  type GatewayMessage,
  type Instruction,
} from '../contract/index.ts';
import { toIso } from '../time/index.ts';
import type { PendingCommand } from './delivery.ts';

/** Names a target within its site. Each has at most one command on its way. */
export function slotOf(command: Instruction | CommandRequest): string {
  return command.target === 'device'
    ? command.payload.deviceId
    : command.target;
}

export function queuedCommand(
  siteId: string,
  { id, instruction, request, createdAt }: PendingCommand,
): Command {
  const origin = request ? 'user' : 'automatic';
  return {
    id,
    siteId,
    ...instruction,
    origin,
    state: 'queued',
    createdAt: toIso(createdAt),
    expiresAt: toIso(createdAt + COMMAND_LIFETIME_MS[origin]),
    failure: null,
    reason: null,
  };
}

/** Refuses what the target could not follow, rather than seem to obey. */
export function checkRequest(
  { target, payload }: CommandRequest,
  { charger, batteryW, soc }: GatewayMessage,
): void {
  const isLevelUnknown = batteryW !== undefined && soc === undefined;
  if (payload.action === 'grid_charge' && isLevelUnknown) {
    throw commandErrors.batteryLevelUnknown();
  }
  if (target !== 'charger') return;
  if (charger?.state === 'fault') throw commandErrors.chargerFault();
  if (charger?.state === 'idle' && payload.action !== 'auto') {
    throw commandErrors.carNotPluggedIn();
  }
}
