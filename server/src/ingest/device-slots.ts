import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { Clock } from '../clock/clock.ts';
import { Database } from '../database/database.ts';
import {
  MAX_DEVICES_A_SITE,
  tryToRegisterDevices,
} from '../devices/register-devices.ts';
import { type CallingGateway, serverBusy } from '../http/index.ts';
import type { SiteDelivery } from './delivery.ts';
import { LOCK_GATEWAYS, READ_SLOTS, type SlotsRow } from './ingest.queries.ts';

const MAX_CACHED_SITES = 50_000;

/** Where each device stands in a sample, by the gateway's key for it. */
export type Slots = Map<string, number>;

interface SlottedDelivery {
  delivery: SiteDelivery;
  slots: Slots;
}

/**
 * Knows sites' slots without asking the database for each message. Every call
 * brings its gateway's `slotsRevision`, so an outdated entry is never found.
 */
@Injectable()
export class DeviceSlots {
  private readonly cache = new LRUCache<string, Slots>({
    max: MAX_CACHED_SITES,
  });

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Devices that have no slot yet get one, if their site has room. */
  async addTo(deliveries: SiteDelivery[]): Promise<SlottedDelivery[]> {
    const slotted = deliveries.map(delivery => ({
      delivery,
      slots: this.cache.get(cacheKeyOf(delivery.gateway)) ?? new Map(),
    }));
    const uncached = slotted.filter(lacksSlots);
    if (uncached.length > 0) await this.load(uncached);

    const withNewDevices = uncached.filter(lacksSlots);
    if (withNewDevices.length > 0) {
      await this.register(withNewDevices);
      await this.load(withNewDevices);
    }
    return slotted;
  }

  private async load(slotted: SlottedDelivery[]): Promise<void> {
    const siteIds = slotted.map(({ delivery }) => delivery.siteId);
    const rows = await this.db.query<SlotsRow>(READ_SLOTS, [siteIds]);
    slotted.forEach((each, index) => {
      each.slots = new Map(rows[index]?.slots);
      this.cache.set(cacheKeyOf(each.delivery.gateway), each.slots);
    });
  }

  private register(slotted: SlottedDelivery[]): Promise<void> {
    return this.db.transaction(async manager => {
      // A gateway that has just been replaced must not leave its keys behind.
      const claims = await this.db.query<Pick<CallingGateway, 'id' | 'siteId'>>(
        LOCK_GATEWAYS,
        [slotted.map(({ delivery }) => delivery.gateway.id)],
        manager,
      );
      const siteOf = new Map(claims.map(({ id, siteId }) => [id, siteId]));
      const devices = slotted.flatMap(each => {
        const { gateway, siteId } = each.delivery;
        if (siteOf.get(gateway.id) !== siteId) return [];
        return keysWithoutSlot(each).map(key => ({ siteId, key }));
      });
      // An import may hold a site's slots. The batch is split until that site is alone.
      if (!(await tryToRegisterDevices(manager, devices, this.clock.now()))) {
        throw serverBusy();
      }
    });
  }
}

function lacksSlots({ delivery, slots }: SlottedDelivery): boolean {
  return (
    slots.size < MAX_DEVICES_A_SITE &&
    delivery.messages.some(({ message }) =>
      message.devices.some(({ id }) => !slots.has(id)),
    )
  );
}

function keysWithoutSlot({ delivery, slots }: SlottedDelivery): string[] {
  const keys = delivery.messages.flatMap(({ message }) =>
    message.devices.map(({ id }) => id),
  );
  return [...new Set(keys)]
    .filter(key => !slots.has(key))
    .slice(0, MAX_DEVICES_A_SITE - slots.size);
}

function cacheKeyOf({ id, siteId, slotsRevision }: CallingGateway): string {
  return `${id} ${siteId} ${slotsRevision}`;
}
