import type { Locator, Page } from '@playwright/test';

interface Answer {
  email?: string;
  /** The button to press on the consent page. */
  press?: string;
  untick?: string;
}

/** Presses `control`, and answers the consent page in the window that it opens. */
export async function consentFrom(
  control: Locator,
  { email, press = 'Allow', untick }: Answer = {},
) {
  const [popup] = await Promise.all([control.page().waitForEvent('popup'), control.click()]);
  if (email) await popup.getByLabel('Account').fill(email);
  if (untick) await popup.getByLabel(untick).uncheck();
  const answer = popup.getByRole('button', { name: press });
  await Promise.all([popup.waitForEvent('close'), answer.click({ noWaitAfter: true })]);
}

export async function connect(
  page: Page,
  provider: 'Google' | 'Microsoft',
  { label = 'Connect account', ...answer }: Answer & { label?: string } = {},
) {
  await page.getByRole('button', { name: label, exact: true }).last().click();
  await consentFrom(page.getByRole('button', { name: `${provider}, ` }), answer);
}
