import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build-web-app.ts',
  projects: [{ name: 'tests' }, { name: 'screenshots', testMatch: '*.screenshots.ts' }],
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
