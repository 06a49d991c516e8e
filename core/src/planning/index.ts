export * from './car/targets.ts';
export * from './devices/rule-edits.ts';
export * from './devices/rule-order.ts';
export * from './devices/rule-times.ts';
export { runningAt } from './intervals.ts';
export * from './overrides.ts';
export * from './plan.ts';
export * from './timeline.ts';
export * from './types.ts';
