import { randomUUID } from 'node:crypto';
import { Refusal, creating, deleting, flagsOf, updating } from '@fourmost/core';
import { redirectedToLater } from '@fourmost/core/tasks';
import { settle, type TestDevice } from '../../../test/fakes/device';
import { World, newTask, newTasks, saveOf } from './world';

const idea = newTask('An idea');
const late = newTask('Too late for Plan', 'PLAN');
const step = creating('step', randomUUID(), { taskId: late.id, title: 'First step' });
const suggestion = creating('suggestion', randomUUID(), { origin: 'CHAT', action: 'CREATE' });

let world: World;
/** Offline at Plan 9/10, while the server is at 10/10. */
let b: TestDevice;

beforeEach(async () => {
  world = new World();
  [b] = await world.offlinePair(idea, suggestion, ...newTasks(9, 'PLAN'));
  await world.device([newTask('Tenth', 'PLAN')]);
});

test('edits that depend on a refused create follow it, through a restart and a retry', async () => {
  const typed = updating('task', late.id, { notes: 'Typed afterwards' });
  for (const intent of [late, step, newTask('Unrelated'), typed]) b.save(saveOf(intent));
  const seen = b.engine.seen();
  await b.sync();
  await b.start();
  expect(b.status.failures).toMatchObject([{ intents: [late], dependents: [step, typed] }]);

  const [failure] = b.status.failures;
  expect(b.engine.retry(failure.id)).toMatchObject({ error: { code: 'QUADRANT_FULL' } });
  b.engine.retry(failure.id, redirectedToLater(failure, 'PLAN'));
  await b.sync();
  expect(world.server.find('task', late.id)).toMatchObject({ notes: 'Typed afterwards' });
  expect(world.server.list('step')).toHaveLength(1);
  expect(world.requests.flatMap(({ edits }) => edits).at(-1)?.seen).toBe(seen);
});

test('a discarded failure is gone for good', async () => {
  b.save(saveOf(late));
  await b.sync();
  b.engine.discard(b.status.failures[0].id);
  await settle();
  await b.start();
  expect(b.status.failures).toEqual([]);
});

test('a refused task that the user had deleted again is no failure', async () => {
  for (const intent of [late, step, deleting('task', late.id)]) b.save(saveOf(intent));
  await b.sync();
  expect(b.status).toMatchObject({ unsent: 0, failures: [] });
});

test('a refused move that the user had undone is no failure', async () => {
  b.save(b.save(saveOf(updating('task', idea.id, flagsOf('PLAN')))));
  await b.sync();
  expect(b.status).toMatchObject({ unsent: 0, failures: [] });
});

test('a retry keeps text that was written after the refusal', async () => {
  b.save(saveOf(updating('task', idea.id, { ...flagsOf('PLAN'), notes: 'Refused' })));
  await b.sync();
  b.save(saveOf(updating('task', idea.id, { notes: 'Written since' })));
  const [failure] = b.status.failures;
  b.engine.retry(failure.id, redirectedToLater(failure, 'PLAN'));
  await b.sync();
  expect(b.get(idea.id).notes).toBe('Refused');
  expect(b.all('note')).toMatchObject([{ conflictOf: idea.id, body: 'Written since' }]);
});

test('a refused approval marks its suggestion FAILED, with the reason', async () => {
  b.save({
    isAction: true,
    intents: [updating('suggestion', suggestion.id, { state: 'APPROVED' }), late],
  });
  await b.sync();
  expect(world.server.find('suggestion', suggestion.id)).toMatchObject({
    state: 'FAILED',
    failure: { code: 'QUADRANT_FULL', full: { quadrant: 'PLAN', count: 10, limit: 10 } },
  });
  expect(b.status.failures).toMatchObject([{ isAction: true }]);
});

test('a request that is refused whole fails only the save at fault', async () => {
  const tasks = newTasks(7);
  world.breakNetwork((request) => {
    if (request.edits.some(({ id }) => id === tasks[4].id)) throw new Refusal('TOO_LARGE');
    return world.server.sync(request);
  });
  for (const task of tasks) b.save(saveOf(task));
  await b.sync();
  expect(b.status).toMatchObject({ unsent: 0, failures: [{ intents: [tasks[4]] }] });
});

test('a save with one bad intent applies none', () => {
  const good = newTask('Good');
  expect(b.engine.save(saveOf(good, newTask('')))).toMatchObject({
    error: { code: 'INVALID', details: { fields: { title: { kind: 'required' } } } },
  });
  expect([b.get(good.id), b.status.unsent]).toEqual([undefined, 0]);
});
