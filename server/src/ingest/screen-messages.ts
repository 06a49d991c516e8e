import {
  ApiError,
  type GatewayMessage,
  gatewayMessageSchema,
  MAX_MESSAGE_AGE_MS,
  MAX_MESSAGE_LEAD_MS,
  MAX_MESSAGES_A_BATCH,
  type MessageReceipt,
} from '@noonwatt/core/contract';
import { DAY, type Instant, MINUTE } from '@noonwatt/core/time';
import { z } from 'zod';
import { describeFault } from '../http/index.ts';

export const CLOCK_FAULT = 'clock_fault';

const TOO_OLD = `ts is over ${MAX_MESSAGE_AGE_MS / DAY} days ago. Check the gateway's clock.`;
const TOO_NEW = `ts is over ${MAX_MESSAGE_LEAD_MS / MINUTE} minutes ahead. Check the gateway's clock.`;

/** Compiled, since checking its messages is most of what a backlog costs. */
const messageSchema = z.compile(gatewayMessageSchema);

export interface TimedMessage {
  at: Instant;
  message: GatewayMessage;
}

type Refusal = MessageReceipt['refused'][number];

interface Screening {
  accepted: TimedMessage[];
  refused: Refusal[];
}

/** Judges each message by itself, so that a bad one costs its batch nothing. */
export function screenMessages(
  body: unknown,
  serial: string,
  now: Instant,
): Screening {
  const items: unknown[] = Array.isArray(body) ? body : [body];
  if (items.length === 0 || items.length > MAX_MESSAGES_A_BATCH) {
    throw new ApiError(
      400,
      'invalid_batch',
      `Send from 1 to ${MAX_MESSAGES_A_BATCH} messages at once.`,
    );
  }

  const screening: Screening = { accepted: [], refused: [] };
  items.forEach((item, index) => {
    const verdict = judge(item, serial, now);
    if ('at' in verdict) screening.accepted.push(verdict);
    else screening.refused.push({ index, ...verdict });
  });
  return screening;
}

function judge(
  item: unknown,
  serial: string,
  now: Instant,
): TimedMessage | Omit<Refusal, 'index'> {
  const { data: message, error } = messageSchema.safeParse(item);
  if (error) return { code: 'invalid_message', message: describeFault(error) };
  if (message.serial !== serial) {
    return {
      code: 'wrong_serial',
      message: `This secret belongs to the gateway ${serial}.`,
    };
  }
  const at = Date.parse(message.ts);
  if (at < now - MAX_MESSAGE_AGE_MS)
    return { code: CLOCK_FAULT, message: TOO_OLD };
  if (at > now + MAX_MESSAGE_LEAD_MS)
    return { code: CLOCK_FAULT, message: TOO_NEW };
  return { at, message };
}
