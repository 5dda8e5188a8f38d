import type { RepeatRule } from '../schemas/records';
import { firstOccurrence, nextOccurrence, repeatEvery } from '../tasks/repeat';
import { addDays, mondayOf, weekdayOf, type Day } from '../time/days';
import type { DateMeaning, RepeatMeaning } from './languages/language';

/** What the slots of a pattern held. */
export interface Parts {
  daysAhead?: number;
  weekdays: number[];
  count?: number;
  unit?: RepeatRule['unit'];
  day?: number;
  month?: number;
  year?: number;
}

/** "Minutes 5 Jan", typed two days later, looks back rather than a year ahead. */
const RECENT_DAYS = 31;

/** Null for a day that no calendar has. */
export function calendarDay(year: number, month: number, day: number): Day | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? date.toISOString().slice(0, 10) : null;
}

const after = (day: Day, interval: number, unit: RepeatRule['unit']) =>
  nextOccurrence(repeatEvery(unit, { interval }), day, day).dueDate;

const weekdayFrom = (day: Day, weekday = 1) => addDays(day, (weekday - weekdayOf(day) + 7) % 7);

const firstOfNextMonth = (today: Day) => after(`${today.slice(0, 8)}01`, 1, 'month');

/** The first day from `start` that has the given day of the month, and month if there is one. */
function firstMatch({ day = 0, month }: Pick<Parts, 'day' | 'month'>, start: Day) {
  const year = Number(start.slice(0, 4));
  for (let index = 0; index < 24; index += 1) {
    const found = calendarDay(year + Math.floor(index / 12), month ?? (index % 12) + 1, day);
    if (found && found >= start) return found;
  }
  return null;
}

function calendar(parts: Parts, today: Day) {
  const { year, month, day = 0 } = parts;
  const found = year
    ? calendarDay(year, month ?? 0, day)
    : firstMatch(parts, month ? addDays(today, -RECENT_DAYS) : today);
  return found && found >= today ? found : null;
}

/** Of the named month, or else of this one. */
function endOfMonth({ month }: Pick<Parts, 'month'>, today: Day) {
  const first = firstMatch({ day: 1, month }, `${today.slice(0, 8)}01`);
  return first && addDays(firstOfNextMonth(first), -1);
}

/** "Friday 15th": the next 15th, if that is a Friday. */
function weekdayAndDay(parts: Parts, today: Day) {
  const found = firstMatch(parts, today);
  return found && weekdayOf(found) === parts.weekdays[0] ? found : null;
}

export const DATE_MEANINGS: Record<DateMeaning, (parts: Parts, today: Day) => Day | null> = {
  nearDay: ({ daysAhead = 0 }, today) => addDays(today, daysAhead),
  weekday: ({ weekdays }, today) => weekdayFrom(addDays(today, 1), weekdays[0]),
  weekdayPastTomorrow: ({ weekdays }, today) => weekdayFrom(addDays(today, 2), weekdays[0]),
  nextWeek: ({ weekdays }, today) => weekdayFrom(addDays(mondayOf(today), 7), weekdays[0]),
  nextMonth: (_, today) => firstOfNextMonth(today),
  weekend: (_, today) => (weekdayOf(today) === 7 ? today : weekdayFrom(today, 6)),
  endOfWeek: (_, today) => weekdayFrom(today, weekdayOf(today) > 5 ? 7 : 5),
  endOfNextWeek: (_, today) => addDays(mondayOf(today), 11),
  endOfMonth,
  endOfYear: (_, today) => endOfMonth({ month: 12 }, today),
  weekdayAndDay,
  fromNow: ({ count = 1, unit = 'day' }, today) => (count > 0 ? after(today, count, unit) : null),
  calendar,
  eitherOrder: (parts, today) => {
    const { day = 0, month = 0 } = parts;
    if (day !== month && Math.max(day, month) <= 12) return null;
    return calendar({ ...parts, day: Math.max(day, month), month: Math.min(day, month) }, today);
  },
};

export interface Schedule {
  repeat: RepeatRule;
  /** The first occurrence. */
  dueDate: Day;
}

function every(parts: Parts, today: Day): Schedule | null {
  const { count: interval = 1, weekdays, unit, day, month } = parts;
  if (interval < 1) return null;
  if (weekdays.length > 0) {
    const repeat = repeatEvery('week', { interval, weekdays });
    return (unit ?? 'week') === 'week' ? { repeat, dueDate: firstOccurrence(repeat, today) } : null;
  }
  if (day === undefined)
    return { repeat: repeatEvery(unit ?? 'day', { interval }), dueDate: today };
  const dueDate = firstMatch(parts, today);
  const repeat = repeatEvery(month ? 'year' : 'month', { interval, monthDay: day });
  return dueDate && (unit ?? 'month') === 'month' ? { repeat, dueDate } : null;
}

export const REPEAT_MEANINGS: Record<RepeatMeaning, typeof every> = {
  every,
  workdays: (_, today) => every({ weekdays: [1, 2, 3, 4, 5] }, today),
  weekends: (_, today) => every({ weekdays: [6] }, today),
};
