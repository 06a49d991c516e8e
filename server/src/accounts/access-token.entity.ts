import type { Instant } from '@noonwatt/core/time';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';

/** One sign-in on one phone. */
@Entity('access_tokens')
export class AccessTokenEntity {
  @PrimaryColumn('text') tokenHash!: string;
  @Column('uuid') userId!: string;
  @Column('boolean') provedByMail!: boolean;
  @InstantColumn() createdAt!: Instant;
}
