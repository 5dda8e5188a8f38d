import { dayOf } from '../../time/days';
import { dateReader } from '../cells/dates';
import { scheduler } from '../cells/schedule';
import {
  draftTask,
  keepInNotes,
  labelled,
  withSubtasksAsSteps,
  type TaskDraft,
} from '../drafts/taskDraft';
import { taskEntries } from '../drafts/taskEntries';
import type { Reading, ReadOptions } from '../reading';
import { columnsBy, filledColumns, leftOver, rowText, type Cell } from '../table/columns';
import type { Layout } from '../table/layout';
import type { Table } from '../table/readTable';
import { hintOf, type TaskRole } from '../table/roles';
import type { Work } from '../work';
import { fieldsOf } from './taskCells';

const TOTAL = /^((grand )?total|yhteensä|summa|totalt|summe|gesamt):?$/i;
const STEP_LINE = /^ *(?:[-*•] +)?(?:\[([ x]?)\] *)?(\S.*)/gim;

const stepsIn = (text: string) =>
  [...text.matchAll(STEP_LINE)].map(([, box = '', title = '']) => ({ title, done: !!box.trim() }));

/** A line of a typed list has a bullet or a tick box, as a step does. */
function readListMarks(task: TaskDraft) {
  const [line, more] = stepsIn(task.title);
  if (!line || more) return;
  task.title = line.title;
  if (line.done) task.fields.status = 'DONE';
}

/** Outlook files a task under many categories, of which the first becomes its project. */
function setProject(task: TaskDraft, cell: Cell) {
  const isSeveral = cell.text.includes(';') && hintOf(cell.label)?.meaning === 'categories';
  task.project = isSeveral ? cell.text.slice(0, cell.text.indexOf(';')).trim() : cell.text;
  if (isSeveral) task.notes.push(labelled(cell));
}

export function* readTaskSheet(
  table: Table,
  { roles }: Layout,
  { now, dateOrder }: ReadOptions,
): Work<Reading> {
  const { cell, cells, placesOf } = columnsBy<TaskRole>(table, roles);
  const dates = dateReader(
    table.rows,
    placesOf('dueDate', 'createdAt', 'completedAt', 'status'),
    dateOrder,
  );
  const { setDue, setRepeat } = scheduler(dates, dayOf(now));
  const skipped = leftOver(table, (column) => !roles[column]);
  const hasOneNotesColumn =
    filledColumns(table).filter(({ column }) => roles[column] === 'notes').length === 1;
  const parents = new Map<TaskDraft, TaskDraft | undefined>();
  const byTitle = new Map<string, TaskDraft>();

  for (const row of table.rows) {
    yield;
    const cellOf = (role: TaskRole) => cell(row, role);
    const title = cellOf('title').text;
    if (!title || (row === table.rows.at(-1) && TOTAL.test(title))) {
      skipped.push({ row: row.number, reason: title ? 'total' : 'noTitle', text: rowText(row) });
      continue;
    }
    const task = draftTask(row.number, title, {
      notes: cells(row, 'notes').map((notes) => (hasOneNotesColumn ? notes.text : labelled(notes))),
      contact: cellOf('contact').text,
      steps: stepsIn(cellOf('steps').text),
    });
    task.fields = fieldsOf(task, (role) => cells(row, role), dates);
    if (roles.length === 1) readListMarks(task);
    setProject(task, cellOf('project'));
    setDue(task, cellOf('dueDate'));
    setRepeat(task, cellOf('repeat'));

    const parent = byTitle.get(cellOf('parent').text);
    if (!parent && cellOf('parent').text) keepInNotes(task, 'value', cellOf('parent'));
    parents.set(task, parent);
    byTitle.set(task.title, task);
  }

  const tasks = withSubtasksAsSteps([...parents.keys()], parents);
  return { ...(yield* taskEntries(tasks, skipped, now)), dateQuestion: dates.question };
}
