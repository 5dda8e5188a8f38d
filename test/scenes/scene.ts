import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Locale } from '@fourmost/core';
import type { Page } from '@playwright/test';
import { createInstance } from 'i18next';
import { expect, type OpenOptions } from '../browser/fixtures';
import type { TestAccount, TestServer } from '../support';

interface Stage {
  page: Page;
  server: TestServer;
  account: TestAccount;
  /** The app's own strings, so that one scene plays in every language. */
  t(key: string, values?: object): string;
}

/** A screen in one state, for the screenshots and the accessibility test. By default as a Pro user with the sample data. */
export interface Scene extends OpenOptions {
  name: string;
  signedOut?: boolean;
  /** Leaves the mouse where `reach` left it. */
  holdsPointer?: boolean;
  /** Goes on from `path`, and returns once the state is on the screen. */
  reach?(stage: Stage): Promise<unknown>;
}

export const allScenes = (): Scene[] =>
  readdirSync(__dirname)
    .filter((file) => file.endsWith('.scenes.ts'))
    .flatMap((file) => require(`./${file}`).default);

function translator(lng: Locale) {
  const folder = join(__dirname, '../../apps/mobile/locales', lng);
  const areas = readdirSync(folder).filter((file) => file.endsWith('.json'));
  const translation = Object.fromEntries(
    areas.map((file) => [file.replace('.json', ''), require(join(folder, file))]),
  );
  const i18n = createInstance();
  void i18n.init({
    lng,
    resources: { [lng]: { translation } },
    interpolation: { escapeValue: false },
  });
  return i18n.t as Stage['t'];
}

export async function play(
  { name, signedOut, holdsPointer, reach, ...options }: Scene,
  locale: Locale,
  {
    page,
    server,
    openApp,
  }: Pick<Stage, 'page' | 'server'> & { openApp(options: OpenOptions): Promise<TestAccount> },
) {
  const t = translator(locale);
  const account = signedOut
    ? await server.createAccount()
    : await openApp({ pro: true, sample: true, locale, ...options });
  if (signedOut) await page.goto(options.path ?? '/');
  await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
  await reach?.({ page, server, account, t });
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
  if (!holdsPointer) await page.mouse.move(0, 0);
}
