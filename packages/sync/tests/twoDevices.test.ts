import { randomUUID } from 'node:crypto';
import { DAY_MS, Refusal, SEEN_NOTHING, creating, deleting, updating } from '@fourmost/core';
import { completing, redirectedToLater } from '@fourmost/core/tasks';
import { FakeAccount } from '../../../test/fakes/api';
import type { TestDevice } from '../../../test/fakes/device';
import { MINUTE, World, newTask, newTasks, saveOf, syncAll } from './world';

const task = newTask('Call supplier');
const note = creating('note', randomUUID(), { body: 'First draft' });
const editing = (fields: object) => saveOf(updating('task', task.id, fields));
const rewriting = (body: string) => saveOf(updating('note', note.id, { body }));
const otherVersions = (device: TestDevice) =>
  device.all('note').flatMap(({ conflictOf, body }) => (conflictOf ? body : []));
const inPlan = (device: TestDevice) =>
  device.all('task').filter(({ quadrant, status }) => quadrant === 'PLAN' && status === 'OPEN');

let world: World;
beforeEach(() => {
  world = new World();
});

test('a task completed offline stays done when another device edits its notes later', async () => {
  const [a, b] = await world.offlinePair(task);
  a.save(editing({ status: 'DONE' }));
  await world.time.pass(5 * MINUTE);
  b.save(editing({ notes: 'Ask about delivery' }));
  await syncAll(b, a);
  expect(a.get(task.id)).toMatchObject({ status: 'DONE', notes: 'Ask about delivery' });
  expect(b.get(task.id)).toEqual(a.get(task.id));
});

test('a deleted task stays deleted when an offline device later taps Keep on it', async () => {
  const [a, b] = await world.offlinePair(task);
  a.save(saveOf(deleting('task', task.id)));
  await world.time.pass(MINUTE);
  b.save(editing({ lastReviewedAt: new Date(world.time.now()).toISOString() }));
  await syncAll(a, b);
  expect([a.get(task.id), b.get(task.id)]).toEqual([undefined, undefined]);
  expect(b.status.failures).toEqual([]);
});

describe.each([
  ['an hour slow', -60 * MINUTE],
  ['a year fast', 365 * DAY_MS],
])('with a clock that is %s', (_, errorMs) => {
  test.each([
    ['after seeing the other', true],
    ['without seeing the other', false],
  ])('the later edit wins, made %s', async (_, syncsBetween) => {
    const a = await world.device([task]);
    const b = await world.device([], errorMs);
    for (const [earlier, later] of [
      [a, b],
      [b, a],
    ]) {
      a.isOnline = b.isOnline = false;
      earlier.save(editing({ title: 'Earlier' }));
      if (syncsBetween) await syncAll(earlier, later);
      await world.time.pass(MINUTE);
      later.save(editing({ title: 'Later' }));
      await syncAll(later, earlier);
      expect([a.get(task.id).title, b.get(task.id).title]).toEqual(['Later', 'Later']);
    }
  });
});

test('a create whose reply is lost three times makes one task', async () => {
  const a = await world.device();
  const mend = world.breakNetwork((request) => {
    world.server.sync(request);
    throw new Error('Timeout');
  });
  a.save(saveOf(task));
  for (let tries = 0; tries < 3; tries++) await a.sync();
  expect(a.status).toMatchObject({ unsent: 1, link: 'unreachable' });
  mend();
  await a.sync();
  expect(world.server.list('task')).toEqual([a.get(task.id)]);
  expect(a.status).toMatchObject({ unsent: 0, link: 'reachable', failures: [] });
});

test('two devices that rewrite one note offline show the newer text and offer the other', async () => {
  const [a, b] = await world.offlinePair(note);
  a.save(rewriting('Older'));
  await world.time.pass(MINUTE);
  b.save(rewriting('Newer'));
  await syncAll(b, a);
  for (const device of [a, b]) {
    expect(device.get(note.id).body).toBe('Newer');
    expect(otherVersions(device)).toEqual(['Older']);
  }
});

test('text that arrives while a form is open is kept when the form saves', async () => {
  const [a, b] = await world.offlinePair(note);
  const seenAtOpening = a.engine.seen();
  b.save(rewriting('From the laptop'));
  await syncAll(b, a);
  a.save(rewriting('From the form'), seenAtOpening);
  await a.sync();
  expect([a.get(note.id).body, ...otherVersions(a)]).toEqual(['From the form', 'From the laptop']);
});

