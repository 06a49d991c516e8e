import { groups, sum } from 'd3-array';
import type { ChargeSession, ChargeTotals } from '../contract/index.ts';
import {
  type LocalDate,
  localDateAt,
  startOfMonth,
  type TimeZone,
} from '../time/index.ts';

export interface ChargeMonth {
  /** The month's first day. */
  month: LocalDate;
  sessions: ChargeSession[];
  totals: ChargeTotals;
}

export function totalOfCharges(charges: readonly ChargeTotals[]): ChargeTotals {
  const money = (field: 'cost' | 'saving'): number | null =>
    charges.some(charge => charge[field] !== null)
      ? sum(charges, charge => charge[field])
      : null;
  return {
    energyWh: sum(charges, charge => charge.energyWh),
    solarWh: sum(charges, charge => charge.solarWh),
    unpricedWh: sum(charges, charge => charge.unpricedWh),
    cost: money('cost'),
    saving: money('saving'),
  };
}

/** A session belongs to the month of its plug-in. Their order is kept. */
export function sessionsByMonth(
  all: readonly ChargeSession[],
  zone: TimeZone,
): ChargeMonth[] {
  return groups(all, ({ pluggedInAt }) =>
    startOfMonth(localDateAt(Date.parse(pluggedInAt), zone)),
  ).map(([month, sessions]) => ({
    month,
    sessions,
    totals: totalOfCharges(sessions),
  }));
}
