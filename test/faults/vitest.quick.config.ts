import { defineProject } from 'vitest/config';

/** The part of `npm run test:faults` that is quick enough for `npm test`. */
export default defineProject({
  root: import.meta.dirname,
  test: {
    name: 'faults',
    include: ['{inputs,exercises,outbox}.test.ts'],
    provide: { seeds: [1, 2], writesPerFamily: 100, variantsPerInput: 3, shareOfRoutes: [0, 1] },
    globalSetup: '../../apps/server/test/template-database.ts',
    execArgv: ['--import', new URL('../../dev/typescript-in-workers.js', import.meta.url).href],
    testTimeout: 300_000,
    hookTimeout: 60_000,
  },
});
