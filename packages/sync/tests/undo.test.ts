import { randomUUID } from 'node:crypto';
import { creating, deleting, updating } from '@fourmost/core';
import { completing, swapping } from '@fourmost/core/tasks';
import { settle, type TestDevice } from '../../../test/fakes/device';
import { MINUTE, World, newTask, newTasks, saveOf, syncAll } from './world';

const contentOf = (device: TestDevice) =>
  Object.fromEntries(
    [...device.screen].map(([id, { record }]) => [id, { ...record, updatedAt: 0 }]),
  );

const project = creating('project', randomUUID(), { name: 'Spring launch' });
const contact = creating('contact', randomUUID(), { name: 'Anna Berg' });
const repeat = {
  unit: 'week',
  interval: 1,
  weekdays: [],
  monthDay: null,
  from: 'due',
  waitInLater: false,
};
const task = newTask('Call Anna', 'PLAN', {
  projectId: project.id,
  contactId: contact.id,
  repeat,
} as object);
const step = creating('step', randomUUID(), {
  taskId: task.id,
  title: 'Find the number',
  done: true,
});
const activity = creating('activity', randomUUID(), {
  contactId: contact.id,
  kind: 'CALL',
  summary: 'No answer',
  occurredAt: '2027-01-05T10:00:00.000Z',
});
const idea = newTask('An idea');
const account = [project, contact, task, step, activity, idea, ...newTasks(9, 'PLAN')];

test.each([
  ['a create', () => saveOf(newTask('New'))],
  ['deleting a task with steps', () => saveOf(deleting('task', task.id))],
  ['deleting a project with tasks', () => saveOf(deleting('project', project.id))],
  ['deleting a contact with activities', () => saveOf(deleting('contact', contact.id))],
  [
    'a swap in a full quadrant',
    (a: TestDevice) => swapping(a.get(idea.id), a.get(task.id), 'PLAN'),
  ],
  [
    'completing a repeat',
    (a: TestDevice) => completing(a.get(task.id), a.all('step'), '2027-01-07'),
  ],
])('Undo of %s puts everything back, before or after it was sent', async (_, gesture) => {
  const world = new World();
  const [a, b] = await world.offlinePair(...account);
  const before = contentOf(a);
  for (const isSentFirst of [false, true]) {
    await world.time.pass(MINUTE);
    const undo = a.save(gesture(a));
    if (isSentFirst) await a.sync();
    expect(contentOf(a)).not.toEqual(before);
    a.save(undo);
    expect(contentOf(a)).toEqual(before);
    await syncAll(a, b);
    expect(contentOf(b)).toEqual(before);
  }
});

test('an Undo holds only the fields that the save changed', async () => {
  const a = await new World().device(account);
  const undo = a.save(
    saveOf(updating('task', task.id, { title: 'Call Anna', dueDate: '2027-02-01' })),
  );
  expect(undo.intents).toEqual([updating('task', task.id, { dueDate: null })]);
});

test('complete, Undo, complete leaves one done and one next', async () => {
  const world = new World();
  const a = await world.device([project, contact, task, step]);
  const complete = () => a.save(completing(a.get(task.id), a.all('step'), '2027-01-07'));
  const undo = complete();
  expect(undo.isAction).toBe(true);
  expect(undo.intents[0]).toEqual(updating('task', task.id, { status: 'OPEN', completedAt: null }));
  a.save(undo);
  complete();
  await a.sync();
  expect(a.all('task').map(({ status }) => status)).toEqual(['DONE', 'OPEN']);
  expect(world.server.list('step')).toHaveLength(2);
});

describe('with finished tasks unread', () => {
  const finished = newTasks(100, 'LATER', { status: 'DONE', projectId: project.id });
  const [{ id }] = finished;
  let world: World;
  let a: TestDevice;
  const inProject = (tasks: any[]) => tasks.filter(({ projectId }) => projectId === project.id);

  beforeEach(async () => {
    world = new World();
    [a] = await world.offlinePair(project, ...finished);
    await a.start();
  });

  test('start-up reads none of them', async () => {
    expect(a.all('task')).toEqual([]);
    await settle();
    expect(a.storage.keysRead.filter((key) => key.startsWith('finished')).length).toBeLessThan(2);
    await a.engine.loadHistory();
    expect(a.all('task')).toHaveLength(100);
    expect(a.status.hasHistory).toBe(true);
  });

  test('a queued delete of their project unlinks them, also after a restart', async () => {
    a.save(saveOf(deleting('project', project.id)));
    await settle();
    await a.start();
    await a.engine.loadHistory();
    expect(a.all('task')).toHaveLength(100);
    expect(inProject(a.all('task'))).toEqual([]);
  });

  test.each([
    ['at once', false],
    ['after it was sent', true],
  ])('Undo of that delete links them again, %s', async (_, isSentFirst) => {
    const undo = a.save(saveOf(deleting('project', project.id)));
    if (isSentFirst) await a.sync();
    a.save(undo);
    await a.sync();
    expect(inProject(world.server.list('task'))).toHaveLength(100);
  });

  test('one can be reopened, and is open after a restart', async () => {
    a.save(saveOf(updating('task', id, { status: 'OPEN' })));
    await settle();
    expect(a.get(id).status).toBe('OPEN');
    await a.start();
    expect(a.get(id).status).toBe('OPEN');
  });

  test('one can be given a step', async () => {
    a.save(saveOf(creating('step', step.id, { taskId: id, title: 'Send the invoice' })));
    await a.sync();
    expect(a.get(step.id)).toEqual(world.server.find('step', step.id));
  });

  test('what another device does to them replaces the stored copies', async () => {
    const [, { id: renamed }, { id: deleted }] = finished;
    const b = await world.device();
    b.save(
      saveOf(
        updating('task', id, { status: 'OPEN' }),
        updating('task', renamed, { title: 'Renamed' }),
        deleting('task', deleted),
      ),
    );
    await syncAll(b, a);
    await a.start();
    await a.engine.loadHistory();
    expect(contentOf(a)).toEqual(contentOf(b));
  });
});
