import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DeviceEntity } from '../devices/device.entity.ts';
import { IngestModule } from '../ingest/ingest.module.ts';
import { BlockStore } from './block-store.ts';
import { DayCache } from './day-cache.ts';
import { ExportService } from './export.service.ts';
import { HistoryController } from './history.controller.ts';
import { ImportStore } from './import-store.ts';
import { ImportEntity } from './import.entity.ts';
import { MergedRecord } from './merged-record.ts';
import { PurgeJob } from './purge.job.ts';
import { ReadingsService } from './readings.service.ts';
import { RecordEditor } from './record-editor.ts';
import { RecordLocks } from './record-locks.ts';
import { RecordReader } from './record-reader.ts';
import { RollUpJob } from './roll-up.job.ts';
import { RollUp } from './roll-up.ts';
import { ZoneChangeJob } from './zone-change.job.ts';

const SHARED = [
  DayCache,
  ExportService,
  ImportStore,
  MergedRecord,
  RecordEditor,
  RecordLocks,
  RecordReader,
];

@Module({
  imports: [
    TypeOrmModule.forFeature([DeviceEntity, ImportEntity]),
    IngestModule,
  ],
  controllers: [HistoryController],
  providers: [
    ...SHARED,
    BlockStore,
    PurgeJob,
    ReadingsService,
    RollUp,
    RollUpJob,
    ZoneChangeJob,
  ],
  exports: SHARED,
})
export class HistoryModule {}
