import { openStay } from '../charging/index.ts';
import { isSameJson } from '../commands/index.ts';
import { holdsInForce, type ControlState } from './control-state.ts';
import type { StepResult } from './step.ts';
import type { ControlPlan } from './stored-plan.ts';

/** What of the state a plan rests on. */
function planBasis(controlState: ControlState): unknown[] {
  const stay = openStay(controlState.meter);
  return [
    stay?.pluggedInAt,
    holdsInForce(controlState),
    controlState.decisionState.charger.rateW,
  ];
}

/** Whether a plan made for `before` no longer fits `after`. */
export function outdatesPlan(
  before: ControlState,
  after: ControlState,
): boolean {
  return !isSameJson(planBasis(before), planBasis(after));
}

/** Whether the plan's target is met, or it has nothing for one that is due. */
export function hasPlanRunOut(
  { controlState, decision }: StepResult,
  { outlook }: ControlPlan,
): boolean {
  const energyWh = openStay(controlState.meter)?.energyWh ?? 0;
  return (
    energyWh >= (outlook?.targetWh ?? Infinity) ||
    decision.charger?.reason.kind === 'planning'
  );
}
