import type { Instant } from '@noonwatt/core/time';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';

/** Ingest locks these rows for every message, so hold one only briefly. */
@Entity('gateways')
export class GatewayEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') serial!: string;
  @Column('text') pairingCode!: string;
  @Column('text') secretHash!: string;
  @Column('uuid', { nullable: true }) siteId!: string | null;

  /** Its latest claim. It outlives a release, to show that there was a site. */
  @InstantColumn({ nullable: true }) claimedAt!: Instant | null;

  /** Messages stamped before this were measured for another site. */
  @InstantColumn({ nullable: true }) acceptsFrom!: Instant | null;

  @InstantColumn({ nullable: true }) lastSeenAt!: Instant | null;
  @Column('boolean') clockFault!: boolean;

  // What its last message mentioned, so that a new site shows its parts at once.
  @Column('boolean') hasSolar!: boolean;
  @Column('boolean') hasBattery!: boolean;
  @Column('boolean') hasCharger!: boolean;

  @InstantColumn() createdAt!: Instant;
}
