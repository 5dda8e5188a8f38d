import { randomUUID } from 'node:crypto';
import { DAY_MS, SEEN_NOTHING, changedFields, creating, flagsOf } from '../..';
import { Account, MINUTE, NOON, change, instant, newTask } from './account';

const task = newTask('LATER', { notes: 'First' });
const offline = (device: string, minutesAgo: number) => ({ device, minutesAgo, seen: 2 });

let account: Account;
beforeEach(() => {
  account = new Account([task]);
});

test('a create is cleaned, gets its defaults, and cannot set what the server owns', () => {
  const forged = newTask('PLAN', {
    title: ' Two\nlines ',
    quadrant: 'DO_NOW',
    userId: randomUUID(),
  });
  account.apply([forged]);
  expect(account.get(forged)).toMatchObject({
    title: 'Two lines',
    quadrant: 'PLAN',
    status: 'OPEN',
    notes: null,
    userId: account.id,
  });
});

test('completing dates a task, and reopening clears the date', () => {
  account.apply([change(task, { status: 'DONE' })], { minutesAgo: 5 });
  expect(account.get(task).completedAt).toBe(instant(NOON - 5 * MINUTE));
  account.apply([change(task, { status: 'OPEN' })]);
  expect(account.get(task).completedAt).toBeNull();
});

test.each([
  ['first', ['Newer', 'Older']],
  ['last', ['Older', 'Newer']],
])('of two edits that conflict, the newer wins when it arrives %s', (_, order) => {
  for (const text of order) {
    account.apply(
      [change(task, { title: text, notes: text })],
      offline(text, text === 'Newer' ? 1 : 9),
    );
  }
  expect(account.get(task)).toMatchObject({
    title: 'Newer',
    notes: 'Newer',
    updatedAt: instant(NOON - MINUTE),
  });
  expect(account.copiesOf(task)).toEqual(['Older']);
});

test('an older edit still wins the fields that nobody else wrote', () => {
  account.apply([change(task, { title: 'Newer' })], offline('A', 1));
  account.apply([change(task, { title: 'Older', dueDate: '2027-02-01' })], offline('B', 9));
  expect(account.get(task)).toMatchObject({ title: 'Newer', dueDate: '2027-02-01' });
});

test('the two flags merge as one, so no third quadrant comes of two moves', () => {
  account.apply([change(task, { important: true })], offline('A', 1));
  account.apply([change(task, { urgent: true })], offline('B', 9));
  expect(account.get(task).quadrant).toBe('PLAN');
});

test.each([
  ['had seen the other', { device: 'B', minutesAgo: 9 }],
  ['comes from the same device', offline('A', 9)],
])('an edit that %s applies whatever its time', (_, sender) => {
  account.apply([change(task, { notes: 'Second' })], offline('A', 1));
  account.apply([change(task, { notes: 'Third' })], sender);
  expect([account.get(task).notes, account.copiesOf(task)]).toEqual(['Third', []]);
});

test('only the age of an edit is read from its clock, and none lands in the future', () => {
  account.apply([change(task, { title: 'Fast' })], { minutesAgo: 5, clockErrorMs: 365 * DAY_MS });
  expect(account.get(task).updatedAt).toBe(instant(NOON - 5 * MINUTE));
  account.apply([change(task, { title: 'Set back since' })], { minutesAgo: -60 });
  expect(account.get(task).updatedAt).toBe(instant(NOON));
});

test('the saves of one editor that lose to one write leave one copy, the last', () => {
  account.apply([change(task, { notes: 'Newer' })], offline('A', 1));
  account.apply(
    ['O', 'Old', 'Older'].map((notes) => change(task, { notes })),
    offline('B', 9),
  );
  expect(account.copiesOf(task)).toEqual(['Older']);
});

test('using another version, and losing, does not overwrite the copy of what was typed', () => {
  account.apply([change(task, { notes: 'Newer' })], offline('A', 1));
  account.apply([change(task, { notes: 'Typed' })], offline('B', 9));
  account.apply([change(task, { notes: 'Used' })], { ...offline('B', 8), seen: SEEN_NOTHING });
  expect(account.copiesOf(task)).toEqual(['Typed', 'Used']);
});

test('neither the same text nor an empty one is kept as a copy', () => {
  account.apply([change(task, { notes: 'Same' })], offline('A', 1));
  account.apply([change(task, { notes: 'Same' }), change(task, { notes: '' })], offline('B', 9));
  expect(account.copiesOf(task)).toEqual([]);
});

test('an edit that has seen nothing keeps the text of its own device', () => {
  account.apply([change(task, { notes: 'Second' })], { device: 'first', seen: SEEN_NOTHING });
  expect([account.get(task).notes, account.copiesOf(task)]).toEqual(['Second', ['First']]);
});

test('a note cannot become a copy, and a copy cannot have one', () => {
  const note = creating('note', randomUUID(), { body: 'Plain' });
  const copy = creating('note', randomUUID(), { body: 'Copy', conflictOf: task.id });
  const nested = creating('note', randomUUID(), { body: 'Nested', conflictOf: copy.id });
  const codes = account.apply([note, copy, nested, change(note, { conflictOf: task.id })]);
  expect(codes).toEqual(['ok', 'ok', 'INVALID', 'INVALID']);
});

test('a form sends what differs, and both flags if one does', () => {
  const before = { title: 'Same', repeat: { unit: 'day', interval: 1 }, ...flagsOf('PLAN') };
  const after = { title: 'Same', repeat: { interval: 1, unit: 'day' }, ...flagsOf('DO_NOW') };
  expect(changedFields('task', before, after)).toEqual(flagsOf('DO_NOW'));
});
