import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { MailProvider } from '@fourmost/core/mailbox';
import { createApi } from '../../apps/mobile/services/api/api';
import { createRelay } from '../../apps/mobile/services/inbox/relay';
import type { AccountOptions, TestServer } from '../support';

interface Answer {
  email?: string;
  answer?: 'allow' | 'cancel' | 'admin';
  unticked?: RegExp;
  returnTo?: 'web' | 'app';
}

const whereTo = async (url: string, init?: RequestInit) =>
  (await fetch(url, { ...init, redirect: 'manual' })).headers.get('location')!;

export const refusedFor = (reason: string, details = {}) => ({
  error: { code: 'PROVIDER_REFUSED', details: { reason, ...details } },
});

/** A new Pro user with the app's own client of the relay, and an address at both providers. */
export async function relayUser(server: TestServer, options: AccountOptions = { pro: true }) {
  const account = await server.createAccount(options);
  const address = `${randomUUID()}@mail.example`;
  const signOut = jest.fn();
  const api = createApi(server.url);
  api.authorize(account.token, signOut);
  const relay = createRelay(api);

  /** Goes through the consent page and the callback as a browser would. */
  async function consent(provider: MailProvider, given: Answer = {}) {
    const { email = address, answer = 'allow', unticked, returnTo = 'web' } = given;
    const codeVerifier = randomBytes(32).toString('base64url');
    const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
    const { url, state } = await relay.authorize({ provider, codeChallenge, returnTo });
    const body = new URLSearchParams({ email, answer });
    for (const scope of new URL(url).searchParams.get('scope')!.split(' ')) {
      if (!unticked?.test(scope)) body.append('scope', scope);
    }
    const returned = await whereTo(await whereTo(url, { method: 'POST', body }));
    const outcome = new URLSearchParams(returned.split('#')[1]);
    const code = outcome.get('code')!;
    return { url, returned, state, code, codeVerifier, error: outcome.get('error') };
  }

  return { account, address, api, relay, signOut, consent };
}
