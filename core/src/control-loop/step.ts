import {
  checkRequest,
  commandsFor,
  type DeliveryContext,
  isSameJson,
  type PendingCommand,
  slotOf,
} from '../commands/index.ts';
import { commandErrors } from '../contract/index.ts';
import { decide, type Decision, instructionsOf } from '../control/index.ts';
import { type ControlState, situationOf } from './control-state.ts';
import { withoutEnded, withRequest } from './holds.ts';
import type { ControlPlan } from './stored-plan.ts';

interface StepInput extends DeliveryContext {
  controlState: ControlState;
  controlPlan: ControlPlan;
}

export interface StepResult {
  controlState: ControlState;
  decision: Decision;
  commands: PendingCommand[];
}

export function decisionAt(input: Omit<StepInput, 'newId'>): Decision {
  const { now, controlState, controlPlan, report, request } = input;
  const situation = situationOf(controlState, controlPlan.setup, now);
  return decide({
    ...situation,
    holds: request
      ? withRequest(situation.holds, request, now)
      : situation.holds,
    report,
    dispatch: controlPlan.dispatch,
    state: controlState.decisionState,
  });
}

/** Decides for every target, and gives the commands that this calls for. */
export function controlStep(input: StepInput): StepResult {
  const { controlState, report, request } = input;
  if (request) checkRequest(request, report);
  const decision = decisionAt(input);
  const { deliveries, commands } = commandsFor(
    instructionsOf(decision),
    controlState.deliveries,
    input,
  );
  if (
    request &&
    !isSameJson(request, deliveries[slotOf(request)]?.pending?.request)
  ) {
    throw commandErrors.noSuchTarget(request.target);
  }
  const holds = withoutEnded(controlState.holds, decision.endedHolds);
  return {
    controlState: {
      ...controlState,
      deliveries,
      holds,
      decisionState: decision.state,
    },
    decision,
    commands,
  };
}
