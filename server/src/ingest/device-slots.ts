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

  /** Call `ensure` first. */
  of({ gateway }: SiteDelivery): Slots {
    return this.cache.get(cacheKeyOf(gateway)) ?? new Map();
  }

  /** Gives a slot to each device that the deliveries name, if its site has room. */
  async ensure(deliveries: SiteDelivery[]): Promise<void> {
    const lacksSlots = (delivery: SiteDelivery): boolean =>
      this.keysWithoutSlot(delivery).length > 0;
    const uncached = deliveries.filter(lacksSlots);
    if (uncached.length === 0) return;
    await this.load(uncached);

    const withNewDevices = uncached.filter(lacksSlots);
    if (withNewDevices.length === 0) return;
    await this.register(withNewDevices);
    await this.load(withNewDevices);
  }

  private keysWithoutSlot(delivery: SiteDelivery): string[] {
    const slots = this.of(delivery);
    const keys = new Set<string>();
    for (const { message } of delivery.messages) {
      for (const { id } of message.devices) if (!slots.has(id)) keys.add(id);
    }
    return [...keys].slice(0, MAX_DEVICES_A_SITE - slots.size);
  }

  private async load(deliveries: SiteDelivery[]): Promise<void> {
    const siteIds = deliveries.map(({ siteId }) => siteId);
    const rows = await this.db.query<SlotsRow>(READ_SLOTS, [siteIds]);
    deliveries.forEach((delivery, index) => {
      // Added to what is there, which another batch may have read later.
      const slots = [...this.of(delivery), ...(rows[index]?.slots ?? [])];
      this.cache.set(cacheKeyOf(delivery.gateway), new Map(slots));
    });
  }

  private register(deliveries: SiteDelivery[]): Promise<void> {
    return this.db.transaction(async manager => {
      // A gateway that has just been replaced must not leave its keys behind.
      const claims = await this.db.query<Pick<CallingGateway, 'id' | 'siteId'>>(
        LOCK_GATEWAYS,
        [deliveries.map(({ gateway }) => gateway.id)],
        manager,
      );
      const siteOf = new Map(claims.map(({ id, siteId }) => [id, siteId]));
      const devices = deliveries
        .filter(({ gateway, siteId }) => siteOf.get(gateway.id) === siteId)
        .flatMap(delivery =>
          this.keysWithoutSlot(delivery).map(key => ({
            siteId: delivery.siteId,
            key,
          })),
        );
      // An import may hold a site's slots. The batch is split until that site is alone.
      if (!(await tryToRegisterDevices(manager, devices, this.clock.now()))) {
        throw serverBusy();
      }
    });
  }
}

function cacheKeyOf({ id, siteId, slotsRevision }: CallingGateway): string {
  return `${id} ${siteId} ${slotsRevision}`;
}
