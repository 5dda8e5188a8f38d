import { randomUUID } from 'node:crypto';
import { creating } from '../..';
import { Account, NOON, change, instant, newTask, remove } from './account';

const project = creating('project', randomUUID(), { name: 'Spring launch' });
const contact = creating('contact', randomUUID(), { name: 'Anna Berg' });
const task = newTask('PLAN', { projectId: project.id, contactId: contact.id, notes: 'First' });
const newStep = () => creating('step', randomUUID(), { taskId: task.id, title: 'Find the number' });
const step = newStep();
const note = creating('note', randomUUID(), { projectId: project.id, body: 'Plan' });
const copy = creating('note', randomUUID(), { conflictOf: task.id, body: 'Other' });
const suggestion = creating('suggestion', randomUUID(), {
  origin: 'CHAT',
  action: 'MOVE',
  taskId: task.id,
});
const activity = creating('activity', randomUUID(), {
  contactId: contact.id,
  kind: 'CALL',
  summary: 'No answer',
  occurredAt: instant(NOON),
});

let account: Account;
beforeEach(() => {
  account = new Account([project, contact, task, step, note, copy, suggestion, activity]);
});

test('deleting a project leaves its tasks and notes, unlinked', () => {
  account.apply([remove(project)]);
  expect([account.get(task).projectId, account.get(note).projectId]).toEqual([null, null]);
});

test('deleting a contact takes its activities and leaves its tasks', () => {
  account.apply([remove(contact)]);
  expect([account.get(activity), account.get(task).contactId]).toEqual([null, null]);
});

test('deleting a task takes its steps and copies, those of the same batch too, and frees its place', () => {
  const added = newStep();
  account.apply([added, remove(task)]);
  expect([step, added, copy].map((row) => account.get(row))).toEqual([null, null, null]);
  expect(account.get(suggestion).taskId).toBeNull();
  expect(account.rows.openCount('PLAN')).toBe(0);
});

test('a delete wins over a newer edit, in either order', () => {
  account.apply([change(task, { title: 'Before' })], { device: 'B', seen: 2 });
  account.apply([remove(task)], { seen: 2, minutesAgo: 9 });
  expect(account.apply([change(task, { title: 'After' })], { device: 'B', seen: 2 })).toEqual([
    'ok',
  ]);
  expect(account.get(task)).toBeNull();
});

test('a late link to a deleted row becomes null, and a late child goes with its parent', () => {
  const [lateTask, lateStep] = [newTask('LATER', { projectId: project.id }), newStep()];
  account.apply([remove(project), remove(task), lateTask, lateStep]);
  expect([account.get(lateTask).projectId, account.get(lateStep)]).toEqual([null, null]);
});

test('an unknown id can be deleted, but not updated or linked to', () => {
  const unknown = newTask();
  const codes = account.apply([
    change(unknown, { title: 'New' }),
    change(task, { projectId: randomUUID() }),
    remove(unknown),
  ]);
  expect(codes).toEqual(['NOT_FOUND', 'NOT_FOUND', 'ok']);
  expect(account.get(unknown)).toBeNull();
});

test('a create on a live id changes nothing', () => {
  expect(account.apply([{ ...task, fields: { title: 'Again' } }])).toEqual(['ok']);
  expect(account.get(task).title).toBe('Call supplier');
});

test.each([
  ['made the delete', { seen: 2 }, true],
  ['had seen the delete', { device: 'B' }, true],
  ['had not seen the delete', { device: 'B', seen: 2 }, false],
  ['hands back a later copy after a restore', { seen: null, minutesAgo: 1 }, true],
  ['hands back an earlier copy after a restore', { seen: null, minutesAgo: 9 }, false],
])('a create on a tombstone, from a device that %s', (_, sender, revives) => {
  account.apply([remove(task)], { minutesAgo: 5 });
  expect(account.apply([task], sender)).toEqual(['ok']);
  expect(account.get(task) !== null).toBe(revives);
});

test('after a restore, a cached record merges into the live one and no text is lost', () => {
  account.apply([change(task, { notes: 'Since the restore' })], { device: 'B' });
  account.apply([{ ...task, fields: { ...task.fields, title: 'Cached', notes: 'Cached' } }], {
    seen: null,
    minutesAgo: 9,
  });
  expect(account.get(task)).toMatchObject({ title: 'Cached', notes: 'Since the restore' });
  expect(account.copiesOf(task)).toContain('Cached');
});

test('after a restore, a cached delete loses only to a later create', () => {
  const revived = newTask();
  account.apply([revived]);
  account.apply([remove(task), remove(revived)], { seen: null, minutesAgo: 9 });
  expect([account.get(task), account.get(revived).id]).toEqual([null, revived.id]);
});
