import { z } from 'zod';

const optional = z.string().trim().optional();

/** A provider that lacks either of its two is not set up. */
export const mailboxSettings = z.object({
  GOOGLE_CLIENT_ID: optional,
  GOOGLE_CLIENT_SECRET: optional,
  MICROSOFT_CLIENT_ID: optional,
  MICROSOFT_CLIENT_SECRET: optional,
});

/** Users' tokens go to these hosts. No setting and no request can name another. */
export const PROVIDER_ORIGINS = {
  googleAccounts: 'https://accounts.google.com',
  googleOAuth: 'https://oauth2.googleapis.com',
  googleOpenId: 'https://openidconnect.googleapis.com',
  gmail: 'https://gmail.googleapis.com',
  googleCalendar: 'https://www.googleapis.com',
  microsoftLogin: 'https://login.microsoftonline.com',
  graph: 'https://graph.microsoft.com',
};
export type ProviderOrigins = typeof PROVIDER_ORIGINS;

export interface MailboxOptions {
  providerOrigins?: ProviderOrigins;
  /** Where a browser reaches the API, if not at PUBLIC_URL. */
  apiOrigin?: string;
}
