import { Body, Controller } from '@nestjs/common';
import type { Battery, BatteryChange } from '@noonwatt/core/contract';
import { CurrentSite, Handles, type MemberSite } from '../http/index.ts';
import { BatteryService } from './battery.service.ts';

@Controller()
export class BatteryController {
  constructor(private readonly battery: BatteryService) {}

  @Handles('getBattery')
  get(@CurrentSite() site: MemberSite): Promise<Battery> {
    return this.battery.get(site);
  }

  @Handles('updateBattery')
  update(
    @CurrentSite() site: MemberSite,
    @Body() change: BatteryChange,
  ): Promise<Battery> {
    return this.battery.update(site, change);
  }
}
