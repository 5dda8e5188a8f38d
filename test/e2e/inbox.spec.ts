import { addDays, dayOf, mondayOf } from '@fourmost/core';
import type { Page } from '@playwright/test';
import { seedId } from '../../dev/seed/seed';
import { expect, setOffline, test } from '../browser/fixtures';
import { connect, consentFrom } from '../browser/inbox';
import { button, field } from '../browser/matrix';
import type { TestAccount, TestServer } from '../support';

const INBOX = { pro: true, path: '/inbox' };

const item = (page: Page, name: string) => page.getByRole('link', { name });

async function savedTask(server: TestServer, account: TestAccount, title: string) {
  const { body } = await server.request('GET', '/tasks', account);
  return body.data.find((task) => task.title === title);
}

const CHECKS = [
  {
    provider: 'Google',
    subject: 'Workshop dates',
    sender: 'Jonas Keller',
    link: /https:\/\/mail\.google\.com\/mail\/\?authuser=alex%40gmail\.example#all\/19b7\w+$/,
  },
  {
    provider: 'Microsoft',
    subject: 'Spring project kickoff',
    sender: 'Lena Berg',
    link: /https:\/\/outlook\.office365\.com\/owa\/\?ItemID=AAk/,
  },
] as const;

for (const { provider, subject, sender, link } of CHECKS) {
  test(`acceptance check 9: "Make task" on a mail from ${provider} sets the title and the source`, async ({
    page,
    server,
    openApp,
  }) => {
    const account = await openApp({ ...INBOX, sample: true });
    await connect(page, provider);
    await button(page, `Make task, ${subject}`).click();
    await expect(page).toHaveURL(/\/inbox\/[\w-]+\/task$/);
    const form = page.url();
    await expect(field(page, 'Title')).toHaveValue(subject);
    await expect(page.getByRole('button', { name: 'Made from a mail' })).toBeVisible();
    await button(page, 'Save').click();
    await expect
      .poll(() => savedTask(server, account, subject))
      .toMatchObject({
        sourceRef: expect.stringMatching(link),
        contactId: seedId('contact', sender),
      });

    // A second try opens the task that exists.
    const { id } = await savedTask(server, account, subject);
    await button(page, `In Later, ${subject}`).click();
    await expect(page).toHaveURL(`/tasks/${id}`);
    await page.goto(form);
    await expect(page).toHaveURL(`/tasks/${id}`);

    // The link is caught before it leaves the browser.
    await page.evaluate(
      () => void (window.open = (url) => ((document.body.dataset.opened = String(url)), null)),
    );
    await page.getByRole('button', { name: 'Made from a mail' }).click();
    await expect(page.locator('body')).toHaveAttribute('data-opened', link);
  });
}

