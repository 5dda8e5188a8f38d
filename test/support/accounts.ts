import { randomBytes } from 'node:crypto';
import type { Intent, Locale, User } from '@fourmost/core';
import type { Context } from '../../apps/backend/src/config/context';
import { createSession } from '../../apps/backend/src/models/session.model';
import { readAccount } from '../../apps/backend/src/models/user.model';
import { setProUntil } from '../../apps/backend/src/services/account.service';
import { addAccount, applyIntents } from '../../dev/backend/accounts';
import { sampleData } from '../../dev/seed';

export interface AccountOptions {
  pro?: boolean;
  locale?: Locale;
  doNowLimit?: number;
  email?: string;
}

export interface TestAccount {
  email: string;
  password: string;
  token: string;
  user: User;
}

/** Shortcuts past mail and stores. Writes go through the real edit code, and hint open devices. */
export const accountHelpers = (context: Context) => ({
  async createAccount({ doNowLimit, ...options }: AccountOptions = {}): Promise<TestAccount> {
    const { db } = context;
    const email = options.email ?? `user-${randomBytes(4).toString('hex')}@fourmost.test`;
    const password = 'correct horse battery';
    const id = await addAccount(context, { ...options, email, password });
    if (doNowLimit) await db('users').where({ id }).update({ do_now_limit: doNowLimit });
    const { user } = await readAccount(db, id);
    return { email, password, user, token: await createSession(db, id) };
  },

  apply: ({ user }: { user: User }, intents: readonly Intent[]) =>
    applyIntents(context, user.id, intents),

  /** Gives the account the sample data of the Pro or the free test login. */
  seed: ({ user }: { user: User }) =>
    applyIntents(context, user.id, sampleData(user.isPro ? 'pro' : 'free')),

  /** A past date makes Pro lapse. */
  setProUntil: ({ user }: { user: User }, until: Date | null) =>
    setProUntil(context, user.id, async () => until),
});
