import { flagsOf } from '../../matrix/quadrants';
import { taskFields } from '../../schemas/records';
import type { DateReader } from '../cells/dates';
import { levelOf, quadrantNamed, saysNothing, statusOf } from '../cells/words';
import { keepInNotes, type TaskDraft } from '../drafts/taskDraft';
import type { Cell } from '../table/columns';
import type { TaskRole } from '../table/roles';

const { waitingFor, sourceRef } = taskFields.shape;

/** The fields that a spreadsheet row sets. A cell that makes no sense goes into the task's notes. */
export function fieldsOf(
  task: TaskDraft,
  cellsOf: (role: TaskRole) => Cell[],
  dates: DateReader,
): TaskDraft['fields'] {
  function read<T>(role: TaskRole, parse: (text: string) => T | null | undefined) {
    const values: T[] = [];
    for (const cell of cellsOf(role)) {
      if (saysNothing(cell.text)) continue;
      const value = parse(cell.text);
      if (value) values.push(value);
      else keepInNotes(task, 'value', cell);
    }
    return values;
  }

  const [quadrant] = read('quadrant', quadrantNamed);
  const flag = (role: 'important' | 'urgent') => {
    const [level] = read(role, levelOf);
    return level ? level === 'high' : quadrant && flagsOf(quadrant)[role];
  };
  // A column named "Done" may hold the day on which it was.
  const statuses = read('status', (text) => (dates.day(text) ? 'DONE' : statusOf(text)));
  const doneAt = cellsOf('status')
    .map(({ text }) => dates.instant(text))
    .find(Boolean);
  const [completedAt = doneAt ?? null] = read('completedAt', dates.instant);

  return {
    important: flag('important'),
    urgent: flag('urgent'),
    // People tick "Done" and leave "Status" as it was.
    status:
      statuses.find((one) => one !== 'OPEN') ?? statuses[0] ?? (completedAt ? 'DONE' : 'OPEN'),
    completedAt,
    delegateTo: read('delegateTo', String)[0],
    waitingFor:
      read('waitingFor', (text) => waitingFor.safeParse(quadrantNamed(text)).data)[0] ?? null,
    createdAt: read('createdAt', dates.instant)[0],
    lastReviewedAt: read('lastReviewedAt', dates.instant)[0] ?? null,
    sourceRef: read('sourceRef', (text) => sourceRef.safeParse(text).data)[0] ?? null,
  };
}
