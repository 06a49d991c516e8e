export * from './departures.ts';
