import { defineConfig } from '@playwright/test';
import { PHONE, launchOptions } from './support/browser.js';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '../test-results',
  globalSetup: './e2e/serve.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
