import { expect, test } from '../browser/fixtures';
import { button, field, taskIn, taskRow } from '../browser/matrix';

test('only the current tab can be reached, and it stays current when the window changes shape', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.getByRole('tab', { name: 'Projects' }).click();
  await expect(page.getByText('No tasks yet')).toBeHidden();

  for (const [width, direction] of [
    [1280, 'column'],
    [390, 'row'],
  ] as const) {
    await page.setViewportSize({ width, height: 800 });
    await expect(page.getByRole('tablist')).toHaveCSS('flex-direction', direction);
    for (const name of ['Settings', 'Matrix', 'Projects']) {
      await page.getByRole('tab', { name }).click();
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    }
    await button(page, 'New project').click();
    await button(page, 'Cancel').click();
    await expect(page).toHaveURL('/projects');
  }
});

test('the keyboard stays out of a covered screen, and a form outlives a change of shape', async ({
  page,
  openApp,
}) => {
  await openApp({ intents: [taskIn('PLAN', 'Call supplier')] });
  await button(page, 'Add task').click();
  await field(page, 'Title').fill('Half typed');

  const reached = new Set<string | null | undefined>();
  for (let presses = 0; presses < 16; presses++) {
    await page.keyboard.press('Shift+Tab');
    reached.add(
      await page.evaluate(() => document.activeElement?.closest('[role=main]')?.ariaLabel),
    );
  }
  expect([...reached].filter(Boolean)).toEqual(['New task']);

  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(taskRow(page, 'Call supplier')).toBeVisible();
  await expect(field(page.getByRole('complementary'), 'Title')).toHaveValue('Half typed');
});

test('a long list scrolls to its last row, and keeps its place under another screen', async ({
  page,
  openApp,
}) => {
  const intents = Array.from({ length: 300 }, (_, index) =>
    taskIn('LATER', `Idea ${index} ${'with more words '.repeat(index % 7)}`, {
      createdAt: new Date(Date.UTC(2026, 0, 1, 0, -index)).toISOString(),
    }),
  );
  await openApp({ intents, path: '/quadrants/LATER' });
  const rows = page.getByRole('link');
  await expect(rows.first()).toHaveText('Idea 0');

  await rows.first().focus();
  await expect(async () => {
    await page.keyboard.press('PageDown');
    await expect(taskRow(page, 'Idea 0')).toHaveCount(0, { timeout: 500 });
  }).toPass();
  await page.keyboard.press('End');
  const last = taskRow(page, 'Idea 299');
  await expect(last).toBeInViewport({ ratio: 1 });
  expect(await rows.count()).toBeLessThan(30);

  await last.hover();
  const place = await last.boundingBox();
  await last.click();
  await expect(page.getByRole('heading', { name: 'Idea 299' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(last).toBeFocused();
  expect(await last.boundingBox()).toEqual(place);

  for (let presses = 0; presses < 2 * 25; presses++)
    await page.keyboard.press('Shift+Tab', { delay: 20 });
  await expect(taskRow(page, 'Idea 274')).toBeFocused();
});

for (const pro of [false, true]) {
  test(`rehearsed screens neither show nor act, ${pro ? 'with' : 'without'} Pro`, async ({
    page,
    openApp,
  }) => {
    const requests: string[] = [];
    page.on('request', (request) =>
      requests.push(`${new URL(request.url()).pathname} ${request.postDataJSON()?.edits}`),
    );
    const lastOneLoads = page.waitForRequest(/ContactScreen/);
    await openApp({ pro, sample: true });
    await lastOneLoads;

    await expect(page.locator('[role=main]')).toHaveCount(1);
    await expect(page.getByRole('heading', { level: 1 })).toBeFocused();
    await expect(page).toHaveURL('/');
    expect(new Set(requests.filter((request) => request.startsWith('/api')))).toEqual(
      new Set(['/api/sync ']),
    );
  });
}

test('single-key shortcuts can be turned off', async ({ page, openApp }) => {
  await openApp({ path: '/settings' });
  const shortcuts = page.getByRole('switch', { name: 'Keyboard shortcuts' });
  await shortcuts.uncheck();
  await page.keyboard.press('n');
  await shortcuts.check();
  await page.keyboard.press('/');
  await expect(page).toHaveURL('/search');
});
