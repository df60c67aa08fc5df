import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 180_000,
    globalSetup: 'scripts/lib/empty-database.js',
    projects: [
      { extends: true, test: { name: 'core', include: ['packages/core/src/**/*.test.ts'] } },
      {
        extends: true,
        test: { name: 'api', setupFiles: ['zod/compile'], include: ['apps/api/src/**/*.test.ts'] },
      },
      { extends: true, test: { name: 'scripts', include: ['scripts/**/*.test.js'] } },
    ],
  },
});
