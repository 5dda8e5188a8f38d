import type { SignedIn } from '@fourmost/core';
import type { Page } from '@playwright/test';
import { storedPreferences } from '../support/storedPreferences';

export const putInStorage = (page: Page, entry: { database: string; key: string; value: string }) =>
  page.evaluate(
    ({ database, key, value }) =>
      new Promise((resolve) => {
        const opening = indexedDB.open(database);
        opening.addEventListener('upgradeneeded', () =>
          opening.result.createObjectStore('entries'),
        );
        opening.addEventListener('success', () => {
          const writing = opening.result.transaction('entries', 'readwrite');
          writing.objectStore('entries').put(value, key);
          writing.addEventListener('complete', () => resolve(null));
        });
      }),
    entry,
  );

/** Leaves the browser as an earlier sign-in would. */
export async function rememberSignIn(
  page: Page,
  serverUrl: string,
  { token, user }: SignedIn,
  preferences: object = {},
) {
  const [key, value] = storedPreferences({ locale: user.locale, ...preferences });
  const entries = [
    { database: 'fourmost-secrets', key: 'signIn', value: JSON.stringify({ token, user }) },
    { database: 'fourmost', key, value },
  ];
  await page.goto(`${serverUrl}/health`);
  for (const entry of entries) await putInStorage(page, entry);
}
