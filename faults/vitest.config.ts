import { defineConfig } from 'vitest/config';

const quick = Boolean(process.env.FAULTS_QUICK);

export default defineConfig({
  test: {
    include: ['faults/*.test.ts'],
    exclude: quick ? ['faults/browser.test.ts'] : [],
    reporters: 'verbose',
    disableConsoleIntercept: true,
    maxWorkers: quick ? 3 : 2,
    testTimeout: quick ? 300_000 : 3_600_000,
    hookTimeout: 600_000,
    expect: { poll: { timeout: 90_000, interval: 100 } },
  },
});
