import type { FieldsOf } from '../../schemas/entities';
import type { Skip, SkipReason } from '../reading';
import type { Cell } from '../table/columns';

const MAX_DEPTH = 20;

/** A task as a file has it, before its text is fitted to our limits. */
export interface TaskDraft {
  row: number;
  title: string;
  /** Paragraphs. */
  notes: string[];
  project: string;
  contact: string;
  /** The due day, or the words for it: "tomorrow" must be the same task whenever it is read. */
  due: string;
  steps: { title: string; done: boolean }[];
  fields: Partial<FieldsOf<'task'>> & { createdAt?: string };
  /** Cells that set no field. They follow the notes, and the preview lists them. */
  unread: Skip[];
}

export const draftTask = (row: number, title: string, rest: Partial<TaskDraft>): TaskDraft => ({
  row,
  title,
  notes: [],
  project: '',
  contact: '',
  due: '',
  steps: [],
  fields: {},
  unread: [],
  ...rest,
});

export const labelled = ({ label, text }: Cell) => (label && text ? `${label}: ${text}` : text);

export function keepInNotes(task: TaskDraft, reason: SkipReason, cell: Cell) {
  task.unread.push({ row: task.row, reason, text: labelled(cell) });
}

/** The task at the top of a subtask's line. Tasks that are each other's parents have none. */
function rootOf(task: TaskDraft, parents: ReadonlyMap<TaskDraft, TaskDraft | undefined>) {
  let root = task;
  for (let depth = 0; depth < MAX_DEPTH; depth += 1) {
    const parent = parents.get(root);
    if (!parent) return root;
    root = parent;
  }
  return task;
}

/** Makes subtasks of any depth into steps. A step is only a title, so the rest goes to the notes. */
export function withSubtasksAsSteps(
  tasks: readonly TaskDraft[],
  parents: ReadonlyMap<TaskDraft, TaskDraft | undefined>,
) {
  const roots: TaskDraft[] = [];
  for (const task of tasks) {
    const root = rootOf(task, parents);
    if (root === task) {
      roots.push(task);
      continue;
    }
    root.steps.push(
      { title: task.title, done: (task.fields.status ?? 'OPEN') !== 'OPEN' },
      ...task.steps,
    );
    const unread = task.unread.map(({ text }) => text);
    const due = unread.some((text) => text.includes(task.due)) ? '' : task.due;
    const details = [due, task.fields.delegateTo, ...unread, ...task.notes].filter(Boolean);
    if (details.length > 0) root.notes.push([`${task.title}:`, ...details].join('\n'));
  }
  return roots;
}
