// What each target should do now, and why.

export { decide, hasTargets, instructionsOf } from './decide.ts';
export { exceedsSetpoint } from './setpoint.ts';
export { type DecisionState, INITIAL_DECISION_STATE } from './state.ts';
export type { Decision } from './types.ts';
