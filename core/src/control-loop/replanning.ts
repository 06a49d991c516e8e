import { openStay } from '../charging/index.ts';
import { isSameJson } from '../commands/index.ts';
import { holdsInForce, type ControlState } from './control-state.ts';
import type { StepResult } from './step.ts';
import type { ControlPlan } from './stored-plan.ts';

/** What of the state a plan rests on. The car's rate matters only to a target. */
function planBasis({ outlook }: ControlPlan, state: ControlState): unknown[] {
  return [
    openStay(state.meter)?.pluggedInAt,
    holdsInForce(state),
    outlook && state.decisionState.charger.rateW,
  ];
}

/** Whether a plan made for `before` no longer fits `after`. */
export function outdatesPlan(
  plan: ControlPlan,
  before: ControlState,
  after: ControlState,
): boolean {
  return !isSameJson(planBasis(plan, before), planBasis(plan, after));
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
