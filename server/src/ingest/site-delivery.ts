import { isOnline } from '@noonwatt/core/contract';
import type { Instant } from '@noonwatt/core/time';
import { MAX_DEVICES_A_SITE } from '../devices/register-devices.ts';
import type { FreshMessage, SiteEventPayloads } from '../events/site-events.ts';
import type { Delivery } from './delivery.ts';
import type { Sender, Stored } from './ingest.queries.ts';
import { partsIn } from './rows.ts';
import type { TimedMessage } from './screen-messages.ts';

/** The part of a delivery that its gateway's site keeps. */
export interface SiteDelivery {
  siteId: string;
  sender: Sender;
  receivedAt: Instant;
  messages: TimedMessage[];
  newest: TimedMessage;
}

export type News = Pick<SiteEventPayloads, 'messages' | 'backlog'>;

export function keptBySite(
  sender: Sender,
  delivery: Delivery | undefined,
): SiteDelivery | undefined {
  const { siteId, acceptsFrom } = sender;
  if (!siteId || !delivery) return undefined;
  const messages = delivery.messages.filter(
    ({ at }) => at >= (acceptsFrom ?? 0),
  );
  const [newest] = messages;
  const { receivedAt } = delivery;
  return newest && { siteId, sender, receivedAt, messages, newest };
}

export function newDevicesIn({
  siteId,
  sender,
  messages,
}: SiteDelivery): { siteId: string; key: string }[] {
  const keys = new Set<string>();
  for (const { message } of messages) {
    for (const { id } of message.devices) keys.add(id);
  }
  for (const [key] of sender.devices) keys.delete(key);
  const room = MAX_DEVICES_A_SITE - sender.devices.length;
  return [...keys].slice(0, room).map(key => ({ siteId, key }));
}

export function hasNewParts({ sender, newest }: SiteDelivery): boolean {
  const known = [sender.hasSolar, sender.hasBattery, sender.hasCharger];
  return partsIn(newest.message).some(
    (isThere, part) => isThere && !known[part],
  );
}

/** Sorts what was newly stored into the present and the past. */
export function newsOf(deliveries: SiteDelivery[], stored: Stored[]): News {
  const bySite = new Map(stored.map(row => [row.siteId, row]));
  const news: News = { messages: [], backlog: [] };
  for (const delivery of deliveries) {
    const { siteId, newest, receivedAt } = delivery;
    const { isLatest, firstChargerReportAt: from } = bySite.get(siteId) ?? {};
    const isFresh = isLatest && isOnline(newest.at, receivedAt);
    if (isFresh) news.messages.push(freshMessageOf(delivery));
    if (from && !(isFresh && from === newest.at)) {
      news.backlog.push({ siteId, from });
    }
  }
  return news;
}

function freshMessageOf(delivery: SiteDelivery): FreshMessage {
  const { siteId, sender, receivedAt } = delivery;
  const { at, message } = delivery.newest;
  return {
    siteId,
    message,
    receivedAt,
    deviceIds: new Map(sender.devices.map(([key, id]) => [key, id])),
    cameBack:
      !isOnline(sender.latestAt, at) ||
      sender.latestSerial !== message.serial ||
      sender.latestBootId !== (message.bootId ?? null),
  };
}
