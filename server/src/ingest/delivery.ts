import type { Instant } from '@noonwatt/core/time';
import type { CallingGateway } from '../http/index.ts';
import type { TimedMessage } from './screen-messages.ts';

/** What one request of a gateway brought. */
export interface Delivery {
  gateway: CallingGateway;
  receivedAt: Instant;
  /** Empty when the gateway's clock had all of them refused. */
  messages: TimedMessage[];
}

/** The part of a delivery that its gateway's site keeps. */
export interface SiteDelivery extends Delivery {
  siteId: string;
  newest: TimedMessage;
}

/** Joins each gateway's deliveries into one, with its newest message first. */
export function mergeByGateway(deliveries: Delivery[]): Delivery[] {
  const merged = new Map<string, Delivery>();
  for (const { gateway, receivedAt, messages } of deliveries) {
    const earlier = merged.get(gateway.id)?.messages ?? [];
    merged.set(gateway.id, {
      gateway,
      receivedAt,
      messages: earlier.concat(messages).sort((a, b) => b.at - a.at),
    });
  }
  return [...merged.values()];
}

/** Nothing, if the gateway has no site or all was measured before its claim. */
export function keptBySite(delivery: Delivery): SiteDelivery | undefined {
  const { gateway, receivedAt } = delivery;
  const { siteId, acceptsFrom } = gateway;
  if (!siteId) return undefined;
  const messages = delivery.messages.filter(
    ({ at }) => at >= (acceptsFrom ?? 0),
  );
  const [newest] = messages;
  return newest && { gateway, receivedAt, messages, siteId, newest };
}
