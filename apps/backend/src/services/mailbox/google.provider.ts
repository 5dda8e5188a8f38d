import { RECENT_MAIL_COUNT, type ListedMail, type MailRequest } from '@fourmost/core/mailbox';
import type { ProviderOrigins } from '../../config/mailbox.config';
import * as replies from './google.replies';
import { EVENTS_PER_PAGE, type Provider } from './provider';
import { apiReader, bodyOf, gatherPages, readable, send } from './upstream';

/** Gmail refuses a user's calls when too many run at once. */
const HEADERS_AT_ONCE = 10;
const HEADERS_ONLY = { format: 'metadata', metadataHeaders: ['Subject', 'From'] };

/** A header costs four times a list in Gmail's quota and never changes, so each is read once. */
async function listMail(messagesUrl: string, { accessToken, accountEmail, knownIds }: MailRequest) {
  const { get, read } = apiReader(accessToken, replies.explain);
  const maxResults = RECENT_MAIL_COUNT;
  const listIds = (...labelIds: string[]) =>
    gatherPages(
      (pageToken) => read(replies.idPage, messagesUrl, { labelIds, maxResults, pageToken }),
      maxResults,
    );
  const [ids, unreadIds] = await Promise.all([listIds('INBOX'), listIds('INBOX', 'UNREAD')]);

  async function readMail(id: string): Promise<ListedMail[]> {
    const listed = { id, isUnread: unreadIds.includes(id) };
    if (knownIds.includes(id)) return [listed];
    const answer = await get(`${messagesUrl}/${encodeURIComponent(id)}`, HEADERS_ONLY);
    // It was deleted after it was listed.
    if (answer.status === 404) return [];
    const link = `https://mail.google.com/mail/?authuser=${encodeURIComponent(accountEmail)}#all/${id}`;
    return [{ ...listed, header: { ...bodyOf(answer, replies.message, replies.explain), link } }];
  }

  const mails: ListedMail[] = [];
  for (let start = 0; start < ids.length; start += HEADERS_AT_ONCE) {
    const batch = await Promise.all(ids.slice(start, start + HEADERS_AT_ONCE).map(readMail));
    mails.push(...batch.flat());
  }
  return mails;
}

export const google = (origins: ProviderOrigins): Provider => ({
  consentEndpoint: `${origins.googleAccounts}/o/oauth2/v2/auth`,
  tokenEndpoint: `${origins.googleOAuth}/token`,
  // Without offline access and a fresh consent, Google sends no refresh token.
  consentParams: { access_type: 'offline', prompt: 'select_account consent' },
  accountScopes: ['openid', 'email'],
  readScopes: {
    mail: 'https://www.googleapis.com/auth/gmail.metadata',
    calendar: 'https://www.googleapis.com/auth/calendar.events.readonly',
  },

  async readAddress(accessToken) {
    const { read } = apiReader(accessToken, replies.explain);
    return (await read(replies.userInfo, `${origins.googleOpenId}/v1/userinfo`)).email;
  },

  async revoke(token) {
    const data = new URLSearchParams({ token });
    const { status } = await send({ method: 'POST', url: `${origins.googleOAuth}/revoke`, data });
    return status === 200;
  },

  listMail: (request) => listMail(`${origins.gmail}/gmail/v1/users/me/messages`, request),

  async listEvents({ accessToken, from, to }) {
    const { read } = apiReader(accessToken, replies.explain);
    const events = await gatherPages((pageToken) =>
      read(replies.eventPage, `${origins.googleCalendar}/calendar/v3/calendars/primary/events`, {
        singleEvents: true,
        orderBy: 'startTime',
        timeMin: from,
        timeMax: to,
        maxResults: EVENTS_PER_PAGE,
        fields: replies.EVENT_FIELDS,
        pageToken,
      }),
    );
    return readable(events, replies.shownEvent);
  },
});
