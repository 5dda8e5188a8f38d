import { Refusal, type SyncReply, type SyncRequest, type User } from '@fourmost/core';
import { FakeAccount } from '../fakes/api';
import type { TestServer } from '../support';

/** An account, as the holder of its token reaches it. */
export interface Account {
  user: User;
  sync(request: SyncRequest): Promise<SyncReply>;
  /** Resolves to a function that restores the backup. */
  backUp(): Promise<() => unknown>;
}

export type Backend = (now: () => number) => Promise<Account>;

const DO_NOW_LIMIT = 2;

export const inMemory: Backend = async (now) => {
  const profile = { doNowLimit: DO_NOW_LIMIT, proUntil: '2100-01-01T00:00:00.000Z' };
  const account = new FakeAccount(profile, { now, pageBytes: 3000 });
  return {
    user: account.user,
    sync: async (request) => account.sync(request),
    backUp: async () => account.backUp(),
  };
};

/** Parents first. */
const TABLES = [
  'users',
  'sessions',
  'projects',
  'contacts',
  'tasks',
  'steps',
  'notes',
  'activities',
  'suggestions',
  'versions',
  'receipts',
];

async function backUp({ db }: TestServer, userId: string) {
  const dumps = new Map<string, string>();
  for (const table of TABLES) {
    const owner = table === 'users' ? 'id' : 'user_id';
    const { rows } = await db.raw('select json_agg(t)::text as dump from ?? t where ?? = ?', [
      table,
      owner,
      userId,
    ]);
    dumps.set(table, rows[0].dump);
  }
  return async () => {
    await db('users').where({ id: userId }).delete();
    for (const [table, dump] of dumps) {
      await db.raw('insert into ?? select * from json_populate_recordset(null::??, ?)', [
        table,
        table,
        dump,
      ]);
    }
  };
}

/** `server` must already tell the run's time. */
export async function onPostgres(server: TestServer): Promise<Account> {
  const { user, token } = await server.createAccount({ pro: true, doNowLimit: DO_NOW_LIMIT });
  return {
    user,
    async sync(request) {
      const { body } = await server.request('POST', '/sync', { token, body: request });
      if (!body.success) throw new Refusal(body.error.code, body.error.details);
      return body.data;
    },
    backUp: () => backUp(server, user.id),
  };
}
