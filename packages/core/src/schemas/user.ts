import { z } from 'zod';
import { wholeNumber } from './fields';

export const LOCALES = ['en', 'fi', 'sv', 'de', 'es'] as const;
export type Locale = (typeof LOCALES)[number];

export const DO_NOW_LIMIT = { min: 1, max: 20, initial: 5 } as const;

export const userFields = z.object({
  locale: z.enum(LOCALES),
  doNowLimit: wholeNumber(DO_NOW_LIMIT.min, DO_NOW_LIMIT.max),
});

export interface User extends z.output<typeof userFields> {
  id: string;
  email: string;
  /** Derived by the server from verified purchases. No edit can set it. */
  isPro: boolean;
  /** When Pro ends or ended. Null for an account that never had it. */
  proUntil: string | null;
  createdAt: string;
  updatedAt: string;
}
