/**
 * How one language says when. Every string is a regular expression in which case and accents do
 * not count and a space stands for any white space. Patterns may use the slots of grammar.ts.
 */
export interface Language {
  /** From Monday. A short name is the start of its long one. */
  weekdays: string[];
  shortWeekdays: string[];
  /** The ending that makes "Monday" into "Mondays". */
  weekdayPlural: string;
  months: string[];
  /** Day, week, month and year, in every form that the patterns need. */
  units: string[];
  /** "Daily", "weekly", "monthly" and "yearly". */
  adverbs: string[];
  /** From one, cardinal and ordinal. */
  counts: string[];
  /** Today, tomorrow and the day after. */
  nearDays: string[];
  and: string;
  /** Words that introduce a due date, and leave the title with it. */
  by: string;
  /** Next to these words a date is what the task is about, not when it is due. */
  notAfter: string;
  notBefore: string;
  dates: Partial<Record<DateMeaning, string[]>>;
  repeats: Record<RepeatMeaning, string[]>;
}

export type DateMeaning =
  | 'nearDay'
  | 'weekday'
  | 'weekdayPastTomorrow'
  | 'nextWeek'
  | 'nextMonth'
  | 'weekend'
  | 'endOfWeek'
  | 'endOfMonth'
  | 'fromNow'
  | 'calendar'
  | 'eitherOrder';

export type RepeatMeaning = 'every' | 'workdays';
