import { Body, Controller, Param } from '@nestjs/common';
import type { BodyOf, ForecastHour, SitePlan } from '@noonwatt/core/contract';
import { CurrentSite, Handles, type MemberSite } from '../http/index.ts';
import { PlanService } from './plan.service.ts';

@Controller()
export class PlanController {
  constructor(private readonly plans: PlanService) {}

  @Handles('getPlan')
  get(@CurrentSite() site: MemberSite): Promise<SitePlan> {
    return this.plans.get(site);
  }

  @Handles('setOptimisationMode')
  setMode(
    @CurrentSite() site: MemberSite,
    @Body() { optimisationMode }: BodyOf<'setOptimisationMode'>,
  ): Promise<SitePlan> {
    return this.plans.setMode(site, optimisationMode);
  }

  @Handles('overrideBlock')
  override(
    @CurrentSite() site: MemberSite,
    @Body() draft: BodyOf<'overrideBlock'>,
  ): Promise<SitePlan> {
    return this.plans.override(site, draft);
  }

  @Handles('undoOverride')
  undoOverride(
    @CurrentSite() site: MemberSite,
    @Param('overrideId') id: string,
  ): Promise<SitePlan> {
    return this.plans.undoOverride(site, id);
  }

  @Handles('getForecast')
  forecast(@CurrentSite() site: MemberSite): Promise<ForecastHour[]> {
    return this.plans.forecast(site);
  }
}
