import { randomUUID } from 'node:crypto';
import { ITEM_ENTITIES, creating, deleting } from '@fourmost/core';
import bcrypt from 'bcrypt';
import pg from 'pg';
import { editOf, syncBody } from '../../../test/support/edits';
import { eventually, serverForTests } from '../../../test/support/jest';
import { hashPassword } from '../src/services/secret.service';

const clock = jest.fn(Date.now);
const server = serverForTests({ now: clock });
afterEach(() => clock.mockImplementation(Date.now));

test("an account's waiting writes hold up no other account, and do not become newer", async () => {
  const [busy, other] = [await server.createAccount(), await server.createAccount()];
  const locker = new pg.Client(server.environment.DATABASE_URL);
  await locker.connect();
  await locker.query('begin');
  await locker.query('select from users where id = $1 for update', [busy.user.id]);

  const arrival = Date.now();
  clock.mockClear().mockReturnValue(arrival);
  const writes = Array.from({ length: 10 }, () => {
    const edit = editOf(creating('task', randomUUID(), { title: 'Waiting' }));
    const body = syncBody(busy.user, { edits: [edit], sentAt: edit.updatedAt });
    return server.request('POST', '/sync', { ...busy, body });
  });
  await eventually(() => clock.mock.calls.length === writes.length);
  const meanwhile = await server.request('POST', '/tasks', { ...other, body: { title: 'Served' } });
  clock.mockReturnValue(arrival + 60_000);
  await Promise.all([locker.end(), ...writes]);

  expect(meanwhile.status).toBe(201);
  expect((await server.request('GET', '/tasks', busy)).body.data).toMatchObject(
    writes.map(() => ({ updatedAt: new Date(arrival).toISOString() })),
  );
});

test('a long list of wrong values gets a short refusal', async () => {
  const account = await server.createAccount();
  const body = { title: 'Repeat', repeat: { weekdays: Array(400_000).fill(0) } };
  const refused = await server.request('POST', '/tasks', { ...account, body });
  expect(refused.status).toBe(400);
  expect(JSON.stringify(refused.body).length).toBeLessThan(500);
});

test('no mix of edits fills a connection with prepared statements', async () => {
  const account = await server.createAccount();
  for (let mix = 1; mix < 2 ** ITEM_ENTITIES.length; mix++) {
    const entities = ITEM_ENTITIES.filter((_entity, index) => mix & (1 << index));
    await server.apply(
      account,
      entities.map((entity) => deleting(entity, randomUUID())),
    );
  }
  const names = await server.db('pg_prepared_statements').pluck('name');
  expect(names.length).toBeGreaterThan(0);
  expect(names.length).toBeLessThanOrEqual(100);
});

test('a burst of sign-ins leaves a worker thread free', async () => {
  const hash = jest.spyOn(bcrypt, 'hash').mockResolvedValue('hash');
  const burst = Array.from({ length: 10 }, () => hashPassword('long enough'));
  expect(hash).toHaveBeenCalledTimes(3);
  await Promise.all(burst);
  expect(hash).toHaveBeenCalledTimes(10);
  hash.mockRestore();
});

test('a password of endless accents is refused before it is normalised', async () => {
  const body = { email: 'aino@example.com', password: `a${'\u0301\u0323'.repeat(1000)}` };
  const { error } = (await server.request('POST', '/auth/login', { body })).body;
  expect(error.details.fields).toEqual({ password: { kind: 'passwordTooLong' } });
});
