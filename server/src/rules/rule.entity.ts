import type { DeviceAction, RuleTrigger } from '@noonwatt/core/contract';
import type { SavedRule } from '@noonwatt/core/planning';
import type { Instant, LocalTime } from '@noonwatt/core/time';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';

@Entity('rules')
export class RuleEntity implements SavedRule {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') siteId!: string;
  @Column('uuid') deviceId!: string;
  @Column('text') trigger!: RuleTrigger;
  @Column('integer', { nullable: true }) thresholdW!: number | null;
  @Column('double precision', { nullable: true }) priceBelow!: number | null;
  @Column('text', { nullable: true }) startTime!: LocalTime | null;
  @Column('text', { nullable: true }) endTime!: LocalTime | null;
  @Column('smallint', { array: true }) days!: number[];
  @Column('text') action!: DeviceAction;
  @Column('smallint', { nullable: true }) maxRuntimeMin!: number | null;
  @Column('boolean') enabled!: boolean;
  @InstantColumn() createdAt!: Instant;
  @InstantColumn() editedAt!: Instant;
}
