import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DeviceEntity } from '../devices/device.entity.ts';
import { IngestModule } from '../ingest/ingest.module.ts';
import { ExportService } from './reading/export.service.ts';
import { HistoryController } from './reading/history.controller.ts';
import { ReadingsService } from './reading/readings.service.ts';
import { RecordReader } from './reading/record-reader.ts';
import { BlockStore } from './record/block-store.ts';
import { DayCache } from './record/day-cache.ts';
import { MergedRecord } from './record/merged-record.ts';
import { RecordEditor } from './record/record-editor.ts';
import { RecordLocks } from './record/record-locks.ts';
import { ZoneChangeJob } from './record/zone-change.job.ts';
import { PurgeJob } from './roll-up/purge.job.ts';
import { RollUpJob } from './roll-up/roll-up.job.ts';
import { RollUp } from './roll-up/roll-up.ts';

const SHARED = [
  BlockStore,
  DayCache,
  ExportService,
  MergedRecord,
  RecordEditor,
  RecordLocks,
  RecordReader,
];

/** Samples go through `roll-up` into the `record`, and come out by `reading`. */
@Module({
  imports: [TypeOrmModule.forFeature([DeviceEntity]), IngestModule],
  controllers: [HistoryController],
  providers: [
    ...SHARED,
    PurgeJob,
    ReadingsService,
    RollUp,
    RollUpJob,
    ZoneChangeJob,
  ],
  exports: SHARED,
})
export class HistoryModule {}
