export * from './cheap-time.ts';
export * from './local-days.ts';
export * from './price-series.ts';
export * from './pricing.ts';
