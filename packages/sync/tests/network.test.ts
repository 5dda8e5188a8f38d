import { MAX_REQUEST_BYTES, NOTES_MAX, Refusal, deleting, updating } from '@fourmost/core';
import { settle } from '../../../test/fakes/device';
import { MINUTE, World, newTask, newTasks, saveOf, syncAll } from './world';

const failing = (error: Error) => () => Promise.reject(error);

test.each([
  ['no reply', failing(new Error('Timeout'))],
  ['a 429', failing(new Refusal('RATE_LIMITED'))],
  ['a 500', failing(new Refusal('INTERNAL'))],
  ['a page that is not ours', () => '<html>Welcome to the hotel</html>'],
])('%s keeps the edit, and it is tried again less and less often', async (_, fault) => {
  const world = new World();
  const a = await world.device();
  const mend = world.breakNetwork(fault);
  world.requests.length = 0;
  a.save(saveOf(newTask('Call supplier')));
  await settle();
  for (let second = 0; second < 15; second++) await world.time.pass(1000);
  expect(world.requests).toHaveLength(5);
  expect(a.status).toMatchObject({ unsent: 1, link: 'unreachable', failures: [] });
  mend();
  await world.time.pass(16_000);
  expect(a.status).toMatchObject({ unsent: 0, link: 'reachable' });
});

test('a device waits as long as the server asks, whatever is edited meanwhile', async () => {
  const world = new World();
  const a = await world.device();
  const mend = world.breakNetwork(failing(new Refusal('RATE_LIMITED', { retryAfterSeconds: 90 })));
  await a.sync();
  mend();
  a.save(saveOf(newTask('Call supplier')));
  await world.time.pass(89_000);
  expect(a.status.unsent).toBe(1);
  await world.time.pass(1000);
  expect(a.status.unsent).toBe(0);
});

test('a hint of a version that is here costs no request, and a lost hint only time', async () => {
  const world = new World();
  const a = await world.device();
  world.requests.length = 0;
  await a.engine.syncNow(a.engine.seen());
  expect(world.requests).toEqual([]);
  await world.device([newTask('Unannounced')]);
  await world.time.pass(MINUTE);
  expect(a.all('task')).toHaveLength(1);
});

test('a reply that comes after stop is not stored', async () => {
  const world = new World();
  const a = await world.device();
  let answer!: () => void;
  world.breakNetwork(
    (request) => new Promise((resolve) => (answer = () => resolve(world.server.sync(request)))),
  );
  a.save(saveOf(newTask('Call supplier')));
  await settle();
  await a.engine.stop();
  a.storage.data.clear();
  answer();
  await world.time.pass(MINUTE);
  expect(a.storage.data.size).toBe(0);
});

test('a save too big for one request is split, unless it is an action', async () => {
  const world = new World();
  const intents = [...newTasks(1200), ...newTasks(8, 'LATER', { notes: '😀'.repeat(NOTES_MAX) })];
  const a = await world.device(intents);
  expect(world.server.list('task', { limit: 2000 })).toHaveLength(1208);
  for (const request of world.requests) {
    expect(Buffer.byteLength(JSON.stringify(request))).toBeLessThan(MAX_REQUEST_BYTES);
  }
  expect(a.engine.save({ intents, isAction: true })).toMatchObject({
    error: { code: 'TOO_LARGE' },
  });
});

test('an edit stays in sight while the pages before its row arrive', async () => {
  const world = new World(200);
  const [a, b] = await world.offlinePair();
  for (const task of newTasks(5)) {
    b.save(saveOf(task));
    await b.sync();
  }
  const mine = newTask('Mine');
  const sightings: boolean[] = [];
  world.breakNetwork((request) => {
    sightings.push(a.screen.has(mine.id));
    return world.server.sync(request);
  });
  a.save(saveOf(mine));
  await a.sync();
  expect(sightings).toEqual(Array(6).fill(true));
  expect(a.all('task')).toHaveLength(6);
});

test('after a restore from a backup, devices hand back what the server lost', async () => {
  const world = new World(2000);
  const [kept, deleted, finished, added, queued] = newTasks(5);
  const [a, b] = await world.offlinePair(kept, deleted, finished);
  const restore = world.server.backUp();
  await world.time.pass(MINUTE);
  a.save(
    saveOf(
      added,
      deleting('task', deleted.id),
      updating('task', finished.id, { status: 'DONE' }),
      updating('user', a.user.id, { doNowLimit: 3 }),
    ),
  );
  await a.sync();
  a.isOnline = false;
  await a.start();
  a.save(saveOf(queued, updating('task', added.id, { title: 'Renamed' })));

  restore();
  await world.time.pass(MINUTE);
  await syncAll(a, b);
  expect(
    b
      .all('task')
      .map(({ title, status }) => `${title} ${status}`)
      .sort(),
  ).toEqual(['Renamed OPEN', 'Task 1 OPEN', 'Task 3 DONE', 'Task 5 OPEN']);
  expect(b.user.doNowLimit).toBe(3);
  expect(a.status).toMatchObject({ unsent: 0, failures: [] });
});
