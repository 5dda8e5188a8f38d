import { calendarEvent, type ProviderReason } from '@fourmost/core/mailbox';
import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { optionalText, type Answer } from './upstream';

const nextPageToken = z.string().optional();

export const userInfo = z.object({ email: z.string() });

export const idPage = z
  .object({ messages: z.array(z.object({ id: z.string() })).default([]), nextPageToken })
  .transform((page) => ({ items: page.messages.map(({ id }) => id), next: page.nextPageToken }));

export const message = z
  .object({
    internalDate: z.coerce.number().pipe(z.coerce.date()),
    payload: z.object({
      headers: z.array(z.object({ name: z.string(), value: optionalText })).default([]),
    }),
  })
  .transform(({ internalDate, payload }) => {
    const header = (wanted: string) =>
      payload.headers.find(({ name }) => name.toLowerCase() === wanted)?.value ?? '';
    const [sender] = parseAddresses(header('from'), { flatten: true });
    return {
      subject: header('subject'),
      senderName: sender?.name ?? '',
      senderAddress: sender?.address ?? '',
      receivedAt: internalDate.toISOString(),
    };
  });

/** Descriptions and guest lists are never asked for. */
export const EVENT_FIELDS = 'nextPageToken,items(status,eventType,summary,start,end,htmlLink)';

export const eventPage = z
  .object({ items: z.array(z.unknown()).default([]), nextPageToken })
  .transform((page) => ({ items: page.items, next: page.nextPageToken }));

const moment = z.object({ date: z.string(), dateTime: z.string() }).partial();

/** Takes only events that belong in a day's list. */
export const shownEvent = z
  .object({
    status: optionalText,
    eventType: optionalText,
    summary: optionalText,
    htmlLink: optionalText,
    start: moment,
    end: moment,
  })
  .refine(({ status, eventType }) => status !== 'cancelled' && eventType !== 'workingLocation')
  .transform(({ summary, htmlLink, start, end }): unknown => ({
    title: summary,
    link: htmlLink || null,
    isAllDay: !start.dateTime,
    start: start.dateTime ?? start.date,
    end: end.dateTime ?? end.date,
  }))
  .pipe(calendarEvent);

const failure = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

/** Google answers 403 for limits too, so the status alone says little. */
const REASONS = new Map<string | undefined, ProviderReason>([
  ['rateLimitExceeded', 'busy'],
  ['userRateLimitExceeded', 'busy'],
  ['dailyLimitExceeded', 'busy'],
  ['quotaExceeded', 'busy'],
  ['domainPolicy', 'needsAdmin'],
  ['insufficientPermissions', 'scopeMissing'],
  ['accessNotConfigured', 'appRejected'],
  ['failedPrecondition', 'noMailbox'],
  ['notACalendarUser', 'noMailbox'],
]);

export function explain({ status, data }: Answer): ProviderReason {
  if (status === 401) return 'tokenRejected';
  return REASONS.get(failure.safeParse(data).data?.error.errors[0]?.reason) ?? 'unavailable';
}
