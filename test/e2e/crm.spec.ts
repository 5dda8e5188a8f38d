import { randomUUID } from 'node:crypto';
import { creating } from '@fourmost/core';
import type { Page } from '@playwright/test';
import { expect, setOffline, test } from '../browser/fixtures';
import { addTask, button, field, taskIn, taskRow, tasksIn } from '../browser/matrix';

const row = (page: Page, name: string) => page.getByRole('link', { name });
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

test.use({ timezoneId: 'Europe/Helsinki' });

test('a contact is added and met, and the meeting and its follow-up open each other', async ({
  page,
  openApp,
  server,
}) => {
  const other = creating('contact', randomUUID(), { name: 'Aino Virta' });
  const account = await openApp({
    pro: true,
    path: '/contacts',
    intents: [other, ...tasksIn('PLAN', 10)],
  });
  await button(page, 'Add contact').click();
  await field(page, 'Name').fill('Lena Berg');
  await field(page, 'Email').fill('lena@');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Enter an address');
  await field(page, 'Email').fill(' Lena@Norrsken.example ');
  await button(page, 'Save').click();
  await expect(button(page, 'Email')).toBeVisible();
  await expect(button(page, 'Call')).toBeHidden();
  await button(page, 'Edit contact').click();
  await field(page, 'Phone').fill('+46 70 174 06 05');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Call')).toBeVisible();

  await button(page, 'Log activity').click();
  await page.getByRole('radio', { name: 'Meeting' }).click();
  await field(page, 'Summary').fill('Wants an offer');
  await field(page, 'Date').fill('2024-03-05');
  await field(page, 'Time').fill('14:30');
  await page.getByRole('switch', { name: 'Add a follow-up task' }).click();
  await button(page, 'Save').click();
  await button(page, 'Save to Later').click();
  await expect(row(page, 'Wants an offer')).toContainText('1 follow-up');
  await expect
    .poll(async () => (await server.request('GET', '/activities', account)).body.data)
    .toMatchObject([{ kind: 'MEETING', occurredAt: '2024-03-05T12:30:00.000Z' }]);

  await taskRow(page, 'Follow up with Lena Berg').click();
  await page.getByRole('link', { name: /Wants an offer.*Lena Berg/ }).click();
  await button(page, 'Edit activity').click();
  await field(page, 'Summary').fill('Wants two offers');
  await button(page, 'Save').click();
  await taskRow(page, 'Follow up with Lena Berg').click();
  await expect(row(page, 'Wants two offers')).toBeVisible();

  await page.goto('/contacts');
  await expect(page.getByRole('link')).toHaveText([/Aino/, /Lena/]);
  await page.getByRole('radio', { name: 'Last contact' }).click();
  await expect(page.getByRole('link')).toHaveText([/Lena.*on 5 Mar 2024/, /Aino/]);
  await page.getByRole('searchbox').fill('1740605');
  await expect(page.getByRole('link')).toHaveText([/Lena.*\+46 70/]);
});

test('a long list draws only its rows in sight, also under a contact, and keeps its place', async ({
  page,
  openApp,
}) => {
  const intents = Array.from({ length: 500 }, (_, index) =>
    creating('contact', randomUUID(), { name: `Person ${index}` }),
  );
  await openApp({ pro: true, path: '/contacts', intents });
  await row(page, 'Person 1').first().hover();
  await page.mouse.wheel(0, 3000);
  await row(page, 'Person 52').click();
  await button(page, 'Edit contact').click();
  await field(page, 'Company').fill('Norrsken');
  await button(page, 'Save').click();
  expect(await page.locator('[role=link]').count()).toBeLessThan(60);
  await button(page, 'Back').click();
  await expect(row(page, 'Person 52, Norrsken')).toBeInViewport();
});

test('the pickers find a contact and create a project', async ({ page, openApp }) => {
  await openApp({ pro: true, sample: true, path: '/tasks/new?quadrant=DELEGATE' });
  await field(page, 'Title').fill('Get the logs');
  await button(page, 'Contact, None').click();
  await page.getByRole('searchbox').fill('hamalainen');
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText(['Mikko Hämäläinen']);
  await page.keyboard.press('Enter');
  await button(page, 'Project, None').click();
  await page.getByRole('searchbox').fill('Payments');
  await button(page, 'Create “Payments”').click();
  await button(page, 'Save').click();
  await taskRow(page, 'Get the logs').press('Enter');
  await expect(button(page, 'Contact, Mikko Hämäläinen')).toBeVisible();
  await expect(button(page, 'Project, Payments')).toBeVisible();
});

test('deleting a project and a contact holds against a device that added to them offline', async ({
  page,
  openApp,
  openDevice,
  server,
}) => {
  const project = creating('project', randomUUID(), { name: 'Webshop' });
  const contact = creating('contact', randomUUID(), { name: 'Lena Berg' });
  const [projectId, contactId] = [project.id, contact.id];
  const account = await openApp({
    pro: true,
    path: '/projects',
    intents: [
      project,
      contact,
      taskIn('PLAN', 'Old task', { projectId, contactId }),
      creating('note', randomUUID(), { projectId, body: 'Old note' }),
      creating('activity', randomUUID(), {
        contactId,
        kind: 'CALL',
        summary: 'Old call',
        occurredAt: new Date().toISOString(),
      }),
    ],
  });
  const stored = async (what: string) => (await server.request('GET', what, account)).body.data;

  await row(page, 'Webshop').click();
  await setOffline(page, true);
  const online = await openDevice(account, `/projects/${projectId}`);
  await button(online, 'Project actions').click();
  await button(online, 'Delete project').click();
  await button(online, 'Delete').click();
  await openTab(online, 'CRM');
  await row(online, 'Lena Berg').click();
  await button(online, 'Delete contact').press('Enter');
  await button(online, 'Delete').click();
  await expect.poll(() => stored('/contacts')).toEqual([]);

  await addTask(page, 'New task');
  await page.getByRole('radio', { name: 'Notes' }).click();
  await button(page, 'New note').click();
  await field(page, 'Note').fill('New note');
  await button(page, 'Back').click();
  await expect(row(page, 'New note')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'CRM');
  await row(page, 'Lena Berg').click();
  await button(page, 'Log activity').click();
  await field(page, 'Summary').fill('New call');
  await page.getByRole('switch').click();
  await button(page, 'Save').click();
  await expect(row(page, 'New call')).toBeVisible();

  await setOffline(page, false);
  await expect(page.getByText('No contacts yet')).toBeVisible();
  for (const device of [page, online]) {
    await openTab(device, 'Projects');
    await expect(device.getByRole('link')).toHaveText(['Unfiled2 notes']);
  }
  expect(await stored('/activities')).toEqual([]);
  expect(await stored('/tasks')).toMatchObject(Array(3).fill({ projectId: null, contactId: null }));
});
