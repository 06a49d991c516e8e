import { Module } from '@nestjs/common';
import { DeviceSlots } from './device-slots.ts';
import { IngestController } from './ingest.controller.ts';
import { IngestService } from './ingest.service.ts';
import { MessageStore } from './message-store.ts';
import { SamplePartitions } from './sample-partitions.ts';

@Module({
  controllers: [IngestController],
  providers: [DeviceSlots, IngestService, MessageStore, SamplePartitions],
  exports: [SamplePartitions],
})
export class IngestModule {}
