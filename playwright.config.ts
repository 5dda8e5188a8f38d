import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { launchOptions, PHONE } from './test/browser/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), 4),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'line',
  use: { launchOptions, viewport: PHONE, locale: 'en-GB', actionTimeout: 15_000 },
});
