import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test',
  testMatch: '{checks,journeys}/*.spec.ts',
  globalSetup: './test/support/build.ts',
  // Each worker runs a browser and a server, which takes up to 11 of PostgreSQL's 100 connections.
  workers: Math.min(Math.max(availableParallelism() - 1, 2), 4),
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only on its second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions,
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
