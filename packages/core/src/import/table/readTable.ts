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

const MAX_COLUMNS = 500;
/** Blank rows do not count, up to a spreadsheet's full height: Excel saves all that it has formatted. */
const MAX_LINES = 2 ** 20 + 1;

/** A ruled line, or the fence around a table that was copied from a chat. */
const DECORATION = /^(```\w*|-{3,}|:-+:?|-+:|={3,})$/;

const clean = (cell: string) => unguarded(cell.trim().replace(DECORATION, '')).trim();

function knownHeaders(cells: string[]) {
  const guesses = SHEET_KINDS.map((kind) => guessRoles(kind, cells));
  return Math.max(
    ...guesses.map((roles) => (roles.some(namesRows) ? roles.filter(Boolean).length : 0)),
  );
}

/** The first rows under each delimiter, as headers that they might be. */
function candidatesIn(text: string) {
  const head = text.slice(0, HEAD.characters);
  return DELIMITERS.flatMap((mark) => {
    // In `a, "b, c"` the quotes only count if the space belongs to the delimiter.
    const delimiters = head.includes(`${mark} "`) ? [`${mark} `, mark] : [mark];
    return delimiters.flatMap((delimiter) => {
      const rows = Papa.parse<string[]>(head, { delimiter, preview: HEAD.rows })
        .data.map((cells, index) => ({ number: index + 1, cells: cells.map(clean) }))
        .filter(({ cells }) => cells.some(Boolean));
      return rows.map(({ number, cells }, index) => {
        const below = rows.slice(index + 1);
        const split = below.filter((row) => row.cells.length > 1);
        const headsColumns = index === 0 || split.length > below.length / 2;
        return {
          delimiter,
          number,
          headsColumns,
          known: knownHeaders(cells),
          width: cells.filter(Boolean).length,
        };
      });
    });
  }).sort((a, b) => a.number - b.number);
}

type Candidate = ReturnType<typeof candidatesIn>[number];

/** Data can look like a header ("Email", "Phone, email"), so a later row needs good grounds. */
function beats(later: Candidate, best: Candidate) {
  if (later.headsColumns && later.width > best.width && best.width === 1)
    return later.known >= best.known;
  if (later.known > 1) return later.known > best.known && (later.headsColumns || best.known === 0);
  return (
    later.known > best.known &&
    (later.width > best.width || (best.width === 1 && later.number <= 3))
  );
}

/** Papa Parse's own guess goes by how even the rows are, which a title above the header upsets. */
function findHeader(text: string) {
  const [first, ...rest] = candidatesIn(text);
  if (!first) throw new FileRefusal('empty');
  return rest.reduce((best, later) => (beats(later, best) ? later : best), first);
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
      requireRowCount(number > MAX_LINES ? number : all.length - HEAD.rows);
    },
  });

  const preamble = all.filter((row) => row.number < headerNumber);
  const header = all[preamble.length];
  if (!header) throw new FileRefusal('empty');
  if (header.cells.filter(Boolean).length > MAX_COLUMNS) throw new FileRefusal('unrelated');
  const repeatsHeader = ({ cells }: Row) =>
    !isList && header.cells.every((cell, column) => cell === cells[column]);
  const rows = all.slice(preamble.length + 1).filter((row) => !repeatsHeader(row));
  requireRowCount(rows.length);
  return { preamble, header, rows };
}
