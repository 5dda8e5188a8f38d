import { seedId } from '../../dev/seed/seed';
import { expect, setOffline, test } from '../browser/fixtures';
import { addTask, button, field, quadrant, taskIn, taskRow, tasksIn } from '../browser/matrix';

test('acceptance check 1: an important and urgent task lands in Do Now, 1/5', async ({
  page,
  openApp,
}) => {
  await openApp();
  await expect(page.getByText('No tasks yet')).toBeVisible();
  await addTask(page, 'Call supplier', 'Important', 'Urgent');

  await expect(taskRow(quadrant(page, 'Do Now'), 'Call supplier')).toBeVisible();
  await expect(quadrant(page, 'Do Now')).toContainText('Do Now 1/5');
  await expect(page.getByText('“Call supplier” is in Do Now')).toBeVisible();
});

test('acceptance check 2: a full Plan offers "Save to Later"', async ({ page, openApp }) => {
  await openApp({ intents: tasksIn('PLAN', 10) });
  await addTask(page, 'Book dentist', 'Important');
  const warning = page.getByRole('dialog', { name: 'Plan is full (10/10)' });
  await button(warning, 'Cancel').click();
  await expect(field(page, 'Title')).toHaveValue('Book dentist');

  await button(page, 'Save').click();
  await button(warning, 'Save to Later').click();
  await expect(taskRow(quadrant(page, 'Later'), 'Book dentist')).toContainText('Waiting for Plan');
  await expect(button(page, 'Plan 10/10')).toBeVisible();

  await test.step('a task that is in it can still be renamed', async () => {
    await taskRow(page, 'PLAN 3').click();
    await button(page, 'Edit task').click();
    await field(page, 'Title').fill('Renamed');
    await page.keyboard.press('Enter');
    await expect(page.getByText('“Renamed” is in Plan')).toBeVisible();
  });
});

test('acceptance check 3: a move into a full Do Now is blocked', async ({ page, openApp }) => {
  await openApp({
    path: '/settings',
    intents: [...tasksIn('DO_NOW', 3), taskIn('PLAN', 'Roadmap')],
  });
  await button(page, 'Lower the limit').click();
  await button(page, 'Lower the limit').click();
  await page.getByRole('tab', { name: 'Matrix' }).click();

  await taskRow(page, 'Roadmap').click();
  await button(page, 'Move').click();
  await page.getByRole('radio', { name: 'Do Now 3/3' }).click();
  await button(page.getByRole('dialog', { name: 'Do Now is full (3/3)' }), 'Cancel').click();
  await button(page, 'Back').click();
  await expect(taskRow(quadrant(page, 'Plan'), 'Roadmap')).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Lower the limit').click();
  await page.goBack();
  await expect(button(page, 'Do Now 3/2')).toBeVisible();
});

