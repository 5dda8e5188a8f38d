import type { Page } from '@playwright/test';

/** Resolves once the browser holds the whole app. */
export const untilInstalled = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
