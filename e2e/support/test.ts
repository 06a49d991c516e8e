import { Stage } from '@noonwatt/dev/chromium/stage';
import { startTestServer } from '@noonwatt/dev/harness/index';
import { test as base, expect } from 'vitest';
import './matchers.ts';

export { expect };

/**
 * Gives each test a `stage`. The tests of a file share its server and clock. A
 * test fails if one of its phones wrote a warning or an error to the console.
 */
export const test = base.extend<{ sharedStage: Stage; stage: Stage }>({
  sharedStage: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads this pattern.
    async ({}, use) => {
      const server = await startTestServer();
      try {
        const stage = await Stage.start(server);
        await use(stage);
        await stage.stop();
      } finally {
        await server.stop();
      }
    },
    { scope: 'file' },
  ],
  stage: async ({ sharedStage }, use) => {
    await use(sharedStage);
    sharedStage.gateways.clear();
    expect(await sharedStage.closePhones(), 'the console').toEqual([]);
  },
});
