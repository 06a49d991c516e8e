// Vitest runs this once, so that test files side by side share one build.
export { buildWebApp as setup } from './web-build.ts';
