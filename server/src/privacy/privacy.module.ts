import { Module } from '@nestjs/common';
import { ChargerModule } from '../charger/charger.module.ts';
import { HistoryModule } from '../history/history.module.ts';
import { SitesModule } from '../sites/sites.module.ts';
import { AccountEraser } from './account-eraser.ts';
import { DataExport } from './data-export.ts';
import { PrivacyController } from './privacy.controller.ts';

@Module({
  imports: [ChargerModule, HistoryModule, SitesModule],
  controllers: [PrivacyController],
  providers: [AccountEraser, DataExport],
})
export class PrivacyModule {}
