import { Module } from '@nestjs/common';
import { HistoryModule } from '../history/history.module.ts';
import { ImportsController } from './imports.controller.ts';
import { ImportsService } from './imports.service.ts';
import { UploadBudget } from './upload-budget.ts';

@Module({
  imports: [HistoryModule],
  controllers: [ImportsController],
  providers: [ImportsService, UploadBudget],
})
export class ImportsModule {}
