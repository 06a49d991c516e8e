export * from './price-series.ts';
