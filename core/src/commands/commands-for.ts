import type {
  CommandRequest,
  GatewayMessage,
  Instruction,
} from '../contract/index.ts';
import type { Instant } from '../time/index.ts';
import { slotOf } from './command.ts';
import {
  type Delivery,
  forget,
  issue,
  needsCommand,
  NOTHING_DELIVERED,
  observe,
  type PendingCommand,
} from './delivery.ts';
import { isSameJson } from './same-json.ts';

/** By `slotOf`. */
export type Deliveries = Record<string, Delivery>;

export interface DeliveryContext {
  now: Instant;
  report: GatewayMessage;
  /** What a user has just asked for. */
  request?: CommandRequest;
  /** When the gateway was heard again, if it was away or has restarted. */
  cameBackAt?: Instant;
  newId: () => string;
}

/** The commands that must go out for the gateway to hold these instructions. */
export function commandsFor(
  instructions: Instruction[],
  before: Deliveries,
  { now, report, request, cameBackAt, newId }: DeliveryContext,
): { deliveries: Deliveries; commands: PendingCommand[] } {
  const deliveries: Deliveries = {};
  for (const [slot, delivery] of Object.entries(before)) {
    deliveries[slot] = cameBackAt
      ? forget(delivery, cameBackAt)
      : observe(delivery, report, now);
  }
  const commands: PendingCommand[] = [];
  for (const instruction of instructions) {
    const slot = slotOf(instruction);
    const delivery = deliveries[slot] ?? NOTHING_DELIVERED;
    const asked = request && slotOf(request) === slot ? request : null;
    // A user always gets a command to watch, but a double tap is one.
    const goesOut = asked
      ? !isSameJson(asked, delivery.pending?.request)
      : needsCommand(delivery, instruction, now);
    if (!goesOut) continue;
    const command = {
      id: newId(),
      instruction,
      request: asked,
      createdAt: now,
    };
    deliveries[slot] = issue(delivery, command);
    commands.push(command);
  }
  return { deliveries, commands };
}
