import { greatest } from 'd3-array';
import type { Bill, Comparison } from '../../contract/index.ts';
import type { Formats } from '../../format/index.ts';
import { type Both, forBoth } from '../sides.ts';
import { roundParts } from './rounding.ts';
import { decimalsOf, ownShareOf, shownChange } from './shown-figures.ts';

export const BILL_STEPS = [
  'amount',
  'prices',
  'timing',
  'exportRevenue',
  'standingCharges',
] as const;
export type BillStepName = (typeof BILL_STEPS)[number];

/** How each step is told when it raised the bill, and when it lowered it. */
const CAUSES: Record<BillStepName, { up: string; down: string }> = {
  amount: { up: 'you bought more power', down: 'you bought less power' },
  prices: { up: 'prices were higher', down: 'prices were lower' },
  timing: {
    up: 'your timing paid off less',
    down: 'your timing paid off more',
  },
  exportRevenue: {
    up: 'your export earned less',
    down: 'your export earned more',
  },
  standingCharges: {
    up: 'standing charges came to more',
    down: 'standing charges came to less',
  },
};

interface BillStep {
  name: BillStepName;
  cause: string;
  amount: number;
  /** The bill before this step. */
  from: number;
}

/** The way from one bill to the other, in amounts that add up as shown. */
interface BillWalk extends Both<number> {
  difference: number;
  steps: BillStep[];
}

export function billWalkOf(bill: Bill, comparison: Comparison): BillWalk {
  const cost = shownChange(comparison, 'cost');
  const totals = forBoth(side => cost[side] ?? 0);
  const difference = cost.difference ?? 0;
  const amounts = roundParts(
    BILL_STEPS.map(name => bill.steps[name] ?? 0),
    difference,
    decimalsOf(comparison.currency),
  );
  const steps: BillStep[] = [];
  let from = totals.base;
  for (const [index, name] of BILL_STEPS.entries()) {
    const amount = amounts[index];
    if (!amount) continue;
    const cause = CAUSES[name][amount > 0 ? 'up' : 'down'];
    steps.push({ name, cause, amount, from });
    from += amount;
  }
  return { ...totals, difference, steps };
}

/**
 * "The bill was €12.40 higher, mainly because you bought more power." Null
 * unless all the compared time has prices.
 */
export function billSentence(
  comparison: Comparison,
  format: Formats,
): string | null {
  if (!comparison.bill || ownShareOf(comparison, 'cost')) return null;
  const { difference, steps } = billWalkOf(comparison.bill, comparison);
  const main = greatest(steps, step => step.amount * Math.sign(difference));
  if (difference === 0 || !main) return 'The bill was the same.';
  const amount = format.money(Math.abs(difference));
  const direction = difference > 0 ? 'higher' : 'lower';
  const because = steps.length > 1 ? ', mainly because' : ' because';
  return `The bill was ${amount} ${direction}${because} ${main.cause}.`;
}
