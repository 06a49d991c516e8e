import { Body, Controller, Param } from '@nestjs/common';
import type { BodyOf, Device, ReportedDevice } from '@noonwatt/core/contract';
import { CurrentSite, Handles, type MemberSite } from '../http/index.ts';
import { DevicesService } from './devices.service.ts';

@Controller()
export class DevicesController {
  constructor(private readonly devices: DevicesService) {}

  @Handles('listDevices')
  list(@CurrentSite() site: MemberSite): Promise<Device[]> {
    return this.devices.list(site);
  }

  @Handles('discoverDevices')
  discover(@CurrentSite() site: MemberSite): Promise<ReportedDevice[]> {
    return this.devices.discover(site);
  }

  @Handles('addDevice')
  add(
    @CurrentSite() site: MemberSite,
    @Body() { id, ...details }: BodyOf<'addDevice'>,
  ): Promise<Device> {
    return this.devices.add(site, id, details);
  }

  @Handles('updateDevice')
  update(
    @CurrentSite() site: MemberSite,
    @Param('deviceId') id: string,
    @Body() change: BodyOf<'updateDevice'>,
  ): Promise<Device> {
    return this.devices.update(site, id, change);
  }

  @Handles('removeDevice')
  remove(
    @CurrentSite() site: MemberSite,
    @Param('deviceId') id: string,
  ): Promise<void> {
    return this.devices.remove(site, id);
  }
}
