/**
 * A cell that a spreadsheet would run, which is written after an apostrophe. So is one that only
 * looks guarded, so that taking one apostrophe off always gives the original.
 */
export const FORMULA = /^'*([\t\r]|\s*[=+\-@＝＋－＠])/;

export const unguarded = (cell: string) =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
