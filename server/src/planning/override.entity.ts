import type { Override } from '@noonwatt/core/planning';
import type { Instant } from '@noonwatt/core/time';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';

type TermsOf<Each> = Each extends Override
  ? Omit<Each, 'id' | 'start' | 'end'>
  : never;

@Entity('plan_overrides')
export class OverrideEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') siteId!: string;
  @InstantColumn({ name: 'starts_at' }) start!: Instant;
  @InstantColumn({ name: 'ends_at' }) end!: Instant;

  /** Which target does what. */
  @Column('jsonb') terms!: TermsOf<Override>;
}
