export * from './decide.ts';
export * from './replies.ts';
export { exceedsSetpoint } from './setpoint.ts';
export { type ControlState, INITIAL_CONTROL_STATE } from './state.ts';
export * from './types.ts';
