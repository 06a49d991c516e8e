export * from './departures.ts';
export * from './notices.ts';
export * from './schedules.ts';
export * from './session-meter.ts';
export * from './session-rows.ts';
export * from './sessions.ts';
export * from './settings.ts';
