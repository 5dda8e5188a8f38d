import { MAIL_PROVIDERS, type MailProvider } from '@fourmost/core/mailbox';
import { startMailProvider } from '../fakes/mailProvider';
import { googleError } from '../fakes/mailProvider/google';
import { startTestServer, type TestServer } from '../support';
import { refusedFor, relayUser } from './world';

const SPAN = { from: '2027-01-04T00:00:00.000Z', to: '2027-01-18T00:00:00.000Z' };
const receivedAt = new Date('2027-01-07T07:12:00Z');

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => jest.restoreAllMocks());

async function connected(provider: MailProvider) {
  const user = await relayUser(server);
  const grant = await user.relay.exchange(await user.consent(provider));
  return {
    ...user,
    grant,
    mailbox: server.mailProvider[provider].of(user.address),
    listMail: (knownIds: string[] = []) => user.relay.listMail({ ...grant, knownIds }),
    listEvents: () => user.relay.listEvents({ ...grant, ...SPAN }),
  };
}

describe.each(MAIL_PROVIDERS)('reading %s', (provider) => {
  test('gives headers, also of a mail with no subject or sender', async () => {
    const { mailbox, listMail } = await connected(provider);
    const from = ['Hämäläinen, Mikko', 'mikko@hamalainen.example'] as const;
    mailbox.mails = [
      { id: 'a', subject: ' Tarjous <b>ä</b> 🎉', from, receivedAt, isUnread: true },
      { id: 'b', receivedAt, isGone: true },
      { id: 'c', receivedAt },
    ];
    const header = {
      subject: 'Tarjous <b>ä</b> 🎉',
      senderName: from[0],
      senderAddress: from[1],
      receivedAt: '2027-01-07T07:12:00.000Z',
      link: expect.stringMatching(/^https:/),
    };
    expect(await listMail()).toMatchObject([
      { id: 'a', isUnread: true, header },
      { id: 'c', isUnread: false, header: { subject: '', senderName: '', senderAddress: '' } },
    ]);
  });

  test('an empty mailbox and calendar are empty lists', async () => {
    const { mailbox, listMail, listEvents } = await connected(provider);
    Object.assign(mailbox, { mails: [], events: [] });
    expect([await listMail(), await listEvents()]).toEqual([[], []]);
  });

  test('follows an empty page’s next link, and stops at the newest 25', async () => {
    const { mailbox, listMail, listEvents } = await connected(provider);
    const ids = Array.from({ length: 60 }, (_, index) => `m${index}`);
    mailbox.mails = ids.map((id) => ({ id, receivedAt }));
    mailbox.events = ids.map((title) => ({ title, start: '2027-01-07', end: '2027-01-08' }));
    Object.assign(mailbox, { pageSize: 20, startsWithEmptyPage: true });
    expect((await listMail()).map(({ id }) => id)).toEqual(ids.slice(0, 25));
    expect((await listEvents()).map(({ title }) => title)).toEqual(ids);
  });

  test('gives instants in UTC and all-day events as days, and drops cancelled ones', async () => {
    const { mailbox, listEvents } = await connected(provider);
    const times = { start: '2027-01-07T23:30:00.000Z', end: '2027-01-08T00:15:00.000Z' };
    const days = { start: '2027-01-08', end: '2027-01-09' };
    mailbox.events = [
      { title: 'Late call', ...times },
      { title: 'Called off', ...times, isCancelled: true },
      { title: 'Next month', start: '2027-02-08', end: '2027-02-09' },
      days,
    ];
    expect(await listEvents()).toMatchObject([
      { title: 'Late call', isAllDay: false, ...times },
      { title: '', isAllDay: true, ...days },
    ]);
  });

  test('its 401 is not ours', async () => {
    const { address, listMail, signOut } = await connected(provider);
    server.mailProvider[provider].expireAccess(address);
    await expect(listMail()).rejects.toMatchObject(refusedFor('tokenRejected'));
    expect(signOut).not.toHaveBeenCalled();
  });

  test.each([
    [429, { 'Retry-After': '17' }, refusedFor('busy', { retryAfterSeconds: 17 })],
    [503, {}, refusedFor('unavailable')],
    [200, {}, refusedFor('unavailable')],
    [302, { Location: '/v1/userinfo' }, refusedFor('unavailable')],
  ])('a page with status %d is a named refusal', async (status, headers, refusal) => {
    const { mailbox, listEvents } = await connected(provider);
    mailbox.intercept = (_, response) => void response.status(status).set(headers).send('<p>Oops');
    await expect(listEvents()).rejects.toMatchObject(refusal);
  });

  test('gives up on a provider that does not answer', async () => {
    const { mailbox, listMail } = await connected(provider);
    const deadline = new AbortController();
    jest.spyOn(AbortSignal, 'timeout').mockReturnValue(deadline.signal);
    mailbox.intercept = () => deadline.abort();
    await expect(listMail()).rejects.toMatchObject(refusedFor('unavailable'));
  });

  test('leaves no token, address or subject in the log or the database', async () => {
    const { mailbox, grant, relay, address, listMail, listEvents } = await connected(provider);
    await Promise.all([listMail(), relay.refresh(grant)]);
    mailbox.intercept = (request) => void request.socket.destroy();
    await expect(listEvents()).rejects.toMatchObject(refusedFor('unavailable'));

    const tables = await server.db('pg_tables').where({ schemaname: 'public' }).pluck('tablename');
    const rows = await Promise.all(tables.map((table) => server.db(table)));
    const kept = JSON.stringify([server.logs, rows]);
    expect(kept).toContain('/api/mailbox/mail');
    for (const secret of [
      grant.accessToken,
      grant.refreshToken,
      address,
      mailbox.mails[0].subject,
    ]) {
      expect(kept).not.toContain(secret);
    }
  });
});

