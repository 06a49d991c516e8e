import type { Ticket } from '@noonwatt/core/contract';
import { type Instant, toIso } from '@noonwatt/core/time';
import { Column, Entity, Generated, PrimaryGeneratedColumn } from 'typeorm';
import { InstantColumn } from '../database/columns.ts';

@Entity('tickets')
export class TicketEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('integer') @Generated('increment') number!: number;
  @Column('uuid') siteId!: string;
  @Column('uuid') userId!: string;
  @Column('text') subject!: string;
  @Column('text') body!: string;
  @Column('text') state!: Ticket['state'];
  @Column('jsonb') answers!: Ticket['answers'];
  @Column('text', { nullable: true }) appVersion!: string | null;
  @Column('text', { nullable: true }) deviceModel!: string | null;
  @InstantColumn() createdAt!: Instant;
}

export function toTicket({
  appVersion,
  deviceModel,
  ...ticket
}: TicketEntity): Ticket {
  return { ...ticket, createdAt: toIso(ticket.createdAt) };
}
