import { LOCALES } from '@fourmost/core';
import bcrypt from 'bcrypt';
import { newEmail } from '../../../test/contract/backends';
import { serverForTests } from '../../../test/support/jest';
import { checkMailer } from '../src/config/mailer';
import { createRateLimiter } from '../src/services/rateLimit.service';

// Behind a proxy, so that each test can call from network addresses of its own.
const server = serverForTests({ settings: { TRUSTED_PROXIES: '1' } });

let clientCount = 0;
function newClient(target = server, address = `192.0.2.${++clientCount}`) {
  const headers = { 'x-forwarded-for': address };
  return (route: string, body: object) =>
    target.request('POST', `/auth/${route}`, { body, headers });
}

const times = <T>(length: number, act: () => Promise<T>) =>
  Promise.all(Array.from({ length }, act));
const statusesOf = (replies: { status: number }[]) => replies.map(({ status }) => status).sort();

afterEach(() => jest.restoreAllMocks());

test('the mail holds the code and a link, in each language', async () => {
  const subjects = new Set();
  for (const locale of LOCALES) {
    const email = `o'neil+${locale}@example.com`;
    await newClient()('link', { email, locale });
    const { subject, link, code, html } = server.lastMailTo(email);
    expect(link).toBe(
      `${server.url}/sign-in#email=o%27neil%2B${locale}%40example.com&code=${code}`,
    );
    expect(html).toContain(`href="${link.replace('&', '&amp;')}"`);
    expect(html).toContain(`>${code}<`);
    subjects.add(subject);
  }
  expect(subjects.size).toBe(LOCALES.length);
});

test("an account's own language wins over the asker's", async () => {
  const { email } = await server.createAccount({ locale: 'fi' });
  await newClient()('link', { email, locale: 'es' });
  expect(server.lastMailTo(email).subject).toBe('Fourmost-kirjautumiskoodisi');
});

test('a code lasts 15 minutes, outlives a newer one, and serves one of two racers', async () => {
  const [post, email] = [newClient(), newEmail()];
  async function mailAged(minutes: number) {
    await post('link', { email });
    const created_at = server.db.raw(`created_at - interval '${minutes} minutes'`);
    await server.db('sign_in_codes').where({ email }).update({ created_at });
    return server.lastMailTo(email).code;
  }
  expect((await post('verify', { email, code: await mailAged(15) })).status).toBe(400);
  const code = await mailAged(14);
  await mailAged(0);
  expect(statusesOf(await times(2, () => post('verify', { email, code })))).toEqual([200, 400]);
});

test('a failed sign-in costs one full bcrypt, whether or not there is a password to check', async () => {
  const post = newClient();
  const [withPassword, without] = [newEmail(), newEmail()];
  for (const body of [{ email: withPassword, password: 'long enough' }, { email: without }]) {
    await post('link', body);
    await post('verify', { ...body, code: server.lastMailTo(body.email).code });
  }
  const [compare, hash] = [jest.spyOn(bcrypt, 'compare'), jest.spyOn(bcrypt, 'hash')];
  for (const email of [withPassword, without, newEmail()])
    await post('login', { email, password: 'wrong' });

  expect(compare.mock.calls.map(([, stored]) => bcrypt.getRounds(stored))).toEqual([12]);
  expect(hash.mock.calls.map(([, cost]) => cost)).toEqual([12, 12]);
});

test('a burst gets ten guesses, and the limit passes', async () => {
  const [post, account] = [newClient(), await server.createAccount()];
  const guesses = await times(12, () => post('login', { ...account, password: 'guess' }));
  expect(statusesOf(guesses)).toEqual([...Array(10).fill(401), 429, 429]);

  const limited = await post('login', account);
  expect(limited.status).toBe(429);
  expect(Number(limited.headers.get('retry-after'))).toBeLessThanOrEqual(900);
  await server.db('rate_limits').decrement('expire', 900_000);
  expect((await post('login', account)).status).toBe(200);
});

test('signing in uses up no limit', async () => {
  const [post, { email, password }] = [newClient(), await server.createAccount()];
  for (let count = 0; count < 12; count++)
    expect((await post('login', { email, password })).status).toBe(200);
  for (let count = 0; count < 6; count++) {
    await post('link', { email });
    expect((await post('verify', { email, code: server.lastMailTo(email).code })).status).toBe(200);
  }
});

