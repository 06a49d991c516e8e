import { Injectable } from '@nestjs/common';
import { changeCharger } from '@noonwatt/core/charging';
import { chargerOf } from '@noonwatt/core/control-loop';
import type { Charger, ChargerSettings } from '@noonwatt/core/contract';
import { SiteControl } from '../control/site-control.ts';
import type { MemberSite } from '../http/index.ts';
import { ChargeSessions } from './charge-sessions.ts';
import { ChargerEntity } from './charger.entity.ts';
import { findCharger } from './find-charger.ts';

@Injectable()
export class ChargerService {
  constructor(
    private readonly control: SiteControl,
    private readonly sessions: ChargeSessions,
  ) {}

  async get(site: MemberSite): Promise<Charger> {
    const status = await this.control.status(site);
    const session = await this.sessions.running(
      site,
      status.controlState,
      status.plan.controlPlan,
    );
    return chargerOf(status, session);
  }

  async update(
    site: MemberSite,
    change: Partial<ChargerSettings>,
  ): Promise<Charger> {
    await this.control.edit(site, async manager => {
      const changed = changeCharger(
        await findCharger(manager, site.id),
        change,
        site.role,
      );
      await manager.save(ChargerEntity, { ...changed, siteId: site.id });
    });
    return this.get(site);
  }
}
