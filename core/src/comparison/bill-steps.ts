import { greatest } from 'd3-array';
import type { Bill, Comparison } from '../contract/index.ts';
import type { Formats } from '../format/index.ts';
import { roundParts, roundTo } from './rounding.ts';
import { type Both, differenceOf, forBoth } from './sides.ts';

export const BILL_STEPS = [
  'amount',
  'prices',
  'timing',
  'exportRevenue',
  'standingCharges',
] as const;
export type BillStepName = (typeof BILL_STEPS)[number];

/** Steps are shown to a hundredth in every currency, so that they add up. */
export const MONEY_DECIMALS = 2;

/** How each step is told when it raised the bill, and when it lowered it. */
const CAUSES: Record<BillStepName, { up: string; down: string }> = {
  amount: { up: 'you bought more power', down: 'you bought less power' },
  prices: { up: 'prices were higher', down: 'prices were lower' },
  timing: {
    up: 'you bought at dearer times',
    down: 'you bought at cheaper times',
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

export interface BillStep {
  name: BillStepName;
  cause: string;
  amount: number;
  /** The bill before this step. */
  from: number;
}

/** The way from one bill to the other, in amounts that add up as shown. */
export interface BillWalk extends Both<number> {
  difference: number;
  steps: BillStep[];
}

export function billWalkOf(
  bill: Bill,
  cost: Comparison['change']['cost'],
): BillWalk {
  const totals = forBoth(side => roundTo(cost[side] ?? 0, MONEY_DECIMALS));
  const difference = roundTo(differenceOf(totals), MONEY_DECIMALS);
  const amounts = roundParts(
    BILL_STEPS.map(name => bill.steps[name] ?? 0),
    difference,
    MONEY_DECIMALS,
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

/** "The bill was €12.40 higher, mainly because you bought more power." */
export function billSentence(
  { difference, steps }: BillWalk,
  format: Formats,
): string {
  const main = greatest(steps, step => step.amount * Math.sign(difference));
  if (difference === 0 || !main) return 'The bill was the same.';
  const amount = format.money(Math.abs(difference), MONEY_DECIMALS);
  const direction = difference > 0 ? 'higher' : 'lower';
  const because = steps.length > 1 ? ', mainly because' : ' because';
  return `The bill was ${amount} ${direction}${because} ${main.cause}.`;
}
