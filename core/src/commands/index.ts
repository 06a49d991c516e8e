export * from './command.ts';
export type { CommandOutcome, PendingCommand } from './delivery.ts';
export * from './ledger.ts';
export * from './made-plan.ts';
export * from './same-json.ts';
export * from './status.ts';
export * from './steer.ts';
