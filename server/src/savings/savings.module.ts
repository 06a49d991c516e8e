import { Module } from '@nestjs/common';
import { ChargerModule } from '../charger/charger.module.ts';
import { HistoryModule } from '../history/history.module.ts';
import { TariffsModule } from '../tariffs/tariffs.module.ts';
import { SavingsController } from './savings.controller.ts';
import { SavingsService } from './savings.service.ts';

@Module({
  imports: [ChargerModule, HistoryModule, TariffsModule],
  controllers: [SavingsController],
  providers: [SavingsService],
})
export class SavingsModule {}
