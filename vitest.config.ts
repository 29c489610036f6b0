import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 180_000,
    hookTimeout: 180_000,
    restoreMocks: true,
    // Files share their worker's modules, so the town index and TypeORM load once per worker.
    isolate: false,
    maxWorkers: 2,
    // The projects and the global setup transform the same server modules.
    experimental: { fsModuleCache: true },
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{ai,apps/api,art,data,dev/server,packages,scripts,test}/**/*.test.ts'],
          exclude: ['test/e2e/**', 'test/real-model/**', '**/node_modules/**'],
          globalSetup: 'test/support/global-setup.ts',
        },
      },
      {
        extends: true,
        test: {
          name: 'e2e',
          include: ['test/e2e/**/*.test.ts'],
          globalSetup: ['test/support/global-setup.ts', 'test/e2e/global-setup.ts'],
        },
      },
      {
        extends: true,
        test: {
          // Needs the recognition weights, and labelled photos in `$DATA_DIR/plant-photos`.
          name: 'real-model',
          include: ['test/real-model/**/*.test.ts'],
          globalSetup: 'test/support/global-setup.ts',
        },
      },
    ],
  },
});
