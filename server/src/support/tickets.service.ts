import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import type { BodyOf, Ticket } from '@noonwatt/core/contract';
import { Repository } from 'typeorm';
import { AttemptLimiter } from '../attempts/attempt-limiter.ts';
import { Clock } from '../clock/clock.ts';
import type { Caller } from '../http/index.ts';
import { Outbox } from '../mail/outbox.ts';
import type { SiteEntity } from '../sites/site.entity.ts';
import { TicketEntity, toTicket } from './ticket.entity.ts';

/** Tickets from the user's side. */
@Injectable()
export class TicketsService {
  constructor(
    @InjectRepository(TicketEntity)
    private readonly tickets: Repository<TicketEntity>,
    private readonly limiter: AttemptLimiter,
    private readonly outbox: Outbox,
    private readonly clock: Clock,
  ) {}

  async list(userId: string, siteId: string): Promise<Ticket[]> {
    const tickets = await this.tickets.find({
      where: { userId, siteId },
      order: { number: 'DESC' },
    });
    return tickets.map(toTicket);
  }

  async open(
    user: Caller,
    site: SiteEntity,
    form: BodyOf<'createTicket'>,
  ): Promise<Ticket> {
    await this.limiter.spend([['ticketsByUser', user.id]]);
    const owners = { userId: user.id, siteId: site.id };
    return this.tickets.manager.transaction(async manager => {
      const ticket = await manager.save(TicketEntity, {
        ...form,
        ...owners,
        state: 'open',
        answers: [],
        createdAt: this.clock.now(),
      });
      await this.outbox.sendToOperator(
        {
          ...owners,
          replyTo: user.email,
          subject: `Ticket ${ticket.number}: ${ticket.subject}`,
          text: describeTicket(ticket, user, site),
        },
        manager,
      );
      return toTicket(ticket);
    });
  }
}

function describeTicket(
  ticket: TicketEntity,
  user: Caller,
  site: SiteEntity,
): string {
  return [
    `From: ${user.email}`,
    `Site: ${site.name} (${site.id})`,
    `App version: ${ticket.appVersion ?? 'unknown'}`,
    `Device: ${ticket.deviceModel ?? 'unknown'}`,
    `To answer: npm run operator -- tickets answer ${ticket.number} "Your answer"`,
    '',
    ticket.body,
  ].join('\n');
}
