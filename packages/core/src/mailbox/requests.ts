import { z } from 'zod';
import { instant, requiredLine } from '../schemas/fields';
import { DAY_MS } from '../time/days';
import { MAIL_PROVIDERS, RECENT_MAIL_COUNT, type MailboxScope, type MailProvider } from './items';

const MAX_SPAN_DAYS = 31;

const provider = z.enum(MAIL_PROVIDERS);
/** Visible ASCII only, because it goes into a header. */
const token = z.string().regex(/^[!-~]{1,12000}$/);
const account = requiredLine(320);

export const authorizeRequest = z.object({
  provider,
  codeChallenge: z.string().regex(/^[\w-]{43}$/),
  returnTo: z.enum(['web', 'app']),
  loginHint: account.optional(),
});

export const exchangeRequest = z.object({
  state: token,
  code: token,
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
});

export const grantRequest = z.object({ provider, refreshToken: token });

export const mailRequest = z.object({
  provider,
  accessToken: token,
  accountEmail: account,
  knownIds: z.array(token).max(RECENT_MAIL_COUNT).default([]),
});

export const eventsRequest = z
  .object({ provider, accessToken: token, from: instant, to: instant })
  .refine(
    ({ from, to }) => from < to && Date.parse(to) - Date.parse(from) <= MAX_SPAN_DAYS * DAY_MS,
    { path: ['to'] },
  );

export type AuthorizeRequest = z.output<typeof authorizeRequest>;
export type ExchangeRequest = z.output<typeof exchangeRequest>;
export type GrantRequest = z.output<typeof grantRequest>;
export type MailRequest = z.output<typeof mailRequest>;
export type EventsRequest = z.output<typeof eventsRequest>;
export type TimeSpan = Pick<EventsRequest, 'from' | 'to'>;

export interface ConsentPage {
  url: string;
  state: string;
}

export interface ProviderTokens {
  accessToken: string;
  expiresInSeconds: number;
  /** On a refresh, Microsoft sends a new one and Google none. */
  refreshToken?: string;
}

export interface Grant extends Required<ProviderTokens> {
  provider: MailProvider;
  accountEmail: string;
  scopes: MailboxScope[];
}
