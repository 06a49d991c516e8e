import type { Instant } from '@noonwatt/core/time';
import type { TimedMessage } from './screen-messages.ts';

/** What one request of a gateway brought. */
export interface Delivery {
  gatewayId: string;
  receivedAt: Instant;
  /** Empty when the gateway's clock had all of them refused. */
  messages: TimedMessage[];
}

/** Joins each gateway's deliveries into one, with its newest message first. */
export function mergeByGateway(deliveries: Delivery[]): Map<string, Delivery> {
  const merged = new Map<string, Delivery>();
  for (const delivery of deliveries) {
    const earlier = merged.get(delivery.gatewayId)?.messages ?? [];
    merged.set(delivery.gatewayId, {
      ...delivery,
      messages: [...earlier, ...delivery.messages],
    });
  }
  for (const { messages } of merged.values()) {
    messages.sort((a, b) => b.at - a.at);
  }
  return merged;
}
