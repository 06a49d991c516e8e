import { max, range, sum } from 'd3-array';
import type { ChargeTotals } from '../contract/index.ts';
import {
  isKnown,
  knownOr,
  knownOrNull,
  QUARTER_SECONDS,
  type QuarterSeriesWithLoads,
  UNKNOWN,
  valueAt,
} from '../energy/index.ts';
import { costOf, type PriceSeries } from '../tariffs/index.ts';
import {
  floorTo,
  HOUR,
  type Interval,
  overlapOf,
  QUARTER_HOUR,
} from '../time/index.ts';

/** From plug-in to unplugging, or to now. */
export interface Charge extends Interval {
  energyWh: number;
  /** What this car draws when nothing holds it back. */
  fullPowerW: number;
}

export type ChargeRecord = Pick<
  QuarterSeriesWithLoads,
  'start' | 'chargerWh' | 'solarWh' | 'consumptionWh' | 'measuredSeconds'
>;

interface Quarter extends Interval {
  pluggedMs: number;
  unmeasuredMs: number;
  recordedWh: number;
  /** Solar energy that the house left for the car. */
  spareSolarWh: number;
  importPrice: number;
  exportPrice: number;
}

/** How much of a charge goes into each quarter-hour. */
type Timing = (quarter: Quarter) => number;

function quartersOf(
  charge: Charge,
  record: ChargeRecord,
  prices: PriceSeries,
): Quarter[] {
  const first = floorTo(charge.start, QUARTER_HOUR);
  return range(first, charge.end, QUARTER_HOUR).map(start => {
    const end = start + QUARTER_HOUR;
    const index = (start - record.start) / QUARTER_HOUR;
    const priceIndex = (start - prices.start) / QUARTER_HOUR;
    const chargerWh = valueAt(record.chargerWh, index);
    const houseWh = valueAt(record.consumptionWh, index) - chargerWh;
    const spareWh = valueAt(record.solarWh, index) - Math.max(0, houseWh);
    const measuredShare = isKnown(chargerWh)
      ? valueAt(record.measuredSeconds, index) / QUARTER_SECONDS
      : 0;
    const pluggedMs = overlapOf(charge, { start, end });
    // Sun from before the plug-in, or after the car left, was not the car's.
    const sunShare = Math.min(1, pluggedMs / (measuredShare * QUARTER_HOUR));
    return {
      start,
      end,
      pluggedMs,
      unmeasuredMs: pluggedMs * (1 - measuredShare),
      recordedWh: Math.max(0, knownOr(chargerWh, 0)),
      spareSolarWh: Math.max(0, knownOr(spareWh * sunShare, 0)),
      importPrice: valueAt(prices.importPrice, priceIndex),
      exportPrice: valueAt(prices.exportPrice, priceIndex),
    };
  });
}

/**
 * The charger's counter says how much went in, and the record says when. What
 * the record lacks went in during its gaps.
 */
function actualTiming(charge: Charge, quarters: Quarter[]): Timing {
  const { energyWh } = charge;
  const recordedWh = sum(quarters, quarter => quarter.recordedWh);
  const unmeasuredMs = sum(quarters, quarter => quarter.unmeasuredMs);
  if (recordedWh < energyWh && unmeasuredMs > 0) {
    const whPerMs = (energyWh - recordedWh) / unmeasuredMs;
    return quarter => quarter.recordedWh + quarter.unmeasuredMs * whPerMs;
  }
  return recordedWh > 0
    ? quarter => (energyWh * quarter.recordedWh) / recordedWh
    : quarter => (energyWh * quarter.pluggedMs) / (charge.end - charge.start);
}

function atOnceTiming(charge: Charge, quarters: Quarter[]): Timing {
  const busiestWh = max(quarters, quarter => quarter.recordedWh) ?? 0;
  const powerW = Math.max(charge.fullPowerW, busiestWh * (HOUR / QUARTER_HOUR));
  const { start, energyWh } = charge;
  const end = Math.min(
    charge.end,
    start + Math.ceil((energyWh / powerW) * HOUR),
  );
  return quarter =>
    (energyWh * overlapOf(quarter, { start, end })) / (end - start);
}

function solarPartOf(wh: number, quarter: Quarter): number {
  return Math.min(wh, quarter.spareSolarWh);
}

/** Unknown where energy has no price. */
function costIn(quarter: Quarter, wh: number): number {
  const solarWh = solarPartOf(wh, quarter);
  const { importPrice, exportPrice } = quarter;
  return costOf(wh - solarWh, importPrice) + costOf(solarWh, exportPrice);
}

function totalsWith(
  timing: Timing,
  quarters: Quarter[],
): { solarWh: number; unpricedWh: number; cost: number } {
  const totals = { solarWh: 0, unpricedWh: 0, cost: UNKNOWN };
  for (const quarter of quarters) {
    const wh = timing(quarter);
    if (wh === 0) continue;
    const cost = costIn(quarter, wh);
    totals.solarWh += solarPartOf(wh, quarter);
    if (isKnown(cost)) totals.cost = knownOr(totals.cost, 0) + cost;
    else totals.unpricedWh += wh;
  }
  return totals;
}

/** What a charge cost, and what it saved against full power from plug-in. */
export function priceCharge(
  charge: Charge,
  record: ChargeRecord,
  prices: PriceSeries,
): ChargeTotals {
  const { energyWh } = charge;
  const quarters = energyWh > 0 ? quartersOf(charge, record, prices) : [];
  const actual = totalsWith(actualTiming(charge, quarters), quarters);
  const atOnce = totalsWith(atOnceTiming(charge, quarters), quarters);
  const isComparable = actual.unpricedWh + atOnce.unpricedWh === 0;
  return {
    ...actual,
    energyWh,
    cost: knownOrNull(actual.cost),
    saving: isComparable ? knownOrNull(atOnce.cost - actual.cost) : null,
  };
}
