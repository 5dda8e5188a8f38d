import { updating } from '@fourmost/core';
import { paletteOf } from '@fourmost/theme';
import type { Page } from '@playwright/test';
import { receiptFor } from '../../dev/billing/receipt';
import { TEST_LOGINS } from '../../dev/logins';
import { DEMO_KEYS } from '../../dev/mobile/demoAi';
import { rememberSignIn } from '../browser/device';
import { test as base, expect } from '../browser/fixtures';
import { addTask, button, field, taskIn, taskRow, tasksIn } from '../browser/matrix';
import { startRelease, type Release } from '../production/release';
import { rowsRenderedBy } from '../production/renders';
import { untilInstalled } from '../production/serviceWorker';
import { kilobytesBeforePaint, MOST_KILOBYTES_AT_START } from '../production/weight';

/** Here `server` only prepares accounts and catches mail. The browser talks to `release`. */
const test = base.extend<{ release: Release }>({
  async release({ server }, use, { outputDir }) {
    // An earlier test may have put the test logins in this database.
    await server
      .db('users')
      .whereIn(
        'email',
        Object.values(TEST_LOGINS).map(({ email }) => email),
      )
      .delete();
    const release = await startRelease(server, outputDir);
    await use(release);
    await release.stop('SIGKILL');
  },

  baseURL: ({ release }, use) => use(release.url),

  async context({ context }, use) {
    const violations: string[] = [];
    await context.exposeFunction('reportViolation', (what: string) => violations.push(what));
    await context.addInitScript(
      `addEventListener('securitypolicyviolation', ({ blockedURI, sourceFile }) =>
         reportViolation(blockedURI + ' in ' + sourceFile))`,
    );
    await use(context);
    expect(violations).toEqual([]);
  },
});

const releaseIn = (page: Page) => page.locator('body > script').last().getAttribute('src');

/** Leaves the page nothing but what the service worker holds. */
async function cutOff(page: Page) {
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.context().setOffline(true);
}

test('a user signs up by mail, and from then on the app starts and works with no network', async ({
  page,
  context,
  server,
}) => {
  await page.goto('/');
  await field(page, 'Email').fill('maija@example.com');
  await button(page, 'Create account').click();
  await button(page, 'Send code').click();
  await field(page, 'New password').fill('long enough');
  await field(page, 'Code').fill(server.lastMailTo('maija@example.com').code);
  await button(page, 'Create account').click();
  await button(page, 'Skip').click();
  await addTask(page, 'Book the ferry', 'Important');
  await expect(taskRow(page, 'Book the ferry')).toBeVisible();
  await untilInstalled(page);

  await test.step("the server's own addresses are left to the server", async () => {
    for (const path of ['/health', '/api/account', '/socket.io/', '/.well-known/assetlinks.json']) {
      expect((await page.goto(path))!.fromServiceWorker()).toBe(false);
    }
  });

  await cutOff(page);
  await page.goto('/insights');
  await button(page, 'Back').click();
  await addTask(page, 'Pack for the ferry tomorrow');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Language, English').click();
  await page.getByRole('radio', { name: 'Suomi' }).click();
  await page.getByRole('tab', { name: 'Matriisi' }).click();
  await page.reload();
  await expect(taskRow(page, 'Pack for the ferry, Huomenna')).toBeVisible();
  expect(await page.evaluate('document.fonts.check("1em Poppins_500Medium")')).toBe(true);

  await context.setOffline(false);
  await expect.poll(() => server.db('tasks').whereLike('title', '% the ferry')).toHaveLength(2);
});

