export * from './api-client.ts';
export * from './databases.ts';
export * from './local-settings.ts';
export * from './manual-clock.ts';
export * from './sign-up.ts';
export * from './test-gateway.ts';
export * from './test-server.ts';
