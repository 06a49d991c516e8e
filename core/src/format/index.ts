export * from './calendar.ts';
export { parseDecimal, type PowerUnit, typedDecimal } from './figures.ts';
export * from './formats.ts';
export * from './words.ts';
