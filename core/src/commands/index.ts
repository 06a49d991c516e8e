// Getting instructions to a gateway: when a command goes out, and what became of it.

export { commandForMode } from './battery-mode.ts';
export { checkRequest, queuedCommand, slotOf } from './command.ts';
export {
  commandsFor,
  type Deliveries,
  type DeliveryContext,
} from './commands-for.ts';
export {
  type CommandOutcome,
  type PendingCommand,
  settle,
} from './delivery.ts';
export { isSameJson } from './same-json.ts';
