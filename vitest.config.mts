import {defineConfig} from 'vitest/config';

const quick = {
  setupFiles: ['contract/test/seed.ts'],
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

export default defineConfig({
  test: {
    // The default leaves one core idle, which is half of a small machine.
    maxWorkers: '100%',
    projects: [
      {
        test: {
          ...quick,
          name: 'quick',
          include: ['contract/**/*.test.ts', 'server/**/*.test.ts'],
        },
      },
      {
        test: {
          ...quick,
          name: 'postgres',
          include: ['server/**/*.test.ts'],
          globalSetup: ['server/test/postgres.ts'],
        },
      },
      {
        test: {
          name: 'slow',
          include: ['slow/**/*.test.ts'],
          fileParallelism: false,
          testTimeout: 900_000,
          hookTimeout: 900_000,
        },
      },
    ],
  },
});
