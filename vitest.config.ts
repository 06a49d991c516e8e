import { defineConfig } from 'vitest/config';

export default defineConfig({
  ssr: { resolve: { conditions: ['source', 'node'] } },
  test: {
    setupFiles: ['dev/src/checks/seed-properties.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000 } },
    // Loading the server anew for each file would take longer than its tests.
    isolate: false,
    projects: ['core', 'server', 'dev', 'e2e'].map(name => ({
      extends: true,
      test: {
        name,
        include: [`${name}/**/*.test.ts`],
        globalSetup: name === 'e2e' ? 'dev/src/chromium/global-setup.ts' : [],
      },
    })),
  },
});
