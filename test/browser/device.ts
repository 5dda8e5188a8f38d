import type { SignedIn } from '@fourmost/core';
import type { Page } from '@playwright/test';

/** Leaves the browser as an earlier sign-in would, past the introduction. */
export async function rememberSignIn(
  page: Page,
  serverUrl: string,
  { token, user }: SignedIn,
  preferences: object = {},
) {
  const persisted = {
    preferences: JSON.stringify({ onboarded: true, locale: user.locale, ...preferences }),
    _persist: JSON.stringify({ version: 1, rehydrated: true }),
  };
  const entries = [
    { database: 'fourmost-secrets', key: 'signIn', value: JSON.stringify({ token, user }) },
    { database: 'fourmost', key: 'persist:preferences', value: JSON.stringify(persisted) },
  ];
  await page.goto(`${serverUrl}/health`);
  for (const entry of entries) {
    await page.evaluate(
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
  }
}
