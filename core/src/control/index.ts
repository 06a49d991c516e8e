export * from './decide.ts';
export { type ControlState, INITIAL_CONTROL_STATE } from './state.ts';
export * from './types.ts';
