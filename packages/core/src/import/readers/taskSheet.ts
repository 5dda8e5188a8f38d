import { flagsOf } from '../../matrix/quadrants';
import { taskFields } from '../../schemas/records';
import { dayOf } from '../../time/days';
import { dateReader, type DateReader } from '../cells/dates';
import { scheduler } from '../cells/schedule';
import { levelOf, quadrantNamed, saysNothing, statusOf } from '../cells/words';
import {
  draftTask,
  keepInNotes,
  labelled,
  withSubtasksAsSteps,
  type TaskDraft,
} from '../drafts/taskDraft';
import { taskEntries } from '../drafts/taskEntries';
import type { Reading, ReadOptions } from '../reading';
import { columnsBy, leftOver, rowText, type Cell } from '../table/columns';
import type { Layout } from '../table/layout';
import type { Table } from '../table/readTable';
import type { TaskRole } from '../table/roles';

const TOTAL = /^((grand )?total|yhteensä|summa|totalt|summe|gesamt):?$/i;
const STEP_LINE = /^ *(?:[-*•] +)?(?:\[([ x]?)\] *)?(\S.*)/gim;

const stepsIn = (text: string) =>
  [...text.matchAll(STEP_LINE)].map(([, box = '', title = '']) => ({ title, done: !!box.trim() }));

function fieldsOf(
  task: TaskDraft,
  cellOf: (role: TaskRole) => Cell,
  dates: DateReader,
): TaskDraft['fields'] {
  function read<T>(role: TaskRole, parse: (text: string) => T | null | undefined) {
    const cell = cellOf(role);
    if (saysNothing(cell.text)) return undefined;
    const value = parse(cell.text) ?? undefined;
    if (value === undefined) keepInNotes(task, 'value', cell);
    return value;
  }

  const quadrant = read('quadrant', quadrantNamed)?.meaning;
  const flag = (role: 'important' | 'urgent') => {
    const level = read(role, levelOf)?.meaning;
    return level ? level === 'high' : quadrant && flagsOf(quadrant)[role];
  };
  // A column named "Done" may hold the day on which it was.
  const doneAt = dates.instant(cellOf('status').text);
  const completedAt = read('completedAt', dates.instant) ?? doneAt;
  const status = doneAt ? 'DONE' : read('status', statusOf)?.meaning;

  return {
    important: flag('important'),
    urgent: flag('urgent'),
    status: status ?? (completedAt ? 'DONE' : 'OPEN'),
    completedAt,
    delegateTo: read('delegateTo', String),
    waitingFor:
      read(
        'waitingFor',
        (text) => taskFields.shape.waitingFor.safeParse(quadrantNamed(text)?.meaning).data,
      ) ?? null,
    createdAt: read('createdAt', dates.instant),
    lastReviewedAt: read('lastReviewedAt', dates.instant) ?? null,
    sourceRef: read('sourceRef', (text) => taskFields.shape.sourceRef.safeParse(text).data) ?? null,
  };
}

export function readTaskSheet(
  table: Table,
  { roles }: Layout,
  { now, dateOrder }: ReadOptions,
): Reading {
  const { cell, cells, placesOf } = columnsBy<TaskRole>(table, roles);
  const dates = dateReader(
    table.rows,
    placesOf('dueDate', 'createdAt', 'completedAt', 'status'),
    dateOrder,
  );
  const { setDue, setRepeat } = scheduler(dates, dayOf(now));
  const skipped = leftOver(table, (column) => !roles[column]);
  const hasOneNotesColumn = placesOf('notes').length === 1;
  const parents = new Map<TaskDraft, TaskDraft | undefined>();
  const byTitle = new Map<string, TaskDraft>();

  for (const row of table.rows) {
    const cellOf = (role: TaskRole) => cell(row, role);
    const title = cellOf('title').text;
    if (!title || (row === table.rows.at(-1) && TOTAL.test(title))) {
      skipped.push({ row: row.number, reason: title ? 'total' : 'noTitle', text: rowText(row) });
      continue;
    }
    const task = draftTask(row.number, title, {
      notes: cells(row, 'notes').map((notes) => (hasOneNotesColumn ? notes.text : labelled(notes))),
      project: cellOf('project').text,
      contact: cellOf('contact').text,
      steps: stepsIn(cellOf('steps').text),
    });
    task.fields = fieldsOf(task, cellOf, dates);
    setDue(task, cellOf('dueDate'));
    setRepeat(task, cellOf('repeat'));

    const parent = byTitle.get(cellOf('parent').text);
    if (!parent && cellOf('parent').text) keepInNotes(task, 'value', cellOf('parent'));
    parents.set(task, parent);
    byTitle.set(task.title, task);
  }

  const tasks = withSubtasksAsSteps([...parents.keys()], parents);
  return { ...taskEntries(tasks, skipped, now), dateQuestion: dates.question };
}
