import { deleting, updating } from '@fourmost/core';
import type { Page } from '@playwright/test';
import { expect, setOffline, test } from '../browser/fixtures';
import { addTask, button, field, quadrant, taskIn, taskRow, tasksIn } from '../browser/matrix';
import { arrive, breakStorage, mendStorage } from '../browser/sync';
import type { TestAccount, TestServer } from '../support';

const onServer = async (server: TestServer, { token }: TestAccount, path = '/tasks') =>
  (await server.request('GET', path, { token })).body.data;

const otherTabNotice = (page: Page) =>
  page.getByRole('heading', { name: 'Fourmost is open in another tab' });
const shown = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

async function takeOver(page: Page) {
  await button(page, 'Use it here').click();
  await expect(otherTabNotice(page)).toBeHidden();
}

async function signIn(page: Page, { email, password }: TestAccount) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await expect(button(page, 'Add task')).toBeVisible();
}

async function askToSignOut(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Sign out').click();
  return page.getByRole('dialog');
}

test('a task that lost the last place in Plan keeps its text, and has three ways out', async ({
  page,
  server,
  openApp,
}) => {
  const account = await openApp({ intents: tasksIn('PLAN', 7) });
  await expect(quadrant(page, 'Plan')).toContainText('7/10');
  await setOffline(page, true);
  for (const title of ['Waits', 'Retried', 'Discarded']) await addTask(page, title, 'Important');
  await expect(button(page, 'Offline · 3 edits unsent')).toBeVisible();

  const fromElsewhere = tasksIn('PLAN', 3);
  await server.apply(account, fromElsewhere);
  await setOffline(page, false);
  const dialog = page.getByRole('dialog', { name: 'Plan is full (10/10)' });
  await expect(dialog).toContainText('Waits');
  await button(dialog, 'Save to Later').click();
  await expect(dialog).toContainText('Retried');
  await button(dialog, 'Cancel').click();
  await expect(taskRow(quadrant(page, 'Later'), 'Waits')).toBeVisible();
  await expect.poll(() => onServer(server, account)).toHaveLength(11);

  await page.reload();
  await button(page, '2 edits were not saved').click();
  await expect(page.getByRole('group', { name: 'Retried' })).toContainText('Plan is full (10/10)');
  await button(page, 'Discard, Discarded').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  const [{ id }] = fromElsewhere;
  await arrive(page, id, () => server.apply(account, [deleting('task', id)]));
  await button(page, 'Try again, Retried').click();
  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  const titles = (await onServer(server, account)).map(({ title }: any) => title);
  expect(titles).toContain('Retried');
  expect(titles).not.toContain('Discarded');
});

test('edits from elsewhere leave an open form alone, and the text that it replaces is offered', async ({
  page,
  server,
  openApp,
}) => {
  const task = taskIn('PLAN', 'Call supplier', { notes: 'First' });
  const account = await openApp({ intents: [task], path: `/tasks/${task.id}` });
  await button(page, 'Edit task').click();
  await field(page, 'Notes').fill('Typed');
  const elsewhere = updating('task', task.id, { title: 'Call Anna', notes: 'From the laptop' });
  await arrive(page, 'Call Anna', () => server.apply(account, [elsewhere]));
  await page.keyboard.type(' here');
  await expect(field(page, 'Notes')).toHaveValue('Typed here');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Call Anna' })).toBeVisible();

  const sheet = page.getByRole('dialog', { name: 'Other versions' });
  await button(page, 'This text has another version').click();
  await expect(sheet).toContainText('From the laptop');
  await arrive(page, 'Typed here', () => sheet.getByRole('button', { name: 'Use this' }).click());
  await expect(shown(page, 'From the laptop')).toBeVisible();

  await button(page, 'This text has another version').click();
  await expect(sheet).toContainText('Typed here');
  await sheet.getByRole('button', { name: 'Dismiss' }).click();
  await expect.poll(() => onServer(server, account, '/notes')).toEqual([]);
});

