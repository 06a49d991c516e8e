export * from './column.ts';
export * from './file-readings.ts';
export * from './flows.ts';
export * from './loads.ts';
export * from './local-days.ts';
export * from './quarter-series.ts';
export * from './sources.ts';
export * from './summary.ts';
