import { deriveId } from '../edits/deriveId';
import { creating, updating, type Intent, type Save } from '../edits/intents';
import {
  flagsOf,
  quadrantOf,
  waitingInLater,
  type LimitedQuadrant,
  type Quadrant,
} from '../matrix/quadrants';
import type { FieldsOf, Step, Task } from '../schemas/entities';
import type { Day } from '../time/days';
import { nextOccurrence } from './repeat';

export const editingTask = (task: Task, fields: Partial<FieldsOf<'task'>>): Save => ({
  intents: [updating('task', task.id, fields)],
});

export const archiving = (task: Task) => editingTask(task, { status: 'ARCHIVED' });

export const reopening = (task: Task) => editingTask(task, { status: 'OPEN' });

export const moving = (task: Task, to: Quadrant) =>
  editingTask(task, { ...flagsOf(to), waitingFor: null });

/** The one that leaves goes first, to make the room, and then waits for its place in turn. */
export const swapping = (entering: Task, leaving: Task, quadrant: LimitedQuadrant): Save => ({
  intents: [
    updating('task', leaving.id, waitingInLater(quadrant)),
    ...moving(entering, quadrant).intents,
  ],
});

/** For a repeat, an action that logs this occurrence and opens the next with its steps unticked. */
export function completing(task: Task, steps: readonly Step[], today: Day): Save {
  const done = editingTask(task, { status: 'DONE' });
  if (!task.repeat) return done;

  const { title, notes, important, urgent, waitingFor, delegateTo, projectId, contactId } = task;
  const nextId = deriveId('next', task.id);
  const next = creating('task', nextId, {
    ...{ title, notes, important, urgent, waitingFor, delegateTo, projectId, contactId },
    ...nextOccurrence(task.repeat, task.dueDate, today),
    ...(task.repeat.waitInLater && task.quadrant !== 'LATER' && waitingInLater(task.quadrant)),
  });
  const nextSteps = steps.map(({ id, title, position }) =>
    creating('step', deriveId('next', id), { taskId: nextId, title, position }),
  );
  return { isAction: true, intents: [...done.intents, next, ...nextSteps] };
}

function entersQuadrant({ entity, fields }: Intent, quadrant: Quadrant) {
  const { important, urgent = false, status } = fields as Partial<Task>;
  if (entity !== 'task' || (status && status !== 'OPEN')) return false;
  return important === undefined
    ? status === 'OPEN'
    : quadrantOf({ important, urgent }) === quadrant;
}

/** "Save to Later": the same save, with what was headed for the full quadrant waiting for it. */
export const redirectedToLater = (save: Save, full: LimitedQuadrant): Save => ({
  ...save,
  intents: save.intents.map((intent) =>
    entersQuadrant(intent, full)
      ? { ...intent, fields: { ...intent.fields, ...waitingInLater(full) } }
      : intent,
  ),
});

/** One save for the plain tasks, and an action for each repeat. */
export function completingAll(
  tasks: readonly Task[],
  stepsOf: (task: Task) => readonly Step[],
  today: Day,
): Save[] {
  const saves = tasks.map((task) => completing(task, stepsOf(task), today));
  const plain = saves.flatMap(({ isAction, intents }) => (isAction ? [] : intents));
  return [
    ...(plain.length > 0 ? [{ intents: plain }] : []),
    ...saves.filter(({ isAction }) => isAction),
  ];
}
