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
  /** Day, week, month, year, fortnight, quarter and half year, in every form that is needed. */
  units: string[];
  /** "Daily", "weekly" and so on, one for each of `units`. */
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
  /** So it is anywhere in the clause that one of these opens: "Ask if Ann works on Friday". */
  clauseOpeners: string;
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
  | 'endOfNextWeek'
  | 'endOfMonth'
  | 'endOfYear'
  | 'weekdayAndDay'
  | 'fromNow'
  | 'calendar'
  | 'eitherOrder';

export type RepeatMeaning = 'every' | 'workdays' | 'weekends';
