import { type ChargeStep, lowestPowerW } from '../charge-steps.ts';
import { msToCharge, type Run } from '../runs.ts';
import { TRACE_WH } from '../targets.ts';
import { cheapestPowerW } from './merit-order.ts';
import type { Booking, Need } from './paths.ts';

/** Whether the car also charges in the steps on either side. */
interface Neighbours {
  before: boolean;
  after: boolean;
}

/**
 * A step that is not booked in full must not break its block. Inside one it lowers
 * the power. At an edge it starts the block late or ends it early.
 */
function runIn(
  step: ChargeStep,
  wh: number,
  { before, after }: Neighbours,
): Run {
  const lowestW = lowestPowerW(step, wh);
  const powerW =
    before && after ? lowestW : Math.max(lowestW, cheapestPowerW(step));
  const durationMs = msToCharge(wh, powerW);
  const opensBlock = after && !before;
  const start = opensBlock ? step.end - durationMs : step.start;
  return {
    start,
    end: start + durationMs,
    step,
    powerW,
    wh,
    reason: 'cheapest',
  };
}

/** Turns booked energy into times and powers. */
export function runsOfBooking(
  steps: ChargeStep[],
  booking: Booking,
  { isCharging }: Need,
): Run[] {
  const isBooked = (position: number): boolean =>
    (booking[position] ?? 0) > TRACE_WH;
  return steps.flatMap((step, position) =>
    isBooked(position)
      ? runIn(step, booking[position] ?? 0, {
          before: position === 0 ? isCharging : isBooked(position - 1),
          after: isBooked(position + 1),
        })
      : [],
  );
}
