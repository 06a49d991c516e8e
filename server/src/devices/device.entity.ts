import type { DeviceKind } from '@noonwatt/core/energy';
import type { Instant } from '@noonwatt/core/time';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';

/** Exists from a device's first report, and lasts as long as its site. */
@Entity('devices')
export class DeviceEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') siteId!: string;

  /** Its place, from 1, in the arrays of samples and history. Never reused. */
  @Column('smallint') slot!: number;

  /** The gateway's `id` for it. Null when no gateway reports it. */
  @Column('text', { nullable: true }) key!: string | null;

  /** Its key on the gateway that was replaced. */
  @Column('text', { nullable: true }) formerKey!: string | null;

  /** Null, like the name, until a user adds the device. */
  @Column('text', { nullable: true }) kind!: DeviceKind | null;

  @Column('text', { nullable: true }) name!: string | null;
  @InstantColumn({ nullable: true }) removedAt!: Instant | null;
  @InstantColumn() createdAt!: Instant;
}
