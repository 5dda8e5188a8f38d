import { providerRefusal, RECENT_MAIL_COUNT } from '@fourmost/core/mailbox';
import type { ProviderOrigins } from '../../config/mailbox.config';
import * as replies from './microsoft.replies';
import { EVENTS_PER_PAGE, type Provider } from './provider';
import { apiReader, gatherPages, readable } from './upstream';

/** Otherwise an item's id changes when it moves to another folder. */
const LASTING_IDS = { Prefer: 'IdType="ImmutableId"' };

export function microsoft({ microsoftLogin, graph }: ProviderOrigins): Provider {
  const me = `${graph}/v1.0/me`;

  function list(accessToken: string, path: string, params: object, wanted?: number) {
    const { read } = apiReader(accessToken, replies.explain, LASTING_IDS);
    return gatherPages((nextLink) => {
      if (!nextLink) return read(replies.page, me + path, params);
      // The user's token goes along, so the link must stay with Graph.
      if (!nextLink.startsWith(`${graph}/`)) throw providerRefusal('unavailable');
      return read(replies.page, nextLink);
    }, wanted);
  }

  return {
    consentEndpoint: `${microsoftLogin}/common/oauth2/v2.0/authorize`,
    tokenEndpoint: `${microsoftLogin}/common/oauth2/v2.0/token`,
    consentParams: { prompt: 'select_account' },
    accountScopes: ['offline_access', 'User.Read'],
    readScopes: { mail: 'Mail.ReadBasic', calendar: 'Calendars.ReadBasic' },

    async readAddress(accessToken) {
      const { read } = apiReader(accessToken, replies.explain);
      const user = await read(replies.me, me, { $select: 'mail,userPrincipalName' });
      return user.mail || user.userPrincipalName;
    },

    // Graph can only sign a user out of every app at once.
    revoke: async () => false,

    async listMail({ accessToken }) {
      const $top = RECENT_MAIL_COUNT;
      const params = { $select: replies.MESSAGE_FIELDS, $orderby: 'receivedDateTime desc', $top };
      const messages = await list(accessToken, '/mailFolders/inbox/messages', params, $top);
      return readable(messages, replies.message);
    },

    async listEvents({ accessToken, from, to }) {
      const events = await list(accessToken, '/calendar/calendarView', {
        startDateTime: from,
        endDateTime: to,
        $select: replies.EVENT_FIELDS,
        $orderby: 'start/dateTime',
        $top: EVENTS_PER_PAGE,
      });
      return readable(events, replies.shownEvent);
    },
  };
}
