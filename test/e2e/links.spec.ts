import { expect, test } from '../browser/fixtures';
import { button, field, quadrant, taskIn } from '../browser/matrix';

test('a link waits through sign-in, and the next sign-in starts at the matrix', async ({
  page,
  server,
}) => {
  const account = await server.createAccount();
  const offer = taskIn('PLAN', 'Send the offer', { notes: 'With the new prices' });
  await server.apply(account, [offer]);
  async function signIn() {
    await field(page, 'Email').fill(account.email);
    await field(page, 'Password').fill(account.password);
    await button(page, 'Sign in').click();
  }

  await page.goto(`/tasks/${offer.id}`);
  await expect(page).toHaveURL('/sign-in');
  await signIn();
  await expect(page.getByText('With the new prices')).toBeVisible();
  await expect(page).toHaveURL(`/tasks/${offer.id}`);

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await signIn();
  await expect(quadrant(page, 'Plan')).toBeVisible();
  await expect(page).toHaveURL('/');
});
