import {
  MAILBOX_SCOPES,
  providerRefusal,
  type AuthorizeRequest,
  type ExchangeRequest,
  type ProviderReason,
  type ProviderTokens,
} from '@fourmost/core/mailbox';
import { z } from 'zod';
import type { Provider } from './provider';
import { bodyOf, optionalText, send } from './upstream';

export const oauthFailure = z.object({ error: optionalText, error_description: optionalText });
type OAuthFailure = z.output<typeof oauthFailure>;

const tokenReply = z.object({
  access_token: z.string(),
  expires_in: z.coerce.number(),
  refresh_token: z.string().optional(),
  scope: optionalText,
});

const REASONS = new Map<string, ProviderReason>([
  ['access_denied', 'cancelled'],
  ['consent_required', 'cancelled'],
  ['admin_policy_enforced', 'needsAdmin'],
  ['invalid_grant', 'signInExpired'],
  ['interaction_required', 'signInExpired'],
  ['invalid_client', 'appRejected'],
  ['unauthorized_client', 'appRejected'],
]);

/** Why the consent page gave no code, or the code no tokens. */
export const signInFailure = ({ error, error_description }: OAuthFailure): ProviderReason =>
  /AADSTS9009[45]/.test(error_description) ? 'needsAdmin' : (REASONS.get(error) ?? 'unavailable');

/** An outage, or a client secret that has run out, must not end anyone's connection. */
function refreshFailure(failure: OAuthFailure): ProviderReason {
  const reason = signInFailure(failure);
  return reason === 'appRejected' || reason === 'unavailable' ? reason : 'grantEnded';
}

interface Registration {
  id: string;
  secret: string;
  callback: string;
}

/** The authorisation code flow with PKCE, as a web client that holds a secret. */
export function oauthClient(provider: Provider, { id, secret, callback }: Registration) {
  async function requestTokens(form: Record<string, string>, explain: typeof signInFailure) {
    const data = new URLSearchParams({ ...form, client_id: id, client_secret: secret });
    const answer = await send({ method: 'POST', url: provider.tokenEndpoint, data });
    const failure = oauthFailure.safeParse(answer.data).data;
    const body = bodyOf(answer, tokenReply, () => (failure ? explain(failure) : 'unavailable'));
    const tokens: ProviderTokens = {
      accessToken: body.access_token,
      expiresInSeconds: body.expires_in,
      refreshToken: body.refresh_token,
    };
    return { tokens, granted: body.scope.toLowerCase().split(' ') };
  }

  return {
    consentUrl({ codeChallenge, loginHint }: AuthorizeRequest, state: string) {
      const query = new URLSearchParams({
        ...provider.consentParams,
        ...(loginHint && { login_hint: loginHint }),
        client_id: id,
        redirect_uri: callback,
        response_type: 'code',
        scope: [...provider.accountScopes, ...Object.values(provider.readScopes)].join(' '),
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
        state,
      });
      return `${provider.consentEndpoint}?${query}`;
    },

    async exchange({ code, codeVerifier }: ExchangeRequest) {
      const proof = { code, code_verifier: codeVerifier, redirect_uri: callback };
      const form = { grant_type: 'authorization_code', ...proof };
      const { tokens, granted } = await requestTokens(form, signInFailure);
      // Microsoft may put Graph's address before a scope's name.
      const scopes = MAILBOX_SCOPES.filter((scope) =>
        granted.some((name) => name.endsWith(provider.readScopes[scope].toLowerCase())),
      );
      const { refreshToken } = tokens;
      if (!refreshToken || scopes.length === 0) throw providerRefusal('scopeMissing');
      return { ...tokens, refreshToken, scopes };
    },

    async refresh(refreshToken: string) {
      const form = { grant_type: 'refresh_token', refresh_token: refreshToken };
      return (await requestTokens(form, refreshFailure)).tokens;
    },
  };
}
