export const MAX_ROWS = 50_000;
export const MAX_MEGABYTES = 20;

export type RefusalReason =
  | 'tooLarge'
  | 'tooManyRows'
  | 'empty'
  | 'encoding'
  | 'workbook'
  | 'archive'
  | 'unrelated'
  | 'noColumns'
  | 'openQuote'
  | 'damagedBackup'
  | 'newerBackup';

/** Why none of a file can be imported. */
export class FileRefusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly details: { row?: number; max?: number } = {},
  ) {
    super(reason);
  }
}

export function requireRowCount(count: number) {
  if (count > MAX_ROWS) throw new FileRefusal('tooManyRows', { max: MAX_ROWS });
}