test('a cancelled sign-in, a need for approval and an unticked scope are each explained', async ({
  page,
  openApp,
}) => {
  await openApp(INBOX);
  await connect(page, 'Google', { press: 'Cancel' });
  await expect(page.getByText('Sign-in was cancelled. Nothing was connected.')).toBeVisible();

  await connect(page, 'Microsoft', { press: 'admin approval' });
  await expect(page.getByText('This account needs admin approval.')).toBeVisible();
  await button(page, 'Close').click();

  await connect(page, 'Google', { untick: 'See your mail headers' });
  await expect(item(page, 'Webshop check-in')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Recent mail' })).toBeHidden();
  await consentFrom(page.getByRole('button', { name: 'Mail wasn’t allowed' }));
  await expect(item(page, 'Workshop dates')).toBeVisible();
});

test('a closed window cancels, and one that the provider cuts off still connects', async ({
  page,
  server,
  openApp,
}) => {
  await openApp(INBOX);
  await button(page, 'Connect account').click();
  const opening = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Microsoft, ' }).click();
  const popup = await opening;
  await popup.getByLabel('Account').waitFor();
  await popup.close();
  await expect(page.getByText('Sign-in was cancelled. If Microsoft asked')).toBeVisible();

  // Playwright makes every page believe that it has the focus.
  await page.evaluate(() => void (document.hasFocus = () => false));
  const { MICROSOFT } = server.mailProvider;
  MICROSOFT.openerPolicy = 'same-origin';
  await connect(page, 'Microsoft').finally(() => (MICROSOFT.openerPolicy = 'unsafe-none'));
  await expect(item(page, 'Offer walkthrough')).toBeVisible();
});

test('two accounts share a list through failure, airplane mode, expiry and disconnecting', async ({
  page,
  server,
  openApp,
}) => {
  const account = await openApp(INBOX);
  const { email } = account;
  const google = server.mailProvider.GOOGLE.of(email);
  await connect(page, 'Google', { email });
  await button(page, 'Connected accounts').click();
  await connect(page, 'Microsoft');
  await button(page, 'Back').click();
  await expect(item(page, 'Offer walkthrough, 14:30, 1 h, Microsoft')).toBeVisible();
  await expect(item(page, 'Webshop check-in, 10:00, 30 min, Google')).toBeVisible();
  await expect(item(page, 'Pricing workshop')).toHaveCount(1);

  google.intercept = (_, response) => void response.sendStatus(503);
  await page.reload();
  await button(page, 'Refresh').click();
  await expect(page.getByText(`${email}: Google isn’t answering.`)).toBeVisible();
  await expect(item(page, 'Offer walkthrough')).toBeVisible();

  await setOffline(page, true);
  await expect(page.getByText(/You’re offline\. Last updated: \w+ \d\d:\d\d/)).toBeVisible();
  await expect(item(page, 'Webshop check-in')).toBeVisible();

  google.intercept = undefined;
  server.mailProvider.GOOGLE.revoke(email);
  await setOffline(page, false);
  const reconnect = button(page, `Access has expired. Reconnect ${email}`);
  await expect(reconnect).toBeVisible();
  await expect(item(page, 'Webshop check-in')).toBeHidden();
  await consentFrom(reconnect);
  await expect(item(page, 'Webshop check-in')).toBeVisible();

  // After a lapse, what was fetched can still be read and removed.
  await server.setProUntil(account, new Date(0));
  await page.goto('/settings');
  await button(page, 'Connected accounts, 2').click();
  await button(page, `Disconnect, ${email}`).click();
  await button(page, 'Disconnect').click();
  await expect(page.getByText(`${email} is disconnected`)).toBeVisible();
  await page.goto('/inbox');
  await expect(item(page, 'Offer walkthrough')).toBeVisible();
  await expect(item(page, 'Webshop check-in')).toBeHidden();
});

test('odd subjects make valid tasks, and an all-day event keeps its day around the world', async ({
  page,
  server,
  openApp,
}) => {
  const thursday = addDays(mondayOf(dayOf(Date.now())), 3);
  await page.clock.install({ time: `${thursday}T09:00:00Z` });
  const account = await openApp(INBOX);
  const long = 'Minutes of the meeting, '.repeat(13).slice(0, 299) + '!';
  const mail = { from: ['Aino Virta', 'aino@virtatilit.example'], receivedAt: new Date() };
  Object.assign(server.mailProvider.MICROSOFT.of(account.email), {
    mails: [
      { ...mail, id: 'empty' },
      { ...mail, id: 'long', subject: long },
    ],
    events: [{ title: 'Trade fair', start: thursday, end: addDays(thursday, 1) }],
  });
  await connect(page, 'Microsoft', account);

  await button(page, 'Make task, Mail from Aino Virta').click();
  await button(page, 'Save').click();
  await button(page, `Make task, ${long}`).click();
  await page.waitForURL(/task$/);
  await page.reload();
  await button(page, 'Save').click();
  await expect
    .poll(() => savedTask(server, account, `${long.slice(0, 199)}…`))
    .toMatchObject({ notes: long });
  expect(await savedTask(server, account, 'Mail from Aino Virta')).toBeDefined();

  const browser = await page.context().newCDPSession(page);
  for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
    await browser.send('Emulation.setTimezoneOverride', { timezoneId });
    await page.goto('/inbox');
    await expect(page.getByRole('radio', { name: '1 event' })).toHaveText([/^Thu/]);
  }
  await page.getByRole('radio', { name: 'Fri' }).click();
  await expect(page.getByText('No events')).toBeVisible();
  await page.getByRole('radio', { name: 'Wed' }).click();
  await expect(page.getByRole('heading', { name: 'Later this week' })).toBeVisible();
  await button(page, 'Make task, Trade fair').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => savedTask(server, account, 'Trade fair'))
    .toMatchObject({ dueDate: thursday });
});

test('the Pro test login arrives with a mailbox, beside which a draft gives way only if discarded', async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await server.seedTestLogins();
  await page.goto('/inbox');
  await page.getByRole('button', { name: /^Pro/ }).click();
  await expect(button(page, 'In Do Now, Re: Revised offer')).toBeVisible();

  await button(page, 'Make task, Webshop check-in').click();
  await field(page, 'Title').fill('My draft');
  for (const [choice, title] of [
    ['Keep editing', 'My draft'],
    ['Discard', 'Workshop dates'],
  ]) {
    await button(page, 'Make task, Workshop dates').click();
    await button(page, choice).click();
    await expect(field(page, 'Title')).toHaveValue(title);
  }
});
