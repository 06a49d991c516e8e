import { Injectable } from '@nestjs/common';
import { toIso } from '@noonwatt/core/time';
import type { EntityManager } from 'typeorm';
import { UserEntity } from '../accounts/user.entity.ts';
import { Clock } from '../clock/clock.ts';
import { Database } from '../database/database.ts';
import { Outbox } from '../mail/outbox.ts';
import { MembershipEntity } from '../members/membership.entity.ts';
import { Notifier } from '../notifications/notifier.ts';
import { TicketEntity } from './ticket.entity.ts';

export interface DeskTicket extends Omit<
  TicketEntity,
  'id' | 'siteId' | 'userId' | 'createdAt'
> {
  email: string;
  siteName: string;
  createdAt: Date;
}

const LIST_TICKETS = `
  SELECT number, state, tickets.created_at AS "createdAt", users.email,
    sites.name AS "siteName", app_version AS "appVersion",
    device_model AS "deviceModel", subject, body, answers
  FROM tickets
  JOIN users ON users.id = user_id
  JOIN sites ON sites.id = site_id
  WHERE state <> 'closed' OR $1
  ORDER BY number`;

/** Tickets from the operator's side. */
@Injectable()
export class HelpDesk {
  constructor(
    private readonly db: Database,
    private readonly notifier: Notifier,
    private readonly outbox: Outbox,
    private readonly clock: Clock,
  ) {}

  list({ includeClosed }: { includeClosed: boolean }): Promise<DeskTicket[]> {
    return this.db.query(LIST_TICKETS, [includeClosed]);
  }

  answer(number: number, body: string): Promise<void> {
    return this.db.transaction(async manager => {
      const ticket = await lockTicket(manager, number);
      ticket.state = 'answered';
      ticket.answers.push({ body, createdAt: toIso(this.clock.now()) });
      await manager.save(ticket);
      await this.tellWriter(ticket, body, manager);
    });
  }

  close(number: number): Promise<void> {
    return this.db.transaction(async manager => {
      const { id } = await lockTicket(manager, number);
      await manager.update(TicketEntity, id, { state: 'closed' });
    });
  }

  private async tellWriter(
    { siteId, userId, number, subject, answers }: TicketEntity,
    answer: string,
    manager: EntityManager,
  ): Promise<void> {
    const title = `Support answered “${subject}”`;
    if (await manager.existsBy(MembershipEntity, { siteId, userId })) {
      const key = `${number}.${answers.length}`;
      return this.notifier.raise(
        { siteId, userId, kind: 'ticket_answered', key, title, body: answer },
        manager,
      );
    }
    // Someone who has left the site can no longer open its tickets in the app.
    const { email } = await manager.findOneByOrFail(UserEntity, { id: userId });
    const mail = { to: email, subject: title, text: answer, siteId, userId };
    return this.outbox.send(mail, manager);
  }
}

async function lockTicket(
  manager: EntityManager,
  number: number,
): Promise<TicketEntity> {
  const ticket = await manager.findOne(TicketEntity, {
    where: { number },
    lock: { mode: 'pessimistic_write' },
  });
  if (!ticket) throw new Error(`There is no ticket ${number}.`);
  return ticket;
}
