export * from './departures.ts';
export * from './schedules.ts';
export * from './session-cost.ts';
export * from './session-meter.ts';
export * from './session-totals.ts';
