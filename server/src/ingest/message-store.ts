import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Database } from '../database/database.ts';
import {
  MAX_DEVICES_A_SITE,
  registerDevices,
} from '../devices/register-devices.ts';
import { type Delivery, mergeByGateway } from './delivery.ts';
import {
  ADD_PARTS,
  LOCK_SENDERS,
  type Sender,
  STORE,
  type Stored,
} from './ingest.queries.ts';
import { contactRow, partsIn, sampleRow } from './rows.ts';
import {
  keptBySite,
  type News,
  newsOf,
  type SiteDelivery,
} from './site-delivery.ts';

/** An import may hold one site's slots for long, and the batch must not wait. */
const WAIT_BRIEFLY = "SET LOCAL lock_timeout = '20ms'";

/** Commits the deliveries of many gateways in one transaction. */
@Injectable()
export class MessageStore {
  constructor(private readonly db: Database) {}

  store(requests: Delivery[]): Promise<News> {
    const deliveries = mergeByGateway(requests);
    return this.db.transaction(async manager => {
      const ids = [...deliveries.keys()];
      const senders = await this.db.query<Sender>(LOCK_SENDERS, [ids], manager);
      const kept = senders.flatMap(
        sender => keptBySite(sender, deliveries.get(sender.gatewayId)) ?? [],
      );
      for (const delivery of kept) {
        await this.addNewDevices(delivery, manager);
        await this.addNewParts(delivery, manager);
      }
      const stored = await this.write([...deliveries.values()], kept, manager);
      return newsOf(kept, stored);
    });
  }

  private write(
    deliveries: Delivery[],
    kept: SiteDelivery[],
    manager: EntityManager,
  ): Promise<Stored[]> {
    const samples = kept.flatMap(({ siteId, sender, messages }) => {
      const slots = new Map(sender.devices.map(([key, , slot]) => [key, slot]));
      return messages.map(message => sampleRow(siteId, slots, message));
    });
    const siteOf = new Map(
      kept.map(({ sender, siteId }) => [sender.gatewayId, siteId]),
    );
    const contacts = deliveries.map(delivery =>
      contactRow(delivery, siteOf.get(delivery.gatewayId)),
    );
    const values = [JSON.stringify(samples), JSON.stringify(contacts)];
    return this.db.query<Stored>(STORE, values, manager);
  }

  private async addNewDevices(
    { siteId, sender, messages, receivedAt }: SiteDelivery,
    manager: EntityManager,
  ): Promise<void> {
    const keys = new Set<string>();
    for (const { message } of messages) {
      for (const { id } of message.devices) keys.add(id);
    }
    for (const [key] of sender.devices) keys.delete(key);
    const room = MAX_DEVICES_A_SITE - sender.devices.length;
    const devices = [...keys].slice(0, room).map(key => ({ key }));
    if (devices.length === 0) return;

    await manager.query(WAIT_BRIEFLY);
    const added = await registerDevices(manager, siteId, devices, receivedAt);
    await manager.query('SET LOCAL lock_timeout = DEFAULT');
    for (const { key, id, slot } of added) {
      if (key) sender.devices.push([key, id, slot]);
    }
  }

  private async addNewParts(
    { siteId, sender, newest }: SiteDelivery,
    manager: EntityManager,
  ): Promise<void> {
    const known = [sender.hasSolar, sender.hasBattery, sender.hasCharger];
    const reported = partsIn(newest.message);
    if (reported.some((isThere, part) => isThere && !known[part])) {
      await this.db.query(ADD_PARTS, [siteId, ...reported], manager);
    }
  }
}
