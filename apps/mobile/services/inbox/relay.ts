import type {
  AuthorizeRequest,
  CalendarEvent,
  ConsentPage,
  EventsRequest,
  ExchangeRequest,
  Grant,
  GrantRequest,
  ListedMail,
  MailRequest,
  ProviderTokens,
} from '@fourmost/core/mailbox';
import type { Api } from '../api/api';

/** Our server's routes to Google and Microsoft. */
export function createRelay(api: Api) {
  const route =
    <Request, Reply>(name: string) =>
    (data: Request) =>
      api.request<Reply>({ method: 'POST', url: `/mailbox/${name}`, data });
  return {
    authorize: route<AuthorizeRequest, ConsentPage>('authorize'),
    exchange: route<ExchangeRequest, Grant>('exchange'),
    refresh: route<GrantRequest, ProviderTokens>('refresh'),
    revoke: route<GrantRequest, boolean>('revoke'),
    listMail: route<MailRequest, ListedMail[]>('mail'),
    listEvents: route<EventsRequest, CalendarEvent[]>('events'),
  };
}

export type Relay = ReturnType<typeof createRelay>;
