import type {
  Command,
  CommandRequest,
  GatewayMessage,
  Instruction,
} from '../contract/index.ts';
import { type Instant, MINUTE, SECOND } from '../time/index.ts';
import { contradicts } from './contradictions.ts';
import { isSameJson } from './same-json.ts';

const REPEAT_AFTER_MS = 60 * SECOND;
/** The wait after each failure in a row, so that none starts a stream. */
const RETRY_WAITS_MS = [0, 30 * SECOND, 2 * MINUTE];
const LONGEST_RETRY_WAIT_MS = 5 * MINUTE;

export type CommandOutcome = Pick<Command, 'state' | 'failure'>;

export interface PendingCommand {
  id: string;
  instruction: Instruction;
  /** What a user asked for. Null when the command is automatic. */
  request: CommandRequest | null;
  createdAt: Instant;
}

/** What one target has been told. */
export interface Delivery {
  /** What the gateway holds. Null when that is not known. */
  acknowledged: Instruction | null;
  pending: PendingCommand | null;
  /** When its last command was issued. */
  issuedAt: Instant | null;
  /** Since when reports have shown something else than was acknowledged. */
  contradictedSince: Instant | null;
  /** Such reports get one repeat, and no more. */
  hasRepeated: boolean;
  /** Set after a failure: that action waits until `retryAt`. */
  backoff: {
    action: Instruction['payload']['action'];
    failures: number;
    retryAt: Instant;
  } | null;
}

export const NOTHING_DELIVERED: Delivery = {
  acknowledged: null,
  pending: null,
  issuedAt: null,
  contradictedSince: null,
  hasRepeated: false,
  backoff: null,
};

/** Takes in what became of the pending command. */
export function settle(
  delivery: Delivery,
  { state, failure }: CommandOutcome,
  now: Instant,
): Delivery {
  const { pending, acknowledged, backoff } = delivery;
  if (!pending || state === 'queued' || state === 'sent') return delivery;
  const { instruction } = pending;
  if (state === 'acked') {
    return {
      ...delivery,
      acknowledged: instruction,
      pending: null,
      backoff: null,
    };
  }
  const failures = backoff?.failures ?? 0;
  return {
    ...delivery,
    // The gateway may have obeyed, and only its answer have been lost.
    acknowledged: failure === 'not_acknowledged' ? null : acknowledged,
    pending: null,
    backoff: {
      action: instruction.payload.action,
      failures: failures + 1,
      retryAt: now + (RETRY_WAITS_MS[failures] ?? LONGEST_RETRY_WAIT_MS),
    },
  };
}

/**
 * A gateway that restarted or was away may hold anything. Only a command that a
 * user is waiting for runs its course.
 */
export function forget(delivery: Delivery, cameBackAt: Instant): Delivery {
  const { pending, issuedAt } = delivery;
  // Another process may have told it since, on hearing a later message.
  if (issuedAt !== null && issuedAt > cameBackAt) return delivery;
  return { ...NOTHING_DELIVERED, pending: pending?.request ? pending : null };
}

/** Notes whether a report bears out what the gateway acknowledged. */
export function observe(
  delivery: Delivery,
  message: GatewayMessage,
  now: Instant,
): Delivery {
  const { acknowledged, pending, contradictedSince } = delivery;
  if (!acknowledged || pending) return delivery;
  return contradicts(message, acknowledged)
    ? { ...delivery, contradictedSince: contradictedSince ?? now }
    : { ...delivery, contradictedSince: null, hasRepeated: false };
}

/** Whether an automatic command for the wanted result should go out now. */
export function needsCommand(
  { acknowledged, pending, contradictedSince, hasRepeated, backoff }: Delivery,
  wanted: Instruction,
  now: Instant,
): boolean {
  // Replacing a user's command would fail it, and undo what they asked for.
  if (pending?.request) return false;
  if (pending) return !isSameJson(wanted, pending.instruction);
  if (backoff?.action === wanted.payload.action && now < backoff.retryAt) {
    return false;
  }
  if (!isSameJson(wanted, acknowledged)) return true;
  return !hasRepeated && now - (contradictedSince ?? now) >= REPEAT_AFTER_MS;
}

export function issue(delivery: Delivery, command: PendingCommand): Delivery {
  return {
    ...delivery,
    pending: command,
    issuedAt: command.createdAt,
    contradictedSince: null,
    hasRepeated:
      !command.request &&
      isSameJson(command.instruction, delivery.acknowledged),
  };
}
