import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'server',
    globalSetup: 'test/template-database.ts',
    execArgv: ['--import', new URL('../../dev/typescript-in-workers.js', import.meta.url).href],
    // Each file has a database and a server of its own, so they can share loaded modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
