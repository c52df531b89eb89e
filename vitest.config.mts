import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/domain/test/**/*.test.ts', 'apps/server/test/**/*.test.ts'],
    // Each worker's server may open 16 of PostgreSQL's 100 connections.
    maxWorkers: Math.min(4, availableParallelism()),
    // Files share a worker's loaded modules, which are most of their start-up. Each still has its own database.
    isolate: false,
    // These only bound a hang: a busy machine must not fail a test.
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