test('text that a queued edit hides does not count as seen', async () => {
  const [a, b] = await world.offlinePair(note);
  const mend = world.breakNetwork(async (request) => {
    mend();
    a.save(rewriting('Typed during the request'));
    a.isOnline = false;
    await world.time.pass(1000);
    b.save(rewriting('Hidden on A'));
    await b.sync();
    return world.server.sync(request);
  });
  await a.sync();
  expect(a.get(note.id).body).toBe('Typed during the request');
  a.save(rewriting('Typed afterwards'));
  await a.sync();
  expect(otherVersions(a)).toContain('Hidden on A');
});

test('a save that has seen nothing keeps even the text of its own device', async () => {
  const a = await world.device([note]);
  a.save(rewriting('Second draft'), SEEN_NOTHING);
  await a.sync();
  expect([a.get(note.id).body, ...otherVersions(a)]).toEqual(['Second draft', 'First draft']);
});

test('a device that has never synced does not conflict with itself', async () => {
  const a = await world.device([note, ...rewriting('Second draft').intents]);
  expect(a.all('note')).toMatchObject([{ body: 'Second draft' }]);
});

test('offline at Plan 10/10, completing one and adding one both apply', async () => {
  const ten = newTasks(10, 'PLAN');
  const [a, b] = await world.offlinePair(...ten);
  const added = newTask('Eleventh', 'PLAN');
  expect(a.engine.save(saveOf(added))).toMatchObject({ error: { code: 'QUADRANT_FULL' } });
  a.save(completing(a.get(ten[0].id), [], '2027-01-07'));
  a.save(saveOf(added));
  await syncAll(a, b);
  expect(b.get(ten[0].id).status).toBe('DONE');
  expect(inPlan(b)).toContainEqual(a.get(added.id));
});

test('when two devices fill the last place in Plan, the later can save its text to Later', async () => {
  const [a, b] = await world.offlinePair(...newTasks(9, 'PLAN'));
  const late = newTask('From B', 'PLAN', { notes: 'Do not lose this' });
  a.save(saveOf(newTask('From A', 'PLAN')));
  b.save(saveOf(late));
  await syncAll(a, b);
  const [failure] = b.status.failures;
  expect(failure.error.details?.full).toEqual({ quadrant: 'PLAN', count: 10, limit: 10 });
  expect(inPlan(b)).toHaveLength(10);

  b.engine.retry(failure.id, redirectedToLater(failure, 'PLAN'));
  await syncAll(b, a);
  expect(a.get(late.id)).toMatchObject({
    notes: 'Do not lose this',
    quadrant: 'LATER',
    waitingFor: 'PLAN',
  });
  expect(b.status.failures).toEqual([]);
});

test('12 edits that meet a 401 replay for the same user, never for another', async () => {
  const a = await world.device();
  const stranger = new FakeAccount({ email: 'bo@example.com' });
  const mend = world.breakNetwork((request) => stranger.sync(request));
  for (const intent of newTasks(12)) a.save(saveOf(intent));
  await a.sync();
  expect(a.status).toMatchObject({ unsent: 12, link: 'unauthenticated', failures: [] });

  world.requests.length = 0;
  await a.sync();
  await world.time.pass(10 * MINUTE);
  expect(world.requests).toEqual([]);

  mend();
  await a.start();
  await a.sync();
  expect(stranger.list('task')).toEqual([]);
  expect(world.server.list('task')).toHaveLength(12);
});

test('when edit 3 of 10 is refused, nine apply and edit 3 shows with its text', async () => {
  const [a] = await world.offlinePair();
  world.server.setProUntil(null);
  const contact = creating('contact', randomUUID(), { name: 'Anna Berg' });
  for (const intent of newTasks(9).toSpliced(2, 0, contact)) a.save(saveOf(intent));
  await a.sync();
  expect(world.server.list('task')).toHaveLength(9);
  expect(a.status.failures).toMatchObject([
    { intents: [contact], error: new Refusal('PRO_REQUIRED').error },
  ]);
  expect(a.get(contact.id)).toBeUndefined();
});

test('two devices that complete one repeat on different days leave one done and one next', async () => {
  const repeat = {
    unit: 'day',
    interval: 1,
    weekdays: [],
    monthDay: null,
    from: 'completion',
    waitInLater: false,
  };
  const daily = newTask('Water the plants', 'PLAN', { repeat } as object);
  const [a, b] = await world.offlinePair(daily);
  a.save(completing(a.get(daily.id), [], '2027-01-07'));
  await world.time.pass(DAY_MS);
  b.save(completing(b.get(daily.id), [], '2027-01-08'));
  await syncAll(a, b);
  expect(b.all('task')).toMatchObject([
    { status: 'DONE' },
    { status: 'OPEN', dueDate: '2027-01-08' },
  ]);
});
