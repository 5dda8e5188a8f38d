import type { RepeatRule } from '../schemas/records';
import { addDays, mondayOf, weekdayOf, type Day } from '../time/days';

export const repeatEvery = (unit: RepeatRule['unit'], rest?: Partial<RepeatRule>): RepeatRule => ({
  unit,
  interval: 1,
  weekdays: [],
  monthDay: null,
  from: 'due',
  waitInLater: false,
  ...rest,
});

const monthDayOf = (day: Day) => Number(day.slice(8));

function addMonths(day: Day, count: number, monthDay: number): Day {
  const date = new Date(day);
  const lastOfMonth = new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + count + 1, 0));
  lastOfMonth.setUTCDate(Math.min(monthDay, lastOfMonth.getUTCDate()));
  return lastOfMonth.toISOString().slice(0, 10);
}

function nextWeekday({ weekdays, interval }: RepeatRule, day: Day): Day {
  const chosen = weekdays.length > 0 ? weekdays : [weekdayOf(day)];
  const laterThisWeek = chosen.filter((weekday) => weekday > weekdayOf(day));
  const fromMonday =
    laterThisWeek.length > 0 ? Math.min(...laterThisWeek) : interval * 7 + Math.min(...chosen);
  return addDays(mondayOf(day), fromMonday - 1);
}

function following(rule: RepeatRule, day: Day): Day {
  if (rule.unit === 'day') return addDays(day, rule.interval);
  if (rule.unit === 'week') return nextWeekday(rule, day);
  const months = rule.interval * (rule.unit === 'year' ? 12 : 1);
  return addMonths(day, months, rule.monthDay ?? monthDayOf(day));
}

/** Where a new repeat starts: today, or the nearest of its weekdays. */
export const firstOccurrence = (rule: RepeatRule, today: Day) =>
  rule.weekdays.length > 0 ? nextWeekday({ ...rule, interval: 1 }, addDays(today, -1)) : today;

/** The occurrence after one completed `today`. Missed ones are skipped, never piled up. */
export function nextOccurrence(rule: RepeatRule, due: Day | null, today: Day) {
  if (rule.from === 'completion') {
    return { repeat: rule, dueDate: following({ ...rule, monthDay: null }, today) };
  }
  let dueDate = due ?? today;
  // A remembered 31st holds only while the due date is that day cut short, not once it is moved.
  const remembers = rule.monthDay !== null && addMonths(dueDate, 0, rule.monthDay) === dueDate;
  const byMonth = rule.unit === 'month' || rule.unit === 'year';
  const repeat = byMonth && !remembers ? { ...rule, monthDay: monthDayOf(dueDate) } : rule;
  do dueDate = following(repeat, dueDate);
  while (dueDate <= today);
  return { repeat, dueDate };
}
