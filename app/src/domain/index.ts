export * from './backend';
export type * from './device';
export type * from './files';
export type * from './push-channel';
export type * from './services';
