import {
  Refusal,
  type LinkRequest,
  type LoginRequest,
  type SignedIn,
  type VerifyRequest,
} from '@fourmost/core';
import type { Context } from '../config/context';
import type { Database } from '../config/database';
import { describeMailError, isUnknownRecipient } from '../config/mailer';
import { signInMail } from '../mails/signIn.mail';
import { isKnownClient, rememberClient, type Caller } from '../models/knownClient.model';
import { createSession, deleteSessions } from '../models/session.model';
import { deleteCodes, storeCode, tryCode } from '../models/signInCode.model';
import { findCredentials, readAccount, upsertUser, withAccountLocked } from '../models/user.model';
import { createRateLimiter } from './rateLimit.service';
import { hashCode, hashPassword, matchesPassword, newCode } from './secret.service';
import { createSignInLimiter } from './signInLimit.service';

const MAILS = { name: 'mail', seconds: 3600, perClient: 100, perCaller: 5, perEmail: 5 };
const PASSWORDS = { name: 'password', seconds: 900, perClient: 100, perCaller: 10, perEmail: 30 };
const CODES = { name: 'code', seconds: 900, points: 100 };

async function admit(db: Database, userId: string, caller: Caller & { deviceName?: string }) {
  await rememberClient(db, userId, caller);
  const token = await createSession(db, userId, caller.deviceName);
  const { user } = await readAccount(db, userId);
  return { token, user } satisfies SignedIn;
}

/** Only failures use up a limit: signing in gives back what it took. */
export function createAuthService({ db, mailer, live, logger, settings }: Context) {
  const mails = createSignInLimiter(db, MAILS);
  const passwords = createSignInLimiter(db, PASSWORDS);
  const codes = createRateLimiter(db, CODES);

  /** Does the same work for an address with an account as for one without. */
  async function sendLink(request: LinkRequest & Caller) {
    const { email } = request;
    await mails.consume(request);
    const code = newCode();
    const codeHash = await hashCode(email, code);
    const locale = (await findCredentials(db, email))?.locale ?? request.locale ?? 'en';
    try {
      await mailer.sendMail(signInMail({ email, code, locale, publicUrl: settings.PUBLIC_URL }));
    } catch (error) {
      if (isUnknownRecipient(error)) {
        throw new Refusal('INVALID', { fields: { email: { kind: 'invalidEmail' } } });
      }
      logger.error('A sign-in mail could not be sent.', describeMailError(error));
      // An outage must not cost the user their mails for the hour.
      await mails.refund(request);
      throw new Refusal('UNAVAILABLE');
    }
    await storeCode(db, email, codeHash);
  }

  async function verify(request: VerifyRequest & Caller) {
    const { email, password, locale, address } = request;
    await codes.consume(address);
    const codeHash = await hashCode(email, request.code);
    const isKnown = await isKnownClient(db, request);

    // The try locks the codes until they are deleted, so only one request can spend one.
    const admitted = await db.transaction(async (trx) => {
      if (!(await tryCode(trx, email, codeHash, isKnown))) return null;
      await deleteCodes(trx, email);
      const passwordHash = password && (await hashPassword(password));
      const userId = await upsertUser(trx, { email, locale, passwordHash });
      const revoked = password ? await deleteSessions(trx, userId) : [];
      return { revoked, signedIn: await admit(trx, userId, request) };
    });
    if (!admitted) throw new Refusal('WRONG_CODE');

    live.disconnect(admitted.revoked);
    await Promise.all([codes.refund(address), mails.refund(request)]);
    return admitted.signedIn;
  }

  async function logIn(request: LoginRequest & Caller) {
    await passwords.consume(request);
    const found = await findCredentials(db, request.email);
    const isRight = await matchesPassword(request.password, found?.passwordHash);
    if (!found || !isRight) throw new Refusal('UNAUTHENTICATED');

    await passwords.refund(request);
    return withAccountLocked(db, found.id, async (trx) => {
      // The password may have been changed, to shut this caller out, while bcrypt ran.
      const current = await findCredentials(trx, request.email);
      if (current?.passwordHash !== found.passwordHash) throw new Refusal('UNAUTHENTICATED');
      return admit(trx, found.id, request);
    });
  }

  return { sendLink, verify, logIn };
}
