import { randomUUID } from 'node:crypto';
import { ENTITIES, ENTITY_NAMES, ERRORS, type Entity } from '@fourmost/core';
import fc from 'fast-check';
import { ONE_OF_EACH } from '../../../test/contract/oneOfEach';
import type { TestAccount } from '../../../test/support';
import { syncBody } from '../../../test/support/edits';
import { serverForTests } from '../../../test/support/jest';

const server = serverForTests();
let account: TestAccount;
beforeEach(async () => {
  account = await server.createAccount({ pro: true });
  await server.apply(account, ONE_OF_EACH);
});

const run = { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? 300) };

const mostly = (usual: fc.Arbitrary<unknown>, rare: fc.Arbitrary<unknown>, weight = 5) =>
  fc.oneof({ arbitrary: usual, weight }, rare);
const id = fc.constantFrom(
  ...ONE_OF_EACH.flatMap((intent) => [intent.id, intent.id.toUpperCase()]),
);
const instant = fc.constantFrom(
  '1000-01-01T00:00:00Z',
  '2020-01-01T00:00:00.123456+14:00',
  '9999-12-31T23:59:59Z',
);
const odd = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  id,
  instant,
  fc.constantFrom(
    'a\0b',
    'a\ud800',
    '\ud83d\0\ude00',
    'a\0@b.fi',
    '0000-01-01',
    '9999-12-31T23:59:59-23:59',
    2 ** 31,
    2 ** 53,
    -1,
    { title: 'a\0', reason: '\udc00' },
    JSON.parse('{"__proto__":{"toString":1}}'),
    { toString: 1 },
  ),
);

/** Mostly valid, so that odd values get past the other fields' checks and reach the database. */
function near(valid: object, weight?: number) {
  const entries = Object.entries(valid).map(([key, value]) => [
    key,
    mostly(fc.constant(value), odd, weight),
  ]);
  const shape = Object.fromEntries(entries);
  return fc.oneof(fc.record(shape), fc.record(shape, { requiredKeys: [] }));
}

const fieldsOf = (entity: Entity) =>
  near(
    {
      ...(ONE_OF_EACH.find((intent) => intent.entity === entity)?.fields ?? {
        locale: 'fi',
        doNowLimit: 1,
      }),
      createdAt: '2020-01-01T00:00:00Z',
      updatedAt: undefined,
    },
    12,
  );

function expectCodedAnswer({ status, body }: { status: number; body: any }) {
  expect(status).toBeLessThan(500);
  if (!body.success) expect(ERRORS[body.error.code].status).toBe(status);
}

test('no CRUD body makes the server fail', () => {
  const write = fc.constantFrom(...ENTITY_NAMES).chain((entity) => {
    const path = `/${ENTITIES[entity].plural}`;
    const own = ONE_OF_EACH.find((intent) => intent.entity === entity);
    const routes = own
      ? [
          ['POST', path],
          ['PATCH', `${path}/${own.id}`],
        ]
      : [['PATCH', '/account']];
    return fc.tuple(fc.constantFrom(...routes), mostly(fieldsOf(entity), odd));
  });
  return fc.assert(
    fc.asyncProperty(write, async ([[method, path], body]) => {
      expectCodedAnswer(await server.request(method, path, { token: account.token, body }));
    }),
    run,
  );
});

test('no sync request makes the server fail', () => {
  const edit = fc.constantFrom(...ENTITY_NAMES).chain((entity) =>
    fc.record({
      entity: fc.constant(entity),
      id: mostly(
        fc.constant(ONE_OF_EACH.find((intent) => intent.entity === entity)?.id ?? account.user.id),
        id,
      ),
      op: fc.constantFrom('create', 'create', 'update', 'update', 'delete'),
      fields: fieldsOf(entity),
      updatedAt: instant,
      seen: fc.constantFrom(null, 0, 1, Number.MAX_SAFE_INTEGER),
      actionId: mostly(fc.constant(undefined), id),
      editId: mostly(fc.constant(undefined), id),
    }),
  );
  const damage = fc.dictionary(fc.constantFrom('cursor', 'sentAt', 'deviceId', 'edits'), odd, {
    maxKeys: 1,
  });
  return fc.assert(
    fc.asyncProperty(fc.array(edit), mostly(fc.constant({}), damage), async (drawn, damaged) => {
      const edits = drawn.map((each) => ({ ...each, editId: each.editId ?? randomUUID() }));
      const body = { ...syncBody(account.user), edits, ...(damaged as object) };
      expectCodedAnswer(await server.request('POST', '/sync', { token: account.token, body }));
    }),
    run,
  );
});

test('no sign-in body makes the server fail', () => {
  const { email, password } = account;
  const body = mostly(
    near({ email, password, code: '00000000', locale: 'fi', deviceName: 'iPhone' }, 2),
    odd,
  );
  return fc.assert(
    fc.asyncProperty(fc.constantFrom('link', 'verify', 'login'), body, async (route, body) => {
      expectCodedAnswer(await server.request('POST', `/auth/${route}`, { body }));
    }),
    run,
  );
});

test.each([
  ['malformed JSON', '/tasks', '{"title":', {}],
  ['no body', '/tasks', undefined, {}],
  ['a form', '/tasks', 'title=x', { 'content-type': 'application/x-www-form-urlencoded' }],
  ['an unknown charset', '/tasks', '{}', { 'content-type': 'application/json; charset=ebcdic' }],
  ['broken compression', '/sync', '{}', { 'content-encoding': 'gzip' }],
  ['a broken path', '/tasks/%E0%A4%A', '{}', {}],
])('%s is INVALID', async (_name, path, body, headers) => {
  const response = await fetch(`${server.url}/api${path}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${account.token}`,
      'content-type': 'application/json',
      ...headers,
    },
    body,
  });
  expect([response.status, (await response.json()).error.code]).toEqual([400, 'INVALID']);
});

test.each([
  ['{"body":', 'invalid'],
  ['{}', 'required'],
])('the note %s is refused with its problem', async (body, kind) => {
  const headers = { authorization: `Bearer ${account.token}`, 'content-type': 'application/json' };
  const response = await fetch(`${server.url}/api/notes`, { method: 'POST', headers, body });
  expect((await response.json()).error.details.fields).toEqual({ body: { kind } });
});

test('a list too large to hold is refused, and a shorter one is served', async () => {
  await server.db.raw(
    `insert into notes (user_id, id, version, bytes, stamps, created_at, updated_at, body)
     select ?, gen_random_uuid(), 1, 0, '{}', now(), now(), repeat(chr(1), 100000)
     from generate_series(1, 170)`,
    [account.user.id],
  );
  expect((await server.request('GET', '/notes', account)).body.error.code).toBe('TOO_LARGE');
  expect((await server.request('GET', '/notes?limit=2', account)).body.data).toHaveLength(2);
});