test('12 unsent edits outlast a cancelled sign-out, a 401 and another user', async ({
  page,
  server,
  openApp,
}) => {
  const account = await openApp({ intents: tasksIn('DELEGATE', 12) });
  const open = quadrant(page, 'Delegate').getByRole('button', { name: 'Complete,' });
  await expect(open).toHaveCount(12);
  await setOffline(page, true);
  for (let left = 11; left >= 0; left--) {
    await open.first().click();
    await expect(open).toHaveCount(left);
  }
  const warning = await askToSignOut(page);
  await expect(warning).toContainText('12 edits have not reached your account');
  await button(warning, 'Cancel').click();

  await server.request('POST', '/auth/logout', { token: account.token });
  await setOffline(page, false);
  await expect(page.getByText('You were signed out.')).toBeVisible();
  const stranger = await server.createAccount();
  await signIn(page, stranger);
  await expect(page.getByText('No tasks yet')).toBeVisible();
  await button(await askToSignOut(page), 'Sign out').click();
  expect(await server.db('receipts').where({ user_id: stranger.user.id })).toEqual([]);

  await signIn(page, account);
  await expect
    .poll(() => server.db('tasks').where({ user_id: account.user.id, status: 'DONE' }))
    .toHaveLength(12);
});

test('tabs take turns, and lose neither an unsent edit nor an open form', async ({
  page,
  context,
  server,
  openApp,
}) => {
  const task = taskIn('PLAN', 'Call supplier');
  const account = await openApp({ intents: [task] });
  await expect(taskRow(page, 'Call supplier')).toBeVisible();
  const [idle, second] = [await context.newPage(), await context.newPage()];
  for (const tab of [idle, second]) {
    await tab.goto('/');
    await expect(otherTabNotice(tab)).toBeVisible();
  }
  await setOffline(page, true);
  const typeNotes = async (tab: Page, notes: string) => {
    await taskRow(tab, 'Call supplier').click();
    await button(tab, 'Edit task').click();
    await field(tab, 'Notes').fill(notes);
  };
  await addTask(page, 'Unsent');
  await typeNotes(page, 'From the first tab');

  await takeOver(second);
  await expect(otherTabNotice(page)).toBeVisible();
  await expect(taskRow(second, 'Unsent')).toBeVisible();
  await typeNotes(second, 'From the second tab');
  await button(second, 'Save').click();
  await takeOver(page);
  await button(page, 'Save').click();

  await setOffline(page, false);
  await expect
    .poll(() => onServer(server, account, '/notes'))
    .toMatchObject([{ body: 'From the second tab' }]);
  expect(await onServer(server, account, `/tasks/${task.id}`)).toMatchObject({
    notes: 'From the first tab',
  });
  expect(await onServer(server, account)).toHaveLength(2);

  await arrive(page, task.id, () => server.apply(account, [deleting('task', task.id)]));
  await idle.close();
  await page.close();
  await expect(taskRow(second, 'Unsent')).toBeVisible();
  await expect(taskRow(second, 'Call supplier')).toBeHidden();
});

test('a mailed link signs in beside the sign-in page, and signing out reaches every tab', async ({
  page,
  context,
  server,
}) => {
  const { email, user } = await server.createAccount();
  await server.apply({ user }, tasksIn('PLAN', 1));
  await page.goto('/sign-in');
  await server.request('POST', '/auth/link', { body: { email } });
  const fromMail = await context.newPage();
  await fromMail.goto(server.lastMailTo(email).link);
  await button(fromMail, 'Sign in').click();
  await expect(button(fromMail, 'Add task')).toBeVisible();

  await page.reload();
  await expect(otherTabNotice(page)).toBeVisible();
  await button(await askToSignOut(fromMail), 'Sign out').click();
  await expect(field(page, 'Email')).toBeVisible();
});

test('the lock is taken from a tab that does not answer', async ({ page, context, openApp }) => {
  await openApp();
  await page.goto('/health');
  await page.evaluate(
    () =>
      void navigator.locks
        .request('fourmost-active-tab', () => new Promise(() => {}))
        .catch(() => {}),
  );
  const second = await context.newPage();
  await second.goto('/');
  await takeOver(second);
  await expect(button(second, 'Add task')).toBeVisible();
});

test('storage that cannot be written or read says so, and nothing is lost', async ({
  page,
  openApp,
}) => {
  await openApp();
  await expect(page.getByText('No tasks yet')).toBeVisible();
  await page.route('**/api/sync', (route) => route.abort());
  await page.evaluate(breakStorage, 'put' as const);
  await addTask(page, 'Call supplier');
  await button(page, 'This device can’t save').click();
  await mendStorage(page);
  await button(page, 'Sync now').click();
  await expect(page.getByRole('heading', { name: 'Can’t connect · 1 edit unsent' })).toBeVisible();

  await page.addInitScript(breakStorage, 'getAllKeys' as const);
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Can’t open your work' })).toBeVisible();
  await mendStorage(page);
  await button(page, 'Try again').click();
  await expect(taskRow(page, 'Call supplier')).toBeVisible();
});
