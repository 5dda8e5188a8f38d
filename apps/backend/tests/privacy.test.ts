import { randomUUID } from 'node:crypto';
import { deleting } from '@fourmost/core';
import { ONE_OF_EACH } from '../../../test/contract/oneOfEach';
import { serverForTests } from '../../../test/support/jest';

const server = serverForTests();

const query = async (sql: string) => (await server.db.raw(sql)).rows.map((row: any) => row.name);

/** The tables in which any column of any row holds `text`. */
async function tablesHolding(text: string) {
  const tables = await query(`select tablename as name from pg_tables where schemaname = 'public'`);
  const holding: string[] = [];
  for (const table of tables) {
    const found = await server.db({ t: table }).whereRaw('strpos(t::text, ?) > 0', [text]).first();
    if (found) holding.push(table);
  }
  return holding;
}

async function accountWithEverything() {
  const account = await server.createAccount({ pro: true });
  await server.apply(account, ONE_OF_EACH);
  await server.request('POST', '/auth/login', { body: account });
  await server.request('POST', '/auth/link', { body: account });
  return account;
}

test('every table goes with the user, unless it is known to belong to none', async () => {
  const notCascading = await query(`
    select tablename as name from pg_tables where schemaname = 'public' and not exists (
      select from pg_constraint
      where conrelid::regclass::text = tablename and confrelid = 'users'::regclass and confdeltype = 'c'
    ) order by tablename collate "C"`);
  expect(notCascading).toEqual([
    'knex_migrations',
    'knex_migrations_lock',
    'rate_limits',
    'sign_in_codes',
    'socket_io_attachments',
    'users',
  ]);
});

test('deleting an account leaves no trace of it in any table, and others whole', async () => {
  const [leaving, staying] = [await accountWithEverything(), await accountWithEverything()];
  const filled = await tablesHolding(leaving.user.id);
  expect(filled.length).toBeGreaterThanOrEqual(12);

  await server.request('DELETE', '/account', leaving);
  expect(await tablesHolding(leaving.user.id)).toEqual([]);
  expect(await tablesHolding(leaving.email)).toEqual([]);
  expect(await tablesHolding(staying.user.id)).toEqual(filled);
});

test('deleting an item erases its text', async () => {
  const account = await server.createAccount();
  const body = { id: randomUUID(), title: 'Surprise party', notes: 'Surprise party' };
  await server.request('POST', '/tasks', { ...account, body });
  expect(await tablesHolding('Surprise party')).toEqual(['tasks']);
  await server.apply(account, [deleting('task', body.id)]);
  expect(await tablesHolding('Surprise party')).toEqual([]);
});

test('no password, code or token is stored or logged, and no task text is logged', async () => {
  const [email, password, title] = ['quiet@example.com', 'hunter2hunter2', 'Acquire Norrsken'];
  await server.request('POST', '/auth/link', { body: { email } });
  const { code } = server.lastMailTo(email);
  expect(await tablesHolding(code)).toEqual([]);
  const { token } = (
    await server.request('POST', '/auth/verify', { body: { email, code, password } })
  ).body.data;
  expect([await tablesHolding(password), await tablesHolding(token)]).toEqual([[], []]);

  await server.request('GET', `/tasks?code=${code}`, { token });
  const headers = { 'content-type': 'application/json' };
  await fetch(`${server.url}/api/auth/login`, {
    method: 'POST',
    headers,
    body: `{"password":${password}`,
  });

  // PostgreSQL quotes the whole row when a constraint fails.
  await server.db.raw('alter table tasks add constraint broken check (false) not valid');
  const shown = jest.spyOn(process.stderr, 'write').mockReturnValue(true);
  const failed = await server.request('POST', '/tasks', { token, body: { title } });
  shown.mockRestore();
  await server.db.raw('alter table tasks drop constraint broken');

  expect(failed.body.error).toEqual({ code: 'INTERNAL', message: 'The server failed.' });
  const log = server.logs.join('');
  expect(log).toContain('POST /api/auth/verify 200');
  expect(log).toContain('violates check constraint');
  for (const secret of [email, password, code, token, title]) expect(log).not.toContain(secret);
});