test('Gmail is not asked again for a header that the device has', async () => {
  const { mailbox, listMail } = await connected('GOOGLE');
  const [newest, ...known] = mailbox.mails.map(({ id }) => id);
  const listed = await listMail(known);
  expect(listed.map(({ id }) => id)).toEqual([newest, ...known]);
  expect(listed[1]).toEqual({ id: known[0], isUnread: true });
  expect(mailbox.calls.filter(({ path }) => path.includes('/messages/'))).toHaveLength(1);
});

test('Google’s working locations are not events', async () => {
  const { mailbox, listEvents } = await connected('GOOGLE');
  mailbox.events = [{ start: '2027-01-08', end: '2027-01-09', eventType: 'workingLocation' }];
  expect(await listEvents()).toEqual([]);
});

test.each([
  ['userRateLimitExceeded', 'busy'],
  ['domainPolicy', 'needsAdmin'],
  ['insufficientPermissions', 'scopeMissing'],
])('Google’s 403 for %s is %s', async (theirs, ours) => {
  const { mailbox, listMail } = await connected('GOOGLE');
  mailbox.intercept = (_, response) => void response.json(googleError(response, 403, theirs));
  await expect(listMail()).rejects.toMatchObject(refusedFor(ours));
});

test('Graph is asked for lasting ids on every page', async () => {
  const { mailbox, listMail } = await connected('MICROSOFT');
  Object.assign(mailbox, { pageSize: 1, calls: [] });
  await listMail();
  const preferences = mailbox.calls.map((call) => call.get('prefer'));
  expect(preferences).toEqual(['IdType="ImmutableId"', 'IdType="ImmutableId"']);
});

test('a next link that leaves Graph is not followed', async () => {
  const { mailbox, address, listMail } = await connected('MICROSOFT');
  const elsewhere = await startMailProvider();
  const page = { value: [], '@odata.nextLink': `${elsewhere.origins.graph}/v1.0/me` };
  mailbox.intercept = (_, response) => void response.json(page);
  await expect(listMail().finally(elsewhere.close)).rejects.toMatchObject(
    refusedFor('unavailable'),
  );
  expect(elsewhere.MICROSOFT.of(address).calls).toEqual([]);
});

test.each([
  { accessToken: 'two\r\nlines' },
  { provider: 'YAHOO' },
  { to: SPAN.from },
  { to: '2028-01-01T00:00:00Z' },
])('%j is refused before any provider is called', async (wrong) => {
  const { account, grant, mailbox } = await connected('GOOGLE');
  mailbox.calls = [];
  const body = { ...grant, ...SPAN, ...wrong };
  const reply = await server.request('POST', '/mailbox/events', { ...account, body });
  expect(Object.keys(reply.body.error.details.fields)).toEqual(Object.keys(wrong));
  expect(mailbox.calls).toEqual([]);
});
