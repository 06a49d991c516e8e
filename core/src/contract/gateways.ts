import { z } from 'zod';
import { DAY, MINUTE } from '../time/index.ts';
import { ApiError, errorReplySchema } from './api-error.ts';
import { instantSchema } from './fields.ts';
import { gatewayMessageSchema } from './gateway-protocol.ts';
import type { RouteTable } from './route.ts';

/** A gateway that has been silent for longer is offline. */
export const OFFLINE_AFTER_MS = 2 * MINUTE;
export const MAX_MESSAGE_AGE_MS = 7 * DAY;
export const MAX_MESSAGE_LEAD_MS = 2 * MINUTE;
export const MAX_MESSAGES_A_BATCH = 500;

export const PAIRING_CODE_LENGTH = 8;
/** Leaves out the look-alikes 0 O, 1 I L, 2 Z, 5 S, 8 B and U V. */
export const PAIRING_CODE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';

const BAD_PAIRING_CODE = `Enter the ${PAIRING_CODE_LENGTH} letters and digits on the gateway's label`;
export const pairingCodeSchema = z
  .string({ error: BAD_PAIRING_CODE })
  .overwrite(code => code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
  .regex(new RegExp(`^[A-Z0-9]{${PAIRING_CODE_LENGTH}}$`), BAD_PAIRING_CODE);

export function isOnline(lastSeenAt: number | null, now: number): boolean {
  return lastSeenAt !== null && now - lastSeenAt <= OFFLINE_AFTER_MS;
}

const messageReceiptSchema = z.object({
  serverTime: instantSchema,
  /** False while the gateway has no site: it then drops every command it holds. */
  paired: z.boolean(),
  /** How many messages the gateway may forget. */
  accepted: z.int(),
  /** Messages that will never be taken, by their place in the batch. */
  refused: z.array(errorReplySchema.extend({ index: z.int() })),
});
export type MessageReceipt = z.infer<typeof messageReceiptSchema>;

export const gatewayErrors = {
  codeUnknown: () => new ApiError(404, 'code_unknown', 'Code unknown'),
  alreadyClaimed: () =>
    new ApiError(409, 'already_claimed', 'Code already in use'),
  gatewayOffline: () => new ApiError(409, 'gateway_offline', 'Gateway offline'),
  wrongSecret: () =>
    new ApiError(
      401,
      'wrong_secret',
      "Send the gateway's secret as a bearer token.",
    ),
};

export const gatewayRoutes = {
  sendMessages: {
    method: 'POST',
    path: 'gateway/messages',
    access: 'gateway',
    summary: 'Report one message, or a batch of them',
    body: z.union([
      gatewayMessageSchema,
      z.array(gatewayMessageSchema).min(1).max(MAX_MESSAGES_A_BATCH),
    ]),
    reply: messageReceiptSchema,
  },
} as const satisfies RouteTable;
