import { MAIL_PROVIDERS, type MailProvider } from '@fourmost/core/mailbox';
import { Unreachable } from '../../apps/mobile/services/api/api';
import type { Connection } from '../../apps/mobile/services/inbox/connection';
import { Mailboxes } from '../../apps/mobile/services/inbox/Mailboxes';
import { clear } from '../../apps/mobile/services/storage/scope';
import { MemoryStorage } from '../fakes/device/MemoryStorage';
import { startTestServer, type TestServer } from '../support';
import { relayUser } from './world';

const HOUR_MS = 3_600_000;

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => jest.restoreAllMocks());

const valuesOf = async (store: MemoryStorage) => store.getMany(await store.keys());
const skipAhead = (ms: number) => jest.spyOn(Date, 'now').mockReturnValue(Date.now() + ms);

/** The app's side, on the real relay, with these accounts connected and fetched. */
async function deviceWith(...providers: MailProvider[]) {
  const user = await relayUser(server);
  const services = {
    inbox: { relay: user.relay, deviceCalendar: null } as any,
    secrets: new MemoryStorage(),
    storage: new MemoryStorage(),
  };
  let connections: Connection[] = [];
  const open = () =>
    Mailboxes.open({
      services,
      userId: user.account.user.id,
      isSignedIn: () => user.signOut.mock.calls.length === 0,
      onChange: (changed) => (connections = changed),
    });
  const mailboxes = await open();
  for (const provider of providers) await mailboxes.add(await user.consent(provider));
  await mailboxes.refresh();

  const remote = (provider: MailProvider) => server.mailProvider[provider].of(user.address);
  return {
    ...user,
    ...services,
    mailboxes,
    restart: open,
    remote,
    shown: (provider: MailProvider) => connections.find((one) => one.provider === provider)!,
    refreshTokensSent: (provider: MailProvider) =>
      remote(provider).calls.flatMap(({ body }) => body?.refresh_token ?? []),
  };
}

describe.each(MAIL_PROVIDERS)('a %s account', (provider) => {
  test('renews a refused token silently, once for mail and events together', async () => {
    const { mailboxes, address, remote, shown, refreshTokensSent } = await deviceWith(provider);
    const before = shown(provider).mail;
    server.mailProvider[provider].expireAccess(address);
    remote(provider).mails.unshift({ id: 'new', subject: 'Just in', receivedAt: new Date() });
    await Promise.all([mailboxes.refresh(), mailboxes.refresh()]);
    expect(shown(provider)).toMatchObject({
      state: 'CONNECTED',
      problem: null,
      mail: [{ header: { subject: 'Just in' } }, ...before],
    });
    expect(refreshTokensSent(provider)).toHaveLength(1);

    skipAhead(HOUR_MS);
    await mailboxes.refresh();
    expect(refreshTokensSent(provider)).toHaveLength(2);
  });

  test('expires and loses its items when access is revoked, until it is reconnected', async () => {
    const device = await deviceWith(provider);
    const { mailboxes, shown } = device;
    server.mailProvider[provider].revoke(device.address);
    await mailboxes.refresh();
    expect(shown(provider)).toMatchObject({ state: 'EXPIRED', mail: [], events: [] });
    expect(String(await valuesOf(device.storage))).not.toContain('Lena');
    expect(await valuesOf(device.secrets)).toEqual([]);
    expect(device.signOut).not.toHaveBeenCalled();

    await mailboxes.add(await device.consent(provider));
    await mailboxes.refresh();
    expect(shown(provider).state).toBe('CONNECTED');
    expect(await valuesOf(device.storage)).toEqual([expect.stringContaining('Lena')]);
  });

  test('leaves nothing behind when it is disconnected during a fetch', async () => {
    const { restart, shown, storage, secrets, remote } = await deviceWith(provider);
    const mailboxes = await restart();
    const fetching = mailboxes.refresh();
    expect(await mailboxes.disconnect(shown(provider))).toBe(provider === 'GOOGLE');
    await fetching;
    expect(remote(provider).generation.refresh).toBe(provider === 'GOOGLE' ? 1 : 0);
    expect(shown(provider)).toBeUndefined();
    expect([await valuesOf(storage), await valuesOf(secrets)]).toEqual([[], []]);
  });

  test('keeps its items under a rate limit, and waits as long as it was told', async () => {
    const { mailboxes, remote, shown } = await deviceWith(provider);
    const { mail, events, fetchedAt } = shown(provider);
    remote(provider).intercept = (_, response) =>
      void response.set('Retry-After', '120').sendStatus(429);
    await mailboxes.refresh();
    expect(shown(provider)).toMatchObject({
      state: 'CONNECTED',
      problem: 'busy',
      mail,
      events,
      fetchedAt,
    });

    Object.assign(remote(provider), { intercept: undefined, calls: [] });
    await mailboxes.refresh();
    expect(remote(provider).calls).toEqual([]);
    skipAhead(121_000);
    await mailboxes.refresh();
    expect(shown(provider).problem).toBeNull();
  });
});

