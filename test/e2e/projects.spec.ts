import { randomUUID } from 'node:crypto';
import { creating, deleting, updating } from '@fourmost/core';
import type { Page } from '@playwright/test';
import { expect, test } from '../browser/fixtures';
import { addTask, button, field, quadrant, taskIn, taskRow, tasksIn } from '../browser/matrix';

async function chooseAction(page: Page, action: string) {
  await button(page, 'Project actions').click();
  await page.getByRole('button', { name: action }).click();
}

test('a project is created, worked in, renamed, closed, reopened and deleted', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/projects', intents: [taskIn('PLAN', 'Elsewhere')] });
  await button(page, 'New project').click();
  await expect(field(page, 'Project name')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('This can’t be empty.');
  await field(page, 'Project name').fill(' Shop ');
  await page.keyboard.press('Enter');

  await addTask(page, 'Pick a theme', 'Important');
  await addTask(page, 'Buy a domain', 'Important');
  await expect(quadrant(page, 'Plan').getByRole('link')).toHaveCount(2);
  await button(page, 'Complete, Buy a domain').click();
  await chooseAction(page, 'Rename');
  await field(page, 'Project name').fill('Webshop');
  await button(page, 'Save').click();
  await chooseAction(page, 'Close project');
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Closed' })).toBeVisible();
  await page.getByRole('link', { name: 'Webshop, 1 open task · 1/2 done' }).click();

  await chooseAction(page, 'Reopen project');
  await chooseAction(page, 'Delete project');
  await button(page, 'Delete').click();
  await expect(page.getByText('No projects yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByRole('heading', { name: 'Active' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Webshop' })).toContainText('1/2 done');
});

test('a full Plan blocks a task from a project that holds two, and shows both counts', async ({
  page,
  openApp,
}) => {
  const project = creating('project', randomUUID(), { name: 'Webshop' });
  const tasks = [...tasksIn('PLAN', 8), ...tasksIn('PLAN', 2, { projectId: project.id })];
  await openApp({ path: `/projects/${project.id}`, intents: [project, ...tasks] });
  await expect(button(page, 'Plan 10/10, 2 in this project')).toBeVisible();
  await addTask(page, 'One too many', 'Important');
  await expect(page.getByRole('dialog', { name: 'Plan is full (10/10)' })).toContainText(
    '2 of these are in Webshop',
  );
  await button(page, 'Save to Later').click();
  await expect(taskRow(quadrant(page, 'Later'), 'One too many')).toBeVisible();
});

test('a note is saved at a pause, on leaving and on reload, and overwrites no other device', async ({
  page,
  openApp,
  server,
}) => {
  const account = await openApp({ path: '/notes' });
  const stored = async () => (await server.request('GET', '/notes', account)).body.data;
  const editor = field(page, 'Note');

  await button(page, 'New note').click();
  await editor.fill('# Ideas');
  await expect.poll(stored).toMatchObject([{ body: '# Ideas' }]);
  await editor.fill('# Ideas\nReloaded');
  await page.reload();
  await expect(page.getByText('Reloaded')).toBeVisible();

  await page.goto('/notes');
  await page.getByRole('link', { name: 'Ideas' }).click();
  await button(page, 'Edit').click();
  await expect(editor).toHaveJSProperty('selectionStart', '# Ideas\nReloaded'.length);
  const [{ id }] = await stored();
  await server.apply(account, [updating('note', id, { body: 'From the laptop' })]);
  await expect(editor).toHaveValue('From the laptop');

  // Text over the limit stays unsaved for as long as the other device takes.
  await editor.fill('word '.repeat(20_001));
  await expect(page.getByRole('alert')).toContainText('at most 100,000 characters');
  const project = creating('project', randomUUID(), { name: 'Talks' });
  await server.apply(account, [
    project,
    updating('note', id, { body: 'Theirs', projectId: project.id }),
  ]);
  await button(page, 'Talks, Move to a project').click();
  await page.getByRole('radio', { name: 'None' }).click();
  await editor.fill('Mine');
  await button(page, 'Back').click();

  await expect.poll(stored).toHaveLength(2);
  await expect(page.getByRole('link')).toHaveText([/^Mine/]);
  await page.getByRole('link').click();
  await page.getByRole('button', { name: 'version' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Use' }).click();
  await expect(page.getByRole('main', { name: 'Note' })).toContainText('Theirs');
  await expect
    .poll(stored)
    .toContainEqual(expect.objectContaining({ body: 'Mine', conflictOf: id }));

  await server.apply(account, [deleting('note', id)]);
  await button(page, 'Keep it').click();
  await expect.poll(stored).toMatchObject([{ body: 'Theirs' }]);
  await expect(page).toHaveURL(`/notes/${(await stored())[0].id}`);
});

test('markdown runs no HTML, loads no image and links only where it is safe to', async ({
  page,
  openApp,
  server,
}) => {
  const site = `${server.url}/outside`;
  const asTyped = [
    `<img src=x onerror="document.title='ran'"><script>document.title='ran'</script>`,
    '[a](javascript:void0) [b](JaVaScRiPt:void0) [c](data:text/html,x) [d](file:///notes)',
    '[e](fourmost://settings) [f](/settings) ![g](data:image/png;base64,AAAA) notes.md',
  ];
  const body = [
    ...asTyped,
    `[web](${site}) [mail](mailto:a@fourmost.test) [phone](tel:+3581) ![chart](${site}.png)`,
    Array.from({ length: 500 }, (_, index) => `1. **Item** number ${index + 1}`).join('\n'),
  ].join('\n\n');
  const requested: string[] = [];
  page.on('request', (request) => requested.push(request.url()));
  const note = creating('note', randomUUID(), { body });
  await openApp({ path: `/notes/${note.id}`, intents: [note] });

  const preview = page.getByRole('main', { name: 'Note' });
  await expect(preview).toContainText('500.Item number 500');
  for (const line of asTyped) await expect(preview).toContainText(line);
  const links = await preview
    .locator('a')
    .evaluateAll((all) => all.map((a) => a.getAttribute('href')));
  expect(links).toEqual([site, 'mailto:a@fourmost.test', 'tel:+3581', `${site}.png`]);
  await expect(preview.locator('img, script')).toHaveCount(0);
  expect(requested.filter((url) => url.startsWith(site))).toEqual([]);
});
