import type { CorrectionTarget } from '@noonwatt/core/contract';
import type { MeteredFlow } from '@noonwatt/core/energy';
import type { Instant } from '@noonwatt/core/time';
import { Column, Entity, Generated, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';

/** Lies over the record and changes none of it, so deleting the row undoes it. */
@Entity('corrections')
export class CorrectionEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') siteId!: string;

  /** Where two corrections overlap, the higher one stands. */
  @Column('integer') @Generated('increment') sequence!: number;

  @InstantColumn() start!: Instant;
  @InstantColumn() end!: Instant;
  @Column('text') target!: CorrectionTarget;
  @Column('uuid', { nullable: true }) deviceId!: string | null;
  @Column('double precision', { nullable: true }) wh!: number | null;
  @Column('double precision', { nullable: true }) originalWh!: number | null;

  /** The flows that the site did not have when this was made. */
  @Column('text', { array: true }) absentFlows!: MeteredFlow[];

  @Column('text', { nullable: true }) note!: string | null;
  @InstantColumn() createdAt!: Instant;
}
