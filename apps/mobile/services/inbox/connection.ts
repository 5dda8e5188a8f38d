import { calendarEvent, mail, MAIL_PROVIDERS, MAILBOX_SCOPES } from '@fourmost/core/mailbox';
import { z } from 'zod';
import { PROBLEMS } from './problems';

/** An account as this device keeps it. Damage to what can be fetched again costs only that. */
export const storedConnection = z.object({
  id: z.string(),
  provider: z.enum(MAIL_PROVIDERS),
  accountEmail: z.string(),
  scopes: z.array(z.enum(MAILBOX_SCOPES)),
  state: z.enum(['CONNECTED', 'EXPIRED', 'REVOKED']),
  mail: z.array(mail).catch([]),
  events: z.array(calendarEvent).catch([]),
  fetchedAt: z.iso.datetime().nullable().catch(null),
  /** What the last fetch ran into. */
  problem: z.enum(PROBLEMS).nullable().catch(null),
  /** The provider asked to be left alone until this time. */
  pausedUntil: z.number().catch(0),
});

export type Connection = z.output<typeof storedConnection>;

export const NOTHING_FETCHED = {
  mail: [],
  events: [],
  fetchedAt: null,
  problem: null,
  pausedUntil: 0,
} satisfies Partial<Connection>;