test('a new release starts at the next load, and breaks no tab and loses no edit of the old one', async ({
  page,
  context,
  server,
  release,
}) => {
  const account = await server.createAccount();
  await rememberSignIn(page, release.url, account);
  await page.goto('/');
  await button(page, 'Add task').click();
  await field(page, 'Title').fill('Begun in the old release');
  await untilInstalled(page);
  const old = await releaseIn(page);

  release.publishNext();
  const second = await context.newPage();
  await second.goto('/');
  await expect
    .poll(() => second.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting))
    .toBe(true);
  await second.reload();
  await expect(button(second, 'Use it here')).toBeVisible();
  expect(await releaseIn(second)).not.toBe(old);
  await second.close();

  await cutOff(page);
  await button(page, 'Save').click();
  await button(page, 'More').click();
  await button(page, 'Logbook').click();
  await expect(page.getByRole('heading', { name: 'Logbook' })).toBeVisible();
  expect(await releaseIn(page)).toBe(old);

  await page.goto('/');
  expect(await releaseIn(page)).not.toBe(old);
  await expect(taskRow(page, 'Begun in the old release')).toBeVisible();
  await context.setOffline(false);
  await expect
    .poll(async () => (await release.request('GET', '/tasks', account)).body.data)
    .toMatchObject([{ title: 'Begun in the old release' }]);

  await test.step('the old files go once every tab has closed', async () => {
    const worker = context.serviceWorkers().at(-1)!;
    expect(await worker.evaluate('caches.keys()')).toHaveLength(2);
    await page.close();
    await expect.poll(() => worker.evaluate('caches.keys()')).toHaveLength(1);
  });
});

test('the release holds no test login and no stand-in', async ({ server, release }) => {
  const code = release.code();
  const logins = Object.values(TEST_LOGINS);
  const traces = [
    ...logins.flatMap(({ email, password }) => [email, password]),
    ...Object.values(DEMO_KEYS),
    'fakePush',
    '// ../../dev/',
    '// ../../test/',
  ];
  expect(traces.filter((trace) => code.includes(trace))).toEqual([]);

  for (const { email, password } of logins) {
    const body = { email, password };
    expect((await release.request('POST', '/auth/login', { body })).status).toBe(401);
  }
  const { token, user } = await server.createAccount();
  const body = { store: 'apple', proof: JSON.stringify(receiptFor(user.id)) };
  expect((await release.request('POST', '/billing/purchases', { token, body })).status).not.toBe(
    200,
  );
  expect((await server.request('POST', '/billing/purchases', { token, body })).status).toBe(200);
});

test('before any script runs, the page has its name and ground, and can be installed', async ({
  page,
  context,
}) => {
  await page.route('**/*.js', (route) => route.abort());
  await page.goto('/');
  await expect(page).toHaveTitle('Fourmost');
  for (const colorScheme of ['light', 'dark'] as const) {
    const colors = paletteOf(colorScheme);
    const ground = `rgb(${Buffer.from(colors.page.slice(1), 'hex').join(', ')})`;
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('background-color', ground);
    await expect(page.locator(`[name=theme-color][media*=${colorScheme}]`)).toHaveAttribute(
      'content',
      colors.card.toLowerCase(),
    );
  }

  const browser = await context.newCDPSession(page);
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect(await browser.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { name: 'Fourmost', icons: [{ sizes: '192x192' }, { sizes: '512x512' }] },
  });
});

test('the start stays light, and an edit renders only its own row', async ({
  page,
  server,
  release,
}) => {
  const account = await server.createAccount();
  const roadmap = taskIn('PLAN', 'Roadmap');
  await server.apply(account, [roadmap, ...tasksIn('PLAN', 3), ...tasksIn('LATER', 300)]);
  await rememberSignIn(page, release.url, account);
  await page.goto('/');
  await expect(taskRow(page, 'Roadmap')).toBeVisible();
  expect(await kilobytesBeforePaint(page)).toBeLessThan(MOST_KILOBYTES_AT_START);

  const renaming = async () => {
    await server.apply(account, [updating('task', roadmap.id, { title: 'Budget' })]);
    await taskRow(page, 'Budget').waitFor();
  };
  const tapping = (name: string, outcome: string) => async () => {
    await page.getByRole('button', { name }).first().click();
    await page.getByText(outcome).last().waitFor();
  };
  await untilInstalled(page);
  expect(await rowsRenderedBy(page, renaming)).toEqual(['Budget']);
  expect(await rowsRenderedBy(page, tapping('Complete, Budget', '3/10'))).toEqual([]);
  expect(await rowsRenderedBy(page, tapping('Undo', '4/10'))).toEqual(['Budget']);

  await button(page, 'Later 300').click();
  await button(page, 'Select tasks').waitFor();
  expect(await page.getByRole('link').count()).toBeLessThan(40);
});
