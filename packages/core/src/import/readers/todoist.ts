import { LOCALES } from '../../schemas/user';
import { dayOf } from '../../time/days';
import { dateReader } from '../cells/dates';
import { scheduler } from '../cells/schedule';
import { keyOf } from '../cells/words';
import { draftTask, labelled, withSubtasksAsSteps, type TaskDraft } from '../drafts/taskDraft';
import { taskEntries } from '../drafts/taskEntries';
import type { Reading, ReadOptions } from '../reading';
import { columnsBy, headerKeys, leftOver, rowText } from '../table/columns';
import type { Table } from '../table/readTable';
import type { Work } from '../work';

export const TODOIST_COLUMNS = ['type', 'content', 'priority', 'indent'];

const LINK = /\[([^[\]]+)\]\((https?:[^\s()]+)\)/g;
const ATTACHMENT = /\[\[file (\{[^{}]*\})\]\]/g;

/** A backup adds the project's id to the name, and a second download adds a number. */
const projectNamed = (fileName: string) =>
  fileName.replace(/( \[\w+\])?( ?\(\d\d?\))?\.\w+$/, '').trim();

/** A comment's attachment is a block of JSON, of which the name and the address are of use. */
const commentText = (content: string) =>
  content.replace(ATTACHMENT, (_, json: string) =>
    [...json.matchAll(/"file_(?:name|url)": ?("(?:[^"\\\p{Cc}]|\\["\\/]|\\u[\da-f]{4})*")/giu)]
      .map(([, text = '']) => JSON.parse(text))
      .join(' '),
  );

export function* readTodoist(
  table: Table,
  fileName: string,
  { now, dateOrder }: ReadOptions,
): Work<Reading> {
  const keys = headerKeys(table);
  const { cell, placesOf } = columnsBy(table, keys);
  const dates = dateReader(table.rows, placesOf('date', 'deadline'), dateOrder);
  const { setDue } = scheduler(dates, dayOf(now));
  const skipped = leftOver(table, (column) => keys[column] === 'duration');
  const project = projectNamed(fileName);
  const parents = new Map<TaskDraft, TaskDraft | undefined>();
  let [top, last]: (TaskDraft | undefined)[] = [];

  for (const row of table.rows) {
    yield;
    const text = (name: string) => cell(row, name).text;
    const [type, content] = [keyOf(text('type')), text('content')];
    if (type === 'section') {
      skipped.push({ row: row.number, reason: 'section', text: content });
      top = undefined;
    } else if (type === 'note' && last) {
      last.notes.push(commentText(content));
    } else if (type === 'task' && content) {
      // A leading star only takes the task's tick box away.
      last = draftTask(
        row.number,
        content.replace(/^\* /, '').replace(LINK, '$1').trim() || content,
        {
          project,
          notes: [text('description'), ...[...content.matchAll(LINK)].map(([, , url = '']) => url)],
          fields: {
            important: [1, 2].includes(parseInt(text('priority'), 10)),
            delegateTo: text('responsible').replace(/ \(\d+\)$/, ''),
          },
        },
      );
      const due = text('date') ? 'date' : 'deadline';
      const language = text(`${due}lang`).toLowerCase();
      setDue(
        last,
        { label: '', text: text(due) },
        LOCALES.find((locale) => locale === language),
      );
      if (due === 'date') last.notes.push(labelled({ label: 'Deadline', text: text('deadline') }));

      if (!(parseInt(text('indent'), 10) > 1)) top = undefined;
      parents.set(last, top);
      top ??= last;
    } else if (type !== 'meta') {
      skipped.push({
        row: row.number,
        reason: content ? 'unreadable' : 'noTitle',
        text: rowText(row),
      });
    }
  }

  const tasks = withSubtasksAsSteps([...parents.keys()], parents);
  return { ...(yield* taskEntries(tasks, skipped, now)), dateQuestion: dates.question };
}
