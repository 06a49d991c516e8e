import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { GatewaysModule } from '../gateways/gateways.module.ts';
import { HistoryModule } from '../history/history.module.ts';
import { MembershipEntity } from '../members/membership.entity.ts';
import { MonthTotals } from './month-totals.ts';
import { SiteDirectory } from './site-directory.ts';
import { SiteEraser } from './site-eraser.ts';
import { SiteEntity } from './site.entity.ts';
import { SitesController } from './sites.controller.ts';
import { SitesService } from './sites.service.ts';

@Module({
  imports: [
    TypeOrmModule.forFeature([SiteEntity, MembershipEntity]),
    GatewaysModule,
    HistoryModule,
  ],
  controllers: [SitesController],
  providers: [MonthTotals, SitesService, SiteDirectory, SiteEraser],
  exports: [SiteDirectory, SiteEraser],
})
export class SitesModule {}
