import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  creating,
  deleting,
  updating,
  type SyncReply,
  type SyncRequest,
} from '@fourmost/core';
import type { TestAccount } from '../../../test/support';
import { editOf, syncBody } from '../../../test/support/edits';
import { serverForTests } from '../../../test/support/jest';
import { listItems } from '../src/models/item.model';
import { readAccount } from '../src/models/user.model';
import { prune } from '../src/services/pruning.service';
import { synchronize } from '../src/services/sync.service';

let daysBack = 0;
const server = serverForTests({ now: () => Date.now() - daysBack * DAY_MS });

const send = ({ token, user }: TestAccount, request: Partial<SyncRequest> = {}) =>
  server.request('POST', '/sync', { token, body: syncBody(user, request) });
const sync = async (...args: Parameters<typeof send>): Promise<SyncReply> =>
  (await send(...args)).body.data;
const tasks = (length: number, fields = {}) =>
  Array.from({ length }, () =>
    editOf(creating('task', randomUUID(), { title: 'Task', ...fields })),
  );

test('the first page of a long history carries the matrix', async () => {
  const account = await server.createAccount();
  for (let page = 0; page < 2; page++)
    await server.apply(account, tasks(6, { status: 'DONE', notes: 'x'.repeat(90_000) }));
  const [planned] = tasks(1, { important: true });
  await server.apply(account, [planned]);

  const { changes, more } = await sync(account);
  expect([changes.length, more]).toEqual([7, true]);
  expect(changes.map(({ id }) => id)).toContain(planned.id);
});

test('after a restore, cursors from the lost time are unknown and older ones hold', async () => {
  const account = await server.createAccount();
  const { db } = server;
  const kept = await sync(account, { edits: tasks(1) });
  const backup = await db('users')
    .where({ id: account.user.id })
    .first('id', 'version', 'version_token');
  const lost = await sync(account, { edits: tasks(1) });

  await db('users').where({ id: backup.id }).update(backup);
  for (const table of ['tasks', 'receipts', 'versions']) {
    await db(table).where({ user_id: backup.id }).where('version', '>', backup.version).delete();
  }
  expect((await send(account, { cursor: lost.cursor })).status).toBe(412);
  await server.apply(account, tasks(1));
  expect((await send(account, { cursor: lost.cursor })).status).toBe(412);
  expect((await sync(account, { cursor: kept.cursor })).changes).toHaveLength(1);
});

test('a reader misses nothing while many write', async () => {
  const account = await server.createAccount();
  const edits = tasks(60);
  let isWriting = true;
  const writing = Promise.all(edits.map((edit) => sync(account, { edits: [edit] })));
  writing.finally(() => (isWriting = false));

  const received: string[] = [];
  let cursor: string | null = null;
  for (let isLast = false; !isLast;) {
    isLast = !isWriting;
    const page = await sync(account, { cursor });
    received.push(...page.changes.map(({ id }) => id));
    cursor = page.cursor;
  }
  expect(received.sort()).toEqual(edits.map(({ id }) => id).sort());
});

test('pruning takes only old receipts that their own device has shown it is done with', async () => {
  const account = await server.createAccount();
  const [unconfirmed, confirmed, recent, last] = tasks(4);
  const deviceId = randomUUID();
  daysBack = 400;
  const oldest = await sync(account, { edits: [{ ...unconfirmed, seen: 0 }] });
  let { version } = await sync(account, { deviceId, edits: [{ ...confirmed, seen: 0 }] });
  daysBack = 0;
  for (const edit of [recent, last]) {
    ({ version } = await sync(account, { deviceId, edits: [{ ...edit, seen: version }] }));
  }

  await prune(server.db);
  const left = await server
    .db('receipts')
    .where({ user_id: account.user.id })
    .orderBy('version')
    .pluck('edit_id');
  expect(left).toEqual([unconfirmed.editId, recent.editId, last.editId]);
  expect((await sync(account, { cursor: oldest.cursor })).changes).toHaveLength(3);
});

describe('the cost of a sync', () => {
  test('is a fixed number of statements, however many edits it has', async () => {
    const account = await server.createAccount();
    let { cursor } = await sync(account, { edits: tasks(1) });
    const stale = cursor;
    async function statementsFor(request: Partial<SyncRequest>) {
      const heard = jest.fn();
      server.db.on('query', heard);
      ({ cursor } = await sync(account, { cursor, ...request }));
      server.db.off('query', heard);
      return heard.mock.calls.length;
    }

    const many = tasks(500);
    expect({
      idle: await statementsFor({}),
      oneEdit: await statementsFor({ edits: tasks(1) }),
      manyEdits: await statementsFor({ edits: many }),
      manyCascades: await statementsFor({
        edits: many.map(({ id }) => editOf(deleting('task', id))),
      }),
      fetch: await statementsFor({ cursor: stale }),
    }).toEqual({ idle: 1, oneEdit: 3, manyEdits: 3, manyCascades: 4, fetch: 4 });
  });

  test('is a few rows, however many the account has and the statistics miss', async () => {
    await server.db.raw('truncate users cascade; alter table tasks set (autovacuum_enabled = off)');
    const account = await server.createAccount();
    await server.apply(account, tasks(20));
    await server.db.raw('analyze');
    const { user } = account;
    const all = [...tasks(1500, { status: 'DONE', important: true }), ...tasks(1500)];
    await server.apply(account, all);
    let page = await sync(account);
    while (page.more) page = await sync(account, { cursor: page.cursor });
    await server.apply(account, tasks(1));

    const edits = [
      updating('task', all[0].id, { status: 'OPEN' }),
      deleting('task', all[1].id),
    ].map((intent) => editOf(intent));
    const rowsRead = await server.db.transaction(async (db) => {
      const readSoFar = async () =>
        (await db.raw('select sum(seq_tup_read + idx_tup_fetch) from pg_stat_xact_user_tables'))
          .rows[0].sum;
      const before = await readSoFar();
      await synchronize({ ...server.context, db }, await readAccount(db, user.id), {
        ...syncBody(user, { cursor: page.cursor, edits }),
        receivedAt: Date.now(),
      });
      await listItems(db, user.id, 'task', { limit: 10 });
      return (await readSoFar()) - before;
    });
    expect(rowsRead).toBeGreaterThan(10);
    expect(rowsRead).toBeLessThan(60);
  });
});
