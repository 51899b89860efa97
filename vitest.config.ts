import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // A server takes up to 11 of PostgreSQL's default 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      'apps/{server,console}/vitest.config.ts',
      'test/faults/vitest.quick.config.ts',
      {
        test: {
          name: 'packages',
          include: [
            '{adapters/*,packages/api,packages/hifz,packages/imports,packages/live,packages/media}/src/**/*.test.ts',
            'test/*.test.ts',
          ],
        },
      },
    ],
  },
});
