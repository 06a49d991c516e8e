import { randomUUID } from 'node:crypto';
import type { supportRoutes, Ticket } from '@noonwatt/core/contract';
import { toIso } from '@noonwatt/core/time';
import type { HandlersOf } from '../handler.ts';
import type { MemorySite } from '../memory-site.ts';
import { keptFor } from '../memory-state.ts';

const ticketsOf = keptFor<MemorySite, Ticket[]>(() => []);

export const supportHandlers: HandlersOf<typeof supportRoutes> = {
  getSupportContacts: () => ({
    phone: '+44 20 7946 0000',
    sms: '+44 7700 900000',
    email: 'support@example.com',
  }),

  listTickets: ({ site, user }) =>
    ticketsOf(site).filter(({ userId }) => userId === user.id),

  createTicket({ site, user, body: { subject, body }, now }) {
    const ticket: Ticket = {
      id: randomUUID(),
      number: ticketsOf(site).length + 1,
      siteId: site.id,
      userId: user.id,
      subject,
      body,
      state: 'open',
      createdAt: toIso(now),
      answers: [],
    };
    ticketsOf(site).unshift(ticket);
    return ticket;
  },
};
