import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'test/journeys',
  globalSetup: './test/support/exportApp.ts',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 12_000 },
  use: { actionTimeout: 12_000, screenshot: 'only-on-failure' },
});
