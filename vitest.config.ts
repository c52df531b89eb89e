import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/domain/test/**/*.test.ts', 'apps/server/test/**/*.test.ts'],
    // These only bound a hang: a busy machine must not fail a test.
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
