import { Module } from '@nestjs/common';
import { HistoryModule } from '../history/history.module.ts';
import { TariffsModule } from '../tariffs/tariffs.module.ts';
import { ComparisonController } from './comparison.controller.ts';
import { ComparisonService } from './comparison.service.ts';

@Module({
  imports: [HistoryModule, TariffsModule],
  controllers: [ComparisonController],
  providers: [ComparisonService],
})
export class ComparisonModule {}
