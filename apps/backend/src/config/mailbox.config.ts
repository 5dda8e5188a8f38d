import { z } from 'zod';

export const mailboxSettings = z.object({
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  MICROSOFT_CLIENT_ID: z.string().optional(),
  MICROSOFT_CLIENT_SECRET: z.string().optional(),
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
