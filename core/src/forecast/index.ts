export * from './forecast.ts';
export * from './hours.ts';
export { netLoadW } from './house.ts';
export { quarterIndex, quarterStart } from './quarters.ts';
export * from './types.ts';
