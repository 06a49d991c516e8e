import { Module } from '@nestjs/common';
import { GatewaysModule } from '../gateways/gateways.module.ts';
import { HistoryModule } from '../history/history.module.ts';
import { PlanningModule } from '../planning/planning.module.ts';
import { SitesModule } from '../sites/sites.module.ts';
import { GatewayReplacementController } from './gateway-replacement.controller.ts';
import { GatewayReplacementService } from './gateway-replacement.service.ts';

@Module({
  imports: [GatewaysModule, HistoryModule, PlanningModule, SitesModule],
  controllers: [GatewayReplacementController],
  providers: [GatewayReplacementService],
})
export class GatewayReplacementModule {}
