import type { Page } from '@playwright/test';
import { daysOld, interceptProviders, openWithKey, stored } from '../browser/assistant';
import { expect, setOffline, test } from '../browser/fixtures';
import { button, taskIn, tasksIn } from '../browser/matrix';

const card = (page: Page, name: string) => page.getByRole('article', { name, exact: true });
const titles = (page: Page) => page.getByRole('article').getByRole('heading');

test('acceptance check 4: a review shows three from Do Now, then one, then Plan', async ({
  page,
  openApp,
}) => {
  await openApp({
    intents: [...tasksIn('DO_NOW', 4, daysOld(10)), ...tasksIn('PLAN', 2, daysOld(10))],
  });
  await button(page, 'Review 3 older tasks').click();
  await expect(titles(page)).toHaveText([/DO_NOW/, /DO_NOW/, /DO_NOW/]);
  await button(page, 'Next 3').click();
  await expect(titles(page)).toHaveText([/DO_NOW/]);
  await button(page, 'Next 3').click();
  await expect(titles(page)).toHaveText([/PLAN/, /PLAN/]);

  await titles(page).first().hover();
  await page.mouse.wheel(-300, 0);
  await expect(titles(page)).toHaveText([/DO_NOW/]);
});

test('acceptance check 5: Stop keeps the completed task and leaves the rest', async ({
  page,
  openApp,
  server,
}) => {
  const account = await openApp({ intents: tasksIn('DO_NOW', 4, daysOld(10)), path: '/review' });
  const before = await stored(server, account, '/tasks');
  const title = await titles(page).first().innerText();
  await button(page, `Complete, ${title}`).dblclick();
  await button(page, 'Stop').dblclick();

  await expect(page.getByRole('heading', { name: '1 task handled' })).toBeVisible();
  const done = expect.objectContaining({ status: 'DONE', lastReviewedAt: expect.any(String) });
  await expect
    .poll(() => stored(server, account, '/tasks'))
    .toEqual(before.map((task) => (task.title === title ? done : task)));
});

test('offline, every action marks its task as reviewed, and Undo takes that back', async ({
  page,
  openApp,
  server,
}) => {
  const tasks = ['Offer', 'VAT', 'Supplier'].map((title) => taskIn('DO_NOW', title, daysOld(9)));
  const account = await openApp({ intents: [...tasks, ...tasksIn('PLAN', 10)] });
  await button(page, 'Review 3 older tasks').waitFor();
  await setOffline(page, true);
  await button(page, 'Review 3 older tasks').click();

  await button(page, 'Archive, Offer').dblclick();
  await button(page, 'Undo, Offer').click();
  await button(page, 'Keep, Offer').click();
  await button(page, 'Reschedule, VAT').click();
  await page.getByRole('button', { name: /^Tomorrow/ }).click();
  await expect(card(page, 'VAT')).toContainText('Rescheduled · Tomorrow');

  for (const choice of ['Cancel', 'Save to Later']) {
    await expect(page.getByText('2 of 3 handled')).toBeVisible();
    await button(page, 'Move, Supplier').click();
    await page.getByRole('radio', { name: 'Plan 10/10' }).click();
    await button(page.getByRole('dialog', { name: 'Plan is full (10/10)' }), choice).click();
  }
  await expect(card(page, 'Supplier')).toContainText('Moved · Later');
  await button(page, 'Undo, VAT').click();
  await button(page, 'Finish').click();
  await expect(page.getByRole('heading', { name: '2 tasks handled' })).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, 'Review 1 older task')).toBeVisible();

  await setOffline(page, false);
  const lastReviewedAt = expect.any(String);
  await expect
    .poll(() => Promise.all(tasks.map(({ id }) => stored(server, account, `/tasks/${id}`))))
    .toMatchObject([
      { status: 'OPEN', lastReviewedAt },
      { dueDate: null, lastReviewedAt: null },
      { quadrant: 'LATER', waitingFor: 'PLAN', lastReviewedAt },
    ]);
});

test('with a key, one request per batch fills in the notes, one batch ahead', async ({
  page,
  openApp,
  server,
}) => {
  const tasks = [1, 2, 3, 4, 5, 6, 7].map((n) => taskIn('PLAN', `Task ${n}`, daysOld(20 - n)));
  const account = await openApp({ intents: tasks });
  const provider = await interceptProviders(page);
  provider.reply({
    comments: [{ task: 't1', text: 'Nobody is waiting for this.' }],
    suggestions: [{ action: 'MOVE', task: 't1', quadrant: 'LATER' }],
  });
  provider.reply({ comments: [{ task: 't1', text: 'Fetched ahead.' }] });
  await openWithKey(page, account, '/review', { secret: 'own-key' });

  await expect(card(page, 'Task 1')).toContainText('Nobody is waiting for this.');
  await button(page, 'Approve, Task 1').click();
  await expect(page.getByText('1 of 7 handled')).toBeVisible();
  await expect
    .poll(() => stored(server, account, `/tasks/${tasks[0].id}`))
    .toMatchObject({ quadrant: 'LATER', lastReviewedAt: expect.any(String) });
  await expect
    .poll(() => provider.requests.map(({ body }) => body.match(/Task \d/g)!.join()))
    .toEqual(['Task 1,Task 2,Task 3', 'Task 4,Task 5,Task 6']);

  provider.answer({}, 429);
  await button(page, 'Next 3').click();
  await expect(card(page, 'Task 4')).toContainText('Fetched ahead.');
  await button(page, 'Next 3').click();
  await expect(page.getByText('Provider busy, try later')).toBeVisible();
  await button(page, 'Keep, Task 7').click();
  await expect(page.getByText('2 of 7 handled')).toBeVisible();
});
