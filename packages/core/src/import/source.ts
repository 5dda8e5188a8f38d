import { BACKUP_FORMAT } from '../export/backup';
import { openBackup, readBackup, type Backup } from './readers/backup';
import { readContactSheet } from './readers/contactSheet';
import { readTaskSheet } from './readers/taskSheet';
import { TICKTICK_COLUMNS, readTickTick } from './readers/ticktick';
import { TODOIST_COLUMNS, readTodoist } from './readers/todoist';
import { readVCards, splitCards } from './readers/vcard';
import type { Reading, ReadOptions } from './reading';
import { FileRefusal, MAX_MEGABYTES, requireRowCount } from './refusal';
import { headerKeys, laidOut } from './table/columns';
import { guessLayout, type Layout } from './table/layout';
import { readTable, type Table } from './table/readTable';
import type { Work } from './work';

/** A file whose format is known. */
export type Source = { name: string } & (
  | { format: 'backup'; backup: Backup }
  | { format: 'vcard'; cards: string[] }
  | { format: 'todoist' | 'ticktick'; table: Table }
  | { format: 'sheet'; table: Table; layout: Layout; isSure: boolean }
);

/** An account can outgrow the limit for other apps' files, and its backup must still restore. */
const MAX_BACKUP_MEGABYTES = 200;

function requireWithin(max: number, size: number) {
  if (size > max * 2 ** 20) throw new FileRefusal('tooLarge', { max });
}

/** Throws a `FileRefusal` for what can be refused unread. */
export function checkFile({ name, size }: { name: string; size: number }) {
  requireWithin(/\.json$/i.test(name) ? MAX_BACKUP_MEGABYTES : MAX_MEGABYTES, size);
  if (/\.(xls[xmb]?|ods|numbers)$/i.test(name)) throw new FileRefusal('workbook');
  if (/\.zip$/i.test(name)) throw new FileRefusal('archive');
  if (/\.(pdf|docx?|pptx?|png|jpe?g|gif|heic|webp|mp[34]|mov|pst)$/i.test(name))
    throw new FileRefusal('unrelated');
}

function textOf(bytes: Uint8Array) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileRefusal('encoding');
  }
}

/** Tells a file's format from its content, or throws a `FileRefusal`. */
export function openFile(name: string, bytes: Uint8Array): Source {
  const text = textOf(bytes);
  const isJson = /^\s*(\{\s*["}]|\[\s*[[{"\]])/.test(text);
  if (isJson && text.includes(`"${BACKUP_FORMAT}"`))
    return { name, format: 'backup', backup: openBackup(text) };
  requireWithin(MAX_MEGABYTES, bytes.length);
  if (isJson || /^\s*(<[!?a-z]|BEGIN:VCALENDAR)/i.test(text)) throw new FileRefusal('unrelated');
  // UTF-16 without a byte-order mark passes for UTF-8 in which every other character is NUL.
  if (text.slice(0, 2).includes('\0')) throw new FileRefusal('encoding');

  const lines = text
    .normalize()
    .replaceAll('\0', '')
    .replace(/\r\r?\n|\r/g, '\n');
  const cards = splitCards(lines);
  if (cards.length > 0 && (/^\s*BEGIN:/i.test(lines) || /\.vcf$/i.test(name))) {
    requireRowCount(cards.length);
    return { name, format: 'vcard', cards };
  }

  const table = readTable(lines);
  const keys = headerKeys(table);
  const has = (columns: string[]) => columns.every((column) => keys.includes(column));
  const guess = guessLayout(
    table.header.cells,
    table.rows.map(({ cells }) => cells),
  );
  if (table.rows.length === 0)
    throw new FileRefusal(guess.layout.roles.some(Boolean) ? 'empty' : 'unrelated');
  if (has(TODOIST_COLUMNS)) return { name, format: 'todoist', table };
  if (has(TICKTICK_COLUMNS)) return { name, format: 'ticktick', table };
  return { name, format: 'sheet', table, ...guess };
}

export function readSource(source: Source, options: ReadOptions): Work<Reading> {
  switch (source.format) {
    case 'backup':
      return readBackup(source.backup);
    case 'vcard':
      return readVCards(source.cards, options);
    case 'todoist':
      return readTodoist(source.table, source.name, options);
    case 'ticktick':
      return readTickTick(source.table, options);
    case 'sheet': {
      const read = source.layout.kind === 'tasks' ? readTaskSheet : readContactSheet;
      return read(laidOut(source.table, source.layout), source.layout, options);
    }
  }
}
