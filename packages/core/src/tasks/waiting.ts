import { updating, type Save } from '../edits/intents';
import { waitingInLater, type LimitedQuadrant, type Quadrant } from '../matrix/quadrants';
import type { Task } from '../schemas/entities';
import { addDays, type Day } from '../time/days';
import { moving } from './gestures';

/** A repeat that waits in Later between its occurrences is offered back this long before it is due. */
const NOTICE_DAYS = 7;

/** The first waiting task whose quadrant `hasRoom`. `later` is in order, so those come first. */
export function nextInLine(
  later: readonly Task[],
  hasRoom: (quadrant: LimitedQuadrant) => boolean,
  today: Day,
) {
  const horizon = addDays(today, NOTICE_DAYS);
  for (const task of later) {
    if (!task.waitingFor) break;
    const isResting = task.repeat?.waitInLater && task.dueDate !== null && task.dueDate > horizon;
    if (!isResting && hasRoom(task.waitingFor)) return task;
  }
  return undefined;
}

/** Moves as many of `tasks` as there is `room` for. The rest wait for it in Later. */
export const movingAll = (tasks: readonly Task[], to: Quadrant, room: number): Save => ({
  intents: tasks.flatMap((task, index) =>
    index < room || to === 'LATER'
      ? moving(task, to).intents
      : updating('task', task.id, waitingInLater(to)),
  ),
});
