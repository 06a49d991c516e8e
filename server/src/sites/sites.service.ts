import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type BodyOf, DEFAULT_CURRENCY } from '@noonwatt/core/contract';
import timeZoneAt from '@photostructure/tz-lookup';
import { Repository } from 'typeorm';
import { Clock } from '../clock/clock.ts';
import { SiteEvents } from '../events/site-events.ts';
import { Pairing } from '../gateways/pairing.ts';
import type { Caller } from '../http/index.ts';
import { MembershipEntity } from '../members/membership.entity.ts';
import { SiteEntity } from './site.entity.ts';

@Injectable()
export class SitesService {
  constructor(
    @InjectRepository(SiteEntity)
    private readonly sites: Repository<SiteEntity>,
    private readonly pairing: Pairing,
    private readonly events: SiteEvents,
    private readonly clock: Clock,
  ) {}

  pair(
    { id: userId, email }: Caller,
    { pairingCode, ...details }: BodyOf<'pairSite'>,
    ip: string,
  ): Promise<SiteEntity> {
    const claim = { pairingCode, userId, ip };
    return this.pairing.claim(claim, async (manager, gateway) => {
      const createdAt = this.clock.now();
      const site = await manager.save(SiteEntity, {
        ...details,
        timezone: details.timezone ?? timeZoneAt(details.lat, details.lon),
        currency: details.currency ?? DEFAULT_CURRENCY,
        optimisationMode: 'auto',
        hasSolar: gateway.hasSolar || details.pvKwp > 0,
        hasBattery: gateway.hasBattery,
        hasCharger: gateway.hasCharger,
        createdAt,
      });
      await manager.insert(MembershipEntity, {
        siteId: site.id,
        userId,
        email,
        role: 'owner',
        createdAt,
      });
      return site;
    });
  }

  async update(site: SiteEntity, edits: BodyOf<'updateSite'>): Promise<void> {
    const { lat, lon, pvKwp } = { ...site, ...edits };
    const changes: Partial<SiteEntity> = { ...edits };
    if (lat !== site.lat || lon !== site.lon) {
      changes.timezone ??= timeZoneAt(lat, lon);
    }
    if (pvKwp !== site.pvKwp) changes.hasSolar = pvKwp > 0;

    // `Object.keys` types every key as a string.
    const fields = Object.keys(changes) as (keyof SiteEntity)[];
    const changed = fields.filter(field => changes[field] !== site[field]);
    if (changed.length === 0) return;
    await this.sites.update(site.id, changes);
    await this.events.emit('siteChanged', { siteId: site.id, changed });
  }
}
