import type { Page } from '@playwright/test';
import { expect } from './fixtures';

/** Makes one of IndexedDB's methods throw, as a full or failing disk does. Run it in the page. */
export function breakStorage(method: 'put' | 'getAllKeys') {
  const store = IDBObjectStore.prototype;
  const working = store[method];
  Object.assign(window, { mendStorage: () => Object.assign(store, { [method]: working }) });
  store[method] = () => {
    throw new DOMException('The disk is full.', 'QuotaExceededError');
  };
}

export const mendStorage = (page: Page) => page.evaluate('void mendStorage()');

/** Lets `act` change the account on the server, and waits until the page has fetched the change. */
export async function arrive(page: Page, text: string, act: () => Promise<unknown>) {
  const reply = page.waitForResponse(
    async (response) =>
      response.url().endsWith('/api/sync') && (await response.text()).includes(text),
  );
  await act();
  expect((await reply).ok()).toBe(true);
}
