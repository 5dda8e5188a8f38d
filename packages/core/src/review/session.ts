import type { Save } from '../edits/intents';
import type { ReviewBatch } from './batches';

export const REVIEW_ACTIONS = ['KEEP', 'RESCHEDULE', 'MOVE', 'COMPLETE', 'ARCHIVE'] as const;
export type ReviewAction = (typeof REVIEW_ACTIONS)[number];

export interface Outcome {
  action: ReviewAction;
  undo: Save;
}

export interface ReviewSession {
  id: string;
  quadrant: ReviewBatch['quadrant'];
  batchTaskIds: readonly string[];
  handledCount: number;
  state: 'ACTIVE' | 'DONE' | 'STOPPED';
  /** Fixed at the start, so that a task moved to Plan does not come round again. */
  batches: readonly ReviewBatch[];
  position: number;
  /** By task id. */
  outcomes: Readonly<Record<string, Outcome>>;
}

const showing = ({ quadrant, tasks }: ReviewBatch, position: number) => ({
  quadrant,
  batchTaskIds: tasks.map((task) => task.id),
  position,
});

/** Null when there is nothing to review. */
export function startReview(id: string, batches: readonly ReviewBatch[]): ReviewSession | null {
  const [first] = batches;
  if (!first) return null;
  return { id, batches, state: 'ACTIVE', handledCount: 0, outcomes: {}, ...showing(first, 0) };
}

/** Turning past the last batch ends the review. */
export function turnedTo(session: ReviewSession, position: number): ReviewSession {
  const batch = session.batches[position];
  return batch ? { ...session, ...showing(batch, position) } : { ...session, state: 'DONE' };
}

export const stopped = (session: ReviewSession): ReviewSession => ({
  ...session,
  state: 'STOPPED',
});

/** Null takes the task's outcome back, after its Undo. */
export function withOutcome(
  session: ReviewSession,
  taskId: string,
  outcome: Outcome | null,
): ReviewSession {
  const { [taskId]: _earlier, ...others } = session.outcomes;
  const outcomes = outcome ? { ...others, [taskId]: outcome } : others;
  return { ...session, outcomes, handledCount: Object.keys(outcomes).length };
}

export const taskCountOf = ({ batches }: ReviewSession) =>
  batches.reduce((count, batch) => count + batch.tasks.length, 0);

/** The same save, with its edit of the task also marking it as reviewed. */
export const reviewing = (taskId: string, save: Save, now: number): Save => ({
  ...save,
  intents: save.intents.map((intent) =>
    intent.id === taskId
      ? { ...intent, fields: { ...intent.fields, lastReviewedAt: new Date(now).toISOString() } }
      : intent,
  ),
});
