import {
  ApiError,
  type BodyOf,
  type Command,
  type GatewayMessage,
  type MessageReceipt,
} from '@noonwatt/core/contract';

const TRY_AGAIN_STATUSES = [429, 502, 503];

export type Acknowledgement = BodyOf<'acknowledgeCommand'>;

/** The server cannot be reached just now; the gateway tries again later. */
export class Unreachable extends Error {}

/** The three calls of the gateway protocol. */
export interface GatewayLink {
  send(messages: GatewayMessage[]): Promise<MessageReceipt>;
  poll(waitSeconds: number, signal?: AbortSignal): Promise<Command[]>;
  acknowledge(commandId: string, result: Acknowledgement): Promise<unknown>;
}

export function httpLink(serverUrl: string, secret: string): GatewayLink {
  async function call<Reply>(
    path: string,
    body?: object,
    signal?: AbortSignal,
  ): Promise<Reply> {
    const response = await fetch(`${serverUrl}/v1/gateway/${path}`, {
      method: body ? 'POST' : 'GET',
      headers: {
        authorization: `Bearer ${secret}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
      signal,
    }).catch(cause => {
      throw new Unreachable(serverUrl, { cause });
    });
    const text = await response.text();
    if (TRY_AGAIN_STATUSES.includes(response.status)) {
      throw new Unreachable(text);
    }
    const reply = JSON.parse(text || 'null');
    if (response.ok) return reply;
    throw new ApiError(response.status, reply.code, reply.message);
  }

  return {
    send: messages => call('messages', messages),
    poll: (waitSeconds, signal) =>
      call(`commands?wait=${waitSeconds}`, undefined, signal),
    acknowledge: (commandId, result) =>
      call(`commands/${commandId}/ack`, result),
  };
}
