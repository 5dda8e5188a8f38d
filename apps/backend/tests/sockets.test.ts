import { SYNC_HINT } from '@fourmost/core';
import type { TestAccount } from '../../../test/support';
import { syncBody } from '../../../test/support/edits';
import { serverForTests } from '../../../test/support/jest';
import { nextEvent, openSocket } from '../../../test/support/socket';

const server = serverForTests();

test.each([undefined, 'made-up', { length: 1 }])('a socket with the token %p is refused', (token) =>
  expect(openSocket(server.url, token)).rejects.toThrow('UNAUTHENTICATED'),
);

test.each<[string, (account: TestAccount) => Promise<unknown>]>([
  ['an edit', ({ token }) => server.request('POST', '/tasks', { token, body: { title: 'New' } })],
  ['a change of Pro', (account) => server.setProUntil(account, new Date())],
])('%s hints its version to that account alone', async (_name, change) => {
  const [account, other] = [await server.createAccount(), await server.createAccount()];
  const hinted = nextEvent(await openSocket(server.url, account.token), SYNC_HINT);
  await change(other);
  await change(account);
  const reply = await server.request('POST', '/sync', { ...account, body: syncBody(account.user) });
  expect(await hinted).toBe(reply.body.data.version);
});

async function changePassword({ email }: TestAccount) {
  await server.request('POST', '/auth/link', { body: { email } });
  const body = { email, code: server.lastMailTo(email).code, password: 'a newer password' };
  return server.request('POST', '/auth/verify', { body });
}

test.each<[string, (account: TestAccount) => Promise<unknown>]>([
  ['signing out', (account) => server.request('POST', '/auth/logout', account)],
  ['deleting the account', (account) => server.request('DELETE', '/account', account)],
  ['a new password', changePassword],
])('%s closes the socket', async (_name, revoke) => {
  const account = await server.createAccount();
  const closed = nextEvent(await openSocket(server.url, account.token), 'disconnect');
  await revoke(account);
  expect(await closed).toBe('io server disconnect');
});
