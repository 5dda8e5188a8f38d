import { randomUUID } from 'node:crypto';
import { DAY_MS, creating, deleting, updating, type SyncReply } from '@fourmost/core';
import { editOf, syncBody } from '../support/edits';
import { newUser, onBothBackends, refusal } from './backends';

const at = (offsetMs: number) => new Date(Date.now() + offsetMs).toISOString();
const newTask = (fields = {}) =>
  editOf(creating('task', randomUUID(), { title: 'Task', ...fields }));
const codesOf = ({ results }: SyncReply) => results.map(({ error }) => error?.code ?? 'ok');

onBothBackends((backend) => {
  /** Two devices that have both seen one task. */
  async function twoDevices() {
    const user = await newUser(backend);
    const [a, b] = [user.newDevice(), user.newDevice()];
    const task = newTask({ notes: 'First' });
    await a([task]);
    const seen = (await b()).version;
    return { ...user, a, b, seen, id: task.id, task: () => user.ok('GET', `/tasks/${task.id}`) };
  }

  test('a device gets each change once, and the writer gets the same', async () => {
    const { a, b, id } = await twoDevices();
    const written = await a([editOf(updating('task', id, { title: 'Renamed' }))]);
    expect(written.changes).toMatchObject([{ entity: 'task', id, record: { title: 'Renamed' } }]);
    expect(await b()).toEqual({ ...written, results: [] });
    expect(await b()).toEqual({ ...written, results: [], changes: [] });
  });

  test('an edit of the user comes back as the user', async () => {
    const { a, b, user } = await twoDevices();
    const expected = { changes: [], user: { doNowLimit: 2 } };
    expect(await a([editOf(updating('user', user.id, { doNowLimit: 2 }))])).toMatchObject(expected);
    expect(await b()).toMatchObject(expected);
  });

  test('a repeated edit gets its first result and applies once', async () => {
    const { a, b, id, task, ok } = await twoDevices();
    const projectId = randomUUID();
    const edits = [
      editOf(updating('task', id, { title: 'Once' })),
      editOf(updating('task', id, { projectId })),
    ];
    const first = await a(edits);
    expect(codesOf(first)).toEqual(['ok', 'NOT_FOUND']);

    await ok('POST', '/projects', { id: projectId, name: 'Now it exists' });
    await b([editOf(updating('task', id, { title: 'Since' }))]);
    expect((await a(edits)).results).toEqual(first.results);
    expect(await task()).toMatchObject({ title: 'Since', projectId: null });
  });

  test('edits apply in order, and a refusal holds up no other', async () => {
    const sync = (await newUser(backend)).newDevice();
    const plan = Array.from({ length: 10 }, () => newTask({ important: true }));
    await sync(plan);
    const reply = await sync([
      newTask({ important: true }),
      newTask({ title: '' }),
      editOf(updating('task', plan[0].id, { status: 'DONE' })),
      newTask({ important: true }),
    ]);
    expect(codesOf(reply)).toEqual(['QUADRANT_FULL', 'INVALID', 'ok', 'ok']);
  });

  test('offline edits merge by field, the newer wins, and losing text is kept', async () => {
    const { a, b, id, seen, task, ok } = await twoDevices();
    await b([editOf(updating('task', id, { notes: 'Newer' }), { seen })]);
    await a([
      editOf(updating('task', id, { notes: 'Older', status: 'DONE' }), {
        seen,
        updatedAt: at(-300_000),
      }),
    ]);
    expect(await task()).toMatchObject({ status: 'DONE', notes: 'Newer' });
    expect(await ok('GET', '/notes')).toMatchObject([{ body: 'Older', conflictOf: id }]);
  });

  test('a clock that is a year fast wins nothing', async () => {
    const { a, b, id, seen, task } = await twoDevices();
    const year = 365 * DAY_MS;
    const earlier = editOf(updating('task', id, { title: 'Fast' }), {
      seen,
      updatedAt: at(year - 60_000),
    });
    await b([earlier], { sentAt: at(year) });
    await a([editOf(updating('task', id, { title: 'Later' }), { seen })]);
    expect((await task()).title).toBe('Later');
  });

  test('a delete wins over an edit, and reaches the editor', async () => {
    const { a, b, id, seen } = await twoDevices();
    await a([editOf(deleting('task', id), { seen })]);
    const reply = await b([editOf(updating('task', id, { lastReviewedAt: at(0) }), { seen })]);
    expect(codesOf(reply)).toEqual(['ok']);
    expect(reply.changes).toEqual([
      { entity: 'task', id, record: null, deletedAt: expect.any(String) },
    ]);
  });

  test('an action applies whole or not at all, and once for two devices', async () => {
    const { a, b, id, seen, ok, task } = await twoDevices();
    function completeWithNext(title: string) {
      const intents = [
        updating('task', id, { status: 'DONE' }),
        creating('task', randomUUID(), { title }),
      ];
      const actionId = randomUUID();
      return intents.map((intent) => editOf(intent, { seen, actionId }));
    }
    expect(codesOf(await a(completeWithNext('')))).toEqual(['INVALID', 'INVALID']);
    expect((await task()).status).toBe('OPEN');

    await a(completeWithNext('Next'));
    expect(codesOf(await b(completeWithNext('Next')))).toEqual(['ok', 'ok']);
    expect(await ok('GET', '/tasks')).toHaveLength(2);
  });

  test('a page ends at the first version past 500 kB, and paging misses no change', async () => {
    const { newDevice } = await newUser(backend);
    const [writer, reader] = [newDevice(), newDevice()];
    const versions = [4, 4, 1].map((count) =>
      Array.from({ length: count }, () => newTask({ notes: 'x'.repeat(90_000) })),
    );
    for (const edits of versions) await writer(edits);

    const first = await reader();
    expect([first.changes.length, first.more]).toEqual([8, true]);
    await writer([editOf(deleting('task', versions[0][0].id))]);
    const second = await reader();
    expect(second.more).toBe(false);
    expect(second.changes.map(({ id }) => id).sort()).toEqual(
      [versions[0][0].id, versions[2][0].id].sort(),
    );
  });

  test('a request that is refused whole applies none of its edits', async () => {
    const { user, call, ok, newDevice } = await newUser(backend);
    const { cursor } = await newDevice()([editOf(updating('user', user.id, { locale: 'de' }))]);
    const other = await newUser(backend);
    const send = (overrides: object) =>
      call('POST', '/sync', syncBody(user, { edits: [newTask()], ...overrides }));
    const tasks = (length: number, notes = '') => Array.from({ length }, () => newTask({ notes }));

    expect(await send({ cursor: `${cursor}1` })).toMatchObject(refusal(412, 'CURSOR_UNKNOWN'));
    expect(await send({ cursor: 'nonsense' })).toMatchObject(refusal(412, 'CURSOR_UNKNOWN'));
    expect(await send({ userId: other.user.id })).toMatchObject(refusal(401, 'UNAUTHENTICATED'));
    expect(await send({ sentAt: 'yesterday' })).toMatchObject(refusal(400, 'INVALID'));
    expect(await send({ edits: tasks(501) })).toMatchObject(refusal(413, 'TOO_LARGE'));
    expect(await send({ edits: tasks(11, 'x'.repeat(99_000)) })).toMatchObject(
      refusal(413, 'TOO_LARGE'),
    );
    expect([await ok('GET', '/tasks'), await other.ok('GET', '/tasks')]).toEqual([[], []]);
  });

  test('edits never reach another account', async () => {
    const { b, id, user } = await twoDevices();
    const reply = await (await newUser(backend)).newDevice()([
      editOf(updating('task', id, { title: 'Taken' })),
      editOf(updating('user', user.id, { doNowLimit: 1 })),
      editOf(deleting('task', id)),
    ]);
    expect(codesOf(reply)).toEqual(['NOT_FOUND', 'NOT_FOUND', 'ok']);
    expect(await b()).toMatchObject({ changes: [], user: { doNowLimit: 5 } });
  });
});
