import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_MINUTES,
  Refusal,
  linkRequest,
  loginRequest,
  parseOrRefuse,
  verifyRequest,
  type SignedIn,
  type SignedInDevice,
} from '@fourmost/core';
import { compare, hash, truncates } from 'bcryptjs';
import { FakeAccount, type FakeOptions } from './FakeAccount';

const CHEAPEST_BCRYPT_COST = 4;
const TRIES_PER_CODE = 5;
const MAILS_PER_HOUR = 5;
const HOUR_MS = 3_600_000;

export interface Session extends Omit<SignedInDevice, 'isCurrent'> {
  account: FakeAccount;
}

/** Addresses, mailed codes, passwords and tokens. */
export class FakeAuth {
  private readonly logins = new Map<string, { account: FakeAccount; passwordHash?: string }>();
  private readonly codes = new Map<string, { code: string; sentAt: number; tries: number }[]>();
  private readonly sessions = new Map<string, Session>();

  constructor(private readonly options: FakeOptions) {}

  get accounts() {
    return [...this.logins.values()].map(({ account }) => account);
  }

  lastCode(email: string) {
    return this.codes.get(email)?.at(-1)?.code;
  }

  sendCode(body: unknown) {
    const { email } = parseOrRefuse(linkRequest, body);
    const recent = (this.codes.get(email) ?? []).filter(
      ({ sentAt }) => this.now - sentAt < HOUR_MS,
    );
    if (recent.length >= MAILS_PER_HOUR) {
      const retryAfterSeconds = Math.ceil((recent[0].sentAt + HOUR_MS - this.now) / 1000);
      throw new Refusal('RATE_LIMITED', { retryAfterSeconds });
    }
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    this.codes.set(email, [...recent, { code, sentAt: this.now, tries: 0 }]);
  }

  async verify(body: unknown) {
    const { email, code, password, locale = 'en', deviceName } = parseOrRefuse(verifyRequest, body);
    this.spendCode(email, code);
    const login = this.logins.get(email) ?? {
      account: new FakeAccount({ email, locale }, this.options),
    };
    this.logins.set(email, login);
    if (password) {
      login.passwordHash = await hash(password, CHEAPEST_BCRYPT_COST);
      this.signOut(login.account);
    }
    return this.openSession(login.account, deviceName);
  }

  async logIn(body: unknown) {
    const { email, password, deviceName } = parseOrRefuse(loginRequest, body);
    const { account, passwordHash } = this.logins.get(email) ?? {};
    const matches = passwordHash && !truncates(password) && (await compare(password, passwordHash));
    if (!account || !matches) throw new Refusal('UNAUTHENTICATED');
    return this.openSession(account, deviceName);
  }

  sessionOf(token = '') {
    const session = this.sessions.get(token);
    if (!session) throw new Refusal('UNAUTHENTICATED');
    return session;
  }

  devicesBeside(current: Session): SignedInDevice[] {
    return [...this.sessions.values()]
      .filter(({ account }) => account === current.account)
      .map(({ account, ...device }) => ({ ...device, isCurrent: device.id === current.id }));
  }

  /** Signs out one of the account's devices, or all of them. Returns how many. */
  signOut(account: FakeAccount, deviceId?: string) {
    const ended = [...this.sessions].filter(
      ([, session]) => session.account === account && (!deviceId || session.id === deviceId),
    );
    for (const [token] of ended) this.sessions.delete(token);
    return ended.length;
  }

  erase(account: FakeAccount) {
    this.signOut(account);
    this.logins.delete(account.user.email);
    this.codes.delete(account.user.email);
  }

  private get now() {
    return this.options.now?.() ?? Date.now();
  }

  private spendCode(email: string, code: string) {
    const sent = this.codes.get(email) ?? [];
    const live = sent.filter(
      (mail) => this.now - mail.sentAt < CODE_MINUTES * 60_000 && ++mail.tries <= TRIES_PER_CODE,
    );
    if (!live.some((mail) => mail.code === code)) throw new Refusal('WRONG_CODE');
    // A mail that led to a sign-in does not count towards the limit.
    this.codes.set(
      email,
      sent.slice(1).map((mail) => ({ ...mail, tries: TRIES_PER_CODE })),
    );
  }

  private openSession(account: FakeAccount, name: string | null = null): SignedIn {
    const token = randomBytes(32).toString('base64url');
    const lastUsedAt = new Date(this.now).toISOString();
    this.sessions.set(token, { id: randomUUID(), name, lastUsedAt, account });
    return { token, user: account.user };
  }
}
