import { randomUUID } from 'node:crypto';
import { approving, rejecting } from '..';
import { creating } from '../..';
import { Account, change, instant, newTask, NOON } from '../../edits/tests/account';

function propose(fields: object, task = newTask('PLAN')) {
  const suggestion = creating('suggestion', randomUUID(), {
    origin: 'CHAT',
    taskId: task.id,
    ...fields,
  });
  const account = new Account([task, suggestion]);
  const approval = () =>
    approving(account.get(suggestion), { task: account.get(task), steps: [], now: NOON })!;
  const send = ({ intents } = approval(), sender = {}) =>
    account.apply(intents, { isAction: true, ...sender })[0];
  return { account, task, suggestion, approval, send };
}

test.each([
  ['MOVE', { quadrant: 'DELEGATE' }, { quadrant: 'DELEGATE' }],
  ['RESCHEDULE', { dueDate: '2027-01-15' }, { dueDate: '2027-01-15' }],
  ['COMPLETE', {}, { status: 'DONE' }],
  ['ARCHIVE', {}, { status: 'ARCHIVED' }],
])('%s changes the task only when it is approved', (action, payload, after) => {
  const { account, task, suggestion, send } = propose({ action, payload });
  expect(account.get(task)).not.toMatchObject(after);
  send();
  expect(account.get(task)).toMatchObject({ ...after, lastReviewedAt: null });
  expect(account.get(suggestion).state).toBe('APPROVED');
  expect(rejecting([account.get(suggestion)]).intents).toEqual([]);
});

test('an approval in a review marks the task as reviewed', () => {
  const { account, task, send } = propose({ origin: 'REVIEW', action: 'ARCHIVE' });
  send();
  expect(account.get(task).lastReviewedAt).toBe(instant(NOON));
});

test('approving twice, or on two devices, creates one task', () => {
  const payload = { title: 'Book venue', quadrant: 'DELEGATE' };
  const { account, approval, send } = propose({ action: 'CREATE', taskId: null, payload });
  const [onA, onB, seen] = [approval(), approval(), account.version];
  expect([send(onA), send(onA), send(onB, { device: 'B', seen })]).toEqual(['ok', 'ok', 'ok']);
  expect(account.rows.openCount('DELEGATE')).toBe(1);
});

test('completing a repeat by approval opens its next occurrence', () => {
  const repeat = { unit: 'week', interval: 1, weekdays: [], monthDay: null, from: 'due' };
  const task = newTask('PLAN', {
    dueDate: '2027-01-11',
    repeat: { ...repeat, waitInLater: false },
  });
  const { account, approval, send } = propose({ action: 'COMPLETE' }, task);
  const save = approval();
  send(save);
  expect(account.get(save.intents[2])).toMatchObject({ status: 'OPEN', dueDate: '2027-01-18' });
});

test('the limit is checked at approval', () => {
  const move = { action: 'MOVE', payload: { quadrant: 'DO_NOW' } };
  const { account, task, send } = propose(move);
  account.apply([newTask('DO_NOW'), newTask('DO_NOW')]);
  expect(send()).toBe('QUADRANT_FULL');
  expect(account.get(task).quadrant).toBe('PLAN');
});

test('a task completed elsewhere refuses the approval, whether or not the device knows', () => {
  const { account, task, approval, send } = propose({ action: 'ARCHIVE' });
  const unaware = approval();
  account.apply([change(task, { status: 'DONE' })], { device: 'B' });
  expect(send(unaware)).toBe('TASK_NOT_OPEN');
  expect(approval()).toBeNull();
});
