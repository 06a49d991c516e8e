export * from './column.ts';
export * from './flows.ts';
export * from './quarter-series.ts';
