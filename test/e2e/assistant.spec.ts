import { updating } from '@fourmost/core';
import { DEMO_KEYS } from '../../dev/mobile/demoAi';
import { ask, composer, daysOld, openWithKey, stored, suggestionCard } from '../browser/assistant';
import { expect, setOffline, test } from '../browser/fixtures';
import { button, quadrant, taskIn, taskRow, tasksIn } from '../browser/matrix';

test('acceptance check 6: a suggested move changes nothing until Approve', async ({
  page,
  openApp,
  server,
}) => {
  const task = taskIn('DO_NOW', 'Call supplier');
  const account = await openApp({ intents: [task] });
  await openWithKey(page, account, '/');
  await button(page, 'Assistant').click();
  await button(page, 'Plan my day').click();

  await expect(suggestionCard(page, 'Move: Call supplier')).toContainText(/Do Now\s*Plan/);
  await expect
    .poll(() => stored(server, account, '/suggestions'))
    .toMatchObject([{ origin: 'CHAT', action: 'MOVE', taskId: task.id, state: 'PROPOSED' }]);
  expect(await stored(server, account, '/tasks')).toMatchObject([{ quadrant: 'DO_NOW' }]);

  await page.reload();
  await expect(page.getByText('Nothing has a hard date today.')).toBeVisible();
  await button(page, 'Approve, Call supplier').click();
  await button(page, 'Back').click();
  await expect(taskRow(quadrant(page, 'Plan'), 'Call supplier')).toBeVisible();
  await expect.poll(() => stored(server, account, '/tasks')).toMatchObject([{ quadrant: 'PLAN' }]);
});

test('acceptance check 7: an invalid key shows "Key rejected" and leads to Settings', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/assistant' });
  await expect(composer(page)).not.toBeEditable();
  await button(page, 'Open Settings').click();
  await page.getByLabel('API key').fill(DEMO_KEYS.rejected);
  await button(page, 'Save key').click();
  await button(page, 'Agree').click();
  await expect(page.getByRole('alert')).toHaveText('Key rejected');
  await button(page, 'Back').click();

  await composer(page).fill('What first?');
  await composer(page).press('Enter');
  await button(page.getByRole('dialog', { name: 'Key rejected' }), 'Open Settings').click();
  await page.getByLabel('API key').fill(DEMO_KEYS.accepted);
  await button(page, 'Save key').click();
  await button(page, 'Test key').click();
  await expect(page.getByText('The key works.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(composer(page)).toHaveValue('What first?');
  await expect(page.getByText('Key rejected')).toBeHidden();
});

test('an approval that the device or the server refuses fails with its reason', async ({
  page,
  openApp,
  server,
}) => {
  const [offer, podcast] = [taskIn('DO_NOW', 'Offer'), taskIn('LATER', 'Podcast')];
  const planned = tasksIn('PLAN', 10);
  const account = await openApp({ intents: [offer, podcast, ...planned] });
  await openWithKey(page, account, '/assistant');
  await ask(
    page,
    'Move Offer to Plan; archive Podcast; complete PLAN 2; reschedule PLAN 3 to today; add Nap',
  );

  await button(page, 'Approve, Offer').click();
  await expect(suggestionCard(page, 'Move: Offer')).toContainText('Failed: Plan is full (10/10)');
  await button(page, 'Approve, PLAN 2').click();
  await button(page, 'Try again, Offer').click();
  await button(page, 'Approve, PLAN 3').click();
  await button(page, 'Undo, PLAN 3').click();
  await button(page, 'Reject, Nap').click();

  await setOffline(page, true);
  await server.apply(account, [updating('task', podcast.id, { status: 'DONE' })]);
  await button(page, 'Approve, Podcast').click();
  await setOffline(page, false);
  await expect(suggestionCard(page, 'Archive: Podcast')).toContainText(
    'Failed: The task is no longer open.',
  );
  expect(await page.getByText('1 edit was not saved').count()).toBe(0);
  const states = async () =>
    (await stored(server, account, '/suggestions')).map((s) => `${s.action} ${s.state}`).sort();
  await expect
    .poll(states)
    .toEqual([
      'ARCHIVE FAILED',
      'COMPLETE APPROVED',
      'CREATE REJECTED',
      'MOVE APPROVED',
      'RESCHEDULE PROPOSED',
    ]);
  await button(page, 'Back').click();
  await expect(button(page, 'Assistant, 1 suggestion failed')).toBeVisible();
});

test('going offline hides every AI action', async ({ page, openApp }) => {
  await page.context().grantPermissions(['microphone']);
  const account = await openApp({ pro: true, intents: [taskIn('DO_NOW', 'Offer', daysOld(9))] });
  await openWithKey(page, account, '/');

  async function expectHiddenOffline(...names: string[]) {
    for (const name of names) await expect(button(page, name)).toBeVisible();
    await setOffline(page, true);
    for (const name of names) await expect(button(page, name)).toBeHidden();
    await setOffline(page, false);
  }

  await expectHiddenOffline('Assistant', 'Voice capture');
  await button(page, 'Assistant').click();
  await expectHiddenOffline('Plan my day', 'Send');
  await page.goBack();
  await button(page, 'Voice capture').click();
  await expectHiddenOffline('Hold to record', 'Type instead');
  await page.goBack();
  await button(page, 'Review 1 older task').click();
  await expectHiddenOffline('Approve, Offer');
  await page.goto('/settings/ai');
  await expectHiddenOffline('Test key', 'Model, gpt-6-luna');
});
