import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { launchOptions, PHONE, withMicrophone } from './test/browser/chromium';

const NEEDS_MICROPHONE = /voice|every AI action/;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  // A test that runs across midnight sees "Today" change. The report names any that was retried.
  retries: process.env.CI ? 1 : 0,
  workers: Math.min(availableParallelism(), 4),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'line',
  use: { launchOptions, viewport: PHONE, locale: 'en-GB', actionTimeout: 15_000 },
  projects: [
    { name: 'app', grepInvert: NEEDS_MICROPHONE },
    { name: 'microphone', grep: NEEDS_MICROPHONE, use: { launchOptions: withMicrophone } },
  ],
});
