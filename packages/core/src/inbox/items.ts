import { deriveId } from '../edits/deriveId';
import type { CalendarEvent, Mail, MailHeader, MailProvider } from '../mailbox';
import { compareText } from '../matrix/order';
import { addDays, dayOf, type Day } from '../time/days';

interface Account {
  provider: MailProvider;
  accountEmail: string;
}

interface Item extends Account {
  /** The same on each of the user's devices. */
  id: string;
}

export type MailItem = Item & MailHeader & { kind: 'mail'; isUnread: boolean };
export type EventItem = Item & CalendarEvent & { kind: 'event'; firstDay: Day; lastDay: Day };
export type InboxItem = MailItem | EventItem;

/** Of items that share an id, the first. */
const distinct = <T extends Item>(items: T[]) => [
  ...new Map([...items].reverse().map((item) => [item.id, item])).values(),
];

/** Every account's mail, newest first. */
export function mergeMail(accounts: readonly (Account & { mail: Mail[] })[]) {
  const items = accounts.flatMap(({ provider, accountEmail, mail }) =>
    mail.map(({ id, isUnread, header }): MailItem => {
      const item = { id: deriveId(provider, accountEmail, id), provider, accountEmail };
      return { ...header, ...item, kind: 'mail', isUnread };
    }),
  );
  return distinct(items).sort((a, b) => compareText(b.receivedAt, a.receivedAt));
}

/** An event that ends at midnight does not touch the day that then begins. */
function daysOf({ isAllDay, start, end }: CalendarEvent) {
  const firstDay = isAllDay ? start : dayOf(start);
  const lastDay = isAllDay ? addDays(end, -1) : dayOf(Date.parse(end) - 1);
  return { firstDay, lastDay: lastDay < firstDay ? firstDay : lastDay };
}

const compareEvents = (a: EventItem, b: EventItem) =>
  compareText(a.firstDay, b.firstDay) ||
  Number(b.isAllDay) - Number(a.isAllDay) ||
  compareText(a.start, b.start) ||
  compareText(a.title, b.title);

/**
 * Every account's events in order. Each account and each phone has its own id for one meeting,
 * so a meeting is known by its title and times.
 */
export function mergeEvents(accounts: readonly (Account & { events: CalendarEvent[] })[]) {
  const items = accounts.flatMap(({ provider, accountEmail, events }) =>
    events.map((event): EventItem => {
      const item = { id: deriveId(event.title, event.start, event.end), provider, accountEmail };
      return { ...event, ...item, ...daysOf(event), kind: 'event' };
    }),
  );
  return distinct(items).sort(compareEvents);
}
