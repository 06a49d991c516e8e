import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { HistoryModule } from '../history/history.module.ts';
import { ImportStore } from './import-store.ts';
import { ImportEntity } from './import.entity.ts';
import { ImportsController } from './imports.controller.ts';
import { ImportsService } from './imports.service.ts';
import { UploadBudget } from './upload-budget.ts';

@Module({
  imports: [TypeOrmModule.forFeature([ImportEntity]), HistoryModule],
  controllers: [ImportsController],
  providers: [ImportsService, ImportStore, UploadBudget],
})
export class ImportsModule {}
