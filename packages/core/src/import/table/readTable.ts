import Papa from 'papaparse';
import { unguarded } from '../../export/formulas';
import { FileRefusal, requireRowCount } from '../refusal';
import { guessRoles, namesRows } from './layout';
import { SHEET_KINDS } from './roles';

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
}

export interface Table {
  /** A title, or whatever else stands above the header. */
  preamble: Row[];
  header: Row;
  rows: Row[];
}

const DELIMITERS = [',', ';', '\t', '|'];
/** How far into a file its header may be. */
const HEAD = { rows: 30, characters: 50_000 };

const clean = (cell: string) => unguarded(cell.trim()).trim();

function knownHeaders(cells: string[]) {
  const guesses = SHEET_KINDS.map((kind) => guessRoles(kind, cells));
  return Math.max(
    ...guesses.map((roles) => (roles.some(namesRows) ? roles.filter(Boolean).length : 0)),
  );
}

/**
 * The delimiter and the row that give the most known headers or, with none known, the most cells.
 * Papa Parse's own guess goes by how even the rows are, which a title above the header upsets.
 */
function findHeader(text: string) {
  let best = { delimiter: ',', number: 1, known: 0, width: 0 };
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, HEAD.characters), {
      delimiter,
      preview: HEAD.rows,
    });
    for (const [index, cells] of data.entries()) {
      const width = cells.filter(clean).length;
      const known = knownHeaders(cells.map(clean));
      // Below a header that is known, a row is no better for having stray cells.
      const isWider = width > best.width && best.width < (known > 1 ? 0 : 2);
      if (known < best.known || (known === best.known && !isWider)) continue;
      const isSpaced = width > 1 && cells.slice(1).every((cell) => cell.startsWith(' '));
      best = {
        delimiter: isSpaced && text.includes(`${delimiter} "`) ? `${delimiter} ` : delimiter,
        number: index + 1,
        known,
        width,
      };
    }
  }
  return best;
}

/** CSV or TSV, with its cells trimmed and without blank rows or repeats of the header. */
export function readTable(text: string): Table {
  const { delimiter, number: headerNumber } = findHeader(text);
  const all: Row[] = [];
  let number = 0;
  let isList = false;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      number += 1;
      if (errors.length > 0) throw new FileRefusal('openQuote', { row: number });
      // In a list of one column, a comma is just a comma.
      if (number === headerNumber) isList = data.length === 1;
      const cells = (isList ? [data.join(delimiter)] : data).map(clean);
      if (cells.some(Boolean)) all.push({ number, cells });
      requireRowCount(all.length - HEAD.rows);
    },
  });

  const preamble = all.filter((row) => row.number < headerNumber);
  const header = all[preamble.length];
  if (!header) throw new FileRefusal('empty');
  const repeatsHeader = ({ cells }: Row) =>
    !isList && header.cells.every((cell, column) => cell === cells[column]);
  const rows = all.slice(preamble.length + 1).filter((row) => !repeatsHeader(row));
  requireRowCount(rows.length);
  return { preamble, header, rows };
}
