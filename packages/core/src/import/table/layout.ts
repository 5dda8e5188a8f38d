import { hintOf, roleOf, type Role, type SheetKind } from './roles';

/** How a spreadsheet is read. It starts as a guess, which the user can correct. */
export interface Layout {
  kind: SheetKind;
  /** By column. Null leaves the column out. */
  roles: (Role | null)[];
  hasHeader: boolean;
}

const MANY_COLUMNS: readonly Role[] = ['notes', 'status', 'lastName', 'email', 'phone'];
const NAMING: readonly Role[] = ['title', 'name', 'firstName', 'lastName', 'company', 'email'];
/** How strongly a column speaks for its kind of sheet. Any other counts as one. */
const WEIGHTS: Partial<Record<Role, number>> = { dueDate: 4, email: 4, phone: 4, company: 2 };

/** The column that serves in a task sheet without one made for the role. */
const STAND_INS = [
  { role: 'title', hint: 'description' },
  { role: 'dueDate', hint: 'finishDate' },
] as const;

export const namesRows = (role: Role | null | undefined) => !!role && NAMING.includes(role);

export function guessRoles(kind: SheetKind, header: readonly string[]) {
  const found = header.map((cell) => roleOf(kind, cell));
  const surest = new Map<Role, { rank: number; column: number }>();
  found.forEach((one, column) => {
    if (one && one.rank < (surest.get(one.meaning)?.rank ?? Infinity)) {
      surest.set(one.meaning, { rank: one.rank, column });
    }
  });
  const roles = found.map((one, column) =>
    one && (MANY_COLUMNS.includes(one.meaning) || surest.get(one.meaning)?.column === column)
      ? one.meaning
      : null,
  );
  for (const { role, hint } of kind === 'tasks' ? STAND_INS : []) {
    const column = header.findIndex((cell) => hintOf(cell)?.meaning === hint);
    if (!surest.has(role) && column >= 0) roles[column] = role;
  }
  return roles;
}

/** `layout` with one column corrected. A role that only one column can have moves to it. */
export function withRole(layout: Layout, column: number, role: Role | null): Layout {
  const moves = role && !MANY_COLUMNS.includes(role);
  const roles = layout.roles.map((held) => (moves && held === role ? null : held));
  roles[column] = role;
  return { ...layout, roles };
}

const weightOf = (roles: Layout['roles']) =>
  roles.some(namesRows)
    ? [...new Set(roles)].reduce((sum, role) => sum + (role ? (WEIGHTS[role] ?? 1) : 0), 0)
    : 0;

/** Prose can have "email" between two commas, but the lines below it form no columns. */
function bearsOut(roles: Layout['roles'], rows: readonly (readonly string[])[]) {
  const isMost = (part: readonly unknown[], whole: readonly unknown[]) =>
    part.length * 2 >= whole.length;
  const even = rows.filter((cells) => cells.length === roles.length);
  const hasNames = rows.some((cells) =>
    cells.some((cell, column) => cell && namesRows(roles[column])),
  );
  return hasNames && (isMost(roles.filter(Boolean), roles) || isMost(even, rows));
}

/** A column headed "Item" or "Task" may only number the rows, beside the one that names them. */
function guessTaskRoles(header: readonly string[], rows: readonly (readonly string[])[]) {
  const roles = guessRoles('tasks', header);
  const title = roles.indexOf('title');
  if (rows.some((cells) => /[^\d.]/.test(cells[title] ?? ''))) return roles;
  const others = guessRoles(
    'tasks',
    header.map((cell, column) => (column === title ? '' : cell)),
  );
  return others.includes('title') ? others : roles;
}

/** `isSure` is false for what may be any table: a price list has names, a bank statement dates. */
export function guessLayout(header: readonly string[], rows: readonly (readonly string[])[]) {
  const hints = header.map((cell) => hintOf(cell)?.meaning);
  const guesses = { tasks: guessTaskRoles(header, rows), contacts: guessRoles('contacts', header) };
  const saysTask = hints.includes('task');
  const kind =
    !saysTask && weightOf(guesses.contacts) > weightOf(guesses.tasks) ? 'contacts' : 'tasks';
  const roles = guesses[kind];
  const telling = roles.filter((role, column) => role && hints[column] !== 'anyDate');
  const knowsAll = header.every((cell, column) => !cell || roles[column]);
  const isBareList = header.length === 1 && !roles[0];
  const layout: Layout = { kind, roles: isBareList ? ['title'] : roles, hasHeader: !isBareList };
  const isTelling = saysTask || knowsAll || telling.length > 1 || roles.includes('email');
  return { layout, isSure: isTelling && bearsOut(roles, rows) };
}
