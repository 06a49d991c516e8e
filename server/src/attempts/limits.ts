import { DAY, HOUR, QUARTER_HOUR } from '@noonwatt/core/time';

/** A network is one IP address, which a whole office may share. */
export const LIMITS = {
  wrongPasswordsByAddress: { max: 10, windowMs: QUARTER_HOUR },
  wrongCodesByAddress: { max: 30, windowMs: DAY },
  wrongPairingCodesByUser: { max: 10, windowMs: QUARTER_HOUR },
  wrongGuessesByNetwork: { max: 200, windowMs: QUARTER_HOUR },
  signInMailsByAddress: { max: 5, windowMs: QUARTER_HOUR },
  signInMailsByNetwork: { max: 500, windowMs: HOUR },
  invitationsByUser: { max: 300, windowMs: DAY },
  invitationsBySiteAndAddress: { max: 5, windowMs: DAY },
  ticketsByUser: { max: 20, windowMs: HOUR },
} as const;

export type LimitName = keyof typeof LIMITS;
