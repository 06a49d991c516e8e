import { type MeteredStay, openStay } from '../charging/index.ts';
import type { Decision } from '../control/index.ts';
import type { Holds } from '../planning/index.ts';
import type { Instant } from '../time/index.ts';
import { holdsInForce, type ControlState } from './control-state.ts';
import { decisionAt } from './step.ts';
import type { ControlPlan, StoredPlan, PlanSources } from './stored-plan.ts';

/** What the car draws when nothing holds it back, as far as that is known. */
export function carPowerW(
  { decisionState }: ControlState,
  controlPlan: ControlPlan,
): number {
  const { maxPowerW } = controlPlan.setup.charger;
  return (
    decisionState.charger.bestRateW ?? decisionState.charger.rateW ?? maxPowerW
  );
}

/** The stay of the car that is plugged in, if there is one. */
export function runningStays(
  controlState: ControlState,
  controlPlan: ControlPlan,
): MeteredStay[] {
  const stay = openStay(controlState.meter);
  return stay
    ? [{ ...stay, fullPowerW: carPowerW(controlState, controlPlan) }]
    : [];
}

/** What each target should be doing, and why. */
export interface ControlStatus extends Pick<
  PlanSources,
  'controlState' | 'report'
> {
  plan: StoredPlan;
  holds: Holds;
  decision: Decision | null;
}

export function statusAt(
  now: Instant,
  made: StoredPlan,
  { controlState, report }: Pick<PlanSources, 'controlState' | 'report'>,
): ControlStatus {
  const decision =
    report &&
    decisionAt({ now, controlState, controlPlan: made.controlPlan, report });
  return {
    plan: made,
    controlState,
    report,
    holds: holdsInForce(controlState),
    decision,
  };
}
