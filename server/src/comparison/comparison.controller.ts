import { Controller, Query, type StreamableFile } from '@nestjs/common';
import { comparisonTable } from '@noonwatt/core/comparison';
import type { Comparison, ComparisonQuery } from '@noonwatt/core/contract';
import {
  csvReply,
  CurrentSite,
  Handles,
  type MemberSite,
} from '../http/index.ts';
import { ComparisonService } from './comparison.service.ts';

@Controller()
export class ComparisonController {
  constructor(private readonly comparisons: ComparisonService) {}

  @Handles('getComparison')
  get(
    @CurrentSite() site: MemberSite,
    @Query() query: ComparisonQuery,
  ): Promise<Comparison> {
    return this.comparisons.compare(site, query);
  }

  @Handles('exportComparison')
  async export(
    @CurrentSite() site: MemberSite,
    @Query() query: ComparisonQuery,
  ): Promise<StreamableFile> {
    const comparison = await this.comparisons.compare(site, query);
    const name = `${comparison.period.from}-against-${comparison.base.from}.csv`;
    return csvReply(name, comparisonTable(comparison));
  }
}
