import { min } from 'd3-array';
import type { ScheduleMode } from '../../../contract/index.ts';
import type { Column } from '../../../energy/index.ts';
import type { ChargeStep } from '../charge-steps.ts';
import type { Run } from '../runs.ts';
import { runsOfBooking } from './booked-runs.ts';
import { bookCheapest } from './booking.ts';
import { bookHedged } from './hedging.ts';
import type { Need } from './paths.ts';

/** Mode solar waits only for a sun that can run the charger by itself. */
const COUNTS_ON_SUN: Record<ScheduleMode, (step: ChargeStep) => boolean> = {
  cheap: () => false,
  solar: ({ sunW, minW }) => sunW >= minW,
  either: () => true,
};

/**
 * What a user insists on must head the merit order, so it gets a made-up price below
 * every real one: an override the lowest, and the sun in mode solar the next.
 */
function withPreferences(
  steps: ChargeStep[],
  mode: ScheduleMode,
): ChargeStep[] {
  const lowestPrice =
    min(steps, step => Math.min(step.importPrice, step.exportPrice)) ?? 0;
  const sunPrice = lowestPrice - 1;
  const overridePrice = lowestPrice - 2;
  return steps.map(step => {
    if (step.isForced) {
      return {
        ...step,
        importPrice: overridePrice,
        exportPrice: overridePrice,
      };
    }
    return mode === 'solar' ? { ...step, exportPrice: sunPrice } : step;
  });
}

/** The runs that meet a need as a schedule's mode asks. The steps must be able to hold it. */
export function runsInMode(
  mode: ScheduleMode,
  need: Need,
  steps: ChargeStep[],
  scenarios: Column[],
): Run[] {
  const countedOn = steps.map(step =>
    COUNTS_ON_SUN[mode](step) ? step : { ...step, sunW: 0 },
  );
  const preferred = withPreferences(countedOn, mode);
  const booking =
    mode === 'either'
      ? bookHedged(preferred, need, scenarios)
      : bookCheapest(preferred, need);
  // The runs keep the real prices.
  return runsOfBooking(countedOn, booking, need);
}
