export * from './callers.ts';
export * from './csv-reply.ts';
export * from './errors.ts';
export * from './handles.ts';
export * from './rate-limit.ts';
