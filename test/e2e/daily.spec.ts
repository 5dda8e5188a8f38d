import { randomUUID } from 'node:crypto';
import { addDays, creating, dayOf } from '@fourmost/core';
import { repeatEvery } from '@fourmost/core/tasks';
import type { Locator } from '@playwright/test';
import { expect, setOffline, test } from '../browser/fixtures';
import { button, field, quadrant, taskIn, taskRow, tasksIn } from '../browser/matrix';

const inDays = (count: number) => addDays(dayOf(Date.now()), count);

async function centreOf(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

test('phrases in a title become chips, and a dismissed one stays as words', async ({
  page,
  openApp,
}) => {
  await openApp({ intents: [creating('project', randomUUID(), { name: 'Webshop' })] });
  await page.getByText('No tasks yet').waitFor();
  await setOffline(page, true);

  await button(page, 'Add task').click();
  await expect(field(page, 'Title')).toBeFocused();
  await page.keyboard.type('Call supplier tomorrow #webshop\n');
  await taskRow(page, 'Call supplier, Tomorrow').click();
  await expect(button(page, 'Project, Webshop')).toBeVisible();
  await page.goBack();

  await button(page, 'Add task').click();
  await field(page, 'Title').fill('Back up every day');
  await button(page, 'Daily, keep as plain words').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('link', { name: 'Back up every day', exact: true })).toBeVisible();
});

test('a mouse drags a task to a quadrant with room, and a full one asks', async ({
  page,
  openApp,
}) => {
  await openApp({ intents: [taskIn('DO_NOW', 'Call supplier'), ...tasksIn('PLAN', 10)] });
  async function dragTo(name: string) {
    await taskRow(page, 'Call supplier').hover();
    await page.mouse.down();
    const { x, y } = await centreOf(quadrant(page, name));
    await page.mouse.move(x, y, { steps: 8 });
  }
  await dragTo('Delegate');
  await setOffline(page, true);
  await expect(page.getByText('Room for 15')).toBeVisible();
  await expect(page.getByText('Full', { exact: true })).toBeVisible();
  await page.mouse.up();
  await expect(taskRow(quadrant(page, 'Delegate'), 'Call supplier')).toBeVisible();

  await dragTo('Plan');
  await page.mouse.up();
  await button(page.getByRole('dialog', { name: 'Plan is full (10/10)' }), 'Cancel').click();
  await expect(button(page, 'Delegate 1/15')).toBeVisible();
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a swipe scrolls a quadrant, and a hold lifts a task', async ({ page, openApp }) => {
    await openApp({
      intents: [taskIn('PLAN', 'Roadmap', { dueDate: inDays(1) }), ...tasksIn('PLAN', 9)],
    });
    const screen = await page.context().newCDPSession(page);
    const touch = (
      type: 'touchStart' | 'touchMove' | 'touchEnd',
      ...touchPoints: { x: number; y: number }[]
    ) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });
    async function slide(from: { x: number; y: number }, distance: number) {
      for (let step = 1; step <= 6; step++)
        await touch('touchMove', { x: from.x, y: from.y + (distance * step) / 6 });
      await touch('touchEnd');
    }

    const row = await centreOf(taskRow(page, 'Roadmap'));
    await touch('touchStart', row);
    await expect(page.getByText('No limit')).toBeVisible();
    await slide(row, (await centreOf(quadrant(page, 'Later'))).y - row.y);
    await expect(taskRow(quadrant(page, 'Later'), 'Roadmap')).toBeVisible();

    const more = page.getByRole('button', { name: /more, Plan/ });
    await expect(more).toBeVisible();
    const middle = await centreOf(quadrant(page, 'Plan'));
    await Promise.all([touch('touchStart', middle), slide(middle, -220)]);
    await expect(more).toHaveCount(0);
    await expect(button(page, 'Plan 9/10')).toBeVisible();
  });
});

