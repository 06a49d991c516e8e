import type { Instant } from '@noonwatt/core/time';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';

/** A mailed code and link, either of which proves the address once. */
@Entity('sign_in_challenges')
export class ChallengeEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') email!: string;

  /** The password chosen at this sign-up. Null for a magic link. */
  @Column('text', { nullable: true }) passwordHash!: string | null;

  @Column('text') locale!: string;
  @Column('text') codeHash!: string;
  @Column('text') linkHash!: string;
  @Column('smallint') triesLeft!: number;
  @InstantColumn() expiresAt!: Instant;
}
