import { Body, Controller, Ip, Param } from '@nestjs/common';
import type { BodyOf, SilentDevice, Site } from '@noonwatt/core/contract';
import {
  type Caller,
  CurrentSite,
  CurrentUser,
  Handles,
  type MemberSite,
} from '../http/index.ts';
import { SiteDirectory } from '../sites/site-directory.ts';
import { GatewayReplacementService } from './gateway-replacement.service.ts';

@Controller()
export class GatewayReplacementController {
  constructor(
    private readonly replacement: GatewayReplacementService,
    private readonly directory: SiteDirectory,
  ) {}

  @Handles('replaceGateway')
  async replace(
    @CurrentUser() { id: userId }: Caller,
    @CurrentSite() site: MemberSite,
    @Body() { pairingCode }: BodyOf<'replaceGateway'>,
    @Ip() ip: string,
  ): Promise<Site> {
    await this.replacement.replace(site, { pairingCode, userId, ip });
    return this.directory.find(userId, site.id);
  }

  @Handles('listSilentDevices')
  listSilent(@CurrentSite() site: MemberSite): Promise<SilentDevice[]> {
    return this.replacement.listSilent(site.id);
  }

  @Handles('carryOnDevice')
  carryOn(
    @CurrentSite() site: MemberSite,
    @Param('deviceId') deviceId: string,
    @Body() { successorId }: BodyOf<'carryOnDevice'>,
  ): Promise<void> {
    return this.replacement.carryOn(site.id, deviceId, successorId);
  }
}
