import { randomUUID } from 'node:crypto';
import type { Context } from '@fourmost/backend/src/config/context';
import { readAccount, upsertUser } from '@fourmost/backend/src/models/user.model';
import { replayEdits } from '@fourmost/backend/src/services/edit.service';
import { MAX_EDITS_PER_REQUEST, type Intent, type Locale } from '@fourmost/core';
import bcrypt from 'bcrypt';
import { subscribeInSandbox } from '../billing/sandboxVerifiers';

/** These passwords are public, and tests sign in with them hundreds of times. */
const LOWEST_BCRYPT_COST = 4;

interface NewAccount {
  email: string;
  password: string;
  locale?: Locale;
  pro?: boolean;
}

/** Makes an account without a mailed code or a purchase, and returns its id. */
export async function addAccount(context: Context, { email, password, locale, pro }: NewAccount) {
  const passwordHash = await bcrypt.hash(password, LOWEST_BCRYPT_COST);
  const userId = await upsertUser(context.db, { email, locale, passwordHash });
  if (pro) await subscribeInSandbox(context, userId);
  return userId;
}

/** Applies intents as an up-to-date device would, and throws if one is refused. */
export async function applyIntents(context: Context, userId: string, intents: readonly Intent[]) {
  const deviceId = randomUUID();
  const seen = (await readAccount(context.db, userId)).head.version;
  for (let start = 0; start < intents.length; start += MAX_EDITS_PER_REQUEST) {
    const sentAt = new Date().toISOString();
    const edits = intents
      .slice(start, start + MAX_EDITS_PER_REQUEST)
      .map((intent) => ({ ...intent, editId: randomUUID(), updatedAt: sentAt, seen }));
    const request = { userId, deviceId, sentAt, receivedAt: context.now(), cursor: null, edits };
    const { outcome } = await replayEdits(context, request);
    outcome.results.forEach(({ error }, index) => {
      if (error) throw new Error(`Refused: ${JSON.stringify({ error, edit: edits[index] })}`);
    });
  }
}
