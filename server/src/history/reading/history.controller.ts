import { Controller, Query, type StreamableFile } from '@nestjs/common';
import type { QueryOf, ReplyOf } from '@noonwatt/core/contract';
import {
  csvReply,
  CurrentSite,
  Handles,
  type MemberSite,
} from '../../http/index.ts';
import { DayCache } from '../record/day-cache.ts';
import { ExportService } from './export.service.ts';
import { ReadingsService } from './readings.service.ts';

@Controller()
export class HistoryController {
  constructor(
    private readonly readings: ReadingsService,
    private readonly exports: ExportService,
    private readonly days: DayCache,
  ) {}

  @Handles('getReadings')
  getReadings(
    @CurrentSite() site: MemberSite,
    @Query() query: QueryOf<'getReadings'>,
  ): Promise<ReplyOf<'getReadings'>> {
    return this.readings.read(site, query);
  }

  @Handles('listRecordedDays')
  listRecordedDays(
    @CurrentSite() site: MemberSite,
  ): Promise<ReplyOf<'listRecordedDays'>> {
    return this.days.recordedSpans(site.id);
  }

  @Handles('exportReadings')
  async exportReadings(
    @CurrentSite() site: MemberSite,
    @Query() query: QueryOf<'exportReadings'>,
  ): Promise<StreamableFile> {
    const rows = await this.exports.rows(site, query);
    return csvReply(`noonwatt-${site.name}-by-${query.resolution}.csv`, rows);
  }
}
