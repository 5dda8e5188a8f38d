import {
  countOlder,
  planBatches,
  reviewing,
  startReview,
  stopped,
  turnedTo,
  withOutcome,
} from '..';
import { DAY_MS } from '../..';
import { Account, instant, newTask, NOON } from '../../edits/tests/account';
import { completing } from '../../tasks';

const ago = (days: number) => instant(NOON - days * DAY_MS);
const aged = (id: string, days: number, reviewedDaysAgo?: number): any => ({
  id,
  createdAt: ago(days),
  lastReviewedAt: reviewedDaysAgo ? ago(reviewedDaysAgo) : null,
});

const open = {
  DO_NOW: [aged('d', 8), aged('b', 20), aged('fresh', 2), aged('a', 30), aged('c', 90, 9)],
  PLAN: [aged('f', 50), aged('e', 60)],
};

test('older means over seven days since the last review, or else since creation', () => {
  const countOf = (task: any) => countOlder({ DO_NOW: [], PLAN: [task] }, NOON);
  const tasks = [aged('a', 7), aged('b', 7.001), aged('c', 40, 6), aged('d', 40, 8)];
  expect(tasks.map(countOf)).toEqual([0, 1, 0, 1]);
});

test('batches hold three, oldest first, Do Now before Plan and never both', () => {
  const batches = planBatches(open, NOON);
  expect(batches.map(({ quadrant, tasks }) => [quadrant, ...tasks.map(({ id }) => id)])).toEqual([
    ['DO_NOW', 'a', 'b', 'c'],
    ['DO_NOW', 'd'],
    ['PLAN', 'e', 'f'],
  ]);
});

test('a session counts each handled task once, and ends when stopped or read through', () => {
  expect(startReview('id', [])).toBeNull();
  const kept = { action: 'KEEP', undo: { intents: [] } } as any;
  let session = startReview('id', planBatches(open, NOON))!;
  for (const id of ['a', 'b', 'b', 'c']) session = withOutcome(session, id, kept);
  session = turnedTo(withOutcome(session, 'c', null), 2);

  expect(session).toMatchObject({ quadrant: 'PLAN', batchTaskIds: ['e', 'f'], state: 'ACTIVE' });
  expect(stopped(session)).toMatchObject({ state: 'STOPPED', handledCount: 2 });
  expect(turnedTo(session, 3).state).toBe('DONE');
});

test('completing a repeat in a review marks that occurrence, not the next', () => {
  const repeat = { unit: 'day', interval: 1, weekdays: [], monthDay: null, from: 'due' };
  const task = newTask('PLAN', {
    dueDate: '2027-01-07',
    repeat: { ...repeat, waitInLater: false },
  });
  const account = new Account([task]);
  const save = reviewing(task.id, completing(account.get(task), [], '2027-01-07'), NOON);
  account.apply(save.intents, save);
  expect(save.intents.map((intent) => account.get(intent).lastReviewedAt)).toEqual([ago(0), null]);
});
