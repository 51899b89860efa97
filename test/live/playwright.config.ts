import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';
import { launchOptions } from '../support/chromium';

export default defineConfig({
  ...base,
  testDir: '.',
  testMatch: '*.spec.ts',
  outputDir: '../../test-results/live',
  globalSetup: undefined,
  workers: 1,
  fullyParallel: false,
  expect: { timeout: 45_000 },
  use: {
    ...base.use,
    launchOptions: {
      ...launchOptions,
      // Answers the dialogue that asks which screen to share.
      args: [...launchOptions.args, '--use-fake-ui-for-media-stream'],
    },
  },
});
