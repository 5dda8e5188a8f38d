import { compareText } from '../matrix/order';
import type { Task } from '../schemas/entities';
import { addDays, type Day } from '../time/days';

/** A week from today, not until Sunday, or Monday's deadlines would be unseen on Friday. */
const DAYS_AHEAD = 6;

const isDueBy = ({ dueDate }: Task, day: Day) => dueDate !== null && dueDate <= day;

/** `quadrant` is in order, so past the waiting tasks the first that is not due ends the count. */
export function countDueBy(quadrant: readonly Task[], day: Day) {
  let count = 0;
  for (const task of quadrant) {
    if (isDueBy(task, day)) count += 1;
    else if (!task.waitingFor) break;
  }
  return count;
}

/** What is overdue or due within the week, soonest first. A day keeps the order of `open`. */
export function dueSoon(open: readonly Task[], today: Day) {
  const horizon = addDays(today, DAYS_AHEAD);
  return open
    .filter((task) => isDueBy(task, horizon))
    .sort((a, b) => compareText(a.dueDate ?? '', b.dueDate ?? ''));
}

export function dueGroupOf(task: Task, today: Day) {
  if (task.dueDate === today) return 'today';
  return isDueBy(task, today) ? 'overdue' : 'week';
}
