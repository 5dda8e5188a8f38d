import { openTasks } from '../../../../test/support/openTasks';
import { snapshotOf, widgetSnapshot, type WidgetAccount, type WidgetTexts } from '.';

const texts: WidgetTexts = {
  quadrant: (quadrant) => quadrant.toLowerCase(),
  day: (day) => `on ${day}`,
  moment: (instant) => instant.slice(0, 16),
  saved: (moment) => `Saved ${moment}`,
  more: (count) => `${count} more`,
  notice: (kind) => ({ title: kind, message: '' }),
  noTasks: 'None',
  addTask: 'Add',
  nextQuadrant: 'Next',
};

const account: WidgetAccount = {
  user: { isPro: true, doNowLimit: 3 },
  open: openTasks({
    DO_NOW: [{ title: 'Dismiss Pekka', dueDate: '2027-01-15' }, {}, {}, {}],
    PLAN: [{}, {}, {}],
    LATER: Array(20_000).fill({}),
  }),
  lockScreenTitles: false,
};

const snapshotWith = (changes: Partial<WidgetAccount> | null) =>
  snapshotOf(changes && { ...account, ...changes }, '2027-01-07T12:00:00.000Z', texts);

test('counts each quadrant against its limit and lists its first three tasks', () => {
  const snapshot = snapshotWith({});
  expect(snapshot.savedLabel).toBe('Saved 2027-01-07T12:00');
  expect(snapshot.quadrants.map((one) => [one.counter, one.tasks.length, one.footnote])).toEqual([
    ['4/3', 3, '1 more'],
    ['3/10', 3, null],
    ['0/15', 0, 'None'],
    ['20000', 3, '19997 more'],
  ]);
  expect(snapshot.quadrants[0]?.tasks[0]).toEqual({
    id: 'DO_NOW-1',
    title: 'Dismiss Pekka',
    due: 'on 2027-01-15',
    link: 'fourmost://tasks/DO_NOW-1',
  });
});

test.each([{}, null])('comes back from storage letter for letter (%j)', (changes) => {
  const stored = JSON.stringify(snapshotWith(changes));
  expect(JSON.stringify(widgetSnapshot.parse(JSON.parse(stored)))).toBe(stored);
});

test('names a task on the lock screen only when asked to', () => {
  expect(snapshotWith({}).lockScreen).toEqual({
    title: 'do_now 4/3',
    message: 'plan 3/10 · delegate 0/15',
    link: 'fourmost://quadrants/DO_NOW',
  });
  expect(snapshotWith({ lockScreenTitles: true }).lockScreen).toMatchObject({
    message: 'Dismiss Pekka',
    link: 'fourmost://tasks/DO_NOW-1',
  });
});

test.each([
  ['signedOut', null, 'fourmost://'],
  ['notPro', { user: { isPro: false, doNowLimit: 3 } }, 'fourmost://settings/widgets'],
  ['empty', { open: openTasks({}) }, 'fourmost://tasks/new'],
])('holds only a notice when %s', (title, changes, link) => {
  const snapshot = snapshotWith(changes && { ...changes, lockScreenTitles: true });
  expect(snapshot).toMatchObject({ notice: { title, link }, lockScreen: { title }, quadrants: [] });
  expect(JSON.stringify(snapshot)).not.toContain('Pekka');
});
