import type { Ticket } from '@noonwatt/core/contract';
import type { ReactNode } from 'react';
import { Pill } from '../../components';

const STATES = {
  open: { label: 'Open', tone: 'warning' },
  answered: { label: 'Answered', tone: 'good' },
  closed: { label: 'Closed', tone: 'neutral' },
} as const;

export function TicketState({ state }: Pick<Ticket, 'state'>): ReactNode {
  return <Pill {...STATES[state]} />;
}
