import Papa from 'papaparse';
import type { Locale } from '../schemas/user';
import { oldestFirst, type AccountData } from './backup';
import { FORMULA } from './formulas';
import { writeRrule } from './rrule';

/** Without it Excel reads UTF-8 as a Windows code page. */
const BYTE_ORDER_MARK = '\uFEFF';

type Columns<T> = Record<string, (record: T) => string | null | undefined>;

function writeCsv<T>(records: readonly T[], locale: Locale, columns: Columns<T>) {
  const cells = Object.values(columns);
  const rows = records.map((record) => cells.map((cellOf) => cellOf(record) ?? ''));
  // Where the comma is the decimal mark, spreadsheets split cells at semicolons.
  const delimiter = locale === 'en' ? ',' : ';';
  const options = { delimiter, quotes: true, escapeFormulae: FORMULA };
  return `${BYTE_ORDER_MARK}${Papa.unparse([Object.keys(columns), ...rows], options)}\r\n`;
}

const yesOrNo = (isSo: boolean) => (isSo ? 'yes' : 'no');

export function writeTasksCsv(account: AccountData) {
  const names = new Map([...account.project, ...account.contact].map(({ id, name }) => [id, name]));
  const checklists = new Map<string, string>();
  for (const { taskId, title, done } of [...account.step].sort((a, b) => a.position - b.position)) {
    checklists.set(taskId, `${checklists.get(taskId) ?? ''}[${done ? 'x' : ' '}] ${title}\n`);
  }

  return writeCsv(oldestFirst(account.task), account.user.locale, {
    Title: (task) => task.title,
    Notes: (task) => task.notes,
    Important: (task) => yesOrNo(task.important),
    Urgent: (task) => yesOrNo(task.urgent),
    Quadrant: (task) => task.quadrant,
    Status: (task) => task.status,
    'Due date': (task) => task.dueDate,
    Repeat: (task) => task.repeat && writeRrule(task.repeat),
    Project: (task) => task.projectId && names.get(task.projectId),
    Contact: (task) => task.contactId && names.get(task.contactId),
    'Delegate to': (task) => task.delegateTo,
    Steps: (task) => checklists.get(task.id)?.trimEnd(),
    'Waiting for': (task) => task.waitingFor,
    'Created at': (task) => task.createdAt,
    'Completed at': (task) => task.completedAt,
    'Last reviewed at': (task) => task.lastReviewedAt,
    'Source ref': (task) => task.sourceRef,
  });
}

export const writeContactsCsv = (account: AccountData) =>
  writeCsv(oldestFirst(account.contact), account.user.locale, {
    Name: (contact) => contact.name,
    Company: (contact) => contact.company,
    Email: (contact) => contact.email,
    Phone: (contact) => contact.phone,
  });
