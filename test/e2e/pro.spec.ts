import type { Page } from '@playwright/test';
import { expect, setOffline, test } from '../browser/fixtures';
import { button, field } from '../browser/matrix';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const proCard = (page: Page) => page.getByRole('group', { name: 'Fourmost Pro' });
const closeDialog = (page: Page, name: string) =>
  button(page.getByRole('dialog', { name }), 'Close').click();

const inSandbox = (page: Page, choice: string) =>
  page
    .getByRole('dialog', { name: 'Sandbox store' })
    .getByRole('button', { name: `${choice},` })
    .click();

async function subscribe(page: Page, choice: string) {
  await button(page, 'Subscribe').click();
  await inSandbox(page, choice);
}

test('acceptance check 12: a sandbox purchase unlocks the CRM, and a lapse leaves it readable', async ({
  page,
  openApp,
  server,
}) => {
  const account = await openApp();
  await openTab(page, 'CRM');
  await expect(heading(page, 'Upgrade to Pro')).toBeVisible();
  await expect(page.getByText('€4.99')).toBeVisible();

  await subscribe(page, 'Cancel');
  await expect(page.getByText('Cancelled. Nothing was charged.')).toBeVisible();
  await expect(heading(page, 'Upgrade to Pro')).toBeVisible();

  await subscribe(page, 'Buy');
  await expect(heading(page, 'No contacts yet')).toBeVisible();
  await button(page, 'Add contact').click();
  await field(page, 'Name').fill('Lena Berg');
  await button(page, 'Save').click();
  await expect(button(page, 'Log activity')).toBeVisible();
  await button(page, 'Back').click();

  await openTab(page, 'Settings');
  await expect(proCard(page)).toContainText('Renews on');
  await button(page, 'Manage subscription').click();
  await inSandbox(page, 'Stop renewing');
  await expect(proCard(page)).toContainText('Ends on');
  await button(page, 'Manage subscription').click();
  await inSandbox(page, 'Lapse');
  await expect(proCard(page)).toContainText('Ended on');

  await openTab(page, 'CRM');
  await expect(button(page, 'Pro has ended. Renew to add more.')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Lena Berg' })).toBeVisible();
  await button(page, 'Add contact').click();
  await expect(heading(page, 'Pro has ended')).toBeVisible();
  const refused = await server.request('POST', '/contacts', { ...account, body: { name: 'Jo' } });
  expect(refused.body.error.code).toBe('PRO_REQUIRED');

  await button(page, 'Renew Pro').click();
  await inSandbox(page, 'Buy');
  await button(page, 'Add contact').click();
  await expect(heading(page, 'New contact')).toBeVisible();
});

test('a purchase is restored to a new account only once its own is deleted', async ({
  page,
  openApp,
  server,
}) => {
  const buyer = await openApp({ path: '/settings' });
  await button(page, 'Restore purchase').click();
  await closeDialog(page, 'Nothing to restore');
  await button(page, 'Upgrade to Pro').click();
  await subscribe(page, 'Buy');
  await expect(proCard(page)).toContainText('Renews on');

  await openApp({ path: '/contacts' });
  await button(page, 'Restore purchase').click();
  await expect(page.getByText('belongs to another Fourmost account')).toBeVisible();
  await closeDialog(page, 'Pro was not unlocked');

  await server.request('DELETE', '/account', buyer);
  await button(page, 'Restore purchase').click();
  await expect(heading(page, 'No contacts yet')).toBeVisible();
});

test('a purchase cut off by the network completes at the next start, on every device', async ({
  page,
  openApp,
  openDevice,
}) => {
  const account = await openApp({ path: '/contacts' });
  const laptop = await openDevice(account, '/contacts');
  await button(page, 'Subscribe').click();
  await setOffline(page, true);
  await inSandbox(page, 'Buy');
  await expect(heading(page, 'Your purchase is safe')).toBeVisible();

  await page.goto('about:blank');
  await setOffline(page, false);
  await expect(heading(laptop, 'Upgrade to Pro')).toBeVisible();
  await page.goto('/');
  await expect(heading(laptop, 'No contacts yet')).toBeVisible();
});

test('a pending payment unlocks Pro when it is approved', async ({ page, openApp }) => {
  await page.clock.install();
  await openApp({ path: '/contacts' });
  await subscribe(page, 'Leave pending');
  await closeDialog(page, 'Payment pending');
  await expect(heading(page, 'Upgrade to Pro')).toBeVisible();

  await page.clock.fastForward(10_000);
  await expect(heading(page, 'No contacts yet')).toBeVisible();
});
