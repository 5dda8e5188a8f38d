import { keyOf } from '../cells/words';
import type { Skip } from '../reading';
import type { Layout } from './layout';
import type { Row, Table } from './readTable';

/** A cell's text, and the header above it. */
export interface Cell {
  label: string;
  text: string;
}

const NO_CELL: Cell = { label: '', text: '' };

/** Finds a table's cells by the name that each column has been given. */
export function columnsBy<Name extends string>(
  { header }: Table,
  names: readonly (string | null)[],
) {
  const places = new Map<string | null, number[]>();
  names.forEach((name, column) => name && places.set(name, [...(places.get(name) ?? []), column]));
  const cellAt = (row: Row, column: number): Cell => ({
    label: header.cells[column] ?? '',
    text: row.cells[column] ?? '',
  });
  return {
    placesOf: (...wanted: Name[]) => wanted.flatMap((name) => places.get(name) ?? []),
    cell(row: Row, name: Name) {
      const column = places.get(name)?.[0];
      return column === undefined ? NO_CELL : cellAt(row, column);
    },
    cells: (row: Row, name: Name) =>
      places
        .get(name)
        ?.map((column) => cellAt(row, column))
        .filter(({ text }) => text) ?? [],
  };
}

/** Headers in the form that the readers of other apps' files name them: "List Name" is "listname". */
export const headerKeys = ({ header }: Table) => header.cells.map(keyOf);

export const rowText = ({ cells }: Row) => cells.filter(Boolean).join(', ');

/** Without a header every row is data, and a column goes by its number. */
export function laidOut(table: Table, { hasHeader }: Layout): Table {
  if (hasHeader) return table;
  const { preamble, header, rows } = table;
  return {
    preamble: [],
    header: { number: 0, cells: header.cells.map(() => '') },
    rows: [...preamble, header, ...rows],
  };
}

/** The columns that hold anything, each with its first value. */
export function filledColumns({ header, rows }: Table) {
  const columns = header.cells.map((label, column) => ({ column, label, sample: '' }));
  for (const { cells } of rows) {
    cells.forEach((text, index) => {
      const column = columns[index];
      if (column) column.sample ||= text;
    });
  }
  return columns.filter(({ sample }) => sample);
}

/** What no reader takes from a table: whole columns, and cells beyond the last header. */
export function leftOver(table: Table, isLeftOut: (column: number) => boolean): Skip[] {
  const skipped: Skip[] = filledColumns(table)
    .filter(({ column }) => isLeftOut(column))
    .map(({ label, sample }) => ({ row: null, reason: 'field', text: label || sample }));
  for (const { number, cells } of table.rows) {
    const text = rowText({ number, cells: cells.slice(table.header.cells.length) });
    if (text) skipped.push({ row: number, reason: 'extraCells', text });
  }
  return skipped;
}
