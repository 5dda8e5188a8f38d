import type { Page } from '@playwright/test';
import { interceptProviders, openWithKey, stored, suggestionCard } from '../browser/assistant';
import { expect, test } from '../browser/fixtures';
import { button, field, taskIn } from '../browser/matrix';

const SECOND_PASSED = /^0:(?!00)/;
const WEBM_MAGIC = '\x1a\x45\xdf\xa3';

/** Counts the recordings that were started, and lists those that the page still holds. */
async function watchRecordings(page: Page) {
  await page.addInitScript(`
    window.recordings = { started: 0, held: [] };
    const { start } = MediaRecorder.prototype, { createObjectURL, revokeObjectURL } = URL;
    MediaRecorder.prototype.start = function () { recordings.started++; start.call(this); };
    URL.createObjectURL = (blob) => (recordings.held.push(blob.type), createObjectURL(blob));
    URL.revokeObjectURL = (url) => (recordings.held.pop(), revokeObjectURL(url));
  `);
  return () => page.evaluate('recordings');
}

test('acceptance check 8: with the microphone denied, it is explained and nothing records', async ({
  page,
  openApp,
}) => {
  await page.context().grantPermissions([]);
  const recordings = await watchRecordings(page);
  await openApp({ pro: true, intents: [taskIn('PLAN', 'Offer')] });
  await button(page, 'Voice capture').click();

  await expect(page.getByRole('heading', { name: 'Microphone permission is off' })).toBeVisible();
  await expect(button(page, 'Hold to record')).toBeHidden();
  expect(await recordings()).toEqual({ started: 0, held: [] });

  await page.context().grantPermissions(['microphone']);
  await button(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: 'Add your own AI key' })).toBeVisible();
});

test.describe('with a microphone', () => {
  test.use({ permissions: ['microphone'] });

  test('one held sentence gives two actions, to edit and approve', async ({
    page,
    openApp,
    server,
  }) => {
    const account = await openApp({ pro: true, intents: [taskIn('DO_NOW', 'Call supplier')] });
    await openWithKey(page, account, '/voice');
    await button(page, 'Hold to record').hover();
    await page.mouse.down();
    await page.waitForFunction(
      () => Number(document.querySelector('[role=meter]')!.ariaValueNow) > 0,
    );
    await expect(page.getByRole('timer')).toHaveText(SECOND_PASSED);
    await page.mouse.up();

    await expect(field(page, 'Transcript')).toHaveValue(/^Call Anna on 040 123 4567/);
    await expect(suggestionCard(page, 'Move: Call supplier')).toBeVisible();
    await button(page, 'Edit, Call Anna on 040 123 4567').click();
    await page.getByRole('checkbox', { name: 'Urgent' }).click();
    await button(page, 'Due date, Tomorrow').click();
    await page.getByRole('button', { name: /^Today/ }).click();
    await button(page, 'Save').click();
    await expect(page.getByRole('group', { name: /^Create task/ })).toContainText(/Do Now\s*Today/);
    expect(await stored(server, account, '/tasks')).toHaveLength(1);
    await button(page, 'Approve all').click();

    const placed = async () =>
      (await stored(server, account, '/tasks')).map((t) => `${t.title}: ${t.quadrant}`).sort();
    await expect.poll(placed).toEqual(['Call Anna on 040 123 4567: DO_NOW', 'Call supplier: PLAN']);
  });

  test('a tapped recording ends at the limit, outlives a failed upload, and is then deleted', async ({
    page,
    openApp,
  }) => {
    const provider = await interceptProviders(page);
    const recordings = await watchRecordings(page);
    await page.clock.install();
    await openWithKey(page, await openApp({ pro: true }), '/voice', {
      secret: 'own',
      provider: 'GEMINI',
    });

    provider.answer({}, 503);
    await button(page, 'Hold to record').dispatchEvent('click');
    await expect(page.getByRole('timer')).toHaveText(SECOND_PASSED);
    await page.clock.fastForward(60_000);
    await expect(page.getByRole('heading', { name: 'Your recording is kept' })).toBeVisible();
    expect(await recordings()).toEqual({
      started: 1,
      held: [expect.stringContaining('audio/webm')],
    });

    const content = [{ type: 'text', text: 'call Anna on 040 123 4567' }];
    provider.answer({ status: 'completed', steps: [{ type: 'model_output', content }] });
    provider.reply(
      { suggestions: [{ action: 'CREATE', title: 'Call Anna on [phone 1]' }] },
      'GEMINI',
    );
    await button(page, 'Try again').click();
    await button(page, 'Cancel, Call Anna on 040 123 4567').click();
    await expect(button(page, 'Done')).toBeVisible();

    const [failed, retried, text] = provider.requests.map(({ body }) => body);
    const sound = atob(JSON.parse(retried).input[0].data);
    expect(retried).toBe(failed);
    expect(sound.startsWith(WEBM_MAGIC) && sound.length > 1000).toBe(true);
    expect(text).not.toContain('123 4567');
    expect(await recordings()).toEqual({ started: 1, held: [] });
  });
});

test('with only an Anthropic key, typed words take the place of speech until Pro lapses', async ({
  page,
  openApp,
  server,
}) => {
  const provider = await interceptProviders(page);
  const account = await openApp({ pro: true });
  await openWithKey(page, account, '/voice', { secret: 'own', provider: 'ANTHROPIC' });
  await expect(page.getByText('Anthropic takes no audio.')).toBeVisible();

  provider.reply(
    { suggestions: [{ action: 'CREATE', title: 'Call supplier', quadrant: 'PLAN' }] },
    'ANTHROPIC',
  );
  await field(page, 'What needs doing?').fill('call the supplier');
  await button(page, 'Propose').click();
  await expect(suggestionCard(page, 'Create task: Call supplier')).toContainText('Plan');

  await expect
    .poll(() => stored(server, account, '/suggestions'))
    .toMatchObject([{ origin: 'VOICE' }]);
  await server.setProUntil(account, new Date(0));
  await expect(field(page, 'What needs doing?')).toBeHidden();
});
