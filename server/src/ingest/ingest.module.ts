import { Module } from '@nestjs/common';
import { SamplePartitions } from './sample-partitions.ts';

@Module({ providers: [SamplePartitions], exports: [SamplePartitions] })
export class IngestModule {}
