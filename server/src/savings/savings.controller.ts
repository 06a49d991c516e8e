import { Controller, Query } from '@nestjs/common';
import type { QueryOf, YearSavings } from '@noonwatt/core/contract';
import { CurrentSite, Handles, type MemberSite } from '../http/index.ts';
import { SavingsService } from './savings.service.ts';

@Controller()
export class SavingsController {
  constructor(private readonly savings: SavingsService) {}

  @Handles('getSavings')
  get(
    @CurrentSite() site: MemberSite,
    @Query() { year }: QueryOf<'getSavings'>,
  ): Promise<YearSavings> {
    return this.savings.ofYear(site, year);
  }
}
