import { z } from 'zod';
import { day, instant } from '../schemas/fields';

export const MAIL_PROVIDERS = ['GOOGLE', 'MICROSOFT'] as const;
export type MailProvider = (typeof MAIL_PROVIDERS)[number];

/** What a user can allow, whatever each provider calls it. */
export const MAILBOX_SCOPES = ['mail', 'calendar'] as const;
export type MailboxScope = (typeof MAILBOX_SCOPES)[number];

/** How many of the newest mails are read from each account. */
export const RECENT_MAIL_COUNT = 25;

export const mailHeader = z.object({
  subject: z.string(),
  senderName: z.string(),
  senderAddress: z.string(),
  receivedAt: instant,
  link: z.string().nullable(),
});
export type MailHeader = z.output<typeof mailHeader>;

export const mail = z.object({ id: z.string(), isUnread: z.boolean(), header: mailHeader });
export type Mail = z.output<typeof mail>;

/** A header that the device said it has may be left out. */
export type ListedMail = Omit<Mail, 'header'> & Partial<Mail>;

const eventBase = z.object({ title: z.string(), link: z.string().nullable() });

/** An all-day event has days, not instants, so that no time zone moves it. `end` is exclusive. */
export const calendarEvent = z.discriminatedUnion('isAllDay', [
  eventBase.extend({ isAllDay: z.literal(true), start: day, end: day }),
  eventBase.extend({ isAllDay: z.literal(false), start: instant, end: instant }),
]);
export type CalendarEvent = z.output<typeof calendarEvent>;
