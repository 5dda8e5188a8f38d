import { randomUUID } from 'node:crypto';
import { ENTITIES, ITEM_ENTITIES } from '@fourmost/core';
import { newUser, onBothBackends, refusal } from './backends';
import { ONE_OF_EACH, idOf } from './oneOfEach';

const NOT_FOUND = refusal(404, 'NOT_FOUND');
const ROUTES = ITEM_ENTITIES.map((entity) => `/${ENTITIES[entity].plural}`);

onBothBackends((backend) => {
  async function userWithOneOfEach() {
    const user = await newUser(backend, { pro: true });
    for (const { entity, id, fields } of ONE_OF_EACH) {
      const created = await user.call('POST', `/${ENTITIES[entity].plural}`, { id, ...fields });
      expect(created.status).toBe(201);
    }
    return user;
  }

  test('every field of every entity comes back as it went in, by every route', async () => {
    const { ok, user, newDevice } = await userWithOneOfEach();
    const { changes } = await newDevice()();
    for (const entity of ITEM_ENTITIES) {
      const { id, fields } = ONE_OF_EACH.find((intent) => intent.entity === entity)!;
      const path = `/${ENTITIES[entity].plural}`;
      const record = await ok('GET', `${path}/${id}`);
      expect(record).toEqual({
        ...fields,
        ...(entity === 'task' && { quadrant: 'LATER' }),
        id,
        userId: user.id,
        createdAt: new Date(record.createdAt).toISOString(),
        updatedAt: record.createdAt,
      });
      expect(await ok('GET', path)).toEqual([record]);
      expect(changes.find((change) => change.id === id)?.record).toEqual(record);
    }
  });

  test('a task is created, moved and deleted', async () => {
    const { ok, call } = await newUser(backend);
    const task = await ok('POST', '/tasks', { title: '  Call\nsupplier ', important: true });
    expect(task).toMatchObject({ title: 'Call supplier', quadrant: 'PLAN', status: 'OPEN' });
    const path = `/tasks/${task.id}`;
    const moved = await ok('PATCH', path, { urgent: true, quadrant: 'LATER' });
    expect(moved).toMatchObject({ title: 'Call supplier', quadrant: 'DO_NOW' });
    expect(await ok('GET', path)).toEqual(moved);

    await ok('DELETE', path);
    expect(await ok('GET', '/tasks')).toEqual([]);
    expect(await call('GET', path)).toMatchObject(NOT_FOUND);
    expect(await call('PATCH', path, { title: 'Back' })).toMatchObject(NOT_FOUND);
    expect(await call('GET', '/tasks/not-an-id')).toMatchObject(NOT_FOUND);
  });

  test('a write with updatedAt competes by that time', async () => {
    const { ok } = await newUser(backend);
    const { id } = await ok('POST', '/tasks', { title: 'June', updatedAt: '2020-06-01T00:00:00Z' });
    const rename = async (title: string, updatedAt?: string) =>
      (await ok('PATCH', `/tasks/${id}`, { title, updatedAt })).title;
    expect(await rename('May', '2020-05-01T00:00:00Z')).toBe('June');
    expect(await rename('July', '2020-07-01T00:00:00Z')).toBe('July');
    expect(await rename('Far ahead', '2999-01-01T00:00:00Z')).toBe('Far ahead');
    expect(await rename('Now')).toBe('Now');
  });

  test.each([
    [{ title: ' ' }, { title: { kind: 'required' } }],
    [{ title: 'x'.repeat(201) }, { title: { kind: 'tooLong', max: 200 } }],
    [{ title: 'Due', dueDate: '2027-02-30' }, { dueDate: { kind: 'invalidDate' } }],
    [[], { body: { kind: 'invalid' } }],
  ])('bad input names its field (%#)', async (body, fields) => {
    const { call } = await newUser(backend);
    expect(await call('POST', '/tasks', body)).toMatchObject(refusal(400, 'INVALID', { fields }));
  });

  test('a full quadrant refuses a create, a move and a reopen, and allows a rename', async () => {
    const { ok, call } = await newUser(backend);
    const doNow = { title: 'Now', important: true, urgent: true };
    const held = await ok('POST', '/tasks', doNow);
    await ok('POST', '/tasks', doNow);
    await ok('PATCH', '/account', { doNowLimit: 1 });
    const done = await ok('POST', '/tasks', { ...doNow, status: 'DONE' });
    const later = await ok('POST', '/tasks', { title: 'Later' });

    const full = refusal(409, 'QUADRANT_FULL', {
      full: { quadrant: 'DO_NOW', count: 2, limit: 1 },
    });
    expect(await call('POST', '/tasks', doNow)).toMatchObject(full);
    expect(await call('PATCH', `/tasks/${later.id}`, doNow)).toMatchObject(full);
    expect(await call('PATCH', `/tasks/${done.id}`, { status: 'OPEN' })).toMatchObject(full);
    await ok('PATCH', `/tasks/${held.id}`, { title: 'Renamed' });
  });

  test('a list is paged by id', async () => {
    const { ok, call } = await newUser(backend);
    const ids = [randomUUID(), randomUUID(), randomUUID()];
    for (const id of ids) await ok('POST', '/projects', { id, name: 'Project' });
    const sorted = ids.sort().map((id) => ({ id }));
    expect(await ok('GET', '/projects?limit=2')).toMatchObject(sorted.slice(0, 2));
    expect(await ok('GET', `/projects?after=${ids[1]}`)).toMatchObject(sorted.slice(2));
    expect(await call('GET', '/projects?limit=2001')).toMatchObject(refusal(400, 'INVALID'));
  });

  test('a delete unlinks or removes what hung on the item', async () => {
    const { ok } = await userWithOneOfEach();
    await ok('DELETE', `/projects/${idOf('project')}`);
    await ok('DELETE', `/contacts/${idOf('contact')}`);
    expect(await ok('GET', '/tasks')).toMatchObject([{ projectId: null, contactId: null }]);
    expect(await ok('GET', '/notes')).toMatchObject([{ projectId: null }]);
    expect(await ok('GET', '/activities')).toEqual([]);

    await ok('DELETE', `/tasks/${idOf('task')}`);
    expect(await ok('GET', '/steps')).toEqual([]);
    expect(await ok('GET', '/notes')).toEqual([]);
    expect(await ok('GET', '/suggestions')).toMatchObject([{ taskId: null }]);
  });

  test('after Pro lapses, its items can be changed and not added', async () => {
    const { ok, call, user } = await userWithOneOfEach();
    await backend.setProUntil(user, new Date('2020-01-01'));
    expect(await ok('GET', '/account')).toMatchObject({
      isPro: false,
      proUntil: '2020-01-01T00:00:00.000Z',
    });
    expect(await call('POST', '/contacts', { name: 'New' })).toMatchObject(
      refusal(403, 'PRO_REQUIRED'),
    );
    await ok('PATCH', `/contacts/${idOf('contact')}`, { name: 'Renamed' });
    await ok('DELETE', `/activities/${idOf('activity')}`);
  });

  test("another account's ids lead nowhere, on every route", async () => {
    const owner = await userWithOneOfEach();
    const before = await owner.newDevice()();
    const { ok, call } = await newUser(backend, { pro: true });

    for (const { entity, id, fields } of ONE_OF_EACH) {
      const path = `/${ENTITIES[entity].plural}`;
      expect(await ok('GET', path)).toEqual([]);
      expect(await call('GET', `${path}/${id}`)).toMatchObject(NOT_FOUND);
      expect(await call('PATCH', `${path}/${id}`, fields)).toMatchObject(NOT_FOUND);
      expect(await call('DELETE', `${path}/${id}`)).toMatchObject(NOT_FOUND);
      const linksToOwner = ENTITIES[entity].links.length > 0;
      if (linksToOwner) expect(await call('POST', path, fields)).toMatchObject(NOT_FOUND);
    }
    await ok('POST', '/tasks', { id: idOf('task'), userId: owner.user.id, title: 'Same id' });
    expect(await owner.newDevice()()).toEqual(before);
  });

  test.each([undefined, 'made-up'])('every route refuses the token %p', async (token) => {
    const id = randomUUID();
    const calls = [
      ...ROUTES.flatMap((path) => [`GET ${path}`, `POST ${path}`]),
      ...[...ROUTES.map((path) => `${path}/${id}`), '/account'].flatMap((path) =>
        ['GET', 'PATCH', 'DELETE'].map((method) => `${method} ${path}`),
      ),
      'GET /account/devices',
      `DELETE /account/devices/${id}`,
      'POST /sync',
      'POST /auth/logout',
    ];
    for (const call of calls) {
      const [method, path] = call.split(' ');
      expect({ call, ...(await backend.request(method, path, { token })) }).toMatchObject({
        call,
        ...refusal(401, 'UNAUTHENTICATED'),
      });
    }
  });
});
