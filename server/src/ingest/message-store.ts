import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../clock/clock.ts';
import { Database } from '../database/database.ts';
import { tryToRegisterDevices } from '../devices/register-devices.ts';
import { serverBusy } from '../http/index.ts';
import { type Delivery, mergeByGateway } from './delivery.ts';
import {
  ADD_PARTS,
  LOCK_SENDERS,
  type Sender,
  STORE,
  type Stored,
} from './ingest.queries.ts';
import { contactRow, sampleRow } from './rows.ts';
import {
  hasNewParts,
  keptBySite,
  newDevicesIn,
  type News,
  newsOf,
  type SiteDelivery,
} from './site-delivery.ts';

/** Commits many gateways' deliveries in one transaction of a few statements. */
@Injectable()
export class MessageStore {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  store(requests: Delivery[]): Promise<News> {
    const deliveries = mergeByGateway(requests);
    return this.db.transaction(async manager => {
      let kept = await this.lock(deliveries, manager);
      if (await this.addNewDevices(kept, manager)) {
        // Read again, now with the new devices' slots.
        kept = await this.lock(deliveries, manager);
      }
      const stored = await this.write([...deliveries.values()], kept, manager);

      const grown = kept.filter(hasNewParts).map(({ siteId }) => siteId);
      if (grown.length > 0) await this.db.query(ADD_PARTS, [grown], manager);
      return newsOf(kept, stored);
    });
  }

  private async lock(
    deliveries: Map<string, Delivery>,
    manager: EntityManager,
  ): Promise<SiteDelivery[]> {
    const ids = [...deliveries.keys()];
    const senders = await this.db.query<Sender>(LOCK_SENDERS, [ids], manager);
    return senders.flatMap(
      sender => keptBySite(sender, deliveries.get(sender.gatewayId)) ?? [],
    );
  }

  /** Says whether there were any. */
  private async addNewDevices(
    kept: SiteDelivery[],
    manager: EntityManager,
  ): Promise<boolean> {
    const devices = kept.flatMap(newDevicesIn);
    if (devices.length === 0) return false;
    if (await tryToRegisterDevices(manager, devices, this.clock.now()))
      return true;
    // An import holds a site's slots. The batch is split until that site is alone.
    throw serverBusy();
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
}
