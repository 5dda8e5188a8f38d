import type { Page } from '@playwright/test';
import { expect, setOffline, test } from '../browser/fixtures';
import { addTask, button, field, taskRow } from '../browser/matrix';

async function signIn(page: Page, email: string, password: string) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

test('a new user signs up, works offline, and finds it in PostgreSQL and a second browser', async ({
  page,
  server,
  browser,
}) => {
  await page.goto('/');
  await field(page, 'Email').fill(' Aino@Example.com ');
  await button(page, 'Create account').click();
  await button(page, 'Send code').click();
  await field(page, 'Code').fill('0000 0000');
  await field(page, 'New password').fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText('Use at least 8 characters.');
  await field(page, 'New password').fill('long enough');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText('The code is wrong or has expired.');
  await field(page, 'Code').fill(
    server.lastMailTo('aino@example.com').code.replace(/\d{4}/, '$& '),
  );
  await button(page, 'Create account').click();

  await button(page, 'Next').click();
  await button(page, 'Next').click();
  await button(page, 'Add my first task').click();
  await field(page, 'Title').fill('First');
  await button(page, 'Save').click();
  await setOffline(page, true);
  await addTask(page, 'Typed on a train', 'Urgent');
  await setOffline(page, false);

  const rows = () =>
    server
      .db('tasks')
      .join('users', 'users.id', 'user_id')
      .where({ email: 'aino@example.com' })
      .orderBy('title')
      .pluck('title');
  await expect.poll(rows).toEqual(['First', 'Typed on a train']);
  const second = await browser.newPage();
  await second.goto(server.url);
  await signIn(second, 'aino@example.com', 'long enough');
  await expect(taskRow(second, 'Typed on a train')).toBeVisible();
  await second.close();
});

test('sign-in names a wrong password and being offline, and a mailed link waits for a tap', async ({
  page,
  server,
}) => {
  const { email } = await server.createAccount();
  await page.goto('/');
  await signIn(page, email, 'not the password');
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password.');
  await setOffline(page, true);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('You’re offline.');
  await setOffline(page, false);

  await button(page, 'Email me a sign-in link').click();
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  await page.goto(server.lastMailTo(email).link);
  await expect(page.getByText(`You are signing in as ${email}.`)).toBeVisible();
  await page.reload();
  await button(page, 'Sign in').click();
  await button(page, 'Skip').click();
  await expect(page.getByText('No tasks yet')).toBeVisible();
  expect(page.url()).not.toContain('code=');
});

test('changing the password signs only the other devices out, and their drafts wait', async ({
  page,
  server,
  openApp,
  openDevice,
}) => {
  const { email, password } = await openApp({ path: '/settings/devices' });
  const logIn = async (deviceName: string) =>
    (await server.request('POST', '/auth/login', { body: { email, password, deviceName } })).body
      .data;
  const tablet = await openDevice(await logIn('Tablet'), '/tasks/new');
  await field(tablet, 'Title').fill('Half a thought');
  const laptop = await logIn('Laptop');
  await page.reload();
  await button(page, 'Sign out, Tablet').click();
  await expect(tablet.getByText('You were signed out.')).toBeVisible();

  await page.goto('/settings/password');
  await button(page, 'Send code').click();
  await field(page, 'New password').fill('another password');
  await field(page, 'Code').fill(server.lastMailTo(email).code);
  await button(page, 'Change password').click();
  await expect(page.getByText('Your password was changed.')).toBeVisible();
  expect((await server.request('GET', '/account', laptop)).status).toBe(401);

  await addTask(page, 'Still signed in');
  await expect
    .poll(() => server.db('tasks').where({ user_id: laptop.user.id }).pluck('title'))
    .toEqual(['Still signed in']);

  await signIn(tablet, email, 'another password');
  await button(tablet, 'Add task').click();
  await button(tablet, 'Restore').click();
  await button(tablet, 'Save').click();
  await expect(taskRow(tablet, 'Half a thought')).toBeVisible();
});

test('the public deletion page leads to erasing the account', async ({ page, server, openApp }) => {
  const { user } = await openApp({ sample: true, path: '/delete-account' });
  await button(page, 'Open Settings').click();
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(field(page, 'Password')).toBeVisible();
  await expect(page.getByText('You were signed out.')).toHaveCount(0);
  expect(await server.db('tasks').where({ user_id: user.id })).toEqual([]);

  await page.goto('/delete-account');
  await expect(page.getByText('How to delete your Fourmost account')).toBeVisible();
  await page.goto('/no/such/page');
  await button(page, 'Back to the start').click();
  await expect(field(page, 'Password')).toBeVisible();
});

test('a screen that fails to load keeps the queue and offers a way back', async ({
  page,
  server,
  openApp,
}) => {
  await page.route(/DueScreen/, (route) => route.abort());
  const { user } = await openApp();
  await expect(page.getByText('No tasks yet')).toBeVisible();
  await setOffline(page, true);
  await addTask(page, 'Queued');
  await button(page, 'Due').click();
  await button(page, 'Back to the start').click();
  await expect(taskRow(page, 'Queued')).toBeVisible();
  await setOffline(page, false);
  await expect
    .poll(() => server.db('tasks').where({ user_id: user.id }).pluck('title'))
    .toEqual(['Queued']);
});
