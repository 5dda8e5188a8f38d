import { randomUUID } from 'node:crypto';
import type { MailProvider } from '@fourmost/core/mailbox';
import type { Request, RequestHandler, Response } from 'express';
import { SAMPLES, type FakeEvent, type FakeMail } from './samples';

export interface FakeMailbox {
  email: string;
  mails: FakeMail[];
  events: FakeEvent[];
  /** Tokens made under a lower number are dead. */
  generation: Record<TokenKind, number>;
  /** Every API and token call made for this account. */
  calls: Request[];
  pageSize?: number;
  startsWithEmptyPage?: boolean;
  /** Answers API calls in the provider's place, or passes them on. */
  intercept?: RequestHandler;
}

type TokenKind = 'access' | 'refresh';

export interface FakeGrant {
  mailbox: FakeMailbox;
  scopes: string[];
}

/** One provider's accounts. Any address has one, which starts with the sample items. */
export class Accounts {
  /** With `same-origin`, the consent page cuts its window off from the app's. */
  openerPolicy = 'unsafe-none';
  private readonly mailboxes = new Map<string, FakeMailbox>();

  constructor(readonly provider: MailProvider) {}

  of(email: string) {
    const mailbox = this.mailboxes.get(email) ?? {
      email,
      ...SAMPLES[this.provider](),
      generation: { access: 0, refresh: 0 },
      calls: [],
    };
    this.mailboxes.set(email, mailbox);
    return mailbox;
  }

  expireAccess(email: string) {
    this.of(email).generation.access++;
  }

  revoke(email: string) {
    this.expireAccess(email);
    this.of(email).generation.refresh++;
  }

  /** A token describes itself, so that it outlives a restart of `npm run dev`. */
  issue(kind: TokenKind, { mailbox, scopes }: FakeGrant) {
    const claims = [this.provider, kind, mailbox.email, mailbox.generation[kind], scopes];
    return Buffer.from(JSON.stringify([...claims, randomUUID()])).toString('base64url');
  }

  grantOf(kind: TokenKind, token: unknown, request: Request): FakeGrant | undefined {
    const text = Buffer.from(String(token), 'base64url').toString();
    if (!text.startsWith(`["${this.provider}","${kind}",`)) return undefined;
    const [, , email, generation, scopes] = JSON.parse(text);
    const mailbox = this.of(email);
    mailbox.calls.push(request);
    return generation >= mailbox.generation[kind] ? { mailbox, scopes } : undefined;
  }

  /** Makes API handlers that want a live access token with a scope. */
  guard(refuse: (response: Response, status: 401 | 403) => void) {
    return (scope: string, answer: Answer): RequestHandler =>
      (request, response) => {
        const grant = this.grantOf('access', request.get('authorization')?.slice(7), request);
        if (!grant) return refuse(response, 401);
        if (!grant.scopes.includes(scope)) return refuse(response, 403);
        const proceed = () => void response.json(answer(grant.mailbox, request, response));
        if (grant.mailbox.intercept) grant.mailbox.intercept(request, response, proceed);
        else proceed();
      };
  }
}

type Answer = (mailbox: FakeMailbox, request: Request, response: Response) => object;

export function pageOf<T>(mailbox: FakeMailbox, all: T[], size: unknown, cursor: unknown) {
  if (cursor === undefined && mailbox.startsWithEmptyPage) return { items: [], next: '0' };
  const start = Number(cursor ?? 0);
  const end = start + Math.min(Number(size), mailbox.pageSize ?? Infinity);
  return { items: all.slice(start, end), next: end < all.length ? String(end) : undefined };
}

export const eventsBetween = ({ events }: FakeMailbox, from: unknown, to: unknown) =>
  events
    .map((event, index) => ({ ...event, id: `event${index}` }))
    .filter(({ end }) => Date.parse(end) > Date.parse(String(from)))
    .filter(({ start }) => Date.parse(start) < Date.parse(String(to)));
