import type { Instant } from '@noonwatt/core/time';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';

/** A finished session. Its cost follows from the record and the tariffs. */
@Entity('charge_sessions')
export class SessionEntity {
  @PrimaryColumn('uuid') siteId!: string;
  @InstantColumn({ primary: true }) pluggedInAt!: Instant;
  @InstantColumn() unpluggedAt!: Instant;
  @Column('double precision') energyWh!: number;

  /** What charging at once would have drawn. */
  @Column('double precision') fullPowerW!: number;
}
