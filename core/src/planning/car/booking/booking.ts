import type { ChargeStep } from '../charge-steps.ts';
import { TRACE_WH } from '../targets.ts';
import { pathWithFewerStarts } from './fewer-starts.ts';
import {
  cheapestOffers,
  leastCost,
  meritOrder,
  type Offer,
} from './merit-order.ts';
import {
  type Booking,
  bookingOf,
  emptyPath,
  extendPath,
  type Need,
  type Stage,
} from './paths.ts';

/** Fewer starts may cost two cents in all, or 1% of the energy's cost if that is more. */
const EXTRA_COST_ALLOWED = 0.02;
const EXTRA_SHARE_ALLOWED = 0.01;

function stagesOf(steps: ChargeStep[], taken: Offer[]): Stage[] {
  const marginalPrice = taken.at(-1)?.price ?? 0;
  const stages = steps.map(step => ({ step, meritWh: 0, marginalPrice }));
  for (const { position, wh } of taken) {
    const stage = stages[position];
    if (stage) stage.meritWh += wh;
  }
  return stages;
}

/** The merit order's booking, unless one with fewer starts costs next to nothing more. */
export function bookCheapest(steps: ChargeStep[], need: Need): Booking {
  if (need.wh <= TRACE_WH) return steps.map(() => 0);
  const taken = cheapestOffers(meritOrder(steps), need.wh);
  const stages = stagesOf(steps, taken);
  const byMerit = stages.reduce(
    (path, stage) => extendPath(path, stage, stage.meritWh),
    emptyPath(need),
  );
  const calmer = pathWithFewerStarts(stages, {
    need,
    penaltyToBeat: byMerit.penalty,
    mostExtraCost: Math.max(
      EXTRA_COST_ALLOWED,
      EXTRA_SHARE_ALLOWED * Math.abs(leastCost(taken, need.wh)),
    ),
    remainderWh: taken.at(-1)?.wh ?? 0,
  });
  return bookingOf(calmer ?? byMerit);
}
