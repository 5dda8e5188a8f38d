import { randomUUID } from 'node:crypto';
import { NOTES_MAX, creating, updating } from '@fourmost/core';
import { settle, type TestDevice } from '../../../test/fakes/device';
import { MINUTE, World, newTask, newTasks, saveOf } from './world';

const keysUnder = (device: TestDevice, prefix: string) =>
  [...device.storage.data.keys()].filter((key) => key.startsWith(prefix)).sort();

test('an edit is stored before it is sent', async () => {
  const world = new World();
  const a = await world.device();
  a.storage.stall();
  a.save(saveOf(newTask('Call supplier')));
  await settle();
  expect([a.all('task').length, world.server.list('task').length]).toEqual([1, 0]);
  a.storage.resume();
  await settle();
  expect(world.server.list('task')).toHaveLength(1);
});

test('a kill at any write of a reply leaves all of it or none', async () => {
  let hasSurvived = false;
  for (let writes = 0; !hasSurvived; writes++) {
    const world = new World();
    const [a, b] = await world.offlinePair();
    b.save({ intents: newTasks(6, 'LATER', { notes: 'x'.repeat(NOTES_MAX) }) });
    await b.sync();
    a.storage.writesUntilKill = writes;
    await a.sync();
    hasSurvived = !a.storage.isKilled;
    a.isOnline = false;
    await a.start();
    expect([0, 6]).toContain(a.all('task').length);
    await a.sync();
    expect(a.all('task')).toHaveLength(6);
    expect(keysUnder(a, 'journal')).toEqual([]);
  }
});

test('a failed write is shown, and made good when there is room', async () => {
  const world = new World();
  const [a] = await world.offlinePair();
  a.storage.isFull = true;
  a.save(saveOf(newTask('Call supplier')));
  await settle();
  expect(a.status.storageFailed).toBe(true);
  a.storage.isFull = false;
  await world.time.pass(MINUTE);
  expect(a.status.storageFailed).toBe(false);
  await a.start();
  expect(a.all('task')).toHaveLength(1);
});

test('edits reach the server while storage is full', async () => {
  const world = new World();
  const a = await world.device();
  a.storage.isFull = true;
  a.save(saveOf(newTask('Call supplier')));
  await settle();
  expect(world.server.list('task')).toHaveLength(1);
});

describe.each([
  ['cut short', (text: string) => text.slice(0, 40)],
  ['of the wrong shape', () => '{"format":1,"data":[null]}'],
  ['of a later format', (text: string) => text.replace('"format":1', '"format":2')],
  ['too big to read', () => 'x'.repeat(2_100_000)],
])('an entry that is %s', (_, damage) => {
  async function restartWithDamage(device: TestDevice, prefix: string) {
    await settle();
    const [key = prefix] = keysUnder(device, prefix);
    device.storage.data.set(key, damage(device.storage.data.get(key) ?? ''));
    await device.start();
    await device.engine.loadHistory();
  }

  test.each(['rows', 'finished', 'bookmark', 'journal'])(
    'under "%s" costs only itself, and is fetched again',
    async (prefix) => {
      const [a] = await new World().offlinePair(
        ...newTasks(60),
        ...newTasks(60, 'LATER', { status: 'DONE' }),
      );
      a.save(saveOf(newTask('Queued')));
      await restartWithDamage(a, prefix);
      expect(a.all('task').length).toBeGreaterThan(80);
      expect(a.status.unsent).toBe(1);
      await settle();
      await a.start();
      await a.sync();
      await a.engine.loadHistory();
      expect(a.all('task')).toHaveLength(121);
    },
  );

  test('in the queue holds up no other save, and is reported and kept until the user discards it', async () => {
    const [a] = await new World().offlinePair();
    for (const task of newTasks(3)) a.save(saveOf(task));
    await restartWithDamage(a, 'queue');
    await a.sync();
    expect(a.all('task').map(({ title }) => title)).toEqual(['Task 2', 'Task 3']);
    expect(keysUnder(a, 'queue')).toHaveLength(1);
    expect(a.status.hasUnreadable).toBe(true);

    a.engine.discardUnreadable();
    await settle();
    expect([a.status.hasUnreadable, keysUnder(a, 'queue')]).toEqual([false, []]);
  });
});

test('no stored value passes 2 MB, however many long notes there are', async () => {
  const world = new World();
  const tasks = newTasks(12);
  const [a] = await world.offlinePair(...tasks);
  const setMany = jest.spyOn(a.storage, 'setMany');
  const notes = '😀'.repeat(NOTES_MAX);
  const refused = creating('contact', randomUUID(), { name: 'Anna Berg' });
  world.server.setProUntil(null);
  a.save({ intents: tasks.map(({ id }) => updating('task', id, { notes })) });
  a.save(saveOf(refused, ...newTasks(12, 'LATER', { notes, contactId: refused.id })));
  await a.sync();

  const sizes = setMany.mock.calls.flatMap(([entries]) =>
    entries.map(([, text]) => Buffer.byteLength(text)),
  );
  expect(Math.max(...sizes)).toBeLessThan(1_600_000);
  await a.start();
  expect(a.all('task').filter((task) => task.notes === notes)).toHaveLength(12);
  expect(a.status.failures[0].dependents).toHaveLength(12);
});
