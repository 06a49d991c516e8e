import type { NotificationSettings, User } from '@noonwatt/core/contract';
import { type Instant, toIso } from '@noonwatt/core/time';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';

/** Exists only once its address has been proved by a mailed code. */
@Entity('users')
export class UserEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('text') email!: string;
  @Column('text', { nullable: true }) passwordHash!: string | null;
  @Column('text') locale!: string;

  /** Only the toggles that the user has touched. */
  @Column('jsonb') notificationSettings!: Partial<NotificationSettings>;

  @InstantColumn() createdAt!: Instant;
}

export function toUser(user: UserEntity): User {
  return {
    id: user.id,
    email: user.email,
    locale: user.locale,
    hasPassword: user.passwordHash !== null,
    createdAt: toIso(user.createdAt),
  };
}
