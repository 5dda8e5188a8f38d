import { randomUUID } from 'node:crypto';
import { creating } from '@fourmost/core';
import { expect, setOffline, test } from '../browser/fixtures';
import { button, taskIn, taskRow, tasksIn } from '../browser/matrix';

test('offline, one search finds "Hämäläinen" in every kind of record', async ({
  page,
  openApp,
}) => {
  const trip = taskIn('DO_NOW', 'Book the trip');
  const contact = creating('contact', randomUUID(), { name: 'Mikko Hämäläinen' });
  const note = creating('note', randomUUID(), {
    body: `# Minutes\n${'Talk. '.repeat(500)}**Hämäläinen** agreed.`,
  });
  await openApp({
    pro: true,
    intents: [
      trip,
      creating('step', randomUUID(), { taskId: trip.id, title: 'Ask Hämäläinen' }),
      taskIn('PLAN', 'Send the offer', { notes: 'Copy to HÄMÄLÄINEN' }),
      taskIn('LATER', 'Call Hämäläinen'),
      taskIn('PLAN', 'Thank Hämäläinen', { status: 'DONE' }),
      creating('project', randomUUID(), { name: 'Villa Hämäläinen' }),
      contact,
      creating('activity', randomUUID(), {
        contactId: contact.id,
        kind: 'CALL',
        summary: 'Rang Hämäläinen',
        occurredAt: new Date().toISOString(),
      }),
      note,
      creating('note', randomUUID(), { body: 'Hämäläinen lost', conflictOf: note.id }),
      ...tasksIn('LATER', 9),
    ],
  });
  await expect(taskRow(page, 'Book the trip')).toBeVisible();
  await setOffline(page, true);
  await button(page, 'Search').click();
  const [query, results] = [page.getByRole('searchbox'), page.getByRole('link')];
  await expect(query).toBeFocused();

  for (const typed of ['hämäläinen', 'hamalainen']) {
    await query.fill(typed);
    await expect(results).toHaveText([
      /^Call/,
      /^Send the offerCopy to/,
      /^Book the tripAsk/,
      /^Villa/,
      /Mikko/,
      /^Minutes….*Talk\. Hämäläinen agreed/,
      /^Rang.*Mikko/,
      /^Thank.*Done/,
    ]);
    await expect(page.getByTestId('match')).toHaveText(Array(8).fill(/^hämäläinen$/i));
    await query.fill('zebra');
    await expect(page.getByText('No matches')).toBeVisible();
  }

  await query.fill('later');
  await button(page, 'Show all 9').click();
  await expect(results).toHaveCount(9);
  await button(page, 'Tasks, Search everything').click();
  await query.fill('agreed minutes');
  await expect(results).toHaveCount(1);
  await results.click();
  await expect(page.getByRole('heading', { name: 'Minutes' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(query).toHaveValue('agreed minutes');
});

test('an address can hold the words to search for', async ({ page, openApp }) => {
  const intents = [taskIn('PLAN', 'Call supplier'), taskIn('PLAN', 'Book the ferry')];
  await openApp({ intents, path: '/search?q=ferry%20book' });
  await expect(page.getByRole('link')).toHaveText([/^Book the ferry/]);
});
