import { defineConfig } from 'vitest/config';

const patience = { testTimeout: 120_000, hookTimeout: 180_000 };
const slowSuites = '**/*.slow.test.ts';

export default defineConfig({
  test: {
    // Each worker may hold the models, and the models use every core themselves.
    maxWorkers: 2,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{packages,apps/server,scripts}/**/*.test.ts'],
          exclude: [slowSuites],
          ...patience,
        },
      },
      {
        test: {
          name: 'slow',
          include: [`{packages,apps/server,scripts}/${slowSuites}`],
          testTimeout: 1_200_000,
          hookTimeout: 1_200_000,
        },
      },
      {
        test: {
          name: 'e2e',
          include: ['e2e/**/*.test.ts'],
          // After the unit tests, in one worker that keeps one server and one browser.
          sequence: { groupOrder: 1 },
          maxWorkers: 1,
          isolate: false,
          expect: { poll: { timeout: 30_000 } },
          testTimeout: 240_000,
        },
      },
    ],
  },
});
