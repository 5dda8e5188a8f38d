import { compareText } from '../matrix/order';
import type { Task } from '../schemas/entities';
import { DAY_MS } from '../time/days';

export const BATCH_SIZE = 3;
const OLDER_THAN_MS = 7 * DAY_MS;
const REVIEWED_QUADRANTS = ['DO_NOW', 'PLAN'] as const;

export interface ReviewBatch {
  quadrant: (typeof REVIEWED_QUADRANTS)[number];
  /** As they were when the review began. */
  tasks: readonly Task[];
}

type OpenTasks = Record<ReviewBatch['quadrant'], readonly Task[]>;

const lastLookedAt = (task: Task) => task.lastReviewedAt ?? task.createdAt;

const olderAmong = (tasks: readonly Task[], now: number) =>
  tasks.filter((task) => now - Date.parse(lastLookedAt(task)) > OLDER_THAN_MS);

export const countOlder = (open: OpenTasks, now: number) =>
  REVIEWED_QUADRANTS.flatMap((quadrant) => olderAmong(open[quadrant], now)).length;

/** Do Now and then Plan, oldest first. A batch never mixes the two. */
export const planBatches = (open: OpenTasks, now: number): ReviewBatch[] =>
  REVIEWED_QUADRANTS.flatMap((quadrant) => {
    const older = olderAmong(open[quadrant], now).sort(
      (a, b) => compareText(lastLookedAt(a), lastLookedAt(b)) || compareText(a.id, b.id),
    );
    return Array.from({ length: Math.ceil(older.length / BATCH_SIZE) }, (_, index) => ({
      quadrant,
      tasks: older.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
    }));
  });
