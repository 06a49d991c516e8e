export * from './backend';
export * from './calls';
export type * from './device';
export type * from './files';
export type * from './push-channel';
export type * from './services';
