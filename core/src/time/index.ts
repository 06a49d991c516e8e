export * from './calendar.ts';
export * from './instant.ts';
export * from './period.ts';
export * from './zone.ts';