test('filtered tasks are moved and completed together, with one Undo', async ({
  page,
  openApp,
}) => {
  await openApp({
    path: '/quadrants/LATER',
    doNowLimit: 2,
    intents: [
      ...tasksIn('LATER', 3, { dueDate: inDays(30) }),
      taskIn('LATER', 'Stretch', { repeat: repeatEvery('day') }),
    ],
  });
  await page.getByRole('radio', { name: 'With a date' }).click();
  await setOffline(page, true);
  await button(page, 'Select tasks').click();
  await button(page, 'Select all').click();
  await button(page, 'Move').click();
  await page.getByRole('radio', { name: 'Do Now 0/2' }).click();
  await expect(page.getByText('1 task does not fit.')).toBeVisible();
  await button(page, 'Save to Later').click();
  await expect(page.getByRole('link')).toHaveText([/Waiting for Do Now/]);
  await button(page, 'Undo').click();

  await page.getByRole('radio', { name: 'All' }).click();
  await button(page, 'Select tasks').click();
  await button(page, 'Select all').click();
  await button(page, 'Complete').click();
  await expect(page.getByRole('link')).toHaveText(['StretchTomorrow']);
  await button(page, 'Undo').click();
  await expect(page.getByRole('link')).toHaveCount(4);
  await expect(taskRow(page, 'Stretch')).toHaveText('Stretch');
});

test('a waiting task swaps in, and the other is offered the next free place', async ({
  page,
  openApp,
}) => {
  await openApp({
    doNowLimit: 2,
    intents: [...tasksIn('DO_NOW', 2), taskIn('LATER', 'Dentist', { waitingFor: 'DO_NOW' })],
  });
  await taskRow(page, 'Dentist').click();
  await setOffline(page, true);
  await button(page, 'Swap with…').click();
  await button(page, 'DO_NOW 1').click();
  await button(page, 'Back').click();
  await expect(taskRow(quadrant(page, 'Later'), 'DO_NOW 1')).toBeVisible();
  await expect(page.getByText('has room for')).toHaveCount(0);

  await button(quadrant(page, 'Do Now'), 'Complete, Dentist').click();
  await expect(page.getByText('Do Now has room for “DO_NOW 1”')).toBeVisible();
  await button(page, 'Move, DO_NOW 1').click();
  await expect(button(page, 'Do Now 2/2')).toBeVisible();
});

test('a repeat logs its occurrence and comes back with its steps unticked', async ({
  page,
  openApp,
}) => {
  await openApp({ doNowLimit: 1, intents: [taskIn('DO_NOW', 'Invoicing')] });
  await taskRow(page, 'Invoicing').click();
  await setOffline(page, true);
  for (const step of ['Collect hours', 'Send']) {
    await field(page, 'Add a step').fill(step);
    await page.keyboard.press('Enter');
    await expect(field(page, 'Add a step')).toHaveValue('');
  }
  await page.getByRole('checkbox', { name: 'Collect hours' }).click();
  await button(page, 'Edit task').click();
  await button(page, 'Repeat, Never').click();
  await page.getByRole('radio', { name: 'Daily' }).click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(taskRow(page, 'Invoicing, Today, 1/2')).toBeVisible();

  await button(page, 'Complete, Invoicing').click();
  await button(page, 'Undo').click();
  await expect(taskRow(page, 'Invoicing, Today, 1/2')).toBeVisible();
  await button(page, 'Complete, Invoicing').click();
  await expect(taskRow(quadrant(page, 'Do Now'), 'Invoicing, Tomorrow, 0/2')).toBeVisible();

  await button(page, 'More').click();
  await button(page, 'Insights').click();
  await expect(page.getByRole('img', { name: /^Week of .*: 1 task, Do Now 1$/ })).toBeVisible();
  await expect(page.getByText('100% of what you completed')).toBeVisible();
});

test('Due gathers deadlines from every quadrant', async ({ page, openApp }) => {
  await openApp({
    intents: [
      taskIn('LATER', 'Passport', { dueDate: inDays(-3) }),
      taskIn('DELEGATE', 'Flights', { dueDate: inDays(0) }),
      taskIn('PLAN', 'Roadmap', { dueDate: inDays(6) }),
      taskIn('PLAN', 'Far off', { dueDate: inDays(7) }),
    ],
  });
  await taskRow(page, 'Passport').waitFor();
  await setOffline(page, true);
  await button(page, 'Due: 2 tasks today or overdue').click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Overdue',
    'Today',
    'This week',
  ]);
  await expect(page.getByRole('link')).toHaveText([/Passport/, /Flights/, /Roadmap/]);

  // The second click finds the next task's ring under the pointer, and must leave it alone.
  await button(page, 'Complete, Passport').dblclick({ delay: 100 });
  await expect(page.getByRole('link')).toHaveText([/Flights/, /Roadmap/]);
});
