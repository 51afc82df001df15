import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Importing the server again for every file would take longer than the tests do.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{core,backend,mobile}/src/**/*.spec.ts'] },
      },
      { extends: true, test: { name: 'api', include: ['backend/test/**/*.spec.ts'] } },
      {
        extends: true,
        test: { name: 'bundles', testTimeout: 300_000, include: ['mobile/test/*.spec.ts'] },
      },
    ],
  },
});
