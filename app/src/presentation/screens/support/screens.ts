import type { Ticket } from '@noonwatt/core/contract';
import { NewTicketScreen } from './NewTicketScreen';
import { SupportScreen } from './SupportScreen';
import { TicketScreen } from './TicketScreen';

export type SupportParams = {
  Support: undefined;
  NewTicket: undefined;
  Ticket: Pick<Ticket, 'number'>;
};

export const supportScreens = {
  Support: SupportScreen,
  NewTicket: NewTicketScreen,
  Ticket: TicketScreen,
};
