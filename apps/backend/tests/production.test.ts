import { randomUUID } from 'node:crypto';
import { SYNC_HINT, creating, updating, type SignedIn } from '@fourmost/core';
import pg from 'pg';
import { runSql, siblingUrl } from '../../../dev/backend/database';
import { startMailCatcher } from '../../../dev/backend/mailCatcher';
import { createTestDatabase } from '../../../test/support/database';
import { editOf, syncBody } from '../../../test/support/edits';
import { eventually } from '../../../test/support/jest';
import { buildServer, startProcess, type ServerProcess } from '../../../test/support/process';
import { nextEvent, openSocket } from '../../../test/support/socket';

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let mailCatcher: Awaited<ReturnType<typeof startMailCatcher>>;
let admin: pg.Client;
let first: ServerProcess, second: ServerProcess;
let code: string;
const started: ServerProcess[] = [];

async function start(TZ = 'UTC') {
  const server = await startProcess({
    ...mailCatcher.settings,
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '3',
    PUBLIC_URL: 'https://fourmost.example',
    TZ,
  });
  started.push(server);
  return server;
}

beforeAll(async () => {
  buildServer();
  database = await createTestDatabase();
  mailCatcher = await startMailCatcher(({ text }) => (code = /code=(\d+)/.exec(text)![1]));
  admin = new pg.Client(database.url);
  await admin.connect();
  // Together and on an empty database, so that both try to migrate it.
  [first, second] = await Promise.all([start('Pacific/Auckland'), start('America/Los_Angeles')]);
});

afterAll(async () => {
  await Promise.all([...started.map((server) => server.stop('SIGKILL')), admin.end()]);
  await Promise.all([mailCatcher.close(), database.drop()]);
});

async function signUp(): Promise<SignedIn> {
  const email = `${randomUUID()}@example.com`;
  await first.request('POST', '/auth/link', { body: { email } });
  return (await second.request('POST', '/auth/verify', { body: { email, code } })).body.data;
}

const tasksOf = async (account: SignedIn) =>
  (await second.request('GET', '/tasks', account)).body.data;
const healthOf = ({ url }: ServerProcess) =>
  fetch(`${url}/health`).then(
    ({ status }) => status,
    () => null,
  );

const OTHER_CONNECTIONS =
  'pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()';

/** Sends 200 edits, and holds the server in the middle of writing them until `release`. */
async function heldReplay(server: ServerProcess) {
  const account = await signUp();
  const edits = Array.from({ length: 100 }, () => randomUUID())
    .flatMap((id) => [
      creating('task', id, { title: 'Created' }),
      updating('task', id, { title: 'Renamed' }),
    ])
    .map((intent) => editOf(intent));
  const request = { token: account.token, body: syncBody(account.user, { edits }) };

  await admin.query('begin');
  await admin.query('select from users where id = $1 for update', [account.user.id]);
  const status = server.request('POST', '/sync', request).then(
    (reply) => reply.status,
    () => null,
  );
  const waiting =
    'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
  await eventually(async () => (await admin.query(waiting)).rowCount);

  return {
    status,
    release: () => admin.query('commit'),
    async expectRetryToApplyOnce(target: ServerProcess) {
      const { body } = await target.request('POST', '/sync', request);
      expect(body.data.results).toEqual(edits.map(({ editId }) => ({ editId })));
      expect((await tasksOf(account)).map((task: any) => task.title)).toEqual(
        Array(100).fill('Renamed'),
      );
      expect(
        (await admin.query('select from versions where user_id = $1', [account.user.id])).rowCount,
      ).toBe(1);
    },
  };
}

test('50 concurrent creates into Plan through two processes leave exactly 10', async () => {
  const account = await signUp();
  const body = { title: 'Plan', important: true };
  const replies = await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      (index % 2 ? first : second).request('POST', '/tasks', { ...account, body }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([
    ...Array(10).fill(201),
    ...Array(40).fill(409),
  ]);
  expect(await tasksOf(account)).toHaveLength(10);
});

test("a due date is the same day in every server's time zone", async () => {
  const account = await signUp();
  await first.request('POST', '/tasks', {
    ...account,
    body: { title: 'Due', dueDate: '2027-01-15' },
  });
  expect(await tasksOf(account)).toMatchObject([{ dueDate: '2027-01-15' }]);
});

test('a kill in the middle of a replay loses and doubles nothing', async () => {
  const doomed = await start();
  const replay = await heldReplay(doomed);
  await doomed.stop('SIGKILL');
  await replay.release();
  expect(await replay.status).toBeNull();
  await replay.expectRetryToApplyOnce(first);
});

test('a database outage in the middle of a replay loses nothing, and the server recovers', async () => {
  const allowConnections = (allowed: boolean) =>
    runSql(
      siblingUrl(database.url, 'postgres'),
      `alter database ${database.name} allow_connections ${allowed}`,
    );
  const replay = await heldReplay(first);
  await allowConnections(false);
  await admin.query(
    `select pg_terminate_backend(pid) from ${OTHER_CONNECTIONS} and usename = current_user`,
  );
  expect(await replay.status).toBe(500);
  expect(await healthOf(first)).toBe(503);

  await replay.release();
  await allowConnections(true);
  for (const server of [first, second])
    await eventually(async () => (await healthOf(server)) === 200);
  await replay.expectRetryToApplyOnce(first);
});

test('hints and sign-outs reach a socket on the other process, after that outage too', async () => {
  const account = await signUp();
  const socket = await openSocket(second.url, account.token);
  const hinted = jest.fn();
  socket.on(SYNC_HINT, hinted);
  await eventually(async () => {
    await first.request('POST', '/tasks', { ...account, body: { title: 'Hello' } });
    return hinted.mock.calls.length;
  });

  const closed = nextEvent(socket, 'disconnect');
  await first.request('POST', '/auth/logout', account);
  expect(await closed).toBe('io server disconnect');
});

test('SIGTERM lets a request finish and sends sockets elsewhere', async () => {
  const leaving = await start();
  const closed = nextEvent(await openSocket(leaving.url, (await signUp()).token), 'disconnect');
  const replay = await heldReplay(leaving);
  const exitCode = leaving.stop();
  await eventually(async () => (await healthOf(leaving)) === null);
  await replay.release();
  // For this reason, unlike after a sign-out, a client reconnects.
  expect([await replay.status, await closed, await exitCode]).toEqual([200, 'transport close', 0]);
});

test('a start that cannot work says why and exits', async () => {
  const startWith = (settings: object) => startProcess({ ...first.environment, ...settings });
  await expect(startWith({ SMTP_URL: '' })).rejects.toThrow(/Exit code 1.*SMTP_URL is missing/);
  await expect(
    startWith({ DATABASE_URL: siblingUrl(database.url, `${database.name}_gone`) }),
  ).rejects.toThrow(/Exit code 1.*DATABASE_URL.*does not exist/);
});
