import type { Page } from '@playwright/test';
import { updating } from '@fourmost/core';
import { expect, setOffline, test } from '../browser/fixtures';
import { button, taskIn, tasksIn } from '../browser/matrix';

const preview = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const intents = () => [taskIn('DO_NOW', 'Send the offer'), ...tasksIn('PLAN', 7)];

test('acceptance check 10: offline the next day, the widgets show the last counts and when they were saved', async ({
  page,
  openApp,
}) => {
  await page.clock.setFixedTime('2027-01-04T12:30:00Z');
  await openApp({ pro: true, intents: intents(), path: '/settings/widgets' });
  const matrix = preview(page, 'Matrix');
  await expect(matrix).toContainText('Plan7/10');
  const savedLabel = await matrix.getByText(/^Saved 4 Jan \d\d:30$/).innerText();

  await page.clock.setFixedTime('2027-01-05T08:00:00Z');
  await page.route(/\/(api|socket\.io)\//, (route) => route.abort('internetdisconnected'));
  await page.reload();
  await expect(matrix).toBeVisible();
  await setOffline(page, true);
  await expect(matrix).toContainText('Do Now1/5Send the offerPlan7/10');
  for (const name of ['Matrix', 'Open tasks', 'Lock screen']) {
    await expect(preview(page, name)).toContainText(savedLabel);
  }
});

test('the widgets follow an edit, a sync, the privacy setting and the language', async ({
  page,
  server,
  openApp,
}) => {
  const account = await openApp({ pro: true, intents: intents() });
  await button(page, 'Complete, PLAN 1').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Home and lock screen' }).click();
  const lockScreen = preview(page, 'Lock screen');
  await expect(lockScreen).toContainText('Do Now 1/5Plan 6/10 · Delegate 0/15');

  await server.apply(account, tasksIn('DELEGATE', 2));
  await expect(lockScreen).toContainText('Delegate 2/15');
  await page.getByRole('switch', { name: 'Titles on the lock screen' }).click();
  await expect(lockScreen).toContainText('Send the offer');

  await server.apply(account, [updating('user', account.user.id, { locale: 'fi' })]);
  await expect(preview(page, 'Lukitusnäyttö')).toContainText(/Tee nyt 1\/5.*Tallennettu/);
});
