import type { Intent } from '../edits/intents';
import type { FieldsOf } from '../schemas/entities';
import type { Day } from '../time/days';

/** In the order of the preview: what is left out whole, then in part, then what moved to notes. */
export const SKIP_REASONS = [
  'needsPro',
  'present',
  'duplicate',
  'noTitle',
  'noName',
  'total',
  'unreadable',
  'field',
  'section',
  'extraCells',
  'contact',
  'tooLong',
  'date',
  'time',
  'repeat',
  'value',
  'email',
  'phone',
] as const;

export type SkipReason = (typeof SKIP_REASONS)[number];

/** Something in a file that does not arrive as it was. */
export interface Skip {
  /** The row as a spreadsheet numbers it, or the card's place in its file. */
  row: number | null;
  reason: SkipReason;
  text: string;
}

/** A record that a file holds, as the edit that would create it. */
export interface Entry {
  row: number | null;
  intent: Intent;
  /** A project that is only a name on its tasks, and is not made without them. */
  isImplied?: boolean;
  /** A task's contact, to be found by name in the account. */
  contactName?: string;
}

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** A date that reads both ways, in a file whose other dates do not settle which. */
export type DateQuestion = { row: number; text: string } & Record<DateOrder, Day>;

/** What a file holds, whatever account it is imported into. */
export interface Reading {
  entries: Entry[];
  skipped: Skip[];
  settings?: FieldsOf<'user'>;
  dateQuestion?: DateQuestion;
}

export interface ReadOptions {
  /** In milliseconds. It decides what "tomorrow" is, and what is urgent. */
  now: number;
  /** The answer to the reading's `dateQuestion`. */
  dateOrder?: DateOrder;
}
