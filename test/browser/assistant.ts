import { DAY_MS } from '@fourmost/core';
import type { Locator, Page } from '@playwright/test';
import { PROVIDERS, type Provider } from '../../apps/mobile/services/ai/providers';
import { DEMO_KEYS } from '../../dev/mobile/demoAi';
import { ANSWERS } from '../ai/replies';
import type { TestAccount, TestServer } from '../support';
import { button, field } from './matrix';

export const daysOld = (days: number) => ({
  createdAt: new Date(Date.now() - days * DAY_MS).toISOString(),
});

/** Opens `path` with a key saved in the browser, as an earlier visit to Settings would leave it. */
export async function openWithKey(
  page: Page,
  { user }: TestAccount,
  path: string,
  { secret = DEMO_KEYS.accepted, provider = 'OPENAI' as Provider } = {},
) {
  const key = {
    secret,
    model: PROVIDERS[provider].preferredModels[0],
    consentedAt: user.createdAt,
  };
  await page.evaluate(
    ([name, value]) =>
      new Promise((resolve) => {
        const opening = indexedDB.open('fourmost-secrets');
        opening.addEventListener('success', () => {
          const writing = opening.result.transaction('entries', 'readwrite');
          writing.objectStore('entries').put(value, name);
          writing.addEventListener('complete', () => resolve(null));
        });
      }),
    [`user.${user.id}.aiKeys`, JSON.stringify({ provider, keys: { [provider]: key } })],
  );
  await page.goto(path);
}

/** Stands in for the providers inside the browser: nothing is sent. With no answer queued it hangs. */
export async function interceptProviders(page: Page) {
  const requests: { url: string; headers: Record<string, string>; body: string }[] = [];
  const answers: { json: object; status: number }[] = [];
  const origins = Object.values(PROVIDERS).map(({ origin }) => origin);

  await page.context().route(new RegExp(`^(${origins.join('|')})`), (route, request) => {
    const body = request.postDataBuffer()?.toString('latin1') ?? '';
    requests.push({ url: request.url(), headers: request.headers(), body });
    const answer = answers.shift();
    return answer && route.fulfill({ ...answer, headers: { 'access-control-allow-origin': '*' } });
  });

  const answer = (json: object, status = 200) => void answers.push({ json, status });
  const reply = (parts: object, provider: Provider = 'OPENAI') =>
    answer(
      ANSWERS[provider](JSON.stringify({ reply: '', comments: [], suggestions: [], ...parts })),
    );
  return { requests, answer, reply };
}

export const composer = (page: Page) => field(page, 'Ask about your tasks');

export async function ask(page: Page, question: string) {
  await composer(page).fill(question);
  // Cancel takes Send's place, and must not take the second click.
  await button(page, 'Send').dblclick();
}

/** By its action and title: "Move: Call supplier". */
export const suggestionCard = (within: Page | Locator, name: string) =>
  within.getByRole('group', { name, exact: true });

export const stored = async (server: TestServer, { token }: TestAccount, path: string) =>
  (await server.request('GET', path, { token })).body.data;
