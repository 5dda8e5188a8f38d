import { perQuadrant, QUADRANTS, type Quadrant } from '../matrix/quadrants';
import type { Task } from '../schemas/entities';
import { addDays, mondayOf, type Day } from '../time/days';

export const WEEKS_SHOWN = 8;

export type Tally = Record<Quadrant, number>;

export const totalOf = (tally: Tally) =>
  QUADRANTS.reduce((sum, quadrant) => sum + tally[quadrant], 0);

export const sumOf = (groups: readonly { tally: Tally }[]) =>
  perQuadrant((quadrant) => groups.reduce((sum, { tally }) => sum + tally[quadrant], 0));

/** Null when nothing was finished, which is not the same as nothing important. */
export const importantShareOf = (tally: Tally) =>
  totalOf(tally) > 0 ? (tally.DO_NOW + tally.PLAN) / totalOf(tally) : null;

/** Local midnight as an instant, so that thousands of tasks are placed by comparing text. */
const startOf = (day: Day) => new Date(`${day}T00:00:00`).toISOString();

/** Counts each task in the first period that had begun by its instant. Periods go back in time. */
function tallied<Period extends { since: string }>(
  periods: Period[],
  tasks: readonly Task[],
  instantOf: (task: Task) => string | null,
) {
  const groups = periods.map((period) => ({ ...period, tally: perQuadrant(() => 0) }));
  for (const task of tasks) {
    const instant = instantOf(task);
    const group = instant && groups.find(({ since }) => instant >= since);
    if (group) group.tally[task.quadrant] += 1;
  }
  return groups;
}

/** Completed tasks by week, oldest first and ending with this one. Archiving finishes nothing. */
export function finishedByWeek(finished: readonly Task[], today: Day) {
  const weeks = Array.from({ length: WEEKS_SHOWN }, (_, back) => {
    const monday = addDays(mondayOf(today), -7 * back);
    return { monday, since: startOf(monday) };
  });
  // `finished` has the most recent first.
  const end = finished.findIndex(({ completedAt }) =>
    weeks.every(({ since }) => (completedAt ?? '') < since),
  );
  return tallied(weeks, end < 0 ? finished : finished.slice(0, end), (task) =>
    task.status === 'DONE' ? task.completedAt : null,
  ).reverse();
}

/** Open tasks by how long ago they were added, youngest first. */
export function openByAge(open: readonly Task[], today: Day) {
  const daysBack = (days: number) => startOf(addDays(today, -days));
  const ages = [
    { age: 'week', since: daysBack(7) },
    { age: 'month', since: daysBack(30) },
    { age: 'quarter', since: daysBack(90) },
    { age: 'older', since: '' },
  ] as const;
  return tallied([...ages], open, (task) => task.createdAt);
}
