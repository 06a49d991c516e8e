import type { BatterySettings } from '@noonwatt/core/contract';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A site without a row has the default settings. */
@Entity('batteries')
export class BatteryEntity implements BatterySettings {
  @PrimaryColumn('uuid') siteId!: string;
  @Column('double precision', { nullable: true }) capacityKwh!: number | null;
  @Column('integer', { nullable: true }) maxPowerW!: number | null;
  @Column('smallint') reserveSoc!: number;
}
