import { addDays, mondayOf, type Day } from '../time/days';
import type { EventItem } from './items';

export const weekOf = (day: Day) =>
  Array.from({ length: 7 }, (_, index) => addDays(mondayOf(day), index));

export const eventsOn = (events: readonly EventItem[], day: Day) =>
  events.filter(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);

/** What starts later in the week of `day`, or in the next week once nothing is left of this. */
export function eventsAfter(events: readonly EventItem[], day: Day) {
  const sunday = addDays(mondayOf(day), 6);
  const until = (last: Day) => events.filter(({ firstDay }) => day < firstDay && firstDay <= last);
  const thisWeek = until(sunday);
  return thisWeek.length > 0
    ? ({ week: 'thisWeek', events: thisWeek } as const)
    : ({ week: 'nextWeek', events: until(addDays(sunday, 7)) } as const);
}
