import { saysNothing } from '../cells/words';
import { contactEntries, type ContactDraft } from '../drafts/contactEntries';
import type { Reading, ReadOptions } from '../reading';
import { columnsBy, leftOver, type Cell } from '../table/columns';
import type { Layout } from '../table/layout';
import type { Table } from '../table/readTable';
import { roleOf, type ContactRole } from '../table/roles';
import type { Work } from '../work';

// Google puts ":::" between the values of one cell.
const BETWEEN_EMAILS = /:::|[;\n]|[,/](?=\s*[^\s,/]+@)| (?<=@\S+ )(?=\s*[^\s<]+@)/;
const BETWEEN_PHONES = /:::|[;\n]/;

/** Beside only one part of a name, "Name" and "Nombre" are the other part. */
function fullName(name: string, first: string, middle: string, last: string) {
  if (name && first && last) return name;
  const unlessInName = (part: string) =>
    ` ${name.replace(',', '')} `.includes(` ${part} `) ? '' : part;
  return [unlessInName(first), name, unlessInName(middle), unlessInName(last)]
    .filter(Boolean)
    .join(' ');
}

const valuesIn = (cells: Cell[], separator: RegExp) =>
  cells
    .flatMap(({ text }) => text.split(separator).map((value) => value.trim()))
    .filter((value) => !saysNothing(value));

export function* readContactSheet(
  table: Table,
  { roles }: Layout,
  { now }: ReadOptions,
): Work<Reading> {
  const { cells } = columnsBy<ContactRole>(table, roles);
  // A mobile number comes before the office's, and "E-mail" before "E-mail 2".
  const ranks = new Map(
    table.header.cells.map((label) => [
      label,
      (roleOf('contacts', label)?.rank ?? 0) + Number(/\d/.exec(label) ?? 0),
    ]),
  );
  const bestFirst = (a: Cell, b: Cell) => (ranks.get(a.label) ?? 0) - (ranks.get(b.label) ?? 0);

  const drafts: ContactDraft[] = [];
  for (const row of table.rows) {
    yield;
    const text = (role: ContactRole) =>
      cells(row, role)
        .map((cell) => cell.text)
        .filter((part) => !/^[-–—?]+$/.test(part))
        .join(' ');
    drafts.push({
      row: row.number,
      name: fullName(text('name'), text('firstName'), text('middleName'), text('lastName')),
      company: text('company'),
      emails: valuesIn(cells(row, 'email').sort(bestFirst), BETWEEN_EMAILS),
      phones: valuesIn(cells(row, 'phone').sort(bestFirst), BETWEEN_PHONES),
      notes: cells(row, 'notes').map((notes) => notes.text),
    });
  }
  return yield* contactEntries(
    drafts,
    leftOver(table, (column) => !roles[column]),
    now,
  );
}
