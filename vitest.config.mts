import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** Each worker runs its own servers, and PostgreSQL allows 100 connections by default. */
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    include: ['{core,src,backend,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/phone/**'],
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
