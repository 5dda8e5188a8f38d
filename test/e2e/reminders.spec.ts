import { expect, test } from '../browser/fixtures';
import { button, taskIn } from '../browser/matrix';

declare const fakePush: import('../../dev/mobile/FakePush').FakePush;

test.use({ timezoneId: undefined });

test('reminders follow permission, the hour, travel, a sync, a completion and sign-out', async ({
  page,
  server,
  openApp,
}) => {
  const browser = await page.context().newCDPSession(page);
  const travelTo = (timezoneId: string) =>
    browser.send('Emulation.setTimezoneOverride', { timezoneId });
  const comeBack = () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  const pending = () =>
    expect.poll(() =>
      page.evaluate(() =>
        fakePush.pending.map(
          ({ at, title }) => `${new Date(at).toISOString().slice(0, 16)} ${title}`,
        ),
      ),
    );
  const turn = (name: string) => page.getByRole('switch', { name }).click();

  const offer = taskIn('PLAN', 'Send the offer', { dueDate: '2031-01-15' });
  const account = await openApp({ intents: [offer], path: '/settings' });
  await travelTo('Europe/Helsinki');

  await page.evaluate(() => (fakePush.answer = 'deny'));
  await turn('Tasks that are due');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await page.evaluate(() => (fakePush.answer = 'allow'));
  await comeBack();
  await expect(page.getByText('Notifications are off')).toBeHidden();
  await pending().toEqual(['2031-01-15T07:00 1 task is due today']);

  await button(page, 'Time, 09:00').click();
  await page.getByRole('radio', { name: '08:00' }).click();
  await turn('Titles on the lock screen');
  await pending().toEqual(['2031-01-15T06:00 Send the offer']);

  await travelTo('America/Los_Angeles');
  await comeBack();
  await pending().toEqual(['2031-01-15T16:00 Send the offer']);
  await server.apply(account, [taskIn('LATER', 'In summer time', { dueDate: '2031-07-01' })]);
  await pending().toContain('2031-07-01T15:00 In summer time');

  await page.evaluate(() => fakePush.tapNext());
  await expect(page).toHaveURL(`/tasks/${offer.id}`);
  await page.reload();
  await pending().toHaveLength(2);
  await button(page, 'Complete').click();
  await pending().toEqual(['2031-07-01T15:00 In summer time']);

  await page.goto('/settings');
  await pending().toHaveLength(1);
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await pending().toEqual([]);
});
