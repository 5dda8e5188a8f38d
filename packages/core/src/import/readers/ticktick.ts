import { DAY_MS, dayOf } from '../../time/days';
import { dateReader, exactInstant } from '../cells/dates';
import { scheduler } from '../cells/schedule';
import { wallClock } from '../cells/wallClock';
import { levelOf, statusOf } from '../cells/words';
import { draftTask, labelled, withSubtasksAsSteps, type TaskDraft } from '../drafts/taskDraft';
import { taskEntries } from '../drafts/taskEntries';
import type { Reading, ReadOptions } from '../reading';
import { columnsBy, headerKeys, leftOver, rowText } from '../table/columns';
import type { Table } from '../table/readTable';
import type { Work } from '../work';

export const TICKTICK_COLUMNS = ['listname', 'title', 'content', 'ischecklist'];

const LEFT_OUT = ['foldername', 'startdate', 'reminder', 'columnname'];
const HIGH_PRIORITY = 5;
const CHECKLIST_LINE = /^([▫▪])\uFE0F?(.*)\n?/gm;

/** What a status code means differs between versions, so each file explains its own. */
function statusReader({ preamble }: Table) {
  const legend = preamble
    .map(rowText)
    .join('\n')
    .matchAll(/^(-?\d)\s(\w+)/gm);
  const statuses = new Map(
    [...legend].map(([, code, name = '']) => [Number(code), statusOf(name)]),
  );
  return (code: number) =>
    statuses.get(code) ?? (code > 0 ? 'DONE' : code < 0 ? 'ARCHIVED' : 'OPEN');
}

/** Dates are written in UTC. An all-day date is midnight in the row's zone, which may be missing. */
function localDue(text: string, timeZone: string, isAllDay: boolean) {
  const instant = exactInstant(text);
  if (!instant) return text;
  const local = timeZone ? wallClock(instant, timeZone) : null;
  if (!isAllDay) return local ?? instant;
  return (local ?? new Date(Date.parse(instant) + DAY_MS / 2).toISOString()).slice(0, 10);
}

export function* readTickTick(table: Table, { now, dateOrder }: ReadOptions): Work<Reading> {
  const keys = headerKeys(table);
  const { cell, placesOf } = columnsBy(table, keys);
  const dates = dateReader(table.rows, placesOf('duedate'), dateOrder);
  const { setDue, setRepeat } = scheduler(dates, dayOf(now));
  const statusFor = statusReader(table);
  const skipped = leftOver(table, (column) => LEFT_OUT.includes(keys[column] ?? ''));
  const found: { task: TaskDraft; id: string; parentId: string; order: number }[] = [];

  for (const row of table.rows) {
    yield;
    const text = (name: string) => cell(row, name).text;
    const number = (name: string) => parseInt(text(name).replace('−', '-'), 10) || 0;
    if (!text('title')) {
      skipped.push({ row: row.number, reason: 'noTitle', text: rowText(row) });
      continue;
    }
    const task = draftTask(row.number, text('title'), {
      project: text('listname'),
      notes: [
        text('content').replace(CHECKLIST_LINE, '').trim(),
        labelled({ label: 'Tags', text: text('tags') }),
      ],
      steps: [...text('content').matchAll(CHECKLIST_LINE)]
        .map(([, box, title = '']) => ({ title: title.trim(), done: box === '▪' }))
        .filter(({ title }) => title),
      fields: {
        important: number('priority') === HIGH_PRIORITY,
        status: statusFor(number('status')),
        createdAt: dates.instant(text('createdtime')) ?? undefined,
        completedAt: dates.instant(text('completedtime')),
      },
    });
    const isAllDay = levelOf(text('isallday')) === 'high';
    setDue(task, { label: '', text: localDue(text('duedate'), text('timezone'), isAllDay) });
    setRepeat(task, { label: '', text: text('repeat') });
    found.push({ task, id: text('taskid'), parentId: text('parentid'), order: number('order') });
  }

  const byId = new Map(found.map(({ id, task }) => [id, task]));
  const tops = found.filter(({ parentId }) => !parentId);
  const children = found.filter(({ parentId }) => parentId).sort((a, b) => a.order - b.order);
  const tasks = withSubtasksAsSteps(
    [...tops, ...children].map(({ task }) => task),
    new Map(children.map(({ task, parentId }) => [task, byId.get(parentId)])),
  );
  return { ...(yield* taskEntries(tasks, skipped, now)), dateQuestion: dates.question };
}
