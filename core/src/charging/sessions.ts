import { groups, max, min, sum } from 'd3-array';
import type { ChargeSession, ChargeTotals } from '../contract/index.ts';
import type { PriceSeries } from '../tariffs/index.ts';
import {
  type Instant,
  type Interval,
  type LocalDate,
  localDateAt,
  startOfMonth,
  type TimeZone,
  toIso,
} from '../time/index.ts';
import { type ChargeRecord, priceCharge } from './session-cost.ts';
import type { Stay } from './session-meter.ts';

export interface MeteredStay extends Stay {
  /** What the car draws when nothing holds it back. */
  fullPowerW: number;
}

export interface ChargeMonth {
  /** The month's first day. */
  month: LocalDate;
  sessions: ChargeSession[];
  totals: ChargeTotals;
}

/** Never empty, even if the gateway's clock is a little ahead. */
function intervalOf(stay: Stay, now: Instant): Interval {
  const start = stay.pluggedInAt;
  return { start, end: stay.unpluggedAt ?? Math.max(now, start + 1) };
}

/** The stretch of the record and of prices that `priceSessions` reads. */
export function spanOfStays(stays: readonly Stay[], now: Instant): Interval {
  const intervals = stays.map(stay => intervalOf(stay, now));
  return {
    start: min(intervals, ({ start }) => start) ?? now,
    end: max(intervals, ({ end }) => end) ?? now,
  };
}

export function priceSessions(
  stays: readonly MeteredStay[],
  {
    now,
    record,
    prices,
  }: { now: Instant; record: ChargeRecord; prices: PriceSeries },
): ChargeSession[] {
  return stays.map(stay => ({
    pluggedInAt: toIso(stay.pluggedInAt),
    unpluggedAt: stay.unpluggedAt === null ? null : toIso(stay.unpluggedAt),
    ...priceCharge({ ...stay, ...intervalOf(stay, now) }, record, prices),
  }));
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

/** What was saved against charging at once, by month such as `2026-03`. */
export function savingByMonth(
  all: readonly ChargeSession[],
  zone: TimeZone,
): Map<string, number> {
  return new Map(
    sessionsByMonth(all, zone).flatMap(({ month, totals: { saving } }) =>
      saving === null ? [] : [[month.slice(0, 7), saving]],
    ),
  );
}
