export * from './delivery.ts';
export * from './same-json.ts';