test('acceptance check 11: Finnish labels and plural counts', async ({
  page,
  openApp,
  openDevice,
}) => {
  const account = await openApp({
    path: '/settings',
    doNowLimit: 2,
    intents: [taskIn('PLAN', 'Tarjous')],
  });
  await button(page, 'Language, English').click();
  await page.getByRole('radio', { name: 'Suomi' }).click();

  await expect(page.getByText('2 tehtävää')).toBeVisible();
  await button(page, 'Pienennä rajaa').click();
  await expect(page.getByText('1 tehtävä', { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Matriisi' }).click();
  await page.reload();
  for (const name of [
    'Tee nyt 0/1',
    'Suunnittele 1/10',
    'Delegoi 0/15',
    'Myöhemmin 0',
    'Lisää tehtävä',
  ]) {
    await expect(button(page, name)).toBeVisible();
  }
  await expect(page.locator('html')).toHaveAttribute('lang', 'fi');
  await expect(button(await openDevice(account), 'Lisää tehtävä')).toBeVisible();
});

test('a task is completed, undone, archived, reopened and deleted, offline', async ({
  page,
  server,
  openApp,
}) => {
  const account = await openApp({
    intents: [taskIn('DO_NOW', 'File VAT'), taskIn('PLAN', 'Roadmap')],
  });
  await expect(taskRow(page, 'File VAT')).toBeVisible();
  await setOffline(page, true);

  await button(page, 'Complete, File VAT').click();
  await expect(button(page, 'Do Now 0/5')).toBeVisible();
  await button(page, 'Undo').click();
  await taskRow(page, 'File VAT').click();
  await button(page, 'Archive').click();

  await button(page, 'More').click();
  await button(page, 'Logbook').click();
  await button(page, 'Reopen, File VAT').click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await page.goBack();

  await taskRow(page, 'Roadmap').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(button(page, 'Plan 0/10')).toBeVisible();

  await setOffline(page, false);
  await expect
    .poll(async () => (await server.request('GET', '/tasks', account)).body.data)
    .toMatchObject([{ title: 'File VAT', status: 'OPEN', completedAt: null }]);
});

test('bad input is named beside its field, and a draft is not lost without a question', async ({
  page,
  openApp,
}) => {
  await openApp();
  await addTask(page, '   ');
  await expect(page.getByRole('alert')).toHaveText('This can’t be empty.');
  await field(page, 'Title').fill('x'.repeat(201));
  await expect(page.getByRole('alert')).toHaveText('Use at most 200 characters.');
  await field(page, 'Title').fill('🎉'.repeat(200));
  await expect(page.getByRole('alert')).toHaveCount(0);

  await button(page, 'Due date, None').click();
  await page.getByLabel('Another day').fill('31/2');
  await button(page, 'Use this day').click();
  await expect(page.getByRole('alert')).toContainText('There is no such date.');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Due date, None')).toBeFocused();

  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Title')).toHaveValue('🎉'.repeat(200));
  await expect(page).toHaveURL(/\/tasks\/new/);
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(page.getByText('No tasks yet')).toBeVisible();
});

test.describe('in Helsinki', () => {
  test.use({ timezoneId: 'Europe/Helsinki' });

  test('a due date is the same day in Los Angeles', async ({
    page,
    server,
    openApp,
    openDevice,
  }) => {
    const account = await openApp({ path: '/tasks/new' });
    await field(page, 'Title').fill('Workshop');
    await button(page, 'Due date, None').click();
    await page.getByLabel('Another day').fill('7 Dec 2036');
    await page.getByRole('button', { name: '7 December 2036', pressed: true }).focus();
    for (const key of ['PageDown', 'ArrowDown', 'ArrowRight', 'Enter'])
      await page.keyboard.press(key);
    await button(page, 'Save').click();

    const west = await openDevice(account, '/', { timezoneId: 'America/Los_Angeles' });
    await taskRow(west, 'Workshop, 15 Jan 2037').click();
    await button(west, 'Due date, Thu 15 Jan 2037').click();
    await button(west, 'Use this day').click();
    await button(west, 'Complete').click();
    await expect
      .poll(async () => (await server.request('GET', '/tasks', account)).body.data)
      .toMatchObject([{ status: 'DONE', dueDate: '2037-01-15' }]);
  });

  test('"Today" becomes "Yesterday" at midnight', async ({ page, openApp }) => {
    await page.clock.install({ time: '2027-01-07T23:55:00+02:00' });
    await openApp({ intents: [taskIn('DO_NOW', 'File VAT', { dueDate: '2027-01-07' })] });
    await expect(taskRow(page, 'File VAT')).toContainText('Today');
    await page.clock.fastForward('06:00');
    await expect(taskRow(page, 'File VAT')).toContainText('Yesterday');
  });
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 800 } });

  test('details open beside the matrix, and the keyboard does it all', async ({
    page,
    openApp,
  }) => {
    await openApp({ sample: true });
    await taskRow(page, 'Call supplier').press('Enter');
    await expect(page.getByRole('heading', { name: 'Task', exact: true })).toBeFocused();
    await expect(page).toHaveTitle('Task · Fourmost');
    await page.keyboard.press('Escape');
    await expect(taskRow(page, 'Call supplier')).toBeFocused();

    await taskRow(page, 'Call supplier').click();
    await field(page, 'Add a step').fill('Half typed');
    await taskRow(page, 'Renew insurance').click();
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Add a step')).toHaveValue('Half typed');
    await taskRow(page, 'Renew insurance').click();
    await button(page, 'Discard').click();
    await expect(field(page, 'Add a step')).toHaveValue('');
    const id = seedId('task', 'Renew insurance');
    await expect(page).toHaveURL(`/tasks/${id}`);
    await page.goto(`/tasks/${id.toUpperCase()}`);
    await expect(
      page.getByRole('complementary').getByRole('heading', { name: 'Renew insurance' }),
    ).toBeVisible();
    await expect(quadrant(page, 'Plan')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(page.getByRole('complementary')).toHaveCount(0);

    await page.keyboard.press('n');
    await expect(field(page, 'Title')).toBeFocused();
    await page.keyboard.type('Order toner / paper');
    await page.keyboard.press('Tab');
    await page.keyboard.press('Space');
    await page.keyboard.press('Shift+Tab');
    await page.keyboard.press('Enter');
    await expect(page.getByText('“Order toner / paper” is in Plan')).toBeVisible();

    await page.keyboard.press('r');
    await expect(page).toHaveURL('/review');
    await page.keyboard.press('/');
    await expect(page.getByRole('searchbox')).toBeFocused();
  });
});
