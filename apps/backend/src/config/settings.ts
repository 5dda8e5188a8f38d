import { z } from 'zod';
import { appLinkSettings } from './appLink.settings';
import { billingSettings } from './billing.settings';
import { mailboxSettings } from './mailbox.config';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

const required = z.string({ error: 'is missing' });

const publicUrl = required
  .pipe(z.url({ protocol: /^https?$/, error: 'must be like https://fourmost.example' }))
  .transform((text) => new URL(text))
  .refine((url) => url.protocol === 'https:' || LOOPBACK.includes(url.hostname), 'must be HTTPS')
  .refine((url) => url.pathname === '/', 'must have no path')
  .transform((url) => url.origin);

function wholeNumber(min: number, max: number) {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
}

const serverSettings = z.object({
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must start with postgresql://'),
  DATABASE_POOL_SIZE: wholeNumber(1, 200).default(10),
  SMTP_URL: required
    .regex(/^smtps?:\/\/./, { error: 'must start with smtp:// or smtps://', abort: true })
    .refine(
      (text) => URL.canParse(text),
      'must be a URL, with its user and password percent-encoded',
    ),
  MAIL_FROM: required.includes('@', 'must hold a mail address'),
  PUBLIC_URL: publicUrl,
  HOST: z.string().optional(),
  PORT: wholeNumber(1, 65_535).default(3001),
  /** How many proxies stand in front. Rate limits go by the address that the outermost saw. */
  TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
  LOG_LEVEL: z
    .enum(['error', 'warn', 'info', 'http'], 'must be error, warn, info or http')
    .default('http'),
});

/** A feature that is half set up stops the start, rather than quietly not working. */
const ALL_OR_NONE = [
  ['APP_STORE_ISSUER_ID', 'APP_STORE_KEY_ID', 'APP_STORE_PRIVATE_KEY'],
  ['PLAY_CLIENT_EMAIL', 'PLAY_PRIVATE_KEY'],
  ['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'],
  ['MICROSOFT_CLIENT_ID', 'MICROSOFT_CLIENT_SECRET'],
] as const;

const settingsSchema = z
  .object({
    ...serverSettings.shape,
    ...billingSettings.shape,
    ...mailboxSettings.shape,
    ...appLinkSettings.shape,
  })
  .superRefine((settings, context) => {
    for (const names of ALL_OR_NONE) {
      const missing = names.filter((name) => !settings[name]);
      if (missing.length === names.length) continue;
      for (const name of missing) {
        context.addIssue({ code: 'custom', path: [name], message: 'is missing' });
      }
    }
  });

export type Settings = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Names every wrong setting at once, and never its value. A blank one counts as unset. */
export function readSettings(environment: Environment): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(`Wrong settings: ${problems.join('; ')}.`);
}
