export { planImport, type ImportPlan } from './plan/planImport';
export {
  DATE_ORDERS,
  SKIP_REASONS,
  type DateOrder,
  type DateQuestion,
  type Reading,
  type Skip,
  type SkipReason,
} from './reading';
export { FileRefusal, MAX_MEGABYTES, MAX_ROWS } from './refusal';
export { checkFile, openFile, readSource, type Source } from './source';
export { filledColumns, laidOut } from './table/columns';
export { guessRoles, namesRows, withRole, type Layout } from './table/layout';
export type { Table } from './table/readTable';
export { ROLES, SHEET_KINDS } from './table/roles';
export { atOnce, breathe, inSlices } from './work';
