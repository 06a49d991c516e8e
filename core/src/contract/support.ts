import { z } from 'zod';
import { idSchema, instantSchema, textUpTo } from './fields.ts';
import type { RouteTable } from './route.ts';

export const MAX_TICKET_SUBJECT_LENGTH = 80;
export const MAX_TICKET_BODY_LENGTH = 2000;

const supportContactsSchema = z.object({
  phone: z.string(),
  sms: z.string(),
  email: z.string(),
});
export type SupportContacts = z.infer<typeof supportContactsSchema>;

export const newTicketSchema = z.object({
  subject: textUpTo(MAX_TICKET_SUBJECT_LENGTH),
  body: textUpTo(MAX_TICKET_BODY_LENGTH),
  appVersion: textUpTo(100).optional(),
  deviceModel: textUpTo(200).optional(),
});

const ticketSchema = z.object({
  id: idSchema,
  /** What a user quotes on the phone, and the operator types. */
  number: z.int(),
  siteId: idSchema,
  userId: idSchema,
  subject: z.string(),
  body: z.string(),
  state: z.enum(['open', 'answered', 'closed']),
  createdAt: instantSchema,
  /** Oldest first. */
  answers: z.array(z.object({ body: z.string(), createdAt: instantSchema })),
});
export type Ticket = z.infer<typeof ticketSchema>;

export const supportRoutes = {
  getSupportContacts: {
    method: 'GET',
    path: 'support',
    access: 'public',
    summary: "How to reach the provider's support",
    reply: supportContactsSchema,
  },
  listTickets: {
    method: 'GET',
    path: 'sites/:siteId/tickets',
    access: 'member',
    summary: "The caller's own tickets about a site, newest first",
    reply: z.array(ticketSchema),
  },
  createTicket: {
    method: 'POST',
    path: 'sites/:siteId/tickets',
    access: 'member',
    summary: 'Open a ticket; support is mailed a copy',
    body: newTicketSchema,
    reply: ticketSchema,
  },
} as const satisfies RouteTable;
