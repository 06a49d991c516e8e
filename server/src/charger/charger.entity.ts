import type { SavedCharger } from '@noonwatt/core/charging';
import type { ChargerPriority } from '@noonwatt/core/contract';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A site without a row has the default settings. */
@Entity('chargers')
export class ChargerEntity implements SavedCharger {
  @PrimaryColumn('uuid') siteId!: string;
  @Column('text') priority!: ChargerPriority;
  @Column('integer') minPowerW!: number;
  @Column('integer') maxPowerW!: number;
  @Column('integer', { nullable: true }) gridLimitW!: number | null;
  @Column('boolean') powerConfirmed!: boolean;
}
