import { expect, test } from '../browser/fixtures';
import { button } from '../browser/matrix';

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
