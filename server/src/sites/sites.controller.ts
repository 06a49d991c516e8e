import { Body, Controller, Ip, Query } from '@nestjs/common';
import type {
  BodyOf,
  QueryOf,
  Site,
  SiteListItem,
} from '@noonwatt/core/contract';
import {
  type Caller,
  CurrentSite,
  CurrentUser,
  Handles,
  type MemberSite,
} from '../http/index.ts';
import { MonthTotals } from './month-totals.ts';
import { SiteDirectory } from './site-directory.ts';
import { SiteEraser } from './site-eraser.ts';
import { SitesService } from './sites.service.ts';

@Controller()
export class SitesController {
  constructor(
    private readonly sites: SitesService,
    private readonly directory: SiteDirectory,
    private readonly eraser: SiteEraser,
    private readonly totals: MonthTotals,
  ) {}

  @Handles('listSites')
  async list(
    @CurrentUser() user: Caller,
    @Query() { month }: QueryOf<'listSites'>,
  ): Promise<SiteListItem[]> {
    const sites = await this.directory.list(user.id);
    return month ? this.totals.addTo(sites, month) : sites;
  }

  @Handles('pairSite')
  async pair(
    @CurrentUser() user: Caller,
    @Body() body: BodyOf<'pairSite'>,
    @Ip() ip: string,
  ): Promise<Site> {
    const site = await this.sites.pair(user, body, ip);
    return this.directory.find(user.id, site.id);
  }

  @Handles('getSite')
  find(
    @CurrentUser() user: Caller,
    @CurrentSite() site: MemberSite,
  ): Promise<Site> {
    return this.directory.find(user.id, site.id);
  }

  @Handles('updateSite')
  async update(
    @CurrentUser() user: Caller,
    @CurrentSite() site: MemberSite,
    @Body() body: BodyOf<'updateSite'>,
  ): Promise<Site> {
    await this.sites.update(site, body);
    return this.directory.find(user.id, site.id);
  }

  @Handles('deleteSite')
  delete(@CurrentSite() site: MemberSite): Promise<void> {
    return this.eraser.delete(site.id);
  }
}
