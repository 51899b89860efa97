import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import quick from './vitest.quick.config.ts';

const IN_FULL = { writesPerFamily: 250, variantsPerInput: 10_000 };
const SHARES = 3;

const tenSeedsFrom = (first) => Array.from({ length: 10 }, (_, index) => first + index);

const project = (name, file, provide = {}) => ({
  ...quick,
  test: { ...quick.test, name, include: [file], provide: { ...IN_FULL, ...provide } },
});

export default defineConfig({
  test: {
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      // A server and its phones share one process, so the model's forty families are dealt among four.
      ...[1, 11, 21, 31].map((first) =>
        project(`outbox from seed ${first}`, 'outbox.test.ts', { seeds: tenSeedsFrom(first) }),
      ),
      project('faults', '{exercises,outages,longest}.test.ts'),
      // The routes are shared out among servers, as each tries one input at a time.
      ...Array.from({ length: SHARES }, (_, share) =>
        project(`routes ${share + 1}`, 'inputs.test.ts', { shareOfRoutes: [share, SHARES] }),
      ),
    ],
  },
});
