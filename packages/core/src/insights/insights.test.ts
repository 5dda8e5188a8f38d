import type { Task } from '../schemas/entities';
import { finishedByWeek, importantShareOf, openByAge, sumOf, totalOf } from '.';

const TODAY = '2027-01-07';
const local = (time: string) => new Date(time).toISOString();
const done = (quadrant: string, time: string, status = 'DONE') =>
  ({ quadrant, status, completedAt: local(time) }) as Task;

test('weeks turn at local midnight on Monday, and count only what was completed in them', () => {
  const weeks = finishedByWeek(
    [
      done('DO_NOW', '2027-01-04T00:00'),
      done('LATER', '2027-01-03T23:59'),
      done('PLAN', '2027-01-05T10:00', 'ARCHIVED'),
      done('PLAN', '2026-11-15T10:00'),
    ],
    TODAY,
  );
  expect(weeks.map(({ tally }) => totalOf(tally))).toEqual([0, 0, 0, 0, 0, 0, 1, 1]);
  expect(weeks.at(-1)).toMatchObject({ monday: '2027-01-04', tally: { DO_NOW: 1 } });
  expect(importantShareOf(sumOf(weeks))).toBe(0.5);
});

test('there is no share until something is finished', () => {
  expect(importantShareOf(sumOf(finishedByWeek([], TODAY)))).toBeNull();
});

test('open tasks are grouped by age', () => {
  const open = ['2026-12-31', '2026-12-30', '2026-11-01', '2020-01-01', '2019-01-01'].map(
    (day) => ({ quadrant: 'PLAN', createdAt: local(`${day}T12:00`) }) as Task,
  );
  expect(openByAge(open, TODAY).map(({ tally }) => tally.PLAN)).toEqual([1, 1, 1, 2]);
});
