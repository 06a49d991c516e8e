import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { gatewayErrors, isOnline } from '@noonwatt/core/contract';
import { type EntityManager, Repository } from 'typeorm';
import { AttemptLimiter } from '../attempts/attempt-limiter.ts';
import { Clock } from '../clock/clock.ts';
import { GatewayEntity } from './gateway.entity.ts';

export interface Claim {
  pairingCode: string;
  userId: string;
  ip: string;
}

@Injectable()
export class Pairing {
  constructor(
    @InjectRepository(GatewayEntity)
    private readonly gateways: Repository<GatewayEntity>,
    private readonly limiter: AttemptLimiter,
    private readonly clock: Clock,
  ) {}

  /**
   * Binds a code's gateway to the site that `prepareSite` gives, in place of any
   * that it had. If the claim is refused, what `prepareSite` wrote is undone.
   */
  async claim<Site extends { id: string }>(
    { pairingCode, userId, ip }: Claim,
    prepareSite: (
      manager: EntityManager,
      gateway: GatewayEntity,
    ) => Promise<Site>,
  ): Promise<Site> {
    const gateway = await this.limiter.guess(
      [
        ['wrongGuessesByNetwork', ip],
        ['wrongPairingCodesByUser', userId],
      ],
      () => this.gateways.findOneBy({ pairingCode }),
    );
    if (!gateway) throw gatewayErrors.codeUnknown();

    return this.gateways.manager.transaction(async manager => {
      const site = await prepareSite(manager, gateway);
      await this.bind(pairingCode, site.id, manager);
      return site;
    });
  }

  private async bind(
    pairingCode: string,
    siteId: string,
    manager: EntityManager,
  ): Promise<void> {
    // In the order in which ingest locks them, so the two cannot deadlock.
    const locked = await manager.find(GatewayEntity, {
      where: [{ pairingCode }, { siteId }],
      order: { id: 'ASC' },
      lock: { mode: 'pessimistic_write' },
    });
    const now = this.clock.now();
    const gateway = locked.find(each => each.pairingCode === pairingCode);
    if (!gateway) throw gatewayErrors.codeUnknown();
    if (gateway.siteId) throw gatewayErrors.alreadyClaimed();
    if (!isOnline(gateway.lastSeenAt, now))
      throw gatewayErrors.gatewayOffline();

    await manager.update(GatewayEntity, { siteId }, { siteId: null });
    await manager.update(GatewayEntity, gateway.id, {
      siteId,
      claimedAt: now,
      acceptsFrom: gateway.claimedAt === null ? null : now,
    });
  }
}
