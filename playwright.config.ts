import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build-web-app.ts',
  projects: [{ name: 'tests' }, { name: 'screenshots', testMatch: '*.screenshots.ts' }],
  fullyParallel: true,
  forbidOnly: true,
  // Each worker's server may open 19 of PostgreSQL's default 100 connections.
  workers: Math.min(4, availableParallelism()),
  // On a busy CI machine a layout change can swallow a click. The report lists a retried test as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
