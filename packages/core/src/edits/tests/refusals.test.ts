import { randomUUID } from 'node:crypto';
import { creating, flagsOf, updating } from '../..';
import { Account, change, newTask, remove } from './account';

const [first, second, idea] = [newTask('DO_NOW'), newTask('DO_NOW'), newTask()];
const done = newTask('DO_NOW', { status: 'DONE' });
const suggestion = creating('suggestion', randomUUID(), { origin: 'CHAT', action: 'CREATE' });
const approve = change(suggestion, { state: 'APPROVED' });
const action = { isAction: true };

/** Do Now is at 2/2. */
let account: Account;
beforeEach(() => {
  account = new Account([first, second, idea, done, suggestion]);
});

describe('limits', () => {
  test.each([
    ['a create', newTask('DO_NOW')],
    ['a move', change(idea, flagsOf('DO_NOW'))],
    ['a reopening', change(done, { status: 'OPEN' })],
  ])('%s into a full quadrant is refused, and holds up nothing', (_, entering) => {
    expect(account.apply([entering, remove(first), entering])).toEqual([
      'QUADRANT_FULL',
      'ok',
      'ok',
    ]);
  });

  test('over a lowered limit tasks stay and can be edited, and none enters', () => {
    const codes = account.apply([
      updating('user', account.id, { doNowLimit: 1 }),
      change(first, { title: 'Renamed', ...flagsOf('DO_NOW') }),
      remove(first),
      newTask('DO_NOW'),
    ]);
    expect(codes).toEqual(['ok', 'ok', 'ok', 'QUADRANT_FULL']);
  });
});

describe('actions', () => {
  test('a repeat hands its place to its successor, and its Undo takes it back', () => {
    const next = newTask('DO_NOW');
    account.apply([change(first, { status: 'DONE' }), next], action);
    expect(account.get(next).status).toBe('OPEN');
    expect(account.apply([change(first, { status: 'OPEN' }), remove(next)], action)).toEqual([
      'ok',
      'ok',
    ]);
    account.apply([change(first, { status: 'DONE' }), next], { ...action, device: 'B', seen: 2 });
    expect(account.get(next).status).toBe('OPEN');
  });

  test('if one edit is refused, all are', () => {
    expect(account.apply([approve, newTask('DO_NOW')], action)).toEqual([
      'QUADRANT_FULL',
      'QUADRANT_FULL',
    ]);
    expect(account.get(suggestion).state).toBe('PROPOSED');
  });

  test('a second approval does nothing', () => {
    const approval = [approve, change(idea, flagsOf('PLAN'))];
    account.apply(approval, action);
    account.apply([change(idea, flagsOf('DELEGATE'))]);
    expect(account.apply(approval, { ...action, device: 'B', seen: 2 })).toEqual(['ok', 'ok']);
    expect(account.get(idea).quadrant).toBe('DELEGATE');
  });

  test('an approval whose task is no longer open is refused', () => {
    expect(account.apply([approve, change(done, flagsOf('PLAN'))], action)).toContain(
      'TASK_NOT_OPEN',
    );
  });

  test.each(['REJECTED', 'FAILED'])(
    'an approval is not marked %s by a device that missed it',
    (state) => {
      account.apply([approve, newTask()], { ...action, minutesAgo: 9 });
      account.apply([change(suggestion, { state })], { device: 'B', seen: 2 });
      expect(account.get(suggestion).state).toBe('APPROVED');
    },
  );
});

test('without Pro, contacts and voice suggestions cannot be added', () => {
  const codes = new Account([], { isPro: false }).apply([
    creating('contact', randomUUID(), { name: 'Anna Berg' }),
    creating('suggestion', randomUUID(), { origin: 'VOICE', action: 'CREATE' }),
    suggestion,
  ]);
  expect(codes).toEqual(['PRO_REQUIRED', 'PRO_REQUIRED', 'ok']);
});

test('the user can be updated, but not made Pro, created or deleted', () => {
  const free = new Account([], { isPro: false });
  const update = updating('user', free.id, { locale: 'fi', isPro: true } as object);
  expect(free.apply([update, { ...update, op: 'create' }, remove(update)])).toEqual([
    'ok',
    'INVALID',
    'INVALID',
  ]);
  expect(free.get(update)).toMatchObject({ locale: 'fi', isPro: false });
});
