import { defineConfig } from 'vitest/config';

export default defineConfig({
  ssr: { resolve: { conditions: ['source', 'node', 'import'] } },
  test: {
    setupFiles: ['dev/src/checks/seed-properties.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: { name: 'core', include: ['core/**/*.test.ts'], isolate: false },
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/**/*.test.ts'],
          isolate: false,
        },
      },
      {
        extends: true,
        test: { name: 'dev', include: ['dev/**/*.test.ts'], isolate: false },
      },
      {
        extends: true,
        test: { name: 'e2e', include: ['e2e/**/*.test.ts'], isolate: false },
      },
    ],
  },
});
