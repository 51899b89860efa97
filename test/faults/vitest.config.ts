import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import quick from './vitest.quick.config.ts';

const IN_FULL = { families: 40, writesPerFamily: 250, variantsPerInput: 10_000 };
const SHARES = 3;

const project = (name, file, provide = {}) => ({
  ...quick,
  test: { ...quick.test, name, include: [file], provide: { ...IN_FULL, ...provide } },
});

export default defineConfig({
  test: {
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      project('faults', '{outbox,exercises,outages,longest}.test.ts'),
      // The routes are shared out among servers, as each tries one input at a time.
      ...Array.from({ length: SHARES }, (_, share) =>
        project(`routes ${share + 1}`, 'inputs.test.ts', { shareOfRoutes: [share, SHARES] }),
      ),
    ],
  },
});
