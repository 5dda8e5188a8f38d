import type { Request } from 'express';
import { eventsBetween, pageOf, type Accounts, type FakeMailbox } from './Accounts';
import { oauthRoutes } from './oauth';
import { isAllDay, type FakeEvent, type FakeMail } from './samples';

const OUTLOOK = 'https://outlook.office365.com/owa/';

const wireMessage = ({ id, subject, from, receivedAt, isUnread }: FakeMail) => ({
  id,
  subject: subject ?? null,
  from: from && { emailAddress: { name: from[0], address: from[1] } },
  receivedDateTime: receivedAt.toISOString().replace(/\.\d+/, ''),
  isRead: !isUnread,
  webLink: `${OUTLOOK}?ItemID=${encodeURIComponent(id)}&exvsurl=1&viewmodel=ReadMessageItem`,
});

const wireTime = (time: string) => ({
  dateTime: new Date(time).toISOString().replace('Z', '0000'),
  timeZone: 'UTC',
});

const wireEvent = (event: FakeEvent & { id: string }) => ({
  id: event.id,
  subject: event.title ?? null,
  isAllDay: isAllDay(event),
  isCancelled: !!event.isCancelled,
  start: wireTime(event.start),
  end: wireTime(event.end),
  webLink: `${OUTLOOK}?itemid=${event.id}&exvsurl=1&path=/calendar/item`,
});

function collection(mailbox: FakeMailbox, { query, host, originalUrl }: Request, all: object[]) {
  const { items, next } = pageOf(mailbox, all, query.$top ?? 10, query.$skip);
  const selected = ['id', ...String(query.$select).split(',')];
  const nextLink = new URL(originalUrl, `http://${host}`);
  nextLink.searchParams.set('$skip', String(next));
  return {
    value: items.map((item) =>
      Object.fromEntries(Object.entries(item).filter(([name]) => selected.includes(name))),
    ),
    '@odata.nextLink': next && nextLink.href,
  };
}

export function microsoftRoutes(accounts: Accounts) {
  const needing = accounts.guard((response, status) => {
    const code = status === 401 ? 'InvalidAuthenticationToken' : 'ErrorAccessDenied';
    response.status(status).json({ error: { code, message: code } });
  });

  // A personal account has no `mail`.
  const me = needing('User.Read', ({ email }) => ({ mail: null, userPrincipalName: email }));

  const listMessages = needing('Mail.ReadBasic', (mailbox, request) =>
    collection(mailbox, request, mailbox.mails.filter(({ isGone }) => !isGone).map(wireMessage)),
  );

  const listEvents = needing('Calendars.ReadBasic', (mailbox, request) => {
    const events = eventsBetween(mailbox, request.query.startDateTime, request.query.endDateTime);
    return collection(mailbox, request, events.map(wireEvent));
  });

  return oauthRoutes(accounts, {
    consentPath: '/common/oauth2/v2.0/authorize',
    tokenPath: '/common/oauth2/v2.0/token',
    scopes: ['offline_access', 'User.Read', 'Mail.ReadBasic', 'Calendars.ReadBasic'],
    refusals: {
      cancel: { error: 'access_denied', error_description: 'AADSTS65004: User declined.' },
      admin: { error: 'access_denied', error_description: 'AADSTS90094: Admin consent required.' },
    },
    deadGrant: {
      error: 'invalid_grant',
      error_description: 'AADSTS50173: The provided grant has expired due to it being revoked.',
      error_codes: [50173],
    },
    givesRefreshToken: ({ scope = '' }) => scope.includes('offline_access'),
    rotatesRefreshToken: true,
  })
    .get('/v1.0/me', me)
    .get('/v1.0/me/mailFolders/inbox/messages', listMessages)
    .get('/v1.0/me/calendar/calendarView', listEvents);
}
