import type { ApiError } from '../api/errors';
import { deriveId } from '../edits/deriveId';
import { creating, updating, type Save } from '../edits/intents';
import { flagsOf } from '../matrix/quadrants';
import { reviewing } from '../review/session';
import type { FieldsOf, Step, Suggestion, Task } from '../schemas/entities';
import { archiving, completing, editingTask, moving } from '../tasks/gestures';
import { dayOf } from '../time/days';

/** The suggestion's task as it is at the moment of approval. */
interface Present {
  task: Task | undefined;
  steps: readonly Step[];
  now: number;
}

const changing = ({ id }: Suggestion, fields: Partial<FieldsOf<'suggestion'>>): Save => ({
  intents: [updating('suggestion', id, fields)],
});

function effectOf({ id, action, payload }: Suggestion, { task, steps, now }: Present): Save | null {
  const { title, notes = null, dueDate = null, quadrant = 'LATER' } = payload;
  if (action === 'CREATE') {
    const fields = { title, notes, dueDate, ...flagsOf(quadrant) };
    return { intents: [creating('task', deriveId('suggested', id), fields)] };
  }
  if (task?.status !== 'OPEN') return null;
  switch (action) {
    case 'MOVE':
      return moving(task, quadrant);
    case 'RESCHEDULE':
      return editingTask(task, { dueDate });
    case 'COMPLETE':
      return completing(task, steps, dayOf(now));
    case 'ARCHIVE':
      return archiving(task);
  }
}

/** One action, so that it applies once however often it is sent. Null if its task is not open. */
export function approving(suggestion: Suggestion, present: Present): Save | null {
  const effect = effectOf(suggestion, present);
  if (!effect) return null;
  const { origin, taskId } = suggestion;
  const { intents } =
    origin === 'REVIEW' && taskId ? reviewing(taskId, effect, present.now) : effect;
  const approved = changing(suggestion, { state: 'APPROVED', failure: null });
  return { isAction: true, intents: [...approved.intents, ...intents] };
}

export const failing = (suggestion: Suggestion, { code, details }: ApiError) =>
  changing(suggestion, { state: 'FAILED', failure: { code, full: details?.full } });

export const revising = (suggestion: Suggestion, change: Suggestion['payload']) =>
  changing(suggestion, {
    payload: { ...suggestion.payload, ...change },
    ...(suggestion.state === 'FAILED' && { state: 'PROPOSED', failure: null }),
  });

/** A failed suggestion can be tried again once there is room, so it too waits for the user. */
export const isUndecided = ({ state }: Suggestion) => state === 'PROPOSED' || state === 'FAILED';

export const rejecting = (suggestions: readonly Suggestion[]): Save => ({
  intents: suggestions
    .filter(isUndecided)
    .map(({ id }) => updating('suggestion', id, { state: 'REJECTED', failure: null })),
});
