import { calendarEvent, mail, type ProviderReason } from '@fourmost/core/mailbox';
import { z } from 'zod';
import { optionalText, type Answer } from './upstream';

export const me = z.object({ mail: optionalText, userPrincipalName: z.string() });

export const page = z
  .object({ value: z.array(z.unknown()), '@odata.nextLink': z.string().optional() })
  .transform((body) => ({ items: body.value, next: body['@odata.nextLink'] }));

const sender = z.object({ emailAddress: z.object({ name: optionalText, address: optionalText }) });

const messageFields = z.object({
  id: z.string(),
  subject: optionalText,
  from: sender.nullish(),
  receivedDateTime: z.string(),
  isRead: z.boolean(),
  webLink: optionalText,
});

export const MESSAGE_FIELDS = Object.keys(messageFields.shape).join();

export const message = messageFields
  .transform(({ id, subject, from, receivedDateTime, isRead, webLink }) => ({
    id,
    isUnread: !isRead,
    header: {
      subject,
      senderName: from?.emailAddress.name ?? '',
      senderAddress: from?.emailAddress.address ?? '',
      receivedAt: receivedDateTime,
      link: webLink || null,
    },
  }))
  .pipe(mail);

const moment = z.object({ dateTime: z.string() });

const eventFields = z.object({
  subject: optionalText,
  isAllDay: z.boolean(),
  isCancelled: z.boolean(),
  start: moment,
  end: moment,
  webLink: optionalText,
});

export const EVENT_FIELDS = Object.keys(eventFields.shape).join();

/** Graph's times are UTC without a Z. An all-day event's midnights belong to no zone. */
const dayOrInstant = ({ dateTime }: z.output<typeof moment>, isAllDay: boolean) =>
  isAllDay ? dateTime.slice(0, 10) : `${dateTime}Z`;

/** Takes only events that belong in a day's list. */
export const shownEvent = eventFields
  .refine(({ isCancelled }) => !isCancelled)
  .transform(({ subject, webLink, isAllDay, start, end }): unknown => ({
    title: subject,
    link: webLink || null,
    isAllDay,
    start: dayOrInstant(start, isAllDay),
    end: dayOrInstant(end, isAllDay),
  }))
  .pipe(calendarEvent);

const failure = z.object({ error: z.object({ code: z.string() }) });

export function explain({ status, data }: Answer): ProviderReason {
  const code = failure.safeParse(data).data?.error.code;
  if (code === 'MailboxNotEnabledForRESTAPI') return 'noMailbox';
  if (status === 401) return 'tokenRejected';
  // Microsoft's scopes cannot be unticked, so what forbids is the organisation's policy.
  return status === 403 ? 'needsAdmin' : 'unavailable';
}
