import { addDays, dayOf } from '@fourmost/core';
import type { CalendarEvent } from '@fourmost/core/mailbox';
import type { ExpoCalendar, ExpoCalendarEvent } from 'expo-calendar';

/**
 * Android names an account by its address. iOS lets the user name it, but a Google account's main
 * calendar still has the address as its title.
 */
export function calendarsOfAccount(calendars: ExpoCalendar[], accountEmail: string) {
  const isAddress = (text: string | undefined) => text?.toLowerCase() === accountEmail;
  const kept = calendars.filter(
    ({ isSynced, isVisible }) => isSynced !== false && isVisible !== false,
  );
  const named = kept.filter(({ source }) => isAddress(source.name));
  return named.length > 0 ? named : kept.filter(({ title }) => isAddress(title));
}

const utcDayOf = (time: number) => new Date(time).toISOString().slice(0, 10);

/** Android keeps an all-day event from UTC midnight to midnight, and iOS from local 0:00 to 23:59. */
export function shownEvents(events: ExpoCalendarEvent[], platform: string) {
  const dayAt = platform === 'android' ? utcDayOf : dayOf;
  return events
    .filter(({ status }) => status !== 'canceled')
    .map(({ title, allDay, startDate, endDate }): CalendarEvent => {
      const [start, end] = [new Date(startDate), new Date(endDate)];
      const event = { title: title?.trim() ?? '', link: null };
      if (!allDay) {
        return { ...event, isAllDay: false, start: start.toISOString(), end: end.toISOString() };
      }
      const lastDay = dayAt(end.getTime() - 1);
      return { ...event, isAllDay: true, start: dayAt(start.getTime()), end: addDays(lastDay, 1) };
    });
}
