import { Injectable } from '@nestjs/common';
import {
  type Battery,
  type BatteryChange,
  DEFAULT_BATTERY_SETTINGS,
  siteErrors,
} from '@noonwatt/core/contract';
import { commandForMode } from '@noonwatt/core/commands';
import { batteryOf } from '@noonwatt/core/control-loop';
import { SiteControl } from '../control/site-control.ts';
import type { MemberSite } from '../http/index.ts';
import { BatteryEntity } from './battery.entity.ts';

@Injectable()
export class BatteryService {
  constructor(private readonly control: SiteControl) {}

  async get(site: MemberSite): Promise<Battery> {
    return batteryOf(await this.control.status(site));
  }

  async update(
    site: MemberSite,
    { mode, targetSoc, ...settings }: BatteryChange,
  ): Promise<Battery> {
    const changesSize = settings.capacityKwh ?? settings.maxPowerW;
    if (changesSize && site.role !== 'owner') throw siteErrors.ownersOnly();

    // The command goes first: it can be refused, and then nothing has changed.
    const command = commandForMode(await this.get(site), { mode, targetSoc });
    if (command) await this.control.post(site, command);
    await this.control.edit(site, async manager => {
      const siteId = site.id;
      const saved = await manager.findOneBy(BatteryEntity, { siteId });
      await manager.save(BatteryEntity, {
        ...(saved ?? DEFAULT_BATTERY_SETTINGS),
        ...settings,
        siteId,
      });
    });
    return this.get(site);
  }
}
