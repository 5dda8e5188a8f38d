import type {
  CalendarEvent,
  EventsRequest,
  ListedMail,
  MailboxScope,
  MailRequest,
} from '@fourmost/core/mailbox';

export interface Provider {
  consentEndpoint: string;
  tokenEndpoint: string;
  /** What the consent page needs beside the standard's own parameters. */
  consentParams: Record<string, string>;
  /** The scopes that name the account and keep it signed in. */
  accountScopes: string[];
  readScopes: Record<MailboxScope, string>;
  readAddress(accessToken: string): Promise<string>;
  /** False if the grant stands until the user removes it on the provider's own page. */
  revoke(refreshToken: string): Promise<boolean>;
  listMail(request: MailRequest): Promise<ListedMail[]>;
  listEvents(request: EventsRequest): Promise<CalendarEvent[]>;
}

export const EVENTS_PER_PAGE = 250;
