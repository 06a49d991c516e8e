import type { Bill } from '../../contract/index.ts';
import {
  type Column,
  columnOf,
  importStepsOf,
  knownOr,
  knownOrNull,
  localDaysOf,
  valueAt,
} from '../../energy/index.ts';
import {
  costColumn,
  costOf,
  pricesBetween,
  type Pricing,
  standingChargeOn,
  tariffSpans,
} from '../../tariffs/index.ts';
import { type Interval, QUARTER_HOUR } from '../../time/index.ts';
import { countKnown, tally } from '../pairing/column-loops.ts';
import {
  type Figure,
  fairFigureOf,
  keepWhere,
  type Pairing,
  totalsOf,
  keepPairs,
} from '../pairing/fairness.ts';
import { type Both, differenceOf, forBoth } from '../sides.ts';
import { HOUR_SECONDS, resolvedTo } from './timing.ts';

/** With less of the time known by the hour, no effect of timing is claimed. */
const LEAST_TIMED_SHARE = 0.9;

/** The net cost of both periods, and the steps from one to the other. */
export function billOf(
  pairing: Pairing,
  pricing: Both<Pricing>,
): { cost: Figure; bill: Bill | null } {
  const { records } = pairing;
  const intervals = forBoth(side => {
    const { start, length } = records[side];
    return { start, end: start + length * QUARTER_HOUR };
  });
  const prices = forBoth(side => pricesBetween(pricing[side], intervals[side]));
  const importPrice = forBoth(side => prices[side].importPrice);
  const purchases = fairFigureOf(
    pairing,
    forBoth(side => costColumn(records[side].importWh, importPrice[side])),
  );
  const revenue = forBoth(side =>
    costColumn(records[side].exportWh, prices[side].exportPrice),
  );
  const standing = forBoth(side =>
    standingChargeColumn(pricing[side], intervals[side]),
  );
  const countedRevenue = keepPairs(
    pairing,
    keepWhere(revenue, purchases.counted),
    'kept',
  );
  const cost = {
    measured: netCost(purchases.measured, revenue, standing),
    counted: netCost(purchases.counted, countedRevenue, standing),
    countedPairs: purchases.countedPairs,
  };
  if (cost.countedPairs === 0) return { cost, bill: null };

  const earned = totalsOf(countedRevenue);
  const exported = forBoth(side => records[side].exportWh);
  const exportWh = totalsOf(keepWhere(exported, countedRevenue));
  const standingCharges = totalsOf(keepWhere(standing, purchases.counted));
  const { steps, ...facts } = explainPurchases(pairing, purchases, importPrice);
  const bill = {
    steps: {
      ...steps,
      exportRevenue: knownOr(earned.base, 0) - knownOr(earned.period, 0),
      standingCharges: differenceOf(standingCharges),
    },
    ...facts,
    exportWh: forBoth(side => knownOrNull(exportWh[side])),
    exportPrice: forBoth(side =>
      exportWh[side] > 0 ? earned[side] / costOf(exportWh[side], 1) : null,
    ),
  };
  return { cost, bill };
}

/** Each day's charge, spread over its quarter-hours so that it pairs with them. */
function standingChargeColumn(pricing: Pricing, interval: Interval): Column {
  const indexAt = (at: number): number => (at - interval.start) / QUARTER_HOUR;
  const spans = tariffSpans(pricing, interval);
  const charges = new Float64Array(indexAt(interval.end));
  for (const day of localDaysOf(interval, pricing.timezone)) {
    const from = indexAt(day.start);
    const to = indexAt(day.end);
    charges.fill(standingChargeOn(day, spans) / (to - from), from, to);
  }
  return charges;
}

/** A meter's file without export still gives a cost, with no revenue in it. */
function netCost(
  purchases: Both<Column>,
  revenue: Both<Column>,
  standing: Both<Column>,
): Both<Column> {
  return forBoth(side => {
    const paid = purchases[side];
    const earned = revenue[side];
    const charged = standing[side];
    return columnOf(
      paid.length,
      index =>
        valueAt(paid, index) -
        knownOr(valueAt(earned, index), 0) +
        valueAt(charged, index),
    );
  });
}

interface Purchases extends Pick<Bill, 'importWh' | 'averagePrice'> {
  steps: Pick<Bill['steps'], 'amount' | 'prices' | 'timing'>;
}

function explainPurchases(
  pairing: Pairing,
  purchases: Figure,
  importPrice: Both<Column>,
): Purchases {
  const { counted } = purchases;
  const imported = forBoth(side => pairing.records[side].importWh);
  const importWh = totalsOf(keepWhere(imported, counted));
  const prices = keepWhere(importPrice, counted);
  const averagePrice = forBoth(side => {
    const { sum, count } = tally(prices[side]);
    return sum / count;
  });
  const paid = totalsOf(counted);
  const savedByTiming = forBoth(
    side => costOf(importWh[side], averagePrice[side]) - paid[side],
  );
  const byPrices = costOf(importWh.period, differenceOf(averagePrice));
  const byTiming = savedByTiming.base - savedByTiming.period;
  const timed = resolvedTo(HOUR_SECONDS, pairing, purchases, importStepsOf);
  const isTimed =
    countKnown(timed.period) >= LEAST_TIMED_SHARE * countKnown(counted.period);
  return {
    steps: {
      amount: costOf(differenceOf(importWh), averagePrice.base),
      prices: isTimed ? byPrices : byPrices + byTiming,
      timing: isTimed ? byTiming : null,
    },
    importWh,
    averagePrice,
  };
}
