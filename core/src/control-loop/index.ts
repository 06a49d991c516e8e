// Joins the forecast, the plan, decisions and commands for one site. The server
// stores what this keeps, and runs a step for each message and each user's command.

export {
  type ControlState,
  INITIAL_CONTROL_STATE,
  pendingCommands,
  withMessages,
  withMeter,
  withOutcomes,
} from './control-state.ts';
export { takeNotices } from './new-notices.ts';
export { hasPlanRunOut, outdatesPlan } from './replanning.ts';
export { batteryOf, chargerOf, deviceOf, sitePlanOf } from './replies.ts';
export { previewSchedule } from './schedule-preview.ts';
export {
  carPowerW,
  type ControlStatus,
  runningStays,
  statusAt,
} from './status.ts';
export { controlStep } from './step.ts';
export {
  type ControlPlan,
  defaultControlPlan,
  type StoredPlan,
  makePlan,
  type PlanSources,
} from './stored-plan.ts';
