import { updating } from '@fourmost/core';
import { expect, setOffline, test } from '../browser/fixtures';
import { button, field, quadrant, taskRow, tasksIn } from '../browser/matrix';
import { download, pickFile } from '../browser/transfer';

const SHEET = [
  'Spring list',
  'Task;Priority;Due;Where',
  'Renew insurance;High;3/4/2099;Office',
  'Book the stand;High;5/4/2099;Fair',
  ';Low;;Nowhere',
  ...Array.from({ length: 600 }, (_, index) => `Idea ${index};Low;;`),
].join('\r\n');

test('a spreadsheet is corrected, imported offline, found present, undone and imported again', async ({
  page,
  server,
  openApp,
}) => {
  const { user } = await openApp({ path: '/import', intents: tasksIn('PLAN', 9) });
  const onServer = async () =>
    (await server.db('tasks').where({ user_id: user.id, deleted_at: null }).pluck('id')).length;
  const preview = async (label: string) => {
    await pickFile(page, label, 'spring.csv', SHEET);
    await expect(button(page, 'Import')).toBeDisabled();
    await page.getByRole('radio', { name: '3 Apr 2099' }).click();
    await button(page, 'Where, Office, Leave out').click();
    await page.getByRole('radio', { name: 'Project' }).click();
  };

  await setOffline(page, true);
  await preview('Choose a file');
  await expect(page.getByText('602 tasks, 2 projects')).toBeVisible();
  await expect(quadrant(page, 'Plan')).toContainText('10/10');
  await expect(page.getByText('1 task waits in Later')).toBeVisible();
  await page.getByRole('button', { name: 'Rows without a title (1)' }).click();
  await expect(page.getByText('Row 5')).toBeVisible();
  await page.keyboard.press('Escape');
  await button(page, 'Import').click();
  await expect(page.getByText('It syncs when you’re back online.')).toBeVisible();
  await setOffline(page, false);
  await expect(page.getByText('Everything is synced.')).toBeVisible();
  expect(await onServer()).toBe(611);

  await button(page, 'Undo').click();
  await expect.poll(onServer).toBe(9);
  await preview('Choose a file');
  await button(page, 'Import').click();
  await expect.poll(onServer).toBe(611);

  await preview('Import more');
  await expect(page.getByText('This file has nothing new to add.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(taskRow(quadrant(page, 'Plan'), 'Renew insurance')).toContainText('3 Apr 2099');
  await expect(taskRow(quadrant(page, 'Later'), 'Book the stand')).toContainText(
    'Waiting for Plan',
  );
});

test('a refusal names its cause, and contacts lead a free user to Pro and back', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/import' });
  await pickFile(page, 'Choose a file', 'old.csv', Buffer.from('Task\nSoita Päiville', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('encoding isn’t UTF-8');

  await pickFile(page, 'Choose another file', 'people.csv', 'Who,Reach\nÅsa Ström,070 555 02');
  await expect(page.getByRole('alert')).toContainText('No columns of tasks or contacts');
  await button(page, 'Choose the columns myself').click();
  await page.getByRole('radio', { name: 'Contacts' }).click();
  await button(page, 'Who, Åsa Ström, Leave out').click();
  await page.getByRole('radio', { name: 'Name', exact: true }).click();
  await button(page, 'Get Pro').click();
  await button(page, 'Subscribe').click();
  await page.getByRole('button', { name: /^Buy/ }).click();
  await button(page, 'Import').click();
  await button(page, 'Open the CRM').click();
  await expect(page.getByText('Åsa Ström')).toBeVisible();
});

test('a backup outlives its account, and restores equal into a new one', async ({
  page,
  server,
  openApp,
}) => {
  const account = await openApp({ path: '/pro' });
  await button(page, 'Subscribe').click();
  await page.getByRole('button', { name: /^Buy/ }).click();
  await expect(page.getByText('Welcome to Pro')).toBeVisible();
  await server.seed({ user: { ...account.user, isPro: true } });
  await server.apply(account, [updating('user', account.user.id, { doNowLimit: 2 })]);
  await page.goto('/');
  await expect(quadrant(page, 'Do Now')).toContainText(/[3-9]\/2/);
  await page.goto('/export');
  const backup = await download(page, 'Export backup');
  expect((await download(page, 'Export contacts')).text).toContain(`"'+`);

  await page.goto('/settings');
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await field(page, 'Email').fill(account.email);
  await button(page, 'Create account').click();
  await button(page, 'Send code').click();
  await field(page, 'New password').fill(account.password);
  await field(page, 'Code').fill(server.lastMailTo(account.email).code);
  await button(page, 'Create account').click();
  await expect(page.getByRole('tablist')).toBeVisible();
  await page.goto('/pro');
  await button(page, 'Restore purchase').click();
  await expect(page.getByText('Pro is restored')).toBeVisible();

  await page.goto('/import');
  await pickFile(page, 'Choose a file', backup.name, backup.text);
  await expect(page.getByText(/\d+\scontacts/)).toBeVisible();
  await button(page, 'Restore').click();
  await expect(page.getByText('Everything is synced.')).toBeVisible();

  await page.goto('/export');
  const contentOf = ({ text }) =>
    JSON.parse(text, (key, value) =>
      ['exportedAt', 'updatedAt'].includes(key) ? undefined : value,
    );
  expect(contentOf(await download(page, 'Export backup'))).toEqual(contentOf(backup));
  expect(contentOf(backup).activities.length).toBeGreaterThan(0);
});
