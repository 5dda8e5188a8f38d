import type { Response } from 'express';
import { eventsBetween, pageOf, type Accounts } from './Accounts';
import { oauthRoutes } from './oauth';
import { isAllDay, type FakeEvent, type FakeMail } from './samples';

const GMAIL = 'https://www.googleapis.com/auth/gmail.metadata';
const CALENDAR = 'https://www.googleapis.com/auth/calendar.events.readonly';
const MESSAGES = '/gmail/v1/users/me/messages';

/** Sets the status, and returns the body that goes with it. */
export function googleError(response: Response, code: number, reason: string) {
  response.status(code);
  return { error: { code, message: reason, errors: [{ domain: 'global', reason }] } };
}

const labelsOf = (mail: FakeMail) => (mail.isUnread ? ['UNREAD', 'INBOX'] : ['INBOX']);

function wireMessage(mail: FakeMail, wantedHeaders: unknown[]) {
  const headers = [
    { name: 'From', value: mail.from && `"${mail.from[0]}" <${mail.from[1]}>` },
    { name: 'Subject', value: mail.subject },
  ].filter(({ name, value }) => value !== undefined && wantedHeaders.includes(name));
  return {
    id: mail.id,
    threadId: mail.id,
    labelIds: labelsOf(mail),
    internalDate: String(mail.receivedAt.getTime()),
    payload: { mimeType: 'text/plain', ...(headers.length > 0 && { headers }) },
  };
}

function wireEvent(event: FakeEvent & { id: string }) {
  const { id, title, eventType = 'default' } = event;
  if (event.isCancelled) return { id, status: 'cancelled' };
  // Google gives times with the calendar's own offset.
  const twoHoursEast = (time: string) =>
    new Date(Date.parse(time) + 7_200_000).toISOString().replace(/\.\d+Z/, '+02:00');
  const [start, end] = [event.start, event.end].map((time) =>
    isAllDay(event) ? { date: time } : { dateTime: twoHoursEast(time) },
  );
  const htmlLink = `https://www.google.com/calendar/event?eid=${id}`;
  return { id, status: 'confirmed', eventType, summary: title, start, end, htmlLink };
}

export function googleRoutes(accounts: Accounts) {
  const needing = accounts.guard((response, status) => {
    const reason = status === 401 ? 'authError' : 'insufficientPermissions';
    response.json(googleError(response, status, reason));
  });

  const userInfo = needing('email', ({ email }) => ({ sub: '1', email, email_verified: true }));

  const listMessages = needing(GMAIL, (mailbox, { query }, response) => {
    if (query.q) return googleError(response, 403, 'forbidden');
    const labels = [query.labelIds ?? []].flat().map(String);
    const all = mailbox.mails.filter((mail) => labels.every((id) => labelsOf(mail).includes(id)));
    const { items, next } = pageOf(mailbox, all, query.maxResults ?? 100, query.pageToken);
    const messages = items.length > 0 ? items.map(({ id }) => ({ id, threadId: id })) : undefined;
    return { messages, nextPageToken: next, resultSizeEstimate: all.length };
  });

  const getMessage = needing(GMAIL, ({ mails }, { params, query }, response) => {
    if (query.format !== 'metadata') return googleError(response, 403, 'forbidden');
    const mail = mails.find(({ id, isGone }) => id === params.id && !isGone);
    if (!mail) return googleError(response, 404, 'notFound');
    return wireMessage(mail, [query.metadataHeaders].flat());
  });

  const listEvents = needing(CALENDAR, (mailbox, { query }, response) => {
    if (query.singleEvents !== 'true') return googleError(response, 400, 'badRequest');
    const all = eventsBetween(mailbox, query.timeMin, query.timeMax);
    const { items, next } = pageOf(mailbox, all, query.maxResults ?? 250, query.pageToken);
    return { items: items.map(wireEvent), nextPageToken: next };
  });

  return oauthRoutes(accounts, {
    consentPath: '/o/oauth2/v2/auth',
    tokenPath: '/token',
    scopes: ['openid', 'email', GMAIL, CALENDAR],
    refusals: { cancel: { error: 'access_denied' }, admin: { error: 'admin_policy_enforced' } },
    deadGrant: { error: 'invalid_grant', error_description: 'Token has been expired or revoked.' },
    givesRefreshToken: ({ access_type, prompt = '' }) =>
      access_type === 'offline' && prompt.includes('consent'),
    rotatesRefreshToken: false,
  })
    .post('/revoke', (request, response) => {
      const grant = accounts.grantOf('refresh', request.body.token, request);
      if (!grant) return void response.status(400).json({ error: 'invalid_token' });
      accounts.revoke(grant.mailbox.email);
      response.json({});
    })
    .get('/v1/userinfo', userInfo)
    .get(MESSAGES, listMessages)
    .get(`${MESSAGES}/:id`, getMessage)
    .get('/calendar/v3/calendars/primary/events', listEvents);
}
