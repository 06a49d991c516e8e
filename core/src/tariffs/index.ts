export * from './cheap-time.ts';
export * from './costs.ts';
export * from './price-replies.ts';
export * from './price-series.ts';
export * from './pricing.ts';
export * from './savings.ts';
export * from './tariff-checks.ts';
