import type { SavedSchedule } from '@noonwatt/core/charging';
import type { ScheduleMode } from '@noonwatt/core/contract';
import type { Instant, LocalDate, LocalTime } from '@noonwatt/core/time';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';

@Entity('charge_schedules')
export class ScheduleEntity implements SavedSchedule {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') siteId!: string;
  @Column('text') readyBy!: LocalTime;
  @Column('smallint', { array: true }) days!: number[];
  @Column('double precision') targetKwh!: number;
  @Column('text') mode!: ScheduleMode;
  @Column('boolean') enabled!: boolean;
  @Column('text', { nullable: true }) onceOn!: LocalDate | null;
  @Column('text', { nullable: true }) skippedOn!: LocalDate | null;
  @InstantColumn() editedAt!: Instant;
}