test('strangers who use up every limit on an address do not lock its owner out', async () => {
  const [home, { email, password }] = [newClient(), await server.createAccount()];
  await home('login', { email, password });

  const guesses = await times(31, () => newClient()('login', { email, password: 'guess' }));
  const mails = await times(6, () => newClient()('link', { email }));
  expect([statusesOf(guesses).slice(-2), statusesOf(mails).slice(-2)]).toEqual([
    [401, 429],
    [200, 429],
  ]);
  expect((await home('login', { email, password })).status).toBe(200);
  expect((await home('link', { email })).status).toBe(200);

  const { code } = server.lastMailTo(email);
  await times(5, () => newClient()('verify', { email, code: '00000000' }));
  expect((await newClient()('verify', { email, code })).status).toBe(400);
  expect((await home('verify', { email, code })).status).toBe(200);
});

const failMail = (error: object) =>
  jest.spyOn(server.context.mailer, 'sendMail').mockRejectedValue(error);

test.each([
  ['down', { code: 'ESOCKET' }],
  ['busy', { command: 'CONN', responseCode: 421, response: '421 4.3.2 Try later' }],
  [
    'not relaying',
    { command: 'RCPT TO', responseCode: 550, response: '550 5.7.1 Relaying denied' },
  ],
])(
  'a mail server that is %s stores no code and costs none of the five mails',
  async (_name, error) => {
    const [post, email] = [newClient(), newEmail()];
    const outage = failMail(error);
    expect(statusesOf(await times(5, () => post('link', { email })))).toEqual(Array(5).fill(503));
    expect(await server.db('sign_in_codes').where({ email })).toEqual([]);
    outage.mockRestore();
    expect((await post('link', { email })).status).toBe(200);
  },
);

test('the check at start warns only of a mail server that cannot be used', async () => {
  await checkMailer(server.context);
  jest.spyOn(server.context.mailer, 'verify').mockRejectedValue({ code: 'EAUTH' });
  await checkMailer(server.context);
  expect(server.logs.filter((line) => line.includes('SMTP_URL'))).toEqual([
    expect.stringContaining('EAUTH'),
  ]);
});

test('an address that the mail server does not know is a wrong address, not an outage', async () => {
  failMail({ command: 'RCPT TO', responseCode: 550, response: '550 5.1.2 Domain not found' });
  const { status, body } = await newClient()('link', { email: 'aino@example.con' });
  expect([status, body.error.details.fields]).toEqual([400, { email: { kind: 'invalidEmail' } }]);
});

test('a password is the same however a keyboard composes its letters', async () => {
  const [post, email, password] = [newClient(), newEmail(), 'hämäläinen'];
  await post('link', { email });
  const { code } = server.lastMailTo(email);
  await post('verify', { email, code, password: password.normalize('NFD') });
  for (const form of ['NFC', 'NFD'])
    expect((await post('login', { email, password: password.normalize(form) })).status).toBe(200);
});

test.each([
  ['2001:db8:0:1::1', '2001:DB8:0:1:a:b:c:d', '2001:db8:0:2::1'],
  ['::ffff:198.51.100.1', '198.51.100.1', '::ffff:198.51.100.2'],
])('%s shares its limit with %s, and not with %s', async (guesser, same, other) => {
  const { email, password } = await server.createAccount();
  await times(10, () => newClient(server, guesser)('login', { email, password: 'guess' }));
  expect((await newClient(server, same)('login', { email, password })).status).toBe(429);
  expect((await newClient(server, other)('login', { email, password })).status).toBe(200);
});

test('a token lasts until it has gone unused for 90 days', async () => {
  const account = await server.createAccount();
  async function statusAfter(days: number) {
    const last_used_at = server.db.raw(`last_used_at - interval '${days} days'`);
    await server.db('sessions').where({ user_id: account.user.id }).update({ last_used_at });
    return (await server.request('GET', '/account', account)).status;
  }
  expect([await statusAfter(89), await statusAfter(89), await statusAfter(90)]).toEqual([
    200, 200, 401,
  ]);
});

describe('with no proxy in front', () => {
  const direct = serverForTests();

  test('a client gets 100 mails an hour, whatever address it claims', async () => {
    const limiter = createRateLimiter(direct.db, {
      name: 'mail.perClient',
      points: 99,
      seconds: 3600,
    });
    await times(99, () => limiter.consume('127.0.0.1'));
    const replies = await times(2, () => newClient(direct)('link', { email: newEmail() }));
    expect(statusesOf(replies)).toEqual([200, 429]);
  });
});