test('Microsoft’s rotated refresh token replaces the old one, and Google’s stays', async () => {
  const { restart, refreshTokensSent, storage } = await deviceWith('GOOGLE', 'MICROSOFT');
  await (await restart()).refresh();
  await (await restart()).refresh();
  const [google, microsoft] = MAIL_PROVIDERS.map(refreshTokensSent);
  expect(google).toEqual([google[0], google[0]]);
  expect(new Set(microsoft).size).toBe(2);
  expect(String(await valuesOf(storage))).not.toContain(google[0]);
});

test('one account’s failure leaves the other fetched', async () => {
  const { mailboxes, remote, shown } = await deviceWith('GOOGLE', 'MICROSOFT');
  remote('GOOGLE').intercept = (_, response) => void response.sendStatus(500);
  remote('MICROSOFT').mails = [];
  await mailboxes.refresh();
  expect(shown('GOOGLE')).toMatchObject({ state: 'CONNECTED', problem: 'unavailable' });
  expect(shown('MICROSOFT')).toMatchObject({ problem: null, mail: [] });
});

test('offline after a restart, the last fetch is there with its time', async () => {
  const { restart, api, shown } = await deviceWith('GOOGLE');
  const before = shown('GOOGLE');
  jest.spyOn(api, 'request').mockRejectedValue(new Unreachable());
  await (await restart()).refresh();
  expect(before.mail).toHaveLength(6);
  expect(shown('GOOGLE')).toEqual({ ...before, problem: 'offline' });
});

test('a fresh account is not fetched again unasked', async () => {
  const { mailboxes, remote } = await deviceWith('GOOGLE');
  remote('GOOGLE').calls = [];
  await mailboxes.refresh(HOUR_MS);
  expect(remote('GOOGLE').calls).toEqual([]);
});

test('a fetch that outlives sign-out writes neither mail nor token', async () => {
  const { restart, remote, signOut, storage, secrets } = await deviceWith('MICROSOFT');
  remote('MICROSOFT').intercept = async (_request, _response, proceed) => {
    signOut();
    await Promise.all([clear(storage), clear(secrets)]);
    proceed();
  };
  await (await restart()).refresh();
  expect([await valuesOf(storage), await valuesOf(secrets)]).toEqual([[], []]);
});

test('an account whose token was cleared asks to be reconnected', async () => {
  const { restart, secrets, shown } = await deviceWith('GOOGLE');
  await clear(secrets);
  await (await restart()).refresh();
  expect(shown('GOOGLE')).toMatchObject({ state: 'EXPIRED', mail: [] });
});

test('events come from the phone where it has the account, and else from the provider', async () => {
  const { mailboxes, inbox, shown } = await deviceWith('GOOGLE');
  const fromProvider = shown('GOOGLE').events;
  const onPhone = [{ ...fromProvider[0], title: 'On the phone', link: null }];
  const eventsOf = jest.fn().mockResolvedValueOnce(onPhone).mockRejectedValue(new Error('Denied'));
  inbox.deviceCalendar = { eventsOf };
  await mailboxes.refresh();
  expect(shown('GOOGLE').events).toEqual(onPhone);
  await mailboxes.refresh();
  expect(shown('GOOGLE').events).toEqual(fromProvider);
});
