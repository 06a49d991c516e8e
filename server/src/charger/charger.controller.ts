import { Body, Controller, Query, type StreamableFile } from '@nestjs/common';
import { sessionRows } from '@noonwatt/core/charging';
import type {
  BodyOf,
  Charger,
  ChargeSession,
  QueryOf,
} from '@noonwatt/core/contract';
import { resolveRange } from '@noonwatt/core/time';
import {
  csvReply,
  CurrentSite,
  Handles,
  type MemberSite,
} from '../http/index.ts';
import { ChargeSessions } from './charge-sessions.ts';
import { ChargerService } from './charger.service.ts';

@Controller()
export class ChargerController {
  constructor(
    private readonly charger: ChargerService,
    private readonly sessions: ChargeSessions,
  ) {}

  @Handles('getCharger')
  get(@CurrentSite() site: MemberSite): Promise<Charger> {
    return this.charger.get(site);
  }

  @Handles('updateCharger')
  update(
    @CurrentSite() site: MemberSite,
    @Body() change: BodyOf<'updateCharger'>,
  ): Promise<Charger> {
    return this.charger.update(site, change);
  }

  @Handles('listChargeSessions')
  listSessions(
    @CurrentSite() site: MemberSite,
    @Query() range: QueryOf<'listChargeSessions'>,
  ): Promise<ChargeSession[]> {
    return this.sessions.list(site, resolveRange(range, site.timezone));
  }

  @Handles('exportChargeSessions')
  async exportSessions(
    @CurrentSite() site: MemberSite,
    @Query() range: QueryOf<'exportChargeSessions'>,
  ): Promise<StreamableFile> {
    const sessions = await this.listSessions(site, range);
    return csvReply('charging-sessions.csv', sessionRows(site, sessions));
  }
}
