import { createHash, randomUUID } from 'node:crypto';
import express, { Router, type Request } from 'express';
import type { Accounts, FakeGrant } from './Accounts';
import { consentPage } from './consentPage';
import { SAMPLE_ACCOUNTS, SAMPLE_CODE } from './sampleAccounts';

export const CLIENT = { id: 'fake-client', secret: 'fake-client-secret' };

type Query = Record<string, string | undefined>;

/** Where the two providers' OAuth differs. */
interface Dialect {
  consentPath: string;
  tokenPath: string;
  scopes: string[];
  refusals: Record<string, Record<string, string>>;
  deadGrant: object;
  givesRefreshToken(consent: Query): boolean;
  rotatesRefreshToken: boolean;
}

export function oauthRoutes(accounts: Accounts, dialect: Dialect) {
  const { provider } = accounts;
  const codes = new Map<string, { grant: FakeGrant; consent: Query }>();

  function redeem(request: Request) {
    const { grant_type, code, code_verifier, redirect_uri, refresh_token } = request.body;
    if (grant_type === 'refresh_token') {
      const grant = accounts.grantOf('refresh', refresh_token, request);
      return { grant, isLasting: dialect.rotatesRefreshToken };
    }
    if (code === SAMPLE_CODE) {
      const mailbox = accounts.of(SAMPLE_ACCOUNTS[provider]);
      return { grant: { mailbox, scopes: dialect.scopes }, isLasting: true };
    }
    const { grant, consent = {} } = codes.get(code) ?? {};
    codes.delete(code);
    const challenge = createHash('sha256').update(String(code_verifier)).digest('base64url');
    const isProved = consent.code_challenge === challenge && consent.redirect_uri === redirect_uri;
    if (grant_type !== 'authorization_code' || !isProved) return {};
    return { grant, isLasting: dialect.givesRefreshToken(consent) };
  }

  return Router()
    .use(express.urlencoded())
    .get(dialect.consentPath, (request, response) => {
      const query = request.query as Query;
      const scopes = query.scope?.split(' ') ?? [];
      const isValid =
        query.client_id === CLIENT.id &&
        query.response_type === 'code' &&
        query.code_challenge_method === 'S256' &&
        scopes.every((scope) => dialect.scopes.includes(scope));
      if (!isValid) return void response.status(400).send('Error 400: invalid_request');
      response.set('Cross-Origin-Opener-Policy', accounts.openerPolicy);
      response.send(consentPage(provider, query.login_hint ?? SAMPLE_ACCOUNTS[provider], scopes));
    })
    .post(dialect.consentPath, ({ query, body }, response) => {
      const consent = query as Query;
      const code = randomUUID();
      const grant = { mailbox: accounts.of(body.email), scopes: [body.scope].flat() };
      codes.set(code, { grant, consent });
      const outcome = { ...(dialect.refusals[body.answer] ?? { code }), state: `${consent.state}` };
      response.redirect(`${consent.redirect_uri}?${new URLSearchParams(outcome)}`);
    })
    .post(dialect.tokenPath, (request, response) => {
      if (request.body.client_id !== CLIENT.id || request.body.client_secret !== CLIENT.secret) {
        return void response.status(401).json({ error: 'invalid_client' });
      }
      const { grant, isLasting } = redeem(request);
      if (!grant) return void response.status(400).json(dialect.deadGrant);
      response.json({
        token_type: 'Bearer',
        expires_in: 3599,
        scope: grant.scopes.join(' '),
        access_token: accounts.issue('access', grant),
        ...(isLasting && { refresh_token: accounts.issue('refresh', grant) }),
      });
    });
}
