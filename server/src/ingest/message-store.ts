import { Injectable } from '@nestjs/common';
import { isOnline } from '@noonwatt/core/contract';
import { Database } from '../database/database.ts';
import type { FreshMessage, SiteEventPayloads } from '../events/site-events.ts';
import {
  type Delivery,
  keptBySite,
  mergeByGateway,
  type SiteDelivery,
} from './delivery.ts';
import { DeviceSlots } from './device-slots.ts';
import { STORE, type Stored } from './ingest.queries.ts';
import { contactRow, sampleRow } from './rows.ts';

type IngestEvents = Pick<SiteEventPayloads, 'messages' | 'backlog'>;

/** Commits many gateways' deliveries at once. */
@Injectable()
export class MessageStore {
  constructor(
    private readonly db: Database,
    private readonly slots: DeviceSlots,
  ) {}

  /** Gives what features should be told of them. */
  async store(requests: Delivery[]): Promise<IngestEvents> {
    const kept: SiteDelivery[] = [];
    const contacts: object[] = [];
    for (const delivery of mergeByGateway(requests)) {
      const part = keptBySite(delivery);
      if (part) kept.push(part);
      contacts.push(contactRow(delivery, part?.siteId));
    }

    const samples: object[] = [];
    for (const { delivery, slots } of await this.slots.addTo(kept)) {
      for (const message of delivery.messages) {
        samples.push(sampleRow(delivery.siteId, slots, message));
      }
    }
    const values = [JSON.stringify(samples), JSON.stringify(contacts)];
    return eventsOf(kept, await this.db.query<Stored>(STORE, values));
  }
}

/** Sorts what was newly stored into the present and the past. */
function eventsOf(deliveries: SiteDelivery[], rows: Stored[]): IngestEvents {
  const bySite = new Map(rows.map(row => [row.siteId, row]));
  const events: IngestEvents = { messages: [], backlog: [] };
  for (const delivery of deliveries) {
    const { siteId, newest, receivedAt } = delivery;
    const stored = bySite.get(siteId);
    if (!stored) continue;
    const isFresh = stored.isLatest && isOnline(newest.at, receivedAt);
    if (isFresh) events.messages.push(freshMessageOf(delivery, stored));
    const from = stored.firstChargerReportAt;
    if (from && !(isFresh && from === newest.at)) {
      events.backlog.push({ siteId, from });
    }
  }
  return events;
}

function freshMessageOf(
  { siteId, receivedAt, newest: { at, message } }: SiteDelivery,
  { previousAt, previousSerial, previousBootId }: Stored,
): FreshMessage {
  const cameBack =
    !isOnline(previousAt, at) ||
    previousSerial !== message.serial ||
    previousBootId !== (message.bootId ?? null);
  return { siteId, message, cameBackAt: cameBack ? receivedAt : undefined };
}
