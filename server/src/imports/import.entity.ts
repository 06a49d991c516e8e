import type { Flow, MeteredFlow } from '@noonwatt/core/energy';
import type { Instant } from '@noonwatt/core/time';
import { Column, Entity, Generated, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';

@Entity('imports')
export class ImportEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') siteId!: string;

  /** Where two imports overlap, the higher one stands. */
  @Column('integer') @Generated('increment') sequence!: number;

  @Column('text', { nullable: true }) fileName!: string | null;
  @Column('text') layout!: string;
  @InstantColumn() start!: Instant;
  @InstantColumn() end!: Instant;
  @Column('integer') rows!: number;
  @Column('jsonb') totals!: Record<Flow, number | null>;

  /** The flows that the site did not have when the file came in. */
  @Column('text', { array: true }) absentFlows!: MeteredFlow[];

  /** The flows that were worked out from the file's consumption. */
  @Column('text', { array: true }) derivedFlows!: MeteredFlow[];

  @Column('uuid', { array: true }) deviceIds!: string[];
  @InstantColumn() createdAt!: Instant;
}
