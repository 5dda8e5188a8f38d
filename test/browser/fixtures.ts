import { join } from 'node:path';
import type { Intent } from '@fourmost/core';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { sandboxVerifiers } from '../../dev/billing/sandboxVerifiers';
import {
  startTestServer,
  type AccountOptions,
  type TestAccount,
  type TestServer,
} from '../support';
import { rememberSignIn } from './device';

/** The dev entry's export: the real app with the stand-ins handed in. */
const WEB_ROOT = join(__dirname, '../../dev/dist');

export interface OpenOptions extends AccountOptions {
  path?: string;
  /** The sample data of the test logins. */
  sample?: boolean;
  intents?: Intent[];
  preferences?: object;
}

interface Fixtures {
  /** Opens `page` signed in to a new account. */
  openApp(options?: OpenOptions): Promise<TestAccount>;
  /** Another browser, signed in to the same account. */
  openDevice(account: TestAccount, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

async function open(
  page: Page,
  url: string,
  account: TestAccount,
  { path = '/', preferences }: OpenOptions,
) {
  await rememberSignIn(page, url, account, preferences);
  await page.goto(url + path);
  await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern for dependencies
    async ({}, use) => {
      const server = await startTestServer({ webRoot: WEB_ROOT, verifiers: sandboxVerifiers });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, use) => use(server.url),

  async page({ page }, use) {
    const crashes: string[] = [];
    page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
    await use(page);
    expect(crashes).toEqual([]);
  },

  openApp: ({ page, server }, use) =>
    use(async ({ path, sample, intents, preferences, ...options } = {}) => {
      const account = await server.createAccount(options);
      if (sample) await server.seed(account);
      if (intents) await server.apply(account, intents);
      await open(page, server.url, account, { path, preferences });
      return account;
    }),

  async openDevice({ browser, server }, use) {
    const pages: Page[] = [];
    await use(async (account, path, options) => {
      const page = await (await browser.newContext(options)).newPage();
      pages.push(page);
      await open(page, server.url, account, { path });
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});

const APP_FILES = /\/(_expo|assets)\//;

/** Airplane mode. The app's own files stay at hand, as they do on a phone. */
export async function setOffline(page: Page, offline: boolean) {
  const context = page.context();
  if (offline) {
    await context.route(APP_FILES, (route) =>
      route.fulfill({ path: join(WEB_ROOT, new URL(route.request().url()).pathname) }),
    );
  }
  await context.setOffline(offline);
}

export { expect };
