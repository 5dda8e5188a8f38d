import { flagsOf, type Quadrant } from '../matrix/quadrants';
import type { Task } from '../schemas/entities';
import type { RepeatRule } from '../schemas/records';
import {
  completing,
  countDueBy,
  dueSoon,
  firstOccurrence,
  movingAll,
  nextInLine,
  nextOccurrence,
  redirectedToLater,
  reopening,
  repeatEvery,
} from '.';

const TODAY = '2027-01-07';

const task = (id: string, quadrant: Quadrant, rest: Partial<Task> = {}) =>
  ({
    id,
    title: id,
    quadrant,
    ...flagsOf(quadrant),
    dueDate: null,
    waitingFor: null,
    repeat: null,
    ...rest,
  }) as Task;

/** The due dates that follow when each occurrence is completed on its day. */
function series(repeat: RepeatRule, dueDate: string, length: number) {
  return Array.from({ length }, () => {
    ({ repeat, dueDate } = nextOccurrence(repeat, dueDate, dueDate));
    return dueDate;
  });
}

describe('repeats', () => {
  test.each([
    [
      'monthly from 31 January',
      repeatEvery('month'),
      '2027-01-31',
      ['2027-02-28', '2027-03-31', '2027-04-30'],
    ],
    [
      'daily over the change to summer time',
      repeatEvery('day'),
      '2027-03-27',
      ['2027-03-28', '2027-03-29'],
    ],
    [
      'on weekdays',
      repeatEvery('week', { weekdays: [1, 2, 3, 4, 5] }),
      TODAY,
      ['2027-01-08', '2027-01-11'],
    ],
    [
      'every other week on two days',
      repeatEvery('week', { interval: 2, weekdays: [1, 4] }),
      TODAY,
      ['2027-01-18', '2027-01-21', '2027-02-01'],
    ],
    [
      'yearly from a leap day',
      repeatEvery('year', { interval: 2 }),
      '2028-02-29',
      ['2030-02-28', '2032-02-29'],
    ],
    [
      'monthly after the date was moved',
      repeatEvery('month', { monthDay: 31 }),
      '2027-02-15',
      ['2027-03-15'],
    ],
  ])('%s', (_, rule, first, following) => {
    expect(series(rule, first, following.length)).toEqual(following);
  });

  test('every Monday, due 11 January and completed on the 27th, is next on 1 February', () => {
    expect(
      nextOccurrence(repeatEvery('week', { weekdays: [1] }), '2027-01-11', '2027-01-27').dueDate,
    ).toBe('2027-02-01');
  });

  test('completing early moves on from the due date, unless it counts from completion', () => {
    expect(nextOccurrence(repeatEvery('week'), '2027-01-11', TODAY).dueDate).toBe('2027-01-18');
    expect(
      nextOccurrence(repeatEvery('week', { from: 'completion' }), '2027-01-11', TODAY).dueDate,
    ).toBe('2027-01-14');
  });

  test('a new repeat starts today or on its nearest weekday', () => {
    expect(firstOccurrence(repeatEvery('week', { weekdays: [4] }), TODAY)).toBe(TODAY);
    expect(firstOccurrence(repeatEvery('week', { interval: 3, weekdays: [2] }), TODAY)).toBe(
      '2027-01-12',
    );
  });

  test('the next one keeps its quadrant, or waits for it in Later', () => {
    const nextOf = (repeat: RepeatRule) =>
      completing(task('VAT', 'PLAN', { repeat }), [], TODAY).intents[1].fields;
    expect(nextOf(repeatEvery('month'))).toMatchObject({
      important: true,
      urgent: false,
      waitingFor: null,
    });
    expect(nextOf(repeatEvery('month', { waitInLater: true }))).toMatchObject({
      important: false,
      waitingFor: 'PLAN',
    });
  });
});

describe('the waiting list', () => {
  test('offers the first task whose quadrant has room', () => {
    const later = [
      task('a', 'LATER', { waitingFor: 'DO_NOW' }),
      task('b', 'LATER', { waitingFor: 'PLAN' }),
      task('c', 'LATER'),
    ];
    expect(nextInLine(later, (quadrant) => quadrant === 'PLAN', TODAY)?.id).toBe('b');
    expect(nextInLine(later, () => false, TODAY)).toBeUndefined();
  });

  test('offers a resting repeat back a week before it is due', () => {
    const later = [
      task('VAT', 'LATER', {
        waitingFor: 'PLAN',
        dueDate: '2027-01-15',
        repeat: repeatEvery('month', { waitInLater: true }),
      }),
    ];
    expect(nextInLine(later, () => true, TODAY)).toBeUndefined();
    expect(nextInLine(later, () => true, '2027-01-08')?.id).toBe('VAT');
  });

  test('takes what does not fit, and a task reopened into a full quadrant', () => {
    const waiting = { important: false, urgent: false, waitingFor: 'PLAN' };
    expect(movingAll([task('a', 'DO_NOW'), task('b', 'DO_NOW')], 'PLAN', 1).intents).toMatchObject([
      { fields: { important: true } },
      { fields: waiting },
    ]);
    expect(redirectedToLater(reopening(task('a', 'PLAN')), 'PLAN').intents[0].fields).toEqual({
      status: 'OPEN',
      ...waiting,
    });
  });
});

test('Due lists a week ahead, soonest first', () => {
  const open = [
    task('week', 'DO_NOW', { dueDate: '2027-01-13' }),
    task('beyond', 'PLAN', { dueDate: '2027-01-14' }),
    task('undated', 'PLAN'),
    task('late', 'LATER', { dueDate: '2026-06-01' }),
  ];
  expect(dueSoon(open, TODAY).map(({ id }) => id)).toEqual(['late', 'week']);
});

test('a waiting task with no date does not hide the due tasks after it from the count', () => {
  const later = [
    task('waiting and due', 'LATER', { waitingFor: 'PLAN', dueDate: TODAY }),
    task('waiting', 'LATER', { waitingFor: 'PLAN' }),
    task('due', 'LATER', { dueDate: TODAY }),
    task('undated', 'LATER'),
  ];
  expect(countDueBy(later, TODAY)).toBe(2);
});
