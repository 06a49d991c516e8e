import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { ControlLoopModule } from '../control/control-loop.module.ts';
import { HistoryModule } from '../history/history.module.ts';
import { TariffsModule } from '../tariffs/tariffs.module.ts';
import { OverrideEntity } from './override.entity.ts';
import { PlanController } from './plan.controller.ts';
import { PlanService } from './plan.service.ts';
import { PlanInputs } from './plan-inputs.ts';
import { PlanRenewals } from './plan-renewals.ts';
import { SitePlans } from './site-plans.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([OverrideEntity]),
    ControlLoopModule,
    HistoryModule,
    TariffsModule,
  ],
  controllers: [PlanController],
  providers: [PlanInputs, PlanRenewals, PlanService, SitePlans],
  exports: [PlanInputs, SitePlans],
})
export class PlanningModule {}
