import { MAIL_PROVIDERS } from '@fourmost/core/mailbox';
import { startTestServer, type TestServer } from '../support';
import { refusedFor, relayUser } from './world';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => jest.restoreAllMocks());

describe.each(MAIL_PROVIDERS)('connecting %s', (provider) => {
  test('consent gives tokens, the address and both scopes, once', async () => {
    const { relay, consent } = await relayUser(server);
    const given = await consent(provider, { email: 'Aino@Mail.example' });
    expect(given.url).not.toContain(server.mailProvider.settings.GOOGLE_CLIENT_SECRET);
    expect(await relay.exchange(given)).toEqual({
      provider,
      accountEmail: 'aino@mail.example',
      scopes: ['mail', 'calendar'],
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      expiresInSeconds: 3599,
    });
    await expect(relay.exchange(given)).rejects.toMatchObject(refusedFor('signInExpired'));
  });

  test('cancelling and needing an admin are told apart', async () => {
    const { consent } = await relayUser(server);
    expect((await consent(provider, { answer: 'cancel' })).error).toBe('cancelled');
    expect((await consent(provider, { answer: 'admin' })).error).toBe('needsAdmin');
  });

  test('a refused client secret is not taken for an ended grant', async () => {
    const { relay, consent, signOut } = await relayUser(server);
    const grant = await relay.exchange(await consent(provider));
    jest.replaceProperty(server.context.settings, `${provider}_CLIENT_SECRET`, 'run out');
    await expect(relay.refresh(grant)).rejects.toMatchObject(refusedFor('appRejected'));
    expect(signOut).not.toHaveBeenCalled();
  });

  test('without its settings it is not set up', async () => {
    const { consent } = await relayUser(server);
    jest.replaceProperty(server.context.settings, `${provider}_CLIENT_SECRET`, '');
    await expect(consent(provider)).rejects.toMatchObject({ error: { code: 'NOT_CONFIGURED' } });
  });
});

test('one unticked scope leaves the other, and two leave nothing', async () => {
  const { relay, consent } = await relayUser(server);
  const partly = await relay.exchange(await consent('GOOGLE', { unticked: /gmail/ }));
  expect(partly.scopes).toEqual(['calendar']);
  const neither = await consent('GOOGLE', { unticked: /gmail|calendar/ });
  await expect(relay.exchange(neither)).rejects.toMatchObject(refusedFor('scopeMissing'));
});

test('a state serves only its own user and verifier', async () => {
  const [owner, other] = [await relayUser(server), await relayUser(server)];
  const given = await owner.consent('GOOGLE');
  const guessed = { ...given, codeVerifier: 'x'.repeat(43) };
  await expect(other.relay.exchange(given)).rejects.toMatchObject(refusedFor('signInExpired'));
  await expect(owner.relay.exchange(guessed)).rejects.toMatchObject(refusedFor('signInExpired'));
  expect((await owner.relay.exchange(given)).accountEmail).toBe(owner.address);
});

test('a state lapses, and its code is then handed to nobody', async () => {
  const { relay, consent } = await relayUser(server);
  const given = await consent('GOOGLE', { returnTo: 'app' });
  await server.db('oauth_states').update({ created_at: new Date(Date.now() - 16 * 60_000) });
  const late = await server.request('GET', `/mailbox/callback?code=late&state=${given.state}`);
  expect(late.headers.get('location')).toBe(
    `fourmost://mailbox/return#state=${given.state}&error=signInExpired`,
  );
  await expect(relay.exchange(given)).rejects.toMatchObject(refusedFor('signInExpired'));
});

test.each([
  '',
  '?code=a&state=https://elsewhere.example&redirect_uri=https://elsewhere.example',
  '?code=a&code=b&state=%00%0d%0a&error=constructor',
])('the callback leads only to the app, given "%s"', async (query) => {
  const { status, headers } = await server.request('GET', `/mailbox/callback${query}`);
  const [page, outcome] = headers.get('location')!.split('#');
  expect([status, page]).toEqual([303, `${server.url}/mailbox/return`]);
  expect(outcome).toMatch(/^state=[^&]*&error=(signInExpired|unavailable)$/);
});

test('the relay is for signed-in Pro users, but anyone signed in can revoke', async () => {
  const { account, relay, consent } = await relayUser(server);
  const grant = await relay.exchange(await consent('GOOGLE'));
  await server.setProUntil(account, new Date(0));
  for (const route of ['authorize', 'exchange', 'refresh', 'mail', 'events']) {
    expect((await server.request('POST', `/mailbox/${route}`)).status).toBe(401);
    expect((await server.request('POST', `/mailbox/${route}`, account)).status).toBe(403);
  }
  expect((await server.request('POST', '/mailbox/revoke', { body: grant })).status).toBe(401);
  expect(await relay.revoke(grant)).toBe(true);
});

test('each user has a rate limit of their own', async () => {
  const [eager, calm] = [await relayUser(server), await relayUser(server)];
  const grant = { provider: 'MICROSOFT', refreshToken: 'any' } as const;
  await Promise.all(Array.from({ length: 120 }, () => eager.relay.revoke(grant)));
  await expect(eager.relay.revoke(grant)).rejects.toMatchObject({
    error: { code: 'RATE_LIMITED' },
  });
  expect(await calm.relay.revoke(grant)).toBe(false);
});
